import { and, ne } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../db/queries.ts';
import { type Question, questions } from '../../db/schema/posts.ts';
import { broadcastMessage } from '../../realtime/messages.ts';
import { rooms } from '../../realtime/rooms.ts';
import { defineSnapshotStream } from '../../realtime/snapshots.ts';
import { listBlockerIds } from '../blocks/service.ts';
import { type QuestionView, selectUpvoteCount } from './queries.ts';
import { questionDeleteMessage, questionNewMessage, questionUpdateMessage } from './schemas.ts';

export const upvoteSnapshots = defineSnapshotStream(
  'upvotes.changed',
  async (context, sessionId, questionIds) => {
    const { id, status, revision } = questions;
    const items = await context.database
      .select({ id, status, revision, upvotes: selectUpvoteCount(context) })
      .from(questions)
      .where(and(matchAnyId(id, questionIds), ne(status, 'hidden')));
    if (items.length === 0) return;
    context.socketServer.local
      .to(rooms.session(sessionId))
      .emit(questionUpdateMessage.name, questionUpdateMessage.schema.parse({ sessionId, items }));
  },
);

function broadcastToViewers(
  context: Context,
  sessionId: string,
  excludedRoomNames: string[],
  messageName: string,
  payload: unknown,
): void {
  const viewers = context.socketServer.to(rooms.session(sessionId)).except(excludedRoomNames);
  context.runAfterCommit(() => viewers.emit(messageName, payload));
}

/** Sends a question's text to the session's viewers, except those who blocked its author. */
export async function broadcastNewQuestion(context: Context, question: QuestionView) {
  const blockerIds = question.userId ? await listBlockerIds(context, question.userId) : [];
  const { name, schema } = questionNewMessage;
  const blockerRoomNames = blockerIds.map(rooms.user);
  broadcastToViewers(context, question.sessionId, blockerRoomNames, name, schema.parse(question));
}

export function broadcastQuestionStatus(context: Context, question: QuestionView): void {
  const { id, sessionId, userId, status } = question;
  const update = { sessionId, items: [question] };
  if (status !== 'hidden') {
    return broadcastMessage(context, questionUpdateMessage, rooms.session(sessionId), update);
  }
  const readerRoomNames = [rooms.sessionStaff(sessionId), ...(userId ? [rooms.user(userId)] : [])];
  broadcastMessage(context, questionUpdateMessage, readerRoomNames, update);
  broadcastToViewers(context, sessionId, readerRoomNames, questionDeleteMessage.name, {
    id,
    sessionId,
  });
}

export function broadcastQuestionDeletion(context: Context, question: Question): void {
  broadcastMessage(context, questionDeleteMessage, rooms.session(question.sessionId), question);
}
