import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { pointsLedger } from '../../db/schema/challenges.ts';
import { events, registrations } from '../../db/schema/events.ts';
import { users } from '../../db/schema/users.ts';
import { matchRegistrations, type MemberSelection } from '../registrations/locks.ts';

/** A query for each selected member's total, and whether it qualifies him for the drawings. */
export function selectMemberPoints({ database }: Context, members: MemberSelection) {
  const totalPoints = sql<number>`coalesce(sum(${pointsLedger.points}), 0)::int`;
  return database
    .select({
      userId: registrations.userId,
      totalPoints: totalPoints.as('total_points'),
      isQualified: sql<boolean>`${totalPoints} >= ${events.drawingThreshold}`.as('is_qualified'),
    })
    .from(registrations)
    .innerJoin(events, eq(events.id, registrations.eventId))
    .innerJoin(users, and(eq(users.id, registrations.userId), isNull(users.deletedAt)))
    .leftJoin(
      pointsLedger,
      and(
        eq(pointsLedger.userId, registrations.userId),
        eq(pointsLedger.eventId, registrations.eventId),
      ),
    )
    .where(matchRegistrations(members))
    .groupBy(registrations.userId, events.drawingThreshold);
}

export async function getMemberPoints(context: Context, eventId: string, userId: string) {
  const [points] = await selectMemberPoints(context, { eventId, userIds: [userId] });
  return points ?? { totalPoints: 0, isQualified: false };
}

export async function listQualifiedUserIds(context: Context, eventId: string): Promise<string[]> {
  const memberPoints = selectMemberPoints(context, { eventId }).as('member_points');
  const rows = await context.database
    .select({ userId: memberPoints.userId })
    .from(memberPoints)
    .where(eq(memberPoints.isQualified, true));
  return rows.map(({ userId }) => userId);
}
