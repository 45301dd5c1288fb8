import { z } from 'zod';
import { sessions } from '../../db/schema/schedule.ts';
import { allowMembersOf, eventMemberAccess } from '../../http/access.ts';
import { defineRoute, RawResponse } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { createAgendaCalendar } from './calendar.ts';
import { addAgendaItem, listAgendaItems, removeAgendaItem } from './service.ts';

const agendaItemSchema = z
  .object({ sessionId: z.uuid(), reminderSent: z.boolean() })
  .meta({ id: 'AgendaItem' });

const sessionMemberAccess = allowMembersOf(sessions, 'sessionId');

export const agendaRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/agenda',
    operationId: 'listAgendaItems',
    summary: "The caller's starred sessions, in start order",
    access: eventMemberAccess,
    response: createListSchema(agendaItemSchema),
    handler: async (context, { user, event }) => ({
      items: await listAgendaItems(context, user.id, event.id),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/agenda.ics',
    operationId: 'exportAgenda',
    summary: "The caller's starred sessions as an iCalendar file",
    access: eventMemberAccess,
    contentType: 'text/calendar',
    async handler(context, { user, event }) {
      const calendar = await createAgendaCalendar(context, user.id, event);
      return new RawResponse((response) => response.attachment('agenda.ics').send(calendar));
    },
  }),

  defineRoute({
    method: 'put',
    path: '/agenda-items/{sessionId}',
    operationId: 'addAgendaItem',
    summary: 'Star a session; idempotent',
    access: sessionMemberAccess,
    handler: (context, { user, resource }) => addAgendaItem(context, user.id, resource),
  }),

  defineRoute({
    method: 'delete',
    path: '/agenda-items/{sessionId}',
    operationId: 'removeAgendaItem',
    summary: 'Unstar a session; idempotent',
    access: sessionMemberAccess,
    handler: (context, { user, resource }) => removeAgendaItem(context, user.id, resource.id),
  }),
];
