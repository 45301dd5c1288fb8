import { and, eq, ne, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { type Context, defineInstanceState, runTransaction } from '../../context.ts';
import { getErrorCode, UNIQUE_VIOLATION } from '../../db/errors.ts';
import { createRowLoader, getFirstRow, matchAnyId, updateVersionedRow } from '../../db/queries.ts';
import { type Event, events, registrations } from '../../db/schema/events.ts';
import { type EventActor, isStaff } from '../../http/access.ts';
import { assertEndAfterStart } from '../../http/fields.ts';
import { broadcastMessage, disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { generateEventCode, generateScanCode } from '../../utils/codes.ts';
import type { Account } from '../auth/accounts.ts';
import { updateChallengeProgress } from '../challenges/progress.ts';
import { resolveMediaId } from '../media/attachments.ts';
import { formatMediaUrl } from '../media/schemas.ts';
import { getAttendanceModeChanges, getForcedAttendanceMode } from '../registrations/service.ts';
import {
  type EventChanges,
  eventDeleteMessage,
  type EventInput,
  eventUpdateMessage,
} from './schemas.ts';

export function serializeEvent(event: Event, account: Account) {
  return {
    ...event,
    bannerUrl: formatMediaUrl(event.bannerMediaId),
    code: isStaff(account) ? event.code : undefined,
    registration: account.registrations.find(({ eventId }) => eventId === event.id) ?? null,
  };
}

const getEventLoader = defineInstanceState(({ database }) =>
  createRowLoader(
    database
      .select()
      .from(events)
      .where(matchAnyId(events.id, sql.placeholder('ids')))
      .prepare('load_events'),
    ({ id }) => id,
  ),
);

/** Staff see every event; an attendee sees those he has joined. */
export async function listEvents(context: Context, account: Account): Promise<Event[]> {
  const loadEvent = getEventLoader(context);
  const rows = isStaff(account)
    ? await context.database.select().from(events)
    : (await Promise.all(account.registrations.map(({ eventId }) => loadEvent(eventId)))).flat();
  return sortBy(rows, ['startsAt', 'id']);
}

/** Event codes are short enough to collide, so `write` is repeated with a new code when they do. */
async function writeWithUniqueCode(write: (code: string) => Promise<Event[]>): Promise<Event> {
  try {
    return getFirstRow(await write(generateEventCode()));
  } catch (error) {
    if (getErrorCode(error) === UNIQUE_VIOLATION) return writeWithUniqueCode(write);
    throw error;
  }
}

export async function createEvent(
  context: Context,
  userId: string,
  { bannerUrl, ...fields }: EventInput,
): Promise<Event> {
  assertEndAfterStart(fields);
  const bannerMediaId = await resolveMediaId(context, bannerUrl, {
    purpose: 'event_banner',
    uploaderId: userId,
  });
  return writeWithUniqueCode((code) =>
    context.database
      .insert(events)
      .values({ ...fields, bannerMediaId, code, checkInCode: generateScanCode() })
      .returning(),
  );
}

export function rotateEventCode({ database }: Context, eventId: string): Promise<Event> {
  return writeWithUniqueCode((code) =>
    database.update(events).set({ code }).where(eq(events.id, eventId)).returning(),
  );
}

/** Moves registrations to the only attendance mode that a non-hybrid event allows. */
async function enforceAttendanceMode(context: Context, event: Event): Promise<void> {
  const forcedMode = getForcedAttendanceMode(event);
  if (!forcedMode) return;
  const changedRows = await context.database
    .update(registrations)
    .set(getAttendanceModeChanges(forcedMode))
    .where(and(eq(registrations.eventId, event.id), ne(registrations.attendanceMode, forcedMode)))
    .returning({ id: registrations.id });
  if (changedRows.length === 0) return;
  // Members who are now in person may have completed challenges that did not count for them.
  await updateChallengeProgress(context, { eventId: event.id });
  disconnectSockets(context, rooms.event(event.id));
}

export function updateEvent(
  context: Context,
  actor: EventActor,
  { bannerUrl, version, ...fields }: EventChanges,
): Promise<Event> {
  return runTransaction(context, async (context) => {
    const bannerMediaId = await resolveMediaId(context, bannerUrl, {
      purpose: 'event_banner',
      uploaderId: actor.user.id,
      currentId: actor.event.bannerMediaId,
    });
    const event = await updateVersionedRow(
      context.database,
      events,
      { id: actor.event.id, expectedVersion: version },
      { ...fields, bannerMediaId },
    );
    assertEndAfterStart(event);
    broadcastMessage(
      context,
      eventUpdateMessage,
      rooms.event(event.id),
      serializeEvent(event, actor),
    );
    await enforceAttendanceMode(context, event);
    return event;
  });
}

export async function deleteEvent(context: Context, eventId: string): Promise<void> {
  await context.database.delete(events).where(eq(events.id, eventId));
  broadcastMessage(context, eventDeleteMessage, rooms.event(eventId), { id: eventId });
}
