import { z } from 'zod';

/** A `cursor` query parameter that decodes to the sort key of the previous page's last row. */
export function createCursorSchema<SortKey extends z.ZodType>(sortKeySchema: SortKey) {
  return z
    .string()
    .max(2000)
    .transform((cursor, context): z.output<SortKey> => {
      try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('must be a nextCursor value from this route');
        return z.NEVER;
      }
    })
    .optional();
}

/** Builds a page from the rows of a query with `limit(pageSize + 1)`. */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown) {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const nextCursor =
    rows.length > pageSize && lastItem
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : undefined;
  return { items, nextCursor };
}
