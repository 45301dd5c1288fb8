import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Context } from '../../context.ts';
import {
  assertBelowListLimit,
  assertRowsInEvent,
  getFirstRow,
  INSERT_BATCH_SIZE,
  matchAnyId,
  updateVersionedRow,
} from '../../db/queries.ts';
import type { Event } from '../../db/schema/events.ts';
import {
  agendaItems,
  type Session,
  sessions,
  sessionSpeakers,
  speakers,
  virtualRooms,
} from '../../db/schema/schedule.ts';
import { assertEndAfterStart } from '../../http/fields.ts';
import { generateScanCode } from '../../utils/codes.ts';
import { notifySessionRevisions } from './changeNotifications.ts';
import { listSessions } from './queries.ts';
import { MAX_SESSIONS_PER_EVENT, type SessionChanges, type SessionInput } from './schemas.ts';
import { runScheduleTransaction } from './transaction.ts';

export async function getStaffSession(context: Context, sessionId: string) {
  const { database } = context;
  const session = getFirstRow(await listSessions(context, eq(sessions.id, sessionId)));
  const [virtualRoom] = session.virtualRoomId
    ? await database.select().from(virtualRooms).where(eq(virtualRooms.id, session.virtualRoomId))
    : [];
  const starCount = await database.$count(agendaItems, eq(agendaItems.sessionId, sessionId));
  return { ...session, virtualRoomUrl: virtualRoom?.url ?? null, starCount };
}

export async function replaceSessionSpeakers(
  { database }: Context,
  assignments: { id: string; speakerIds: string[] }[],
): Promise<void> {
  const sessionIds = assignments.map(({ id }) => id);
  await database.delete(sessionSpeakers).where(matchAnyId(sessionSpeakers.sessionId, sessionIds));
  const rows = assignments.flatMap(({ id, speakerIds }) =>
    speakerIds.map((speakerId, sortOrder) => ({ sessionId: id, speakerId, sortOrder })),
  );
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    await database.insert(sessionSpeakers).values(batch);
  }
}

async function assignSpeakers(context: Context, { id, eventId }: Session, speakerIds?: string[]) {
  if (!speakerIds) return;
  await assertRowsInEvent(context.database, speakers, eventId, speakerIds);
  await replaceSessionSpeakers(context, [{ id, speakerIds }]);
}

/** Stores, replaces or removes the session's stream address, and returns the columns to set. */
async function saveVirtualRoom(
  { database }: Context,
  { eventId, virtualRoomId }: Pick<Session, 'eventId' | 'virtualRoomId'>,
  url: string | null | undefined,
) {
  if (url === undefined) return {};
  if (url === null) {
    if (virtualRoomId)
      await database.delete(virtualRooms).where(eq(virtualRooms.id, virtualRoomId));
    return { virtualRoomId: null, isVirtual: false };
  }
  const rows = await database
    .insert(virtualRooms)
    .values({ id: virtualRoomId ?? undefined, eventId, url })
    .onConflictDoUpdate({ target: virtualRooms.id, set: { url } })
    .returning();
  return { virtualRoomId: getFirstRow(rows).id, isVirtual: true };
}

/** FOR UPDATE also blocks new agenda items, whose foreign key check needs a lock on the row. */
async function lockSession({ database }: Context, sessionId: string): Promise<Session> {
  return getFirstRow(
    await database.select().from(sessions).where(eq(sessions.id, sessionId)).for('update'),
  );
}

export function createSession(
  context: Context,
  eventId: string,
  { speakerIds, virtualRoomUrl, ...fields }: SessionInput,
) {
  assertEndAfterStart(fields);
  return runScheduleTransaction(context, eventId, async (context) => {
    await assertBelowListLimit(context.database, sessions, eventId, MAX_SESSIONS_PER_EVENT);
    const stream = await saveVirtualRoom(context, { eventId, virtualRoomId: null }, virtualRoomUrl);
    const session = getFirstRow(
      await context.database
        .insert(sessions)
        .values({ ...fields, ...stream, eventId, checkInCode: generateScanCode() })
        .returning(),
    );
    await assignSpeakers(context, session, speakerIds);
    return { result: await getStaffSession(context, session.id), sessionIds: [session.id] };
  });
}

export function updateSession(
  context: Context,
  event: Event,
  sessionId: string,
  { speakerIds, virtualRoomUrl, version, ...fields }: SessionChanges,
) {
  return runScheduleTransaction(context, event.id, async (context) => {
    const before = await lockSession(context, sessionId);
    assertEndAfterStart({ ...before, ...fields });
    const stream = await saveVirtualRoom(context, before, virtualRoomUrl);
    const after = await updateVersionedRow(
      context.database,
      sessions,
      { id: sessionId, expectedVersion: version },
      { ...fields, ...stream },
    );
    await assignSpeakers(context, after, speakerIds);
    await notifySessionRevisions(context, event, [{ before, after }]);
    return { result: await getStaffSession(context, sessionId), sessionIds: [sessionId] };
  });
}

/** A session on anyone's agenda is cancelled instead, so that it stays there, marked. */
export function deleteSession(context: Context, event: Event, sessionId: string): Promise<void> {
  return runScheduleTransaction(context, event.id, async (context) => {
    const session = await lockSession(context, sessionId);
    if ((await context.database.$count(agendaItems, eq(agendaItems.sessionId, sessionId))) > 0) {
      await updateSession(context, event, sessionId, { isCancelled: true });
      return { result: undefined };
    }
    await saveVirtualRoom(context, session, null);
    await context.database.delete(sessions).where(eq(sessions.id, sessionId));
    return { result: undefined, sessionIds: [sessionId] };
  });
}
