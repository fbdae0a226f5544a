import { applySnapshotDelta, buildSnapshotEtag, eventsResponseSchema } from '@parciometro/contract';
import { liveSnapshotSchema, marketStatusSchema } from '@parciometro/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FAST_POLLING, openStream, startTestServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ environment: FAST_POLLING });
});
afterAll(() => server.stop());

/** Scores a goal, and returns the scorer's id once the first replica serves it. */
async function scoreGoal() {
  const stream = await openStream(server.url);
  const [{ playerId }] = server.simulator.listPlayersInPlay();
  server.simulator.scoreGoal(playerId);
  await expect.poll(() => stream.listMessages('events')).toHaveLength(1);
  await server.waitForPoll();
  return playerId;
}

test('serves the market status', async () => {
  const { body } = await server.request('/market');

  expect(marketStatusSchema.parse(body)).toMatchObject({
    round: 24,
    status: 'closed',
    lastFinalRound: 23,
    roundCount: 38,
    captainFactor: 1.5,
  });
});

test('serves a snapshot with exactly the fields of the contract', async () => {
  const { body } = await server.request('/scores/live');

  expect(liveSnapshotSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({ round: 24, marketStatus: 'closed', staleSince: null });
  expect(body.matches).toHaveLength(10);
});

test.each([
  ['zstd, br, gzip', 'br'],
  ['gzip, deflate, br', 'br'],
  ['gzip, deflate', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
])('for Accept-Encoding "%s" sends at most 4 kB of %s', async (acceptEncoding, expected) => {
  const { headers } = await server.request('/scores/live', {
    headers: { 'Accept-Encoding': acceptEncoding },
  });

  expect(headers.get('Content-Encoding')).toBe(expected);
  expect(parseInt(headers.get('Content-Length'))).toBeLessThanOrEqual(4000);
});

test.each(['/scores/live', '/players', '/clubs'])(
  '%s is 304 while nothing changes',
  async (path) => {
    const { headers } = await server.request(path);
    await server.waitForPoll();

    const response = await server.request(path, {
      headers: { 'If-None-Match': headers.get('ETag') },
    });

    expect(response).toMatchObject({ status: 304, body: null });
  },
);

test('serves a higher snapshotVersion after a goal', async () => {
  const { body: before } = await server.request('/scores/live');
  await scoreGoal();

  const { body: after } = await server.request('/scores/live', {
    headers: { 'If-None-Match': buildSnapshotEtag(before) },
  });

  expect(after.snapshotVersion).toBeGreaterThan(before.snapshotVersion);
});

test('streams deltas that rebuild the snapshot, from a replica that is not the leader', async () => {
  const replica = await server.startReplica();
  const stream = await openStream(replica.url);
  const { body: before } = await replica.request('/scores/live');

  await scoreGoal();

  const { body: after } = await server.request('/scores/live');
  await expect
    .poll(() => stream.listMessages('delta').reduce(applySnapshotDelta, before))
    .toEqual(after);
  expect(stream.listMessages('status')).toEqual([
    { snapshotVersion: before.snapshotVersion, staleSince: null },
  ]);
});

test('lists only the events after afterId', async () => {
  await scoreGoal();
  const { body: earlierEvents } = await server.request('/events');
  const playerId = await scoreGoal();

  const { body } = await server.request(`/events?afterId=${earlierEvents.at(-1).eventId}`);

  expect(eventsResponseSchema.parse(body)).toMatchObject([{ type: 'goal', playerId, round: 24 }]);
});

test('numbers events from the time of the migration', async () => {
  await scoreGoal();

  const { body } = await server.request('/events');

  expect(body[0].eventId).toBeGreaterThan(Date.parse('2026-01-01'));
});

test('ends a HEAD request to the stream after its headers', async () => {
  const { status, headers } = await server.request('/scores/stream', { method: 'HEAD' });

  expect([status, headers.get('Content-Type')]).toEqual([200, 'text/event-stream']);
});
