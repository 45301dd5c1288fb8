import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../../db/schema/notifications.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';

/** Where a tap leads, within the notification's event. */
export const deepLinkSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['session', 'attendee']), id: z.uuid() }),
    z.object({ type: z.enum(['connections', 'challenges']) }),
  ])
  .meta({ id: 'DeepLink' });

const notificationPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullish(),
  link: deepLinkSchema.nullish(),
});

export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS),
    payload: notificationPayloadSchema,
    createdAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationMessage = defineSocketMessage('notification', notificationSchema);
