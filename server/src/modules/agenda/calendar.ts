import { and, eq } from 'drizzle-orm';
import createCalendar, { ICalEventStatus } from 'ical-generator';
import type { Context } from '../../context.ts';
import type { Event } from '../../db/schema/events.ts';
import { agendaItems, sessions } from '../../db/schema/schedule.ts';

/** A stable UID and a growing SEQUENCE make a second import update entries instead of adding them. */
export async function createAgendaCalendar(
  { database, clock }: Context,
  userId: string,
  event: Event,
): Promise<string> {
  const rows = await database
    .select({ session: sessions })
    .from(agendaItems)
    .innerJoin(sessions, eq(sessions.id, agendaItems.sessionId))
    .where(and(eq(agendaItems.userId, userId), eq(sessions.eventId, event.id)))
    .orderBy(sessions.startsAt, sessions.id);
  return createCalendar({
    name: event.name,
    prodId: { company: 'Conclave', product: 'Agenda' },
    events: rows.map(({ session }) => ({
      id: `${session.id}@conclave`,
      sequence: session.version,
      stamp: clock.now(),
      start: session.startsAt,
      end: session.endsAt,
      summary: session.title,
      description: session.description || null,
      location: session.room ?? (session.isVirtual ? 'Online' : null),
      status: session.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    })),
  }).toString();
}
