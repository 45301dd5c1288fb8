import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { compareIgnoringCase, findById } from '@/utils/collections';
import { PERSISTED_QUERY_OPTIONS } from './queryCache';

type Speaker = ApiSchema<'Speaker'>;

export function compareSpeakers(left: Speaker, right: Speaker): number {
  return (
    Number(right.featured) - Number(left.featured) || compareIgnoringCase(left.name, right.name)
  );
}

export function getSpeakersQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'speakers'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/speakers', { path: { eventId }, signal })).items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSpeakers(eventId: string) {
  return useQuery(getSpeakersQuery(eventId));
}

/** The data is null when the event has no such speaker. */
export function useSpeaker(eventId: string, speakerId: string | undefined) {
  return useQuery({
    ...getSpeakersQuery(eventId),
    select: (speakers) => findById(speakers, speakerId),
  });
}

/** Speaker names by id. Empty until the speakers have loaded. */
export function useSpeakerNames(eventId: string): Map<string, string> {
  const speakers = useSpeakers(eventId).data;
  return useMemo(() => new Map(speakers?.map(({ id, name }) => [id, name])), [speakers]);
}

/** Creates a speaker, or edits the one with `speakerId`. */
export function useSaveSpeaker(eventId: string, speakerId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'SpeakerInput'> & { version?: number }) =>
      speakerId
        ? requestApi('patch', '/speakers/{speakerId}', { path: { speakerId }, body })
        : requestApi('post', '/events/{eventId}/speakers', { path: { eventId }, body }),
    onSuccess: () => queryClient.invalidateQueries(getSpeakersQuery(eventId)),
    meta: { hasInlineError: true },
  });
}

export function useDeleteSpeaker(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (speakerId: string) =>
      requestApi('delete', '/speakers/{speakerId}', { path: { speakerId } }),
    onSuccess: () => queryClient.invalidateQueries(getSpeakersQuery(eventId)),
    meta: { hasInlineError: true },
  });
}
