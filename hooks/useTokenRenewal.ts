import { useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { getCredentials, saveCredentials } from '@/store/credentials';
import { DAY_MS } from '@/utils/time';

/** Tokens last 30 days, so a token in use is renewed about once a day. */
const RENEWAL_THRESHOLD_MS = 29 * DAY_MS;

async function renewExpiringToken(): Promise<null> {
  const credentials = getCredentials();
  if (credentials && credentials.expiresAtMs - Date.now() < RENEWAL_THRESHOLD_MS) {
    const { accessToken } = await requestApi('put', '/auth/session', {});
    // The member may have signed out while the request was in flight.
    if (getCredentials() === credentials) await saveCredentials(accessToken);
  }
  return null;
}

/** A query, so that it runs at launch, on return to the foreground and on reconnect. */
export function useTokenRenewal(): void {
  useQuery({ queryKey: ['tokenRenewal'], queryFn: renewExpiringToken });
}
