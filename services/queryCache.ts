import { onlineManager, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { SocketMessages } from '@/api/types';
import { removeById, upsertById } from '@/utils/collections';

type CollectionName = SocketMessages['content.delete']['collection'];

/** Socket messages keep these lists current, so a return to the foreground rarely needs a request. */
export const COLLECTION_QUERY_OPTIONS = { staleTime: 5 * 60_000, meta: { isPersisted: true } };

export function getCollectionKey(eventId: string, collection: CollectionName) {
  return ['event', eventId, collection];
}

/** Updates cached data. A request in flight may predate the change, so it is started again. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const filters = { queryKey, exact: true };
  const state = queryClient.getQueryState(queryKey);
  // A change made offline must not move the time that the offline banner shows.
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data), {
    updatedAt: onlineManager.isOnline() ? undefined : state?.dataUpdatedAt,
  });
  if (state?.fetchStatus === 'fetching') {
    void queryClient.cancelQueries(filters).then(() => queryClient.refetchQueries(filters));
  } else if (state?.isInvalidated) {
    // `setQueryData` marks the data as fresh, but the refetch that was due is still needed.
    void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
  }
}

export function storeCollectionItem<Item extends { id: string; eventId: string }>(
  queryClient: QueryClient,
  collection: CollectionName,
  item: Item,
  compareItems: (left: Item, right: Item) => number,
): void {
  patchQueryData<Item[]>(queryClient, getCollectionKey(item.eventId, collection), (items) =>
    upsertById(items, [item]).sort(compareItems),
  );
}

export function removeCollectionItem(
  queryClient: QueryClient,
  { eventId, collection, id }: SocketMessages['content.delete'],
): void {
  patchQueryData<{ id: string }[]>(queryClient, getCollectionKey(eventId, collection), (items) =>
    removeById(items, [id]),
  );
}

/** A `select` function whose result is null when no item has `id`. */
export function selectById(id: string | undefined) {
  return <Item extends { id: string }>(items: Item[]) =>
    items.find((item) => item.id === id) ?? null;
}
