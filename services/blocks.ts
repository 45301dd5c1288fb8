import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { requestConfirmation } from '@/store/confirmation';

export function useBlockedMembers() {
  return useQuery({
    queryKey: ['blockedMembers'],
    queryFn: async ({ signal }) => (await requestApi('get', '/blocks', { signal })).items,
  });
}

/** A block changes posts, requests and profiles in every event, so everything is refetched. */
function useBlockMutation(method: 'put' | 'delete') {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => requestApi(method, '/blocks/{userId}', { path: { userId } }),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** The mutation's variable is the member's user id. */
export function useBlockMember() {
  return useBlockMutation('put');
}

export function useUnblockMember() {
  return useBlockMutation('delete');
}

export function confirmBlock(displayName: string): Promise<boolean> {
  return requestConfirmation({
    title: `Block ${displayName}?`,
    message:
      "You won't see his posts or requests. He isn't told, and you can undo this in Settings.",
    confirmLabel: 'Block',
    isDestructive: true,
  });
}
