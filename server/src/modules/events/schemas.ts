import { z } from 'zod';
import { EVENT_MODES } from '../../db/schema/events.ts';
import {
  createTextSchema,
  expectedVersionSchema,
  instantSchema,
  timeZoneSchema,
} from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { mediaUrlInputSchema } from '../media/schemas.ts';
import { registrationSchema } from '../registrations/schemas.ts';

const eventModeSchema = z.enum(EVENT_MODES).meta({ id: 'EventMode' });

/** The fields that are the same for every reader. */
const sharedEventSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  mode: eventModeSchema,
  startsAt: z.date(),
  endsAt: z.date(),
  timeZone: z.string(),
  location: z.string(),
  bannerUrl: z.string().nullable(),
  drawingThreshold: z.int(),
  drawingRules: z.string(),
  version: z.int(),
});

export const eventSchema = sharedEventSchema
  .extend({
    code: z.string().optional().describe('Sent to staff only.'),
    registration: z
      .union([registrationSchema, z.null()])
      .describe("The caller's. Null for staff who have not joined."),
  })
  .meta({ id: 'Event' });

const eventFieldsSchema = z.object({
  name: createTextSchema({ minLength: 1, maxLength: 120 }),
  mode: eventModeSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  timeZone: timeZoneSchema,
  location: createTextSchema({ maxLength: 120 }).optional(),
  bannerUrl: mediaUrlInputSchema,
  drawingThreshold: z.int().min(0).max(1_000_000).optional(),
  drawingRules: createTextSchema({ maxLength: 4000 }).optional(),
});

export const eventInputSchema = eventFieldsSchema.meta({ id: 'EventInput' });
export const eventChangesSchema = eventFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type EventInput = z.output<typeof eventInputSchema>;
export type EventChanges = z.output<typeof eventChangesSchema>;

export const eventUpdateMessage = defineSocketMessage('event.update', sharedEventSchema);
export const eventDeleteMessage = defineSocketMessage('event.delete', z.object({ id: z.uuid() }));
