import { createAccountStore } from './accountStorage';

/** Well above the 60 reminders that can be scheduled at a time. */
const MAX_REMINDER_ID_COUNT = 300;

/** What this device has already shown, so that nothing alerts twice. */
export const useNotificationHistoryStore = createAccountStore('notificationHistory', {
  /** Reminders that are scheduled or were shown. The OS forgets one as soon as it fires. */
  reminderIds: [] as string[],
  /** The `createdAt` of the newest notification that has reached this device. */
  lastSeenAt: '',
});

export function isReminderRecorded(id: string): boolean {
  return useNotificationHistoryStore.getState().reminderIds.includes(id);
}

export function updateRecordedReminders(addedIds: string[], removedIds: string[] = []): void {
  if (addedIds.length + removedIds.length === 0) return;
  useNotificationHistoryStore.setState(({ reminderIds }) => {
    const remainingIds = reminderIds.filter(
      (id) => !removedIds.includes(id) && !addedIds.includes(id),
    );
    return { reminderIds: [...remainingIds, ...addedIds].slice(-MAX_REMINDER_ID_COUNT) };
  });
}

export function recordNotificationSeen({ createdAt }: { createdAt: string }): void {
  if (createdAt > useNotificationHistoryStore.getState().lastSeenAt) {
    useNotificationHistoryStore.setState({ lastSeenAt: createdAt });
  }
}
