import { and, eq, getTableColumns, isNotNull, not, or, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { challengeProgress, challenges, pointsLedger } from '../../db/schema/challenges.ts';
import { ATTENDANCE_MODES, type Event, registrations } from '../../db/schema/events.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { getForcedAttendanceMode } from '../registrations/service.ts';
import { isMemberCompletion, isOfferedToMember, progressCount } from './progress.ts';

const challengeColumns = { ...getTableColumns(challenges), sessionTitle: sessions.title };

const isSessionUnavailable = sql<boolean>`(${challenges.isSessionSpecific} and coalesce(${sessions.isCancelled}, true))`;

/** The challenges that the member has completed or still can. Staff who have not joined see all. */
export function listChallenges({ database }: Context, eventId: string, userId: string) {
  const isCompleted = isNotNull(challengeProgress.completedAt);
  const isOffered = sql`coalesce(${isOfferedToMember}, true)`;
  return database
    .select({
      ...challengeColumns,
      points: sql<number>`coalesce(${pointsLedger.points}, ${challenges.points})`,
      count: sql<number>`coalesce(${challengeProgress.count}, least(${progressCount}, ${challenges.targetCount}))`,
      completedAt: challengeProgress.completedAt,
    })
    .from(challenges)
    .leftJoin(sessions, eq(sessions.id, challenges.sessionId))
    .leftJoin(
      registrations,
      and(eq(registrations.eventId, eventId), eq(registrations.userId, userId)),
    )
    .leftJoin(challengeProgress, isMemberCompletion)
    .leftJoin(
      pointsLedger,
      and(eq(pointsLedger.challengeId, challenges.id), eq(pointsLedger.userId, userId)),
    )
    .where(
      and(
        eq(challenges.eventId, eventId),
        or(isCompleted, and(isOffered, not(isSessionUnavailable))),
      ),
    )
    .orderBy(challenges.createdAt, challenges.id);
}

export function selectStaffChallenges({ database }: Context, condition: SQL) {
  return database
    .select({
      ...challengeColumns,
      isSessionUnavailable,
      isSessionVirtual: sessions.isVirtual,
      completionCount: database.$count(
        challengeProgress,
        eq(challengeProgress.challengeId, challenges.id),
      ),
    })
    .from(challenges)
    .leftJoin(sessions, eq(sessions.id, challenges.sessionId))
    .where(condition)
    .orderBy(challenges.createdAt, challenges.id);
}

type StaffChallenge = Awaited<ReturnType<typeof selectStaffChallenges>>[number];

function canCompleteRemotely(challenge: StaffChallenge, virtualSessionCount: number): boolean {
  if (challenge.inPersonOnly) return false;
  if (challenge.kind !== 'attend_session') return true;
  return challenge.isSessionSpecific
    ? challenge.isSessionVirtual === true
    : virtualSessionCount >= challenge.targetCount;
}

export async function listStaffChallenges(context: Context, event: Event) {
  const items = await selectStaffChallenges(context, eq(challenges.eventId, event.id));
  const virtualSessionCount = await context.database.$count(
    sessions,
    and(eq(sessions.eventId, event.id), eq(sessions.isVirtual, true), not(sessions.isCancelled)),
  );
  const openChallenges = items.filter((challenge) => !challenge.isSessionUnavailable);
  const challengesByMode = {
    in_person: openChallenges,
    remote: openChallenges.filter((item) => canCompleteRemotely(item, virtualSessionCount)),
  };
  const forcedMode = getForcedAttendanceMode(event);
  const shortfalls = (forcedMode ? [forcedMode] : ATTENDANCE_MODES)
    .map((attendanceMode) => ({
      attendanceMode,
      maxPoints: sumBy(challengesByMode[attendanceMode], ({ points }) => points),
    }))
    .filter(({ maxPoints }) => maxPoints < event.drawingThreshold);
  return { items, shortfalls };
}
