import { POSITIONS, type Formation, type Position } from '../model';

export const FORMATION_SLOT_COUNTS: Record<Formation, Record<Position, number>> = {
  '3-4-3': { GK: 1, FB: 0, DEF: 3, MID: 4, FWD: 3, COACH: 1 },
  '3-5-2': { GK: 1, FB: 0, DEF: 3, MID: 5, FWD: 2, COACH: 1 },
  '4-3-3': { GK: 1, FB: 2, DEF: 2, MID: 3, FWD: 3, COACH: 1 },
  '4-4-2': { GK: 1, FB: 2, DEF: 2, MID: 4, FWD: 2, COACH: 1 },
  '4-5-1': { GK: 1, FB: 2, DEF: 2, MID: 5, FWD: 1, COACH: 1 },
  '5-3-2': { GK: 1, FB: 2, DEF: 3, MID: 3, FWD: 2, COACH: 1 },
  '5-4-1': { GK: 1, FB: 2, DEF: 3, MID: 4, FWD: 1, COACH: 1 },
};

/** The bench has one slot for each position of the formation except the coach. */
export function listBenchPositions(formation: Formation): Position[] {
  return POSITIONS.filter(
    (position) => position !== 'COACH' && FORMATION_SLOT_COUNTS[formation][position] > 0,
  );
}
