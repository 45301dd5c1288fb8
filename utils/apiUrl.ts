/** Validates the production server's address and removes its trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${value}`);
  }
  return value.replace(/\/$/, '');
}
