import { expect, test } from 'vitest';
import { TEAM_IDS } from '../../../dev/simulator';
import { advanceClock } from '../../support/server';
import { startPushFixture } from './pushFixture';

test("sends a goal once to each device that follows the scorer's team, in its language", async () => {
  const push = await startPushFixture({
    relayOptions: { bearerToken: 'secret' },
    environment: { PUSH_RELAY_TOKEN: 'secret' },
  });
  await push.registerDevice({ pushToken: 'english' });
  await push.registerDevice({ pushToken: 'portuguese', platform: 'android', locale: 'pt-BR' });
  await push.registerDevice({ pushToken: 'unrelated', teamIds: [TEAM_IDS.noLineup] });

  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  const { nickname } = push.getScorer();
  expect(
    push.relay.notifications.toSorted((first, second) => first.platform - second.platform),
  ).toMatchObject([
    {
      tokens: ['english'],
      title: `Goal by ${nickname}!`,
      message: expect.stringContaining('for Tigres da Vila'),
    },
    {
      tokens: ['portuguese'],
      title: `Gol de ${nickname}!`,
      message: expect.stringContaining('para Tigres da Vila'),
    },
  ]);
});

test('sends a goal, its annulment and the restored goal under one collapse id', async () => {
  const push = await startPushFixture();
  await push.registerDevice();

  for (const applyChange of [push.scoreGoal, push.annulGoal, push.scoreGoal]) {
    await applyChange();
    await push.waitForEmptyOutbox();
  }

  expect(push.listAlerts()).toEqual(['token-a goal', 'token-a annulledGoal', 'token-a goal']);
  expect(new Set(push.relay.notifications.map((entry) => entry.collapse_id)).size).toBe(1);
});

test("sends only to an installation's latest token", async () => {
  const push = await startPushFixture();
  await push.registerDevice({ pushToken: 'token-b' }, await push.registerDevice());

  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  expect(push.listAlerts()).toEqual(['token-b goal']);
});

test("keeps within the relay's limits of entries per request and tokens per entry", async () => {
  const push = await startPushFixture();
  await push.server.database.query(
    `INSERT INTO team_rounds (season, round, is_final, team_id, team_name, starter_ids, record)
     SELECT $1, 24, false, id, 'Team ' || id, ARRAY[$2::integer], '{}' FROM generate_series(1, 300) AS id`,
    [push.server.simulator.getMarket().season, push.getScorer().playerId],
  );
  await push.server.database.query(
    `INSERT INTO devices SELECT gen_random_uuid(), 'token-' || id, 'android', 'en', ARRAY[least(id, 300)]
     FROM generate_series(1, 1200) AS id`,
  );

  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  expect(push.listAlerts()).toHaveLength(1200);
  expect(new Set(push.listAlerts()).size).toBe(1200);
});

test('retries after a failed relay request', async () => {
  const push = await startPushFixture();
  await push.registerDevice();
  push.relay.failRequests(1);

  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  expect(push.listAlerts()).toEqual(['token-a goal']);
});

test('retries only the token that the relay reported as a transient failure', async () => {
  const push = await startPushFixture();
  for (const pushToken of ['accepted', 'permanent', 'transient'])
    await push.registerDevice({ pushToken });
  push.relay.rejectToken('permanent', 'BadDeviceToken');
  push.relay.rejectToken('transient', 'max capacity reached');

  await push.scoreGoal();

  await expect.poll(() => push.relay.notifications[1]?.tokens).toEqual(['transient']);
  expect(await push.countRows('devices')).toBe(3);
});

test('deletes the unregistered tokens of both platforms', async () => {
  const push = await startPushFixture();
  for (const platform of ['ios', 'android']) {
    await push.registerDevice({ platform, pushToken: platform });
    push.relay.rejectToken(platform);
  }

  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  expect(await push.countRows('devices')).toBe(0);
});

test('sends no alert for a goal first seen after an outage of over 10 minutes', async () => {
  const push = await startPushFixture();
  await push.registerDevice();
  await push.server.stopReplica();
  advanceClock(11);

  await Promise.all([push.scoreGoal(), push.server.restart()]);
  await push.waitForEmptyOutbox();

  expect(push.listAlerts()).toEqual([]);
});

async function startWithPendingRetry() {
  const push = await startPushFixture();
  const installationId = await push.registerDevice();
  push.relay.failRequests(Infinity);
  await push.scoreGoal();
  await push.waitForFailedAttempt();

  async function listAlertsAfterRecovery() {
    push.relay.failRequests(0);
    await push.waitForEmptyOutbox();
    return push.listAlerts();
  }

  return { ...push, installationId, listAlertsAfterRecovery };
}

test("an annulment cancels its goal's pending retry", async () => {
  const push = await startWithPendingRetry();

  await push.annulGoal();

  expect(await push.listAlertsAfterRecovery()).toEqual(['token-a annulledGoal']);
});

test('a retry omits a device that has unregistered', async () => {
  const push = await startWithPendingRetry();

  await push.server.request(`/devices/${push.installationId}`, { method: 'DELETE' });

  expect(await push.listAlertsAfterRecovery()).toEqual([]);
});

test('an alert expires 10 minutes after its goal', async () => {
  const push = await startWithPendingRetry();

  advanceClock(10);

  expect(await push.listAlertsAfterRecovery()).toEqual([]);
});

test('a pending retry counts in the backlog metric', async () => {
  const { server } = await startWithPendingRetry();
  const replica = await server.startReplica({ METRICS_PORT: '0' });

  expect(await replica.fetchMetrics()).toContain('parciometro_push_backlog_jobs 1');
});
