import { connections } from '../../db/schema/connections.ts';
import { allowMembersOf, eventMemberAccess, requireRegistration } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { listConnections } from './queries.ts';
import { connectionAnswerSchema, connectionRequestSchema, connectionSchema } from './schemas.ts';
import { answerConnection, deleteConnection, requestConnection } from './service.ts';

const connectionAccess = allowMembersOf(connections, 'connectionId');

export const connectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/connections',
    operationId: 'listConnections',
    summary: "The caller's incoming and outgoing requests and accepted connections, newest first",
    access: eventMemberAccess,
    response: createListSchema(connectionSchema),
    handler: async (context, { event, user }) => ({
      items: await listConnections(context, event.id, user.id),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/connections',
    operationId: 'requestConnection',
    summary: 'Ask to connect; accepts the request of a member who has already asked',
    access: eventMemberAccess,
    body: connectionRequestSchema,
    status: 201,
    response: connectionSchema,
    async handler(context, { body, ...actor }) {
      const { eventId, userId } = requireRegistration(actor);
      const request = { ...body, eventId, requesterId: userId, method: 'directory' as const };
      return (await requestConnection(context, request)).connection;
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/connections/{connectionId}',
    operationId: 'answerConnection',
    summary: 'Accept or decline a request, as its addressee',
    access: connectionAccess,
    body: connectionAnswerSchema,
    response: connectionSchema,
    handler: (context, { user, resource, body }) =>
      answerConnection(context, user.id, resource, body.status),
  }),

  defineRoute({
    method: 'delete',
    path: '/connections/{connectionId}',
    operationId: 'deleteConnection',
    summary: 'Withdraw a request or disconnect; a decline is preserved',
    access: connectionAccess,
    handler: (context, { user, resource }) => deleteConnection(context, user.id, resource),
  }),
];
