import { expect, onTestFinished, test, vi } from 'vitest';
import { computeRetryDelayMs } from './retryDelay';

test.each([
  ['the first retry', 0, false, 0, 1_000],
  ['the first retry with full jitter', 0, false, 1, 1_500],
  ['the fourth retry', 3, false, 0, 8_000],
  ['a late retry', 30, false, 0, 20_000],
  ['a retry after an exceeded quota', 0, true, 0, 60_000],
])('computes the delay of %s', (_, attemptCount, isThrottled, randomValue, expectedMs) => {
  const random = vi.spyOn(Math, 'random').mockReturnValue(randomValue);
  onTestFinished(() => random.mockRestore());

  expect(computeRetryDelayMs(attemptCount, isThrottled)).toBe(expectedMs);
});
