import type { LocalNotification } from '@/adapters/localNotifier';
import { getAdapters } from '@/adapters/registry';
import type { ApiSchema } from '@/api/types';
import { getCredentials } from '@/store/credentials';
import { isReminderRecorded, updateRecordedReminders } from '@/store/notificationHistory';
import { compareStrings } from '@/utils/collections';
import { formatReminderBody, getReminderId } from '@/utils/notifications';
import { MINUTE_MS } from '@/utils/time';

type Session = ApiSchema<'Session'>;

const REMINDER_LEAD_MS = 10 * MINUTE_MS;
/** iOS keeps only the 64 soonest local notifications. */
const MAX_SCHEDULED_COUNT = 60;

interface ReminderPlan {
  starredSessions: Session[];
  /** Events whose schedule or agenda has not loaded. Their reminders are left as they are. */
  unloadedEventIds: string[];
  timeZone: string;
}

let lastReconciliation = Promise.resolve();

/** The reminders that were handed to the OS since the app last came to the foreground. */
const recentlyScheduledIds = new Set<string>();

function createReminder(session: Session, timeZone: string) {
  const { id, eventId, title, startsAt } = session;
  const notification: LocalNotification = {
    id: getReminderId({ sessionId: id, startsAt }),
    title,
    body: formatReminderBody(session, timeZone),
    target: { eventId, link: { type: 'session', id } },
  };
  return { notification, fireAtMs: Date.parse(startsAt) - REMINDER_LEAD_MS };
}

async function applyReminders(
  userId: string,
  { starredSessions, unloadedEventIds, timeZone }: ReminderPlan,
): Promise<void> {
  const { localNotifier } = getAdapters();
  const scheduledItems = await localNotifier.listScheduled();
  const reminders = starredSessions
    .filter(({ startsAt, isCancelled }) => !isCancelled && Date.parse(startsAt) > Date.now())
    .sort((left, right) => compareStrings(left.startsAt, right.startsAt))
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((session) => createReminder(session, timeZone));

  for (const { id, target } of scheduledItems) {
    if (unloadedEventIds.includes(target.eventId)) continue;
    if (reminders.some(({ notification }) => notification.id === id)) continue;
    await localNotifier.cancel(id);
    updateRecordedReminders([], [id]);
  }
  for (const { notification, fireAtMs } of reminders) {
    if (getCredentials()?.userId !== userId) return;
    const { id, title, body } = notification;
    if (fireAtMs > Date.now()) {
      const isCurrent =
        recentlyScheduledIds.has(id) &&
        scheduledItems.some((item) => item.id === id && item.title === title && item.body === body);
      if (!isCurrent) await localNotifier.schedule(notification, fireAtMs);
      recentlyScheduledIds.add(id);
      if (!isReminderRecorded(id)) updateRecordedReminders([id]);
    } else if (!isReminderRecorded(id)) {
      // Starred less than 10 minutes ahead. Recorded first: the server's reminder is on its way.
      updateRecordedReminders([id]);
      await localNotifier.schedule(notification);
    }
  }
}

/** Makes the phone's scheduled reminders match the agenda. Calls run one after another. */
export function reconcileLocalReminders(plan: ReminderPlan): Promise<void> {
  const userId = getCredentials()?.userId ?? '';
  // After a failure the reminder stays unrecorded, so the server's reminder shows instead.
  lastReconciliation = lastReconciliation
    .then(() => applyReminders(userId, plan))
    .catch((error: unknown) => console.warn('Local reminder reconciliation failed', error));
  return lastReconciliation;
}

/**
 * Also schedules every reminder anew. Android still lists an alarm that a force stop has removed,
 * and an alarm that was set before the member allowed exact alarms stays inexact.
 */
export function rescheduleLocalReminders(plan: ReminderPlan): Promise<void> {
  recentlyScheduledIds.clear();
  return reconcileLocalReminders(plan);
}
