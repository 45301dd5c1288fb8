import { QueryObserver } from '@tanstack/react-query';
import { RequestError } from '@/api/requestError';
import { getRetryDelayMs } from '@/api/retryDelay';
import { createQueryClient } from '@/context/queryClient';
import { MINUTE_MS } from '@/utils/time';

const NETWORK_ERROR = new RequestError({ code: 'ERR_NETWORK' });
const REFUSAL = new RequestError({ response: { data: { code: 'not_found', status: 404 } } });

async function observeFailingQuery(error) {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockRejectedValue(error);
  const observer = new QueryObserver(queryClient, { queryKey: ['events'], queryFn });
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return { queryClient, queryFn, observer, unsubscribe };
}

it.each([
  [0, 0, 500],
  [0, 1, 1500],
  [2, 0.5, 4000],
  [20, 0.5, 10_000],
])('delays retry %i with a random value of %f by %i ms', (retryIndex, random, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(random);

  expect(getRetryDelayMs(retryIndex)).toBe(expectedMs);
});

it('refetches a failing query until the server answers', async () => {
  const { queryFn, observer } = await observeFailingQuery(NETWORK_ERROR);

  queryFn.mockResolvedValue('fetched');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(observer.getCurrentResult().data).toBe('fetched');
});

it('keeps refetching after a socket message patched the data', async () => {
  const { queryClient, queryFn, observer } = await observeFailingQuery(NETWORK_ERROR);

  queryClient.setQueryData(['events'], 'patched');
  queryFn.mockResolvedValue('fetched');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(observer.getCurrentResult().data).toBe('fetched');
});

it('stops refetching after a success', async () => {
  const { queryFn } = await observeFailingQuery(NETWORK_ERROR);

  queryFn.mockReset().mockResolvedValue('fetched');
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('stops refetching a query that no screen uses', async () => {
  const { queryFn, unsubscribe } = await observeFailingQuery(NETWORK_ERROR);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  queryFn.mockClear();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queryFn).not.toHaveBeenCalled();
});

it('does not repeat a refused request', async () => {
  const { queryFn } = await observeFailingQuery(REFUSAL);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
