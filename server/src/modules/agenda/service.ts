import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { type Context, defineInstanceState } from '../../context.ts';
import { createRowLoader, matchAnyId } from '../../db/queries.ts';
import { agendaItems, type Session, sessions } from '../../db/schema/schedule.ts';
import { isReminderDue, sendDueReminders } from './reminders.ts';

const getAgendaLoader = defineInstanceState(({ database }) => {
  const query = database
    .select({ ...getTableColumns(agendaItems), eventId: sessions.eventId })
    .from(agendaItems)
    .innerJoin(sessions, eq(sessions.id, agendaItems.sessionId))
    .where(matchAnyId(agendaItems.userId, sql.placeholder('ids')))
    .orderBy(sessions.startsAt, sessions.id)
    .prepare('load_agendas');
  return createRowLoader(query, ({ userId }) => userId);
});

export async function listAgendaItems(context: Context, userId: string, eventId: string) {
  return (await getAgendaLoader(context)(userId)).filter((item) => item.eventId === eventId);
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
