import { buildMatch, buildScore, buildSnapshot } from '@parciometro/builders';
import type { LiveSnapshot } from '@parciometro/domain';
import { expect, test } from 'vitest';
import { mergePoll, type PolledRound } from './mergePoll';

const NOW_MS = Date.parse('2026-08-23T21:00:00Z');
const PLAYER = { playerId: 1, nickname: 'Caio', clubId: 1, hasPlayed: true, points: 3, scouts: {} };

function mergeWith(stored: Partial<LiveSnapshot>, polled: Partial<PolledRound>) {
  return mergePoll(
    buildSnapshot(stored),
    { round: 24, players: [], matches: [], ...polled },
    NOW_MS,
  );
}

test('replaces a stored score, also with a lower one', () => {
  const { scores } = mergeWith({ scores: [buildScore({ points: 8 })] }, { players: [PLAYER] });

  expect(scores).toEqual([{ playerId: 1, round: 24, hasPlayed: true, points: 3, scouts: {} }]);
});

test('keeps the score of a player who is missing from the poll', () => {
  const stored = { scores: [buildScore({ playerId: 2, points: 8 })] };

  expect(mergeWith(stored, { players: [PLAYER] }).scores).toMatchObject([
    { playerId: 1, points: 3 },
    { playerId: 2, points: 8 },
  ]);
});

test('keeps the stored scouts when a poll omits them with unchanged points', () => {
  const stored = { scores: [buildScore({ points: 8, scouts: { G: 1 } })] };

  const { scores } = mergeWith(stored, { players: [{ ...PLAYER, points: 8, scouts: {} }] });

  expect(scores[0].scouts).toEqual({ G: 1 });
});

test("keeps hasPlayed false until the player's match has started", () => {
  const matches = [buildMatch({ status: 'scheduled', kickoffAt: '2026-08-24T19:00:00.000Z' })];

  expect(mergeWith({}, { players: [PLAYER], matches }).scores[0].hasPlayed).toBe(false);
});

test.each([
  [true, 'inPlay'],
  [false, 'scheduled'],
])('after its kick-off time, a polled match with isValid %s is %s', (isValid, expected) => {
  const matches = [buildMatch({ status: 'scheduled', isValid })];

  expect(mergeWith({}, { matches }).matches[0].status).toBe(expected);
});

test('starts a stored match at its kick-off time when the matches request fails', () => {
  const stored = { matches: [buildMatch({ status: 'scheduled' })] };

  expect(mergeWith(stored, {}).matches[0].status).toBe('inPlay');
});

test.each([
  [null, 'finished'],
  ['secondHalf', 'inPlay'],
] as const)('a finished match that is polled in play with period %s is %s', (period, expected) => {
  const polled = { matches: [buildMatch({ status: 'inPlay', period })] };

  expect(mergeWith({ matches: [buildMatch()] }, polled).matches[0].status).toBe(expected);
});
