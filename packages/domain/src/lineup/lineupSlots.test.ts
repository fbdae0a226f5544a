import { buildLineupContext, buildLineupDraft } from '@parciometro/builders';
import { expect, test } from 'vitest';
import { listReserveSlots, listStarterSlots } from './lineupSlots';

test('lists the starters of a position before its empty slots', () => {
  const slots = listStarterSlots(buildLineupDraft({ lineup: [11, 1, 9] }), buildLineupContext());

  const forwardSlots = slots.filter(({ position }) => position === 'FWD');
  expect(forwardSlots.map(({ playerId }) => playerId)).toEqual([11, 9, null]);
});

test('lists each reserve in the bench slot of his position', () => {
  const slots = listReserveSlots(buildLineupDraft({ reserves: [25, 21] }), buildLineupContext());

  expect(slots.map(({ playerId }) => playerId)).toEqual([21, null, null, null, 25]);
});
