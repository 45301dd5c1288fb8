import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { compareStrings } from '@/utils/collections';
import {
  COLLECTION_QUERY_OPTIONS,
  getCollectionKey,
  removeCollectionItem,
  selectById,
  storeCollectionItem,
} from './queryCache';

type Announcement = ApiSchema<'Announcement'>;

function compareAnnouncements(left: Announcement, right: Announcement): number {
  return compareStrings(right.sentAt, left.sentAt);
}

export function storeAnnouncement(queryClient: QueryClient, announcement: Announcement): void {
  // A socket message has no recipient count, and must not erase the one that staff have.
  const cachedItems = queryClient.getQueryData(
    getAnnouncementsQuery(announcement.eventId).queryKey,
  );
  const cachedItem = cachedItems?.find(({ id }) => id === announcement.id);
  storeCollectionItem(
    queryClient,
    'announcements',
    { ...cachedItem, ...announcement },
    compareAnnouncements,
  );
}

function getAnnouncementsQuery(eventId: string) {
  return queryOptions({
    ...COLLECTION_QUERY_OPTIONS,
    queryKey: getCollectionKey(eventId, 'announcements'),
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/announcements', { path: { eventId }, signal }))
        .items,
  });
}

export function useAnnouncements(eventId: string) {
  return useQuery(getAnnouncementsQuery(eventId));
}

export function useAnnouncement(eventId: string, announcementId: string | undefined) {
  return useQuery({
    ...getAnnouncementsQuery(eventId),
    select: selectById(announcementId)<Announcement>,
  });
}

/** Sends an announcement, or corrects the one with `announcementId`. */
export function useSaveAnnouncement(eventId: string, announcementId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'AnnouncementInput'> & { version?: number }) =>
      announcementId
        ? requestApi('patch', '/announcements/{announcementId}', { path: { announcementId }, body })
        : requestApi('post', '/events/{eventId}/announcements', { path: { eventId }, body }),
    onSuccess: (announcement) => storeAnnouncement(queryClient, announcement),
    meta: { hasInlineError: true },
  });
}

export function useRetractAnnouncement(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (announcementId: string) =>
      requestApi('delete', '/announcements/{announcementId}', { path: { announcementId } }),
    onSuccess: (_result, id) =>
      removeCollectionItem(queryClient, { collection: 'announcements', eventId, id }),
    meta: { hasInlineError: true },
  });
}

/** Stays idle while a session audience has no session. */
export function useRecipientCount(
  eventId: string,
  targetType: ApiSchema<'AnnouncementTargetType'>,
  sessionId: string,
) {
  const query = { targetType, targetId: targetType === 'session' ? sessionId : undefined };
  return useQuery({
    queryKey: ['event', eventId, 'recipientCount', query],
    queryFn: async ({ signal }) =>
      (
        await requestApi('get', '/events/{eventId}/announcement-audience', {
          path: { eventId },
          query,
          signal,
        })
      ).recipientCount,
    enabled: query.targetId !== '',
    gcTime: 0,
  });
}
