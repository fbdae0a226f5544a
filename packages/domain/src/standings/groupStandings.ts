import { subtractDecimals } from '../decimal';
import type { Team, TeamRound } from '../model';
import { rankTeams } from './rankTeams';
import { indexByTeamId, type Standing } from './standing';

/** The filters that public team rounds can serve. */
export const GROUP_FILTERS = ['round', 'championship', 'patrimony'] as const;
export type GroupFilter = (typeof GROUP_FILTERS)[number];

const POINTS_FIELDS = {
  round: 'finalPoints',
  championship: 'championshipPoints',
  patrimony: 'value',
} as const satisfies Record<GroupFilter, keyof TeamRound>;

interface GroupStandingsInput {
  filter: GroupFilter;
  teams: readonly Team[];
  /** The available records of one round. */
  teamRounds: readonly TeamRound[];
  /** The records of the round before it. Only the `round` filter reads them. */
  previousTeamRounds: readonly TeamRound[];
}

/** The total before a final round; null for a team that had no result before it. */
function computePreviousTotal(
  filter: Exclude<GroupFilter, 'round'>,
  { isFinal, championshipPoints, finalPoints, value, valueChange }: TeamRound,
): number | null {
  if (!isFinal || championshipPoints === null || championshipPoints === finalPoints) return null;
  return filter === 'championship'
    ? subtractDecimals(championshipPoints, finalPoints ?? 0)
    : subtractDecimals(value, valueChange ?? 0);
}

function rankPreviousRound({
  filter,
  teamRounds,
  previousTeamRounds,
}: GroupStandingsInput): Pick<Standing, 'teamId' | 'position'>[] {
  if (filter === 'round') {
    return rankTeams(
      previousTeamRounds.map(({ teamId, finalPoints }) => ({ teamId, points: finalPoints })),
    );
  }
  return rankTeams(
    teamRounds.map((teamRound) => ({
      teamId: teamRound.teamId,
      points: computePreviousTotal(filter, teamRound),
    })),
  );
}

/**
 * The table of any set of teams, from public data. Like a league's, it covers final rounds only:
 * `computeLiveStandings` adds a round in progress.
 */
export function computeGroupStandings(input: GroupStandingsInput): Standing[] {
  const teamRoundsByTeamId = indexByTeamId(input.teamRounds);
  const previousStandingsByTeamId = indexByTeamId(rankPreviousRound(input));
  return rankTeams(
    input.teams.map((team) => {
      const teamRound = teamRoundsByTeamId.get(team.teamId);
      return {
        teamId: team.teamId,
        team: teamRound?.team ?? team,
        points: teamRound?.[POINTS_FIELDS[input.filter]] ?? null,
        previousPosition: previousStandingsByTeamId.get(team.teamId)?.position ?? null,
        roundPoints: teamRound?.finalPoints ?? null,
        valueChange: teamRound?.valueChange ?? null,
      };
    }),
  );
}
