import { buildMarketStatus, buildScore, buildTeam, buildTeamRound } from '@parciometro/builders';
import { marketStatusSchema } from '@parciometro/domain';
import { refresh as refreshNetInfo } from '@react-native-community/netinfo';
import {
  refreshLiveData,
  selectIsStreamConnected,
  selectMarket,
  selectSnapshot,
  selectStaleness,
} from '@/state';
import { createFakeServer } from '../fake-server/createFakeServer';
import { advanceTime, renderApp, setAppState, setOnline } from '../support/phone';

const MINUTE_MS = 60_000;
const OPEN_MARKET = buildMarketStatus({
  status: 'open',
  round: 25,
  lastFinalRound: 24,
  closesAt: '2026-08-23T20:32:00.000Z',
});

const countPolls = (server) => server.getRequests('/scores/live').length;
const getStoredPoints = (store) => selectSnapshot(store.getState()).scores[0]?.points;

async function renderWithTeams(teamRounds) {
  const server = createFakeServer({ teamRounds });
  return renderApp({
    server,
    followedTeams: teamRounds.map(({ teamId }) => buildTeam({ teamId })),
  });
}

describe('poll', () => {
  test('refreshes 200 followed teams with one request, a 304 when nothing changed', async () => {
    const { server } = await renderWithTeams(
      Array.from({ length: 200 }, (_, index) => buildTeamRound({ teamId: index + 1 })),
    );
    const initialCount = server.getRequests().length;

    await advanceTime(MINUTE_MS);

    const requests = server
      .getRequests()
      .slice(initialCount)
      .filter(({ url }) => url.pathname !== '/scores/stream');
    expect(requests.map(({ status }) => status)).toEqual([304]);
  });

  test('does not run while the market is open', async () => {
    const { server } = await renderApp({ server: createFakeServer({ market: OPEN_MARKET }) });

    await advanceTime(9 * MINUTE_MS);

    expect(countPolls(server)).toBe(1);
  });

  test('fetches the status at closesAt, then every 60 s', async () => {
    const { server } = await renderApp({ server: createFakeServer({ market: OPEN_MARKET }) });

    await advanceTime(11 * MINUTE_MS + 5_000);

    expect(server.getRequests('/market')).toHaveLength(3);
  });

  test('fetches the status when the snapshot shows a reopened market', async () => {
    const { server, store } = await renderApp();
    server.update({ market: OPEN_MARKET });

    await advanceTime(MINUTE_MS);

    expect(selectMarket(store.getState()).status).toBe('open');
  });

  test('stops in the background', async () => {
    const { server } = await renderApp();

    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);

    expect(countPolls(server)).toBe(1);
  });

  test('runs once on return to the foreground', async () => {
    const { server } = await renderApp();
    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);

    await setAppState('active');

    expect(countPolls(server)).toBe(2);
  });

  test('reads the network state again on return to the foreground', async () => {
    await renderApp({ isOnline: false });
    await setAppState('background');
    refreshNetInfo.mockClear();

    await setAppState('active');

    expect(refreshNetInfo).toHaveBeenCalledTimes(1);
  });

  test('runs when the phone comes back online', async () => {
    const { server } = await renderApp({ isOnline: false });

    await setOnline(true);

    expect(countPolls(server)).toBe(1);
  });

  test.each([
    [299, 2],
    [300, 3],
  ])('%d s after a 503, %d polls have been sent', async (elapsedSeconds, expectedCount) => {
    const { server } = await renderApp();
    server.setFault('/scores/live', { code: 'maintenance' });

    await advanceTime(MINUTE_MS + elapsedSeconds * 1000);

    expect(countPolls(server)).toBe(expectedCount);
  });

  test('times out after 10 s', async () => {
    const { server, store } = await renderApp();
    server.setFault('/scores/live', { delayMs: 11_000 });

    await advanceTime(MINUTE_MS + 10_000);

    expect(selectStaleness(store.getState())).toEqual({
      cause: 'unreachable',
      lastUpdatedAt: '2026-08-23T20:22:00.000Z',
    });
  });

  test('ignores the timeout of a request that a later refresh has superseded', async () => {
    const { server, store } = await renderApp();
    server.setFault('/scores/live', { delayMs: 11_000 });
    await advanceTime(MINUTE_MS);
    server.setFault('/scores/live', null);

    await setOnline(false);
    await setOnline(true);
    await advanceTime(10_000);

    expect(selectStaleness(store.getState())).toBeNull();
  });

  test('keeps the scores when the snapshot is a round ahead of the market status', async () => {
    const server = createFakeServer({
      market: buildMarketStatus({ status: 'maintenance' }),
      scores: [buildScore({ points: 8 })],
    });
    const { store } = await renderApp({ server });
    server.route('GET /market', marketStatusSchema, () => selectMarket(store.getState()));
    server.update({ market: OPEN_MARKET, scores: [] });

    await advanceTime(5 * MINUTE_MS);

    expect([countPolls(server), getStoredPoints(store)]).toEqual([2, 8]);
  });

  test('runs with the market open until the server reaches the game again', async () => {
    const server = createFakeServer({
      market: OPEN_MARKET,
      staleSince: '2026-08-23T20:10:00.000Z',
    });
    const { store } = await renderApp({ server });

    server.update({ staleSince: null });
    await advanceTime(MINUTE_MS);

    expect(selectStaleness(store.getState())).toBeNull();
  });

  test("reports the server's staleSince as the last update", async () => {
    const { store } = await renderApp({
      server: createFakeServer({ staleSince: '2026-08-23T20:10:00.000Z' }),
    });

    expect(selectStaleness(store.getState())).toEqual({
      cause: 'gameUnreachable',
      lastUpdatedAt: '2026-08-23T20:10:00.000Z',
    });
  });
});

