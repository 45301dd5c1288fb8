import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { sessions, speakers } from '../../db/schema/schedule.ts';
import { ApiError } from '../../http/errors.ts';
import { generateScanCode } from '../../utils/codes.ts';
import { normalizeSearchText } from '../../utils/text.ts';
import { listSessions, listSpeakers, type SessionWithSpeakers } from '../schedule/queries.ts';
import { MAX_SESSIONS_PER_EVENT, MAX_SPEAKERS_PER_EVENT } from '../schedule/schemas.ts';
import { matchSessions } from './matching.ts';
import type { ParsedSchedule, SessionRow } from './rows.ts';

/** Merges speakers by name, whatever its case and accents, and collects the new ones. */
function createSpeakerResolver(eventId: string, storedSpeakers: { id: string; name: string }[]) {
  const idByName = new Map(storedSpeakers.map(({ id, name }) => [normalizeSearchText(name), id]));
  const newSpeakers: { id: string; eventId: string; name: string }[] = [];
  function resolveSpeakerId(name: string): string {
    const key = normalizeSearchText(name);
    const id = idByName.get(key) ?? randomUUID();
    if (!idByName.has(key)) newSpeakers.push({ id, eventId, name });
    idByName.set(key, id);
    return id;
  }
  return { newSpeakers, resolveSpeakerId };
}

function createBlankSession(
  eventId: string,
  { title, startsAt, endsAt }: SessionRow,
): SessionWithSpeakers {
  return {
    id: randomUUID(),
    eventId,
    externalId: null,
    title,
    description: '',
    startsAt,
    endsAt,
    room: null,
    track: null,
    isVirtual: false,
    virtualRoomId: null,
    isCancelled: false,
    checkInCode: generateScanCode(),
    version: 0,
    speakerIds: [],
  };
}

/** A column that the file lacks leaves the stored value. A cancelled session stays cancelled. */
function applyRow(
  session: SessionWithSpeakers,
  row: SessionRow,
  speakerIds = session.speakerIds,
): SessionWithSpeakers {
  const { title, startsAt, endsAt } = row;
  const { description = session.description, room = session.room, track = session.track } = row;
  const externalId = row.externalId ?? session.externalId;
  const version = session.version + 1;
  return {
    ...session,
    title,
    startsAt,
    endsAt,
    description,
    room,
    track,
    externalId,
    speakerIds,
    version,
  };
}

function listChangedFields(before: SessionWithSpeakers, after: SessionWithSpeakers) {
  const fields = ['title', 'time', 'room', 'track', 'description', 'speakers', 'id'] as const;
  const getValues = (session: SessionWithSpeakers) => ({
    ...session,
    time: [session.startsAt, session.endsAt],
    speakers: session.speakerIds,
    id: session.externalId,
  });
  const [beforeValues, afterValues] = [getValues(before), getValues(after)];
  return fields.filter((field) => !isEqual(beforeValues[field], afterValues[field]));
}

function assertWithinLimit(name: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new ApiError(
      'list_limit_reached',
      `The event would have ${count} ${name}; the limit is ${maxCount}`,
    );
  }
}

/** Compares the file with the stored schedule, and writes nothing. */
export async function planImport(
  context: Context,
  eventId: string,
  { sessionRows, refusedKeys }: ParsedSchedule,
) {
  const storedSessions = await listSessions(context, eq(sessions.eventId, eventId));
  const storedSpeakers = await listSpeakers(context, eq(speakers.eventId, eventId));
  const { newSpeakers, resolveSpeakerId } = createSpeakerResolver(eventId, storedSpeakers);
  const { sessionByRow, unmatchedSessions } = matchSessions(sessionRows, storedSessions);

  const changes = sessionRows.flatMap((row) => {
    const before = sessionByRow.get(row);
    const after = applyRow(
      before ?? createBlankSession(eventId, row),
      row,
      row.speakers?.map(resolveSpeakerId),
    );
    const changedFields = before ? listChangedFields(before, after) : [];
    return before && changedFields.length === 0 ? [] : { row, before, after, changedFields };
  });
  const createdCount = sessionRows.length - sessionByRow.size;
  assertWithinLimit('sessions', storedSessions.length + createdCount, MAX_SESSIONS_PER_EVENT);
  assertWithinLimit('speakers', storedSpeakers.length + newSpeakers.length, MAX_SPEAKERS_PER_EVENT);

  // A session whose row was refused is still in the file, and must not be cancelled over a typo.
  const missingSessions = unmatchedSessions.filter(
    ({ isCancelled, title, externalId }) =>
      !isCancelled &&
      !refusedKeys.has(normalizeSearchText(title)) &&
      !(externalId && refusedKeys.has(externalId)),
  );
  return { changes, createdCount, newSpeakers, missingSessions };
}

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;
