import type { Team, TeamRound } from '@parciometro/domain';

/** How the followed teams field one player as a starter. */
export interface Ownership {
  teamCount: number;
  isInOwnTeam: boolean;
}

export type OwnershipLookup = (playerId: number) => Ownership;

const ROLES = ['captain', 'starter', 'reserve'] as const;

export interface FieldingTeam {
  team: Team;
  role: (typeof ROLES)[number];
}

export function createOwnershipLookup(
  teamRounds: readonly TeamRound[],
  ownTeamId: number | null,
): OwnershipLookup {
  const ownLineup = teamRounds.find(({ teamId }) => teamId === ownTeamId)?.lineup ?? [];
  const teamCounts = new Map<number, number>();
  for (const playerId of teamRounds.flatMap(({ lineup }) => lineup)) {
    teamCounts.set(playerId, (teamCounts.get(playerId) ?? 0) + 1);
  }
  return (playerId) => ({
    teamCount: teamCounts.get(playerId) ?? 0,
    isInOwnTeam: ownLineup.includes(playerId),
  });
}

function findRole(
  { lineup, captainId, reserves }: TeamRound,
  playerId: number,
): FieldingTeam['role'] | null {
  if (lineup.includes(playerId)) return captainId === playerId ? 'captain' : 'starter';
  return reserves.includes(playerId) ? 'reserve' : null;
}

/** The teams that have the player as captain, then as a starter, then as a reserve. */
export function listFieldingTeams(
  teamRounds: readonly TeamRound[],
  playerId: number,
): FieldingTeam[] {
  return ROLES.flatMap((role) =>
    teamRounds
      .filter((teamRound) => findRole(teamRound, playerId) === role)
      .map(({ team }) => ({ team, role })),
  );
}
