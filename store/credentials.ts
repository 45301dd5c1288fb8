import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { getAdapters } from '@/adapters/registry';

const ACCESS_TOKEN_KEY = 'conclave.accessToken';
const INSTALL_MARKER_KEY = 'conclave.isInstalled';

interface Credentials {
  accessToken: string;
  userId: string;
  expiresAtMs: number;
}

export const useCredentialsStore = create<{ credentials: Credentials | null }>(() => ({
  credentials: null,
}));

function decodeCredentials(accessToken: string): Credentials {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(accessToken);
  return { accessToken, userId: sub, expiresAtMs: exp * 1000 };
}

export function getCredentials(): Credentials | null {
  return useCredentialsStore.getState().credentials;
}

export function getSignedInUserId(): string {
  const credentials = getCredentials();
  if (!credentials) throw new Error('getSignedInUserId was called with no credentials');
  return credentials.userId;
}

/**
 * Loads the stored token, even an expired one: only the server's 401 signs a member out. Rejects
 * when secure storage cannot be read, and leaves the token in place for the next attempt.
 */
export async function restoreCredentials(): Promise<void> {
  const { secureStorage } = getAdapters();
  // The iOS keychain outlives an uninstall, whereas AsyncStorage does not.
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await secureStorage.deleteItem(ACCESS_TOKEN_KEY);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const accessToken = await secureStorage.getItem(ACCESS_TOKEN_KEY);
  useCredentialsStore.setState({
    credentials: accessToken ? decodeCredentials(accessToken) : null,
  });
}

export async function saveCredentials(accessToken: string): Promise<void> {
  useCredentialsStore.setState({ credentials: decodeCredentials(accessToken) });
  await getAdapters().secureStorage.setItem(ACCESS_TOKEN_KEY, accessToken);
}

export async function clearCredentials(): Promise<void> {
  useCredentialsStore.setState({ credentials: null });
  await getAdapters().secureStorage.deleteItem(ACCESS_TOKEN_KEY);
}
