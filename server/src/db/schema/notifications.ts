import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { NotificationPayload } from '../../modules/notifications/schemas.ts';
import { idColumn, instantColumn } from '../columns.ts';
import { accessGrants } from './auth.ts';
import { eventIdColumn } from './events.ts';
import { userIdColumn, users } from './users.ts';

export const NOTIFICATION_KINDS = [
  'reminder',
  'announcement',
  'connection',
  'challenge',
  'schedule_change',
  'drawing',
] as const;

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: userIdColumn(),
    eventId: eventIdColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    payload: jsonb().$type<NotificationPayload>().notNull(),
    /** The member whom `payload` names. Deleting that account deletes the notification. */
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** When set, a second notification with this key for the same user is discarded. */
    deduplicationKey: text(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.actorId),
    uniqueIndex().on(table.userId, table.deduplicationKey).where(isNotNull(table.deduplicationKey)),
  ],
);

/** The push token of one sign-in. Signing out deletes the grant, and this row with it. */
export const devices = pgTable(
  'devices',
  {
    grantId: uuid()
      .primaryKey()
      .references(() => accessGrants.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    pushToken: text().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.pushToken)],
);

export type Notification = typeof notifications.$inferSelect;
