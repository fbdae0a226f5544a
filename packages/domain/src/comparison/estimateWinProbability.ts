import type { LineupSelection, Match, Position } from '../model';
import { getPlayerWeight } from '../rivals/playerWeight';
import {
  applySubstitutions,
  computeLivePoints,
  findPlayers,
  projectSubstitutions,
  type ScoringContext,
} from '../scoring';

/** Root mean square of a round's points around the season average. See docs/scoring.md. */
const SPREADS_BY_POSITION: Record<Position, number> = {
  GK: 4.7,
  FB: 5,
  DEF: 3.7,
  MID: 4.1,
  FWD: 4.9,
  COACH: 2.6,
};

/** The game revises scouts after the last match, so no gap is certain before the round is final. */
const REVISION_VARIANCE = 1;

/** With this scale, the logistic function is within 0.01 of the normal distribution function. */
const LOGISTIC_SCALE = 1.702;

const MAX_PROBABILITY = 0.99;
const MIN_PROBABILITY = 0.01;
const HALF_DURATION_MS = 48 * 60_000;

function computeRemainingFraction(match: Match | undefined, nowMs: number): number {
  if (!match || match.status === 'finished') return 0;
  if (match.homeScore === null) return 1;
  if (match.period === null || match.period === 'halfTime') return 0.5;
  const elapsedMs =
    match.periodStartedAt === null
      ? HALF_DURATION_MS / 2
      : nowMs - Date.parse(match.periodStartedAt);
  const halfRemaining = Math.min(Math.max(1 - elapsedMs / HALF_DURATION_MS, 0), 1);
  return (match.period === 'firstHalf' ? 1 + halfRemaining : halfRemaining) / 2;
}

/**
 * The chance that `own` ends the round above `opponent`. The final gap is taken as normal: its
 * mean is the projected gap plus what the remaining players score on average. Shared players cancel.
 */
export function estimateWinProbability(
  own: LineupSelection,
  opponent: LineupSelection,
  context: ScoringContext,
  nowMs: number,
): number {
  const ownStarters = applySubstitutions(own, projectSubstitutions(own, context));
  const opponentStarters = applySubstitutions(opponent, projectSubstitutions(opponent, context));
  const playerIds = [...new Set([...ownStarters.lineup, ...opponentStarters.lineup])];

  let meanGap =
    computeLivePoints(ownStarters, context) - computeLivePoints(opponentStarters, context);
  let variance = REVISION_VARIANCE;
  for (const { playerId, clubId, position, averagePoints } of findPlayers(playerIds, context)) {
    const weight =
      getPlayerWeight(playerId, ownStarters, context) -
      getPlayerWeight(playerId, opponentStarters, context);
    const remainingFraction = computeRemainingFraction(context.matchesByClubId.get(clubId), nowMs);
    meanGap += weight * averagePoints * remainingFraction;
    variance += (weight * SPREADS_BY_POSITION[position]) ** 2 * remainingFraction;
  }

  const probability = 1 / (1 + Math.exp((-LOGISTIC_SCALE * meanGap) / Math.sqrt(variance)));
  return Math.min(Math.max(probability, MIN_PROBABILITY), MAX_PROBABILITY);
}
