import { and, like, type Placeholder, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { getNameSortKey, users } from '../../db/schema/users.ts';
import { createTextSchema, idSchema } from '../../http/fields.ts';
import { createCursorSchema, createPage } from '../../http/pagination.ts';
import { normalizeSearchText } from '../../utils/text.ts';

export const MEMBER_PAGE_SIZE = 20;

export const nameSortKey = getNameSortKey(users.searchText);

/** Not `createTextSchema`, which trims: a truncated sort key may end in a space. */
const sortKeySchema = z.string().regex(/^[^\0\p{Surrogate}]{0,60}$/u);

export const memberSearchSchema = z.object({
  search: createTextSchema({ maxLength: 80 }).optional(),
  cursor: createCursorSchema(z.tuple([sortKeySchema, idSchema])),
});

export type MemberSearch = z.output<typeof memberSearchSchema>;

/** Returns one LIKE pattern per word of `search`, with its wildcard characters escaped. */
export function createSearchPatterns(search = ''): string[] {
  const words = uniq(normalizeSearchText(search).split(' ').filter(Boolean));
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** The users that match every pattern and sort after `cursor`. */
export function matchUsers(
  patterns: (string | Placeholder)[],
  cursor: [string, string] | [Placeholder, Placeholder] | undefined,
) {
  return and(
    ...patterns.map((pattern) => like(users.searchText, pattern)),
    cursor && sql`(${nameSortKey}, ${users.id}) > (${cursor[0]}, ${cursor[1]}::uuid)`,
  );
}

export function createMemberPage<Row extends { sortKey: string; id: string }>(rows: Row[]) {
  return createPage(rows, MEMBER_PAGE_SIZE, ({ sortKey, id }) => [sortKey, id]);
}
