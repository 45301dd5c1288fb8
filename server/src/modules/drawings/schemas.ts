import { z } from 'zod';
import { createTextSchema, expectedVersionSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { memberSummarySchema } from '../users/schemas.ts';

export const MAX_DRAWINGS_PER_EVENT = 100;

const winnerSchema = z
  .union([memberSummarySchema, z.null()])
  .describe('Null before the drawing is run, and after the winner deletes his account.');

export const drawingSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    prize: z.string(),
    winnerUserId: z.uuid().nullable(),
    winner: winnerSchema,
    drawnAt: z.date().nullable(),
    version: z.int(),
  })
  .meta({ id: 'Drawing' });

export const staffDrawingSchema = z
  .object({
    ...drawingSchema.shape,
    winId: z.uuid().nullable(),
    eligibleCount: z.int(),
    voidedWins: z.array(z.object({ id: z.uuid(), winner: winnerSchema, voidedAt: z.date() })),
  })
  .meta({ id: 'StaffDrawing' });

const drawingFieldsSchema = z.object({ prize: createTextSchema({ minLength: 1, maxLength: 120 }) });

export const drawingInputSchema = drawingFieldsSchema.meta({ id: 'DrawingInput' });
export const drawingChangesSchema = drawingFieldsSchema
  .partial()
  .extend({ version: expectedVersionSchema });

export type DrawingChanges = z.output<typeof drawingChangesSchema>;

export const drawingUpdateMessage = defineSocketMessage('drawing.update', drawingSchema);
export const drawingDeleteMessage = defineSocketMessage(
  'drawing.delete',
  z.object({ id: z.uuid(), eventId: z.uuid() }),
);
