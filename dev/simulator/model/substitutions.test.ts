import { expect, test } from 'vitest';
import { POSITION } from '../data/gameRules';
import { applySubstitutions } from './substitutions';
import { computeLineupPoints } from './teams';

/** Scores two forwards and their reserve. Null points mean that the player did not play. */
function computeTotal({ points, isLuxury }) {
  const players = points.map(() => ({ positionId: POSITION.FWD }));
  const [captain, starter, reserve] = players;
  const entries = players
    .map((player, index) => [player, points[index]])
    .filter(([, value]) => value !== null);
  const round = {
    scouts: new Map(entries.map(([player]) => [player, new Map()])),
    result: { points: new Map(entries) },
  };
  const lineup = {
    starters: [starter, captain],
    captain,
    reserves: [reserve],
    luxuryReserve: isLuxury ? reserve : undefined,
  };
  return computeLineupPoints(round, applySubstitutions(round, lineup));
}

test.each([
  ['a reserve replaces an absent starter', [400, null, 600], false, 1200],
  ['a reserve with negative points stays out', [400, null, -100], false, 600],
  ['a reserve inherits the captaincy', [null, null, 600], false, 900],
  ['an ordinary reserve stays out when all starters played', [400, 500, 800], false, 1100],
  [
    'the luxury reserve replaces the lowest score before the captain factor',
    [400, 500, 800],
    true,
    1700,
  ],
  ['the luxury reserve replaces the captain on a tie', [400, 400, 800], true, 1600],
  ['the luxury reserve stays out with fewer points', [400, 500, 300], true, 1100],
])('%s', (_, points, isLuxury, expected) => {
  expect(computeTotal({ points, isLuxury })).toBe(expected);
});
