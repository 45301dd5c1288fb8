import { uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  createNullableTextSchema,
  createTextSchema,
  expectedVersionSchema,
  httpsUrlSchema,
  idSchema,
  instantSchema,
} from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { mediaUrlInputSchema } from '../media/schemas.ts';

export const MAX_SESSIONS_PER_EVENT = 10_000;
export const MAX_SPEAKERS_PER_EVENT = 10_000;
export const MAX_SPEAKERS_PER_SESSION = 50;

export const sessionSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    title: z.string(),
    description: z.string(),
    startsAt: z.date(),
    endsAt: z.date(),
    room: z.string().nullable(),
    track: z.string().nullable(),
    isVirtual: z.boolean(),
    virtualRoomId: z.uuid().nullable(),
    isCancelled: z.boolean(),
    speakerIds: z.array(z.uuid()),
    version: z.int(),
  })
  .meta({ id: 'Session' });

export const staffSessionSchema = z
  .object({
    ...sessionSchema.shape,
    virtualRoomUrl: z.string().nullable(),
    checkInCode: z.string(),
    starCount: z.int(),
  })
  .meta({ id: 'StaffSession' });

export const sessionFieldsSchema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: 500 }),
  description: createTextSchema({ maxLength: 10_000 }).optional(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  room: createNullableTextSchema(200).optional(),
  track: createNullableTextSchema(200).optional(),
  isVirtual: z.boolean().optional().describe('Follows `virtualRoomUrl` when that is sent.'),
  virtualRoomUrl: httpsUrlSchema.nullable().optional(),
  speakerIds: z.array(idSchema).max(MAX_SPEAKERS_PER_SESSION).transform(uniq).optional(),
});

export const sessionInputSchema = sessionFieldsSchema.meta({ id: 'SessionInput' });
export const sessionChangesSchema = sessionFieldsSchema
  .partial()
  .extend({ isCancelled: z.boolean().optional(), version: expectedVersionSchema });

export const speakerSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    name: z.string(),
    title: z.string(),
    bio: z.string(),
    photoUrl: z.string().nullable(),
    featured: z.boolean(),
    version: z.int(),
  })
  .meta({ id: 'Speaker' });

export const speakerFieldsSchema = z.object({
  name: createTextSchema({ minLength: 1, maxLength: 120 }),
  title: createTextSchema({ maxLength: 160 }).optional(),
  bio: createTextSchema({ maxLength: 4000 }).optional(),
  photoUrl: mediaUrlInputSchema,
  featured: z.boolean().optional(),
});

export const speakerInputSchema = speakerFieldsSchema.meta({ id: 'SpeakerInput' });
export const speakerChangesSchema = speakerFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type SessionInput = z.output<typeof sessionInputSchema>;
export type SessionChanges = z.output<typeof sessionChangesSchema>;
export type SpeakerInput = z.output<typeof speakerInputSchema>;
export type SpeakerChanges = z.output<typeof speakerChangesSchema>;

export const scheduleUpdateMessage = defineSocketMessage(
  'schedule.update',
  z.object({
    eventId: z.uuid(),
    changes: z
      .object({
        sessions: z.array(sessionSchema),
        deletedSessionIds: z.array(z.uuid()),
        speakers: z.array(speakerSchema),
        deletedSpeakerIds: z.array(z.uuid()),
      })
      .nullable()
      .describe('Null after a bulk change: refetch the sessions and speakers.'),
  }),
);
