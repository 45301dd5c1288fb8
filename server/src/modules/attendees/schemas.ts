import { z } from 'zod';
import { createPageSchema } from '../../http/fields.ts';
import { attendanceModeSchema } from '../registrations/schemas.ts';
import { memberSummarySchema, socialLinkSchema } from '../users/schemas.ts';

const connectionStatusSchema = z
  .enum(['none', 'requested', 'incoming', 'connected', 'self'])
  .meta({ id: 'ConnectionStatus' });

export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

/** A member, and how the caller stands with him. */
export const attendeeSchema = z
  .object({
    ...memberSummarySchema.shape,
    connectionStatus: connectionStatusSchema,
    connectionId: z.uuid().nullable(),
  })
  .meta({ id: 'Attendee' });

export const attendeePageSchema = createPageSchema(attendeeSchema)
  .extend({ totalCount: z.int().optional().describe('Set on the first page without `search`.') })
  .meta({ id: 'AttendeePage' });

export const attendeeProfileSchema = z
  .object({
    ...attendeeSchema.shape,
    attendanceMode: attendanceModeSchema,
    interests: z.array(z.string()),
    sharedInterests: z.array(z.string()),
    socialLinks: z
      .array(socialLinkSchema)
      .optional()
      .describe('Sent only for an accepted connection.'),
    isBlocked: z.boolean(),
  })
  .meta({ id: 'AttendeeProfile' });
