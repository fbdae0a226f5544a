import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumDecimals } from '../decimal';
import { rankTeams } from './rankTeams';

function buildEntries(pointsList) {
  return pointsList.map((points, index) => ({ teamId: index + 1, points }));
}

const entriesArbitrary = fc.array(fc.option(fc.integer({ min: -3, max: 3 }))).map(buildEntries);

test('sorts by points, highest first', () => {
  expect(rankTeams(buildEntries([-2, 55, 37])).map(({ teamId }) => teamId)).toEqual([2, 3, 1]);
});

test('gives equal points the same position and skips the next one', () => {
  const ranking = rankTeams(buildEntries([60, 50, 50, 40]));

  expect(ranking.map(({ position }) => position)).toEqual([1, 2, 2, 4]);
});

test('ties three scores of 1.2 with one score of 3.6', () => {
  const ranking = rankTeams(buildEntries([sumDecimals([1.2, 1.2, 1.2]), 3.6]));

  expect(ranking.map(({ position }) => position)).toEqual([1, 1]);
});

test('puts null points after negative points, with no position', () => {
  expect(rankTeams(buildEntries([null, -5]))).toEqual([
    { teamId: 2, points: -5, position: 1 },
    { teamId: 1, points: null, position: null },
  ]);
});

test('a position is one more than the count of teams with more points', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const scoredEntries = rankTeams(entries).filter(({ points }) => points !== null);
      for (const entry of scoredEntries) {
        const aboveCount = scoredEntries.filter(({ points }) => points > entry.points).length;
        expect(entry.position).toBe(aboveCount + 1);
      }
    }),
  );
});

test('the ranking does not depend on the input order', () => {
  const permutationsArbitrary = entriesArbitrary.chain((entries) =>
    fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
  );

  fc.assert(
    fc.property(permutationsArbitrary, ([entries, shuffledEntries]) => {
      expect(rankTeams(shuffledEntries)).toEqual(rankTeams(entries));
    }),
  );
});
