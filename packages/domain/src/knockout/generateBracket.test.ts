import { buildKnockout } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { KNOCKOUT_SIZES } from '../model';
import { generateBracket } from './generateBracket';

function listFirstStagePairs(size) {
  return generateBracket(buildKnockout({ size }))
    .filter(({ stage }) => stage === 0)
    .map(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]);
}

test('pairs 8 seeds as 1-8, 4-5, 2-7 and 3-6', () => {
  expect(listFirstStagePairs(8).map((pair) => pair.join('-'))).toEqual([
    '1-8',
    '4-5',
    '2-7',
    '3-6',
  ]);
});

test.each(KNOCKOUT_SIZES)('pairs seed i with seed size + 1 - i among %i teams', (size) => {
  const seedSums = listFirstStagePairs(size).map(([home, away]) => home + away);

  expect(new Set(seedSums)).toEqual(new Set([size + 1]));
});

test.each(KNOCKOUT_SIZES)('puts seeds 1 and 2 in opposite halves among %i teams', (size) => {
  const upperHalf = listFirstStagePairs(size)
    .flat()
    .slice(0, size / 2);

  expect(upperHalf.filter((seed) => seed <= 2)).toEqual([1]);
});

test('gives each stage one round, from startRound', () => {
  const matches = generateBracket(buildKnockout({ size: 8, startRound: 10 }));

  expect(matches.map(({ round }) => round)).toEqual([10, 10, 10, 10, 11, 11, 12]);
});

test('leaves later stages without teams', () => {
  expect(generateBracket(buildKnockout()).at(-1)).toMatchObject({
    stage: 1,
    homeTeamId: null,
    awayTeamId: null,
  });
});

test.each([
  ['fewer teams than size', [1, 2, 3]],
  ['more teams than size', [1, 2, 3, 4, 5]],
  ['a repeated team', [1, 2, 3, 3]],
])('rejects a seeding with %s', (_, seeding) => {
  expect(() => generateBracket({ ...buildKnockout(), seeding })).toThrow(
    'seeding must hold 4 distinct team ids',
  );
});
