import { POSITIONS, type LineupDraft, type Player } from '../model';
import { computeBalance, type LineupContext } from './lineupContext';
import { listStarterSlots } from './lineupSlots';
import {
  extendFrontier,
  INITIAL_FRONTIER,
  listPlayerIds,
  mergeFrontiers,
  type Frontier,
} from './paretoFrontier';
import { sortPlayers } from './playerPicker';

/**
 * Drops each player for whom `slotCount` others cost no more and average no less, since one of them
 * can always replace him. `players` must be in increasing order of price.
 */
function pruneDominatedPlayers(players: readonly Player[], slotCount: number): Player[] {
  const keptPlayers: Player[] = [];
  for (const player of players) {
    const dominators = keptPlayers.filter((other) => other.averagePoints >= player.averagePoints);
    if (dominators.length < slotCount) keptPlayers.push(player);
  }
  return keptPlayers;
}

/** `frontiers[count]` holds the combinations with `count` players of the current position. */
function addCandidate(frontiers: Frontier[], candidate: Player, balance: number): Frontier[] {
  return frontiers.map((frontier, count) =>
    mergeFrontiers(frontier, extendFrontier(frontiers[count - 1] ?? [], candidate, balance)),
  );
}

/**
 * Fills the empty starter slots with the probable players of highest total season average that fit
 * the balance, the cheapest such set on a tie. Resolves to null if no set fits.
 *
 * It is an exact knapsack search by dynamic programming. `yieldControl` is awaited after each
 * candidate, so that a caller on the UI thread can let other work run.
 */
export async function fillEmptySlots(
  draft: LineupDraft,
  context: LineupContext,
  yieldControl?: () => Promise<void>,
): Promise<LineupDraft | null> {
  const balance = computeBalance(draft, context);
  const emptySlots = listStarterSlots(draft, context).filter(({ playerId }) => playerId === null);
  const pickedIds = new Set([...draft.lineup, ...draft.reserves]);
  const probablePlayers = [...context.playersById.values()].filter(
    ({ playerId, availability }) => availability === 'probable' && !pickedIds.has(playerId),
  );

  let frontier = INITIAL_FRONTIER;
  for (const position of POSITIONS) {
    const slotCount = emptySlots.filter((slot) => slot.position === position).length;
    const players = probablePlayers.filter((player) => player.position === position);
    let frontiers = [frontier, ...Array.from({ length: slotCount }, (): Frontier => [])];
    for (const candidate of pruneDominatedPlayers(sortPlayers(players, 'lowestPrice'), slotCount)) {
      frontiers = addCandidate(frontiers, candidate, balance);
      await yieldControl?.();
    }
    frontier = frontiers[slotCount] ?? [];
  }

  const best = frontier.at(-1);
  return best ? { ...draft, lineup: [...draft.lineup, ...listPlayerIds(best)] } : null;
}
