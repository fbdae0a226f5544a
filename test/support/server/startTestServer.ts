import { randomBytes } from 'node:crypto';
import { vi } from 'vitest';
import type { Environment } from '../../../apps/server/src/shared/config';
import { createDatabase } from '../../../apps/server/src/shared/database';
import { createLogger } from '../../../apps/server/src/shared/logger';
import { createTestDatabase } from '../../../dev/database';
import { startSimulator } from '../../../dev/simulator';
import { spawnReplica, startReplica, type Replica } from './replicas';

const TEST_ENVIRONMENT = {
  PORT: '0',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  DATABASE_POOL_SIZE: '3',
  GAME_REQUESTS_PER_SECOND: '10000',
};

/** For tests that change the game. Polling this often takes a third of a core. */
export const FAST_POLLING = { GAME_POLL_INTERVAL_MS: '100', GAME_IDLE_POLL_INTERVAL_MS: '100' };

const WAIT_OPTIONS = { timeout: 20_000, interval: 25 };

interface TestServerOptions {
  simulator?: Parameters<typeof startSimulator>[0];
  environment?: Environment;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a database, a simulator and one replica, the leader, and waits for its first snapshot. */
export async function startTestServer(options: TestServerOptions = {}) {
  const testDatabase = await createTestDatabase();
  const simulator = await startSimulator(options.simulator);
  const database = createDatabase(testDatabase.url, 2, createLogger('silent'));
  const environment: Environment = {
    ...TEST_ENVIRONMENT,
    ...simulator.environment,
    DATABASE_URL: testDatabase.url,
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    ...options.environment,
  };
  let firstReplica = await startReplica(environment);
  const otherReplicas: Replica[] = [];
  const request: Replica['request'] = (...parameters) => firstReplica.request(...parameters);

  function trackReplica<Started extends Replica>(replica: Started): Started {
    otherReplicas.push(replica);
    return replica;
  }

  /** On a slow machine the first poll can lack the matches or the scores. */
  async function hasCompleteSnapshot() {
    const { status, body } = await request('/scores/live');
    const isClosed = simulator.getMarket().state === 'closed';
    return status === 200 && body.matches.length > 0 && (!isClosed || body.scores.length > 0);
  }

  /** Moves the simulator to its next market state, and waits for the server to follow. */
  async function advanceMarket() {
    const expected = simulator.advanceMarket();
    await vi.waitUntil(async () => {
      const { body } = await request('/market');
      return body.round === expected.round && body.status === expected.state;
    }, WAIT_OPTIONS);
    return expected;
  }

  /** Waits until the first replica serves a poll that started after this call. */
  async function waitForPoll() {
    const countPolls = () => simulator.countRequests('/atletas/pontuados');
    // A late response is stored with the next poll, which has ended once a third one starts.
    const expectedCount = countPolls() + 3;
    await vi.waitUntil(() => countPolls() >= expectedCount, WAIT_OPTIONS);
    const { rows } = await database.query('SELECT snapshot_version::float8 FROM poll_state');
    await vi.waitUntil(async () => {
      const { body } = await request('/scores/live');
      return body.snapshotVersion >= rows[0].snapshot_version;
    }, WAIT_OPTIONS);
  }

  async function restart(overrides?: Environment) {
    await firstReplica.stop();
    firstReplica = await startReplica({ ...environment, ...overrides });
  }

  async function stop() {
    await Promise.all([firstReplica, ...otherReplicas].map((replica) => replica.stop()));
    await Promise.all([simulator.stop(), database.end()]);
    await testDatabase.drop();
  }

  await vi.waitUntil(hasCompleteSnapshot, WAIT_OPTIONS);
  return {
    get url() {
      return firstReplica.url;
    },
    simulator,
    database,
    environment,
    request,
    advanceMarket,
    waitForPoll,
    startReplica: (overrides?: Environment) =>
      startReplica({ ...environment, ...overrides }).then(trackReplica),
    spawnReplica: (overrides?: Environment) =>
      spawnReplica({ ...environment, ...overrides }).then(trackReplica),
    stopReplica: () => firstReplica.stop(),
    restart,
    stop,
  };
}
