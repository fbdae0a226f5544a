import { expect, test } from 'vitest';
import { FORMATIONS } from '../model';
import { FORMATION_SLOT_COUNTS, listBenchPositions } from './formationSlots';

test.each(FORMATIONS)(
  'has the slots that the name %s states, a goalkeeper and a coach',
  (formation) => {
    const { GK, FB, DEF, MID, FWD, COACH } = FORMATION_SLOT_COUNTS[formation];

    expect([GK, `${FB + DEF}-${MID}-${FWD}`, COACH]).toEqual([1, formation, 1]);
  },
);

test('has two full-backs unless the defence has three players', () => {
  const fullBackCounts = FORMATIONS.map((formation) => FORMATION_SLOT_COUNTS[formation].FB);

  expect(fullBackCounts).toEqual([0, 0, 2, 2, 2, 2, 2]);
});

test('has a bench slot for each position except the coach', () => {
  expect(listBenchPositions('4-3-3')).toEqual(['GK', 'FB', 'DEF', 'MID', 'FWD']);
});

test('has no bench slot for a full-back in a 3-4-3', () => {
  expect(listBenchPositions('3-4-3')).toEqual(['GK', 'DEF', 'MID', 'FWD']);
});
