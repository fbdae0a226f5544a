import { buildScoredLineup } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { computeLivePoints, countPlayedStarters } from './livePoints';

test("multiplies the captain's points by 1.5", () => {
  const { selection, context } = buildScoredLineup([
    { points: 10, role: 'captain' },
    { points: 40 },
  ]);

  expect(computeLivePoints(selection, context)).toBe(55);
});

test("multiplies the captain's negative points too", () => {
  const { selection, context } = buildScoredLineup([
    { points: -2, role: 'captain' },
    { points: 40 },
  ]);

  expect(computeLivePoints(selection, context)).toBe(37);
});

test('applies no bonus with a captain factor of 1', () => {
  const { selection, context } = buildScoredLineup([
    { points: 10, role: 'captain' },
    { points: 40 },
  ]);

  expect(computeLivePoints(selection, { ...context, captainFactor: 1 })).toBe(50);
});

test('counts the coach as a starter', () => {
  const { selection, context } = buildScoredLineup([
    { position: 'COACH', points: 4.15 },
    { points: 40 },
  ]);

  expect(computeLivePoints(selection, context)).toBe(44.15);
});

test('excludes reserves', () => {
  const { selection, context } = buildScoredLineup([
    {},
    { points: 50 },
    { points: 14.1, role: 'reserve' },
  ]);

  expect(computeLivePoints(selection, context)).toBe(50);
});

test('counts the points of a starter who was booked on the bench', () => {
  const { selection, context } = buildScoredLineup([
    { points: -1, hasPlayed: false },
    { points: 40 },
  ]);

  expect(computeLivePoints(selection, context)).toBe(39);
});

test('does not count a listed coach as played before his match', () => {
  const { selection, context } = buildScoredLineup([
    { position: 'COACH', points: 0, hasPlayed: false },
    { points: 0 },
  ]);

  expect(countPlayedStarters(selection, context)).toBe(1);
});
