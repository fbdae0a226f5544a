import { buildTeam, buildTeamRound } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { computeGroupStandings } from './groupStandings';

const FINAL_TEAM_ROUNDS = [
  buildTeamRound({
    teamId: 1,
    isFinal: true,
    finalPoints: 40,
    championshipPoints: 1040,
    value: 112,
    valueChange: 5,
  }),
  buildTeamRound({
    teamId: 2,
    isFinal: true,
    finalPoints: 80,
    championshipPoints: 1070,
    value: 110,
    valueChange: -1,
  }),
];

function computeStandings(filter, overrides = {}) {
  return computeGroupStandings({
    filter,
    teams: [buildTeam({ teamId: 1 }), buildTeam({ teamId: 2 })],
    teamRounds: FINAL_TEAM_ROUNDS,
    previousTeamRounds: [],
    ...overrides,
  });
}

test('ranks the championship, against the totals before the round', () => {
  expect(computeStandings('championship')).toMatchObject([
    { teamId: 2, points: 1070, position: 1, previousPosition: 2, roundPoints: 80 },
    { teamId: 1, points: 1040, position: 2, previousPosition: 1, roundPoints: 40 },
  ]);
});

test('ranks the patrimony, against the values before the round', () => {
  expect(computeStandings('patrimony')).toMatchObject([
    { teamId: 1, points: 112, position: 1, previousPosition: 2, valueChange: 5 },
    { teamId: 2, points: 110, position: 2, previousPosition: 1, valueChange: -1 },
  ]);
});

test('ranks a round, against the previous round', () => {
  const previousTeamRounds = [
    buildTeamRound({ teamId: 1, finalPoints: 60 }),
    buildTeamRound({ teamId: 2, finalPoints: 50 }),
  ];

  expect(computeStandings('round', { previousTeamRounds })).toMatchObject([
    { teamId: 2, points: 80, position: 1, previousPosition: 2 },
    { teamId: 1, points: 40, position: 2, previousPosition: 1 },
  ]);
});

test.each(['championship', 'patrimony'])(
  'gives no previous %s position after a first result',
  (filter) => {
    const teamRounds = [buildTeamRound({ isFinal: true, finalPoints: 40, championshipPoints: 40 })];

    expect(computeStandings(filter, { teamRounds })[0]).toMatchObject({
      position: 1,
      previousPosition: null,
    });
  },
);

test('uses the totals before a round in progress, with no previous position', () => {
  const teamRounds = [buildTeamRound({ championshipPoints: 1000, livePoints: 30 })];

  expect(computeStandings('championship', { teamRounds })[0]).toMatchObject({
    points: 1000,
    previousPosition: null,
  });
});

test('lists a team without a record last, with null points', () => {
  const teamRounds = FINAL_TEAM_ROUNDS.slice(1);

  expect(computeStandings('round', { teamRounds })[1]).toMatchObject({
    teamId: 1,
    points: null,
    position: null,
  });
});

test("shows a renamed team under its record's name", () => {
  const teamRounds = [buildTeamRound({ team: buildTeam({ name: 'Renamed' }) })];

  expect(computeStandings('patrimony', { teamRounds })[0].team.name).toBe('Renamed');
});
