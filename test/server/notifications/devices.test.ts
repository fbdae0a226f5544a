import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { advanceClock, startServerForTest } from '../../support/server';
import { buildDevice, startPushFixture } from './pushFixture';

const DEVICE_PATH = `/devices/${randomUUID()}`;

async function listDeviceCounts({ database }) {
  const text =
    'SELECT team_id, device_count FROM followed_teams WHERE device_count <> 0 ORDER BY team_id';
  return (await database.query({ text, rowMode: 'array' })).rows;
}

function listLineupPaths({ simulator }) {
  return simulator.requests.map(({ path }) => path).filter((path) => path.startsWith('/time/id/'));
}

test('reports push as enabled only with a relay', async () => {
  const { server } = await startPushFixture();
  const replica = await server.startReplica({ PUSH_RELAY_URL: undefined });
  const request = { method: 'PUT', json: buildDevice() };

  expect((await server.request(DEVICE_PATH, request)).body).toEqual({ isPushEnabled: true });
  expect((await replica.request(DEVICE_PATH, request)).body).toEqual({ isPushEnabled: false });
});

test('rejects an invalid registration with a message that names the field', async () => {
  const server = await startServerForTest();
  const putDevice = (overrides, path = DEVICE_PATH) =>
    server.request(path, { method: 'PUT', json: buildDevice(overrides) });

  const responses = await Promise.all([
    putDevice({ teamIds: range(1, 202) }),
    putDevice({ pushToken: '' }),
    putDevice({ platform: 'web' }),
    putDevice({}, '/devices/1'),
  ]);

  expect(responses.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
    expect.stringMatching(/^400 teamIds.*200/),
    expect.stringMatching(/^400 pushToken/),
    expect.stringMatching(/^400 platform/),
    expect.stringMatching(/^400 installationId/),
  ]);
});

test('deletes a registration, and responds 204 to a repeat', async () => {
  const { server, registerDevice, countRows } = await startPushFixture();
  const path = `/devices/${await registerDevice()}`;

  expect((await server.request(path, { method: 'DELETE' })).status).toBe(204);
  expect((await server.request(path, { method: 'DELETE' })).status).toBe(204);
  expect(await countRows('devices')).toBe(0);
  expect(await listDeviceCounts(server)).toEqual([]);
});

test('concurrent registrations of one token leave one device, counted once per team', async () => {
  const { server, registerDevice, countRows } = await startPushFixture();

  await Promise.all(range(20).map(() => registerDevice({ teamIds: [2, 1, 2] })));

  expect(await countRows('devices')).toBe(1);
  expect(await listDeviceCounts(server)).toEqual([
    [1, 1],
    [2, 1],
  ]);
});

test('prunes a device that has not registered for 180 days', async () => {
  const { server, registerDevice } = await startPushFixture();
  await registerDevice({ pushToken: 'old', teamIds: [1, 2] });
  await server.database.query(`UPDATE devices SET registered_at = now() - interval '181 days'`);
  await registerDevice({ pushToken: 'recent', teamIds: [2] });

  await server.restart();

  await expect.poll(() => listDeviceCounts(server)).toEqual([[2, 1]]);
});

test('prefetches lineups when the market closes, most followed first', async () => {
  const { server, registerDevice } = await startPushFixture({
    simulator: { startState: 'open' },
    environment: { GAME_CONCURRENCY: '1' },
  });
  await registerDevice({ pushToken: 'token-a', teamIds: [1, 2, 3] });
  await registerDevice({ pushToken: 'token-b', teamIds: [2, 3] });
  await registerDevice({ pushToken: 'token-c', teamIds: [3] });

  await server.advanceMarket();

  await expect
    .poll(() => listLineupPaths(server))
    .toEqual(['/time/id/3/24', '/time/id/2/24', '/time/id/1/24']);
});

test('requests a settled lineup and an unknown team once each', async () => {
  const { server, registerDevice, countRows } = await startPushFixture();

  await registerDevice({ teamIds: [1, 999_999] });
  await expect.poll(() => countRows('team_rounds')).toBe(1);
  await server.waitForPoll();

  expect(listLineupPaths(server).sort()).toEqual(['/time/id/1/24', '/time/id/999999/24']);
});

test('prefetches a provisional lineup again once it expires', async () => {
  const { server, registerDevice, countRows } = await startPushFixture();
  server.simulator.setDeadline(new Date(Date.now() - 60_000));
  const getDeadlineMs = async () => Date.parse((await server.request('/market')).body.closesAt);
  await expect.poll(getDeadlineMs).toBeGreaterThan(Date.now() - 180_000);
  await registerDevice();
  await expect.poll(() => countRows('team_rounds')).toBe(1);

  advanceClock(6);

  await expect.poll(() => listLineupPaths(server)).toEqual(['/time/id/1/24', '/time/id/1/24']);
});
