import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { mediaIdColumn } from './media.ts';

export const USER_ROLES = ['attendee', 'staff'] as const;
export const SOCIAL_LINK_TYPES = ['linkedin', 'instagram', 'x', 'facebook', 'website'] as const;

export interface SocialLink {
  type: (typeof SOCIAL_LINK_TYPES)[number];
  url: string;
}

/** Orders members by name, ignoring case and accents. Truncated to keep page cursors short. */
export const getNameSortKey = (searchText: SQLWrapper) =>
  sql<string>`(left(${searchText}, 60) collate "C")`;

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    authSubject: text().unique(),
    /** Set only when the identity provider reports the address as verified. */
    email: text(),
    displayName: text().notNull().default(''),
    photoMediaId: mediaIdColumn(),
    chapter: text().notNull().default(''),
    position: text().notNull().default(''),
    interests: text().array().notNull().default([]),
    socialLinks: jsonb().$type<SocialLink[]>().notNull().default([]),
    /** Name, chapter and interests, passed through `normalizeSearchText`. */
    searchText: text().notNull().default(''),
    isProfileComplete: boolean().notNull().default(false),
    role: text({ enum: USER_ROLES }).notNull().default('attendee'),
    timeZone: text().notNull().default('UTC'),
    deletedAt: instantColumn(),
  },
  (table) => [
    index().using('gin', table.searchText.op('gin_trgm_ops')),
    index().on(table.photoMediaId),
    index('users_name_order').on(getNameSortKey(table.searchText), table.id),
  ],
);

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** The author of a record that outlives the account. Null after the account is deleted. */
export const authorIdColumn = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const userBlocks = pgTable(
  'user_blocks',
  { blockerId: userIdColumn(), blockedId: userIdColumn() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

export type User = typeof users.$inferSelect;
