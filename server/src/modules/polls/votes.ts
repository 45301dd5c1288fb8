import { eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { type Context, defineInstanceState } from '../../context.ts';
import { createBatchLoader, getFirstRow } from '../../db/queries.ts';
import { type Poll, polls } from '../../db/schema/polls.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { addVoteCounts, talliedPollColumns } from './queries.ts';
import { pollSnapshots } from './snapshots.ts';

interface Vote {
  pollId: string;
  userId: string;
  optionIndex: number;
}

// The update locks the poll's row, as closing does: a vote is stored before the close or refused.
// Locking the users skips an account that is being deleted, whose foreign key would fail the batch.
const UPSERT_VOTES_SQL = `
  with live_poll as (
    update polls set revision = revision + 1 where id = $1 and status = 'live' returning id
  ), voters as (
    select id from users where id = any($2::uuid[]) and deleted_at is null for key share
  )
  insert into poll_votes (poll_id, user_id, option_index)
  select live_poll.id, user_id, option_index
  from live_poll, unnest($2::uuid[], $3::int[]) as votes (user_id, option_index)
  where user_id in (select id from voters)
  on conflict (poll_id, user_id) do update set option_index = excluded.option_index`;

function createNotLiveError(pollId: string): ApiError {
  return new ApiError('poll_not_live', `Poll ${pollId} is not live`);
}

/** Stores the votes that arrive together with one statement per poll, and reads each tally once. */
const getVoteWriter = defineInstanceState((context) => {
  const tallyQuery = context.database
    .select(talliedPollColumns)
    .from(polls)
    .where(eq(polls.id, sql.placeholder('pollId')))
    .prepare('tally_poll');

  async function writePollVotes(pollId: string, votes: readonly Vote[]) {
    // An upsert may touch a row once, so a member's last vote in the batch stands.
    const optionIndexByUser = new Map(
      votes.filter((vote) => vote.pollId === pollId).map((vote) => [vote.userId, vote.optionIndex]),
    );
    const { rowCount } = await context.pool.query({
      name: 'upsert_votes',
      text: UPSERT_VOTES_SQL,
      values: [pollId, [...optionIndexByUser.keys()], [...optionIndexByUser.values()]],
    });
    if (rowCount === 0) throw createNotLiveError(pollId);
    const poll = addVoteCounts(getFirstRow(await tallyQuery.execute({ pollId })));
    pollSnapshots.markChanged(context, poll);
    return poll;
  }

  return createBatchLoader((votes: readonly Vote[]) => {
    const writeOnce = memoize((pollId: string) =>
      writePollVotes(pollId, votes).catch((error: Error) => error),
    );
    return Promise.all(votes.map(({ pollId }) => writeOnce(pollId)));
  });
});

/** Stores or changes the member's vote, and returns the poll with counts that include it. */
export async function castVote(context: Context, userId: string, poll: Poll, optionIndex: number) {
  // Checked before the range, because the options of a draft may still change.
  if (poll.status !== 'live') throw createNotLiveError(poll.id);
  if (optionIndex >= poll.options.length) {
    throw createValidationError(
      'optionIndex',
      `${optionIndex} is out of range for poll ${poll.id} (optionCount ${poll.options.length})`,
    );
  }
  const talliedPoll = await getVoteWriter(context)({ pollId: poll.id, userId, optionIndex });
  return { ...talliedPoll, votedOptionIndex: optionIndex };
}
