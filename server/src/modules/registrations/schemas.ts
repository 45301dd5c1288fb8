import { z } from 'zod';
import { ATTENDANCE_MODES } from '../../db/schema/events.ts';
import { USER_ROLES } from '../../db/schema/users.ts';
import { createTextSchema } from '../../http/fields.ts';
import { defineSocketMessage } from '../../realtime/messages.ts';
import { memberSearchSchema } from '../attendees/search.ts';
import { memberSummarySchema } from '../users/schemas.ts';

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

/** One registration, as the console shows it. */
export const eventMemberSchema = z
  .object({
    ...memberSummarySchema.shape,
    role: z.enum(USER_ROLES),
    registration: registrationSchema,
  })
  .meta({ id: 'EventMember' });

const MEMBER_FILTERS = ['checked_in', 'not_checked_in', 'remote'] as const;

export const memberQuerySchema = memberSearchSchema.extend({
  filter: z.enum(MEMBER_FILTERS).optional(),
});

export const roleChangesSchema = z.object({ role: z.enum(USER_ROLES) });

export const registrationUpdateMessage = defineSocketMessage(
  'registration.update',
  registrationSchema,
);
