import { z } from 'zod';
import type { Context } from '../context.ts';
import { events } from '../db/schema/events.ts';
import { sessions } from '../db/schema/schedule.ts';
import { authorizeResource, isStaff } from '../http/access.ts';
import { idSchema } from '../http/fields.ts';
import type { Account } from '../modules/auth/accounts.ts';
import { pollSnapshots } from '../modules/polls/snapshots.ts';
import { upvoteSnapshots } from '../modules/questions/broadcasts.ts';
import { rooms } from './rooms.ts';

export const channelSchema = z.object({ type: z.enum(['event', 'session']), id: idSchema });

export type Channel = z.infer<typeof channelSchema>;

async function listEventRooms(context: Context, account: Account, eventId: string) {
  const { registration } = await authorizeResource(context, account, events, eventId);
  const roomNames = [rooms.event(eventId)];
  if (registration) roomNames.push(rooms.eventAttendanceMode(eventId, registration.attendanceMode));
  if (isStaff(account)) roomNames.push(rooms.eventStaff(eventId));
  return roomNames;
}

async function listSessionRooms(context: Context, account: Account, sessionId: string) {
  await authorizeResource(context, account, sessions, sessionId);
  pollSnapshots.subscribe(context);
  upvoteSnapshots.subscribe(context);
  const roomNames = [rooms.session(sessionId)];
  if (isStaff(account)) roomNames.push(rooms.sessionStaff(sessionId));
  return roomNames;
}

/** Returns the rooms of `channel` that the account may be in, or throws if it may not join. */
export function listAuthorizedRooms(context: Context, account: Account, channel: Channel) {
  return channel.type === 'event'
    ? listEventRooms(context, account, channel.id)
    : listSessionRooms(context, account, channel.id);
}

/** Every room of a channel starts with `<type>:<id>`. */
export function isRoomOfChannel(roomName: string, channel: Channel): boolean {
  return roomName.startsWith(`${channel.type}:${channel.id}`);
}
