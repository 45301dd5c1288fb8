import { and, countDistinct, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { reports } from '../../db/schema/posts.ts';
import { defineRateLimit } from '../../http/rateLimit.ts';

const reportRateLimit = defineRateLimit({ name: 'reports', maxCount: 30, windowSeconds: 600 });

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

/** A member reports a post once; a repeat changes nothing, even after staff dismiss the first. */
export async function createReport(
  context: Context,
  report: Pick<
    typeof reports.$inferInsert,
    'eventId' | 'reporterId' | 'reason' | 'questionId' | 'commentId'
  >,
): Promise<void> {
  await reportRateLimit.countRequest(context, report.reporterId);
  await context.database
    .insert(reports)
    .values({ ...report, createdAt: context.clock.now() })
    .onConflictDoNothing();
}

export async function resolveReports({ database, clock }: Context, isOfPost: SQL): Promise<void> {
  await database
    .update(reports)
    .set({ resolvedAt: clock.now() })
    .where(and(isOfPost, isNull(reports.resolvedAt)));
}
