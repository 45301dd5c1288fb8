import { z } from 'zod';
import { questions } from '../../db/schema/posts.ts';
import { sessions } from '../../db/schema/schedule.ts';
import { allowMembersOf, allowStaffOn, requireRegistration } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createListSchema } from '../../http/fields.ts';
import { assertCanDeletePost } from '../posts/service.ts';
import { questionReaderAccess } from '../posts/access.ts';
import { questionInputSchema, questionSchema, questionStatusSchema } from './schemas.ts';
import {
  createQuestion,
  deleteQuestion,
  listVisibleQuestions,
  setQuestionStatus,
  setUpvote,
} from './service.ts';

const sessionMemberAccess = allowMembersOf(sessions, 'sessionId');

export const questionRoutes = [
  defineRoute({
    method: 'get',
    path: '/sessions/{sessionId}/questions',
    operationId: 'listQuestions',
    summary: "A session's questions, most upvoted first",
    access: sessionMemberAccess,
    response: createListSchema(questionSchema),
    handler: async (context, actor) => ({
      items: await listVisibleQuestions(context, actor, actor.resource.id),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/sessions/{sessionId}/questions',
    operationId: 'createQuestion',
    summary: 'Ask a question',
    access: sessionMemberAccess,
    body: questionInputSchema,
    status: 201,
    response: questionSchema,
    handler: (context, { user, resource, body }) =>
      createQuestion(context, user.id, resource, body),
  }),

  defineRoute({
    method: 'patch',
    path: '/questions/{questionId}',
    operationId: 'updateQuestion',
    summary: 'Mark a question answered, hide it, or reopen it',
    access: allowStaffOn(questions, 'questionId'),
    body: z.object({ status: questionStatusSchema }),
    response: questionSchema,
    handler: (context, { user, resource, body }) =>
      setQuestionStatus(context, user.id, resource.id, body.status),
  }),

  defineRoute({
    method: 'delete',
    path: '/questions/{questionId}',
    operationId: 'deleteQuestion',
    summary: 'Delete a question, as its author or as staff',
    access: questionReaderAccess,
    handler(context, actor) {
      assertCanDeletePost(actor, actor.resource);
      return deleteQuestion(context, actor.resource);
    },
  }),

  defineRoute({
    method: 'put',
    path: '/questions/{questionId}/upvote',
    operationId: 'addUpvote',
    summary: 'Upvote a question; idempotent',
    access: questionReaderAccess,
    response: questionSchema,
    handler: (context, actor) =>
      setUpvote(context, requireRegistration(actor).userId, actor.resource.id, true),
  }),

  defineRoute({
    method: 'delete',
    path: '/questions/{questionId}/upvote',
    operationId: 'removeUpvote',
    summary: 'Withdraw an upvote; idempotent',
    access: questionReaderAccess,
    response: questionSchema,
    handler: (context, { user, resource }) => setUpvote(context, user.id, resource.id, false),
  }),
];
