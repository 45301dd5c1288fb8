import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getAdapters } from '@/adapters/registry';

const PERMISSION_KEY = ['cameraPermission'];

/** Asks on first use. As a query, it is read again when the member returns from Settings. */
export function useCameraPermission() {
  const { camera } = getAdapters();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: PERMISSION_KEY,
    async queryFn() {
      const permission = await camera.getPermission();
      return permission === 'undetermined' ? camera.requestPermission() : permission;
    },
    networkMode: 'always',
    staleTime: 0,
    retry: false,
  });
  return {
    permission: isError ? 'denied' : data,
    async requestPermission() {
      queryClient.setQueryData(PERMISSION_KEY, await camera.requestPermission());
    },
  };
}
