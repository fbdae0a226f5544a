import { buildRoundEvent } from '@parciometro/builders';
import * as Notifications from 'expo-notifications';
import { createNativePushGateway } from './pushGateway';

jest.mock('./marketAlertTask', () => ({}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSHED_DATA = { ...buildRoundEvent(), teamId: 7 };

function buildNotification(data) {
  return { request: { content: { data } } };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'Android 13 before the first request',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'Android with notifications switched off',
    { status: 'denied', granted: true, canAskAgain: true },
    'denied',
  ],
])('maps the permission response of %s', async (_, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativePushGateway().getPermission()).toBe(expected);
});

test('schedules an alert under its id, on the channel of its kind', async () => {
  const at = new Date('2026-08-29T18:29:00.000Z');

  await createNativePushGateway().schedule(at, {
    id: 'id',
    title: 'Title',
    body: 'Body',
    target: { kind: 'market' },
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Title', body: 'Body', data: { kind: 'market' }, sound: true },
    trigger: { type: 'date', date: at, channelId: 'market' },
  });
});

test.each([
  ['hides a pushed goal', PUSHED_DATA, false],
  ["displays the app's own goal alert", { kind: 'goal', teamId: 7 }, true],
])('in the foreground, %s', async (_, data, shouldShowBanner) => {
  createNativePushGateway();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification(data))).toMatchObject({ shouldShowBanner });
});

test('passes only pushed goals to onGoal', () => {
  const handler = jest.fn();
  createNativePushGateway().onGoal(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  [PUSHED_DATA, { kind: 'market' }, null].forEach((data) => listener(buildNotification(data)));

  expect(handler.mock.calls).toEqual([[buildRoundEvent()]]);
});

test('reports and clears the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(PUSHED_DATA),
  });
  const handler = jest.fn();

  createNativePushGateway().onTap(handler);

  expect(handler.mock.calls).toEqual([[{ kind: 'goal', teamId: 7 }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('registerToken resolves to null when the push service fails', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  expect(await createNativePushGateway().registerToken()).toBeNull();
});
