import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { getAdapters } from '@/adapters/registry';
import { type Channel, RealtimeClient } from '@/api/realtimeClient';
import type { SocketMessages } from '@/api/types';
import { clearCredentials, getCredentials } from '@/store/credentials';

const RealtimeContext = createContext<RealtimeClient | null>(null);

export function RealtimeProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const [client] = useState(() => {
    const { createSocket, apiUrl } = getAdapters();
    return new RealtimeClient(
      createSocket(apiUrl, () => getCredentials()?.accessToken),
      {
        onReconnect: () => void queryClient.invalidateQueries(),
        onUnauthenticated: () => void clearCredentials(),
      },
    );
  });

  useEffect(() => {
    client.start();
    // Android pauses timers in the background, so a scheduled retry cannot be relied on.
    const unsubscribers = [
      focusManager.subscribe((isFocused) => isFocused && client.start()),
      onlineManager.subscribe((isOnline) => isOnline && client.start()),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      client.stop();
    };
  }, [client]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtimeClient(): RealtimeClient {
  const client = useContext(RealtimeContext);
  if (!client) throw new Error('useRealtimeClient was called outside RealtimeProvider');
  return client;
}

export function useSocketMessage<Name extends keyof SocketMessages>(
  name: Name,
  handler: (payload: SocketMessages[Name]) => void,
): void {
  const client = useRealtimeClient();
  const handleMessage = useEffectEvent(handler);
  useEffect(() => client.addListener(name, (payload) => handleMessage(payload)), [client, name]);
}

/** Stays in the channel while mounted. `onJoin` can refetch what changed before the join. */
export function useChannel({ type, id }: Channel, onJoin?: () => void): void {
  const client = useRealtimeClient();
  const handleJoin = useEffectEvent(() => onJoin?.());
  useEffect(
    () => client.subscribe({ channel: { type, id }, onJoin: () => handleJoin() }),
    [client, type, id],
  );
}
