import type { StandingsResponse } from '@parciometro/contract';
import { rankTeams, type StandingRow } from '@parciometro/domain';
import { sortBy } from 'es-toolkit';
import type { LeagueMember } from '../../game/account/leagueMappers';
import type { LeagueTable } from './leagueLoader';

export interface RoundResults {
  /** By team id. `points` follows the league's captain rule. */
  results: ReadonlyMap<number, Pick<StandingRow, 'points' | 'valueChange'>>;
  /** False if the request for a team is pending or has failed. */
  isComplete: boolean;
}

export interface StandingsSource extends Pick<StandingRow, 'leagueId' | 'filter'> {
  table: Pick<LeagueTable, 'members' | 'userMember' | 'isWholeLeague'>;
  round: number;
  /** The game's table describes the last final round only. */
  isLastFinalRound: boolean;
  /** Ranks the rows by `currentRound` instead of by the game's table. */
  isComputed: boolean;
  currentRound: RoundResults;
  previousRound: RoundResults;
}

type GetPoints = (member: LeagueMember) => number | null;

function computePositions(
  members: readonly LeagueMember[],
  getPoints: GetPoints,
): Map<number, number | null> {
  const teams = members.map((member) => ({
    teamId: member.team.teamId,
    points: getPoints(member),
  }));
  return new Map(rankTeams(teams).map(({ teamId, position }) => [teamId, position]));
}

export function computePreviousPosition(
  position: number | null,
  positionChange: number | null,
): number | null {
  if (position === null || positionChange === null) return null;
  return position + positionChange >= 1 ? position + positionChange : null;
}

export function buildStandingRows(
  source: StandingsSource,
): Pick<StandingsResponse, 'rows' | 'userRow'> {
  const { leagueId, filter, table, isComputed, currentRound, previousRound } = source;

  const getRoundPoints: GetPoints = ({ team, standings }) => {
    const result = currentRound.results.get(team.teamId);
    if (result) return result.points;
    return source.isLastFinalRound ? standings.round.points : null;
  };
  const getPoints: GetPoints = (member) =>
    isComputed ? getRoundPoints(member) : member.standings[filter].points;
  // One missing team would shift the previous position of every team below it.
  const getPreviousRoundPoints: GetPoints = ({ team }) =>
    previousRound.isComplete ? (previousRound.results.get(team.teamId)?.points ?? null) : null;

  const isRankedByPoints = isComputed || (filter === 'patrimony' && table.isWholeLeague);
  const positions = computePositions(table.members, getPoints);
  const previousRoundPositions = computePositions(table.members, getPreviousRoundPoints);

  function buildRow(member: LeagueMember): StandingRow {
    const { teamId } = member.team;
    const standing = member.standings[filter];
    const position = isRankedByPoints ? (positions.get(teamId) ?? null) : standing.position;
    return {
      leagueId,
      teamId,
      team: member.team,
      filter,
      period: String(source.round),
      points: getPoints(member),
      position,
      previousPosition:
        filter === 'round'
          ? (previousRoundPositions.get(teamId) ?? null)
          : computePreviousPosition(position, standing.positionChange),
      roundPoints: getRoundPoints(member),
      valueChange: currentRound.results.get(teamId)?.valueChange ?? null,
    };
  }

  return {
    rows: sortBy(table.members.map(buildRow), [(row) => row.position ?? Infinity, 'teamId']),
    userRow: table.userMember && buildRow(table.userMember),
  };
}
