import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { createQueryClient } from './queryClient';
import { RealtimeProvider } from './RealtimeContext';

/** Owns one account's query cache and socket. Mount it with the user id as its key. */
export function AccountProvider({ children }: PropsWithChildren<{ userId: string }>) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <RealtimeProvider>{children}</RealtimeProvider>
    </QueryClientProvider>
  );
}
