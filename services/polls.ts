import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { hasErrorCode } from '@/api/requestError';
import type { ApiBody, ApiSchema, SocketMessages } from '@/api/types';
import { useChannel, useSocketMessage } from '@/context/RealtimeContext';
import { compareStrings, findById, removeById, upsertById } from '@/utils/collections';
import { patchQueryData } from './queryCache';

type Poll = ApiSchema<'Poll'>;
/** A socket message has no `votedOptionIndex`. */
type PollUpdate = SocketMessages['poll.update'] & Partial<Poll>;
type PollParent = Pick<Poll, 'eventId' | 'sessionId'>;

function getSessionPollsQuery({ eventId, sessionId }: PollParent) {
  return queryOptions({
    queryKey: ['event', eventId, 'sessionPolls', sessionId],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/sessions/{sessionId}/polls', { path: { sessionId }, signal }))
        .items,
  });
}

function getEventPollsQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'polls'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/polls', { path: { eventId }, signal })).items,
    staleTime: 0,
  });
}

/** Live polls first, then drafts, then closed ones; within each, in the order they were written. */
function sortPolls(polls: Poll[]): Poll[] {
  const getRank = ({ status }: Poll) => ['live', 'draft', 'closed'].indexOf(status);
  return [...polls].sort(
    (left, right) =>
      getRank(left) - getRank(right) || compareStrings(left.createdAt, right.createdAt),
  );
}

/** Snapshots and responses can arrive out of order, so the higher revision stands. */
function mergePoll(cached: Poll | undefined, update: PollUpdate): Poll {
  const [older, newer] =
    cached && cached.revision > update.revision ? [update, cached] : [cached, update];
  return {
    ...newer,
    voteCounts: newer.voteCounts ?? older?.voteCounts ?? null,
    votedOptionIndex: update.votedOptionIndex ?? cached?.votedOptionIndex ?? null,
  };
}

function patchPolls(
  queryClient: QueryClient,
  parent: PollParent,
  update: (polls: Poll[]) => Poll[],
) {
  patchQueryData(queryClient, getSessionPollsQuery(parent).queryKey, update);
  patchQueryData(queryClient, getEventPollsQuery(parent.eventId).queryKey, update);
}

function storePoll(queryClient: QueryClient, update: PollUpdate): void {
  patchPolls(queryClient, update, (polls) => {
    const cached = polls.find(({ id }) => id === update.id);
    return upsertById(polls, [mergePoll(cached, update)]);
  });
}

/** A session's polls, kept current over the socket while mounted. */
export function useLivePolls(parent: PollParent) {
  const queryClient = useQueryClient();
  const query = useQuery({ ...getSessionPollsQuery(parent), select: sortPolls });
  useChannel({ type: 'session', id: parent.sessionId }, () => void query.refetch());
  useSocketMessage('poll.update', (poll) => {
    if (poll.sessionId === parent.sessionId) storePoll(queryClient, poll);
  });
  useSocketMessage('poll.delete', ({ id, sessionId }) => {
    if (sessionId !== parent.sessionId) return;
    patchPolls(queryClient, parent, (polls) => removeById(polls, [id]));
  });
  return query;
}

export function useEventPolls(eventId: string) {
  return useQuery({ ...getEventPollsQuery(eventId), select: sortPolls });
}

/** For staff. The data is null when the event has no such poll. */
export function usePoll(eventId: string, pollId: string | undefined) {
  return useQuery({
    ...getEventPollsQuery(eventId),
    select: (polls) => findById(polls, pollId),
  });
}

export function useCastVote(poll: Poll) {
  const queryClient = useQueryClient();
  return useMutation({
    // A shared scope sends a changed vote after the one that it replaces.
    scope: { id: `vote-${poll.id}` },
    mutationFn: (optionIndex: number) =>
      requestApi('put', '/polls/{pollId}/vote', {
        path: { pollId: poll.id },
        body: { optionIndex },
      }),
    onSuccess: (votedPoll) => storePoll(queryClient, votedPoll),
    onError(error) {
      // After a timeout the vote may have been stored, and after a refusal the poll has changed.
      if (hasErrorCode(error, 'network_error')) return;
      void queryClient.invalidateQueries(getSessionPollsQuery(poll));
    },
  });
}

export function useSetPollStatus(pollId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status: Poll['status']) =>
      requestApi('patch', '/polls/{pollId}', { path: { pollId }, body: { status } }),
    onSuccess: (poll) => storePoll(queryClient, poll),
  });
}

/** Creates a poll in `sessionId`, or edits the one with `pollId`. */
export function useSavePoll(pollId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      sessionId,
      ...body
    }: ApiSchema<'PollInput'> & ApiBody<'updatePoll'> & { sessionId: string }) =>
      pollId
        ? requestApi('patch', '/polls/{pollId}', { path: { pollId }, body })
        : requestApi('post', '/sessions/{sessionId}/polls', { path: { sessionId }, body }),
    onSuccess: (poll) => storePoll(queryClient, poll),
    meta: { hasInlineError: true },
  });
}

export function useDeletePoll() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id: pollId }: Poll) =>
      requestApi('delete', '/polls/{pollId}', { path: { pollId } }),
    onSuccess: (_result, poll) =>
      patchPolls(queryClient, poll, (polls) => removeById(polls, [poll.id])),
    meta: { hasInlineError: true },
  });
}
