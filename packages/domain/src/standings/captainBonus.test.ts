import { buildScore } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { computeFinalPointsWithoutCaptainBonus } from './captainBonus';

test.each([
  { finalPoints: 55, captainPoints: 10, expected: 50 },
  { finalPoints: 37, captainPoints: -2, expected: 38 },
  { finalPoints: 96.86, captainPoints: 14.3, expected: 89.71 },
  { finalPoints: null, captainPoints: 10, expected: null },
])(
  'returns $expected for finalPoints $finalPoints and a captain with $captainPoints',
  ({ finalPoints, captainPoints, expected }) => {
    const scores = [
      buildScore({ playerId: 1, points: 7 }),
      buildScore({ playerId: 9, points: captainPoints }),
    ];

    expect(computeFinalPointsWithoutCaptainBonus({ finalPoints, captainId: 9, scores }, 1.5)).toBe(
      expected,
    );
  },
);

test('keeps the total of a team whose captain has no score', () => {
  expect(
    computeFinalPointsWithoutCaptainBonus({ finalPoints: 40, captainId: 9, scores: [] }, 1.5),
  ).toBe(40);
});
