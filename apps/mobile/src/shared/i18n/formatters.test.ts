import { createFormatters } from './formatters';

// Sunday, in the time zone of the test process.
const NOW_MS = new Date(2026, 7, 23, 17, 22).getTime();
const english = createFormatters('en', NOW_MS);
const portuguese = createFormatters('pt-BR', NOW_MS);

test.each([
  [new Date(2026, 7, 23, 18, 30), 'Today, 18:30', 'Hoje, 18:30'],
  [new Date(2026, 7, 24, 0, 5), 'Tomorrow, 00:05', 'Amanhã, 00:05'],
  [new Date(2026, 7, 22, 23, 59), 'Yesterday, 23:59', 'Ontem, 23:59'],
  [new Date(2026, 7, 29, 15, 59), 'Sat, 15:59', 'Sábado, 15:59'],
  [new Date(2026, 7, 30, 16, 0), '30 Aug, 16:00', '30 ago, 16:00'],
  [new Date(2026, 7, 20, 16, 0), '20 Aug, 16:00', '20 ago, 16:00'],
])('formatDayAndTime formats %p as "%s" and "%s"', (date, expectedEnglish, expectedPortuguese) => {
  expect(english.formatDayAndTime(date.toISOString())).toBe(expectedEnglish);
  expect(portuguese.formatDayAndTime(date.toISOString())).toBe(expectedPortuguese);
});

test('formatPastTime gives the day only for an earlier day', () => {
  expect(english.formatPastTime(new Date(2026, 7, 23, 9, 5).toISOString())).toBe('09:05');
  expect(english.formatPastTime(new Date(2026, 7, 22, 9, 5).toISOString())).toBe(
    'yesterday, 09:05',
  );
});

test('formatTime gives one local time for one instant written in two time zones', () => {
  expect(english.formatTime('2026-08-22T15:59:00-03:00')).toBe(
    english.formatTime('2026-08-22T18:59:00Z'),
  );
});

test.each([
  [-5000, '0 s'],
  [42_000, '42 s'],
  [60_000, '1 min'],
  [4_080_000, '1 h 8 min'],
  [172_800_000, '2 d'],
  [188_280_000, '2 d 4 h 18 min'],
])('formatCountdown formats %d ms as "%s"', (durationMs, expected) => {
  expect(english.formatCountdown(durationMs)).toBe(expected);
});

test.each([
  [0, '0'],
  [1.5, '1,5'],
  [10, '10'],
  [2_000_000, '2.000.000'],
])('formatNumber formats %d as "%s" in Portuguese', (value, expected) => {
  expect(portuguese.formatNumber(value)).toBe(expected);
});

test('formatPosition adds the ordinal mark in Portuguese only', () => {
  expect([english.formatPosition(3), portuguese.formatPosition(3)]).toEqual(['3', '3º']);
});

test.each([
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Bia', 'Caio'], 'Ana, Bia e Caio'],
])('formatNameList joins %j as "%s"', (names, expected) => {
  expect(portuguese.formatNameList(names)).toBe(expected);
});

test.each([
  [1_080_000, '18 min'],
  [4_080_000, '1h08'],
  [188_280_000, '2 d'],
])('formatShortCountdown formats %d ms as "%s"', (durationMs, expected) => {
  expect(english.formatShortCountdown(durationMs)).toBe(expected);
});
