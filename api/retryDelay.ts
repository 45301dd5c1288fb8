const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;

/** 1 s, doubling up to 10 s. The jitter of 50% spreads the retries of a whole hotel's phones. */
export function getRetryDelayMs(retryIndex: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** retryIndex);
  return delayMs * (0.5 + Math.random());
}
