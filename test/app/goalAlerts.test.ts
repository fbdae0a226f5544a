import { buildRoundEvent, buildSnapshot, buildTeam, buildTeamRound } from '@parciometro/builders';
import { act, screen } from '@testing-library/react-native';
import { guestTeamMarked, settingsChanged, teamsUnfollowed } from '@/state';
import { createFakePushGateway } from '../../dev/stand-ins/pushGateway';
import { createFakeServer } from '../fake-server/createFakeServer';
import { serveDevices } from '../fake-server/routes/notifications';
import { serveRoundEvents } from '../fake-server/routes/round';
import { advanceTime, openTab, renderApp, restartApp, setOnline } from '../support/phone';

const GOAL = buildRoundEvent({ eventId: 10, playerName: 'Pedro', at: '2026-08-23T20:22:30.000Z' });
const ANNULMENT = { ...GOAL, eventId: 11, type: 'annulledGoal', points: -8 };

async function runAction(action) {
  act(() => void action());
  await advanceTime(100);
}

async function renderWithGoalAlerts({
  device,
  isPushEnabled = true,
  isStreamEnabled = true,
  ...options
} = {}) {
  const server = createFakeServer({
    isStreamEnabled,
    teamRounds: [1, 2].map((teamId) => buildTeamRound({ teamId })),
  });
  const devices = serveDevices(server, { isPushEnabled });
  const pushGateway = createFakePushGateway(device);
  const app = await renderApp({
    server,
    services: { pushGateway },
    followedTeams: [1, 2].map((teamId) => buildTeam({ teamId })),
    settings: { goalAlerts: true },
    ...options,
  });
  await advanceTime(100);
  return {
    ...app,
    pushGateway,
    listDevices: () => [...devices.values()],
    listTitles: () => pushGateway.device.displayedAlerts.map(({ title }) => title),
    streamEvents: (...events) => runAction(() => server.stream.send('events', events)),
    pushGoal: (event) => runAction(() => pushGateway.emitGoal(event)),
  };
}

describe('goal alerts with the app open', () => {
  test("a streamed goal gives one alert that names the teams and opens the user's own", async () => {
    const { pushGateway, streamEvents } = await renderWithGoalAlerts({
      actions: [guestTeamMarked(2)],
    });

    await streamEvents(GOAL);

    expect(pushGateway.device.displayedAlerts).toEqual([
      {
        id: 'goal-2026-24-1-1',
        title: 'Goal by Pedro!',
        body: '+8.0 for Team 2 and Team 1',
        target: { kind: 'goal', teamId: 2 },
      },
    ]);
  });

  test.each([
    ['a scorer in no followed lineup', { playerId: 99 }, true],
    ['an assist', { type: 'assist' }, true],
    ['a goal with the toggle off', {}, false],
  ])('there is no alert for %s', async (_, changes, goalAlerts) => {
    const { streamEvents, listTitles } = await renderWithGoalAlerts({ settings: { goalAlerts } });

    await streamEvents({ ...GOAL, ...changes });

    expect(listTitles()).toEqual([]);
  });

  test('a goal that arrives by push, by stream and by push again is displayed once', async () => {
    const { streamEvents, pushGoal, listTitles } = await renderWithGoalAlerts();

    await pushGoal(GOAL);
    expect(listTitles()).toEqual(['Goal by Pedro!']);
    await streamEvents(GOAL);
    await pushGoal(GOAL);

    expect(listTitles()).toEqual(['Goal by Pedro!']);
  });

  test("an annulment is displayed under its goal's id", async () => {
    const { pushGateway, streamEvents } = await renderWithGoalAlerts();

    await streamEvents(GOAL);
    await streamEvents(ANNULMENT);

    expect(pushGateway.device.displayedAlerts).toMatchObject([
      { id: 'goal-2026-24-1-1', title: 'Goal by Pedro!' },
      { id: 'goal-2026-24-1-1', title: 'Goal by Pedro annulled' },
    ]);
  });

  test('a late push of a goal does not replace its annulment', async () => {
    const { streamEvents, pushGoal, listTitles } = await renderWithGoalAlerts();

    await streamEvents(ANNULMENT);
    await pushGoal(GOAL);

    expect(listTitles()).toEqual(['Goal by Pedro annulled']);
  });

  test('with the stream down, the poll brings a new goal but none from before the app opened', async () => {
    const { server, listTitles } = await renderWithGoalAlerts({ isStreamEnabled: false });
    serveRoundEvents(server, [
      buildRoundEvent({ playerId: 2, at: buildSnapshot().updatedAt }),
      GOAL,
    ]);
    server.update({});

    await advanceTime(61_000);

    expect(listTitles()).toEqual(['Goal by Pedro!']);
  });
});

