import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../../db/schema/notifications.ts';
import { createPageSchema, createTextSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { createCursorSchema } from '../../http/pagination.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';

/** Where a tap leads, within the notification's event. */
export const deepLinkSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['session', 'attendee', 'page', 'sponsor']), id: z.uuid() }),
  z.object({ type: z.enum(['connections', 'challenges', 'surveys']) }),
  z.object({ type: z.literal('url'), url: z.string() }),
]);

export type DeepLink = z.infer<typeof deepLinkSchema>;

const notificationPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullish(),
  link: z.union([deepLinkSchema, z.null()]).optional(),
  reminder: z
    .object({ sessionId: z.uuid(), startsAt: z.string(), room: z.string().nullable() })
    .optional()
    .describe("Lets the app match its local reminder and show the time in the device's zone."),
});

export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

const notificationSchema = z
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

export const feedQuerySchema = z.object({
  eventId: idSchema.optional(),
  cursor: createCursorSchema(z.tuple([instantSchema, idSchema])),
});

export const feedSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationFeed' });

export const readReceiptSchema = z.object({
  eventId: idSchema.optional(),
  ids: z.array(idSchema).max(100).optional().describe('Omit to mark every notification.'),
});

export const deviceInputSchema = z.object({
  pushToken: createTextSchema({ minLength: 1, maxLength: 200 }),
});

export type FeedQuery = z.output<typeof feedQuerySchema>;
export type ReadReceipt = z.output<typeof readReceiptSchema>;
