import { buildMatch, buildScoredLineup } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { indexMatchesByClubId } from '../scoring';
import { estimateWinProbability } from './estimateWinProbability';

const buildSelection = (lineup, overrides = {}) => ({
  lineup,
  captainId: null,
  reserves: [],
  luxuryReserveId: null,
  ...overrides,
});

function estimateForLineups(descriptions, own, opponent) {
  return estimateWinProbability(own, opponent, buildScoredLineup(descriptions).context, 0);
}

test('gives identical lineups an even chance', () => {
  expect(
    estimateForLineups([{ match: 'scheduled' }], buildSelection([1]), buildSelection([1])),
  ).toBe(0.5);
});

test('gives at most 99% to a leader whose opponent has nobody left', () => {
  expect(
    estimateForLineups([{ points: 50 }, { points: 1 }], buildSelection([1]), buildSelection([2])),
  ).toBe(0.99);
});

test('expects a remaining player to score his season average', () => {
  expect(
    estimateForLineups(
      [{ points: 4 }, { match: 'scheduled' }],
      buildSelection([1]),
      buildSelection([2]),
    ),
  ).toBe(0.5);
});

test('gives 84% to an expected lead of one standard deviation', () => {
  const descriptions = [{ points: 9 }, { position: 'FWD', match: 'scheduled' }];

  expect(estimateForLineups(descriptions, buildSelection([1]), buildSelection([2]))).toBeCloseTo(
    0.845,
    2,
  );
});

test('is not changed by a remaining player whom both sides field', () => {
  const descriptions = [
    { points: 9 },
    { position: 'FWD', match: 'scheduled' },
    { match: 'scheduled' },
  ];

  expect(
    estimateForLineups(descriptions, buildSelection([1, 3]), buildSelection([2, 3])),
  ).toBeCloseTo(0.845, 2);
});

test('counts projected substitutions', () => {
  const descriptions = [{}, { points: 5 }, { points: 20 }];

  expect(
    estimateForLineups(descriptions, buildSelection([1], { reserves: [3] }), buildSelection([2])),
  ).toBe(0.99);
});

test('expects a quarter of the average in the middle of the second half', () => {
  const { context } = buildScoredLineup([{ points: 1, match: 'inPlay' }, { points: 0 }]);
  const match = buildMatch({
    status: 'inPlay',
    period: 'secondHalf',
    periodStartedAt: '2026-08-23T20:00:00Z',
  });
  const secondHalfContext = { ...context, matchesByClubId: indexMatchesByClubId([match]) };

  expect(
    estimateWinProbability(
      buildSelection([1]),
      buildSelection([2]),
      secondHalfContext,
      Date.parse('2026-08-23T20:24:00Z'),
    ),
  ).toBe(0.5);
});
