import type {
  FollowedTeam,
  League,
  Session,
  StandingRow,
  Team,
  TeamRound,
} from '@parciometro/domain';

export function buildTeam(overrides: Partial<Team> = {}): Team {
  const teamId = overrides.teamId ?? 1;
  return {
    teamId,
    name: `Team ${teamId}`,
    ownerNickname: `Owner ${teamId}`,
    shieldUrl: null,
    ...overrides,
  };
}

export function buildFollowedTeam(overrides: Partial<FollowedTeam> = {}): FollowedTeam {
  return { addedAt: '2026-08-01T12:00:00.000Z', source: 'search', ...buildTeam(overrides) };
}

/** A round in progress whose starters are players 1 to 12, with no captain and no bench. */
export function buildTeamRound(overrides: Partial<TeamRound> = {}): TeamRound {
  const teamId = overrides.teamId ?? 1;
  return {
    teamId,
    season: 2026,
    round: 24,
    team: buildTeam({ teamId }),
    formation: '4-3-3',
    lineup: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
    captainId: null,
    reserves: [],
    luxuryReserveId: null,
    isFinal: false,
    expiresAt: null,
    livePoints: 0,
    projectedPoints: 0,
    playedCount: 0,
    finalPoints: null,
    championshipPoints: 1000,
    value: 100,
    valueChange: null,
    scores: null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  const team = overrides.team ?? buildTeam();
  return {
    token: `session-token-${team.teamId}`,
    gameTeamId: team.teamId,
    nickname: team.ownerNickname,
    expiresAt: '2026-11-23T12:00:00.000Z',
    team,
    ...overrides,
  };
}

export function buildLeague(overrides: Partial<League> = {}): League {
  return {
    leagueId: 'league-1',
    name: 'League 1',
    kind: 'pointsGame',
    teamIds: [],
    importedAt: '2026-08-01T12:00:00.000Z',
    imageUrl: null,
    teamCount: overrides.teamIds?.length ?? 0,
    hasCaptainBonus: true,
    userPosition: null,
    userPreviousPosition: null,
    userPoints: null,
    topRival: null,
    ...overrides,
  };
}

export function buildStandingRow(overrides: Partial<StandingRow> = {}): StandingRow {
  const teamId = overrides.teamId ?? 1;
  return {
    leagueId: 'league-1',
    teamId,
    team: buildTeam({ teamId }),
    filter: 'championship',
    period: '23',
    points: 1000,
    position: 1,
    previousPosition: null,
    roundPoints: null,
    valueChange: null,
    ...overrides,
  };
}
