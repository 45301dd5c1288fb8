import { type QueryClient, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { SEARCH_PAGING_OPTIONS } from './paging';
import { patchPagedItems } from './queryCache';

type Attendee = ApiSchema<'Attendee'>;

const getDirectoryKey = (eventId: string) => ['event', eventId, 'attendees'];

function getAttendeeQuery(eventId: string, userId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'attendee', userId],
    queryFn: ({ signal }) =>
      requestApi('get', '/events/{eventId}/attendees/{userId}', {
        path: { eventId, userId },
        signal,
      }),
    staleTime: 0,
  });
}

export function useAttendees(eventId: string, search: string) {
  return useInfiniteQuery({
    queryKey: [...getDirectoryKey(eventId), search],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/events/{eventId}/attendees', {
        path: { eventId },
        query: { search, cursor },
        signal,
      }),
    ...SEARCH_PAGING_OPTIONS,
  });
}

export function useAttendee(eventId: string, userId: string) {
  return useQuery(getAttendeeQuery(eventId, userId));
}

/** Sets one member's connection state in every cached directory page and in his profile. */
export function patchCachedAttendee(
  queryClient: QueryClient,
  eventId: string,
  changes: Pick<Attendee, 'id' | 'connectionStatus' | 'connectionId'>,
): void {
  patchPagedItems<Attendee>(queryClient, getDirectoryKey(eventId), (attendee) =>
    attendee.id === changes.id ? { ...attendee, ...changes } : attendee,
  );
  const attendeeQuery = getAttendeeQuery(eventId, changes.id);
  queryClient.setQueryData(
    attendeeQuery.queryKey,
    (profile) =>
      profile && {
        ...profile,
        ...changes,
        socialLinks: changes.connectionStatus === 'connected' ? profile.socialLinks : undefined,
      },
  );
  // Only the profile's response carries the links.
  void queryClient.invalidateQueries(attendeeQuery);
}
