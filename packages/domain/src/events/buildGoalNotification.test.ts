import { buildRoundEvent } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { buildGoalNotification } from './buildGoalNotification';

function buildAlertTeam(name, overrides = {}) {
  return { teamId: 1, name, lineup: [1, 2], captainId: 2, ...overrides };
}

function buildNotification({ event = {}, teams = [buildAlertTeam('Tigres')], locale = 'en' } = {}) {
  return buildGoalNotification({
    event: buildRoundEvent({ playerId: 1, playerName: 'Pedro', ...event }),
    teams,
    locale,
    captainFactor: 1.5,
  });
}

test.each([
  ['en', 'Goal by Pedro!', '+8.0 for Tigres\nAUR 2 × 1 BAN · 67’'],
  ['pt-BR', 'Gol de Pedro!', '+8,00 para Tigres\nAUR 2 × 1 BAN · 67’'],
])('formats a goal in %s', (locale, title, body) => {
  const event = { scoreline: 'AUR 2 × 1 BAN', minute: 67 };

  expect(buildNotification({ event, locale })).toEqual({
    title,
    body,
    collapseId: 'goal-2026-24-1-1',
    teamId: 1,
  });
});

test.each([
  ['en', 'Goal by Pedro annulled', '−8.0 for Tigres'],
  ['pt-BR', 'Gol de Pedro anulado', '−8,00 para Tigres'],
])("formats an annulment in %s under its goal's collapseId", (locale, title, body) => {
  const event = { eventId: 2, type: 'annulledGoal', points: -8 };

  expect(buildNotification({ event, locale })).toMatchObject({
    title,
    body,
    collapseId: 'goal-2026-24-1-1',
  });
});

test("gives a player's second goal its own collapseId", () => {
  expect(buildNotification({ event: { ordinal: 2 } }).collapseId).toBe('goal-2026-24-1-2');
});

test.each([
  [{ scoreline: null, minute: null }, '+8.0 for Tigres'],
  [{ scoreline: null, minute: 12 }, '+8.0 for Tigres\n12’'],
  [{ scoreline: 'AUR 1 × 0 BAN', minute: null }, '+8.0 for Tigres\nAUR 1 × 0 BAN'],
])('omits what is unknown in %j', (event, body) => {
  expect(buildNotification({ event }).body).toBe(body);
});

test('returns null when no team has the scorer as a starter', () => {
  expect(buildNotification({ teams: [buildAlertTeam('Tigres', { lineup: [2, 3] })] })).toBeNull();
});

test('opens the first team that has the scorer', () => {
  const teams = [
    buildAlertTeam('A', { teamId: 5, lineup: [] }),
    buildAlertTeam('B', { teamId: 9 }),
    buildAlertTeam('C', { teamId: 7 }),
  ];

  expect(buildNotification({ teams }).teamId).toBe(9);
});

test.each([
  ['AB', '+8.0 for A and B'],
  ['ABCDE', '+8.0 for A, B, C, D and E'],
  ['ABCDEFG', '+8.0 for A, B, C, D, E and 2 more'],
])('names up to five of the teams %s in one alert', (names, body) => {
  expect(buildNotification({ teams: [...names].map((name) => buildAlertTeam(name)) }).body).toBe(
    body,
  );
});

test('multiplies the points for teams that have the scorer as captain', () => {
  const teams = [buildAlertTeam('Tigres'), buildAlertTeam('Leões', { captainId: 1 })];

  expect(buildNotification({ teams }).body).toBe('+12.0 as captain for Leões\n+8.0 for Tigres');
});

test('truncates a long name without splitting a surrogate pair', () => {
  const teams = [buildAlertTeam('🐯'.repeat(100))];

  expect(buildNotification({ teams }).body).toBe(`+8.0 for ${'🐯'.repeat(19)}…`);
});
