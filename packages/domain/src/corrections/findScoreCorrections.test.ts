import { buildScoredLineup, squadArbitrary } from '@parciometro/builders';
import { assert, property } from 'fast-check';
import { expect, test } from 'vitest';
import { subtractDecimals, sumDecimals } from '../decimal';
import { applySubstitutions, computeLivePoints, projectSubstitutions } from '../scoring';
import { findScoreCorrections } from './findScoreCorrections';

/** The official result of the lineup saved in `partial`, on the scores of `descriptions`. */
function buildOfficialResult(partial, descriptions) {
  const { context } = buildScoredLineup(descriptions);
  const substitutions = projectSubstitutions(partial.selection, context);
  const selection = {
    ...partial.selection,
    ...applySubstitutions(partial.selection, substitutions),
  };
  return { selection, context, finalPoints: computeLivePoints(selection, context) };
}

function findCorrections(partialDescriptions, officialDescriptions) {
  const partial = buildScoredLineup(partialDescriptions);
  const official = buildOfficialResult(partial, officialDescriptions);
  return findScoreCorrections(partial, official, official.finalPoints);
}

test('finds nothing when the official total equals the partial', () => {
  expect(findCorrections([{ points: 3 }], [{ points: 3 }])).toEqual([]);
});

test('names the revised scout', () => {
  expect(
    findCorrections([{ points: 3, scouts: { DS: 2 } }], [{ points: 1.5, scouts: { DS: 1 } }]),
  ).toEqual([
    { type: 'scoutRevised', playerId: 1, scout: 'DS', countChange: -1, pointsChange: -1.5 },
  ]);
});

test("multiplies the captain's revised scout", () => {
  expect(
    findCorrections([{ points: 0, role: 'captain' }], [{ points: 5, scouts: { A: 1 } }]),
  ).toMatchObject([{ scout: 'A', pointsChange: 7.5 }]);
});

test("reports a coach's change without a scout", () => {
  expect(
    findCorrections([{ position: 'COACH', points: 4.15 }], [{ position: 'COACH', points: 4.26 }]),
  ).toEqual([{ type: 'pointsRevised', playerId: 1, pointsChange: 0.11 }]);
});

test('names the reserve who came in', () => {
  const squad = [{}, { points: 6, role: 'reserve' }];

  expect(findCorrections(squad, squad)).toEqual([
    { type: 'substitution', starterId: 1, reserveId: 2, isLuxuryReserve: false, pointsChange: 6 },
  ]);
});

test('marks a substitution by the luxury reserve rule', () => {
  const squad = [{ points: 2 }, { points: 6, role: 'luxuryReserve' }];

  expect(findCorrections(squad, squad)).toMatchObject([{ isLuxuryReserve: true, pointsChange: 4 }]);
});

test('does not mark a luxury reserve who replaced an absent starter', () => {
  const squad = [{}, { points: 6, role: 'luxuryReserve' }];

  expect(findCorrections(squad, squad)).toMatchObject([{ isLuxuryReserve: false }]);
});

test('reports the part of the total that no player explains', () => {
  const lineup = buildScoredLineup([{ points: 3 }]);

  expect(findScoreCorrections(lineup, lineup, 3.2)).toEqual([
    { type: 'totalAdjusted', pointsChange: 0.2 },
  ]);
});

test("the players' corrections add up to the difference between the totals", () => {
  assert(
    property(squadArbitrary, squadArbitrary, (partialSquad, officialSquad) => {
      const partial = buildScoredLineup(partialSquad);
      const official = buildOfficialResult(partial, officialSquad);

      const corrections = findScoreCorrections(partial, official, official.finalPoints).filter(
        ({ type }) => type !== 'totalAdjusted',
      );

      expect(sumDecimals(corrections.map(({ pointsChange }) => pointsChange))).toBe(
        subtractDecimals(
          official.finalPoints,
          computeLivePoints(partial.selection, partial.context),
        ),
      );
    }),
  );
});
