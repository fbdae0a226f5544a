import { buildRoundEvent } from '@parciometro/builders';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildRelayEntries } from './entries';

const EVENT = buildRoundEvent({ eventId: 42 });
const NOTIFICATION = { title: 'Title', body: 'Body', collapseId: 'goal-1', teamId: 7 };
const COMMON_FIELDS = {
  notif_id: '42-0',
  tokens: ['token-0'],
  title: 'Title',
  message: 'Body',
  priority: 'high',
};

function buildEntries(alerts) {
  vi.setSystemTime('2026-08-23T20:21:00.000Z');
  onTestFinished(() => vi.useRealTimers());
  return buildRelayEntries(
    alerts.map((alert, index) => ({
      pushToken: `token-${index}`,
      notification: NOTIFICATION,
      ...alert,
    })),
    { event: EVENT, expiresAt: new Date('2026-08-23T20:30:00.000Z'), iosBundleId: 'app.example' },
  );
}

test('an iOS entry has the bundle id, collapse id, expiration and data under `body`', () => {
  expect(buildEntries([{ platform: 'ios' }])).toEqual([
    {
      ...COMMON_FIELDS,
      platform: 1,
      topic: 'app.example',
      push_type: 'alert',
      sound: 'default',
      collapse_id: 'goal-1',
      expiration: 1_787_517_000,
      data: { body: { ...EVENT, teamId: 7 } },
    },
  ]);
});

test('an Android entry has the channel, tag and remaining lifetime, and no topic', () => {
  expect(buildEntries([{ platform: 'android' }])).toEqual([
    {
      ...COMMON_FIELDS,
      platform: 2,
      android: {
        priority: 'high',
        ttl: '540s',
        notification: { title: 'Title', body: 'Body', channel_id: 'goals', tag: 'goal-1' },
      },
      data: {
        body: JSON.stringify({ teamId: 7, ...EVENT }),
        title: 'Title',
        message: 'Body',
        tag: 'goal-1',
      },
    },
  ]);
});

test('only devices with the same platform and notification share an entry', () => {
  const entries = buildEntries([
    { platform: 'ios' },
    { platform: 'android' },
    { platform: 'ios' },
    { platform: 'ios', notification: { ...NOTIFICATION, teamId: 8 } },
  ]);

  expect(entries.map(({ tokens }) => tokens)).toEqual([
    ['token-0', 'token-2'],
    ['token-1'],
    ['token-3'],
  ]);
});