describe('lineups', () => {
  test('requests a provisional lineup again once it has expired', async () => {
    const { server } = await renderWithTeams([
      buildTeamRound({ expiresAt: '2026-08-23T20:23:30.000Z' }),
    ]);

    await advanceTime(2 * MINUTE_MS);

    expect(server.getRequests('/team-rounds')).toHaveLength(2);
  });

  test('requests the same round of a new season again', async () => {
    const { server } = await renderWithTeams([buildTeamRound({ season: 2026 })]);
    server.update({
      market: buildMarketStatus({ season: 2027 }),
      teamRounds: [buildTeamRound({ season: 2027 })],
    });

    await advanceTime(MINUTE_MS);

    expect(server.getRequests('/team-rounds')).toHaveLength(2);
  });
});

describe('stream', () => {
  const renderWithStream = () => renderApp({ server: createFakeServer({ isStreamEnabled: true }) });

  test('applies a delta without a request', async () => {
    const { server, store } = await renderWithStream();

    server.update({ scores: [buildScore({ points: 8 })] });
    await advanceTime(0);

    expect([getStoredPoints(store), countPolls(server)]).toEqual([8, 1]);
  });

  test('makes the next poll a 304', async () => {
    const { server } = await renderWithStream();
    server.update({ scores: [buildScore({ points: 8 })] });

    await advanceTime(MINUTE_MS);

    expect(server.getRequests('/scores/live').at(-1).status).toBe(304);
  });

  test('refetches the snapshot after a version gap', async () => {
    const { server } = await renderWithStream();
    server.data.snapshotVersion = 5;

    server.update({ scores: [buildScore({ points: 8 })] });
    await advanceTime(0);

    expect(countPolls(server)).toBe(2);
  });

  test('keeps its snapshot when an older response arrives late', async () => {
    const { server, store } = await renderWithStream();
    Object.assign(server.data, { snapshotVersion: 2, scores: [buildScore({ points: 1 })] });
    server.setFault('/scores/live', { delayMs: 5_000 });
    void store.dispatch(refreshLiveData());
    await advanceTime(0);
    server.setFault('/scores/live', null);

    server.update({ scores: [buildScore({ points: 8 })] });
    await advanceTime(5_000);

    expect(getStoredPoints(store)).toBe(8);
  });

  test('reconnects after the server closes it', async () => {
    const { server } = await renderWithStream();

    server.stream.closeConnections();
    await advanceTime(2_000);

    expect(server.stream.countConnections()).toBe(1);
  });

  test('is dropped after 40 s without a heartbeat', async () => {
    const { store } = await renderWithStream();

    await advanceTime(40_000);

    expect(selectIsStreamConnected(store.getState())).toBe(false);
  });

  test('closes in the background', async () => {
    const { server } = await renderWithStream();

    await setAppState('background');

    expect(server.stream.countConnections()).toBe(0);
  });

  test("reports the end of the game's maintenance while polling is paused", async () => {
    const server = createFakeServer({
      isStreamEnabled: true,
      market: buildMarketStatus({ status: 'maintenance' }),
    });
    const { store } = await renderApp({ server });

    server.update({ market: OPEN_MARKET });
    await advanceTime(0);

    expect(selectMarket(store.getState()).status).toBe('open');
  });

  test('closes when the market reopens', async () => {
    const { server } = await renderWithStream();

    server.update({ market: OPEN_MARKET });
    await advanceTime(0);

    expect(server.stream.countConnections()).toBe(0);
  });
});
