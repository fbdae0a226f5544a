import { useState } from 'react';

import { useNow } from './useNow';

const SECONDS_THRESHOLD_MS = 90_000;
const SECONDS_TICK_MS = 1000;
const MINUTES_TICK_MS = 20_000;

/** The time left until `targetMs`. It updates every second only while seconds are displayed. */
export function useRemainingMs(targetMs: number): number {
  const [tickMs, setTickMs] = useState(SECONDS_TICK_MS);
  const remainingMs = targetMs - useNow(tickMs);
  const requiredTickMs = remainingMs < SECONDS_THRESHOLD_MS ? SECONDS_TICK_MS : MINUTES_TICK_MS;
  if (tickMs !== requiredTickMs) {
    setTickMs(requiredTickMs);
  }
  return remainingMs;
}
