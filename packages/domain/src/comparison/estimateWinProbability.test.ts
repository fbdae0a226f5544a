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

const HALF_STARTED_AT = '2026-08-23T20:00:00Z';

test.each([
  [3.5, 'firstHalf', HALF_STARTED_AT],
  [2, 'halfTime', null],
  [2, null, null],
  [1.5, 'secondHalf', HALF_STARTED_AT],
  [1, 'secondHalf', null],
])(
  'at 20:12, expects %d of an average of 4 in the period %s that started at %s',
  (expectedPoints, period, periodStartedAt) => {
    const { context } = buildScoredLineup([{ match: 'inPlay' }, { points: expectedPoints }]);
    const match = buildMatch({ homeClubId: 3, status: 'inPlay', period, periodStartedAt });

    const probability = estimateWinProbability(
      buildSelection([1]),
      buildSelection([2]),
      { ...context, matchesByClubId: indexMatchesByClubId([match]) },
      Date.parse('2026-08-23T20:12:00Z'),
    );

    expect(probability).toBe(0.5);
  },
);
