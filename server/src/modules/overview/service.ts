import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { type EventScopedTable, getFirstRow } from '../../db/queries.ts';
import { challenges } from '../../db/schema/challenges.ts';
import { connections } from '../../db/schema/connections.ts';
import { drawings } from '../../db/schema/drawings.ts';
import { events, registrations } from '../../db/schema/events.ts';
import { contentPages } from '../../db/schema/pages.ts';
import { sessions, speakers } from '../../db/schema/schedule.ts';
import { listQualifiedUserIds } from '../challenges/points.ts';
import { MEMBER_CONDITIONS } from '../registrations/members.ts';

export async function getEventOverview(context: Context, eventId: string) {
  const { database } = context;
  const countRows = (table: EventScopedTable, condition?: SQL) =>
    database.$count(table, and(eq(table.eventId, eventId), condition));
  const rows = await database
    .select({
      checkedInCount: countRows(registrations, MEMBER_CONDITIONS.checked_in),
      inPersonCount: countRows(registrations, eq(registrations.attendanceMode, 'in_person')),
      remoteCount: countRows(registrations, MEMBER_CONDITIONS.remote),
      connectionCount: countRows(connections, eq(connections.status, 'accepted')),
      sessionCount: countRows(sessions),
      speakerCount: countRows(speakers),
      pageCount: countRows(contentPages),
      challengeCount: countRows(challenges),
      drawingCount: countRows(drawings),
    })
    .from(events)
    .where(eq(events.id, eventId));
  const qualifiedIds = await listQualifiedUserIds(context, eventId);
  return { ...getFirstRow(rows), qualifiedCount: qualifiedIds.length };
}
