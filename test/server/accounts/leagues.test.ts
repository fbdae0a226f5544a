import { leaguesResponseSchema, standingsResponseSchema } from '@parciometro/contract';
import { range, sortBy } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { LEAGUES, TEAM_IDS } from '../../../dev/simulator';
import { startServerForTest, startTestServer, type TestServer } from '../../support/server';
import { signInWithTokens } from './signIn';

const LAST_FINAL_ROUND = 23;

let server: TestServer;
let token: string;

beforeAll(async () => {
  server = await startTestServer({ simulator: { teamCount: 250 } });
  token = await signInWithTokens(server);
});
beforeEach(() => {
  server.simulator.clearFaults();
  server.simulator.clearRequests();
});
afterAll(() => server.stop());

const clearLeagueCache = () => server.restart();

async function getLeagues() {
  return leaguesResponseSchema.parse((await server.request('/leagues', { token })).body);
}

function requestStandings({ slug }: { slug: string }, query = '', sessionToken = token) {
  return server.request(`/leagues/${slug}/standings?${query}`, { token: sessionToken });
}

async function getStandings(league: { slug: string }, query = '') {
  return standingsResponseSchema.parse((await requestStandings(league, query)).body);
}

function sortByOfficialPoints(teamIds: number[], round: number) {
  const getPoints = (teamId: number) => server.simulator.getOfficialResult(teamId, round).points;
  return teamIds.toSorted((first, second) => getPoints(second) - getPoints(first));
}

describe('GET /leagues', () => {
  test("lists the points leagues and omits the game's knockout league", async () => {
    expect(await getLeagues()).toMatchObject([
      { leagueId: 'liga-da-firma', name: 'Liga da Firma', teamCount: 10, hasCaptainBonus: true },
      { leagueId: 'resenha-de-domingo', teamCount: 24 },
      { leagueId: 'raiz-sem-capitao', hasCaptainBonus: false },
      { leagueId: 'nacional', teamCount: 250 },
    ]);
  });

  test('lists every member of a small league and the first page of a large one', async () => {
    expect((await getLeagues()).map(({ teamIds }) => teamIds.length)).toEqual([10, 24, 8, 20]);
  });

  test("gives the user's standing and the best other team", async () => {
    const { rows, userRow } = await getStandings(LEAGUES.office);
    const rivalRow = rows.find(({ teamId }) => teamId !== 1);

    expect((await getLeagues())[0]).toMatchObject({
      userPosition: userRow.position,
      userPreviousPosition: userRow.previousPosition,
      userPoints: userRow.points,
      topRival: { team: rivalRow.team, points: rivalRow.points },
    });
  });

  test.each([500, 403, 401])('lists a league whose table responds %i', async (status) => {
    await clearLeagueCache();
    server.simulator.injectFault('/auth/liga/liga-da-firma', { status });

    const [failedLeague, otherLeague] = await getLeagues();

    expect(failedLeague).toMatchObject({ teamCount: 10, teamIds: [], userPosition: null });
    expect(otherLeague.teamIds).toHaveLength(24);
  });
});

