import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import { compareIgnoringCase } from '@/utils/collections';
import { defineEventCollection } from './eventCollection';

type Sponsor = ApiSchema<'Sponsor'>;

const TIER_ORDER = Object.keys(SPONSOR_TIER_LABELS);

function compareSponsors(left: Sponsor, right: Sponsor): number {
  return (
    TIER_ORDER.indexOf(left.tier) - TIER_ORDER.indexOf(right.tier) ||
    compareIgnoringCase(left.name, right.name)
  );
}

const sponsorCollection = defineEventCollection<Sponsor, ApiSchema<'SponsorInput'>>({
  name: 'sponsors',
  compareItems: compareSponsors,
  listItems: (eventId, signal) =>
    requestApi('get', '/events/{eventId}/sponsors', { path: { eventId }, signal }),
  createItem: (eventId, body) =>
    requestApi('post', '/events/{eventId}/sponsors', { path: { eventId }, body }),
  updateItem: (sponsorId, body) =>
    requestApi('patch', '/sponsors/{sponsorId}', { path: { sponsorId }, body }),
  deleteItem: (sponsorId) => requestApi('delete', '/sponsors/{sponsorId}', { path: { sponsorId } }),
});

export const {
  storeItem: storeSponsor,
  useItems: useSponsors,
  useItem: useSponsor,
  useSaveItem: useSaveSponsor,
  useDeleteItem: useDeleteSponsor,
} = sponsorCollection;
