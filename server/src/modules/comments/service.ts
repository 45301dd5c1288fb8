import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import type { ContentPage } from '../../db/schema/pages.ts';
import { comments, reports } from '../../db/schema/posts.ts';
import { users } from '../../db/schema/users.ts';
import { createPage } from '../../http/pagination.ts';
import type { Account } from '../auth/accounts.ts';
import { resolveReports } from '../moderation/service.ts';
import type { PostInput, PostSortKey } from '../posts/schemas.ts';
import {
  getPostSortKey,
  matchPostsBefore,
  matchVisiblePosts,
  postRateLimit,
  serializePost,
} from '../posts/service.ts';
import { memberSummaryColumns } from '../users/service.ts';

const COMMENT_PAGE_SIZE = 50;

async function listComments({ database }: Context, condition: SQL | undefined) {
  const rows = await database
    .select({ ...getTableColumns(comments), author: memberSummaryColumns })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.userId))
    .where(condition)
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(COMMENT_PAGE_SIZE + 1);
  return rows.map(serializePost);
}

export async function listVisibleComments(
  context: Context,
  account: Account,
  pageId: string,
  cursor: PostSortKey | undefined,
) {
  const condition = and(
    eq(comments.pageId, pageId),
    matchVisiblePosts(context, comments, account),
    matchPostsBefore(comments, cursor),
  );
  return createPage(await listComments(context, condition), COMMENT_PAGE_SIZE, getPostSortKey);
}

export async function createComment(
  context: Context,
  userId: string,
  { id: pageId, eventId }: ContentPage,
  input: PostInput,
) {
  await postRateLimit.countRequest(context, userId);
  const [created] = await context.database
    .insert(comments)
    .values({ ...input, pageId, eventId, userId, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .returning({ id: comments.id });
  const hasSameKey = sql`${comments.idempotencyKey} = ${input.idempotencyKey}`;
  const condition = created
    ? eq(comments.id, created.id)
    : and(eq(comments.pageId, pageId), eq(comments.userId, userId), hasSameKey);
  return getFirstRow(await listComments(context, condition));
}

export function setCommentHidden(context: Context, commentId: string, hidden: boolean) {
  return runTransaction(context, async (context) => {
    const isComment = eq(comments.id, commentId);
    await context.database.update(comments).set({ hidden }).where(isComment);
    if (hidden) await resolveReports(context, eq(reports.commentId, commentId));
    return getFirstRow(await listComments(context, isComment));
  });
}

export async function deleteComment({ database }: Context, commentId: string): Promise<void> {
  await database.delete(comments).where(eq(comments.id, commentId));
}
