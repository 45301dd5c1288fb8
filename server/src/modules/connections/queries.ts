import { desc, eq, getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { type Context, defineInstanceState } from '../../context.ts';
import { connections } from '../../db/schema/connections.ts';
import { users } from '../../db/schema/users.ts';
import { serializeAttendee } from '../attendees/service.ts';
import { memberSummaryColumns } from '../users/service.ts';
import { connectionStateColumns, matchMemberConnections, matchPair } from './visibility.ts';

/** Selects connections, each with the member who is not the viewer. */
function selectConnections(
  { database }: Context,
  viewerId: string | Placeholder,
  condition: SQL | undefined,
) {
  const { requesterId, addresseeId } = connections;
  const otherUserId = sql`case ${requesterId} when ${viewerId} then ${addresseeId} else ${requesterId} end`;
  return database
    .select({
      connection: { ...getTableColumns(connections), ...connectionStateColumns },
      member: memberSummaryColumns,
    })
    .from(connections)
    .innerJoin(users, eq(users.id, otherUserId))
    .where(condition)
    .orderBy(desc(connections.createdAt), connections.id);
}

type ConnectionRow = Awaited<ReturnType<typeof selectConnections>>[number];

/** The connection as `viewerId` may see it. */
function createConnectionView({ connection, member }: ConnectionRow, viewerId: string) {
  const isSilentDecline = connection.status === 'declined' && connection.requesterId === viewerId;
  return {
    ...connection,
    status: isSilentDecline ? ('pending' as const) : connection.status,
    attendee: serializeAttendee(member, connection, viewerId),
  };
}

export type ConnectionView = ReturnType<typeof createConnectionView>;

const getListQuery = defineInstanceState((context) => {
  const viewerId = sql.placeholder('viewerId');
  const condition = matchMemberConnections(sql.placeholder('eventId'), viewerId);
  return selectConnections(context, viewerId, condition).prepare('list_connections');
});

export async function listConnections(context: Context, eventId: string, viewerId: string) {
  const rows = await getListQuery(context).execute({ eventId, viewerId });
  return rows
    .map((row) => createConnectionView(row, viewerId))
    .filter(({ attendee }) => attendee.connectionStatus !== 'none');
}

export async function findConnectionView(
  context: Context,
  eventId: string,
  viewerId: string,
  otherUserId: string,
): Promise<ConnectionView | undefined> {
  const [row] = await selectConnections(
    context,
    viewerId,
    matchPair(eventId, viewerId, otherUserId),
  );
  return row && createConnectionView(row, viewerId);
}
