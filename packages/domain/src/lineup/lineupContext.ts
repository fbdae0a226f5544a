import { subtractDecimals, sumDecimals } from '../decimal';
import type { LineupDraft, MarketPlayer, Position } from '../model';
import { findPlayers } from '../scoring';

/** The players on the market and what the team can spend on them. */
export interface LineupContext {
  playersById: ReadonlyMap<number, MarketPlayer>;
  /** The team's patrimony, which already includes the balance. */
  budget: number;
}

export function findPlayersByPosition(
  playerIds: readonly number[],
  position: Position,
  context: LineupContext,
): MarketPlayer[] {
  return findPlayers(playerIds, context).filter((player) => player.position === position);
}

/** Negative when the starters exceed the budget. Reserves cost nothing. */
export function computeBalance(draft: LineupDraft, context: LineupContext): number {
  const prices = findPlayers(draft.lineup, context).map(({ price }) => price);
  return subtractDecimals(context.budget, sumDecimals(prices));
}

/** The price of the cheapest starter of `position`; null while the position has no starter. */
export function computeMaxReservePrice(
  draft: LineupDraft,
  position: Position,
  context: LineupContext,
): number | null {
  const prices = findPlayersByPosition(draft.lineup, position, context).map(({ price }) => price);
  return prices.length === 0 ? null : Math.min(...prices);
}
