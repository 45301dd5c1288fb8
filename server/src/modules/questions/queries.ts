import { and, desc, eq, exists, getTableColumns, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { questions, questionUpvotes } from '../../db/schema/posts.ts';
import { users } from '../../db/schema/users.ts';
import { serializePost } from '../posts/service.ts';
import { memberSummaryColumns } from '../users/service.ts';

export function selectUpvoteCount({ database }: Context) {
  return database.$count(questionUpvotes, eq(questionUpvotes.questionId, questions.id));
}

/** Returns the questions that match `condition`, most upvoted first, then oldest first. */
export async function listQuestions(context: Context, viewerId: string, condition?: SQL) {
  const { database } = context;
  const upvotes = selectUpvoteCount(context).as('upvotes');
  const viewerUpvote = database
    .select({ id: questionUpvotes.userId })
    .from(questionUpvotes)
    .where(and(eq(questionUpvotes.questionId, questions.id), eq(questionUpvotes.userId, viewerId)));
  const rows = await database
    .select({
      ...getTableColumns(questions),
      author: memberSummaryColumns,
      upvotes,
      isUpvoted: exists(viewerUpvote).mapWith(Boolean),
    })
    .from(questions)
    .leftJoin(users, eq(users.id, questions.userId))
    .where(condition)
    .orderBy(desc(upvotes), questions.createdAt, questions.id);
  return rows.map(serializePost);
}

export async function getQuestion(context: Context, viewerId: string, questionId: string) {
  return getFirstRow(await listQuestions(context, viewerId, eq(questions.id, questionId)));
}

export type QuestionView = Awaited<ReturnType<typeof getQuestion>>;
