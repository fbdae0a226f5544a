import { buildScoredLineup, buildTeamRound, squadArbitrary } from '@parciometro/builders';
import { assert, property, shuffledSubarray } from 'fast-check';
import { expect, test } from 'vitest';
import { subtractDecimals } from '../decimal';
import { buildLineupBreakdown, computeLivePoints } from '../scoring';
import { compareLineups } from './compareLineups';

function compareSelections(descriptions, own, opponent) {
  const { context } = buildScoredLineup(descriptions);
  const listStarters = (selection) =>
    buildLineupBreakdown(buildTeamRound(selection), context).starters;
  return compareLineups(listStarters(own), listStarters(opponent));
}

const listPairIds = ({ differingPairs }) =>
  differingPairs.map(({ own, opponent }) => [own?.player.playerId, opponent?.player.playerId]);

test('counts a player of both sides as common', () => {
  const comparison = compareSelections(
    [{ points: 7 }, { points: 2 }, { points: 3 }],
    { lineup: [1, 2] },
    { lineup: [1, 3] },
  );

  expect(comparison).toMatchObject({
    commonPoints: 7,
    ownDifferingPoints: 2,
    opponentDifferingPoints: 3,
  });
});

test('pairs a captain of one side only with himself, as a difference', () => {
  const comparison = compareSelections(
    [{}, {}, {}],
    { lineup: [2, 1], captainId: 1 },
    { lineup: [1, 3] },
  );

  expect(listPairIds(comparison)).toEqual([
    [1, 1],
    [2, 3],
  ]);
});

test('pairs two shared players with themselves when each side has one as captain', () => {
  const comparison = compareSelections(
    [{}, {}],
    { lineup: [2, 1], captainId: 1 },
    { lineup: [1, 2], captainId: 2 },
  );

  expect(listPairIds(comparison)).toEqual([
    [1, 1],
    [2, 2],
  ]);
});

test('leaves a side empty where the formations differ', () => {
  const comparison = compareSelections(
    [{ position: 'FB' }, { position: 'FWD' }],
    { lineup: [1] },
    { lineup: [2] },
  );

  expect(listPairIds(comparison)).toEqual([
    [1, undefined],
    [undefined, 2],
  ]);
});

test('the differing players add up to the gap', () => {
  const playerIds = Array.from({ length: 17 }, (_, index) => index + 1);
  const selectionArbitrary = shuffledSubarray(playerIds, { minLength: 12, maxLength: 12 }).map(
    (lineup) => ({ lineup, captainId: lineup[0] }),
  );

  assert(
    property(squadArbitrary, selectionArbitrary, selectionArbitrary, (squad, own, opponent) => {
      const { context } = buildScoredLineup(squad);

      const { ownDifferingPoints, opponentDifferingPoints } = compareSelections(
        squad,
        own,
        opponent,
      );

      expect(subtractDecimals(ownDifferingPoints, opponentDifferingPoints)).toBe(
        subtractDecimals(computeLivePoints(own, context), computeLivePoints(opponent, context)),
      );
    }),
  );
});
