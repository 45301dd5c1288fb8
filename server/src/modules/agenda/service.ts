import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { agendaItems, sessions } from '../../db/schema/schedule.ts';

export function listAgendaItems({ database }: Context, userId: string, eventId: string) {
  return database
    .select({ sessionId: agendaItems.sessionId, reminderSent: agendaItems.reminderSent })
    .from(agendaItems)
    .innerJoin(sessions, eq(sessions.id, agendaItems.sessionId))
    .where(and(eq(agendaItems.userId, userId), eq(sessions.eventId, eventId)))
    .orderBy(sessions.startsAt, sessions.id);
}

export async function addAgendaItem({ database }: Context, userId: string, sessionId: string) {
  await database.insert(agendaItems).values({ userId, sessionId }).onConflictDoNothing();
}

export async function removeAgendaItem({ database }: Context, userId: string, sessionId: string) {
  await database
    .delete(agendaItems)
    .where(and(eq(agendaItems.userId, userId), eq(agendaItems.sessionId, sessionId)));
}
