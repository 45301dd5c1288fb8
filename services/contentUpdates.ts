import { useQueryClient } from '@tanstack/react-query';
import { getAdapters } from '@/adapters/registry';
import { useSocketMessage } from '@/context/RealtimeContext';
import { convertToNotification } from '@/utils/notifications';
import { storeAnnouncement } from './announcements';
import { storeDocument } from './documents';
import { removeCollectionItem } from './eventCollection';
import { removeFeedItem, updateFeedItem } from './notifications';
import { storePage } from './pages';
import { storeSponsor } from './sponsors';

/** Applies staff's edits to the cached sponsors, pages, documents and announcements. */
export function useContentUpdates(): void {
  const queryClient = useQueryClient();
  useSocketMessage('sponsor.update', (sponsor) => storeSponsor(queryClient, sponsor));
  useSocketMessage('page.update', (page) => storePage(queryClient, page));
  useSocketMessage('document.update', (document) => storeDocument(queryClient, document));
  useSocketMessage('announcement', (announcement) => storeAnnouncement(queryClient, announcement));
  useSocketMessage('announcement.update', (announcement) => {
    storeAnnouncement(queryClient, announcement);
    updateFeedItem(queryClient, convertToNotification(announcement));
  });
  useSocketMessage('content.delete', (deletion) => {
    removeCollectionItem(queryClient, deletion);
    if (deletion.collection !== 'announcements') return;
    removeFeedItem(queryClient, deletion);
    void getAdapters().localNotifier.cancel(deletion.id);
  });
}
