import { expect, test } from 'vitest';
import { getRetryDelayMs } from './retryAfter';

const NOW_MS = Date.parse('2026-08-23T20:00:00Z');

test.each([
  [429, '7', 7000],
  [503, 'Sun, 23 Aug 2026 20:00:30 GMT', 30_000],
  [429, 'Sun, 23 Aug 2026 19:00:00 GMT', 0],
  [429, '', 2000],
  [429, '999999999', 3_600_000],
  [503, '', null],
  [200, '7', null],
])('status %i with Retry-After "%s" gives a delay of %s', (status, retryAfter, expected) => {
  const headers = new Headers({ 'Retry-After': retryAfter });

  expect(getRetryDelayMs({ status, headers }, NOW_MS)).toBe(expected);
});
