import { formatInTimeZone } from 'date-fns-tz';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import type { Event } from '../../db/schema/events.ts';
import { agendaItems, type Session } from '../../db/schema/schedule.ts';
import type { NotificationPayload } from '../notifications/schemas.ts';
import { createNotifications } from '../notifications/service.ts';

type ScheduledSession = Pick<
  Session,
  'id' | 'title' | 'startsAt' | 'endsAt' | 'room' | 'isCancelled'
>;

export interface SessionRevision {
  before: ScheduledSession;
  after: ScheduledSession;
}

function hasStartChanged({ before, after }: SessionRevision): boolean {
  return before.startsAt.getTime() !== after.startsAt.getTime();
}

export function describeTimeAndRoom(
  { startsAt, endsAt, room }: ScheduledSession,
  timeZone: string,
) {
  const start = formatInTimeZone(startsAt, timeZone, 'EEE, MMM d, h:mm a');
  const end = formatInTimeZone(endsAt, timeZone, 'h:mm a zzz');
  return [`${start} – ${end}`, room].filter(Boolean).join(' · ');
}

function describeRevision(
  revision: SessionRevision,
  event: Event,
): NotificationPayload | undefined {
  const { before, after } = revision;
  const link = { type: 'session', id: after.id } as const;
  if (after.isCancelled) {
    if (before.isCancelled) return undefined;
    return { title: `Cancelled: ${after.title}`, body: 'This session will not take place.', link };
  }
  const hasMoved =
    hasStartChanged(revision) ||
    before.endsAt.getTime() !== after.endsAt.getTime() ||
    before.room !== after.room;
  if (!hasMoved && !before.isCancelled) return undefined;
  const title = `${before.isCancelled ? 'Back on' : 'Moved'}: ${after.title}`;
  return { title, body: describeTimeAndRoom(after, event.timeZone), link };
}

/** Notifies those who starred a moved, cancelled or restored session, and rearms reminders. */
export async function notifySessionRevisions(
  context: Context,
  event: Event,
  revisions: SessionRevision[],
): Promise<void> {
  const rescheduledIds = revisions.filter(hasStartChanged).map(({ after }) => after.id);
  await context.database
    .update(agendaItems)
    .set({ reminderSent: false })
    .where(matchAnyId(agendaItems.sessionId, rescheduledIds));

  const payloadBySessionId = new Map<string, NotificationPayload>();
  for (const revision of revisions) {
    const payload = describeRevision(revision, event);
    if (payload) payloadBySessionId.set(revision.after.id, payload);
  }
  const stars = await context.database
    .select()
    .from(agendaItems)
    .where(matchAnyId(agendaItems.sessionId, [...payloadBySessionId.keys()]));
  await createNotifications(
    context,
    stars.flatMap(({ userId, sessionId }) => {
      const payload = payloadBySessionId.get(sessionId);
      return payload ? { userId, eventId: event.id, kind: 'schedule_change', payload } : [];
    }),
  );
}
