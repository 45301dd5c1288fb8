import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { media } from './media.ts';

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    title: text().notNull(),
    fileMediaId: uuid()
      .notNull()
      .references(() => media.id),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId), index().on(table.fileMediaId)],
);

export type Document = typeof documents.$inferSelect;
