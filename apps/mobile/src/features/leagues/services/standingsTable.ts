import {
  addLivePoints,
  computeLiveStandings,
  indexByTeamId,
  type LiveRound,
  type Standing,
} from '@parciometro/domain';
import type { TeamResult } from '@/state';
import type { StandingsScope } from './standingsSelection';

/** `team` keeps its identity and the other fields are primitives, so rows compare shallowly. */
export interface TableRow extends Standing {
  /** Of the team's round; null for a row that comes complete from the server. */
  status: TeamResult['status'] | null;
  playedCount: number;
  /** The live round's points with the bench; null when they equal `roundPoints`. */
  projectedPoints: number | null;
}

export interface StandingsTable extends StandingsScope {
  rows: TableRow[];
  /** One of `rows`, unless the user is on a page that has not been loaded. */
  userRow: TableRow | null;
  /** Including the teams that have not been loaded. */
  teamCount: number;
  hasCaptainBonus: boolean;
  ranksWithBench: boolean;
}

/** A table as of the last final round, or of the final round that `scope` names. */
export interface FinalStandings extends Pick<StandingsTable, 'teamCount' | 'hasCaptainBonus'> {
  scope: StandingsScope;
  standings: Standing[];
  userStanding: Standing | null;
  /** The teams whose final round the server is still loading. */
  pendingTeamIds?: number[];
}

/** A live position among unloaded teams is unknown, so the row keeps its last official one. */
function addLivePointsOffPage(standing: Standing, liveRound: LiveRound): Standing {
  const liveStanding = addLivePoints(standing, liveRound);
  return { ...liveStanding, position: liveStanding.previousPosition, previousPosition: null };
}

export function buildStandingsTable(
  { scope, standings, userStanding, pendingTeamIds, ...leagueFields }: FinalStandings,
  results: readonly TeamResult[],
  ranksWithBench: boolean,
): StandingsTable {
  const resultsByTeamId = indexByTeamId(results);
  const pendingIds = new Set(pendingTeamIds);
  const liveRound: LiveRound = {
    pointsByTeamId: new Map(results.map(({ teamId, rankingPoints }) => [teamId, rankingPoints])),
    startsPeriod: scope.startsPeriod,
  };

  function buildRow(standing: Standing): TableRow {
    const result = resultsByTeamId.get(standing.teamId);
    const projectedPoints = (scope.isLive ? result?.teamRound?.projectedPoints : null) ?? null;
    return {
      ...standing,
      status: result?.status ?? (pendingIds.has(standing.teamId) ? 'loading' : null),
      playedCount: result?.teamRound?.playedCount ?? 0,
      projectedPoints: projectedPoints === standing.roundPoints ? null : projectedPoints,
    };
  }

  const rows = (scope.isLive ? computeLiveStandings(standings, liveRound) : standings).map(
    buildRow,
  );
  const offPageRow =
    userStanding &&
    buildRow(scope.isLive ? addLivePointsOffPage(userStanding, liveRound) : userStanding);
  return {
    ...scope,
    ...leagueFields,
    rows,
    userRow: rows.find(({ teamId }) => teamId === userStanding?.teamId) ?? offPageRow,
    ranksWithBench: ranksWithBench && scope.isLive,
  };
}

export function countRows(table: StandingsTable, status: TeamResult['status']): number {
  return table.rows.filter((row) => row.status === status).length;
}

export interface RankingCoverage {
  loadedCount: number;
  teamCount: number;
  /** The user is not among the loaded teams, and keeps the position of the last final round. */
  hasOfficialUserPosition: boolean;
}

/** Null when the positions hold across the whole league, not only among its loaded teams. */
export function getRankingCoverage({
  rows,
  userRow,
  teamCount,
  isLive,
  isPastRound,
}: StandingsTable): RankingCoverage | null {
  const isRankedOnPhone = isLive || isPastRound;
  if (!isRankedOnPhone || rows.length >= teamCount) return null;
  const hasOfficialUserPosition =
    userRow !== null && userRow.position !== null && !rows.includes(userRow);
  return { loadedCount: rows.length, teamCount, hasOfficialUserPosition };
}
