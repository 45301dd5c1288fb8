import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { useSocketMessage } from '@/context/RealtimeContext';
import { PERSISTED_QUERY_OPTIONS } from './queryCache';

/** The prefix of every query that a challenge edit, a credit or a new threshold affects. */
const getChallengeDataKey = (eventId: string) => ['event', eventId, 'challenges'];

export function getChallengesQuery(eventId: string) {
  return queryOptions({
    queryKey: [...getChallengeDataKey(eventId), 'list'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/challenges', { path: { eventId }, signal }))
        .items,
    // Attending one of several required sessions sends no message.
    staleTime: 0,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function refetchChallengeData(queryClient: QueryClient, eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getChallengeDataKey(eventId) });
}

export function useChallenges(eventId: string) {
  return useQuery(getChallengesQuery(eventId));
}

export function usePoints(eventId: string) {
  return useQuery({
    queryKey: [...getChallengeDataKey(eventId), 'points'],
    queryFn: ({ signal }) =>
      requestApi('get', '/events/{eventId}/points', { path: { eventId }, signal }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useLeaderboard(eventId: string) {
  return useQuery({
    queryKey: [...getChallengeDataKey(eventId), 'leaderboard'],
    queryFn: ({ signal }) =>
      requestApi('get', '/events/{eventId}/leaderboard', { path: { eventId }, signal }),
  });
}

export function useStaffChallenges(eventId: string) {
  return useQuery({
    queryKey: [...getChallengeDataKey(eventId), 'staff'],
    queryFn: ({ signal }) =>
      requestApi('get', '/events/{eventId}/staff-challenges', { path: { eventId }, signal }),
    staleTime: 0,
  });
}

/** Creates a challenge, or edits the one with `challengeId`. */
export function useSaveChallenge(eventId: string, challengeId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'ChallengeInput'> & { version?: number }) =>
      challengeId
        ? requestApi('patch', '/challenges/{challengeId}', { path: { challengeId }, body })
        : requestApi('post', '/events/{eventId}/challenges', { path: { eventId }, body }),
    onSuccess: () => refetchChallengeData(queryClient, eventId),
    meta: { hasInlineError: true },
  });
}

export function useDeleteChallenge(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (challengeId: string) =>
      requestApi('delete', '/challenges/{challengeId}', { path: { challengeId } }),
    onSuccess: () => refetchChallengeData(queryClient, eventId),
    meta: { hasInlineError: true },
  });
}

export function useChallengeUpdates(): void {
  const queryClient = useQueryClient();
  useSocketMessage('challenge.complete', ({ eventId }) =>
    refetchChallengeData(queryClient, eventId),
  );
  useSocketMessage('challenges.change', ({ eventId }) =>
    refetchChallengeData(queryClient, eventId),
  );
  useSocketMessage('event.update', ({ id }) => refetchChallengeData(queryClient, id));
}
