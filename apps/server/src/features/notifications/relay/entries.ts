import { GOAL_CHANNEL_ID, type GoalEvent, type GoalNotification } from '@parciometro/domain';
import type { Device } from '../devices/repository';

/** The relay's limit for Android. */
export const MAX_TOKEN_COUNT_PER_ENTRY = 500;

const PLATFORM_CODES = { ios: 1, android: 2 };

export interface DeviceAlert extends Pick<Device, 'pushToken' | 'platform'> {
  notification: GoalNotification;
}

export interface AlertContext {
  event: GoalEvent;
  expiresAt: Date;
}

interface EntryContext extends AlertContext {
  iosBundleId: string;
}

/** One item of `notifications` in gorush's POST /api/push. */
export interface RelayEntry extends Record<string, unknown> {
  notif_id: string;
  tokens: string[];
}

// On both platforms, expo-notifications reads a notification's data from the key `body`.

function buildIosFields(
  { collapseId, teamId }: GoalNotification,
  { event, expiresAt, iosBundleId }: EntryContext,
): object {
  return {
    topic: iosBundleId,
    push_type: 'alert',
    sound: 'default',
    collapse_id: collapseId,
    expiration: Math.floor(expiresAt.getTime() / 1000),
    data: { body: { teamId, ...event } },
  };
}

/** Has no `topic`, which on Android would be a broadcast. */
function buildAndroidFields(
  { title, body, collapseId, teamId }: GoalNotification,
  { event, expiresAt }: EntryContext,
): object {
  const ttlSeconds = Math.max(0, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
  return {
    android: {
      priority: 'high',
      ttl: `${ttlSeconds}s`,
      notification: { title, body, channel_id: GOAL_CHANNEL_ID, tag: collapseId },
    },
    data: { body: JSON.stringify({ teamId, ...event }), title, message: body, tag: collapseId },
  };
}

function buildEntry(alert: DeviceAlert, entryIndex: number, context: EntryContext): RelayEntry {
  const { pushToken, platform, notification } = alert;
  const buildPlatformFields = platform === 'ios' ? buildIosFields : buildAndroidFields;
  return {
    notif_id: `${context.event.eventId}-${entryIndex}`,
    tokens: [pushToken],
    platform: PLATFORM_CODES[platform],
    title: notification.title,
    message: notification.body,
    priority: 'high',
    ...buildPlatformFields(notification, context),
  };
}

/** Devices of one platform that get the same notification share an entry. */
export function buildRelayEntries(
  alerts: readonly DeviceAlert[],
  context: EntryContext,
): RelayEntry[] {
  const entries = new Map<string, RelayEntry>();
  for (const alert of alerts) {
    const key = `${alert.platform} ${alert.notification.teamId} ${alert.notification.body}`;
    const entry = entries.get(key);
    if (entry) entry.tokens.push(alert.pushToken);
    else entries.set(key, buildEntry(alert, entries.size, context));
  }
  return [...entries.values()];
}
