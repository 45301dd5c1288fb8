import { and, eq, not, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { comments, questions } from '../../db/schema/posts.ts';
import { type User, userBlocks } from '../../db/schema/users.ts';
import { isStaff } from '../../http/access.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rateLimit.ts';
import type { Account } from '../auth/accounts.ts';
import { serializeUser } from '../users/service.ts';
import type { PostSortKey } from './schemas.ts';

export type PostTable = typeof questions | typeof comments;
export type Author = Pick<User, 'id' | 'displayName' | 'photoMediaId' | 'chapter' | 'position'>;

export const postRateLimit = defineRateLimit({ name: 'posts', maxCount: 20, windowSeconds: 300 });

export function serializePost<Row extends { author: Author | null }>({ author, ...post }: Row) {
  return { ...post, author: author && serializeUser(author) };
}

function matchHiddenPosts(table: PostTable): SQL {
  return 'hidden' in table ? eq(table.hidden, true) : eq(table.status, 'hidden');
}

/** Hidden posts are for staff and their author. A blocked member's posts are for everyone else. */
export function matchVisiblePosts({ database }: Context, table: PostTable, account: Account) {
  const viewerId = account.user.id;
  const blocks = database
    .select({ id: userBlocks.blockedId })
    .from(userBlocks)
    .where(and(eq(userBlocks.blockerId, viewerId), eq(userBlocks.blockedId, table.userId)));
  const isReadable = or(not(matchHiddenPosts(table)), eq(table.userId, viewerId));
  return and(notExists(blocks), isStaff(account) ? undefined : isReadable);
}

export function assertCanDeletePost(account: Account, post: { userId: string | null }): void {
  if (post.userId !== account.user.id && !isStaff(account)) {
    throw new ApiError('staff_required', "Only staff may delete another member's post");
  }
}

export function getPostSortKey(post: { createdAt: Date; id: string }): PostSortKey {
  return [post.createdAt.getTime(), post.id];
}

export function matchPostsBefore(table: PostTable, sortKey: PostSortKey | undefined) {
  if (!sortKey) return undefined;
  const [createdAtMs, id] = sortKey;
  const createdAt = new Date(createdAtMs).toISOString();
  return sql`(${table.createdAt}, ${table.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}
