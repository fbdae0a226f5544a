import { buildMarketStatus, buildSession } from '@parciometro/builders';
import { createEmptyDraft } from '@parciometro/domain';
import { act, screen } from '@testing-library/react-native';
import { refreshMarketAlert } from '@/features/notifications';
import { endSession } from '@/state';
import { createFakePushGateway } from '../../dev/stand-ins/pushGateway';
import { createFakeServer } from '../fake-server/createFakeServer';
import { serveLineup } from '../fake-server/routes/lineup';
import { advanceTime, openTab, renderApp, setAppState } from '../support/phone';

const OPEN_MARKET = buildMarketStatus({
  status: 'open',
  round: 25,
  lastFinalRound: 24,
  closesAt: '2026-08-29T18:59:00.000Z',
});

async function renderSettings({ device, market = OPEN_MARKET, ...options } = {}) {
  const pushGateway = createFakePushGateway(device);
  const app = await renderApp({
    server: createFakeServer({ market }),
    settings: { marketAlert: true },
    services: { pushGateway },
    ...options,
  });
  await openTab('Settings');
  const listAlertTimes = () => pushGateway.device.scheduledAlerts.map(({ at }) => at.toISOString());
  return { ...app, device: pushGateway.device, listAlertTimes };
}

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
}

const getMarketSwitch = () => screen.getByRole('switch', { name: 'Market close' });

describe('market alert', () => {
  test("gives the lead time and the deadline in the phone's time zone", async () => {
    const { device } = await renderSettings();

    expect(device.scheduledAlerts).toMatchObject([
      {
        title: 'The market closes in 30 min',
        body: 'Round 25 closes at 15:59. Check your lineup.',
      },
    ]);
  });

  test('moves with the lead time', async () => {
    const { user, listAlertTimes } = await renderSettings();

    await user.press(screen.getByRole('radio', { name: '60 min' }));

    expect(listAlertTimes()).toEqual(['2026-08-29T17:59:00.000Z']);
  });

  test('is replaced when a status fetch moves the deadline', async () => {
    const { server, listAlertTimes } = await renderSettings();
    server.update({ market: { ...OPEN_MARKET, closesAt: '2026-08-30T14:00:00.000Z' } });

    await returnToApp();

    expect(listAlertTimes()).toEqual(['2026-08-30T13:30:00.000Z']);
  });

  test.each([
    ['its time has passed', { closesAt: '2026-08-23T20:40:00.000Z' }],
    ['the game closes the market early', { status: 'closed' }],
    ['the season is over', { status: 'seasonOver' }],
  ])('is cancelled when %s', async (_, changes) => {
    const { server, listAlertTimes } = await renderSettings();
    server.update({ market: { ...OPEN_MARKET, ...changes } });

    await returnToApp();

    expect(listAlertTimes()).toEqual([]);
  });

  test('is cancelled with its toggle, which also stops the background task', async () => {
    const { user, device } = await renderSettings();
    expect(device.isBackgroundRefreshEnabled).toBe(true);

    await user.press(getMarketSwitch());

    expect(device).toMatchObject({ scheduledAlerts: [], isBackgroundRefreshEnabled: false });
  });
});

