import { and, eq, isNull, like, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { registrations } from '../../db/schema/events.ts';
import { rateLimits } from '../../db/schema/infrastructure.ts';
import { media } from '../../db/schema/media.ts';
import { polls, pollVotes } from '../../db/schema/polls.ts';
import { questions, questionUpvotes } from '../../db/schema/posts.ts';
import { users } from '../../db/schema/users.ts';
import { disconnectSockets } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { deleteMemberConnections } from '../connections/service.ts';
import { deleteMedia } from '../media/service.ts';
import { pollSnapshots } from '../polls/snapshots.ts';
import { upvoteSnapshots } from '../questions/broadcasts.ts';

/** Sends open apps new counts for the polls and questions that the user voted on. */
async function publishVoteRemoval(context: Context, userId: string): Promise<void> {
  const { database } = context;
  const votedPolls = await database
    .update(polls)
    .set({ revision: sql`${polls.revision} + 1` })
    .from(pollVotes)
    .where(and(eq(pollVotes.pollId, polls.id), eq(pollVotes.userId, userId)))
    .returning({ id: polls.id, sessionId: polls.sessionId });
  for (const poll of votedPolls) pollSnapshots.markChanged(context, poll);

  const upvotedQuestions = await database
    .update(questions)
    .set({ revision: sql`${questions.revision} + 1` })
    .from(questionUpvotes)
    .where(and(eq(questionUpvotes.questionId, questions.id), eq(questionUpvotes.userId, userId)))
    .returning({ id: questions.id, sessionId: questions.sessionId });
  for (const question of upvotedQuestions) upvoteSnapshots.markChanged(context, question);
}

/**
 * Deletes the user row and inserts an empty one with `deletedAt` in its place. The foreign keys do
 * the rest: `userIdColumn` rows go with the account, and `authorIdColumn` rows stay, detached.
 */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const { database, clock } = context;
    await publishVoteRemoval(context, userId);
    const memberships = await database
      .select()
      .from(registrations)
      .where(eq(registrations.userId, userId));
    for (const { eventId } of memberships) await deleteMemberConnections(context, eventId, userId);
    await deleteMedia(
      context,
      sql`${media.uploaderId} = ${userId} and ${media.purpose} = 'profile_photo'`,
    );
    await database.delete(rateLimits).where(like(rateLimits.key, `%:${userId}`));

    await database.delete(users).where(and(eq(users.id, userId), isNull(users.deletedAt)));
    await database
      .insert(users)
      .values({ id: userId, deletedAt: clock.now() })
      .onConflictDoNothing();
    disconnectSockets(context, rooms.user(userId));
  });
}
