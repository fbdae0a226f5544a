import { estimateWinProbability, type ScoringContext, type TeamRound } from '@parciometro/domain';
import { selectSnapshot, useAppSelector } from '@/state';

/** The chance of `own`, from 1 to 99. Null once the round is final, and while a side is unknown. */
export function useWinPercentage(
  own: TeamRound | null,
  opponent: TeamRound | null,
  context: ScoringContext,
): number | null {
  // The time of the scores, not the clock: the estimate must not drift while the phone is offline.
  const updatedAt = useAppSelector((state) => selectSnapshot(state)?.updatedAt);
  if (!own || !opponent || own.isFinal || opponent.isFinal || !updatedAt) return null;
  return Math.round(estimateWinProbability(own, opponent, context, Date.parse(updatedAt)) * 100);
}
