import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';
import { serveApp } from '../../../dev/listen';
import { startPushFixture } from './pushFixture';

/** A relay that withholds each response until the test releases it. */
async function startStalledRelay() {
  const requests = [];
  const app = new Hono().post('/api/push', async (context) => {
    const { notifications } = await context.req.json();
    await new Promise((release) =>
      requests.push({ type: notifications[0].data.body.type, release }),
    );
    return context.json({ success: 'ok', counts: 1, logs: [] });
  });
  const { url, stop } = await serveApp(app);
  onTestFinished(stop);
  return { url, requests };
}

/** The leader is a child process and, until the test restarts the first replica, the only one. */
async function spawnLeader(push, environment) {
  await push.registerDevice();
  await push.server.stopReplica();
  const leader = await push.server.spawnReplica(environment);
  await expect.poll(leader.getOutput).toContain('leadership acquired');
  return leader;
}

test('killing the leader between two goals neither repeats the first alert nor loses the second', async () => {
  const push = await startPushFixture();
  const leader = await spawnLeader(push);
  await push.server.restart();
  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  await leader.kill('SIGKILL');
  await push.scoreGoal();
  await push.waitForEmptyOutbox();

  expect(push.listAlerts()).toEqual(['token-a goal', 'token-a goal']);
  expect(new Set(push.relay.notifications.map((entry) => entry.collapse_id)).size).toBe(2);
});

test('another replica sends the job of a leader that is killed in mid-request', async () => {
  const push = await startPushFixture();
  const stalledRelay = await startStalledRelay();
  const leader = await spawnLeader(push, { PUSH_RELAY_URL: stalledRelay.url });
  await push.scoreGoal();
  await expect.poll(() => stalledRelay.requests).toHaveLength(1);
  await push.server.restart();

  await leader.kill('SIGKILL');
  await push.server.waitForPoll();
  await push.waitForEmptyOutbox();

  expect(push.listAlerts()).toEqual(['token-a goal']);
});

test('an annulment waits for the request that is sending its goal, while polls continue', async () => {
  const push = await startPushFixture();
  const { url, requests } = await startStalledRelay();
  const listSentTypes = () => requests.map(({ type }) => type);
  await push.server.restart({ PUSH_RELAY_URL: url });
  await push.registerDevice();
  await push.scoreGoal();
  await expect.poll(listSentTypes).toEqual(['goal']);

  await push.annulGoal();
  await push.server.waitForPoll();
  expect(listSentTypes()).toEqual(['goal']);

  requests[0].release();
  await expect.poll(listSentTypes).toEqual(['goal', 'annulledGoal']);
});
