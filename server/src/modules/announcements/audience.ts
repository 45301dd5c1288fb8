import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { type Announcement, announcements } from '../../db/schema/announcements.ts';
import { sessionAttendances } from '../../db/schema/attendance.ts';
import { registrations } from '../../db/schema/events.ts';
import { agendaItems } from '../../db/schema/schedule.ts';

export type Audience = Pick<Announcement, 'eventId' | 'targetType' | 'targetId'>;

/** Matches the registrations in an audience, given as values or as the table's columns. */
function matchRecipients({ eventId, targetType, targetId }: Audience | typeof announcements): SQL {
  const hasStarred = sql`exists (
    select from ${agendaItems}
    where ${agendaItems.userId} = ${registrations.userId} and ${agendaItems.sessionId} = ${targetId})`;
  const hasAttended = sql`exists (
    select from ${sessionAttendances}
    where ${sessionAttendances.userId} = ${registrations.userId}
      and ${sessionAttendances.sessionId} = ${targetId}
      and (${sessionAttendances.checkedInAt} is not null
        or ${sessionAttendances.lastHeartbeatAt} is not null
        or ${sessionAttendances.virtualSeconds} > 0))`;
  return sql`${registrations.eventId} = ${eventId} and (
    ${targetType} in ('all', ${registrations.attendanceMode})
    or (${targetType} = 'session' and (${hasStarred} or ${hasAttended})))`;
}

export async function listRecipientIds({ database }: Context, audience: Audience) {
  const rows = await database
    .select({ userId: registrations.userId })
    .from(registrations)
    .where(matchRecipients(audience));
  return rows.map(({ userId }) => userId);
}

/** Matches the announcements whose audience includes the user now, whenever they were sent. */
export function matchReceivedAnnouncements(userId: string | Placeholder): SQL {
  return sql`${announcements.retractedAt} is null and exists (
    select from ${registrations}
    where ${registrations.userId} = ${userId} and ${matchRecipients(announcements)})`;
}
