import type {
  LocalNotification,
  LocalNotifier,
  NotificationPermission,
  NotificationTarget,
} from '@/adapters/localNotifier';

/** A notification centre in memory. */
export class FakeLocalNotifier implements LocalNotifier {
  permission: NotificationPermission = 'undetermined';
  /** What the member answers when he is asked for permission. */
  promptAnswer: NotificationPermission = 'granted';
  readonly scheduled = new Map<string, LocalNotification & { fireAtMs: number }>();
  /** What has been shown, in order. */
  readonly presented: LocalNotification[] = [];
  private openListener?: (target: NotificationTarget) => void;

  constructor(private readonly onPresent?: (notification: LocalNotification) => void) {}

  /** Shows the scheduled notifications whose time has come. */
  fireDueNotifications(nowMs = Date.now()): void {
    for (const notification of this.scheduled.values()) {
      if (notification.fireAtMs > nowMs) continue;
      this.scheduled.delete(notification.id);
      this.presentNotification(notification);
    }
  }

  tapNotification({ target }: LocalNotification): void {
    this.openListener?.({ ...target });
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async schedule(notification: LocalNotification, fireAtMs?: number) {
    if (fireAtMs === undefined) this.presentNotification(notification);
    else this.scheduled.set(notification.id, { ...notification, fireAtMs });
  }

  async listScheduled() {
    return [...this.scheduled.values()];
  }

  async cancel(id: string) {
    this.scheduled.delete(id);
  }

  async cancelAll() {
    this.scheduled.clear();
  }

  onOpen(listener: (target: NotificationTarget) => void) {
    this.openListener = listener;
    return () => (this.openListener = undefined);
  }

  private presentNotification(notification: LocalNotification): void {
    this.presented.push(notification);
    this.onPresent?.(notification);
  }
}
