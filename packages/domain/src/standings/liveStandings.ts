import { sumDecimals } from '../decimal';
import type { MarketStatus, StandingFilter } from '../model';
import { rankTeams } from './rankTeams';
import type { Standing } from './standing';

export interface LiveRound {
  /** Null or absent for a team whose lineup is empty or unknown. */
  pointsByTeamId: ReadonlyMap<number, number | null>;
  /** The totals of the final rounds belong to the previous period, and so do not count. */
  startsPeriod: boolean;
}

/** Whether `market.round` is the first round of the period over which `filter` adds up points. */
export function isFirstRoundOfPeriod(
  filter: StandingFilter,
  market: Pick<MarketStatus, 'round' | 'roundCount' | 'isFirstRoundOfMonth'>,
): boolean {
  switch (filter) {
    case 'round':
      return true;
    case 'month':
      return market.round === 1 || market.isFirstRoundOfMonth;
    case 'half':
      return market.round === 1 || market.round === Math.ceil(market.roundCount / 2) + 1;
    case 'championship':
      return market.round === 1;
    case 'patrimony':
      return false;
  }
}

/**
 * Moves a standing of the last final round on to the round in progress. Its `position` is null,
 * since that depends on the other teams.
 */
export function addLivePoints(
  standing: Standing,
  { pointsByTeamId, startsPeriod }: LiveRound,
): Standing {
  const previousPoints = startsPeriod ? null : standing.points;
  const roundPoints = pointsByTeamId.get(standing.teamId) ?? null;
  return {
    teamId: standing.teamId,
    team: standing.team,
    points: roundPoints === null ? previousPoints : sumDecimals([previousPoints ?? 0, roundPoints]),
    position: null,
    previousPosition: startsPeriod ? null : standing.position,
    roundPoints,
    valueChange: null,
  };
}

/** Adds the round in progress to the standings of the last final round, and ranks them again. */
export function computeLiveStandings(
  standings: readonly Standing[],
  liveRound: LiveRound,
): Standing[] {
  return rankTeams(standings.map((standing) => addLivePoints(standing, liveRound)));
}
