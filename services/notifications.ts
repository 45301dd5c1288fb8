import {
  focusManager,
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { recordNotificationSeen } from '@/store/notificationHistory';
import { removeById } from '@/utils/collections';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';

type Notification = ApiSchema<'Notification'>;
type Feed = InfiniteData<ApiSchema<'NotificationFeed'>>;

interface ReadReceipt {
  eventId: string;
  /** Omit to mark the whole feed. */
  ids?: string[];
}

const getFeedKey = (eventId: string) => ['event', eventId, 'notifications'];

const listItems = ({ pages }: Feed) => pages.flatMap(({ items }) => items);
const countUnread = (feed: Feed) => listItems(feed).filter(({ readAt }) => !readAt).length;

function selectFeed(feed: Feed) {
  return { items: listItems(feed), unreadCount: feed.pages[0]?.unreadCount ?? 0 };
}

export function useNotificationFeed(eventId: string) {
  return useInfiniteQuery({
    queryKey: getFeedKey(eventId),
    async queryFn({ pageParam, signal }) {
      const query = { eventId, cursor: pageParam || undefined };
      const page = await requestApi('get', '/notifications', { query, signal });
      // A refetch in the background shows the member nothing, so the background task still alerts.
      if (focusManager.isFocused()) page.items.forEach(recordNotificationSeen);
      return page;
    },
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectFeed,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Changes each loaded page's items, and moves the unread count by as much as they changed. */
function mapFeedItems(
  feed: Feed,
  update: (items: Notification[], pageIndex: number) => Notification[],
): Feed {
  const pages = feed.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
  const difference = countUnread({ ...feed, pages }) - countUnread(feed);
  return {
    ...feed,
    pages: pages.map((page) => ({ ...page, unreadCount: page.unreadCount + difference })),
  };
}

export function addFeedItem(queryClient: QueryClient, notification: Notification): void {
  patchQueryData<Feed>(queryClient, getFeedKey(notification.eventId), (feed) => {
    if (listItems(feed).some(({ id }) => id === notification.id)) return feed;
    return mapFeedItems(feed, (items, pageIndex) =>
      pageIndex === 0 ? [notification, ...items] : items,
    );
  });
}

export function updateFeedItem(
  queryClient: QueryClient,
  { id, eventId, payload }: Notification,
): void {
  patchQueryData<Feed>(queryClient, getFeedKey(eventId), (feed) =>
    mapFeedItems(feed, (items) =>
      items.map((item) => (item.id === id ? { ...item, payload } : item)),
    ),
  );
}

export function removeFeedItem(
  queryClient: QueryClient,
  { id, eventId }: Pick<Notification, 'id' | 'eventId'>,
): void {
  patchQueryData<Feed>(queryClient, getFeedKey(eventId), (feed) =>
    mapFeedItems(feed, (items) => removeById(items, [id])),
  );
}

function markFeedRead(feed: Feed, ids: string[] | undefined): Feed {
  const readAt = new Date().toISOString();
  const markedFeed = mapFeedItems(feed, (items) =>
    items.map((item) =>
      !item.readAt && (ids?.includes(item.id) ?? true) ? { ...item, readAt } : item,
    ),
  );
  if (ids) return markedFeed;
  // The server also marks the pages that are not loaded.
  return { ...markedFeed, pages: markedFeed.pages.map((page) => ({ ...page, unreadCount: 0 })) };
}

/** Shows at once, also offline; the request then waits for the network. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'online',
    mutationFn: (body: ReadReceipt) => requestApi('post', '/notification-reads', { body }),
    onMutate: ({ eventId, ids }) =>
      patchQueryData<Feed>(queryClient, getFeedKey(eventId), (feed) => markFeedRead(feed, ids)),
    // A refetch that overtook the request shows the items as unread again.
    onSuccess: (_result, { eventId, ids }) =>
      patchQueryData<Feed>(queryClient, getFeedKey(eventId), (feed) => markFeedRead(feed, ids)),
    meta: { hasInlineError: true },
  }).mutate;
}
