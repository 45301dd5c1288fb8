import { and, eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { sessionAttendances } from '../../db/schema/attendance.ts';
import { type Session, virtualRooms } from '../../db/schema/schedule.ts';
import type { EventActor } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.ts';
import { REQUIRED_VIRTUAL_SECONDS, updateChallengeProgress } from '../challenges/progress.ts';
import { type Playback, resolvePlayback } from './playback.ts';

const JOIN_LEAD_MS = 10 * MINUTE_MS;
/** Elapsed time that a late heartbeat leaves uncounted stays available to the next, up to this. */
const MAX_CARRIED_MS = 5 * SECOND_MS;

export interface Heartbeat {
  /** The time that the app was in the room since its last acknowledged heartbeat. */
  activeSeconds: number;
  isLeaving?: boolean;
}

function isJoinWindowOpen({ startsAt, endsAt, isCancelled }: Session, now: Date): boolean {
  return !isCancelled && now.getTime() >= startsAt.getTime() - JOIN_LEAD_MS && now < endsAt;
}

async function getPlayback({ database, settings }: Context, session: Session): Promise<Playback> {
  const [room] = session.virtualRoomId
    ? await database.select().from(virtualRooms).where(eq(virtualRooms.id, session.virtualRoomId))
    : [];
  if (!room) throw new ApiError('not_found', `Session ${session.id} has no virtual room`);
  return resolvePlayback(room.url, settings.embedHosts);
}

/** Returns the whole seconds earned since `sinceMs`, and the instant that they are counted up to. */
function measureCredit(
  { startsAt, endsAt }: Session,
  playback: Playback,
  { sinceMs, nowMs, activeSeconds }: { sinceMs: number; nowMs: number; activeSeconds: number },
) {
  // The app cannot observe a call in another app, so all of the session's time in it counts.
  const isExternal = playback.type === 'external';
  const startMs = isExternal ? Math.max(sinceMs, startsAt.getTime()) : sinceMs;
  const endMs = Math.min(
    nowMs,
    isExternal ? endsAt.getTime() : startMs + activeSeconds * SECOND_MS,
  );
  const seconds = Math.max(0, Math.floor((endMs - startMs) / SECOND_MS));
  const countedUntilMs = Math.max(startMs + seconds * SECOND_MS, nowMs - MAX_CARRIED_MS);
  return { seconds, countedUntil: new Date(countedUntilMs) };
}

/** Credits the time since the previous heartbeat, never more than the server's clock has moved. */
function creditAttendance(
  context: Context,
  userId: string,
  session: Session,
  playback: Playback,
  { activeSeconds, isLeaving }: Heartbeat,
) {
  return runTransaction(context, async (context) => {
    const { database, clock } = context;
    const isOwnRow = and(
      eq(sessionAttendances.sessionId, session.id),
      eq(sessionAttendances.userId, userId),
    );
    const [row] = await database.select().from(sessionAttendances).where(isOwnRow).for('update');
    const now = clock.now();
    // Another device's leave stops the timer; this one restarts it only while it could rejoin.
    if (!row || (!row.lastHeartbeatAt && !isJoinWindowOpen(session, now))) {
      return row?.virtualSeconds ?? 0;
    }

    const nowMs = now.getTime();
    const sinceMs = row.lastHeartbeatAt?.getTime() ?? nowMs;
    const credit = measureCredit(session, playback, { sinceMs, nowMs, activeSeconds });
    const virtualSeconds = row.virtualSeconds + credit.seconds;
    await database
      .update(sessionAttendances)
      .set({ virtualSeconds, lastHeartbeatAt: isLeaving ? null : credit.countedUntil })
      .where(isOwnRow);
    if (
      row.virtualSeconds < REQUIRED_VIRTUAL_SECONDS &&
      virtualSeconds >= REQUIRED_VIRTUAL_SECONDS
    ) {
      await updateChallengeProgress(context, { eventId: session.eventId, userIds: [userId] });
    }
    return virtualSeconds;
  });
}

function serializeAttendance(attendedSeconds: number) {
  return { attendedSeconds, requiredSeconds: REQUIRED_VIRTUAL_SECONDS };
}

/** Staff without a registration may watch, and have no attendance. */
export async function joinVirtualRoom(context: Context, actor: EventActor, session: Session) {
  const playback = await getPlayback(context, session);
  if (!isJoinWindowOpen(session, context.clock.now())) {
    throw new ApiError('virtual_room_closed', `Session ${session.id} is outside its join window`);
  }
  if (!actor.registration) return { playback, attendance: null };
  const userId = actor.user.id;
  await context.database
    .insert(sessionAttendances)
    .values({ sessionId: session.id, eventId: session.eventId, userId })
    .onConflictDoNothing();
  const seconds = await creditAttendance(context, userId, session, playback, { activeSeconds: 0 });
  return { playback, attendance: serializeAttendance(seconds) };
}

export async function recordHeartbeat(
  context: Context,
  userId: string,
  session: Session,
  heartbeat: Heartbeat,
) {
  const playback = await getPlayback(context, session);
  return serializeAttendance(await creditAttendance(context, userId, session, playback, heartbeat));
}
