import { z } from 'zod';
import { sessions } from '../../db/schema/schedule.ts';
import { allowMembersOf, requireRegistration } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { playbackSchema } from './playback.ts';
import { joinVirtualRoom, recordHeartbeat } from './service.ts';

const sessionMemberAccess = allowMembersOf(sessions, 'sessionId');

const attendanceSchema = z
  .object({ attendedSeconds: z.int(), requiredSeconds: z.int() })
  .meta({ id: 'VirtualAttendance' });

export const virtualRoomRoutes = [
  defineRoute({
    method: 'post',
    path: '/sessions/{sessionId}/join',
    operationId: 'joinVirtualRoom',
    summary: 'Get the stream address, from 10 minutes before the start until the end',
    access: sessionMemberAccess,
    response: z
      .object({ playback: playbackSchema, attendance: z.union([attendanceSchema, z.null()]) })
      .meta({ id: 'VirtualRoom' }),
    handler: (context, actor) => joinVirtualRoom(context, actor, actor.resource),
  }),

  defineRoute({
    method: 'post',
    path: '/sessions/{sessionId}/heartbeats',
    operationId: 'recordHeartbeat',
    summary: 'Record time in the virtual room, every 30 seconds and on leaving',
    access: sessionMemberAccess,
    body: z.object({
      activeSeconds: z
        .int32()
        .min(0)
        .describe("Time in the room since the last heartbeat; capped by the server's clock."),
      isLeaving: z.boolean().optional(),
    }),
    response: attendanceSchema,
    handler: (context, actor) =>
      recordHeartbeat(context, requireRegistration(actor).userId, actor.resource, actor.body),
  }),
];
