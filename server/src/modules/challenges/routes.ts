import { challenges } from '../../db/schema/challenges.ts';
import { allowStaffOn, eventMemberAccess, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { getLeaderboard } from './leaderboard.ts';
import { getMemberPoints } from './points.ts';
import { listChallenges, listStaffChallenges } from './queries.ts';
import {
  challengeChangesSchema,
  challengeInputSchema,
  challengeSchema,
  leaderboardSchema,
  pointsSchema,
  staffChallengeListSchema,
  staffChallengeSchema,
} from './schemas.ts';
import { createChallenge, deleteChallenge, updateChallenge } from './service.ts';

const challengeStaffAccess = allowStaffOn(challenges, 'challengeId');

export const challengeRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/challenges',
    operationId: 'listChallenges',
    summary: 'The challenges offered to the caller, with his progress',
    access: eventMemberAccess,
    response: createListSchema(challengeSchema),
    handler: async (context, { event, user }) => ({
      items: await listChallenges(context, event.id, user.id),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/points',
    operationId: 'getPoints',
    summary: "The caller's total, and whether it qualifies him for the drawings",
    access: eventMemberAccess,
    response: pointsSchema,
    handler: (context, { event, user }) => getMemberPoints(context, event.id, user.id),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/leaderboard',
    operationId: 'getLeaderboard',
    summary: "The top 20 members by points, and the caller's own rank",
    access: eventMemberAccess,
    response: leaderboardSchema,
    handler: (context, { event, user }) => getLeaderboard(context, event.id, user.id),
  }),

  defineRoute({
    method: 'get',
    path: '/events/{eventId}/staff-challenges',
    operationId: 'listStaffChallenges',
    summary: 'Every challenge, with its code and completion count',
    access: eventStaffAccess,
    response: staffChallengeListSchema,
    handler: (context, { event }) => listStaffChallenges(context, event),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/challenges',
    operationId: 'createChallenge',
    summary: 'Add a challenge; earlier activity counts toward it',
    access: eventStaffAccess,
    body: challengeInputSchema,
    status: 201,
    response: staffChallengeSchema,
    handler: (context, { event, body }) => createChallenge(context, event.id, body),
  }),

  defineRoute({
    method: 'patch',
    path: '/challenges/{challengeId}',
    operationId: 'updateChallenge',
    summary: 'Edit a challenge; its kind and the points already credited do not change',
    access: challengeStaffAccess,
    body: challengeChangesSchema,
    response: staffChallengeSchema,
    handler: (context, { resource, body }) => updateChallenge(context, resource, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/challenges/{challengeId}',
    operationId: 'deleteChallenge',
    summary: 'Delete a challenge; members keep the points that it credited',
    access: challengeStaffAccess,
    handler: (context, { resource }) => deleteChallenge(context, resource),
  }),
];
