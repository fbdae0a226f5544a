import { buildMarketStatus, buildStandingRow } from '@parciometro/builders';
import { describe, expect, test } from 'vitest';
import { computeLiveStandings, isFirstRoundOfPeriod } from './liveStandings';

describe('isFirstRoundOfPeriod', () => {
  test.each([
    { filter: 'round', market: { round: 24 }, expected: true },
    { filter: 'championship', market: { round: 1 }, expected: true },
    { filter: 'championship', market: { round: 20, isFirstRoundOfMonth: true }, expected: false },
    { filter: 'half', market: { round: 1 }, expected: true },
    { filter: 'half', market: { round: 19 }, expected: false },
    { filter: 'half', market: { round: 20 }, expected: true },
    { filter: 'half', market: { round: 21 }, expected: false },
    { filter: 'month', market: { round: 1 }, expected: true },
    { filter: 'month', market: { round: 22, isFirstRoundOfMonth: true }, expected: true },
    { filter: 'month', market: { round: 20 }, expected: false },
    { filter: 'patrimony', market: { round: 1 }, expected: false },
  ])('is $expected for $filter and market $market', ({ filter, market, expected }) => {
    expect(isFirstRoundOfPeriod(filter, buildMarketStatus(market))).toBe(expected);
  });
});

describe('computeLiveStandings', () => {
  const standings = [
    buildStandingRow({ teamId: 1, points: 1000.1, position: 1, roundPoints: 70, valueChange: 2 }),
    buildStandingRow({ teamId: 2, points: 990.1, position: 2, previousPosition: 5 }),
  ];

  function buildLiveRound(pointsList, { startsPeriod = false } = {}) {
    return {
      pointsByTeamId: new Map(pointsList.map((points, index) => [index + 1, points])),
      startsPeriod,
    };
  }

  test('adds the live points to each total and sorts again', () => {
    expect(computeLiveStandings(standings, buildLiveRound([20.2, 55.35]))).toMatchObject([
      { teamId: 2, position: 1, points: 1045.45, roundPoints: 55.35 },
      { teamId: 1, position: 2, points: 1020.3, roundPoints: 20.2 },
    ]);
  });

  test('takes the position after the last final round as the previous position', () => {
    expect(computeLiveStandings(standings, buildLiveRound([20, 55]))).toMatchObject([
      { teamId: 2, previousPosition: 2 },
      { teamId: 1, previousPosition: 1 },
    ]);
  });

  test('starts a new period from zero, with no previous position', () => {
    const liveRound = buildLiveRound([20, 25], { startsPeriod: true });

    expect(computeLiveStandings(standings, liveRound)).toMatchObject([
      { teamId: 2, points: 25, previousPosition: null },
      { teamId: 1, points: 20, previousPosition: null },
    ]);
  });

  test('keeps the total of a team without live points, and no figure of the last round', () => {
    expect(computeLiveStandings(standings, buildLiveRound([null, 5]))[0]).toMatchObject({
      teamId: 1,
      points: 1000.1,
      roundPoints: null,
      valueChange: null,
    });
  });

  test('gives null points, not 0, to a team without live points in a new period', () => {
    const liveRound = buildLiveRound([null, -3], { startsPeriod: true });

    expect(computeLiveStandings(standings, liveRound)).toMatchObject([
      { teamId: 2, points: -3, position: 1 },
      { teamId: 1, points: null, position: null },
    ]);
  });

  test('ranks a team without a previous result by its live points', () => {
    const newTeam = buildStandingRow({ points: null, position: null });

    expect(computeLiveStandings([newTeam], buildLiveRound([40]))).toMatchObject([
      { points: 40, position: 1, previousPosition: null },
    ]);
  });
});
