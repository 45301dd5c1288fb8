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
import { findById, removeById, upsertById } from '@/utils/collections';
import { compareSessions } from '@/utils/schedule';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';
import { compareSpeakers, getSpeakersQuery } from './speakers';

/** Query keys of an event's data start with `['event', eventId]`. */
export function getSessionsQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'sessions'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/sessions', { path: { eventId }, signal })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSessions(eventId: string) {
  return useQuery(getSessionsQuery(eventId));
}

/** The data is null when the session is not in the schedule. */
export function useSession(eventId: string, sessionId: string) {
  return useQuery({
    ...getSessionsQuery(eventId),
    select: (sessions) => findById(sessions, sessionId),
  });
}

export function useStaffSession(sessionId: string) {
  return useQuery({
    queryKey: ['staffSession', sessionId],
    queryFn: ({ signal }) =>
      requestApi('get', '/sessions/{sessionId}', { path: { sessionId }, signal }),
    // An edit form must start from the current version.
    gcTime: 0,
  });
}

export async function refetchSchedule(queryClient: QueryClient, eventId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries(getSessionsQuery(eventId)),
    queryClient.invalidateQueries(getSpeakersQuery(eventId)),
  ]);
}

/** Creates a session, or edits the one with `sessionId`. */
export function useSaveSession(eventId: string, sessionId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'SessionInput'> & { isCancelled?: boolean; version?: number }) =>
      sessionId
        ? requestApi('patch', '/sessions/{sessionId}', { path: { sessionId }, body })
        : requestApi('post', '/events/{eventId}/sessions', { path: { eventId }, body }),
    onSuccess: () => queryClient.invalidateQueries(getSessionsQuery(eventId)),
    meta: { hasInlineError: true },
  });
}

export function useDeleteSession(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId: string) =>
      requestApi('delete', '/sessions/{sessionId}', { path: { sessionId } }),
    onSuccess: () => queryClient.invalidateQueries(getSessionsQuery(eventId)),
    meta: { hasInlineError: true },
  });
}

/** Applies staff's schedule edits to the cached sessions and speakers. */
export function useScheduleUpdates(): void {
  const queryClient = useQueryClient();
  useSocketMessage('schedule.update', ({ eventId, changes }) => {
    if (!changes) return void refetchSchedule(queryClient, eventId);
    patchQueryData(queryClient, getSessionsQuery(eventId).queryKey, (sessions) =>
      removeById(upsertById(sessions, changes.sessions), changes.deletedSessionIds).sort(
        compareSessions,
      ),
    );
    patchQueryData(queryClient, getSpeakersQuery(eventId).queryKey, (speakers) =>
      removeById(upsertById(speakers, changes.speakers), changes.deletedSpeakerIds).sort(
        compareSpeakers,
      ),
    );
  });
}
