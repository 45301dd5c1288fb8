import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { agendaItems, type Session, sessions } from '../../db/schema/schedule.ts';
import { isReminderDue, sendDueReminders } from './reminders.ts';

export function listAgendaItems({ database }: Context, userId: string, eventId: string) {
  return database
    .select({ sessionId: agendaItems.sessionId, reminderSent: agendaItems.reminderSent })
    .from(agendaItems)
    .innerJoin(sessions, eq(sessions.id, agendaItems.sessionId))
    .where(and(eq(agendaItems.userId, userId), eq(sessions.eventId, eventId)))
    .orderBy(sessions.startsAt, sessions.id);
}

/** Starring a session whose reminder is already due sends that reminder at once. */
export async function addAgendaItem(context: Context, userId: string, session: Session) {
  await context.database
    .insert(agendaItems)
    .values({ userId, sessionId: session.id })
    .onConflictDoNothing();
  if (isReminderDue(context, session))
    await sendDueReminders(context, eq(agendaItems.userId, userId));
}

export async function removeAgendaItem({ database }: Context, userId: string, sessionId: string) {
  await database
    .delete(agendaItems)
    .where(and(eq(agendaItems.userId, userId), eq(agendaItems.sessionId, sessionId)));
}
