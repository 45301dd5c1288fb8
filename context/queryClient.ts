import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '@/api/errorMessages';
import { isRefusal, RequestError } from '@/api/requestError';
import { getRetryDelayMs } from '@/api/retryDelay';
import { showToast } from '@/utils/toast';

/** After these retries a screen without data shows its error, and `refetchInterval` takes over. */
const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Set through `PERSISTED_QUERY_OPTIONS`. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The caller shows the error itself, so the default toast is skipped. */
      hasInlineError?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  // Drawn once: an observer restarts its timer whenever `refetchInterval` returns another value.
  const recoveryIntervalMs = getRetryDelayMs(Infinity);
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
        retryDelay: getRetryDelayMs,
        // Unlike `error`, `fetchFailureReason` is not cleared when a socket message patches the data.
        refetchInterval: ({ state: { fetchFailureReason } }) =>
          fetchFailureReason instanceof RequestError && !isRefusal(fetchFailureReason)
            ? recoveryIntervalMs
            : false,
      },
      // The default pauses a mutation offline and sends it later, when nobody expects it.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showToast('error', getErrorMessage(error));
      },
    }),
  });
}
