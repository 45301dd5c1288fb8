import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies `update` to cached data now, and again after a fetch in flight, whose response may
 * predate it. Restarting that fetch instead would starve it under a stream of messages.
 * `update` must be idempotent.
 */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  update: (data: Data) => Data,
): void {
  const applyUpdate = () =>
    queryClient.setQueryData<Data>(queryKey as QueryKey, (data) => data && update(data));
  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }).then(applyUpdate);
  }
}
