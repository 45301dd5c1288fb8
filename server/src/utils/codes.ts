import { randomInt } from 'node:crypto';

/** No 0, O, 1, I, L, and only one of each of the pairs 2/Z, 5/S, 8/B and U/V. */
const EVENT_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
const EVENT_CODE_LENGTH = 6;

const CROCKFORD_BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SCAN_CODE_PREFIX = 'CV1-';
const SCAN_CODE_LENGTH = 10;

function generateRandomString(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateEventCode(): string {
  return generateRandomString(EVENT_CODE_ALPHABET, EVENT_CODE_LENGTH);
}

/** Generates a badge, challenge or check-in code. */
export function generateScanCode(): string {
  return SCAN_CODE_PREFIX + generateRandomString(CROCKFORD_BASE32_ALPHABET, SCAN_CODE_LENGTH);
}

/** Upper-cases a typed code and removes its whitespace and dashes. */
export function normalizeTypedCode(input: string): string {
  return input.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
}
