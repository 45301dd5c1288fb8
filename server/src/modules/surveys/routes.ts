import { eq } from 'drizzle-orm';
import { surveys } from '../../db/schema/surveys.ts';
import {
  allowMembersOf,
  allowStaffOn,
  eventMemberAccess,
  eventStaffAccess,
  requireRegistration,
} from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { submitSurveyResponse } from './responses.ts';
import { getSurveyResults } from './results.ts';
import {
  surveyChangesSchema,
  surveyInputSchema,
  surveyResponseInputSchema,
  surveyResultsSchema,
  surveySchema,
} from './schemas.ts';
import { createSurvey, deleteSurvey, listSurveys, updateSurvey } from './service.ts';

const surveyStaffAccess = allowStaffOn(surveys, 'surveyId');

export const surveyRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/surveys',
    operationId: 'listSurveys',
    summary: "An event's surveys and session feedback forms",
    access: eventMemberAccess,
    response: createListSchema(surveySchema),
    handler: async (context, actor) => ({
      items: await listSurveys(context, actor, eq(surveys.eventId, actor.event.id)),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/events/{eventId}/surveys',
    operationId: 'createSurvey',
    summary: 'Add a survey, or session feedback when sessionId is set',
    access: eventStaffAccess,
    body: surveyInputSchema,
    status: 201,
    response: surveySchema,
    handler: (context, actor) => createSurvey(context, actor, actor.body),
  }),

  defineRoute({
    method: 'patch',
    path: '/surveys/{surveyId}',
    operationId: 'updateSurvey',
    summary: 'Edit a survey; after its first response, only the title',
    access: surveyStaffAccess,
    body: surveyChangesSchema,
    response: surveySchema,
    handler: (context, actor) => updateSurvey(context, actor, actor.resource.id, actor.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/surveys/{surveyId}',
    operationId: 'deleteSurvey',
    summary: 'Delete a survey and its responses',
    access: surveyStaffAccess,
    handler: (context, { resource }) => deleteSurvey(context, resource.id),
  }),

  defineRoute({
    method: 'post',
    path: '/surveys/{surveyId}/responses',
    operationId: 'submitSurveyResponse',
    summary: 'Answer a survey, once',
    access: allowMembersOf(surveys, 'surveyId'),
    body: surveyResponseInputSchema,
    handler: (context, actor) =>
      submitSurveyResponse(
        context,
        requireRegistration(actor).userId,
        actor.resource.id,
        actor.body,
      ),
  }),

  defineRoute({
    method: 'get',
    path: '/surveys/{surveyId}/results',
    operationId: 'getSurveyResults',
    summary: "A survey's answers, summarized and without names",
    access: surveyStaffAccess,
    response: surveyResultsSchema,
    handler: (context, { resource }) => getSurveyResults(context, resource),
  }),
];
