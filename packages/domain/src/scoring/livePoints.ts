import { multiplyDecimal, sumDecimals } from '../decimal';
import type { LineupSelection } from '../model';
import { getPlayerPoints, hasPlayerPlayed, type ScoringContext } from './scoringContext';

export type StarterSelection = Pick<LineupSelection, 'lineup' | 'captainId'>;

/** What one starter adds to the team's total. */
export function computeStarterPoints(
  playerId: number,
  captainId: number | null,
  context: ScoringContext,
): number {
  const points = getPlayerPoints(playerId, context);
  return playerId === captainId ? multiplyDecimal(points, context.captainFactor) : points;
}

/** The sum of the starters' points, with the captain's multiplied. Reserves do not count. */
export function computeLivePoints(
  { lineup, captainId }: StarterSelection,
  context: ScoringContext,
): number {
  return sumDecimals(lineup.map((playerId) => computeStarterPoints(playerId, captainId, context)));
}

export function countPlayedStarters({ lineup }: StarterSelection, context: ScoringContext): number {
  return lineup.filter((playerId) => hasPlayerPlayed(playerId, context)).length;
}
