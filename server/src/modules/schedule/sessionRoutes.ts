import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/schedule.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { createScheduleResponse } from './cache.ts';
import { listSessions } from './queries.ts';
import {
  sessionChangesSchema,
  sessionInputSchema,
  sessionSchema,
  staffSessionSchema,
} from './schemas.ts';
import { createSession, deleteSession, getStaffSession, updateSession } from './sessionService.ts';

const sessionListSchema = createListSchema(sessionSchema);
const sessionStaffAccess = allowStaffOn(sessions, 'sessionId');

export const sessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/sessions',
    operationId: 'listSessions',
    summary: 'The whole schedule in start order, with an ETag',
    access: eventMemberAccess,
    response: sessionListSchema,
    handler: (context, { event }) =>
      createScheduleResponse(context, event, 'sessions', async () =>
        sessionListSchema.parse({
          items: await listSessions(context, eq(sessions.eventId, event.id)),
        }),
      ),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/sessions',
    operationId: 'createSession',
    summary: 'Add a session',
    access: eventStaffAccess,
    body: sessionInputSchema,
    status: 201,
    response: staffSessionSchema,
    handler: (context, { event, body }) => createSession(context, event.id, body),
  }),

  defineRoute({
    method: 'get',
    path: '/sessions/{sessionId}',
    operationId: 'getStaffSession',
    summary: 'A session with its stream address, check-in code and star count',
    access: sessionStaffAccess,
    response: staffSessionSchema,
    handler: (context, { resource }) => getStaffSession(context, resource.id),
  }),

  defineRoute({
    method: 'patch',
    path: '/sessions/{sessionId}',
    operationId: 'updateSession',
    summary: 'Edit a session; a new time or room notifies those who starred it',
    access: sessionStaffAccess,
    body: sessionChangesSchema,
    response: staffSessionSchema,
    handler: (context, { event, resource, body }) =>
      updateSession(context, event, resource.id, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/sessions/{sessionId}',
    operationId: 'deleteSession',
    summary: 'Delete a session, or cancel it if anyone has starred it',
    access: sessionStaffAccess,
    handler: (context, { event, resource }) => deleteSession(context, event, resource.id),
  }),
];
