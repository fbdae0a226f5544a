import { buildLineupContext, buildLineupDraft } from '@parciometro/builders';
import { describe, expect, test } from 'vitest';
import { validateLineup } from './validateLineup';

const defaultContext = buildLineupContext();

test('accepts a complete lineup with a full bench and a luxury reserve', () => {
  const draft = buildLineupDraft({ reserves: [21, 22, 23, 24, 25], luxuryReserveId: 25 });

  expect(validateLineup(draft, defaultContext)).toEqual([]);
});

describe('budget', () => {
  test('reports the excess over the budget', () => {
    expect(validateLineup(buildLineupDraft(), buildLineupContext({ budget: 59.99 }))).toEqual([
      { type: 'overBudget', excess: 0.01 },
    ]);
  });

  test('accepts prices whose floating-point sum exceeds an equal budget', () => {
    const draft = buildLineupDraft();
    const players = draft.lineup.map((playerId) => ({ playerId, price: 8.4 }));

    expect(validateLineup(draft, buildLineupContext({ players, budget: 100.8 }))).toEqual([]);
  });

  test('does not count reserves against the budget', () => {
    const draft = buildLineupDraft({ reserves: [21, 25] });

    expect(validateLineup(draft, buildLineupContext({ budget: 60 }))).toEqual([]);
  });

  test('reports the budget before empty slots and the captain', () => {
    const draft = buildLineupDraft({ lineup: [1, 2], captainId: null });

    const problems = validateLineup(draft, buildLineupContext({ budget: 9 }));

    expect(problems.map(({ type }) => type)).toEqual(['overBudget', 'incomplete', 'noCaptain']);
  });
});

describe('starters', () => {
  test('counts a missing coach as an empty slot', () => {
    const draft = buildLineupDraft({ lineup: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] });

    expect(validateLineup(draft, defaultContext)).toEqual([
      { type: 'incomplete', emptySlotCount: 1 },
    ]);
  });

  test('rejects twelve starters who do not match the formation', () => {
    expect(validateLineup(buildLineupDraft({ formation: '4-4-2' }), defaultContext)).toEqual([
      { type: 'wrongFormation', position: 'FWD' },
    ]);
  });

  test('rejects a thirteenth starter', () => {
    const draft = buildLineupDraft({ lineup: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 21] });

    expect(validateLineup(draft, defaultContext)).toEqual([
      { type: 'wrongFormation', position: 'GK' },
    ]);
  });

  test('rejects a starter who is listed twice', () => {
    const draft = buildLineupDraft({ lineup: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 10, 12] });

    expect(validateLineup(draft, defaultContext)).toEqual([
      { type: 'duplicatePlayer', playerId: 10 },
    ]);
  });

  test('rejects a player who is not on the market', () => {
    const draft = buildLineupDraft({ lineup: [999, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] });

    expect(validateLineup(draft, defaultContext)).toEqual([
      { type: 'unknownPlayer', playerId: 999 },
    ]);
  });
});

describe('captain', () => {
  test('rejects a lineup without a captain', () => {
    expect(validateLineup(buildLineupDraft({ captainId: null }), defaultContext)).toEqual([
      { type: 'noCaptain' },
    ]);
  });

  test('rejects a captain who is a reserve', () => {
    const draft = buildLineupDraft({ captainId: 25, reserves: [25] });

    expect(validateLineup(draft, defaultContext)).toEqual([{ type: 'noCaptain' }]);
  });

  test('rejects a lineup whose captain is the coach', () => {
    expect(validateLineup(buildLineupDraft({ captainId: 12 }), defaultContext)).toEqual([
      { type: 'coachAsCaptain' },
    ]);
  });
});

describe('bench', () => {
  test('rejects a reserve who is also a starter', () => {
    expect(validateLineup(buildLineupDraft({ reserves: [1] }), defaultContext)).toEqual([
      { type: 'duplicatePlayer', playerId: 1 },
    ]);
  });

  test('rejects a coach as a reserve', () => {
    expect(validateLineup(buildLineupDraft({ reserves: [26] }), defaultContext)).toEqual([
      { type: 'invalidBench', playerId: 26 },
    ]);
  });

  test('rejects a second reserve of one position', () => {
    const context = buildLineupContext({ players: [{ playerId: 31, position: 'GK' }] });

    expect(validateLineup(buildLineupDraft({ reserves: [21, 31] }), context)).toEqual([
      { type: 'invalidBench', playerId: 31 },
    ]);
  });

  test('rejects a reserve full-back in a 3-4-3', () => {
    const lineup = [1, 4, 5, 23, 6, 7, 8, 24, 9, 10, 11, 12];
    const draft = buildLineupDraft({ formation: '3-4-3', lineup, reserves: [22] });

    expect(validateLineup(draft, defaultContext)).toEqual([{ type: 'invalidBench', playerId: 22 }]);
  });

  test('rejects a reserve who costs more than the cheapest starter of his position', () => {
    const context = buildLineupContext({ players: [{ playerId: 10, price: 4.99 }] });

    expect(validateLineup(buildLineupDraft({ reserves: [24, 25] }), context)).toEqual([
      { type: 'reserveTooExpensive', playerId: 25, maxPrice: 4.99 },
    ]);
  });

  test('sets no price limit for a reserve whose position has no starter', () => {
    const draft = buildLineupDraft({ lineup: [9], reserves: [21] });

    expect(validateLineup(draft, defaultContext)).toEqual([
      { type: 'incomplete', emptySlotCount: 11 },
    ]);
  });

  test('rejects a luxury reserve who is not on the bench', () => {
    const draft = buildLineupDraft({ reserves: [21], luxuryReserveId: 25 });

    expect(validateLineup(draft, defaultContext)).toEqual([{ type: 'invalidLuxuryReserve' }]);
  });
});
