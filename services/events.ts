import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { useRealtimeClient, useSocketMessage } from '@/context/RealtimeContext';
import { findById, removeById, upsertById } from '@/utils/collections';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';

type Event = ApiSchema<'Event'>;

export const eventsQuery = queryOptions({
  queryKey: ['events'],
  queryFn: async ({ signal }) => (await requestApi('get', '/events', { signal })).items,
  ...PERSISTED_QUERY_OPTIONS,
});

function updateCachedEvents(queryClient: QueryClient, update: (events: Event[]) => Event[]) {
  patchQueryData(queryClient, eventsQuery.queryKey, update);
}

function patchCachedEvent(queryClient: QueryClient, eventId: string, changes: Partial<Event>) {
  updateCachedEvents(queryClient, (events) =>
    events.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
  );
}

function storeEvent(queryClient: QueryClient, event: Event) {
  updateCachedEvents(queryClient, (events) => upsertById(events, [event]));
}

export function useEvents() {
  return useQuery(eventsQuery);
}

/** The data is null when the event was deleted or the member was removed from it. */
export function useEvent(eventId: string | undefined) {
  return useQuery({
    ...eventsQuery,
    select: (events) => findById(events, eventId),
  });
}

export function useJoinEvent() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body: ApiSchema<'RegistrationInput'>) {
      const { eventId } = await requestApi('post', '/registrations', { body });
      return requestApi('get', '/events/{eventId}', { path: { eventId } });
    },
    onSuccess: (event) => storeEvent(queryClient, event),
    meta: { hasInlineError: true },
  });
}

export function useChangeAttendanceMode(registrationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (attendanceMode: ApiSchema<'AttendanceMode'>) =>
      requestApi('patch', '/registrations/{registrationId}', {
        path: { registrationId },
        body: { attendanceMode },
      }),
    onSuccess: (registration) =>
      patchCachedEvent(queryClient, registration.eventId, { registration }),
  });
}

/** Creates an event, or edits the one with `eventId`. */
export function useSaveEvent(eventId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'EventInput'> & { version?: number }) =>
      eventId
        ? requestApi('patch', '/events/{eventId}', { path: { eventId }, body })
        : requestApi('post', '/events', { body }),
    onSuccess: (event) => storeEvent(queryClient, event),
    meta: { hasInlineError: true },
  });
}

export function useRotateEventCode(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestApi('post', '/events/{eventId}/code-rotations', { path: { eventId } }),
    onSuccess: (event) => storeEvent(queryClient, event),
  });
}

export function useDeleteEvent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (eventId: string) =>
      requestApi('delete', '/events/{eventId}', { path: { eventId } }),
    onSuccess: (_result, eventId) =>
      updateCachedEvents(queryClient, (events) => removeById(events, [eventId])),
    meta: { hasInlineError: true },
  });
}

/** Joins the channel of each of the member's events, and applies their messages to the cache. */
export function useEventUpdates(): void {
  const queryClient = useQueryClient();
  const client = useRealtimeClient();
  // The attendance mode decides a channel's rooms, so a change of mode joins again.
  const membershipKeys = useEvents()
    .data?.map(({ id, registration }) => `${id}/${registration?.attendanceMode}`)
    .join();

  useEffect(() => {
    const unsubscribers = queryClient
      .getQueryData(eventsQuery.queryKey)
      ?.map(({ id }) => client.subscribe({ channel: { type: 'event', id } }));
    return () => unsubscribers?.forEach((unsubscribe) => unsubscribe());
  }, [client, queryClient, membershipKeys]);

  useSocketMessage('event.update', (event) => patchCachedEvent(queryClient, event.id, event));
  useSocketMessage('event.delete', ({ id }) =>
    updateCachedEvents(queryClient, (events) => removeById(events, [id])),
  );
  useSocketMessage('registration.update', (registration) =>
    patchCachedEvent(queryClient, registration.eventId, { registration }),
  );
}