describe('market alert of a signed-in user', () => {
  async function renderSignedIn({ availabilities = {}, savedDraft, device } = {}) {
    const server = createFakeServer({ market: OPEN_MARKET });
    for (const player of server.data.players)
      player.availability = availabilities[player.playerId] ?? 'probable';
    serveLineup(server, { savedDraft });
    const pushGateway = createFakePushGateway(device);
    const { store } = await renderApp({
      server,
      session: buildSession(),
      settings: { marketAlert: true },
      services: { pushGateway },
    });
    await advanceTime(1_000);
    return { store, getAlertBody: () => pushGateway.device.scheduledAlerts[0].body };
  }

  test('names the starters who are injured, suspended or doubtful', async () => {
    const { getAlertBody } = await renderSignedIn({
      availabilities: { 1: 'injured', 2: 'suspended', 3: 'doubtful', 13: 'injured' },
    });

    expect(getAlertBody()).toBe(
      'Round 25 closes at 15:59. Check your starters: Player 1 (injured), Player 2 (suspended) and Player 3 (doubtful).',
    );
  });

  test('says when no lineup is saved', async () => {
    const { getAlertBody } = await renderSignedIn({ savedDraft: createEmptyDraft('4-3-3') });

    expect(getAlertBody()).toBe(
      'Round 25 closes at 15:59. You had no saved lineup at the last check.',
    );
  });

  test('stops naming starters after sign-out', async () => {
    const { store, getAlertBody } = await renderSignedIn({ availabilities: { 1: 'injured' } });

    await act(() => store.dispatch(endSession()));
    await advanceTime(1_000);

    expect(getAlertBody()).toBe('Round 25 closes at 15:59. Check your lineup.');
  });

  test('opens the lineup editor on a tap', async () => {
    await renderSignedIn({ device: { launchTarget: { kind: 'market' } } });

    expect(await screen.findByRole('header', { name: 'Lineup' })).toBeOnTheScreen();
  });
});

describe('background task', () => {
  async function runTaskAfterMarketReopens() {
    const app = await renderSettings({ market: buildMarketStatus() });
    await setAppState('background');
    screen.unmount();
    app.server.update({ market: OPEN_MARKET });
    // A copy of the services has a store of its own, as a new process has.
    await refreshMarketAlert({ ...app.services });
    return app;
  }

  test("schedules the next round's alert from the stored settings", async () => {
    const { listAlertTimes } = await runTaskAfterMarketReopens();

    expect(listAlertTimes()).toEqual(['2026-08-29T18:29:00.000Z']);
  });

  test("keeps its alert when the app opens offline on the previous round's status", async () => {
    const { server, services, listAlertTimes } = await runTaskAfterMarketReopens();

    await setAppState('active');
    await renderApp({ server, services, isOnline: false });

    expect(listAlertTimes()).toEqual(['2026-08-29T18:29:00.000Z']);
  });
});

describe('permission', () => {
  test('is requested when a toggle is first turned on, and only then', async () => {
    const { user, device } = await renderSettings({
      settings: {},
      device: { permission: 'undetermined' },
    });
    expect(device.permissionRequestCount).toBe(0);

    await user.press(getMarketSwitch());
    await screen.findByRole('switch', { name: 'Market close', checked: true });
    await user.press(screen.getByRole('switch', { name: 'Goals' }));

    expect(device.permissionRequestCount).toBe(1);
  });

  test('when refused, leaves both toggles off with "Enable in system settings"', async () => {
    const { user } = await renderSettings({
      settings: {},
      device: { permission: 'undetermined', dialogResponse: 'denied' },
    });

    await user.press(getMarketSwitch());

    expect(await screen.findAllByText('Enable in system settings')).toHaveLength(2);
    expect(getMarketSwitch()).not.toBeChecked();
  });

  test('when granted in the system settings, turns the pressed toggle on after the return', async () => {
    const { user, device, listAlertTimes } = await renderSettings({
      settings: {},
      device: { permission: 'denied' },
    });
    await user.press(getMarketSwitch());
    expect(device.systemSettingsOpenCount).toBe(1);

    device.permission = 'granted';
    await returnToApp();

    expect(
      await screen.findByRole('switch', { name: 'Market close', checked: true }),
    ).toBeOnTheScreen();
    expect(listAlertTimes()).toEqual(['2026-08-29T18:29:00.000Z']);
  });

  test('for exact alarms is offered where the system needs it', async () => {
    const pushGateway = {
      ...createFakePushGateway(),
      openExactAlarmSettings: jest.fn(async () => {}),
    };
    const { user } = await renderSettings({ services: { pushGateway } });

    await user.press(screen.getByRole('button', { name: /^On-time alert/ }));

    expect(pushGateway.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

test('creates one notification channel per alert kind', async () => {
  const { device } = await renderSettings();

  expect(device.channelNames).toEqual(['Market close', 'Goals']);
});
