import { buildMarketStatus } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { findStartRoundError, listStartRounds } from './schedule';

const OPEN_MARKET = buildMarketStatus({ round: 24, status: 'open' });

test('accepts the round whose market is open', () => {
  expect(findStartRoundError({ size: 4, startRound: 24 }, OPEN_MARKET)).toBeNull();
});

test.each(['closed', 'maintenance'])(
  'rejects the current round after its deadline, with status %s',
  (status) => {
    expect(findStartRoundError({ size: 4, startRound: 24 }, buildMarketStatus({ status }))).toBe(
      'marketClosed',
    );
  },
);

test('rejects a start whose final falls after the last round', () => {
  expect(findStartRoundError({ size: 8, startRound: 37 }, OPEN_MARKET)).toBe('endsAfterSeason');
});

test('lists the start rounds up to the one whose final is the last round', () => {
  expect(listStartRounds(64, buildMarketStatus({ round: 30, lastFinalRound: 29 }))).toEqual([
    31, 32, 33,
  ]);
});

test('lists round 1 before the season starts', () => {
  const market = buildMarketStatus({ round: 1, status: 'open', lastFinalRound: null });

  expect(listStartRounds(4, market)[0]).toBe(1);
});

test('lists no start round when the season is over', () => {
  const market = buildMarketStatus({ round: 38, status: 'seasonOver', lastFinalRound: 38 });

  expect(listStartRounds(4, market)).toEqual([]);
});