describe('a tap on a goal alert', () => {
  const TARGET = { kind: 'goal', teamId: 2 };

  test('opens the team', async () => {
    const { pushGateway } = await renderWithGoalAlerts();

    await runAction(() => pushGateway.emitTap(TARGET));

    expect(screen.getByRole('header', { name: 'Team 2' })).toBeOnTheScreen();
  });

  test('hides a sheet that would cover the team', async () => {
    const { pushGateway, user } = await renderWithGoalAlerts();
    await openTab('Settings');
    await user.press(screen.getByRole('button', { name: /^Language/ }));

    await runAction(() => pushGateway.emitTap(TARGET));

    expect(screen.queryByText('Português', { includeHiddenElements: true })).toBeNull();
  });

  test('opens the team from a cold start', async () => {
    await renderWithGoalAlerts({ device: { launchTarget: TARGET } });

    expect(screen.getByRole('header', { name: 'Team 2' })).toBeOnTheScreen();
  });
});

describe('device registration', () => {
  const DEVICE = {
    pushToken: 'fake-push-token',
    platform: 'android',
    locale: 'en',
    teamIds: [1, 2],
  };

  test('is sent once while nothing changes', async () => {
    const { server, listDevices } = await renderWithGoalAlerts();

    await advanceTime(61_000);

    expect(listDevices()).toEqual([DEVICE]);
    expect(server.getRequests().filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });

  test.each([
    ['followed teams', ({ store }) => store.dispatch(teamsUnfollowed([1])), { teamIds: [2] }],
    [
      'language',
      ({ store }) => store.dispatch(settingsChanged({ language: 'pt-BR' })),
      { locale: 'pt-BR' },
    ],
    ['token', ({ pushGateway }) => pushGateway.emitToken('new-token'), { pushToken: 'new-token' }],
  ])('follows a change of the %s', async (_, applyChange, changes) => {
    const app = await renderWithGoalAlerts();

    await runAction(() => applyChange(app));

    expect(app.listDevices()).toEqual([{ ...DEVICE, ...changes }]);
  });

  test('is retried after a failure', async () => {
    const { server, store, listDevices } = await renderWithGoalAlerts();
    server.setFault('*', { isUnreachable: true });
    await runAction(() => store.dispatch(teamsUnfollowed([1])));
    server.setFault('*', null);

    await advanceTime(30_000);

    expect(listDevices()).toEqual([{ ...DEVICE, teamIds: [2] }]);
  });

  test('is deleted on the next start when the toggle was turned off offline', async () => {
    const app = await renderWithGoalAlerts();
    await setOnline(false);
    await openTab('Settings');
    await app.user.press(screen.getByRole('switch', { name: 'Goals' }));
    expect(app.listDevices()).toEqual([DEVICE]);

    await restartApp(app);
    await advanceTime(100);

    expect(app.listDevices()).toEqual([]);
  });

  test.each([
    ['a relay', { isPushEnabled: false }],
    ['a device token', { device: { pushToken: null } }],
  ])(
    'without %s, Settings says that goals arrive only while the app is open',
    async (_, options) => {
      await renderWithGoalAlerts(options);

      await openTab('Settings');

      expect(screen.getByText('Goals arrive only while the app is open')).toBeOnTheScreen();
    },
  );
});
