import {
  computeGroupStandings,
  GROUP_FILTERS,
  type Team,
  type TeamRound,
} from '@parciometro/domain';
import { useMemo } from 'react';
import {
  selectOwnTeamId,
  selectSettings,
  useAppSelector,
  useMarket,
  useTeamRounds,
  type TeamResult,
} from '@/state';
import type { StandingsScope } from '../services/standingsSelection';
import { buildStandingsTable } from '../services/standingsTable';
import { isEveryTeamLoading, type StandingsData } from './standingsData';

function listTeamRounds(results: readonly TeamResult[]): TeamRound[] {
  return results.flatMap(({ teamRound }) => teamRound ?? []);
}

/** The results of the round before a final `round` table, which give its position changes. */
function usePreviousResults(
  teamIds: number[],
  { filter, round, isLive }: StandingsScope,
): TeamResult[] {
  const previousRound =
    filter === 'round' && !isLive && round !== null && round > 1 ? round - 1 : undefined;
  return useTeamRounds(previousRound === undefined ? [] : teamIds, { round: previousRound })
    .results;
}

/** The table of `teams`, from their public team rounds. */
export function useGroupStandings(teams: readonly Team[], scope: StandingsScope): StandingsData {
  const { error: marketError, staleness, refresh } = useMarket();
  const { ranksWithBench } = useAppSelector(selectSettings);
  const ownTeamId = useAppSelector(selectOwnTeamId);
  const teamIds = teams.map(({ teamId }) => teamId);
  const teamRounds = useTeamRounds(teamIds, { round: scope.round ?? undefined });
  const previousResults = usePreviousResults(teamIds, scope);
  const { results } = teamRounds;

  const table = useMemo(() => {
    const filter = GROUP_FILTERS.find((groupFilter) => groupFilter === scope.filter);
    if (!filter)
      throw new RangeError(`scope.filter must be one of GROUP_FILTERS, received ${scope.filter}`);
    const standings = computeGroupStandings({
      filter,
      teams,
      teamRounds: listTeamRounds(results),
      previousTeamRounds: listTeamRounds(previousResults),
    });
    const userStanding = standings.find(({ teamId }) => teamId === ownTeamId) ?? null;
    const finalStandings = {
      scope,
      standings,
      userStanding,
      teamCount: teams.length,
      hasCaptainBonus: true,
    };
    return buildStandingsTable(finalStandings, results, ranksWithBench);
  }, [scope, teams, results, previousResults, ownTeamId, ranksWithBench]);

  const hasEveryTeamFailed = results.every(({ status }) => status === 'failed');
  const teamsError = hasEveryTeamFailed ? results[0]?.error : null;
  return {
    table,
    teamRounds,
    nextPage: null,
    isLoading: isEveryTeamLoading(results),
    error: marketError ?? teamsError ?? null,
    staleness,
    refresh,
  };
}
