import {
  buildKnockout,
  buildMarketStatus,
  buildRoundResults,
  buildTeam,
} from '@parciometro/builders';
import { expect, test } from 'vitest';
import { isBracketConsistent } from './bracketConsistency';
import { resolveBracket } from './resolveBracket';

const KNOCKOUT = resolveBracket(
  buildKnockout(),
  buildMarketStatus(),
  buildRoundResults(24, { 1: 60, 4: 50 }),
);
const RESULT = { finalPoints: 10, value: 100 };

function changeMatch(index, changes) {
  return { matches: KNOCKOUT.matches.with(index, { ...KNOCKOUT.matches[index], ...changes }) };
}

test('accepts a stage with one decided and one open match', () => {
  expect(isBracketConsistent(KNOCKOUT)).toBe(true);
});

test.each([
  ['a size that differs from the team count', { size: 8 }],
  ['a repeated seed', { seeding: [1, 2, 3, 3] }],
  ['teamIds that differ from the seeding', { teamIds: [1, 2, 3, 5] }],
  ['a seed without its team', { teams: KNOCKOUT.teams.with(3, buildTeam({ teamId: 5 })) }],
  ['a missing match', { matches: KNOCKOUT.matches.slice(0, 2) }],
  ['a pairing that differs from the seeding', changeMatch(1, { awayTeamId: 4 })],
  ['a match in another round', changeMatch(2, { round: 30 })],
  ['a winner with fewer points', changeMatch(0, { winnerId: 4 })],
  ['a winner without results', changeMatch(1, { winnerId: 2 })],
  ['the result of one side only', changeMatch(1, { homeResult: RESULT })],
  [
    'results of a match without both teams',
    changeMatch(2, { homeResult: RESULT, awayResult: RESULT }),
  ],
  ['a loser in the next stage', changeMatch(2, { homeTeamId: 4 })],
  ['status pending with a result', { status: 'pending' }],
  ['status finished without a champion', { status: 'finished' }],
])('rejects %s', (_, changes) => {
  expect(isBracketConsistent({ ...KNOCKOUT, ...changes })).toBe(false);
});
