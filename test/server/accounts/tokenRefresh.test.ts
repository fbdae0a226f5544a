import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { signInWithPassword, signInWithTokens } from './signIn';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ simulator: { teamCount: 30 } });
});
beforeEach(() => {
  server.simulator.clearFaults();
  server.simulator.clearRequests();
});
afterAll(() => server.stop());

async function signInAndExpireAccessToken() {
  const token = await signInWithTokens(server);
  server.simulator.expireAccessTokens();
  return token;
}

async function getLineupStatus(token: string, replica: Pick<TestServer, 'request'> = server) {
  return (await replica.request('/lineup', { token })).status;
}

test('refreshes again with the rotated refresh token', async () => {
  const token = await signInAndExpireAccessToken();
  await getLineupStatus(token);
  server.simulator.expireAccessTokens();

  expect(await getLineupStatus(token)).toBe(200);
  expect(server.simulator.countRequests('/token')).toBe(2);
});

test('refreshes once for concurrent requests on two replicas', async () => {
  const replicas = [server, await server.startReplica()];
  const token = await signInAndExpireAccessToken();
  server.simulator.injectFault('/token', { delayMs: 300 });

  const statuses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => getLineupStatus(token, replicas[index % 2])),
  );

  expect(statuses).toEqual(Array(20).fill(200));
  expect(server.simulator.countRequests('/token')).toBe(1);
});

test('runs more concurrent refreshes than the pool of 3 has connections', async () => {
  const tokens = await Promise.all([1, 2, 3, 4, 5, 6].map((id) => signInWithTokens(server, id)));
  server.simulator.expireAccessTokens();
  server.simulator.injectFault('/token', { delayMs: 2_000 });
  server.simulator.clearRequests();

  const statuses = await Promise.all(tokens.map((token) => getLineupStatus(token)));

  const paths = server.simulator.requests.map(({ path }) => path);
  const pathsAfterLastRefresh = paths.slice(paths.lastIndexOf('/token'));
  expect(pathsAfterLastRefresh.filter((path) => path === '/auth/time')).toHaveLength(6);
  expect(statuses).toEqual(Array(6).fill(200));
});

test('takes over the lease of a replica that crashed during a refresh', async () => {
  const token = await signInAndExpireAccessToken();
  await server.database.query(
    "UPDATE accounts SET refresh_lease_expires_at = now() + interval '300 milliseconds'",
  );

  expect(await getLineupStatus(token)).toBe(200);
});

test.each([{ status: 503 }, { body: '<html>Overloaded</html>' }])(
  'keeps the session when the refresh gives %j',
  async (fault) => {
    const token = await signInAndExpireAccessToken();
    server.simulator.injectFault('/token', { ...fault, count: 1 });

    expect(await getLineupStatus(token)).toBe(502);
    expect(await getLineupStatus(token)).toBe(200);
  },
);

test('keeps the session through an outage of the game', async () => {
  const token = await signInWithPassword(server);
  server.simulator.injectFault('/auth/time', { status: 500, count: 1 });

  expect(await getLineupStatus(token)).toBe(502);
  expect(await getLineupStatus(token)).toBe(200);
});

test('ends the session when the game refuses the refresh token', async () => {
  const token = await signInWithTokens(server);
  server.simulator.revokeTokens();

  expect(await getLineupStatus(token)).toBe(401);
  expect(await getLineupStatus(token)).toBe(401);
  expect(server.simulator.countRequests('/token')).toBe(1);
});

test('ends the session when the game refuses the refreshed access token', async () => {
  const token = await signInWithTokens(server);
  server.simulator.injectFault('/auth/time', { status: 401 });

  expect(await getLineupStatus(token)).toBe(401);
  expect(server.simulator.countRequests('/token')).toBe(1);
});

test('ends a password session when its token expires', async () => {
  const token = await signInWithPassword(server);
  server.simulator.expireAccessTokens();

  expect(await getLineupStatus(token)).toBe(401);
  expect(server.simulator.countRequests('/token')).toBe(0);
});

test('keeps a sign-in made during a refresh that is then refused', async () => {
  const oldToken = await signInWithTokens(server);
  server.simulator.revokeTokens();
  server.simulator.injectFault('/token', { delayMs: 500 });
  const refusedRequest = getLineupStatus(oldToken);
  await expect.poll(() => server.simulator.countRequests('/token')).toBe(1);

  const newToken = await signInWithTokens(server);
  await refusedRequest;

  expect(await getLineupStatus(newToken)).toBe(200);
});
