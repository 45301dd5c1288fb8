import { events } from '../../db/schema/events.ts';
import { authorizeResource, userAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { registerDevice } from './devices.ts';
import { getFeed, markNotificationsRead } from './feed.ts';
import { deviceInputSchema, feedQuerySchema, feedSchema, readReceiptSchema } from './schemas.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "The caller's notifications and announcements, newest first, with the unread count",
    access: userAccess,
    query: feedQuerySchema,
    response: feedSchema,
    async handler(context, { query, ...account }) {
      if (query.eventId) await authorizeResource(context, account, events, query.eventId);
      return getFeed(context, account.user.id, query);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/notification-reads',
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications and announcements as read; idempotent',
    access: userAccess,
    body: readReceiptSchema,
    async handler(context, { body, ...account }) {
      if (body.eventId) await authorizeResource(context, account, events, body.eventId);
      await markNotificationsRead(context, account.user.id, body);
    },
  }),

  defineRoute({
    method: 'put',
    path: '/me/device',
    operationId: 'registerDevice',
    summary: 'Store the push token of this sign-in until it is signed out',
    access: userAccess,
    body: deviceInputSchema,
    handler: (context, { body, ...account }) => registerDevice(context, account, body.pushToken),
  }),
];
