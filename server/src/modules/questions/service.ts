import { and, eq, ne, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import { type Question, questions, questionUpvotes, reports } from '../../db/schema/posts.ts';
import type { Session } from '../../db/schema/schedule.ts';
import { ApiError } from '../../http/errors.ts';
import type { Account } from '../auth/accounts.ts';
import { resolveReports } from '../moderation/service.ts';
import type { PostInput } from '../posts/schemas.ts';
import { matchVisiblePosts, postRateLimit } from '../posts/service.ts';
import {
  broadcastNewQuestion,
  broadcastQuestionDeletion,
  broadcastQuestionStatus,
  upvoteSnapshots,
} from './broadcasts.ts';
import { getQuestion, listQuestions } from './queries.ts';
import { MAX_QUESTIONS_PER_SESSION } from './schemas.ts';

const nextRevision = sql`${questions.revision} + 1`;

export function listVisibleQuestions(context: Context, account: Account, sessionId: string) {
  const isVisible = matchVisiblePosts(context, questions, account);
  return listQuestions(
    context,
    account.user.id,
    and(eq(questions.sessionId, sessionId), isVisible),
  );
}

export async function createQuestion(
  context: Context,
  userId: string,
  { id: sessionId, eventId }: Session,
  input: PostInput,
) {
  await postRateLimit.countRequest(context, userId);
  return runTransaction(context, async (context) => {
    const { database, clock } = context;
    const isInSession = eq(questions.sessionId, sessionId);
    const [created] = await database
      .insert(questions)
      .values({ ...input, sessionId, eventId, userId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: questions.id });
    if (!created) {
      const hasSameKey = sql`${questions.idempotencyKey} = ${input.idempotencyKey}`;
      const isRepeated = and(isInSession, eq(questions.userId, userId), hasSameKey);
      return getFirstRow(await listQuestions(context, userId, isRepeated));
    }
    if ((await database.$count(questions, isInSession)) > MAX_QUESTIONS_PER_SESSION) {
      throw new ApiError(
        'list_limit_reached',
        `session ${sessionId} has reached the limit of ${MAX_QUESTIONS_PER_SESSION} questions`,
      );
    }
    const question = await getQuestion(context, userId, created.id);
    await broadcastNewQuestion(context, question);
    return question;
  });
}

export function setQuestionStatus(
  context: Context,
  staffId: string,
  questionId: string,
  status: Question['status'],
) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const isQuestion = eq(questions.id, questionId);
    const previous = getFirstRow(
      await database.select().from(questions).where(isQuestion).for('no key update'),
    );
    await database.update(questions).set({ status, revision: nextRevision }).where(isQuestion);
    const question = await getQuestion(context, staffId, questionId);
    if (status === 'hidden') await resolveReports(context, eq(reports.questionId, questionId));
    else if (previous.status === 'hidden') await broadcastNewQuestion(context, question);
    broadcastQuestionStatus(context, question);
    return question;
  });
}

export function setUpvote(
  context: Context,
  userId: string,
  questionId: string,
  isUpvoted: boolean,
) {
  return runTransaction(context, async (context) => {
    const { database } = context;
    // The update locks the question, so that revisions are in commit order.
    const question = getFirstRow(
      await database
        .update(questions)
        .set({ revision: nextRevision })
        .where(and(eq(questions.id, questionId), ne(questions.status, 'hidden')))
        .returning(),
    );
    if (isUpvoted) {
      await database.insert(questionUpvotes).values({ questionId, userId }).onConflictDoNothing();
    } else {
      await database
        .delete(questionUpvotes)
        .where(and(eq(questionUpvotes.questionId, questionId), eq(questionUpvotes.userId, userId)));
    }
    upvoteSnapshots.markChanged(context, question);
    return getQuestion(context, userId, questionId);
  });
}

export async function deleteQuestion(context: Context, question: Question): Promise<void> {
  await context.database.delete(questions).where(eq(questions.id, question.id));
  broadcastQuestionDeletion(context, question);
}
