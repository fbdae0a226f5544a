import { buildTeam } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { seedByChampionshipPoints, seedByDraw, swapSeeds } from './seeding';

const TEAMS = [1, 2, 3, 4].map((teamId) => buildTeam({ teamId }));
const listIds = (teams) => teams.map(({ teamId }) => teamId);

test('seeds by championship points, with a team without points last', () => {
  const teamRounds = [null, 900, 1200.5, -3].map((championshipPoints, index) => ({
    teamId: index + 1,
    championshipPoints,
  }));

  expect(listIds(seedByChampionshipPoints(TEAMS, teamRounds))).toEqual([3, 2, 4, 1]);
});

test('seeds a draw in the order of the random numbers', () => {
  const randomNumbers = [0.7, 0.1, 0.9, 0.4];

  expect(listIds(seedByDraw(TEAMS, () => randomNumbers.shift()))).toEqual([2, 4, 1, 3]);
});

test('swaps two seeds and keeps the others', () => {
  expect(listIds(swapSeeds(TEAMS, TEAMS[0], TEAMS[2]))).toEqual([3, 2, 1, 4]);
});
