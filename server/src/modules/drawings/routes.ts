import { eq } from 'drizzle-orm';
import { drawings, drawingWins } from '../../db/schema/drawings.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { getStaffDrawing, listDrawings } from './queries.ts';
import {
  drawingChangesSchema,
  drawingInputSchema,
  drawingSchema,
  staffDrawingSchema,
} from './schemas.ts';
import { createDrawing, deleteDrawing, drawWinner, updateDrawing, voidWin } from './service.ts';

const drawingStaffAccess = allowStaffOn(drawings, 'drawingId');

export const drawingRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/drawings',
    operationId: 'listDrawings',
    summary: 'Open drawings and past winners',
    access: eventMemberAccess,
    response: createListSchema(drawingSchema),
    handler: async (context, { event }) => ({
      items: await listDrawings(context, eq(drawings.eventId, event.id)),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/drawings',
    operationId: 'createDrawing',
    summary: 'Add a prize drawing',
    access: eventStaffAccess,
    body: drawingInputSchema,
    status: 201,
    response: staffDrawingSchema,
    handler: (context, { event, body }) => createDrawing(context, event.id, body.prize),
  }),

  defineRoute({
    method: 'get',
    path: '/drawings/{drawingId}',
    operationId: 'getDrawing',
    summary: 'A drawing with its eligible count and voided winners',
    access: drawingStaffAccess,
    response: staffDrawingSchema,
    handler: (context, { resource }) => getStaffDrawing(context, resource.id),
  }),

  defineRoute({
    method: 'patch',
    path: '/drawings/{drawingId}',
    operationId: 'updateDrawing',
    summary: "Edit a drawing's prize",
    access: drawingStaffAccess,
    body: drawingChangesSchema,
    response: staffDrawingSchema,
    handler: (context, { resource, body }) => updateDrawing(context, resource.id, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/drawings/{drawingId}',
    operationId: 'deleteDrawing',
    summary: 'Delete a drawing with the record of its winners',
    access: drawingStaffAccess,
    handler: (context, { resource }) => deleteDrawing(context, resource),
  }),

  defineRoute({
    method: 'post',
    path: '/drawings/{drawingId}/winner',
    operationId: 'drawWinner',
    summary: 'Run the drawing; a repeated request returns the same winner',
    access: drawingStaffAccess,
    response: staffDrawingSchema,
    handler: (context, { resource }) => drawWinner(context, resource),
  }),

  defineRoute({
    method: 'put',
    path: '/drawing-wins/{winId}/void',
    operationId: 'voidWin',
    summary: 'Void an absent winner, so that the drawing can be run again',
    access: allowStaffOn(drawingWins, 'winId'),
    response: staffDrawingSchema,
    handler: (context, { resource }) => voidWin(context, resource),
  }),
];
