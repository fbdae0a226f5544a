import type { Team, TeamRound } from '../model';
import { rankTeams } from '../standings';

/** Highest season total first. A team without one goes last. */
export function seedByChampionshipPoints(
  teams: readonly Team[],
  teamRounds: readonly Pick<TeamRound, 'teamId' | 'championshipPoints'>[],
): Team[] {
  const pointsByTeamId = new Map(
    teamRounds.map(({ teamId, championshipPoints }) => [teamId, championshipPoints]),
  );
  const entries = teams.map((team) => ({
    team,
    teamId: team.teamId,
    points: pointsByTeamId.get(team.teamId) ?? null,
  }));
  return rankTeams(entries).map(({ team }) => team);
}

/** `getRandomNumber` returns uniformly distributed values, like `Math.random`. */
export function seedByDraw(teams: readonly Team[], getRandomNumber: () => number): Team[] {
  return teams
    .map((team) => ({ team, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ team }) => team);
}

export function swapSeeds(teams: readonly Team[], first: Team, second: Team): Team[] {
  return teams.map((team) => {
    if (team.teamId === first.teamId) return second;
    return team.teamId === second.teamId ? first : team;
  });
}
