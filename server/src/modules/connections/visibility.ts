import { and, eq, or, type Placeholder, sql } from 'drizzle-orm';
import { type Connection, connections } from '../../db/schema/connections.ts';
import { userBlocks } from '../../db/schema/users.ts';
import type { ConnectionStatus } from '../attendees/schemas.ts';

export type ConnectionState = Pick<Connection, 'id' | 'requesterId' | 'status' | 'isWithdrawn'> & {
  isRequesterBlocked: boolean;
};

export const connectionStateColumns = {
  id: connections.id,
  requesterId: connections.requesterId,
  status: connections.status,
  isWithdrawn: connections.isWithdrawn,
  isRequesterBlocked: sql<boolean>`exists (select from ${userBlocks} where ${and(
    eq(userBlocks.blockerId, connections.addresseeId),
    eq(userBlocks.blockedId, connections.requesterId),
  )})`,
};

export function matchMemberConnections(
  eventId: string | Placeholder,
  userId: string | Placeholder,
) {
  return and(
    eq(connections.eventId, eventId),
    or(eq(connections.requesterId, userId), eq(connections.addresseeId, userId)),
  );
}

/** The connection between two members, in the form that `connections_unordered_pair` indexes. */
export function matchPair(eventId: string | Placeholder, userId: unknown, otherUserId: unknown) {
  const { requesterId, addresseeId } = connections;
  const pair = sql`${userId}::uuid, ${otherUserId}::uuid`;
  return and(
    eq(connections.eventId, eventId),
    sql`least(${requesterId}, ${addresseeId}) = least(${pair})`,
    sql`greatest(${requesterId}, ${addresseeId}) = greatest(${pair})`,
  );
}

/** A decline and a block are silent: the requester sees `requested`, the addressee nothing. */
export function getConnectionStatus(
  connection: ConnectionState | null | undefined,
  viewerId: string,
): ConnectionStatus {
  if (!connection) return 'none';
  if (connection.status === 'accepted') return 'connected';
  if (connection.requesterId === viewerId) return connection.isWithdrawn ? 'none' : 'requested';
  return connection.status === 'pending' && !connection.isRequesterBlocked ? 'incoming' : 'none';
}
