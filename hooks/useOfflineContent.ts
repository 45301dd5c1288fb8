import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAdapters } from '@/adapters/registry';
import { getApiUrl, getAuthorizationHeaders } from '@/api/client';
import { useAnnouncements } from '@/services/announcements';
import { useDocuments } from '@/services/documents';
import { useEvent, useEvents } from '@/services/events';
import { getOfflineImageQuery } from '@/services/files';
import { useNotificationFeed } from '@/services/notifications';
import { usePages } from '@/services/pages';
import { useProfile } from '@/services/profile';
import { useSpeakers } from '@/services/speakers';
import { useSponsors } from '@/services/sponsors';
import { getThumbnailUrl } from '@/utils/files';
import { useIsOnline } from './useIsOnline';

/** Bounds what a large event downloads unasked. Other images are cached when they are first shown. */
const MAX_THUMBNAIL_COUNT = 100;
const MAX_ANNOUNCEMENT_IMAGE_COUNT = 5;

const listPresent = (urls: (string | null | undefined)[]) => urls.flatMap((url) => url ?? []);

/** Loads an event's content ahead of use, so that screens never opened also work offline. */
export function useOfflineContent(eventId: string): void {
  const isOnline = useIsOnline();
  const profile = useProfile().data;
  const event = useEvent(eventId).data;
  const speakers = useSpeakers(eventId).data ?? [];
  const sponsors = useSponsors(eventId).data ?? [];
  const announcements = useAnnouncements(eventId).data ?? [];
  const pages = usePages(eventId).data ?? [];
  useDocuments(eventId);
  useNotificationFeed(eventId);

  const mapUrls = listPresent(
    pages.map(({ kind, imageUrl }) => (kind === 'map' ? imageUrl : null)),
  );
  useQueries({ queries: [...new Set(mapUrls)].map(getOfflineImageQuery) });

  const thumbnailUrls = listPresent([
    profile?.photoUrl,
    ...sponsors.map(({ logoUrl }) => logoUrl),
    ...speakers.map(({ photoUrl }) => photoUrl),
  ]);
  const imageUrlList = [
    ...listPresent([event?.bannerUrl]),
    ...listPresent(announcements.map(({ imageUrl }) => imageUrl)).slice(
      0,
      MAX_ANNOUNCEMENT_IMAGE_COUNT,
    ),
    ...thumbnailUrls.slice(0, MAX_THUMBNAIL_COUNT).map(getThumbnailUrl),
  ].join(' ');
  useEffect(() => {
    if (!isOnline || imageUrlList === '') return;
    void getAdapters().fileStore.prefetchImages(
      imageUrlList.split(' ').map(getApiUrl),
      getAuthorizationHeaders(),
    );
  }, [isOnline, imageUrlList]);
}

/** Drops the cached data of events that were deleted, or that the member was removed from. */
export function useEventCacheCleanup(): void {
  const queryClient = useQueryClient();
  const events = useEvents().data;
  useEffect(() => {
    if (!events) return;
    queryClient.removeQueries({
      queryKey: ['event'],
      predicate: (query) =>
        query.getObserversCount() === 0 && !events.some(({ id }) => id === query.queryKey[1]),
    });
  }, [queryClient, events]);
}
