import { teamRoundResponseSchema, teamRoundsResponseSchema } from '@parciometro/contract';
import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { TEAM_IDS } from '../../dev/simulator';
import { startTestServer, type TestServer } from '../support/server';

// Tests share the server's cache, so each one reads teams of its own.
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  server.simulator.clearFaults();
  server.simulator.clearRequests();
});
afterAll(() => server.stop());

async function fetchTeamRounds(teamIds: number[]) {
  const { body } = await server.request(`/team-rounds?teamIds=${teamIds.join()}`);
  return teamRoundsResponseSchema.parse(body);
}

test('finds teams by name', async () => {
  const { body } = await server.request('/teams/search?q=Tigres da Vila');

  expect(body[0]).toMatchObject({
    teamId: 1,
    name: 'Tigres da Vila',
    ownerNickname: 'Rafa Moreira',
  });
});

test('sends one request for searches that differ in case and spacing', async () => {
  const first = await server.request('/teams/search?q=%20resenha%20%20UNITED');
  const second = await server.request('/teams/search?q=Resenha United');

  expect([first.body[0].teamId, second.body[0].teamId]).toEqual([2, 2]);
  expect(server.simulator.countRequests('/times')).toBe(1);
});

test('serves the round in progress with live points and no final values', async () => {
  const { body } = await server.request('/teams/1/round');

  expect(teamRoundResponseSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({
    round: 24,
    isFinal: false,
    livePoints: server.simulator.getLivePoints(1),
    finalPoints: null,
    valueChange: null,
  });
});

test("serves a final round with the game's total, and applies no substitution again", async () => {
  const { points, value, valueChange } = server.simulator.getOfficialResult(1, 20);

  const { body } = await server.request('/teams/1/round?round=20');

  expect(body).toMatchObject({ finalPoints: points, projectedPoints: points, value, valueChange });
});

test('gives a team without a lineup null points', async () => {
  const { body } = await server.request(`/teams/${TEAM_IDS.noLineup}/round`);

  expect(body).toMatchObject({ lineup: [], livePoints: null, projectedPoints: null });
});

test('requests an unknown team from the game once', async () => {
  await server.request('/teams/999999/round');

  const response = await server.request('/teams/999999/round');

  expect(response).toMatchObject({ status: 404, body: { code: 'team_not_found' } });
  expect(server.simulator.countRequests('/time/id/')).toBe(1);
});

test('rejects a round whose deadline has not passed', async () => {
  const response = await server.request('/teams/1/round?round=25');

  expect(response).toMatchObject({ status: 404, body: { code: 'round_not_started' } });
});

test('shares one game request among concurrent reads of a team', async () => {
  server.simulator.injectFault('/time/id/', { delayMs: 100 });

  await Promise.all(range(30).map(() => fetchTeamRounds([30])));

  expect(server.simulator.countRequests('/time/id/')).toBe(1);
});

test('serves 200 stored teams from another replica with no game request', async () => {
  const teamIds = range(101, 301);
  await expect.poll(() => fetchTeamRounds(teamIds)).toMatchObject({ pendingTeamIds: [] });
  const replica = await server.startReplica();

  const { body } = await replica.request(`/team-rounds?teamIds=${teamIds.join()}`);

  expect(body.teamRounds.map(({ teamId }) => teamId)).toEqual(teamIds);
  expect(server.simulator.countRequests('/time/id/')).toBe(200);
});

test('serves a repeated team id once', async () => {
  expect((await fetchTeamRounds([31, 31])).teamRounds).toHaveLength(1);
});

test('lists failing and malformed teams as failed, and serves the others', async () => {
  server.simulator.injectFault('/time/id/41/', { status: 500 });
  server.simulator.injectFault('/time/id/42/', { body: '{"time":[]}' });

  expect(await fetchTeamRounds([40, 41, 42])).toMatchObject({
    teamRounds: [{ teamId: 40 }],
    pendingTeamIds: [],
    failedTeamIds: [41, 42],
  });
});

test('responds with 502 to a failure of the game, and retries on the next read', async () => {
  server.simulator.injectFault('/time/id/43/', { status: 503, count: 1 });

  const failure = await server.request('/teams/43/round');
  const retry = await server.request('/teams/43/round');

  expect(failure).toMatchObject({ status: 502, body: { code: 'game_unavailable' } });
  expect(retry.status).toBe(200);
});

test('lists a slow team as pending, and completes its request in the background', async () => {
  server.simulator.injectFault('/time/id/51/', { delayMs: 5500 });

  const first = await fetchTeamRounds([50, 51]);
  const second = await fetchTeamRounds([51]);

  expect(first).toMatchObject({ teamRounds: [{ teamId: 50 }], pendingTeamIds: [51] });
  expect(second.teamRounds).toMatchObject([{ teamId: 51 }]);
  expect(server.simulator.countRequests('/time/id/51/')).toBe(1);
});

test('serves the history of a team created in round 22', async () => {
  server.simulator.injectFault(/^\/time\/id\/2\/(1?\d|20|21)$/, { status: 404 });
  const { points, value, valueChange } = server.simulator.getOfficialResult(2, 23);

  const { body } = await server.request('/teams/2/history');

  expect(body).toMatchObject([
    { round: 22 },
    { round: 23, finalPoints: points, value, valueChange },
  ]);
});

test('responds with 502, not an incomplete history, when one round fails', async () => {
  server.simulator.injectFault('/time/id/60/7', { status: 500 });

  expect((await server.request('/teams/60/history')).status).toBe(502);
});
