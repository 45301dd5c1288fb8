import { z } from 'zod';
import { ANNOUNCEMENT_TARGET_TYPES } from '../../db/schema/announcements.ts';
import {
  createTextSchema,
  expectedVersionSchema,
  httpsUrlSchema,
  idSchema,
} from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { mediaUrlInputSchema } from '../media/schemas.ts';
import { deepLinkSchema } from '../notifications/schemas.ts';

export const MAX_ANNOUNCEMENTS_PER_EVENT = 500;

const targetTypeSchema = z.enum(ANNOUNCEMENT_TARGET_TYPES).meta({ id: 'AnnouncementTargetType' });

const receivedAnnouncementSchema = z.object({
  id: z.uuid(),
  eventId: z.uuid(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  link: z.union([deepLinkSchema, z.null()]),
  targetType: targetTypeSchema,
  targetId: z.uuid().nullable(),
  sentAt: z.date(),
  version: z.int(),
});

export const announcementSchema = receivedAnnouncementSchema
  .extend({ recipientCount: z.int().optional().describe('Sent to staff only.') })
  .meta({ id: 'Announcement' });

const linkInputSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['session', 'page', 'sponsor']), id: idSchema }),
  z.object({ type: z.enum(['challenges', 'surveys']) }),
  z.object({ type: z.literal('url'), url: httpsUrlSchema }),
]);

const messageFieldsSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: 120 }),
  body: createTextSchema({ minLength: 1, maxLength: 2000 }),
  imageUrl: mediaUrlInputSchema,
  link: z.union([linkInputSchema, z.null()]).optional(),
});

export const audienceInputSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema.nullish().describe('The session, when `targetType` is `session`.'),
});

export const announcementInputSchema = z
  .object({
    ...messageFieldsSchema.shape,
    ...audienceInputSchema.shape,
    idempotencyKey: idSchema.optional().describe('A retry with the same key sends nothing.'),
  })
  .meta({ id: 'AnnouncementInput' });

export const announcementChangesSchema = messageFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type AudienceInput = z.output<typeof audienceInputSchema>;
export type AnnouncementInput = z.output<typeof announcementInputSchema>;
export type AnnouncementChanges = z.output<typeof announcementChangesSchema>;

export const announcementMessage = defineSocketMessage('announcement', receivedAnnouncementSchema);
export const announcementUpdateMessage = defineSocketMessage(
  'announcement.update',
  receivedAnnouncementSchema,
);
