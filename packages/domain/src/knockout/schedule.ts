import {
  getScoredRound,
  type KnockoutLeague,
  type KnockoutSize,
  type MarketStatus,
} from '../model';

type KnockoutSchedule = Pick<KnockoutLeague, 'size' | 'startRound'>;

export function getStageCount(size: KnockoutSize): number {
  // Math.log2 is implementation-approximated, also for powers of two.
  return Math.round(Math.log2(size));
}

/** The round of the final. Each stage takes one round. */
export function getEndRound({ size, startRound }: KnockoutSchedule): number {
  return startRound + getStageCount(size) - 1;
}

/** The first round whose market has not closed. It exceeds `roundCount` after the last deadline. */
export function getEarliestStartRound(market: MarketStatus): number {
  return (getScoredRound(market) ?? 0) + 1;
}

export function findStartRoundError(
  schedule: KnockoutSchedule,
  market: MarketStatus,
): 'marketClosed' | 'endsAfterSeason' | null {
  if (schedule.startRound < getEarliestStartRound(market)) return 'marketClosed';
  return getEndRound(schedule) > market.roundCount ? 'endsAfterSeason' : null;
}

export function listStartRounds(size: KnockoutSize, market: MarketStatus): number[] {
  return Array.from({ length: market.roundCount }, (_, index) => index + 1).filter(
    (startRound) => findStartRoundError({ size, startRound }, market) === null,
  );
}

export function hasKnockoutStarted(
  { season, startRound }: Pick<KnockoutLeague, 'season' | 'startRound'>,
  market: MarketStatus,
): boolean {
  if (season !== market.season) return season < market.season;
  return startRound < getEarliestStartRound(market);
}
