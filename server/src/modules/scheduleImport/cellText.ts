import { uniqBy } from 'es-toolkit';
import { compile } from 'html-to-text';
import { normalizeSearchText } from '../../utils/text.ts';
import type { Cell } from './spreadsheet.ts';

/** Known tags and entities only, so that "List<String>" or "Q&A" stays as it was typed. */
const HTML_PATTERN =
  /<\/?(a|b|blockquote|br|div|em|font|h[1-6]|hr|i|img|li|ol|p|script|span|strong|style|sub|sup|table|u|ul)(\s[^<>]*)?\/?>|&(#x?[\da-f]+|[a-z]{2,8});/i;
const NAME_SEPARATOR_PATTERN =
  /,(?!\s*(?:jr|sr|ii|iii|iv|esq|ph\.?d|ed\.?d|m\.?d|j\.?d|mba|cpa)\.?\s*(?:,|$))/im;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

/** A cell as plain text, with its line breaks. */
export function getMultilineText(cell: Cell): string {
  const text = (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '');
  return (HTML_PATTERN.test(text) ? convertHtml(text) : text).replace(/\u00a0/g, ' ').trim();
}

export function getSingleLineText(cell: Cell): string {
  return getMultilineText(cell).replace(/\s+/g, ' ');
}

/** Splits on semicolons, else on commas that do not precede "Jr." or "PhD", else on line breaks. */
export function splitSpeakerNames(cell: Cell): string[] {
  const text = getMultilineText(cell);
  const separator = [/;/, NAME_SEPARATOR_PATTERN].find((pattern) => pattern.test(text)) ?? '\n';
  const names = text.split(separator);
  return uniqBy(names.map(getSingleLineText).filter(Boolean), normalizeSearchText);
}
