import {
  buildMatch,
  buildPlayer,
  buildScoringContext,
  buildStandingRow,
} from '@parciometro/builders';
import { expect, test } from 'vitest';
import { computeAdjacentPointDifferences } from './adjacentPointDifferences';

/** `pointsList` holds the totals of teams 1, 2 and so on. */
function computeDifferences(pointsList, userTeamId, overrides = {}) {
  return computeAdjacentPointDifferences({
    userTeamId,
    standings: pointsList.map((points, index) => buildStandingRow({ teamId: index + 1, points })),
    selectionsByTeamId: new Map(),
    context: buildScoringContext(),
    ...overrides,
  });
}

/** The match of players 1 and 2 has finished, that of 3 and 4 is in play, that of 5 and 6 is to come. */
function findRemainingPlayers(user, rival, captainFactor = 1.5) {
  const context = buildScoringContext({
    captainFactor,
    players: [1, 2, 3, 4, 5, 6].map((playerId) => buildPlayer({ playerId, clubId: playerId })),
    matches: [
      buildMatch({ homeClubId: 1, awayClubId: 2, status: 'finished' }),
      buildMatch({ homeClubId: 3, awayClubId: 4, status: 'inPlay' }),
      buildMatch({ homeClubId: 5, awayClubId: 6, status: 'scheduled' }),
    ],
  });
  const selectionsByTeamId = new Map([
    [1, { captainId: null, ...rival }],
    [2, { captainId: null, ...user }],
  ]);
  return computeDifferences([60, 50], 2, { selectionsByTeamId, context }).above.remainingPlayers;
}

test('returns the gap to the team above and the lead over the team below', () => {
  expect(computeDifferences([90, 79.46, 72.45, 66.9, 10], 3)).toMatchObject({
    above: { rival: { teamId: 2 }, pointDifference: 7.01 },
    below: { rival: { teamId: 4 }, pointDifference: 5.55 },
  });
});

test('returns no team above the leader', () => {
  expect(computeDifferences([60, 50], 1).above).toBeNull();
});

test('does not count a team with null points as the team below', () => {
  expect(computeDifferences([60, 50, null], 2).below).toBeNull();
});

test('does not count a team with null points as above negative points', () => {
  expect(computeDifferences([60, -2, null], 2).above.rival.teamId).toBe(1);
});

test('returns a tied team as the team below, even if it is listed first', () => {
  expect(computeDifferences([60, 50, 50, 40], 3)).toMatchObject({
    above: { rival: { teamId: 1 }, pointDifference: 10 },
    below: { rival: { teamId: 2 }, pointDifference: 0 },
  });
});

test('returns neither team for a user with null points', () => {
  expect(computeDifferences([60, null], 2)).toEqual({ above: null, below: null });
});

test.each([1, 2])('returns null remainingPlayers with only the lineup of team %i', (teamId) => {
  const selectionsByTeamId = new Map([[teamId, { lineup: [1], captainId: null }]]);

  expect(computeDifferences([60, 50], 2, { selectionsByTeamId }).above.remainingPlayers).toBeNull();
});

test('lists the players of one side only whose match has not finished', () => {
  expect(findRemainingPlayers({ lineup: [1, 3, 6] }, { lineup: [2, 5, 6] })).toMatchObject({
    user: [{ player: { playerId: 3 }, isCaptain: false }],
    rival: [{ player: { playerId: 5 }, isCaptain: false }],
  });
});

test('lists a shared player on the side whose captain he is', () => {
  expect(findRemainingPlayers({ lineup: [5], captainId: 5 }, { lineup: [5] })).toMatchObject({
    user: [{ player: { playerId: 5 }, isCaptain: true }],
    rival: [],
  });
});

test('omits a shared captain in a league without the captain bonus', () => {
  expect(findRemainingPlayers({ lineup: [5], captainId: 5 }, { lineup: [5] }, 1)).toEqual({
    user: [],
    rival: [],
  });
});
