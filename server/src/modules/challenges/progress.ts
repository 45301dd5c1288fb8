import { and, eq, gte, isNotNull, isNull, not, or, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { sessionAttendances } from '../../db/schema/attendance.ts';
import { challengeProgress, challenges } from '../../db/schema/challenges.ts';
import { connections } from '../../db/schema/connections.ts';
import { registrations } from '../../db/schema/events.ts';
import {
  lockRegistrations,
  matchRegistrations,
  type MemberSelection,
} from '../registrations/locks.ts';
import { awardChallengePoints } from './awards.ts';

/** The time in a virtual room that counts as attending the session. */
export const REQUIRED_VIRTUAL_SECONDS = 600;

// The conditions below belong in a query that joins `challenges` with `registrations`.

const isCountedConnection = and(
  eq(connections.eventId, registrations.eventId),
  eq(connections.status, 'accepted'),
  or(
    eq(connections.requesterId, registrations.userId),
    eq(connections.addresseeId, registrations.userId),
  ),
);

const isCountedAttendance = and(
  eq(sessionAttendances.eventId, registrations.eventId),
  eq(sessionAttendances.userId, registrations.userId),
  or(not(challenges.isSessionSpecific), eq(sessionAttendances.sessionId, challenges.sessionId)),
  or(
    isNotNull(sessionAttendances.checkedInAt),
    gte(sessionAttendances.virtualSeconds, REQUIRED_VIRTUAL_SECONDS),
  ),
);

/** The member's progress toward `targetCount`. A QR challenge has none until it is scanned. */
export const progressCount = sql<number>`case ${challenges.kind}
  when 'meet_brothers' then (select count(*)::int from ${connections} where ${isCountedConnection})
  when 'attend_session'
    then (select count(*)::int from ${sessionAttendances} where ${isCountedAttendance})
  else 0 end`;

export const isOfferedToMember = or(
  not(challenges.inPersonOnly),
  eq(registrations.attendanceMode, 'in_person'),
);

export const isMemberCompletion = and(
  eq(challengeProgress.challengeId, challenges.id),
  eq(challengeProgress.userId, registrations.userId),
);

/**
 * Recounts the members' connections and attended sessions, and credits every challenge that they
 * now complete. Idempotent. Call it after the write that changes a count, in the same transaction.
 */
export function updateChallengeProgress(context: Context, members: MemberSelection): Promise<void> {
  return runTransaction(context, async (context) => {
    // Without the lock, two simultaneous writes would each count only itself.
    await lockRegistrations(context, members);
    const { id, kind, title, points, targetCount } = challenges;
    const awards = await context.database
      .select({ userId: registrations.userId, challenge: { id, kind, title, points, targetCount } })
      .from(registrations)
      .innerJoin(challenges, eq(challenges.eventId, registrations.eventId))
      .leftJoin(challengeProgress, isMemberCompletion)
      .where(
        and(
          matchRegistrations(members),
          isOfferedToMember,
          isNull(challengeProgress.completedAt),
          gte(progressCount, targetCount),
        ),
      );
    await awardChallengePoints(context, members.eventId, awards);
  });
}
