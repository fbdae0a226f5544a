import { expect, test } from 'vitest';
import { decideMatch } from './matchOutcome';

const buildEntry = (overrides) => ({
  teamId: 1,
  finalPoints: 50,
  value: 100,
  seed: 2,
  ...overrides,
});

test.each([
  [
    'higher finalPoints before value and seed',
    { finalPoints: 50.01, value: 90, seed: 3 },
    'finalPoints',
  ],
  ['the higher value when finalPoints are equal', { value: 110, seed: 3 }, 'value'],
  ['the smaller seed when finalPoints and value are equal', { seed: 1 }, 'seed'],
])('selects %s, on either side', (_, overrides, decidedBy) => {
  const winner = buildEntry({ teamId: 2, ...overrides });
  const loser = buildEntry({});

  expect(decideMatch(winner, loser)).toEqual({ winner, loser, decidedBy });
  expect(decideMatch(loser, winner)).toEqual({ winner, loser, decidedBy });
});
