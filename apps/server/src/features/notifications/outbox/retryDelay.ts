const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 20_000;
/** The least that FCM accepts after it reports an exceeded quota. */
const THROTTLED_RETRY_DELAY_MS = 60_000;
const MAX_JITTER_FRACTION = 0.5;

/** `attemptCount` is the number of attempts before the one that has just failed. */
export function computeRetryDelayMs(attemptCount: number, isThrottled: boolean): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  const delayMs = isThrottled ? THROTTLED_RETRY_DELAY_MS : backoffMs;
  return Math.round(delayMs * (1 + Math.random() * MAX_JITTER_FRACTION));
}
