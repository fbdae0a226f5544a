import { expect, test } from 'vitest';
import { listFailures } from './failures';

const ENTRIES = [
  { notif_id: '1-0', tokens: ['first', 'second'] },
  { notif_id: '1-1', tokens: ['third'] },
];

test.each([
  ['Unregistered', 'unregistered'],
  ['ExpiredToken', 'unregistered'],
  ['UNREGISTERED', 'unregistered'],
  ['Requested entity was not found.', 'unregistered'],
  ['The registration token is not a valid FCM registration token', 'unregistered'],
  ['BadDeviceToken', 'permanent'],
  ['PayloadTooLarge', 'permanent'],
  ['SenderId mismatch', 'permanent'],
  ['Request contains an invalid argument.', 'permanent'],
  ['Quota exceeded for quota metric', 'throttled'],
  ['ExpiredProviderToken', 'transient'],
  ['max capacity reached', 'transient'],
])('classifies the error "%s" as %s', (error, kind) => {
  expect(listFailures(ENTRIES, [{ type: 'failed-push', token: 'second', error }])).toEqual([
    { pushToken: 'second', kind },
  ]);
});

test('attributes a transient failure of a masked token to its whole entry', () => {
  const log = {
    type: 'failed-push',
    notif_id: '1-0',
    token: '*****',
    error: 'max capacity reached',
  };

  expect(listFailures(ENTRIES, [log]).map(({ pushToken }) => pushToken)).toEqual([
    'first',
    'second',
  ]);
});

test('reports no token as unregistered for a masked one', () => {
  const log = { type: 'failed-push', notif_id: '1-0', token: '*****', error: 'Unregistered' };

  expect(listFailures(ENTRIES, [log])).toEqual([]);
});

test('ignores a log of a successful push', () => {
  expect(listFailures(ENTRIES, [{ type: 'succeeded-push', token: 'first' }])).toEqual([]);
});
