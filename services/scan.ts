import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { playHaptic } from '@/utils/haptics';
import { refetchChallengeData } from './challenges';
import { storeConnection } from './connections';
import { eventsQuery } from './events';
import { storeMemberRegistration } from './members';

type ScanInput = ApiSchema<'ScanInput'>;
type ScanResult = ApiSchema<'ScanResult'>;

/** The record whose QR code staff display or reissue. */
export type CodeOwner = { type: 'event' | 'session' | 'challenge'; id: string };

function storeScanResult(
  queryClient: QueryClient,
  { eventId, intent }: ScanInput,
  result: ScanResult,
) {
  if (result.outcome === 'connection') {
    storeConnection(queryClient, eventId, result.connection.attendee.id, result.connection);
  } else if (result.outcome !== 'event_check_in') {
    void refetchChallengeData(queryClient, eventId);
  } else if (intent === 'check_in') {
    storeMemberRegistration(queryClient, result.member.registration);
  } else {
    void queryClient.invalidateQueries(eventsQuery);
  }
}

/** Takes the scanned or typed code. With `hasInlineError`, the caller shows a failure itself. */
export function useSubmitScan(fields: Omit<ScanInput, 'code'>, { hasInlineError = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => requestApi('post', '/scan', { body: { ...fields, code } }),
    onSuccess(result, code) {
      playHaptic(result.isRepeat ? 'selection' : 'success');
      storeScanResult(queryClient, { ...fields, code }, result);
    },
    onError: () => playHaptic('error'),
    meta: { hasInlineError },
  });
}

/** `get` reads the code, and `post` replaces it. */
function requestScanCode(method: 'get' | 'post', { type, id }: CodeOwner) {
  if (type === 'event') {
    return requestApi(method, '/events/{eventId}/scan-code', { path: { eventId: id } });
  }
  if (type === 'session') {
    return requestApi(method, '/sessions/{sessionId}/scan-code', { path: { sessionId: id } });
  }
  return requestApi(method, '/challenges/{challengeId}/scan-code', { path: { challengeId: id } });
}

const getScanCodeKey = ({ type, id }: CodeOwner) => ['scanCode', type, id];

export function useScanCode(owner: CodeOwner) {
  return useQuery({
    queryKey: getScanCodeKey(owner),
    queryFn: () => requestScanCode('get', owner),
    staleTime: 0,
  });
}

export function useReissueScanCode(owner: CodeOwner) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestScanCode('post', owner),
    onSuccess: (scanCode) => queryClient.setQueryData(getScanCodeKey(owner), scanCode),
  });
}
