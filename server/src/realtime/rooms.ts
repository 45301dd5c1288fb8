import type { AttendanceMode } from '../db/schema/events.ts';

/** Room names by audience. A socket is put in a room only if REST would serve it the same data. */
export const rooms = {
  user: (userId: string) => `user:${userId}`,
  accessGrant: (grantId: string) => `grant:${grantId}`,
  event: (eventId: string) => `event:${eventId}`,
  eventAttendanceMode: (eventId: string, mode: AttendanceMode) => `event:${eventId}:${mode}`,
  eventStaff: (eventId: string) => `event:${eventId}:staff`,
  session: (sessionId: string) => `session:${sessionId}`,
  sessionStaff: (sessionId: string) => `session:${sessionId}:staff`,
};
