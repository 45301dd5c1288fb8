import { useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { compareStrings } from '@/utils/collections';
import { defineEventCollection } from './eventCollection';

type Announcement = ApiSchema<'Announcement'>;

function compareAnnouncements(left: Announcement, right: Announcement): number {
  return compareStrings(right.sentAt, left.sentAt);
}

const announcementCollection = defineEventCollection<Announcement, ApiSchema<'AnnouncementInput'>>({
  name: 'announcements',
  compareItems: compareAnnouncements,
  listItems: (eventId, signal) =>
    requestApi('get', '/events/{eventId}/announcements', { path: { eventId }, signal }),
  createItem: (eventId, body) =>
    requestApi('post', '/events/{eventId}/announcements', { path: { eventId }, body }),
  updateItem: (announcementId, body) =>
    requestApi('patch', '/announcements/{announcementId}', { path: { announcementId }, body }),
  deleteItem: (announcementId) =>
    requestApi('delete', '/announcements/{announcementId}', { path: { announcementId } }),
});

export const {
  storeItem: storeAnnouncement,
  useItems: useAnnouncements,
  useItem: useAnnouncement,
  useSaveItem: useSaveAnnouncement,
  useDeleteItem: useRetractAnnouncement,
} = announcementCollection;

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
