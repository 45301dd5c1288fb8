import { and, countDistinct, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { reports } from '../../db/schema/posts.ts';

/** Counts the posts that wait for a moderator. A post that several members reported counts once. */
export async function countOpenReports({ database }: Context, eventId: string): Promise<number> {
  const rows = await database
    .select({
      postCount: countDistinct(sql`coalesce(${reports.questionId}, ${reports.commentId})`),
    })
    .from(reports)
    .where(and(eq(reports.eventId, eventId), isNull(reports.resolvedAt)));
  return getFirstRow(rows).postCount;
}
