import { eventMemberAccess, eventStaffAccess, staffAccess, userAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { eventChangesSchema, eventInputSchema, eventSchema } from './schemas.ts';
import {
  createEvent,
  deleteEvent,
  listEvents,
  rotateEventCode,
  serializeEvent,
  updateEvent,
} from './service.ts';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    summary: 'The events that the caller has joined; for staff, every event',
    access: userAccess,
    response: createListSchema(eventSchema),
    async handler(context, account) {
      const rows = await listEvents(context, account);
      return { items: rows.map((event) => serializeEvent(event, account)) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/events',
    operationId: 'createEvent',
    summary: 'Create an event; the server generates its code',
    access: staffAccess,
    body: eventInputSchema,
    status: 201,
    response: eventSchema,
    handler: async (context, { body, ...account }) =>
      serializeEvent(await createEvent(context, account.user.id, body), account),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}',
    operationId: 'getEvent',
    summary: 'One event',
    access: eventMemberAccess,
    response: eventSchema,
    handler: async (_context, actor) => serializeEvent(actor.event, actor),
  }),

  defineRoute({
    method: 'patch',
    path: '/events/{eventId}',
    operationId: 'updateEvent',
    summary: 'Edit an event',
    access: eventStaffAccess,
    body: eventChangesSchema,
    response: eventSchema,
    handler: async (context, { body, ...actor }) =>
      serializeEvent(await updateEvent(context, actor, body), actor),
  }),

  defineRoute({
    method: 'delete',
    path: '/events/{eventId}',
    operationId: 'deleteEvent',
    summary: 'Delete an event and everything in it',
    access: eventStaffAccess,
    handler: (context, { event }) => deleteEvent(context, event.id),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/code-rotations',
    operationId: 'rotateEventCode',
    summary: 'Replace the event code; existing members stay',
    access: eventStaffAccess,
    response: eventSchema,
    handler: async (context, actor) =>
      serializeEvent(await rotateEventCode(context, actor.event.id), actor),
  }),
];
