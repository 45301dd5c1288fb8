import { and, eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { type Connection, connections } from '../../db/schema/connections.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rateLimit.ts';
import { updateChallengeProgress } from '../challenges/progress.ts';
import { lockRegistrations } from '../registrations/locks.ts';
import {
  broadcastConnection,
  broadcastConnectionRemoval,
  deleteRequestNotifications,
  notifyOtherMember,
} from './broadcasts.ts';
import { type ConnectionView, findConnectionView } from './queries.ts';
import { matchMemberConnections, matchPair } from './visibility.ts';

const MAX_REQUESTS_PER_MEMBER = 1000;

const requestLimit = defineRateLimit({
  name: 'connection_request',
  maxCount: 200,
  windowSeconds: 600,
});

type Pair = Pick<Connection, 'eventId' | 'requesterId' | 'addresseeId'>;
type ConnectionRequest = Pair & Pick<Connection, 'method'>;

function getOtherUserId({ requesterId, addresseeId }: Pair, userId: string): string {
  return requesterId === userId ? addresseeId : requesterId;
}

/** Serializes the writes to the pair's connection, and returns its current row, if any. */
async function lockPair(context: Context, { eventId, requesterId, addresseeId }: Pair) {
  const members = await lockRegistrations(context, {
    eventId,
    userIds: [requesterId, addresseeId],
  });
  if (members.length < 2) {
    throw new ApiError('invalid_reference', `user ${addresseeId} is not in event ${eventId}`);
  }
  const isPair = matchPair(eventId, requesterId, addresseeId);
  return (await context.database.select().from(connections).where(isPair))[0];
}

/** To anyone but its two members, a connection does not exist. */
async function lockOwnConnection(context: Context, userId: string, resource: Connection) {
  const isOwn = resource.requesterId === userId || resource.addresseeId === userId;
  const connection = isOwn ? await lockPair(context, resource) : undefined;
  if (connection?.id !== resource.id) {
    throw new ApiError('not_found', `user ${userId} has no connection ${resource.id}`);
  }
  return connection;
}

function updateConnection({ database }: Context, { id }: Connection, changes: Partial<Connection>) {
  return database.update(connections).set(changes).where(eq(connections.id, id));
}

async function getConnectionView(context: Context, pair: Pair, viewerId: string) {
  const otherUserId = getOtherUserId(pair, viewerId);
  const view = await findConnectionView(context, pair.eventId, viewerId, otherUserId);
  if (!view) throw new ApiError('not_found', `user ${otherUserId} no longer exists`);
  return view;
}

async function acceptConnection(context: Context, connection: Connection): Promise<void> {
  const { eventId, requesterId, addresseeId } = connection;
  await updateConnection(context, connection, { status: 'accepted' });
  await broadcastConnection(context, eventId, addresseeId, requesterId);
  await notifyOtherMember(context, eventId, requesterId, addresseeId);
  await updateChallengeProgress(context, { eventId, userIds: [requesterId, addresseeId] });
}

async function declineConnection(context: Context, connection: Connection): Promise<void> {
  const { eventId, requesterId, addresseeId } = connection;
  await updateConnection(context, connection, { status: 'declined' });
  await deleteRequestNotifications(context, connection);
  broadcastConnectionRemoval(context, eventId, addresseeId, requesterId);
}

async function insertRequest(context: Context, request: ConnectionRequest): Promise<void> {
  const { database, clock } = context;
  const { eventId, requesterId, addresseeId } = request;
  const isSent = and(eq(connections.eventId, eventId), eq(connections.requesterId, requesterId));
  if ((await database.$count(connections, isSent)) >= MAX_REQUESTS_PER_MEMBER) {
    throw new ApiError(
      'list_limit_reached',
      `user ${requesterId} has reached the limit of ${MAX_REQUESTS_PER_MEMBER} requests`,
    );
  }
  await database
    .insert(connections)
    .values({ ...request, status: 'pending', createdAt: clock.now() });
  await broadcastConnection(context, eventId, requesterId, addresseeId);
  await notifyOtherMember(context, eventId, addresseeId, requesterId);
}

/** Returns whether the request changed anything that the requester can see. */
async function applyRequest(context: Context, request: ConnectionRequest): Promise<boolean> {
  const existing = await lockPair(context, request);
  if (!existing) {
    await insertRequest(context, request);
    return true;
  }
  if (existing.status === 'accepted') return false;

  if (existing.requesterId === request.requesterId) {
    if (!existing.isWithdrawn) return false;
    // The decline stands, so the addressee is not asked again.
    await updateConnection(context, existing, { isWithdrawn: false });
    await broadcastConnection(context, request.eventId, request.requesterId, request.addresseeId);
  } else if (existing.isWithdrawn) {
    await context.database.delete(connections).where(eq(connections.id, existing.id));
    await insertRequest(context, request);
  } else {
    await acceptConnection(context, existing);
  }
  return true;
}

/** Sends a request, or accepts the one that the addressee has already sent. */
export async function requestConnection(context: Context, request: ConnectionRequest) {
  if (request.requesterId === request.addresseeId) {
    throw new ApiError('self_connection', 'addresseeId must differ from the caller');
  }
  await requestLimit.countRequest(context, request.requesterId);
  return runTransaction(context, async (context) => {
    const isChanged = await applyRequest(context, request);
    return {
      isChanged,
      connection: await getConnectionView(context, request, request.requesterId),
    };
  });
}

export function answerConnection(
  context: Context,
  userId: string,
  resource: Connection,
  status: 'accepted' | 'declined',
): Promise<ConnectionView> {
  return runTransaction(context, async (context) => {
    const connection = await lockOwnConnection(context, userId, resource);
    if (connection.addresseeId !== userId) {
      throw new ApiError('addressee_required', `Only the addressee answers ${connection.id}`);
    }
    if (connection.status !== status) {
      if (connection.status === 'accepted' || connection.isWithdrawn) {
        throw new ApiError('connection_not_pending', `connection ${connection.id} is not pending`);
      }
      if (status === 'accepted') await acceptConnection(context, connection);
      else await declineConnection(context, connection);
    }
    return getConnectionView(context, connection, userId);
  });
}

/** Withdraws a request or ends a connection. A request to the caller is declined instead. */
export function deleteConnection(context: Context, userId: string, resource: Connection) {
  return runTransaction(context, async (context) => {
    const connection = await lockOwnConnection(context, userId, resource);
    const { eventId, requesterId, addresseeId, status } = connection;
    if (status !== 'accepted' && addresseeId === userId) {
      return declineConnection(context, connection);
    }
    broadcastConnectionRemoval(context, eventId, requesterId, addresseeId);
    if (status === 'declined') {
      await updateConnection(context, connection, { isWithdrawn: true });
      return;
    }
    await context.database.delete(connections).where(eq(connections.id, connection.id));
    await deleteRequestNotifications(context, connection);
    broadcastConnectionRemoval(context, eventId, addresseeId, requesterId);
  });
}

/** For a member who leaves the event. His partners keep their points. */
export async function deleteMemberConnections(context: Context, eventId: string, userId: string) {
  const deletedRows = await context.database
    .delete(connections)
    .where(matchMemberConnections(eventId, userId))
    .returning();
  for (const connection of deletedRows) {
    broadcastConnectionRemoval(context, eventId, getOtherUserId(connection, userId), userId);
  }
}
