import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { sessionIdColumn } from './schedule.ts';
import { userIdColumn } from './users.ts';

export const POLL_STATUSES = ['draft', 'live', 'closed'] as const;

export const polls = pgTable(
  'polls',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    sessionId: sessionIdColumn(),
    question: text().notNull(),
    options: text().array().notNull(),
    status: text({ enum: POLL_STATUSES }).notNull().default('draft'),
    createdAt: instantColumn().notNull(),
    /** Incremented by every edit and batch of votes, so that the app can order snapshots. */
    revision: integer().notNull().default(1),
    version: versionColumn(),
  },
  (table) => [index().on(table.sessionId), index().on(table.eventId)],
);

export const pollVotes = pgTable(
  'poll_votes',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    optionIndex: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pollId, table.userId] }), index().on(table.userId)],
);

export type Poll = typeof polls.$inferSelect;
