import { expect, test } from 'vitest';
import { gameMarketSchema } from './market';

function mapMarket(overrides: object) {
  return gameMarketSchema.parse({
    temporada: 2026,
    rodada_atual: 24,
    status_mercado: 1,
    fechamento: { dia: 22, mes: 8, ano: 2026, hora: 15, minuto: 59, timestamp: 1_787_425_140 },
    ...overrides,
  });
}

test.each([
  [1, 'open'],
  [2, 'closed'],
  [3, 'maintenance'],
  [4, 'maintenance'],
  [6, 'seasonOver'],
  [9, 'maintenance'],
])('maps status code %i to %s', (code, expected) => {
  expect(mapMarket({ status_mercado: code }).status).toBe(expected);
});

test('maps the maintenance code between seasons to seasonOver', () => {
  expect(mapMarket({ status_mercado: 4, game_over: true }).status).toBe('seasonOver');
});

test('gives the previous round as the last final one during the season', () => {
  expect(mapMarket({ rodada_atual: 38, status_mercado: 2 }).lastFinalRound).toBe(37);
});

test('gives round 38 as the last final one when the season is over', () => {
  expect(mapMarket({ rodada_atual: 38, status_mercado: 6 }).lastFinalRound).toBe(38);
});

test('has no final round in round 1', () => {
  expect(mapMarket({ rodada_atual: 1 }).lastFinalRound).toBeNull();
});

test('takes the deadline from the timestamp, not from the fields in Brasília time', () => {
  expect(mapMarket({}).closesAt).toBe('2026-08-22T18:59:00.000Z');
});
