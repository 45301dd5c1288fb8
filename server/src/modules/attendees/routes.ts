import { eventMemberAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { attendeePageSchema, attendeeProfileSchema } from './schemas.ts';
import { memberSearchSchema } from './search.ts';
import { getAttendeeProfile, listAttendees } from './service.ts';

export const attendeeRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/attendees',
    operationId: 'listAttendees',
    summary: 'The directory in name order; `search` matches name, chapter and interests',
    access: eventMemberAccess,
    query: memberSearchSchema,
    response: attendeePageSchema,
    handler: (context, { event, user, query }) => listAttendees(context, event.id, user.id, query),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/attendees/{userId}',
    operationId: 'getAttendee',
    summary: "One member's profile, with social links only for an accepted connection",
    access: eventMemberAccess,
    response: attendeeProfileSchema,
    handler: (context, { event, user, params }) =>
      getAttendeeProfile(context, event.id, user.id, params.userId),
  }),
];
