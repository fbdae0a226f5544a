import { array, assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import {
  divideDecimal,
  multiplyDecimal,
  roundDecimal,
  subtractDecimals,
  sumDecimals,
} from './decimal';

test('rounds an official total to hundredths', () => {
  expect(roundDecimal(96.85986328125)).toBe(96.86);
});

test('sums three scores of 1.2 to exactly 3.6', () => {
  expect(sumDecimals([1.2, 1.2, 1.2])).toBe(3.6);
});

test('subtracts without binary noise', () => {
  expect(subtractDecimals(0.3, 0.1)).toBe(0.2);
});

test('keeps the second decimal of a product', () => {
  expect(multiplyDecimal(4.7, 1.5)).toBe(7.05);
});

test('rounds a negative half away from zero', () => {
  expect(divideDecimal(-0.05, 2)).toBe(-0.03);
});

test('never returns negative zero', () => {
  expect(roundDecimal(-0.001)).toBe(0);
});

test('sums any hundredths as integer arithmetic does', () => {
  assert(
    property(array(integer({ min: -500_000, max: 500_000 })), (hundredths) => {
      const expected = hundredths.reduce((total, value) => total + value, 0) / 100;

      expect(sumDecimals(hundredths.map((value) => value / 100))).toBe(expected);
    }),
  );
});
