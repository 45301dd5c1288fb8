import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Connection } from '../../db/schema/connections.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { createNotifications } from '../notifications/service.ts';
import { type ConnectionView, findConnectionView } from './queries.ts';
import { connectionDeleteMessage, connectionUpdateMessage } from './schemas.ts';

export function broadcastConnectionRemoval(
  context: Context,
  eventId: string,
  viewerId: string,
  attendeeId: string,
): void {
  broadcastMessage(context, connectionDeleteMessage, rooms.user(viewerId), { eventId, attendeeId });
}

/** Sends the connection to the viewer's devices, unless it is hidden from him, and returns it. */
export async function broadcastConnection(
  context: Context,
  eventId: string,
  viewerId: string,
  otherUserId: string,
): Promise<ConnectionView | undefined> {
  const view = await findConnectionView(context, eventId, viewerId, otherUserId);
  if (!view || view.attendee.connectionStatus === 'none') return undefined;
  broadcastMessage(context, connectionUpdateMessage, rooms.user(viewerId), view);
  return view;
}

function describeConnection({ status, method, attendee }: ConnectionView) {
  if (status === 'accepted') {
    return {
      title: `You and ${attendee.displayName} are connected`,
      body: "You can now see each other's links.",
    };
  }
  const action = method === 'badge' ? 'scanned your badge' : 'wants to connect';
  return { title: `${attendee.displayName} ${action}`, body: 'Accept to share your links.' };
}

/** Tells `userId` that `actorId` has sent or accepted a request. */
export async function notifyOtherMember(
  context: Context,
  eventId: string,
  userId: string,
  actorId: string,
): Promise<void> {
  const view = await broadcastConnection(context, eventId, userId, actorId);
  if (!view) return;
  const payload = { ...describeConnection(view), link: { type: 'attendee' as const, id: actorId } };
  await createNotifications(context, [{ userId, eventId, actorId, kind: 'connection', payload }]);
}

export async function deleteRequestNotifications(
  { database }: Context,
  { eventId, requesterId, addresseeId }: Connection,
): Promise<void> {
  await database
    .delete(notifications)
    .where(
      and(
        eq(notifications.eventId, eventId),
        eq(notifications.kind, 'connection'),
        eq(notifications.userId, addresseeId),
        eq(notifications.actorId, requesterId),
      ),
    );
}
