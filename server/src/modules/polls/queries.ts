import { and, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { polls, pollVotes } from '../../db/schema/polls.ts';
import { isStaff } from '../../http/access.ts';
import type { Account } from '../auth/accounts.ts';

/** A poll's columns with its vote counts. One statement reads both, so they match `revision`. */
export const talliedPollColumns = {
  ...getTableColumns(polls),
  // Written with table names because Drizzle omits them in a query without a join.
  countsByOptionIndex: sql<Record<number, number> | null>`(
    select json_object_agg(option_index, vote_count) from (
      select option_index, count(*) as vote_count from poll_votes
      where poll_votes.poll_id = polls.id group by option_index
    ) as tallies)`,
};

export function addVoteCounts<
  Row extends { options: string[]; countsByOptionIndex: Record<number, number> | null },
>({ countsByOptionIndex, ...poll }: Row) {
  return { ...poll, voteCounts: poll.options.map((_, index) => countsByOptionIndex?.[index] ?? 0) };
}

/** Returns the polls that match `condition` as the account may see them, oldest first. */
export async function listPolls({ database }: Context, account: Account, condition: SQL) {
  const isOwnVote = and(eq(pollVotes.pollId, polls.id), eq(pollVotes.userId, account.user.id));
  const rows = await database
    .select({ ...talliedPollColumns, votedOptionIndex: pollVotes.optionIndex })
    .from(polls)
    .leftJoin(pollVotes, isOwnVote)
    .where(and(condition, isStaff(account) ? undefined : ne(polls.status, 'draft')))
    .orderBy(polls.createdAt, polls.id);
  return rows.map(addVoteCounts).map((poll) => {
    const canSeeCounts =
      isStaff(account) || poll.status === 'closed' || poll.votedOptionIndex !== null;
    return canSeeCounts ? poll : { ...poll, voteCounts: null };
  });
}

export async function getPoll(context: Context, account: Account, pollId: string) {
  return getFirstRow(await listPolls(context, account, eq(polls.id, pollId)));
}
