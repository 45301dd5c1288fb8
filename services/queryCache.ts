import { onlineManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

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
