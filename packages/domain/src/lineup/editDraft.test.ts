import { buildLineupContext, buildLineupDraft } from '@parciometro/builders';
import { describe, expect, test } from 'vitest';
import type { LineupDraft } from '../model';
import {
  changeFormation,
  isSameLineup,
  normalizeDraft,
  pickPlayer,
  removePlayer,
  toggleLuxuryReserve,
} from './editDraft';
import { computeBalance } from './lineupContext';

const defaultContext = buildLineupContext();

describe('pickPlayer', () => {
  const draft = buildLineupDraft({ lineup: [9, 10], reserves: [25], luxuryReserveId: 25 });
  const buildForwardSlot = (playerId: number | null) =>
    ({ role: 'starter', position: 'FWD', playerId }) as const;

  test('fills an empty slot', () => {
    expect(pickPlayer(draft, buildForwardSlot(null), 11).lineup).toEqual([9, 10, 11]);
  });

  test('replaces a starter at the same index', () => {
    expect(pickPlayer(draft, buildForwardSlot(9), 11).lineup).toEqual([11, 10]);
  });

  test('clears the captain when he is replaced', () => {
    expect(pickPlayer(draft, buildForwardSlot(9), 11).captainId).toBeNull();
  });

  test('removes a promoted reserve from the bench', () => {
    expect(pickPlayer(draft, buildForwardSlot(null), 25)).toMatchObject({
      lineup: [9, 10, 25],
      reserves: [],
      luxuryReserveId: null,
    });
  });

  test('replaces a reserve without changing the starters', () => {
    expect(pickPlayer(draft, { role: 'reserve', position: 'FWD', playerId: 25 }, 11)).toMatchObject(
      {
        lineup: [9, 10],
        reserves: [11],
      },
    );
  });
});

describe('removePlayer', () => {
  test('keeps the captain when another starter is removed', () => {
    expect(removePlayer(buildLineupDraft({ lineup: [9, 10] }), 10)).toMatchObject({
      lineup: [9],
      captainId: 9,
    });
  });

  test('keeps the luxury reserve when another reserve is removed', () => {
    const draft = buildLineupDraft({ reserves: [21, 25], luxuryReserveId: 25 });

    expect(removePlayer(draft, 21)).toMatchObject({ reserves: [25], luxuryReserveId: 25 });
  });

  test('leaves a balance equal to the patrimony once every starter is removed', () => {
    const draft = buildLineupDraft();

    const emptyDraft = draft.lineup.reduce(removePlayer, draft);

    expect(computeBalance(emptyDraft, buildLineupContext({ budget: 112.45 }))).toBe(112.45);
  });
});

describe('toggleLuxuryReserve', () => {
  const draft = buildLineupDraft({ reserves: [21, 25], luxuryReserveId: 25 });

  test('moves the role to another reserve', () => {
    expect(toggleLuxuryReserve(draft, 21).luxuryReserveId).toBe(21);
  });

  test('clears the role of the current luxury reserve', () => {
    expect(toggleLuxuryReserve(draft, 25).luxuryReserveId).toBeNull();
  });
});

describe('changeFormation', () => {
  test('drops the full-backs, starters and reserve, on a change to 3-4-3', () => {
    const draft = buildLineupDraft({ reserves: [21, 22], luxuryReserveId: 22 });

    expect(changeFormation(draft, '3-4-3', defaultContext)).toEqual({
      formation: '3-4-3',
      lineup: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12],
      captainId: 9,
      reserves: [21],
      luxuryReserveId: null,
    });
  });

  test('keeps the captain, then the highest average, when a position loses a slot', () => {
    const context = buildLineupContext({
      players: [
        { playerId: 9, averagePoints: 1 },
        { playerId: 10, averagePoints: 5 },
        { playerId: 11, averagePoints: 8 },
      ],
    });
    const draft = buildLineupDraft({ lineup: [10, 11, 9], captainId: 9 });

    expect(changeFormation(draft, '4-4-2', context).lineup).toEqual([11, 9]);
  });
});

describe('normalizeDraft', () => {
  test('drops players who are not on the market', () => {
    const draft = buildLineupDraft({ lineup: [1, 998], captainId: 998, reserves: [999] });

    expect(normalizeDraft(draft, defaultContext)).toMatchObject({
      lineup: [1],
      captainId: null,
      reserves: [],
    });
  });

  test('clears a luxury reserve who is not on the bench', () => {
    const draft = buildLineupDraft({ reserves: [], luxuryReserveId: 25 });

    expect(normalizeDraft(draft, defaultContext).luxuryReserveId).toBeNull();
  });
});

describe('isSameLineup', () => {
  const draft = buildLineupDraft({ lineup: [9, 10], reserves: [21, 25] });

  test('ignores the order of starters and reserves', () => {
    expect(isSameLineup(draft, { ...draft, lineup: [10, 9], reserves: [25, 21] })).toBe(true);
  });

  test.each<Partial<LineupDraft>>([
    { formation: '4-4-2' },
    { lineup: [9, 11] },
    { lineup: [9, 10, 11] },
    { captainId: 10 },
    { reserves: [21] },
    { luxuryReserveId: 25 },
  ])('detects the change %j', (change) => {
    expect(isSameLineup(draft, { ...draft, ...change })).toBe(false);
  });
});
