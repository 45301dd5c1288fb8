import { eq, lte, max, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { pointsLedger } from '../../db/schema/challenges.ts';
import { users } from '../../db/schema/users.ts';
import { memberSummaryColumns, serializeUser } from '../users/service.ts';

const LEADERBOARD_SIZE = 20;

/** Equal totals share a rank, and are listed in the order in which they were reached. */
export async function getLeaderboard({ database }: Context, eventId: string, viewerId: string) {
  const { userId, points, createdAt } = pointsLedger;
  const totalPoints = sql<number>`sum(${points})::int`;
  const standings = database
    .select({
      userId,
      totalPoints: totalPoints.as('total_points'),
      rank: sql<number>`rank() over (order by ${totalPoints} desc)::int`.as('rank'),
      rowNumber:
        sql<number>`row_number() over (order by ${totalPoints} desc, ${max(createdAt)}, ${userId})::int`.as(
          'row_number',
        ),
    })
    .from(pointsLedger)
    .where(eq(pointsLedger.eventId, eventId))
    .groupBy(userId)
    .as('standings');
  const rows = await database
    .select({
      rank: standings.rank,
      rowNumber: standings.rowNumber,
      totalPoints: standings.totalPoints,
      member: memberSummaryColumns,
    })
    .from(standings)
    .innerJoin(users, eq(users.id, standings.userId))
    .where(or(lte(standings.rowNumber, LEADERBOARD_SIZE), eq(standings.userId, viewerId)))
    .orderBy(standings.rowNumber);
  const entries = rows.map((row) => ({ ...row, member: serializeUser(row.member) }));
  return {
    items: entries.slice(0, LEADERBOARD_SIZE),
    ownEntry: entries.find(({ member }) => member.id === viewerId) ?? null,
  };
}
