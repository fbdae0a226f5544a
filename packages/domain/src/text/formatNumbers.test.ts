import { expect, test } from 'vitest';
import { formatDecimal, formatMoney, formatPoints } from './formatNumbers';

test.each([
  [55, 'en', '55.0'],
  [54.3, 'en', '54.3'],
  [54.35, 'en', '54.35'],
  [55, 'pt-BR', '55,00'],
  [3288.15, 'pt-BR', '3.288,15'],
  [-2.5, 'pt-BR', '−2,50'],
])('formats %d points in %s as %s', (points, locale, expected) => {
  expect(formatPoints(points, locale)).toBe(expected);
});

test('formats unknown points as a dash', () => {
  expect(formatPoints(null, 'en')).toBe('–');
});

test('gives zero no sign', () => {
  expect(formatPoints(-0.001, 'pt-BR', { isSigned: true })).toBe('0,00');
});

test.each([
  ['en', 'C$ 112.45'],
  ['pt-BR', 'C$ 112,45'],
])('formats money in %s as %s', (locale, expected) => {
  expect(formatMoney(112.45, locale)).toBe(expected);
});

test('puts the sign before the currency symbol', () => {
  expect(formatMoney(5.38, 'pt-BR', { isSigned: true })).toBe('+C$ 5,38');
});

test('keeps both decimals of an amount in English', () => {
  expect(formatDecimal(4.1, 'en')).toBe('4.10');
});
