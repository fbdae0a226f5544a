import { multiplyDecimal, subtractDecimals } from '../decimal';
import type { TeamRound } from '../model';

/** The game's own total minus the captain's extra points; null when `finalPoints` is. */
export function computeFinalPointsWithoutCaptainBonus(
  { finalPoints, captainId, scores }: Pick<TeamRound, 'finalPoints' | 'captainId' | 'scores'>,
  captainFactor: number,
): number | null {
  if (finalPoints === null) return null;
  const captainPoints = scores?.find(({ playerId }) => playerId === captainId)?.points ?? 0;
  const bonus = subtractDecimals(multiplyDecimal(captainPoints, captainFactor), captainPoints);
  return subtractDecimals(finalPoints, bonus);
}
