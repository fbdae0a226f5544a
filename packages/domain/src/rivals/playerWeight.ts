import type { ScoringContext, StarterSelection } from '../scoring';

/** How many times the player's points count for the team: 0, 1 or the captain factor. */
export function getPlayerWeight(
  playerId: number,
  { lineup, captainId }: StarterSelection,
  { captainFactor }: Pick<ScoringContext, 'captainFactor'>,
): number {
  if (!lineup.includes(playerId)) return 0;
  return playerId === captainId ? captainFactor : 1;
}