describe('GET /leagues/{id}/standings', () => {
  test("joins the game's pages of 20 and 4 teams", async () => {
    const { rows, teamCount, nextPage } = await getStandings(LEAGUES.friends);

    expect(sortBy(rows, ['teamId']).map(({ teamId }) => teamId)).toEqual(range(1, 25));
    expect({ teamCount, nextPage }).toEqual({ teamCount: 24, nextPage: null });
  });

  test('serves the five filters of a small league from one read of its pages', async () => {
    await clearLeagueCache();

    for (const filter of ['championship', 'half', 'month', 'round', 'patrimony']) {
      const points = (await getStandings(LEAGUES.office, `filter=${filter}`)).rows.map(
        (row) => row.points,
      );

      expect(points).toEqual(points.toSorted((first, second) => second - first));
    }
    expect(server.simulator.countRequests('/auth/liga/')).toBe(1);
  });

  test('gives the value, value change and points of the last final round', async () => {
    const { points, value, valueChange } = server.simulator.getOfficialResult(1, LAST_FINAL_ROUND);

    const { userRow } = await getStandings(LEAGUES.office, 'filter=patrimony');

    expect(userRow).toMatchObject({
      period: '23',
      points: value,
      roundPoints: points,
      valueChange,
    });
  });

  test("serves a large league by page, with the user's row on each", async () => {
    const secondPage = await getStandings(LEAGUES.national, 'filter=month&page=2');
    const lastPage = await getStandings(LEAGUES.national, 'filter=month&page=13');

    expect(secondPage.rows.map(({ position }) => position)).toEqual(range(21, 41));
    expect(secondPage).toMatchObject({ teamCount: 250, nextPage: 3, userRow: { teamId: 1 } });
    expect(lastPage.rows).toHaveLength(10);
    expect(lastPage).toMatchObject({ nextPage: null, userRow: { teamId: 1 } });
  });

  test("keeps the game's positions for the last final round of a large league", async () => {
    const { rows } = await getStandings(LEAGUES.national, 'filter=round&period=23&page=2');

    expect(rows[0]).toMatchObject({ position: 21, previousPosition: null });
  });

  test('ranks a closed round, with arrows from the round before it', async () => {
    const { rows } = await getStandings(LEAGUES.office, 'filter=round&period=10');

    const previousOrder = sortBy(rows, ['previousPosition', 'teamId']).map(({ teamId }) => teamId);
    expect(rows.map(({ teamId }) => teamId)).toEqual(sortByOfficialPoints(range(1, 11), 10));
    expect(previousOrder).toEqual(sortByOfficialPoints(range(1, 11), 9));
  });

  test('gives no arrows for round 1', async () => {
    const { rows } = await getStandings(LEAGUES.office, 'filter=round&period=1');

    expect(rows.map((row) => row.previousPosition)).toEqual(Array(10).fill(null));
  });

  test('gives a team without a lineup no points and no position', async () => {
    const { rows } = await getStandings(LEAGUES.friends, 'filter=round&period=10');

    expect(rows.at(-1)).toMatchObject({ teamId: TEAM_IDS.noLineup, points: null, position: null });
  });

  test("computes the game's own round table in a league without the captain bonus", async () => {
    const gameTable = await getStandings(LEAGUES.noCaptain, 'filter=round');

    const computedTable = await getStandings(LEAGUES.noCaptain, 'filter=round&period=23');

    const [{ teamId, points }] = computedTable.rows;
    expect(computedTable.rows).toEqual(gameTable.rows);
    expect(points).not.toBe(server.simulator.getOfficialResult(teamId, LAST_FINAL_ROUND).points);
  });

  test('keeps the row of a team whose round request fails', async () => {
    server.simulator.injectFault('/time/id/4/15', { status: 500 });

    const { rows } = await getStandings(LEAGUES.office, 'filter=round&period=15');

    expect(rows.filter(({ valueChange }) => valueChange === null)).toMatchObject([
      { teamId: 4, points: null, position: null },
    ]);
  });

  test('responds without a slow team, and lists it as pending', async () => {
    server.simulator.injectFault('/time/id/4/18', { delayMs: 7_500 });

    const { rows, pendingTeamIds } = await getStandings(LEAGUES.office, 'filter=round&period=18');

    expect(rows).toHaveLength(10);
    expect(pendingTeamIds).toEqual([4]);
  });

  test('rejects a period that is not a final round', async () => {
    const { status, body } = await requestStandings(LEAGUES.office, 'filter=round&period=24');

    expect(status).toBe(400);
    expect(body.message).toBe('period: expected a final round (at most 23), received 24');
  });

  test('never serves a cached league to an account that the game refuses', async () => {
    await getStandings(LEAGUES.office);

    const response = await requestStandings(LEAGUES.office, '', await signInWithTokens(server, 2));

    expect(response).toMatchObject({ status: 403, body: { code: 'league_forbidden' } });
  });

  test('gives each account its own userRow of a shared league', async () => {
    await getStandings(LEAGUES.national);

    const { body } = await requestStandings(
      LEAGUES.national,
      '',
      await signInWithTokens(server, 2),
    );

    expect(body.userRow.teamId).toBe(2);
  });

  test('keeps the session when the game responds 401 for one league only', async () => {
    await clearLeagueCache();
    server.simulator.injectFault('/auth/liga/liga-da-firma', { status: 401 });

    expect((await requestStandings(LEAGUES.office)).status).toBe(403);
    expect((await requestStandings(LEAGUES.friends)).status).toBe(200);
  });

  test('refreshes an expired access token', async () => {
    await clearLeagueCache();
    server.simulator.expireAccessTokens();

    expect((await requestStandings(LEAGUES.friends)).status).toBe(200);
  });

  test('has no points before round 1 is final, and its results right after', async () => {
    const newSeason = await startServerForTest({ simulator: { teamCount: 30, startRound: 1 } });
    const options = { token: await signInWithTokens(newSeason) };
    const getUserRow = async () =>
      (await newSeason.request('/leagues/liga-da-firma/standings', options)).body.userRow;

    expect(await getUserRow()).toMatchObject({ period: '0', points: null, valueChange: null });

    await newSeason.advanceMarket();
    await newSeason.advanceMarket();

    const { points, valueChange } = newSeason.simulator.getOfficialResult(1, 1);
    expect(await getUserRow()).toMatchObject({ period: '1', points, valueChange });
  });
});
