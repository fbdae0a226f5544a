import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import {
  advanceClock,
  FAST_POLLING,
  startServerForTest,
  startTestServer,
  type TestServer,
} from '../support/server';

const SCORES_PATH = '/atletas/pontuados';

async function fetchBody(server: TestServer, path: string) {
  return (await server.request(path)).body;
}

async function expectGoalToArrive(server: TestServer) {
  const afterId = (await fetchBody(server, '/events')).at(-1)?.eventId ?? 0;
  const [{ playerId }] = server.simulator.listPlayersInPlay();
  server.simulator.scoreGoal(playerId);
  await expect
    .poll(() => fetchBody(server, `/events?afterId=${afterId}`))
    .toContainEqual(expect.objectContaining({ type: 'goal', playerId }));
}

describe('with stored scores', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer({ environment: FAST_POLLING });
  });
  afterEach(() => server.simulator.clearFaults());
  afterAll(() => server.stop());

  async function expectNoChangeFromFault(path: string, fault: object) {
    const snapshot = await fetchBody(server, '/scores/live');
    server.simulator.injectFault(path, fault);
    await server.waitForPoll();
    expect(await fetchBody(server, '/scores/live')).toEqual(snapshot);
    server.simulator.clearFaults();
    await server.waitForPoll();
    expect(await fetchBody(server, '/events')).toEqual([]);
  }

  test.each([
    { status: 500 },
    { status: 404 },
    { body: '' },
    { body: '<html>Sobrecarga</html>' },
    { body: '{"mensagem":"Indisponível"}' },
    { body: '{"rodada":24,"atletas":{},"partidas":[]}' },
    { body: '{"rodada":24,"atletas":7,"partidas":[null]}' },
  ])('the response %j from every route changes no score and repeats no event', (fault) =>
    expectNoChangeFromFault('/', fault),
  );

  test('scorers who are missing from a response keep their scores and repeat no goal', async () => {
    const feed = await (await fetch(server.simulator.url + SCORES_PATH)).json();
    const entries = Object.entries(feed.atletas).filter(([, entry]) => !entry.scout?.G);
    const body = JSON.stringify({ ...feed, atletas: Object.fromEntries(entries) });

    await expectNoChangeFromFault(SCORES_PATH, { body });
  });

  test('scores of another round are ignored', async () => {
    const entry = { clube_id: 1, pontuacao: 8, entrou_em_campo: true, scout: { G: 1 } };
    const body = JSON.stringify({ rodada: 23, atletas: { 1: entry } });

    await expectNoChangeFromFault(SCORES_PATH, { body });
  });

  test('a restarted server serves stored data while the game is down', async () => {
    const paths = ['/scores/live', '/teams/1/round', '/players', '/clubs'];
    const fetchBodies = () => Promise.all(paths.map((path) => fetchBody(server, path)));
    const expected = await fetchBodies();
    server.simulator.injectFault('/', { status: 500 });

    await server.restart();

    expect(await fetchBodies()).toEqual(expected);
    expect(expected[3]).toHaveLength(20);
  });
});

test.each([{ status: 500 }, { delayMs: 50_000 }])(
  'a goal arrives while every other request has the fault %j',
  async (fault) => {
    const server = await startServerForTest({ environment: { GAME_TIMEOUT_MS: '50000' } });
    server.simulator.injectFault(/^\/(mercado|partidas|time)/, fault);
    const controller = new AbortController();
    const bulkRead = fetch(`${server.url}/team-rounds?teamIds=${range(1, 31).join()}`, controller);
    await expect.poll(() => server.simulator.countRequests('/time/id/')).toBeGreaterThanOrEqual(10);
    controller.abort();
    await Promise.allSettled([bulkRead]);

    await expectGoalToArrive(server);
  },
);

test('sets staleSince after 2 minutes without scores, and clears it on recovery', async () => {
  const server = await startServerForTest();
  const getStaleSince = async () => (await fetchBody(server, '/scores/live')).staleSince;
  server.simulator.injectFault(SCORES_PATH, { status: 500 });
  await server.waitForPoll();
  const outageStartMs = Date.now();

  advanceClock(1);
  await server.waitForPoll();
  expect(await getStaleSince()).toBeNull();
  advanceClock(1.1);
  await expect.poll(async () => Date.parse(await getStaleSince())).toBeLessThan(outageStartMs);
  server.simulator.clearFaults();
  await expect.poll(getStaleSince).toBeNull();
});

test('reports no old goal when the first poll of an empty database fails', async () => {
  const server = await startServerForTest();
  await server.stopReplica();
  await server.database.query('DELETE FROM snapshots');
  server.simulator.injectFault(SCORES_PATH, { status: 500 });
  await server.restart();
  await server.waitForPoll();

  server.simulator.clearFaults();
  await server.waitForPoll();

  const { scores } = await fetchBody(server, '/scores/live');
  expect(scores.some(({ scouts }) => scouts.G > 0)).toBe(true);
  expect(await fetchBody(server, '/events')).toEqual([]);
});
