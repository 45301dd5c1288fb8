import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { SEARCH_PAGING_OPTIONS } from './paging';
import { patchPagedItems, patchQueryData } from './queryCache';

const OVERVIEW_POLL_INTERVAL_MS = 3000;

type Registration = ApiSchema<'Registration'>;

export type MemberFilter = 'checked_in' | 'not_checked_in' | 'remote';

const MEMBER_DATA_KEY = ['members'];
const MEMBER_LISTS_KEY = [...MEMBER_DATA_KEY, 'list'];

function getMemberQuery(registrationId: string) {
  return queryOptions({
    queryKey: [...MEMBER_DATA_KEY, 'detail', registrationId],
    queryFn: ({ signal }) =>
      requestApi('get', '/registrations/{registrationId}', { path: { registrationId }, signal }),
    staleTime: 0,
  });
}

/** Polled while its screen is in view: a message per check-in would flood the console. */
export function useEventOverview(eventId: string) {
  return useQuery({
    queryKey: ['event', eventId, 'overview'],
    queryFn: ({ signal }) =>
      requestApi('get', '/events/{eventId}/overview', { path: { eventId }, signal }),
    staleTime: 0,
    subscribed: useIsFocused(),
    refetchInterval: OVERVIEW_POLL_INTERVAL_MS,
  });
}

export function useEventMembers(eventId: string, search: string, filter?: MemberFilter) {
  return useInfiniteQuery({
    queryKey: [...MEMBER_LISTS_KEY, eventId, search, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/events/{eventId}/members', {
        path: { eventId },
        query: { search, filter, cursor },
        signal,
      }),
    staleTime: 0,
    ...SEARCH_PAGING_OPTIONS,
  });
}

export function useEventMember(registrationId: string) {
  return useQuery(getMemberQuery(registrationId));
}

export function useStaffMembers() {
  return useQuery({
    queryKey: [...MEMBER_DATA_KEY, 'staff'],
    queryFn: async ({ signal }) => (await requestApi('get', '/staff', { signal })).items,
  });
}

/** Patches rather than refetches, so that a row stays under the finger that just changed it. */
export function storeMemberRegistration(
  queryClient: QueryClient,
  registration: Registration,
): void {
  const updateMember = (member: ApiSchema<'EventMember'>) =>
    member.registration.id === registration.id ? { ...member, registration } : member;
  patchQueryData(queryClient, getMemberQuery(registration.id).queryKey, updateMember);
  patchPagedItems(queryClient, MEMBER_LISTS_KEY, updateMember);
}

function useRegistrationMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Registration>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (registration) => storeMemberRegistration(queryClient, registration),
  });
}

export function useUndoCheckIn() {
  return useRegistrationMutation((registrationId: string) =>
    requestApi('delete', '/registrations/{registrationId}/check-in', { path: { registrationId } }),
  );
}

export function useUndoSessionCheckIn() {
  return useMutation({
    mutationFn: (path: { sessionId: string; userId: string }) =>
      requestApi('delete', '/sessions/{sessionId}/check-ins/{userId}', { path }),
  });
}

export function useReissueBadge(registrationId: string) {
  return useRegistrationMutation(() =>
    requestApi('post', '/registrations/{registrationId}/code-rotations', {
      path: { registrationId },
    }),
  );
}

export function useOverrideAttendanceMode(registrationId: string) {
  return useRegistrationMutation((attendanceMode: ApiSchema<'AttendanceMode'>) =>
    requestApi('patch', '/registrations/{registrationId}', {
      path: { registrationId },
      body: { attendanceMode },
    }),
  );
}

export function useRemoveMember(registrationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      requestApi('delete', '/registrations/{registrationId}', { path: { registrationId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBER_LISTS_KEY }),
  });
}

export function useChangeRole(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (role: ApiSchema<'Profile'>['role']) =>
      requestApi('put', '/users/{userId}/role', { path: { userId }, body: { role } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBER_DATA_KEY }),
  });
}
