import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { contentPages } from './pages.ts';
import { sessionIdColumn } from './schedule.ts';
import { authorIdColumn, userIdColumn } from './users.ts';

export const QUESTION_STATUSES = ['open', 'answered', 'hidden'] as const;
export const REPORT_REASONS = ['offensive', 'harassment', 'spam', 'other'] as const;

/** A post is a question or a comment. */
const createPostColumns = () => ({
  id: idColumn(),
  eventId: eventIdColumn(),
  userId: authorIdColumn(),
  body: text().notNull(),
  idempotencyKey: uuid(),
  createdAt: instantColumn().notNull(),
});

export const questions = pgTable(
  'questions',
  {
    ...createPostColumns(),
    sessionId: sessionIdColumn(),
    status: text({ enum: QUESTION_STATUSES }).notNull().default('open'),
    /** Incremented by every upvote and status change, so that the app can order snapshots. */
    revision: integer().notNull().default(1),
  },
  (table) => [
    unique().on(table.sessionId, table.userId, table.idempotencyKey),
    index().on(table.eventId, table.createdAt),
    index().on(table.userId),
  ],
);

export const questionUpvotes = pgTable(
  'question_upvotes',
  {
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
  },
  (table) => [primaryKey({ columns: [table.questionId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    ...createPostColumns(),
    pageId: uuid()
      .notNull()
      .references(() => contentPages.id, { onDelete: 'cascade' }),
    hidden: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.userId, table.pageId, table.idempotencyKey),
    index().on(table.pageId, table.createdAt),
    index().on(table.eventId, table.createdAt),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    reporterId: userIdColumn(),
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    createdAt: instantColumn().notNull(),
    /** Set when staff hide the post or dismiss the report. Null while the report is open. */
    resolvedAt: instantColumn(),
  },
  (table) => [
    unique().on(table.questionId, table.reporterId),
    unique().on(table.commentId, table.reporterId),
    index().on(table.eventId),
    index().on(table.reporterId),
    check('reports_one_post', sql`num_nonnulls(${table.questionId}, ${table.commentId}) = 1`),
  ],
);

export type Question = typeof questions.$inferSelect;
export type Comment = typeof comments.$inferSelect;
export type ReportReason = (typeof REPORT_REASONS)[number];
