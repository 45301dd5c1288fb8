import type { LocalNotification } from '@/adapters/localNotifier';
import { getAdapters } from '@/adapters/registry';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { getCredentials, restoreCredentials } from '@/store/credentials';
import { getDeviceTimeZone } from '@/store/deviceTime';
import {
  isReminderRecorded,
  recordNotificationSeen,
  updateRecordedReminders,
  useNotificationHistoryStore,
} from '@/store/notificationHistory';
import { getNotificationBody, getReminderId } from '@/utils/notifications';
import { DAY_MS } from '@/utils/time';

const MAX_BACKGROUND_ALERT_COUNT = 5;

/**
 * Records a server notification as seen, and returns the alert to show for it. A reminder has none
 * when the phone scheduled its own, or when its session has started.
 */
export function claimAlert(notification: ApiSchema<'Notification'>): LocalNotification | undefined {
  const { id, eventId, payload } = notification;
  recordNotificationSeen(notification);
  const { reminder } = payload;
  const alertId = reminder ? getReminderId(reminder) : id;
  if (reminder) {
    if (isReminderRecorded(alertId) || Date.parse(reminder.startsAt) <= Date.now())
      return undefined;
    updateRecordedReminders([alertId]);
  }
  return {
    id: alertId,
    title: payload.title,
    body: getNotificationBody(payload, getDeviceTimeZone()),
    target: { eventId, link: payload.link, notificationId: id },
  };
}

/** The background task: shows what arrived while the app had no socket. */
export async function presentUnseenNotifications(): Promise<void> {
  // The OS may have started the process for this task alone.
  if (!getCredentials()) {
    await restoreCredentials();
    await useNotificationHistoryStore.persist.rehydrate();
  }
  const userId = getCredentials()?.userId;
  if (!userId) return;
  const { items } = await requestApi('get', '/notifications', {});
  if (getCredentials()?.userId !== userId) return;

  const { lastSeenAt } = useNotificationHistoryStore.getState();
  const unseenItems = items.filter(
    ({ createdAt, readAt }) =>
      !readAt && createdAt > lastSeenAt && Date.parse(createdAt) > Date.now() - DAY_MS,
  );
  const alerts = unseenItems.flatMap((item) => claimAlert(item) ?? []);
  // Oldest first, so that the newest ends up on top.
  for (const alert of alerts.slice(0, MAX_BACKGROUND_ALERT_COUNT).reverse()) {
    await getAdapters().localNotifier.schedule(alert);
  }
}
