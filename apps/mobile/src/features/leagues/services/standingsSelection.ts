import {
  isFinalRound,
  isFirstRoundOfPeriod,
  isRoundInProgress,
  type MarketStatus,
  type StandingFilter,
} from '@parciometro/domain';

export interface StandingsSelection {
  filter: StandingFilter;
  /** The round picked for the `round` filter. Null follows the round being scored. */
  round: number | null;
}

/** What a selection means in the current market. */
export interface StandingsScope {
  filter: StandingFilter;
  /** The last round that the table covers; null before there is one. */
  round: number | null;
  isLive: boolean;
  /** `round` precedes the last final round, so the game has no table for it. */
  isPastRound: boolean;
  /** The live round is the first of its period, so the table starts from zero. */
  startsPeriod: boolean;
}

export const CHAMPIONSHIP_SELECTION: StandingsSelection = { filter: 'championship', round: null };

export function resolveScope(
  { filter, round }: StandingsSelection,
  market: MarketStatus | null,
): StandingsScope {
  const finalScope = {
    filter,
    round: market?.lastFinalRound ?? null,
    isLive: false,
    isPastRound: false,
    startsPeriod: false,
  };
  if (market === null) return finalScope;
  if (round !== null && isFinalRound(market, round)) {
    return { ...finalScope, round, isPastRound: round !== market.lastFinalRound };
  }
  // Team values change only when a round becomes final.
  if (filter === 'patrimony' || !isRoundInProgress(market)) return finalScope;
  return {
    ...finalScope,
    round: market.round,
    isLive: true,
    startsPeriod: isFirstRoundOfPeriod(filter, market),
  };
}

/** Whether the filter's total is a sum of rounds, beside which the last round is worth showing. */
export function spansRounds(filter: StandingFilter): boolean {
  return filter !== 'round' && filter !== 'patrimony';
}
