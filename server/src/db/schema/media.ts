import { type AnyPgColumn, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { users } from './users.ts';

export const MEDIA_PURPOSES = [
  'profile_photo',
  'event_banner',
  'speaker_photo',
  'sponsor_logo',
  'page_image',
  'announcement_image',
  'document',
] as const;

export const media = pgTable(
  'media',
  {
    id: idColumn(),
    uploaderId: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    /** No foreign key: the row must outlive its event until the cleanup job deletes the file. */
    eventId: uuid(),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

export function mediaIdColumn() {
  return uuid().references((): AnyPgColumn => media.id, { onDelete: 'set null' });
}

export type Media = typeof media.$inferSelect;
export type MediaPurpose = Media['purpose'];
