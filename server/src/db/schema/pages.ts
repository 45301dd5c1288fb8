import { boolean, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { mediaIdColumn } from './media.ts';

export const PAGE_KINDS = ['page', 'attire', 'map', 'guide'] as const;

export const contentPages = pgTable(
  'content_pages',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    kind: text({ enum: PAGE_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull().default(''),
    imageMediaId: mediaIdColumn(),
    sortOrder: integer().notNull().default(0),
    inPersonOnly: boolean().notNull().default(false),
    /** Guides only. */
    category: text(),
    /** Guides only. */
    distanceText: text(),
    /** Attire only: a calendar date in the event's time zone. */
    day: date(),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId), index().on(table.imageMediaId)],
);

export type ContentPage = typeof contentPages.$inferSelect;
