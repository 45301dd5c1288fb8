import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { sessions } from './schedule.ts';
import { userIdColumn } from './users.ts';

export const CHALLENGE_KINDS = ['qr_scan', 'meet_brothers', 'attend_session'] as const;

export const challenges = pgTable(
  'challenges',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    title: text().notNull(),
    description: text().notNull().default(''),
    kind: text({ enum: CHALLENGE_KINDS }).notNull(),
    points: integer().notNull(),
    targetCount: integer().notNull().default(1),
    qrSecret: text().unique(),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    /** Stays true when the session is deleted, so that other sessions do not start to count. */
    isSessionSpecific: boolean().notNull().default(false),
    inPersonOnly: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId), index().on(table.sessionId)],
);

/** Written on completion. Until then, the count is derived from connections and attendance. */
export const challengeProgress = pgTable(
  'challenge_progress',
  {
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    eventId: eventIdColumn(),
    count: integer().notNull(),
    completedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId] }),
    index().on(table.userId, table.eventId),
  ],
);

export const pointsLedger = pgTable(
  'points_ledger',
  {
    id: idColumn(),
    userId: userIdColumn(),
    eventId: eventIdColumn(),
    /** Null after the challenge is deleted: the points stay. */
    challengeId: uuid().references(() => challenges.id, { onDelete: 'set null' }),
    points: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.challengeId, table.userId),
    index().on(table.userId, table.eventId),
    index().on(table.eventId),
  ],
);

export type Challenge = typeof challenges.$inferSelect;
