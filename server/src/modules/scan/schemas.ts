import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/fields.ts';
import { pointsSchema } from '../challenges/schemas.ts';
import { connectionSchema } from '../connections/schemas.ts';
import { eventMemberSchema } from '../registrations/schemas.ts';

export const scanInputSchema = z
  .object({
    eventId: idSchema,
    code: createTextSchema({ minLength: 1, maxLength: 200 }),
    intent: z.enum(['attendee', 'check_in']).optional().describe('`check_in` is for staff.'),
    sessionId: idSchema.optional().describe("With `check_in`: at this session's door."),
  })
  .meta({ id: 'ScanInput' });

export type ScanInput = z.output<typeof scanInputSchema>;

const isRepeat = z.boolean().describe('The scan changed nothing, because it was already done.');

export const scanResultSchema = z
  .discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('connection'), isRepeat, connection: connectionSchema }),
    z.object({
      outcome: z.literal('challenge'),
      isRepeat,
      title: z.string(),
      points: z.int(),
      ...pointsSchema.shape,
    }),
    z.object({ outcome: z.literal('event_check_in'), isRepeat, member: eventMemberSchema }),
    z.object({
      outcome: z.literal('session_check_in'),
      isRepeat,
      member: eventMemberSchema,
      sessionId: z.uuid(),
      sessionTitle: z.string(),
      checkedInAt: z.date(),
    }),
  ])
  .meta({ id: 'ScanResult' });

export type ScanResult = z.input<typeof scanResultSchema>;

export const scanCodeSchema = z.object({ code: z.string() }).meta({ id: 'ScanCode' });
