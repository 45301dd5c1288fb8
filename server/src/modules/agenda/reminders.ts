import { formatInTimeZone } from 'date-fns-tz';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { INSERT_BATCH_SIZE, matchAnyId } from '../../db/queries.ts';
import { events } from '../../db/schema/events.ts';
import { agendaItems, type Session, sessions } from '../../db/schema/schedule.ts';
import type { Job } from '../../jobs.ts';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.ts';
import { createNotifications } from '../notifications/service.ts';

const REMINDER_LEAD_MS = 10 * MINUTE_MS;

/** A reminder is due for a session that starts after `from` and no later than `until`. */
function getDueWindow({ clock }: Context) {
  const from = clock.now();
  return { from, until: new Date(from.getTime() + REMINDER_LEAD_MS) };
}

export function isReminderDue(context: Context, { startsAt }: Session): boolean {
  const { from, until } = getDueWindow(context);
  return startsAt > from && startsAt <= until;
}

/** The share lock keeps a session from being moved or cancelled while its reminders are written. */
function lockDueSessions(context: Context) {
  const { from, until } = getDueWindow(context);
  return context.database
    .select({ session: sessions, timeZone: events.timeZone })
    .from(sessions)
    .innerJoin(events, eq(events.id, sessions.eventId))
    .where(
      and(
        gt(sessions.startsAt, from),
        lte(sessions.startsAt, until),
        eq(sessions.isCancelled, false),
      ),
    )
    .for('share', { of: sessions, skipLocked: true });
}

/** Marks up to one batch of unsent items as sent. Rows that another instance holds are skipped. */
function claimAgendaItems({ database }: Context, sessionIds: string[], condition?: SQL) {
  // A CTE with a locking clause runs once; an IN subquery may be rescanned and exceed its LIMIT.
  const claimed = database.$with('claimed').as(
    database
      .select({ userId: agendaItems.userId, sessionId: agendaItems.sessionId })
      .from(agendaItems)
      .where(
        and(
          matchAnyId(agendaItems.sessionId, sessionIds),
          eq(agendaItems.reminderSent, false),
          condition,
        ),
      )
      .limit(INSERT_BATCH_SIZE)
      .for('update', { skipLocked: true }),
  );
  return database
    .with(claimed)
    .update(agendaItems)
    .set({ reminderSent: true })
    .where(sql`(${agendaItems.userId}, ${agendaItems.sessionId}) in (select * from ${claimed})`)
    .returning();
}

function describeReminder({ id, eventId, title, room, ...session }: Session, timeZone: string) {
  const startsAt = session.startsAt.toISOString();
  const time = formatInTimeZone(startsAt, timeZone, 'h:mm a zzz');
  return {
    eventId,
    kind: 'reminder',
    // Unstarring deletes `reminderSent`, so starring again would otherwise remind again.
    deduplicationKey: `reminder:${id}:${startsAt}`,
    payload: {
      title,
      body: [`Starts at ${time}`, room].filter(Boolean).join(' · '),
      link: { type: 'session', id },
      reminder: { sessionId: id, startsAt, room },
    },
  } as const;
}

/** Claims and stores one batch in one transaction, and returns the number of items claimed. */
function sendReminderBatch(context: Context, condition?: SQL): Promise<number> {
  return runTransaction(context, async (context) => {
    const dueSessions = await lockDueSessions(context);
    if (dueSessions.length === 0) return 0;
    const reminderBySessionId = new Map(
      dueSessions.map(({ session, timeZone }) => [session.id, describeReminder(session, timeZone)]),
    );
    const items = await claimAgendaItems(context, [...reminderBySessionId.keys()], condition);
    await createNotifications(
      context,
      items.flatMap(({ userId, sessionId }) => {
        const reminder = reminderBySessionId.get(sessionId);
        return reminder ? { ...reminder, userId } : [];
      }),
    );
    return items.length;
  });
}

/** Sends every due reminder, or those whose agenda item matches `condition`. */
export async function sendDueReminders(context: Context, condition?: SQL): Promise<void> {
  let claimedCount;
  do {
    claimedCount = await sendReminderBatch(context, condition);
  } while (claimedCount === INSERT_BATCH_SIZE);
}

export const reminderJob: Job = {
  name: 'sendDueReminders',
  intervalMs: 3 * SECOND_MS,
  run: (context) => sendDueReminders(context),
};
