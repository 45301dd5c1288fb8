import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { mediaIdColumn } from './media.ts';
import { userIdColumn } from './users.ts';

export const virtualRooms = pgTable('virtual_rooms', {
  id: idColumn(),
  eventId: eventIdColumn(),
  url: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    /** The value of the id column in the imported schedule file. */
    externalId: text(),
    title: text().notNull(),
    description: text().notNull().default(''),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
    room: text(),
    track: text(),
    isVirtual: boolean().notNull().default(false),
    virtualRoomId: uuid().references(() => virtualRooms.id, { onDelete: 'set null' }),
    isCancelled: boolean().notNull().default(false),
    checkInCode: text().notNull().unique(),
    version: versionColumn(),
  },
  (table) => [
    index().on(table.eventId, table.startsAt),
    index().on(table.startsAt),
    check('sessions_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);

export const sessionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

export const speakers = pgTable(
  'speakers',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    name: text().notNull(),
    title: text().notNull().default(''),
    bio: text().notNull().default(''),
    photoMediaId: mediaIdColumn(),
    featured: boolean().notNull().default(false),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId), index().on(table.photoMediaId)],
);

export const sessionSpeakers = pgTable(
  'session_speakers',
  {
    sessionId: sessionIdColumn(),
    speakerId: uuid()
      .notNull()
      .references(() => speakers.id, { onDelete: 'cascade' }),
    sortOrder: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.speakerId] }),
    index().on(table.speakerId),
  ],
);

export const agendaItems = pgTable(
  'agenda_items',
  {
    userId: userIdColumn(),
    sessionId: sessionIdColumn(),
    reminderSent: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId] }),
    index().on(table.sessionId),
  ],
);

export type Session = typeof sessions.$inferSelect;
export type Speaker = typeof speakers.$inferSelect;
