import { normalizeTypedCode } from '../../utils/codes.ts';

/** The optional prefix, then the ten random characters. */
const SCAN_CODE_PATTERN = /^(?:CV1)?(\w{10})$/;

/** Restores a typed code to its stored form. Crockford base32 reads O as 0, and I and L as 1. */
export function normalizeScanCode(input: string): string {
  const characters = normalizeTypedCode(input).replace(/O/g, '0').replace(/[IL]/g, '1');
  return characters.replace(SCAN_CODE_PATTERN, 'CV1-$1');
}
