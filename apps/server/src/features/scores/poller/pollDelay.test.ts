import { buildMarketStatus, buildMatch, buildSnapshot } from '@parciometro/builders';
import type { MarketStatus, Match } from '@parciometro/domain';
import { expect, test } from 'vitest';
import { computePollDelayMs } from './pollDelay';

const INTERVALS = { pollIntervalMs: 5000, idlePollIntervalMs: 30_000 };
const NOW_MS = Date.parse('2026-08-23T20:00:00Z');

function computeDelay(market: Partial<MarketStatus>, match: Partial<Match> = {}) {
  const snapshot = buildSnapshot({ matches: [buildMatch(match)] });
  return computePollDelayMs({ market: buildMarketStatus(market), snapshot }, INTERVALS, NOW_MS);
}

test('uses the short interval until a poll has been stored', () => {
  expect(computePollDelayMs(null, INTERVALS, NOW_MS)).toBe(5000);
});

test('uses the short interval while a match is in play', () => {
  expect(computeDelay({}, { status: 'inPlay' })).toBe(5000);
});

test('uses the idle interval when the match in play does not count', () => {
  expect(computeDelay({}, { status: 'inPlay', isValid: false })).toBe(30_000);
});

test('wakes at a kick-off', () => {
  expect(computeDelay({}, { status: 'scheduled', kickoffAt: '2026-08-23T20:00:12Z' })).toBe(12_000);
});

test('wakes at the deadline', () => {
  expect(computeDelay({ status: 'open', closesAt: '2026-08-23T20:00:09Z' })).toBe(9000);
});

test('uses the short interval while the market is still open just after its deadline', () => {
  expect(computeDelay({ status: 'open', closesAt: '2026-08-23T19:59:00Z' })).toBe(5000);
});

test.each(['open', 'maintenance', 'seasonOver'] as const)(
  'uses the idle interval in %s',
  (status) => {
    expect(computeDelay({ status }, { status: 'inPlay' })).toBe(30_000);
  },
);
