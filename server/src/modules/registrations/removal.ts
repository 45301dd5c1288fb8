import { and, eq, inArray } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { memberRemovals, type Registration, registrations } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { agendaItems, sessions } from '../../db/schema/schedule.ts';
import { disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { getSubjectHash } from './service.ts';

/** Deletes a registration with the member's data in that event, and bars him from rejoining. */
export function removeMember(context: Context, { id, eventId, userId }: Registration) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const subjectHash = await getSubjectHash(context, userId);
    await database.insert(memberRemovals).values({ eventId, subjectHash }).onConflictDoNothing();
    await database.delete(registrations).where(eq(registrations.id, id));

    const sessionIds = database
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.eventId, eventId));
    await database
      .delete(agendaItems)
      .where(and(eq(agendaItems.userId, userId), inArray(agendaItems.sessionId, sessionIds)));
    await database
      .delete(notifications)
      .where(and(eq(notifications.userId, userId), eq(notifications.eventId, eventId)));
    disconnectSockets(context, rooms.user(userId));
  });
}
