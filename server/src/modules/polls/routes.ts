import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { polls } from '../../db/schema/polls.ts';
import { sessions } from '../../db/schema/schedule.ts';
import {
  allowMembersOf,
  allowStaffOn,
  eventStaffAccess,
  requireRegistration,
} from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { listPolls } from './queries.ts';
import { pollChangesSchema, pollInputSchema, pollSchema } from './schemas.ts';
import { createPoll, deletePoll, updatePoll } from './service.ts';
import { castVote } from './votes.ts';

const pollStaffAccess = allowStaffOn(polls, 'pollId');

export const pollRoutes = [
  defineRoute({
    method: 'put',
    path: '/polls/{pollId}/vote',
    operationId: 'castVote',
    summary: 'Vote, or change the vote, while the poll is live',
    access: allowMembersOf(polls, 'pollId'),
    body: z.object({ optionIndex: z.int32().min(0) }),
    response: pollSchema,
    handler: (context, actor) =>
      castVote(context, requireRegistration(actor).userId, actor.resource, actor.body.optionIndex),
  }),

  defineRoute({
    method: 'get',
    path: '/sessions/{sessionId}/polls',
    operationId: 'listSessionPolls',
    summary: "A session's polls; drafts are for staff only",
    access: allowMembersOf(sessions, 'sessionId'),
    response: createListSchema(pollSchema),
    handler: async (context, actor) => ({
      items: await listPolls(context, actor, eq(polls.sessionId, actor.resource.id)),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/polls',
    operationId: 'listEventPolls',
    summary: "All of an event's polls, with their counts",
    access: eventStaffAccess,
    response: createListSchema(pollSchema),
    handler: async (context, actor) => ({
      items: await listPolls(context, actor, eq(polls.eventId, actor.event.id)),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/sessions/{sessionId}/polls',
    operationId: 'createPoll',
    summary: 'Add a poll, as a draft unless a status is sent',
    access: allowStaffOn(sessions, 'sessionId'),
    body: pollInputSchema,
    status: 201,
    response: pollSchema,
    handler: (context, actor) => createPoll(context, actor, actor.resource, actor.body),
  }),

  defineRoute({
    method: 'patch',
    path: '/polls/{pollId}',
    operationId: 'updatePoll',
    summary: 'Edit a draft, or open or close a poll',
    access: pollStaffAccess,
    body: pollChangesSchema,
    response: pollSchema,
    handler: (context, actor) => updatePoll(context, actor, actor.resource.id, actor.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/polls/{pollId}',
    operationId: 'deletePoll',
    summary: 'Delete a poll and its votes',
    access: pollStaffAccess,
    handler: (context, { resource }) => deletePoll(context, resource.id),
  }),
];
