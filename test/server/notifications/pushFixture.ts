import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { startPushRelay } from '../../../dev/pushRelay';
import { startServerForTest } from '../../support/server';

export function buildDevice(overrides = {}) {
  return { pushToken: 'token-a', platform: 'ios', locale: 'en', teamIds: [1], ...overrides };
}

/** A server with a relay. Its scorer is a starter of team 1 whose match is in play. */
export async function startPushFixture({
  environment = {},
  simulator = {},
  relayOptions = {},
} = {}) {
  const relay = await startPushRelay(relayOptions);
  onTestFinished(relay.stop);
  const server = await startServerForTest({
    simulator,
    environment: { PUSH_RELAY_URL: relay.url, ...environment },
  });
  const getScorer = () => server.simulator.listPlayersInPlay(1)[0];
  const countRows = async (table) => (await server.database.query(`SELECT FROM ${table}`)).rowCount;

  async function registerDevice(overrides = {}, installationId = randomUUID()) {
    const { status } = await server.request(`/devices/${installationId}`, {
      method: 'PUT',
      json: buildDevice(overrides),
    });
    expect(status).toBe(200);
    return installationId;
  }

  async function applyChange(change) {
    const eventCount = await countRows('round_events');
    change(getScorer().playerId);
    await expect.poll(() => countRows('round_events')).toBeGreaterThan(eventCount);
  }

  /** Each alert that the relay has received, as "token eventType". */
  const listAlerts = () =>
    relay.notifications.flatMap(({ tokens, platform, data }) => {
      const { type } = platform === 1 ? data.body : JSON.parse(data.body);
      return tokens.map((token) => `${token} ${type}`);
    });

  return {
    server,
    relay,
    getScorer,
    countRows,
    registerDevice,
    listAlerts,
    scoreGoal: () => applyChange(server.simulator.scoreGoal),
    annulGoal: () => applyChange(server.simulator.annulGoal),
    waitForEmptyOutbox: () => expect.poll(() => countRows('push_jobs')).toBe(0),
    waitForFailedAttempt: () =>
      expect.poll(() => countRows('push_jobs WHERE attempt_count > 0')).toBe(1),
  };
}
