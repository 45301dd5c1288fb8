import { and, eq, isNull } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { sessionAttendances } from '../../db/schema/attendance.ts';
import { type Session, sessions } from '../../db/schema/schedule.ts';
import { ApiError } from '../../http/errors.ts';
import { MINUTE_MS } from '../../utils/time.ts';
import { updateChallengeProgress } from '../challenges/progress.ts';
import { assertAttendsInPerson } from '../registrations/checkIn.ts';
import { getEventMember } from '../registrations/members.ts';
import type { ScanResult } from './schemas.ts';

const EARLY_CHECK_IN_MS = 15 * MINUTE_MS;

export async function getOpenSession({ database }: Context, sessionId: string): Promise<Session> {
  const rows = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  const session = getFirstRow(rows);
  if (session.isCancelled) {
    throw new ApiError('session_check_in_closed', `session ${sessionId} is cancelled`);
  }
  return session;
}

export function assertWithinCheckInWindow({ clock }: Context, { id, startsAt, endsAt }: Session) {
  const opensAt = new Date(startsAt.getTime() - EARLY_CHECK_IN_MS);
  if (clock.now() < opensAt || clock.now() > endsAt) {
    throw new ApiError(
      'session_check_in_closed',
      `Check-in to session ${id} runs from ${opensAt.toISOString()} to ${endsAt.toISOString()}`,
    );
  }
}

function matchAttendance(sessionId: string, userId: string) {
  return and(eq(sessionAttendances.sessionId, sessionId), eq(sessionAttendances.userId, userId));
}

/** Idempotent. Time in the virtual room stays, and so do points that were already credited. */
export function undoSessionCheckIn(context: Context, sessionId: string, userId: string) {
  return runTransaction(context, async ({ database }) => {
    const isAttendance = matchAttendance(sessionId, userId);
    await database.update(sessionAttendances).set({ checkedInAt: null }).where(isAttendance);
    const hasNoVirtualTime = and(
      eq(sessionAttendances.virtualSeconds, 0),
      isNull(sessionAttendances.lastHeartbeatAt),
    );
    await database.delete(sessionAttendances).where(and(isAttendance, hasNoVirtualTime));
  });
}

/** Idempotent: a repeat keeps the first check-in time. */
export function checkInToSession(context: Context, session: Session, registrationId: string) {
  return runTransaction(context, async (context): Promise<ScanResult> => {
    const { database, clock } = context;
    const member = await getEventMember(context, registrationId);
    assertAttendsInPerson(member.registration);
    const { eventId, userId } = member.registration;
    const { id: sessionId, title: sessionTitle } = session;
    const now = clock.now();

    const writtenRows = await database
      .insert(sessionAttendances)
      .values({ sessionId, userId, eventId, checkedInAt: now })
      .onConflictDoUpdate({
        target: [sessionAttendances.sessionId, sessionAttendances.userId],
        set: { checkedInAt: now },
        setWhere: isNull(sessionAttendances.checkedInAt),
      })
      .returning();
    const result = { outcome: 'session_check_in' as const, member, sessionId, sessionTitle };
    if (writtenRows.length > 0) {
      await updateChallengeProgress(context, { eventId, userIds: [userId] });
      return { ...result, isRepeat: false, checkedInAt: now };
    }
    const [attendance] = await database
      .select()
      .from(sessionAttendances)
      .where(matchAttendance(sessionId, userId));
    return { ...result, isRepeat: true, checkedInAt: attendance?.checkedInAt ?? now };
  });
}
