import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { useChannel, useSocketMessage } from '@/context/RealtimeContext';
import { compareStrings, removeById } from '@/utils/collections';
import { getPostsQueryKey } from './posts';
import { patchQueryData } from './queryCache';

type Question = ApiSchema<'Question'>;
type SessionReference = Pick<ApiSchema<'Session'>, 'id' | 'eventId'>;

const STATUS_RANKS = { open: 0, answered: 1, hidden: 2 };

function getQuestionsQuery({ id: sessionId, eventId }: SessionReference) {
  return queryOptions({
    queryKey: [...getPostsQueryKey(eventId), 'questions', sessionId],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/sessions/{sessionId}/questions', { path: { sessionId }, signal }))
        .items,
  });
}

/** Open questions first, then answered, then hidden; within each, by upvotes and then by age. */
function sortQuestions(questions: Question[]): Question[] {
  return [...questions].sort(
    (left, right) =>
      STATUS_RANKS[left.status] - STATUS_RANKS[right.status] ||
      right.upvotes - left.upvotes ||
      compareStrings(left.createdAt, right.createdAt),
  );
}

/** Snapshots and responses can arrive out of order, so an older revision is ignored. */
function mergeStates(questions: Question[], states: ApiSchema<'QuestionState'>[]): Question[] {
  const statesById = new Map(states.map((state) => [state.id, state]));
  return questions.map((question) => {
    const state = statesById.get(question.id);
    return state && state.revision >= question.revision ? { ...question, ...state } : question;
  });
}

function addQuestion(questions: Question[], question: Question): Question[] {
  return questions.some(({ id }) => id === question.id) ? questions : [...questions, question];
}

/** Sets the member's own upvote, and adjusts the count if that changes it. */
function applyUpvote(questions: Question[], id: string, isUpvoted: boolean): Question[] {
  return questions.map((question) =>
    question.id === id && question.isUpvoted !== isUpvoted
      ? { ...question, isUpvoted, upvotes: question.upvotes + (isUpvoted ? 1 : -1) }
      : question,
  );
}

function usePatchQuestions(session: SessionReference) {
  const queryClient = useQueryClient();
  return (update: (questions: Question[]) => Question[]) =>
    patchQueryData(queryClient, getQuestionsQuery(session).queryKey, update);
}

/** A session's questions, kept current over the socket while mounted. */
export function useLiveQuestions(session: SessionReference) {
  const query = useQuery({ ...getQuestionsQuery(session), select: sortQuestions });
  const patchQuestions = usePatchQuestions(session);
  useChannel({ type: 'session', id: session.id }, () => void query.refetch());
  useSocketMessage('question.new', (question) => {
    if (question.sessionId !== session.id) return;
    patchQuestions((questions) => addQuestion(questions, { ...question, isUpvoted: false }));
  });
  useSocketMessage('question.update', ({ sessionId, items }) => {
    if (sessionId === session.id) patchQuestions((questions) => mergeStates(questions, items));
  });
  useSocketMessage('question.delete', ({ sessionId, id }) => {
    if (sessionId === session.id) patchQuestions((questions) => removeById(questions, [id]));
  });
  return query;
}

export function useAskQuestion(session: SessionReference) {
  const patchQuestions = usePatchQuestions(session);
  return useMutation({
    mutationFn: (body: ApiSchema<'QuestionInput'>) =>
      requestApi('post', '/sessions/{sessionId}/questions', {
        path: { sessionId: session.id },
        body,
      }),
    onSuccess: (question) => patchQuestions((questions) => addQuestion(questions, question)),
    meta: { hasInlineError: true },
  });
}

/** Adds or withdraws the member's upvote, and shows the result at once. */
export function useToggleUpvote(session: SessionReference) {
  const queryClient = useQueryClient();
  const patchQuestions = usePatchQuestions(session);
  return useMutation({
    // A shared scope sends quick taps in order.
    scope: { id: 'upvote' },
    mutationFn: ({ id: questionId, isUpvoted }: Question) =>
      requestApi(isUpvoted ? 'delete' : 'put', '/questions/{questionId}/upvote', {
        path: { questionId },
      }),
    onMutate: ({ id, isUpvoted }) => patchQuestions((items) => applyUpvote(items, id, !isUpvoted)),
    onSuccess: (question) => patchQuestions((items) => mergeStates(items, [question])),
    onError(_error, { id, isUpvoted }) {
      patchQuestions((items) => applyUpvote(items, id, isUpvoted));
      // After a timeout the upvote may have been stored.
      void queryClient.invalidateQueries(getQuestionsQuery(session));
    },
  });
}
