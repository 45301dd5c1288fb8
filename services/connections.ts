import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { isRefusal } from '@/api/requestError';
import type { ApiSchema } from '@/api/types';
import { useSocketMessage } from '@/context/RealtimeContext';
import { playHaptic } from '@/utils/haptics';
import { patchCachedAttendee } from './attendees';
import { getChallengesQuery } from './challenges';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';

type Attendee = ApiSchema<'Attendee'>;
type Connection = ApiSchema<'Connection'>;

/** `remove` withdraws a request or disconnects. */
export type ConnectionAction = 'request' | 'accept' | 'decline' | 'remove';

function getConnectionsQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId, 'connections'],
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/connections', { path: { eventId }, signal }))
        .items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useConnections(eventId: string) {
  return useQuery(getConnectionsQuery(eventId));
}

export function useIncomingRequestCount(eventId: string): number {
  const connections = useConnections(eventId).data ?? [];
  return connections.filter(({ attendee }) => attendee.connectionStatus === 'incoming').length;
}

/** Stores the connection with `attendeeId`, or its absence, wherever the cache shows it. */
export function storeConnection(
  queryClient: QueryClient,
  eventId: string,
  attendeeId: string,
  connection?: Connection,
): void {
  patchQueryData(queryClient, getConnectionsQuery(eventId).queryKey, (connections) => {
    const otherConnections = connections.filter(({ attendee }) => attendee.id !== attendeeId);
    return connection ? [connection, ...otherConnections] : otherConnections;
  });
  patchCachedAttendee(queryClient, eventId, {
    id: attendeeId,
    connectionStatus: connection?.attendee.connectionStatus ?? 'none',
    connectionId: connection?.id ?? null,
  });
  if (connection?.status !== 'pending') {
    void queryClient.invalidateQueries(getChallengesQuery(eventId));
  }
}

/** Resolves to the connection that remains, if any. */
async function sendConnectionAction(eventId: string, attendee: Attendee, action: ConnectionAction) {
  if (action === 'request') {
    const body = { addresseeId: attendee.id };
    return requestApi('post', '/events/{eventId}/connections', { path: { eventId }, body });
  }
  const path = { connectionId: attendee.connectionId ?? '' };
  if (action === 'accept') {
    return requestApi('patch', '/connections/{connectionId}', {
      path,
      body: { status: 'accepted' },
    });
  }
  if (action === 'decline') {
    await requestApi('patch', '/connections/{connectionId}', {
      path,
      body: { status: 'declined' },
    });
  } else {
    await requestApi('delete', '/connections/{connectionId}', { path });
  }
  return undefined;
}

export function useConnectionAction(eventId: string, attendee: Attendee) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (variables: { attendee: Attendee; action: ConnectionAction }) =>
      sendConnectionAction(eventId, variables.attendee, variables.action),
    onSuccess(connection, variables) {
      if (connection) playHaptic('success');
      storeConnection(queryClient, eventId, variables.attendee.id, connection);
    },
    onError(error) {
      // A refusal means that the cached state is out of date.
      if (isRefusal(error)) void queryClient.invalidateQueries({ queryKey: ['event', eventId] });
    },
  });
  // A list recycles its rows, so `attendee` may change while the request is in flight.
  const isPending = mutation.isPending && mutation.variables.attendee.id === attendee.id;
  return {
    pendingAction: isPending ? mutation.variables.action : undefined,
    runAction: (action: ConnectionAction) => mutation.mutate({ attendee, action }),
  };
}

export function useConnectionUpdates(): void {
  const queryClient = useQueryClient();
  useSocketMessage('connection.update', (connection) =>
    storeConnection(queryClient, connection.eventId, connection.attendee.id, connection),
  );
  useSocketMessage('connection.delete', ({ eventId, attendeeId }) =>
    storeConnection(queryClient, eventId, attendeeId),
  );
}
