import { eq, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { events } from '../../db/schema/events.ts';
import { sessions, speakers } from '../../db/schema/schedule.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { listSessions, listSpeakers } from './queries.ts';
import { scheduleUpdateMessage } from './schemas.ts';

/** Above this, the cached and compressed schedule is cheaper to fetch than the rows are to push. */
const MAX_BROADCAST_ROW_COUNT = 25;

/** The rows that a write created, updated or deleted. */
interface ChangedIds {
  sessionIds?: string[];
  speakerIds?: string[];
}

function findDeletedIds(ids: string[], existingRows: { id: string }[]): string[] {
  return ids.filter((id) => !existingRows.some((row) => row.id === id));
}

async function loadChanges(context: Context, sessionIds: string[], speakerIds: string[]) {
  if (sessionIds.length + speakerIds.length > MAX_BROADCAST_ROW_COUNT) return null;
  const sessionRows = await listSessions(context, matchAnyId(sessions.id, sessionIds));
  const speakerRows = await listSpeakers(context, matchAnyId(speakers.id, speakerIds));
  return {
    sessions: sessionRows,
    deletedSessionIds: findDeletedIds(sessionIds, sessionRows),
    speakers: speakerRows,
    deletedSpeakerIds: findDeletedIds(speakerIds, speakerRows),
  };
}

/**
 * Every session and speaker write runs through here. It serializes the event's schedule writes,
 * invalidates the cached schedule and sends the changed rows to open apps.
 */
export function runScheduleTransaction<Result>(
  context: Context,
  eventId: string,
  write: (context: Context) => Promise<ChangedIds & { result: Result }>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    const isEvent = eq(events.id, eventId);
    await context.database
      .select({ id: events.id })
      .from(events)
      .where(isEvent)
      .for('no key update');
    const { result, sessionIds = [], speakerIds = [] } = await write(context);
    if (sessionIds.length + speakerIds.length === 0) return result;

    await context.database
      .update(events)
      .set({ scheduleVersion: sql`${events.scheduleVersion} + 1` })
      .where(isEvent);
    const changes = await loadChanges(context, sessionIds, speakerIds);
    broadcastMessage(context, scheduleUpdateMessage, rooms.event(eventId), { eventId, changes });
    return result;
  });
}
