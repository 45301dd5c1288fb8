import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, versionColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { mediaIdColumn } from './media.ts';

/** In display order. */
export const SPONSOR_TIERS = ['platinum', 'gold', 'silver', 'partner'] as const;

export const sponsors = pgTable(
  'sponsors',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    name: text().notNull(),
    tier: text({ enum: SPONSOR_TIERS }).notNull(),
    logoMediaId: mediaIdColumn(),
    description: text().notNull().default(''),
    links: jsonb().$type<{ label: string; url: string }[]>().notNull().default([]),
    version: versionColumn(),
  },
  (table) => [index().on(table.eventId), index().on(table.logoMediaId)],
);

export type Sponsor = typeof sponsors.$inferSelect;
