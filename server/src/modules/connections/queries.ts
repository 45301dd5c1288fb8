import { desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { connections } from '../../db/schema/connections.ts';
import { users } from '../../db/schema/users.ts';
import { serializeAttendee } from '../attendees/service.ts';
import { memberSummaryColumns } from '../users/service.ts';
import { connectionStateColumns, matchMemberConnections, matchPair } from './visibility.ts';

/** Loads connections as `viewerId` may see them, each with the other member. */
async function selectConnections(context: Context, viewerId: string, condition: SQL | undefined) {
  const { requesterId, addresseeId } = connections;
  const otherUserId = sql`case ${requesterId} when ${viewerId} then ${addresseeId} else ${requesterId} end`;
  const rows = await context.database
    .select({
      connection: { ...getTableColumns(connections), ...connectionStateColumns },
      member: memberSummaryColumns,
    })
    .from(connections)
    .innerJoin(users, eq(users.id, otherUserId))
    .where(condition)
    .orderBy(desc(connections.createdAt), connections.id);
  return rows.map(({ connection, member }) => {
    const isSilentDecline = connection.status === 'declined' && connection.requesterId === viewerId;
    return {
      ...connection,
      status: isSilentDecline ? ('pending' as const) : connection.status,
      attendee: serializeAttendee(member, connection, viewerId),
    };
  });
}

export type ConnectionView = Awaited<ReturnType<typeof selectConnections>>[number];

export async function listConnections(context: Context, eventId: string, viewerId: string) {
  const views = await selectConnections(
    context,
    viewerId,
    matchMemberConnections(eventId, viewerId),
  );
  return views.filter(({ attendee }) => attendee.connectionStatus !== 'none');
}

export async function findConnectionView(
  context: Context,
  eventId: string,
  viewerId: string,
  otherUserId: string,
): Promise<ConnectionView | undefined> {
  return (await selectConnections(context, viewerId, matchPair(eventId, viewerId, otherUserId)))[0];
}
