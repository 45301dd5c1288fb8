import {
  type DataTag,
  type InfiniteData,
  onlineManager,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/** Keeps a query on the device for offline use. Garbage collection would delete the stored copy. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

/**
 * Applies `update` to cached data now, and again after a fetch in flight, whose response may
 * predate it. Restarting that fetch instead would starve it under a stream of messages.
 * `update` must be idempotent.
 */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error> | string[],
  update: (data: Data) => Data,
): void {
  const filters = { queryKey: queryKey as QueryKey, exact: true };

  function applyUpdate() {
    const state = queryClient.getQueryState(filters.queryKey);
    // A change made offline must not move the time that the offline banner shows.
    queryClient.setQueryData<Data>(filters.queryKey, (data) => data && update(data), {
      updatedAt: onlineManager.isOnline() ? undefined : state?.dataUpdatedAt,
    });
    // `setQueryData` marks the data as fresh, but a refetch that was due is still needed.
    if (state?.isInvalidated) {
      void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
    }
  }

  applyUpdate();
  if (queryClient.isFetching(filters) > 0) {
    void queryClient.refetchQueries(filters, { cancelRefetch: false }).then(applyUpdate);
  }
}

/** Maps every loaded item of the paged queries whose keys start with `queryKey`. */
export function patchPagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    patchQueryData<InfiniteData<{ items: Item[] }>>(
      queryClient,
      query.queryKey as string[],
      (data) => ({
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })),
      }),
    );
  }
}
