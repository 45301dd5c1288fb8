import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DeepLink } from '../../modules/notifications/schemas.ts';
import { idColumn, instantColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { mediaIdColumn } from './media.ts';
import { sessions } from './schedule.ts';
import { userIdColumn } from './users.ts';

export const ANNOUNCEMENT_TARGET_TYPES = ['all', 'in_person', 'remote', 'session'] as const;

/** One row whatever the audience's size: feeds match the audience when they are read. */
export const announcements = pgTable(
  'announcements',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    title: text().notNull(),
    body: text().notNull(),
    imageMediaId: mediaIdColumn(),
    link: jsonb().$type<DeepLink>(),
    targetType: text({ enum: ANNOUNCEMENT_TARGET_TYPES }).notNull(),
    targetId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    /** The audience's size when the announcement was sent. */
    recipientCount: integer().notNull(),
    idempotencyKey: uuid(),
    sentAt: instantColumn().notNull(),
    /** The row stays after a retraction, so that a late retry does not send it again. */
    retractedAt: instantColumn(),
    version: versionColumn(),
  },
  (table) => [
    unique().on(table.eventId, table.idempotencyKey),
    index().on(table.imageMediaId),
    index().on(table.targetId),
  ],
);

export const announcementReads = pgTable(
  'announcement_reads',
  {
    userId: userIdColumn(),
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    readAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.announcementId] }),
    index().on(table.announcementId),
  ],
);

export type Announcement = typeof announcements.$inferSelect;
