import { eq } from 'drizzle-orm';
import { speakers } from '../../db/schema/schedule.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { createScheduleResponse } from './cache.ts';
import { listSpeakers, serializeSpeaker } from './queries.ts';
import { speakerChangesSchema, speakerInputSchema, speakerSchema } from './schemas.ts';
import { createSpeaker, deleteSpeaker, updateSpeaker } from './speakerService.ts';

const speakerListSchema = createListSchema(speakerSchema);
const speakerStaffAccess = allowStaffOn(speakers, 'speakerId');

export const speakerRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/speakers',
    operationId: 'listSpeakers',
    summary: 'Every speaker, featured first, with an ETag',
    access: eventMemberAccess,
    response: speakerListSchema,
    handler: (context, { event }) =>
      createScheduleResponse(context, event, 'speakers', async () =>
        speakerListSchema.parse({
          items: await listSpeakers(context, eq(speakers.eventId, event.id)),
        }),
      ),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/speakers',
    operationId: 'createSpeaker',
    summary: 'Add a speaker',
    access: eventStaffAccess,
    body: speakerInputSchema,
    status: 201,
    response: speakerSchema,
    handler: async (context, { body, ...actor }) =>
      serializeSpeaker(await createSpeaker(context, actor, body)),
  }),

  defineRoute({
    method: 'patch',
    path: '/speakers/{speakerId}',
    operationId: 'updateSpeaker',
    summary: 'Edit a speaker',
    access: speakerStaffAccess,
    body: speakerChangesSchema,
    response: speakerSchema,
    handler: async (context, { resource, body, ...actor }) =>
      serializeSpeaker(await updateSpeaker(context, actor, resource, body)),
  }),

  defineRoute({
    method: 'delete',
    path: '/speakers/{speakerId}',
    operationId: 'deleteSpeaker',
    summary: 'Delete a speaker; the sessions stay',
    access: speakerStaffAccess,
    handler: (context, { resource }) => deleteSpeaker(context, resource),
  }),
];
