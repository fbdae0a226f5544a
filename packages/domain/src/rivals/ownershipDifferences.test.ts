import { buildScore, buildScoringContext } from '@parciometro/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideDecimal, subtractDecimals, sumDecimals } from '../decimal';
import { computeLivePoints } from '../scoring';
import { computeOwnershipDifferences } from './ownershipDifferences';

const PLAYER_IDS = Array.from({ length: 30 }, (_, index) => index + 1);

function buildSelection(lineup, captainId = null) {
  return { lineup, captainId };
}

/** `pointsList` holds the points of players 1, 2 and so on. */
function buildContext(pointsList, captainFactor = 1.5) {
  const scores = pointsList.map((points, index) => buildScore({ playerId: index + 1, points }));
  return buildScoringContext({ scores, captainFactor });
}

test('credits all the points of a player whom only the user fields', () => {
  const rivals = [buildSelection([2]), buildSelection([2])];

  const { differences } = computeOwnershipDifferences(
    buildSelection([1, 2]),
    rivals,
    buildContext([8, 5]),
  );

  expect(differences).toEqual([
    { playerId: 1, weightDifference: 1, rivalCount: 0, netPoints: 8 },
    { playerId: 2, weightDifference: 0, rivalCount: 2, netPoints: 0 },
  ]);
});

test('debits a player by the share of rivals that field him', () => {
  const rivals = [[1, 2], [1], [1], [1]].map((lineup) => buildSelection(lineup));

  const { differences } = computeOwnershipDifferences(
    buildSelection([1]),
    rivals,
    buildContext([0, 10]),
  );

  expect(differences[0]).toEqual({
    playerId: 2,
    weightDifference: -0.25,
    rivalCount: 1,
    netPoints: -2.5,
  });
});

test('counts a shared player for the side whose captain he is', () => {
  const { differences } = computeOwnershipDifferences(
    buildSelection([1, 2], 1),
    [buildSelection([1, 2], 2)],
    buildContext([10, 4]),
  );

  expect(differences).toMatchObject([
    { playerId: 1, weightDifference: 0.5, netPoints: 5 },
    { playerId: 2, weightDifference: -0.5, netPoints: -2 },
  ]);
});

test('ignores the captain in a league without the captain bonus', () => {
  const { differences } = computeOwnershipDifferences(
    buildSelection([1], 1),
    [buildSelection([1])],
    buildContext([10], 1),
  );

  expect(differences).toMatchObject([{ weightDifference: 0, netPoints: 0 }]);
});

test('rounds thirds so that they add up to the lead', () => {
  const rivals = [buildSelection([2]), buildSelection([3]), buildSelection([4])];

  const summary = computeOwnershipDifferences(
    buildSelection([1]),
    rivals,
    buildContext([3, 1, 1, 1]),
  );

  expect(summary).toMatchObject({ rivalMeanPoints: 1, leadPoints: 2 });
  expect(summary.differences.map(({ netPoints }) => netPoints)).toEqual([3, -0.33, -0.33, -0.34]);
});

test('rejects an empty list of rivals', () => {
  expect(() => computeOwnershipDifferences(buildSelection([1]), [], buildContext([]))).toThrow(
    'rivals.length must be at least 1, received 0',
  );
});

const selectionArbitrary = fc
  .shuffledSubarray(PLAYER_IDS, { minLength: 12, maxLength: 12 })
  .map((lineup) => buildSelection(lineup, lineup[0]));

function createLeagueArbitrary(pointsDivisor) {
  const pointsArbitrary = fc
    .integer({ min: -8 * pointsDivisor, max: 30 * pointsDivisor })
    .map((value) => value / pointsDivisor);
  return fc.record({
    user: selectionArbitrary,
    rivals: fc.array(selectionArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
    pointsList: fc.array(pointsArbitrary, { minLength: 30, maxLength: 30 }),
    captainFactor: fc.constantFrom(1, 1.5, 2),
  });
}

test("the net points add up to the user's lead over the rivals' mean", () => {
  fc.assert(
    fc.property(createLeagueArbitrary(100), ({ user, rivals, pointsList, captainFactor }) => {
      const context = buildContext(pointsList, captainFactor);
      const rivalPoints = sumDecimals(rivals.map((rival) => computeLivePoints(rival, context)));
      const expectedLead = subtractDecimals(
        computeLivePoints(user, context),
        divideDecimal(rivalPoints, rivals.length),
      );

      const { differences } = computeOwnershipDifferences(user, rivals, context);

      expect(sumDecimals(differences.map(({ netPoints }) => netPoints))).toBe(expectedLead);
    }),
    { numRuns: 500 },
  );
});

test("a player's net points are within a hundredth of his points times the weight difference", () => {
  fc.assert(
    fc.property(createLeagueArbitrary(10), ({ user, rivals, pointsList, captainFactor }) => {
      const { differences } = computeOwnershipDifferences(
        user,
        rivals,
        buildContext(pointsList, captainFactor),
      );

      for (const { playerId, weightDifference, netPoints } of differences) {
        expect(Math.abs(netPoints - pointsList[playerId - 1] * weightDifference)).toBeLessThan(
          0.01,
        );
      }
    }),
  );
});
