import { deburr } from 'es-toolkit';

/** Ignores case, diacritics, repeated whitespace and the curly apostrophe that iOS types. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
