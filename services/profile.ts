import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { getDeviceTimeZone } from '@/store/deviceTime';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';

const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: ({ signal }) => requestApi('get', '/me', { signal }),
  ...PERSISTED_QUERY_OPTIONS,
});

export function useProfile() {
  return useQuery(profileQuery);
}

export function useIsStaff(): boolean {
  return useProfile().data?.role === 'staff';
}

export function useSaveProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ApiSchema<'ProfileInput'>) =>
      requestApi('put', '/me', { body: { ...input, timeZone: getDeviceTimeZone() } }),
    onSuccess: (profile) => patchQueryData(queryClient, profileQuery.queryKey, () => profile),
    meta: { hasInlineError: true },
  });
}

export function useChapters() {
  return useQuery({
    queryKey: ['chapters'],
    queryFn: async ({ signal }) => (await requestApi('get', '/chapters', { signal })).items,
  });
}
