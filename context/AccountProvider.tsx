import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { ScreenFrame } from '@/components/ui/Screen';
import { useAgendaQueueStore } from '@/store/agendaQueue';
import { resolveConfirmation } from '@/store/confirmation';
import { useNotificationHistoryStore } from '@/store/notificationHistory';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';
import { RealtimeProvider } from './RealtimeContext';

/** Owns one account's stored state, query cache and socket. Mount it with the user id as its key. */
export function AccountProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  const [areStoresRestored, setAreStoresRestored] = useState(false);

  useEffect(() => {
    void Promise.all([
      useAgendaQueueStore.persist.rehydrate(),
      useNotificationHistoryStore.persist.rehydrate(),
    ]).then(() => setAreStoresRestored(true));
    // After a 401, an open dialog would otherwise stay above Sign-in.
    return () => resolveConfirmation(false);
  }, []);

  // Until then the stores hold the previous account's state.
  if (!areStoresRestored) return <ScreenFrame />;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RealtimeProvider>{children}</RealtimeProvider>
    </PersistQueryClientProvider>
  );
}
