import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { userIdColumn } from './users.ts';

export const CONNECTION_STATUSES = ['pending', 'accepted', 'declined'] as const;
export const CONNECTION_METHODS = ['directory', 'badge'] as const;

export const connections = pgTable(
  'connections',
  {
    id: idColumn(),
    eventId: eventIdColumn(),
    requesterId: userIdColumn(),
    addresseeId: userIdColumn(),
    status: text({ enum: CONNECTION_STATUSES }).notNull(),
    /** Set when the requester withdraws a declined request. The row stays to keep the decline. */
    isWithdrawn: boolean().notNull().default(false),
    method: text({ enum: CONNECTION_METHODS }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('connections_unordered_pair').on(
      table.eventId,
      sql`least(${table.requesterId}, ${table.addresseeId})`,
      sql`greatest(${table.requesterId}, ${table.addresseeId})`,
    ),
    index().on(table.requesterId, table.eventId),
    index().on(table.addresseeId, table.eventId),
    check('connections_distinct_members', sql`${table.requesterId} <> ${table.addresseeId}`),
  ],
);

export type Connection = typeof connections.$inferSelect;
