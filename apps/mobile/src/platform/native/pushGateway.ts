import {
  GOAL_CHANNEL_ID,
  idSchema,
  isGoalEvent,
  roundEventSchema,
  type GoalEvent,
} from '@parciometro/domain';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  AlertKind,
  AlertPayload,
  AlertTarget,
  NotificationPermission,
  PushGateway,
} from '../pushGateway';
import { setMarketAlertTaskEnabled } from './marketAlertTask';

const CHANNEL_IDS: Record<AlertKind, string> = { market: 'market', goal: GOAL_CHANNEL_ID };

// From Android 14, a new installation may not set exact alarms until the user allows it.
// expo-notifications then sets an inexact alarm, which can fire up to an hour late.
const FIRST_API_LEVEL_WITHOUT_EXACT_ALARMS = 34;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

function parsePushedGoal({ request }: Notifications.Notification): GoalEvent | null {
  const event = roundEventSchema.safeParse(request.content.data).data;
  return event && isGoalEvent(event) ? event : null;
}

/** The data of a goal alert has `teamId`, whether the server or the app wrote it. */
function parseTarget({ notification }: Notifications.NotificationResponse): AlertTarget | null {
  const { data } = notification.request.content;
  const teamId = idSchema.safeParse(data?.teamId).data;
  if (teamId !== undefined) return { kind: 'goal', teamId };
  return data?.kind === 'market' ? { kind: 'market' } : null;
}

/** From Android 13, `status` is "denied" before the first request too. */
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function requestNotification(
  { id, title, body, target }: AlertPayload,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: target, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function configureChannels(names: Record<AlertKind, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of ['market', 'goal'] as const) {
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS[kind], {
      name: names[kind],
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToGoals(handler: (event: GoalEvent) => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const event = parsePushedGoal(notification);
    if (event) handler(event);
  });
  return () => subscription.remove();
}

function subscribeToTaps(handler: (target: AlertTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const target = parseTarget(response);
    if (target) handler(target);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function subscribeToToken(handler: (token: string) => void): () => void {
  const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
  return () => subscription.remove();
}

/** A goal pushed in the foreground goes to `onGoal` instead, since the stream may bring it too. */
function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isDisplayed = parsePushedGoal(notification) === null;
  return Promise.resolve({
    shouldShowBanner: isDisplayed,
    shouldShowList: isDisplayed,
    shouldPlaySound: isDisplayed,
    shouldSetBadge: false,
  });
}

export function createNativePushGateway(): PushGateway {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const needsExactAlarmPermission =
    Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITHOUT_EXACT_ALARMS;

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    registerToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      ),
    onTokenChange: subscribeToToken,
    onGoal: subscribeToGoals,
    onTap: subscribeToTaps,
    schedule: (at, payload) =>
      requestNotification(payload, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_IDS[payload.target.kind],
      }),
    cancel: Notifications.cancelScheduledNotificationAsync,
    display: (payload) =>
      requestNotification(payload, { channelId: CHANNEL_IDS[payload.target.kind] }),
    configureChannels,
    setBackgroundRefresh: setMarketAlertTaskEnabled,
    getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermission),
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: needsExactAlarmPermission
      ? () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION)
      : null,
  };
}
