import { expect, test } from 'vitest';
import { openStream, startServerForTest, type TestServer } from '../support/server';

type Replica = Pick<TestServer, 'request'>;

/** Makes a child process the leader, with the in-process replica as its follower. */
async function spawnLeader(server: TestServer) {
  await server.stopReplica();
  const leader = await server.spawnReplica();
  await expect.poll(leader.getOutput).toContain('leadership acquired');
  await server.restart();
  await server.waitForPoll();
  return leader;
}

function scoreGoal(server: TestServer, playerIndex: number) {
  const { playerId } = server.simulator.listPlayersInPlay()[playerIndex];
  server.simulator.scoreGoal(playerId);
  return playerId;
}

async function listScorerIds(replica: Replica) {
  const { body } = await replica.request('/events');
  return body.filter(({ type }) => type === 'goal').map(({ playerId }) => playerId);
}

test('a leader killed in mid-write neither loses nor repeats a goal', async () => {
  const server = await startServerForTest();
  const leader = await spawnLeader(server);
  const firstScorerId = scoreGoal(server, 0);
  await expect.poll(() => listScorerIds(server)).toEqual([firstScorerId]);

  // The lock stops the leader's transaction between the snapshot and its events.
  const client = await server.database.connect();
  await client.query('BEGIN; LOCK TABLE round_events IN SHARE MODE');
  const secondScorerId = scoreGoal(server, 1);
  await expect
    .poll(() =>
      client.query(
        `SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
      ),
    )
    .toMatchObject({ rowCount: 1 });
  await leader.kill('SIGKILL');
  client.release(true);

  await server.waitForPoll();
  expect(await listScorerIds(server)).toEqual([firstScorerId, secondScorerId]);
});

test('a follower replaces a suspended leader, which repeats nothing when it resumes', async () => {
  const server = await startServerForTest();
  const leader = await spawnLeader(server);

  leader.sendSignal('SIGSTOP');
  const scorerId = scoreGoal(server, 0);
  await expect.poll(() => listScorerIds(server)).toEqual([scorerId]);
  leader.sendSignal('SIGCONT');

  await expect.poll(leader.getOutput).toContain('leadership released');
  await server.waitForPoll();
  expect(await listScorerIds(server)).toEqual([scorerId]);
});

test('SIGTERM ends open streams, finishes a request in progress and exits with 0', async () => {
  const server = await startServerForTest();
  const leader = await spawnLeader(server);
  const stream = await openStream(leader.url);
  server.simulator.injectFault('/time/id/', { delayMs: 500 });
  const pendingResponse = leader.request('/teams/1/round');
  await expect.poll(() => server.simulator.countRequests('/time/id/')).toBe(1);

  expect(await leader.kill('SIGTERM')).toBe(0);
  expect(await stream.hasEndedCleanly).toBe(true);
  expect((await pendingResponse).status).toBe(200);
});

test('recovers when every database connection is dropped', async () => {
  const server = await startServerForTest();
  const follower = await server.startReplica();

  await server.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid()`,
  );
  const scorerId = scoreGoal(server, 0);

  expect((await follower.request('/scores/live')).status).toBe(200);
  await expect.poll(() => listScorerIds(follower)).toEqual([scorerId]);
  expect((await follower.request('/health')).status).toBe(200);
});

test('serves a team from the game while its queries fail', async () => {
  const server = await startServerForTest();
  await server.database.query('DROP TABLE team_rounds, rate_limits');

  expect(await server.request('/teams/1/round')).toMatchObject({
    status: 200,
    body: { teamId: 1 },
  });
});

test('limits game requests per address across replicas, whatever X-Forwarded-For says', async () => {
  const server = await startServerForTest({ environment: { GAME_REQUESTS_PER_ADDRESS: '3' } });
  const replica = await server.startReplica();
  await server.request('/team-rounds?teamIds=1,2,3');

  const headers = { 'X-Forwarded-For': '203.0.113.9' };
  const uncached = await replica.request('/team-rounds?teamIds=4', { headers });
  const cached = await replica.request('/teams/1/round');

  expect(uncached).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(uncached.body.message).toContain('limit of 3');
  expect(Number(uncached.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(cached.status).toBe(200);
});
