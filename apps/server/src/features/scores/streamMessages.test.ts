import { buildRoundEvent, buildScore, buildSnapshot } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { formatChangeMessages } from './streamMessages';

const PREVIOUS = {
  snapshot: buildSnapshot({ scores: [buildScore({ playerId: 1 }), buildScore({ playerId: 2 })] }),
  events: [buildRoundEvent({ eventId: 5 })],
};

function formatChange(overrides: Parameters<typeof buildSnapshot>[0], events = PREVIOUS.events) {
  return formatChangeMessages(
    { snapshot: { ...PREVIOUS.snapshot, ...overrides }, events },
    PREVIOUS,
  );
}

test('sends nothing when nothing has changed', () => {
  expect(formatChange({})).toBe('');
});

test('sends only the changed scores in a delta', () => {
  const scores = [buildScore({ playerId: 1 }), buildScore({ playerId: 2, points: 8 })];

  const message = formatChange({ snapshotVersion: 9, scores });

  expect(JSON.parse(message.replace('event: delta\ndata: ', ''))).toMatchObject({
    previousVersion: 1,
    snapshotVersion: 9,
    scores: [{ playerId: 2, points: 8 }],
    matches: [],
  });
});

test.each([{ season: 2027 }, { round: 25 }, { marketStatus: 'maintenance' as const }])(
  'sends a status in place of a delta for the change %j',
  (change) => {
    expect(formatChange({ snapshotVersion: 9, ...change })).toBe(
      'event: status\ndata: {"snapshotVersion":9,"staleSince":null}\n\n',
    );
  },
);

test('sends a status when the snapshot becomes stale', () => {
  expect(formatChange({ staleSince: '2026-08-23T20:00:00.000Z' })).toBe(
    'event: status\ndata: {"snapshotVersion":1,"staleSince":"2026-08-23T20:00:00.000Z"}\n\n',
  );
});

test('sends only the events that it has not sent', () => {
  const message = formatChange({}, [...PREVIOUS.events, buildRoundEvent({ eventId: 6 })]);

  expect(JSON.parse(message.replace('event: events\ndata: ', ''))).toMatchObject([{ eventId: 6 }]);
});
