import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { requestApi } from '@/api/client';
import { applyAgendaChanges, enqueueAgendaChange, useAgendaQueueStore } from '@/store/agendaQueue';
import { requestNotificationPermission } from './notificationPermission';
import { PERSISTED_QUERY_OPTIONS } from './queryCache';

/** The ids of the starred sessions as the server last confirmed them. */
export function getAgendaQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'agenda'],
    async queryFn({ signal }) {
      const agenda = await requestApi('get', '/events/{eventId}/agenda', {
        path: { eventId },
        signal,
      });
      return agenda.items.map(({ sessionId }) => sessionId);
    },
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** The ids of the starred sessions, with the queued changes applied. */
export function useAgenda(eventId: string) {
  const changes = useAgendaQueueStore((state) => state.changes);
  const select = useCallback(
    (sessionIds: string[]) => applyAgendaChanges(sessionIds, eventId, changes),
    [eventId, changes],
  );
  return useQuery({ ...getAgendaQuery(eventId), select });
}

/** Re-renders only when this session's star changes. A toggle is queued; `useAgendaSync` sends it. */
export function useSessionStar(eventId: string, sessionId: string) {
  const queryClient = useQueryClient();
  const queuedValue = useAgendaQueueStore(
    ({ changes }) => changes.find((change) => change.sessionId === sessionId)?.isStarred,
  );
  const { data: confirmedValue = false } = useQuery({
    ...getAgendaQuery(eventId),
    select: (sessionIds) => sessionIds.includes(sessionId),
    refetchOnMount: false,
  });
  const isStarred = queuedValue ?? confirmedValue;

  function toggleStar() {
    enqueueAgendaChange({ eventId, sessionId, isStarred: !isStarred });
    if (!isStarred) void requestNotificationPermission(queryClient);
  }

  return { isStarred, toggleStar };
}
