import { z } from 'zod';
import { ATTENDANCE_MODES } from '../../db/schema/events.ts';
import { createTextSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';

export const attendanceModeSchema = z.enum(ATTENDANCE_MODES).meta({ id: 'AttendanceMode' });

/** Holds `badgeCode`, so it goes only to the registered member and to staff. */
export const registrationSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    userId: z.uuid(),
    attendanceMode: attendanceModeSchema,
    badgeCode: z.string(),
    checkedInAt: z.date().nullable(),
  })
  .meta({ id: 'Registration' });

export const registrationInputSchema = z
  .object({
    code: createTextSchema({ minLength: 1, maxLength: 40 }),
    attendanceMode: attendanceModeSchema.optional(),
  })
  .meta({ id: 'RegistrationInput' });

export const registrationChangesSchema = z.object({ attendanceMode: attendanceModeSchema });

export const registrationUpdateMessage = defineSocketMessage(
  'registration.update',
  registrationSchema,
);
