import { index, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.ts';
import { eventIdColumn } from './events.ts';
import { sessionIdColumn } from './schedule.ts';
import { userIdColumn } from './users.ts';

/** One member's attendance of one session, at the door, in the virtual room, or both. */
export const sessionAttendances = pgTable(
  'session_attendances',
  {
    sessionId: sessionIdColumn(),
    userId: userIdColumn(),
    eventId: eventIdColumn(),
    checkedInAt: instantColumn(),
    virtualSeconds: integer().notNull().default(0),
    /** Null while the member is not in the virtual room. */
    lastHeartbeatAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.userId] }),
    index().on(table.userId, table.eventId),
  ],
);
