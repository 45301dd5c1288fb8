import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { NotificationPayload } from '../../modules/notifications/schemas.ts';
import { idColumn, instantColumn } from '../columns.ts';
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
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.actorId)],
);

export type Notification = typeof notifications.$inferSelect;
