import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import { getAdapters } from '@/adapters/registry';

/** Always stale: the member can change it in the system settings while the app is in the background. */
const permissionQuery = queryOptions({
  queryKey: ['notificationPermission'],
  queryFn: () => getAdapters().localNotifier.getPermission(),
  networkMode: 'always',
  staleTime: 0,
});

export function useNotificationPermission() {
  return useQuery(permissionQuery).data;
}

/** Shows the system prompt, unless the member has already answered it. */
export async function requestNotificationPermission(queryClient: QueryClient): Promise<void> {
  const { localNotifier } = getAdapters();
  if ((await localNotifier.getPermission()) !== 'undetermined') return;
  queryClient.setQueryData(permissionQuery.queryKey, await localNotifier.requestPermission());
}
