import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { SocketMessage } from '../realtime/messages.ts';
import type { Route } from './defineRoute.ts';
import { problemSchema } from './errors.ts';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, maxFileBytes }: Route) {
  if (maxFileBytes) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({ ...fields, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponseContent({ response, contentType }: Route) {
  if (contentType) return { [contentType]: { schema: binarySchema } };
  return response && { 'application/json': { schema: response } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access.level,
    security: route.access.level === 'public' ? [] : [{ bearerAuth: [] }],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      [route.status]: { description: 'Success', content: describeResponseContent(route) },
      default: {
        description: 'Problem details',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[], socketMessages: SocketMessage[]) {
  const socketMessagesSchema = z
    .object(Object.fromEntries(socketMessages.map(({ name, schema }) => [name, schema])))
    .meta({ id: 'SocketMessages', description: 'The payload of each socket.io message, by name.' });
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerAuth',
      component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
    },
    { type: 'schema', schema: socketMessagesSchema },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Conclave API', version: '1.0.0' } });
}
