import { POSITIONS, type LineupDraft, type MarketPlayer, type Position } from '../model';
import { FORMATION_SLOT_COUNTS, listBenchPositions } from './formationSlots';
import { findPlayersByPosition, type LineupContext } from './lineupContext';

/** A slot of the pitch or the bench. */
export interface LineupSlot {
  role: 'starter' | 'reserve';
  position: Position;
  /** Null for an empty slot. */
  playerId: number | null;
}

export function listStarterSlots(draft: LineupDraft, context: LineupContext): LineupSlot[] {
  return POSITIONS.flatMap((position) => {
    const starters = findPlayersByPosition(draft.lineup, position, context);
    return Array.from(
      { length: FORMATION_SLOT_COUNTS[draft.formation][position] },
      (_, index): LineupSlot => ({
        role: 'starter',
        position,
        playerId: starters[index]?.playerId ?? null,
      }),
    );
  });
}

export function listReserveSlots(draft: LineupDraft, context: LineupContext): LineupSlot[] {
  return listBenchPositions(draft.formation).map((position) => ({
    role: 'reserve',
    position,
    playerId: findPlayersByPosition(draft.reserves, position, context)[0]?.playerId ?? null,
  }));
}

export function findSlotPlayer(
  { playerId }: LineupSlot,
  context: LineupContext,
): MarketPlayer | undefined {
  return playerId === null ? undefined : context.playersById.get(playerId);
}
