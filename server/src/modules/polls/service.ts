import { eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { type Context, runTransaction } from '../../context.ts';
import { assertBelowListLimit, getFirstRow, updateVersionedRow } from '../../db/queries.ts';
import { type Poll, polls } from '../../db/schema/polls.ts';
import type { Session } from '../../db/schema/schedule.ts';
import { ApiError } from '../../http/errors.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import type { Account } from '../auth/accounts.ts';
import { getPoll } from './queries.ts';
import {
  MAX_POLLS_PER_EVENT,
  type PollChanges,
  pollDeleteMessage,
  type PollInput,
  pollUpdateMessage,
} from './schemas.ts';
import { pollSnapshots } from './snapshots.ts';

function getAudienceRoom({ sessionId, status }: Poll): string {
  return status === 'draft' ? rooms.sessionStaff(sessionId) : rooms.session(sessionId);
}

/** Sends a created or edited poll to its viewers, and returns it as `staff` sees it. */
async function publishPoll(context: Context, staff: Account, pollId: string) {
  const poll = await getPoll(context, staff, pollId);
  const isLive = poll.status === 'live';
  const voteCounts = isLive ? null : poll.voteCounts;
  broadcastMessage(context, pollUpdateMessage, getAudienceRoom(poll), { ...poll, voteCounts });
  if (isLive) pollSnapshots.markChanged(context, poll);
  return poll;
}

function assertNotFrozen(poll: Poll, { question, options, status }: PollChanges): void {
  if (poll.status === 'draft') return;
  const isReworded = question !== undefined && question !== poll.question;
  const hasNewOptions = options !== undefined && !isEqual(options, poll.options);
  if (isReworded || hasNewOptions || status === 'draft') {
    throw new ApiError(
      'poll_frozen',
      `Poll ${poll.id} is ${poll.status}: only its status may change, to live or closed`,
    );
  }
}

export function createPoll(context: Context, staff: Account, session: Session, input: PollInput) {
  const { id: sessionId, eventId } = session;
  return runTransaction(context, async (context) => {
    await assertBelowListLimit(context.database, polls, eventId, MAX_POLLS_PER_EVENT);
    const rows = await context.database
      .insert(polls)
      .values({ ...input, sessionId, eventId, createdAt: context.clock.now() })
      .returning();
    return publishPoll(context, staff, getFirstRow(rows).id);
  });
}

export function updatePoll(
  context: Context,
  staff: Account,
  pollId: string,
  { version, ...changes }: PollChanges,
) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const rows = await database
      .select()
      .from(polls)
      .where(eq(polls.id, pollId))
      .for('no key update');
    assertNotFrozen(getFirstRow(rows), changes);
    await updateVersionedRow(
      database,
      polls,
      { id: pollId, expectedVersion: version },
      { ...changes, revision: sql`${polls.revision} + 1` },
    );
    return publishPoll(context, staff, pollId);
  });
}

export async function deletePoll(context: Context, pollId: string): Promise<void> {
  const poll = getFirstRow(
    await context.database.delete(polls).where(eq(polls.id, pollId)).returning(),
  );
  broadcastMessage(context, pollDeleteMessage, getAudienceRoom(poll), poll);
}
