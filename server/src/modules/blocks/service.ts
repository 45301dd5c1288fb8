import { and, eq, exists, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { registrations } from '../../db/schema/events.ts';
import { comments, questions } from '../../db/schema/posts.ts';
import { userBlocks, users } from '../../db/schema/users.ts';
import { isStaff } from '../../http/access.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import type { Account } from '../auth/accounts.ts';
import { memberSummaryColumns, serializeUser } from '../users/service.ts';

const MAX_BLOCKS_PER_USER = 500;

export async function listBlockedMembers({ database }: Context, blockerId: string) {
  const rows = await database
    .select(memberSummaryColumns)
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedId))
    .where(eq(userBlocks.blockerId, blockerId))
    .orderBy(users.displayName, users.id);
  return rows.map(serializeUser);
}

export async function listBlockerIds({ database }: Context, blockedId: string) {
  const rows = await database.select().from(userBlocks).where(eq(userBlocks.blockedId, blockedId));
  return rows.map((row) => row.blockerId);
}

/** The block list shows names, so a member may block only someone whose name he can already see. */
async function isKnownMember({ database }: Context, account: Account, userId: string) {
  const eventIds = account.registrations.map(({ eventId }) => eventId);
  const matchRows = (table: typeof registrations | typeof questions | typeof comments) =>
    exists(
      database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.userId, userId), matchAnyId(table.eventId, eventIds))),
    );
  const isSeen = or(matchRows(registrations), matchRows(questions), matchRows(comments));
  const isActive = and(eq(users.id, userId), isNull(users.deletedAt));
  return (await database.$count(users, and(isActive, isStaff(account) ? undefined : isSeen))) > 0;
}

export async function blockMember(context: Context, account: Account, blockedId: string) {
  const { database } = context;
  const blockerId = account.user.id;
  if (blockedId === blockerId) throw createValidationError('userId', 'must not be the caller');
  if (!(await isKnownMember(context, account, blockedId))) {
    throw new ApiError('not_found', `User ${blockedId} is in none of the caller's events`);
  }
  const blockCount = await database.$count(userBlocks, eq(userBlocks.blockerId, blockerId));
  if (blockCount >= MAX_BLOCKS_PER_USER) {
    throw new ApiError('list_limit_reached', `The limit is ${MAX_BLOCKS_PER_USER} blocked users`);
  }
  await database.insert(userBlocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function unblockMember({ database }: Context, blockerId: string, blockedId: string) {
  await database
    .delete(userBlocks)
    .where(and(eq(userBlocks.blockerId, blockerId), eq(userBlocks.blockedId, blockedId)));
}
