import { and, like, type Placeholder, sql } from 'drizzle-orm';
import { partition, uniq } from 'es-toolkit';
import { z } from 'zod';
import { getNameSortKey, users } from '../../db/schema/users.ts';
import { createTextSchema, idSchema } from '../../http/fields.ts';
import { createCursorSchema, createPage } from '../../http/pagination.ts';
import { normalizeSearchText } from '../../utils/text.ts';

export const MEMBER_PAGE_SIZE = 20;
const TRIGRAM_LENGTH = 3;

export const nameSortKey = getNameSortKey(users.searchText);

/** Not `createTextSchema`, which trims: a truncated sort key may end in a space. */
const sortKeySchema = z.string().regex(/^[^\0\p{Surrogate}]{0,60}$/u);

export const memberSearchSchema = z.object({
  search: createTextSchema({ maxLength: 100 }).optional(),
  cursor: createCursorSchema(z.tuple([sortKeySchema, idSchema])),
});

export type MemberSearch = z.output<typeof memberSearchSchema>;

/** LIKE patterns, one per search word. */
interface SearchPatterns {
  indexedPatterns: (string | Placeholder)[];
  shortPatterns: string[] | Placeholder;
}

function createLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

export function createSearchPatterns(search = '') {
  const words = uniq(normalizeSearchText(search).split(' ').filter(Boolean));
  const [indexedWords, shortWords] = partition(words, (word) => word.length >= TRIGRAM_LENGTH);
  return {
    indexedPatterns: indexedWords.map(createLikePattern),
    shortPatterns: shortWords.map(createLikePattern),
  };
}

/** The users that match every pattern and sort after `cursor`. */
export function matchUsers(
  { indexedPatterns, shortPatterns }: SearchPatterns,
  cursor: [string, string] | [Placeholder, Placeholder] | undefined,
) {
  return and(
    ...indexedPatterns.map((pattern) => like(users.searchText, pattern)),
    // LIKE ALL bypasses the trigram index, which a word without a trigram would scan in full.
    sql`${users.searchText} like all(${sql.param(shortPatterns)}::text[])`,
    cursor && sql`(${nameSortKey}, ${users.id}) > (${cursor[0]}, ${cursor[1]}::uuid)`,
  );
}

export function createMemberPage<Row extends { sortKey: string; id: string }>(rows: Row[]) {
  return createPage(rows, MEMBER_PAGE_SIZE, ({ sortKey, id }) => [sortKey, id]);
}
