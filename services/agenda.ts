import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';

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
    meta: { isPersisted: true },
  });
}

/** The ids of the starred sessions. */
export function useAgenda(eventId: string) {
  return useQuery(getAgendaQuery(eventId));
}

/** Re-renders only when this session's star changes. */
export function useSessionStar(eventId: string, sessionId: string) {
  const queryClient = useQueryClient();
  const agendaQuery = getAgendaQuery(eventId);
  const { data: isStarred = false } = useQuery({
    ...agendaQuery,
    select: (sessionIds) => sessionIds.includes(sessionId),
    refetchOnMount: false,
  });
  const { mutate } = useMutation({
    scope: { id: 'agenda' },
    mutationFn: (shouldStar: boolean) =>
      requestApi(shouldStar ? 'put' : 'delete', '/agenda-items/{sessionId}', {
        path: { sessionId },
      }),
    onMutate: (shouldStar) =>
      queryClient.setQueryData(agendaQuery.queryKey, (sessionIds = []) =>
        shouldStar ? [...sessionIds, sessionId] : sessionIds.filter((id) => id !== sessionId),
      ),
    onError: () => queryClient.invalidateQueries(agendaQuery),
  });
  return { isStarred, toggleStar: () => mutate(!isStarred) };
}
