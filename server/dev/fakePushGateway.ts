import type { PushGateway } from '../src/adapters/pushGateway.ts';
import type { Context } from '../src/context.ts';
import { matchAnyId } from '../src/db/queries.ts';
import { devices, type Notification } from '../src/db/schema/notifications.ts';

/** Sends nothing; it records what each stored push token would have been sent. */
export class FakePushGateway implements PushGateway {
  readonly deliveries: { pushToken: string; notification: Notification }[] = [];

  sendNotifications(context: Context, notifications: Notification[]): void {
    void this.recordDeliveries(context, notifications);
  }

  private async recordDeliveries({ database }: Context, notifications: Notification[]) {
    const userIds = notifications.map(({ userId }) => userId);
    const rows = await database.select().from(devices).where(matchAnyId(devices.userId, userIds));
    for (const notification of notifications) {
      for (const { userId, pushToken } of rows) {
        if (userId === notification.userId) this.deliveries.push({ pushToken, notification });
      }
    }
  }
}
