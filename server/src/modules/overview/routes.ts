import { z } from 'zod';
import { eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { getEventOverview } from './service.ts';

const overviewSchema = z
  .object({
    checkedInCount: z.int(),
    inPersonCount: z.int(),
    remoteCount: z.int(),
    connectionCount: z.int(),
    qualifiedCount: z.int(),
    sessionCount: z.int(),
    speakerCount: z.int(),
    pageCount: z.int(),
    challengeCount: z.int(),
    drawingCount: z.int(),
  })
  .meta({ id: 'EventOverview' });

export const overviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/overview',
    operationId: 'getEventOverview',
    summary: "The console's counts of members, check-ins, connections and content",
    access: eventStaffAccess,
    response: overviewSchema,
    handler: (context, { event }) => getEventOverview(context, event.id),
  }),
];
