import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { comments, questions, REPORT_REASONS, reports } from '../../db/schema/posts.ts';
import { allowStaffOn, eventStaffAccess } from '../../http/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema } from '../../http/fields.ts';
import { createCursorSchema } from '../../http/pagination.ts';
import { commentReaderAccess, questionReaderAccess } from '../posts/access.ts';
import { postShape, postSortKeySchema } from '../posts/schemas.ts';
import { questionStatusSchema } from '../questions/schemas.ts';
import { listModerationQueue } from './queue.ts';
import { createReport, resolveReports } from './service.ts';

const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });
const reportBodySchema = z.object({ reason: reportReasonSchema });

const moderationItemSchema = z
  .object({
    ...postShape,
    kind: z.enum(['question', 'comment']),
    status: questionStatusSchema,
    parentId: z.uuid().describe('The session of a question, or the page of a comment.'),
    parentTitle: z.string(),
    reportCount: z.int(),
    reportReasons: z.array(reportReasonSchema),
  })
  .meta({ id: 'ModerationItem' });

export const moderationRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{eventId}/moderation-queue',
    operationId: 'listModerationQueue',
    summary: 'Reported or recent questions and comments, newest first',
    access: eventStaffAccess,
    query: z.object({
      filter: z.enum(['reported', 'recent']).default('reported'),
      cursor: createCursorSchema(postSortKeySchema),
    }),
    response: createPageSchema(moderationItemSchema),
    handler: (context, { event, query }) => listModerationQueue(context, event.id, query),
  }),

  defineRoute({
    method: 'post',
    path: '/questions/{questionId}/reports',
    operationId: 'reportQuestion',
    summary: 'Report a question to staff; idempotent',
    access: questionReaderAccess,
    body: reportBodySchema,
    handler: (context, { event, user, params, body }) =>
      createReport(context, { ...params, ...body, eventId: event.id, reporterId: user.id }),
  }),

  defineRoute({
    method: 'post',
    path: '/comments/{commentId}/reports',
    operationId: 'reportComment',
    summary: 'Report a comment to staff; idempotent',
    access: commentReaderAccess,
    body: reportBodySchema,
    handler: (context, { event, user, params, body }) =>
      createReport(context, { ...params, ...body, eventId: event.id, reporterId: user.id }),
  }),

  defineRoute({
    method: 'delete',
    path: '/questions/{questionId}/reports',
    operationId: 'dismissQuestionReports',
    summary: "Dismiss a question's open reports",
    access: allowStaffOn(questions, 'questionId'),
    handler: (context, { resource }) =>
      resolveReports(context, eq(reports.questionId, resource.id)),
  }),

  defineRoute({
    method: 'delete',
    path: '/comments/{commentId}/reports',
    operationId: 'dismissCommentReports',
    summary: "Dismiss a comment's open reports",
    access: allowStaffOn(comments, 'commentId'),
    handler: (context, { resource }) => resolveReports(context, eq(reports.commentId, resource.id)),
  }),
];
