import { deburr } from 'es-toolkit';

/** Lower-cases `text`, removes its diacritics and collapses its whitespace. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
