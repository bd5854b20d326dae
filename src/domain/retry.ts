const MINUTE_MS = 60_000;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, MAX_RETRY_DELAY_MS];

export const UNREACHABLE_RETRY_DELAY_MS = 30_000;

/** Returns the delay in ms before an upload's next retry, or null once only a manual one remains. */
export function getRetryDelay(retryCount: number): number | null {
  return RETRY_DELAYS_MS[retryCount] ?? null;
}

/** A deletion has no retry limit. */
export function getDeletionRetryDelay(retryCount: number): number {
  return getRetryDelay(retryCount) ?? MAX_RETRY_DELAY_MS;
}
