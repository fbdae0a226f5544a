import { buildMatch } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { estimateMatchMinute } from './matchMinute';

const PERIOD_STARTED_AT = '2026-08-23T20:00:00.000Z';

test.each([
  ['the first minute', { period: 'firstHalf' }, 0, 1],
  ['the second half', { period: 'secondHalf' }, 10.5, 56],
  ['half-time', { period: 'halfTime' }, 50, null],
  ['an unknown clock', { period: 'firstHalf', periodStartedAt: null }, 10, null],
  ['a finished match', { period: 'secondHalf', status: 'finished' }, 10, null],
  ['a clock that starts in the future', { period: 'firstHalf' }, -2, null],
  ['a clock that was never stopped', { period: 'secondHalf' }, 120, null],
])('estimates the minute of %s', (_, overrides, elapsedMin, expected) => {
  const match = buildMatch({ status: 'inPlay', periodStartedAt: PERIOD_STARTED_AT, ...overrides });

  expect(estimateMatchMinute(match, Date.parse(PERIOD_STARTED_AT) + elapsedMin * 60_000)).toBe(
    expected,
  );
});
