import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { polls } from '../../db/schema/polls.ts';
import { rooms } from '../../realtime/rooms.ts';
import { defineSnapshotStream } from '../../realtime/snapshots.ts';
import { addVoteCounts, talliedPollColumns } from './queries.ts';
import { pollUpdateMessage } from './schemas.ts';

/**
 * Sends counts to this instance's viewers who are staff or have voted. The voters are read with
 * the counts, so no vote has to move a socket between rooms on another instance.
 */
async function sendPollSnapshots(context: Context, sessionId: string, pollIds: string[]) {
  const localServer = context.socketServer.local;
  const viewers = await localServer.in(rooms.session(sessionId)).fetchSockets();
  if (viewers.length === 0) return;
  const rows = await context.database
    .select({
      ...talliedPollColumns,
      voterIds: sql<string[]>`(
        select coalesce(json_agg(user_id), '[]') from poll_votes
        where poll_votes.poll_id = polls.id)`,
    })
    .from(polls)
    .where(matchAnyId(polls.id, pollIds));

  for (const { voterIds, ...poll } of rows) {
    const audience = new Set([rooms.sessionStaff(sessionId), ...voterIds.map(rooms.user)]);
    const socketIds = viewers
      .filter((socket) => [...socket.rooms].some((roomName) => audience.has(roomName)))
      .map((socket) => socket.id);
    // socket.io treats an empty room list as "every socket".
    if (socketIds.length === 0) continue;
    const payload = pollUpdateMessage.schema.parse(addVoteCounts(poll));
    localServer.to(socketIds).emit(pollUpdateMessage.name, payload);
  }
}

export const pollSnapshots = defineSnapshotStream('votes.changed', sendPollSnapshots);
