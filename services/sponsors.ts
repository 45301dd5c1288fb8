import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import { compareStrings } from '@/utils/collections';
import {
  COLLECTION_QUERY_OPTIONS,
  getCollectionKey,
  removeCollectionItem,
  selectById,
  storeCollectionItem,
} from './queryCache';

type Sponsor = ApiSchema<'Sponsor'>;

const TIER_ORDER = Object.keys(SPONSOR_TIER_LABELS);

function compareSponsors(left: Sponsor, right: Sponsor): number {
  return (
    TIER_ORDER.indexOf(left.tier) - TIER_ORDER.indexOf(right.tier) ||
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase())
  );
}

export function storeSponsor(queryClient: QueryClient, sponsor: Sponsor): void {
  storeCollectionItem(queryClient, 'sponsors', sponsor, compareSponsors);
}

function getSponsorsQuery(eventId: string) {
  return queryOptions({
    ...COLLECTION_QUERY_OPTIONS,
    queryKey: getCollectionKey(eventId, 'sponsors'),
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/sponsors', { path: { eventId }, signal })).items,
  });
}

export function useSponsors(eventId: string) {
  return useQuery(getSponsorsQuery(eventId));
}

export function useSponsor(eventId: string, sponsorId: string | undefined) {
  return useQuery({ ...getSponsorsQuery(eventId), select: selectById(sponsorId)<Sponsor> });
}

/** Creates a sponsor, or edits the one with `sponsorId`. */
export function useSaveSponsor(eventId: string, sponsorId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'SponsorInput'> & { version?: number }) =>
      sponsorId
        ? requestApi('patch', '/sponsors/{sponsorId}', { path: { sponsorId }, body })
        : requestApi('post', '/events/{eventId}/sponsors', { path: { eventId }, body }),
    onSuccess: (sponsor) => storeSponsor(queryClient, sponsor),
    meta: { hasInlineError: true },
  });
}

export function useDeleteSponsor(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sponsorId: string) =>
      requestApi('delete', '/sponsors/{sponsorId}', { path: { sponsorId } }),
    onSuccess: (_result, id) =>
      removeCollectionItem(queryClient, { collection: 'sponsors', eventId, id }),
    meta: { hasInlineError: true },
  });
}
