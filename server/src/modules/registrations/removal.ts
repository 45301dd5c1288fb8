import { and, eq, inArray, or } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { sessionAttendances } from '../../db/schema/attendance.ts';
import { challengeProgress, pointsLedger } from '../../db/schema/challenges.ts';
import { memberRemovals, type Registration, registrations } from '../../db/schema/events.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { agendaItems, sessions } from '../../db/schema/schedule.ts';
import { disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { deleteMemberConnections } from '../connections/service.ts';
import { getSubjectHash } from './service.ts';

/** Deletes a registration with the member's data in that event, and bars him from rejoining. */
export function removeMember(context: Context, { id, eventId, userId }: Registration) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const subjectHash = await getSubjectHash(context, userId);
    await database.insert(memberRemovals).values({ eventId, subjectHash }).onConflictDoNothing();

    const deleteMemberRows = (
      table: typeof sessionAttendances | typeof challengeProgress | typeof pointsLedger,
    ) => database.delete(table).where(and(eq(table.eventId, eventId), eq(table.userId, userId)));
    // Attendance before the registration: the lock order of every write that records attendance.
    await deleteMemberRows(sessionAttendances);
    await database.delete(registrations).where(eq(registrations.id, id));
    await deleteMemberRows(challengeProgress);
    await deleteMemberRows(pointsLedger);
    await deleteMemberConnections(context, eventId, userId);

    const sessionIds = database
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.eventId, eventId));
    await database
      .delete(agendaItems)
      .where(and(eq(agendaItems.userId, userId), inArray(agendaItems.sessionId, sessionIds)));
    const concernsMember = or(eq(notifications.userId, userId), eq(notifications.actorId, userId));
    await database
      .delete(notifications)
      .where(and(eq(notifications.eventId, eventId), concernsMember));
    disconnectSockets(context, rooms.user(userId));
  });
}
