import { createQueryClient } from '@/context/queryClient';
import { patchPagedItems, patchQueryData } from '@/services/queryCache';

const QUERY_KEY = ['event', 'event-1', 'items'];

function startRefetch(cachedData) {
  const queryClient = createQueryClient();
  let resolveRequest;
  const queryFn = jest.fn(() => new Promise((resolve) => (resolveRequest = resolve)));
  queryClient.setQueryData(QUERY_KEY, cachedData);
  void queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 });
  async function finishRefetch(data) {
    resolveRequest(data);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { queryClient, queryFn, finishRefetch };
}

it('applies a patch again to a response that was already on its way', async () => {
  const { queryClient, finishRefetch } = startRefetch({ title: 'Cached' });

  patchQueryData(queryClient, QUERY_KEY, (data) => ({ ...data, isCheckedIn: true }));
  await finishRefetch({ title: 'Fetched' });

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ title: 'Fetched', isCheckedIn: true });
});

it('does not restart a request for each patch', async () => {
  const { queryClient, queryFn, finishRefetch } = startRefetch([]);

  patchQueryData(queryClient, QUERY_KEY, () => ['patched']);
  await finishRefetch([]);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('leaves a refetch due that was due before the patch', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEY, []);
  await queryClient.invalidateQueries();

  patchQueryData(queryClient, QUERY_KEY, () => ['patched']);

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});

it('patches the items of a page that was already on its way', async () => {
  const { queryClient, finishRefetch } = startRefetch({ pages: [] });

  patchPagedItems(queryClient, ['event'], (item) => item.toUpperCase());
  await finishRefetch({ pages: [{ items: ['marcus'] }] });

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ pages: [{ items: ['MARCUS'] }] });
});
