import { buildScoredLineup, buildTeamRound } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { buildLineupBreakdown } from './lineupEntries';

function buildBreakdown(descriptions, { isFinal = false } = {}) {
  const { selection, context } = buildScoredLineup(descriptions);
  const scores = isFinal ? [...context.scoresByPlayerId.values()] : null;
  return buildLineupBreakdown(buildTeamRound({ ...selection, isFinal, scores }), context);
}

const listStarters = (descriptions) => buildBreakdown(descriptions).starters;

test('orders starters by position', () => {
  const starters = listStarters([{ position: 'COACH' }, { position: 'FWD' }, { position: 'GK' }]);

  expect(starters.map(({ player }) => player.position)).toEqual(['GK', 'FWD', 'COACH']);
});

test("gives the captain's points with and without the factor", () => {
  expect(listStarters([{ points: 14.2, role: 'captain' }])).toMatchObject([
    { points: 14.2, countedPoints: 21.3 },
  ]);
});

test('gives null points to a listed player who has not played', () => {
  expect(listStarters([{ points: 0, hasPlayed: false }])).toMatchObject([
    { points: null, countedPoints: null, hasPlayed: false },
  ]);
});

test('keeps the points of a player booked on the bench', () => {
  expect(listStarters([{ points: -1, hasPlayed: false }])).toMatchObject([{ points: -1 }]);
});

test('gives 0 points to a player who has played without scoring', () => {
  expect(listStarters([{ points: 0 }])).toMatchObject([{ points: 0, hasPlayed: true }]);
});

test('marks the captain and the luxury reserve', () => {
  expect(buildBreakdown([{ role: 'captain' }, { role: 'luxuryReserve' }])).toMatchObject({
    starters: [{ isCaptain: true, isLuxuryReserve: false }],
    reserves: [{ isCaptain: false, isLuxuryReserve: true }],
  });
});

test("joins each player with his scouts and his club's match", () => {
  expect(listStarters([{ points: 8, scouts: { G: 1 } }, { match: 'inPlay' }])).toMatchObject([
    { scouts: { G: 1 }, match: { status: 'finished' }, isMatchOver: true },
    { match: { status: 'inPlay' }, isMatchOver: false },
  ]);
});

test('ignores the current matches in a final round', () => {
  expect(buildBreakdown([{ match: 'inPlay' }], { isFinal: true }).starters).toMatchObject([
    { match: null, isMatchOver: true },
  ]);
});

test.each([
  [false, 1],
  [true, 0],
])('with isFinal %s, lists %i substitutions', (isFinal, expected) => {
  const squad = [{ points: 2 }, { points: 9, role: 'luxuryReserve' }];

  expect(buildBreakdown(squad, { isFinal }).substitutions).toHaveLength(expected);
});
