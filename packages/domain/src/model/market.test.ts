import { buildMarketStatus } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { getScoredRound } from './market';

test('scores the current round while the market is closed', () => {
  expect(
    getScoredRound(buildMarketStatus({ status: 'closed', round: 24, lastFinalRound: 23 })),
  ).toBe(24);
});

test('scores the last final round while the market is open', () => {
  expect(getScoredRound(buildMarketStatus({ status: 'open', round: 24, lastFinalRound: 23 }))).toBe(
    23,
  );
});

test('scores no round before the deadline of round 1', () => {
  expect(
    getScoredRound(buildMarketStatus({ status: 'open', round: 1, lastFinalRound: null })),
  ).toBeNull();
});

test('scores the current round in maintenance after the deadline', () => {
  const market = buildMarketStatus({
    status: 'maintenance',
    round: 24,
    closesAt: '2026-08-22T19:00:00Z',
    fetchedAt: '2026-08-24T03:00:00Z',
  });

  expect(getScoredRound(market)).toBe(24);
});

test('scores the last final round in maintenance before the deadline', () => {
  const market = buildMarketStatus({
    status: 'maintenance',
    lastFinalRound: 23,
    closesAt: '2026-08-22T19:00:00Z',
    fetchedAt: '2026-08-20T03:00:00Z',
  });

  expect(getScoredRound(market)).toBe(23);
});
