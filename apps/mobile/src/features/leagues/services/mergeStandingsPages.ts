import type { StandingsResponse } from '@parciometro/contract';
import {
  indexByTeamId,
  MAX_FOLLOWED_TEAM_COUNT,
  rankTeams,
  type League,
  type Standing,
} from '@parciometro/domain';
import type { StandingsScope } from './standingsSelection';
import type { FinalStandings } from './standingsTable';

/** The server pages a large league, and serves any other whole. */
export function isLargeLeague({ teamCount }: Pick<League, 'teamCount'>): boolean {
  return teamCount > MAX_FOLLOWED_TEAM_COUNT;
}

/** A cached table can be of an earlier round, and live points on top of it would skip a round. */
function restrictScope(scope: StandingsScope, loadedRound: number): StandingsScope {
  const acceptsLivePoints = scope.startsPeriod || scope.round === loadedRound + 1;
  if (scope.isLive && acceptsLivePoints) return scope;
  return { ...scope, isLive: false, round: loadedRound === 0 ? null : loadedRound };
}

/** For rows that the server ranked page by page, whose positions mean nothing across pages. */
function rankLoadedRows({ standings, userStanding, ...fields }: FinalStandings): FinalStandings {
  const clearPositions = (standing: Standing): Standing => ({
    ...standing,
    position: null,
    previousPosition: null,
  });
  return {
    ...fields,
    standings: rankTeams(standings.map(clearPositions)),
    userStanding: userStanding && clearPositions(userStanding),
  };
}

export function mergeStandingsPages(
  pages: readonly StandingsResponse[],
  league: League,
  scope: StandingsScope,
): FinalStandings {
  // A team that moves between two page requests is on both pages.
  const rows = [...indexByTeamId(pages.flatMap((page) => page.rows)).values()];
  const finalStandings: FinalStandings = {
    scope: restrictScope(scope, Number(rows[0]?.period ?? 0)),
    standings: rows,
    userStanding: pages[0]?.userRow ?? null,
    teamCount:
      pages.at(-1)?.nextPage === null ? rows.length : (pages[0]?.teamCount ?? league.teamCount),
    pendingTeamIds: scope.isLive ? [] : pages.flatMap((page) => page.pendingTeamIds),
    hasCaptainBonus: league.hasCaptainBonus,
  };
  const isRankedByPage = scope.isPastRound && isLargeLeague(finalStandings);
  return isRankedByPage ? rankLoadedRows(finalStandings) : finalStandings;
}
