import { buildScoredLineup, buildTeamRound } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { buildLineupBreakdown } from './lineupEntries';

function listStarters(descriptions) {
  const { selection, context } = buildScoredLineup(descriptions);
  return buildLineupBreakdown(buildTeamRound(selection), context).starters;
}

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
  expect(listStarters([{ points: 0, hasPlayed: false }])).toMatchObject([{ points: null }]);
});

test('keeps the points of a player booked on the bench', () => {
  expect(listStarters([{ points: -1, hasPlayed: false }])).toMatchObject([{ points: -1 }]);
});
