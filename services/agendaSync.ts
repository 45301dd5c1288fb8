import { type QueryClient, useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { isRefusal } from '@/api/requestError';
import {
  type AgendaChange,
  applyAgendaChanges,
  dequeueAgendaChange,
  getAgendaChanges,
  useAgendaQueueStore,
} from '@/store/agendaQueue';
import { showToast } from '@/utils/toast';
import { getAgendaQuery } from './agenda';
import { patchQueryData } from './queryCache';
import { getSessionsQuery } from './sessions';

const RETRY_INTERVAL_MS = 5000;

function explainDroppedChange(
  queryClient: QueryClient,
  { eventId, sessionId, isStarred }: AgendaChange,
  error: unknown,
) {
  const sessions = queryClient.getQueryData(getSessionsQuery(eventId).queryKey);
  const title = sessions?.find(({ id }) => id === sessionId)?.title ?? 'A session';
  showToast(
    'error',
    `${title} wasn't ${isStarred ? 'added to' : 'removed from'} your agenda`,
    getErrorMessage(error),
  );
}

async function sendAgendaChange(
  queryClient: QueryClient,
  change: AgendaChange,
  signal: AbortSignal,
) {
  const { eventId, sessionId, isStarred } = change;
  try {
    await requestApi(isStarred ? 'put' : 'delete', '/agenda-items/{sessionId}', {
      path: { sessionId },
      signal,
    });
    patchQueryData(queryClient, getAgendaQuery(eventId).queryKey, (sessionIds) =>
      applyAgendaChanges(sessionIds, eventId, [change]),
    );
  } catch (error) {
    // After a 401 the change waits for the same account to sign in again.
    if (!isRefusal(error) || error.code === 'unauthenticated') throw error;
    explainDroppedChange(queryClient, change, error);
  }
  dequeueAgendaChange(change);
}

/**
 * Sends the queued changes in order. It is a query so that it pauses offline, runs again on
 * reconnect and on return to the foreground, and stops at sign-out.
 */
export function useAgendaSync() {
  const pendingCount = useAgendaQueueStore(({ changes }) => changes.length);
  const { isError, isPaused } = useQuery({
    queryKey: ['agendaSync'],
    async queryFn({ client, signal }) {
      for (let [change] = getAgendaChanges(); change; [change] = getAgendaChanges()) {
        await sendAgendaChange(client, change, signal);
      }
      return null;
    },
    initialData: null,
    enabled: pendingCount > 0,
    staleTime: 0,
    retry: false,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  /** The changes that are waiting for the network, as opposed to being sent for the first time. */
  return { delayedCount: isError || isPaused ? pendingCount : 0 };
}
