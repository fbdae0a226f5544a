import { buildMarketStatus } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { computeExpiresAt } from './recordExpiry';

const CLOSED_MARKET = buildMarketStatus({ closesAt: '2026-08-22T19:00:00.000Z' });
const OPEN_MARKET = buildMarketStatus({ status: 'open' });
const READ_AT_MS = Date.parse('2026-08-20T12:00:00Z');

test.each([
  ['2026-08-22T19:00:00Z', '2026-08-22T19:05:00.000Z'],
  ['2026-08-22T19:29:59Z', '2026-08-22T19:34:59.000Z'],
  ['2026-08-22T19:30:00Z', null],
])('with a deadline at 19:00, a lineup read at %s expires at %s', (readAt, expected) => {
  const lineup = { round: 24, isFinal: false };

  expect(computeExpiresAt(lineup, CLOSED_MARKET, Date.parse(readAt))).toBe(expected);
});

test('the last final round expires after an hour while the market is open', () => {
  expect(computeExpiresAt({ round: 23, isFinal: true }, OPEN_MARKET, READ_AT_MS)).toBe(
    '2026-08-20T13:00:00.000Z',
  );
});

test('the last final round no longer expires after the next deadline', () => {
  expect(computeExpiresAt({ round: 23, isFinal: true }, CLOSED_MARKET, READ_AT_MS)).toBeNull();
});

test('an earlier final round never expires', () => {
  expect(computeExpiresAt({ round: 22, isFinal: true }, OPEN_MARKET, READ_AT_MS)).toBeNull();
});
