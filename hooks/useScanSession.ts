import type { ApiSchema } from '@/api/types';
import { useSubmitScan } from '@/services/scan';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { describeScanFailure, describeScanResult } from '@/utils/scanOutcomes';

/** The state of a scanner screen: the request in flight, or the outcome of the last one. */
export function useScanSession(fields: Omit<ApiSchema<'ScanInput'>, 'code'>) {
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const mutation = useSubmitScan(fields, { hasInlineError: true });
  const { data: result, error, variables: lastCode = '' } = mutation;

  // A failure is shown through `outcome`.
  const submitCode = (code: string) => mutation.mutateAsync(code).catch(() => undefined);

  return {
    result,
    outcome: error
      ? describeScanFailure(error)
      : result && describeScanResult(result, nowMs, timeZone),
    isPending: mutation.isPending,
    submitCode,
    retryLastCode: () => void submitCode(lastCode),
    clearOutcome: mutation.reset,
  };
}
