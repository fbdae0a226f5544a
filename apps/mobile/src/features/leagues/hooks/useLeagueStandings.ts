import type { League } from '@parciometro/domain';
import { useMemo } from 'react';
import { selectSettings, useAppSelector, useMarket, useTeamRounds } from '@/state';
import { mergeStandingsPages } from '../services/mergeStandingsPages';
import type { StandingsScope } from '../services/standingsSelection';
import { buildStandingsTable, type FinalStandings } from '../services/standingsTable';
import { isEveryTeamLoading, type StandingsData } from './standingsData';
import { useStandingsPages } from './useStandingsPages';

function listLiveTeamIds(finalStandings: FinalStandings | null): number[] {
  if (!finalStandings?.scope.isLive) return [];
  const { standings, userStanding } = finalStandings;
  return [...new Set(standings.concat(userStanding ?? []).map(({ teamId }) => teamId))];
}

/** The game's table of a league, with the live points of its loaded teams during a round. */
export function useLeagueStandings(league: League, scope: StandingsScope): StandingsData {
  const marketState = useMarket();
  const { ranksWithBench } = useAppSelector(selectSettings);
  const { pages, nextPage, refetch, ...pagesState } = useStandingsPages(league, scope);
  const finalStandings = useMemo(
    () => (pages ? mergeStandingsPages(pages, league, scope) : null),
    [pages, league, scope],
  );
  const teamRounds = useTeamRounds(listLiveTeamIds(finalStandings), {
    hasCaptainBonus: league.hasCaptainBonus,
  });
  const { results } = teamRounds;
  const table = useMemo(
    () => finalStandings && buildStandingsTable(finalStandings, results, ranksWithBench),
    [finalStandings, results, ranksWithBench],
  );

  return {
    table,
    teamRounds,
    nextPage,
    isLoading: pagesState.isLoading || (scope.startsPeriod && isEveryTeamLoading(results)),
    error: pagesState.error,
    // Final totals do not change during a round, so a live table is as current as its scores.
    staleness: table?.isLive ? marketState.staleness : pagesState.staleness,
    refresh: () => Promise.all([marketState.refresh(), refetch()]),
  };
}
