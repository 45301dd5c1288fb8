import type { Context } from '../context.ts';
import type { Notification } from '../db/schema/notifications.ts';
import { notificationMessage } from '../modules/notifications/schemas.ts';
import { broadcastMessage } from '../realtime/messages.ts';
import { rooms } from '../realtime/rooms.ts';

export interface PushGateway {
  /** Delivers stored notifications to their recipients' devices. Called after commit. */
  sendNotifications(context: Context, notifications: Notification[]): void;
}

/** Carries notifications over the server's own socket; there is no push vendor. */
export const socketPushGateway: PushGateway = {
  sendNotifications(context, notifications) {
    for (const notification of notifications) {
      broadcastMessage(context, notificationMessage, rooms.user(notification.userId), notification);
    }
  },
};
