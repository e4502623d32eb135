const INITIAL_BACKOFF_MS = 1000;

/**
 * Doubles with each earlier failure, up to `maxBackoffMs`. Jitter of up to half the delay spreads
 * out the phones that reconnect after a server outage.
 */
export function computeBackoffMs(failureCount: number, maxBackoffMs: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, maxBackoffMs);
  return backoffMs * (0.5 + Math.random() / 2);
}
