import { POSITIONS, type Formation, type LineupDraft, type Player } from '../model';
import { findPlayers } from '../scoring';
import { FORMATION_SLOT_COUNTS, listBenchPositions } from './formationSlots';
import { findPlayersByPosition, type LineupContext } from './lineupContext';
import type { LineupSlot } from './lineupSlots';

/** Clears a captain who is not a starter and a luxury reserve who is not on the bench. */
function clearDanglingIds(draft: LineupDraft): LineupDraft {
  return {
    ...draft,
    captainId: draft.lineup.find((playerId) => playerId === draft.captainId) ?? null,
    luxuryReserveId: draft.reserves.find((playerId) => playerId === draft.luxuryReserveId) ?? null,
  };
}

export function removePlayer(draft: LineupDraft, removedId: number): LineupDraft {
  return clearDanglingIds({
    ...draft,
    lineup: draft.lineup.filter((playerId) => playerId !== removedId),
    reserves: draft.reserves.filter((playerId) => playerId !== removedId),
  });
}

/** Puts another player into `slot`, replacing its occupant. A picked reserve leaves the bench. */
export function pickPlayer(draft: LineupDraft, slot: LineupSlot, pickedId: number): LineupDraft {
  const remainingDraft = removePlayer(draft, pickedId);
  const field = slot.role === 'starter' ? 'lineup' : 'reserves';
  const playerIds =
    slot.playerId === null
      ? [...remainingDraft[field], pickedId]
      : remainingDraft[field].map((playerId) => (playerId === slot.playerId ? pickedId : playerId));
  return clearDanglingIds({ ...remainingDraft, [field]: playerIds });
}

export function setCaptain(draft: LineupDraft, captainId: number): LineupDraft {
  return { ...draft, captainId };
}

export function toggleLuxuryReserve(draft: LineupDraft, playerId: number): LineupDraft {
  return { ...draft, luxuryReserveId: draft.luxuryReserveId === playerId ? null : playerId };
}

export function createEmptyDraft(formation: Formation): LineupDraft {
  return { formation, lineup: [], captainId: null, reserves: [], luxuryReserveId: null };
}

/**
 * Keeps the players who fit `formation`. A position that loses slots keeps the captain, then the
 * highest season averages.
 */
export function changeFormation(
  { lineup, captainId, reserves, luxuryReserveId }: LineupDraft,
  formation: Formation,
  context: LineupContext,
): LineupDraft {
  const comparePriority = (first: Player, second: Player): number =>
    Number(second.playerId === captainId) - Number(first.playerId === captainId) ||
    second.averagePoints - first.averagePoints;
  const keptStarterIds = POSITIONS.flatMap((position) =>
    findPlayersByPosition(lineup, position, context)
      .sort(comparePriority)
      .slice(0, FORMATION_SLOT_COUNTS[formation][position])
      .map(({ playerId }) => playerId),
  );
  const benchPositions = listBenchPositions(formation);
  return clearDanglingIds({
    formation,
    lineup: lineup.filter((playerId) => keptStarterIds.includes(playerId)),
    captainId,
    reserves: findPlayers(reserves, context)
      .filter(({ position }) => benchPositions.includes(position))
      .map(({ playerId }) => playerId),
    luxuryReserveId,
  });
}

/**
 * Drops what the editor has no slot to show: a player who has left the market, and the stale
 * luxury reserve that the game keeps from an earlier round.
 */
export function normalizeDraft(draft: LineupDraft, context: LineupContext): LineupDraft {
  return changeFormation(draft, draft.formation, context);
}

function haveSameIds(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((playerId) => second.includes(playerId));
}

/** Ignores the order of the players, which the game does not keep. */
export function isSameLineup(first: LineupDraft, second: LineupDraft): boolean {
  return (
    first.formation === second.formation &&
    first.captainId === second.captainId &&
    first.luxuryReserveId === second.luxuryReserveId &&
    haveSameIds(first.lineup, second.lineup) &&
    haveSameIds(first.reserves, second.reserves)
  );
}
