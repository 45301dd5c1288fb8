import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { mediaIdColumn } from './media.ts';
import { userIdColumn } from './users.ts';

export const EVENT_MODES = ['in_person', 'virtual', 'hybrid'] as const;
export const ATTENDANCE_MODES = ['in_person', 'remote'] as const;

export const events = pgTable('events', {
  id: idColumn(),
  name: text().notNull(),
  code: text().notNull().unique(),
  checkInCode: text().notNull().unique(),
  mode: text({ enum: EVENT_MODES }).notNull(),
  startsAt: instantColumn().notNull(),
  endsAt: instantColumn().notNull(),
  timeZone: text().notNull(),
  location: text().notNull().default(''),
  bannerMediaId: mediaIdColumn(),
  drawingThreshold: integer().notNull().default(0),
  drawingRules: text().notNull().default(''),
  /** Incremented by every session or speaker write. Keys the schedule's ETag and cached body. */
  scheduleVersion: integer().notNull().default(1),
  version: versionColumn(),
});

export const eventIdColumn = () =>
  uuid()
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });

export const registrations = pgTable(
  'registrations',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    userId: userIdColumn(),
    attendanceMode: text({ enum: ATTENDANCE_MODES }).notNull(),
    badgeCode: text().notNull().unique(),
    checkedInAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.eventId, table.userId), index().on(table.userId)],
);

/** Bars a removed member from rejoining. Keyed by `hashAuthSubject`, so it outlives the account. */
export const memberRemovals = pgTable(
  'member_removals',
  { eventId: eventIdColumn(), subjectHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.eventId, table.subjectHash] })],
);

export type Event = typeof events.$inferSelect;
export type Registration = typeof registrations.$inferSelect;
export type AttendanceMode = Registration['attendanceMode'];
