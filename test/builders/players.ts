import {
  createScoringContext,
  type Club,
  type LivePlayerScore,
  type MarketPlayer,
  type Match,
  type Player,
  type RoundEvent,
  type ScoringContext,
} from '@parciometro/domain';

export function buildClub(overrides: Partial<Club> = {}): Club {
  return { clubId: 1, name: 'Aurora', abbreviation: 'AUR', shieldUrl: null, ...overrides };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  const playerId = overrides.playerId ?? 1;
  return {
    playerId,
    nickname: `Player ${playerId}`,
    clubId: 1,
    position: 'MID',
    price: 5,
    photoUrl: null,
    averagePoints: 4,
    ...overrides,
  };
}

export function buildMarketPlayer(overrides: Partial<MarketPlayer> = {}): MarketPlayer {
  return { availability: 'probable', priceChange: 0, ...buildPlayer(overrides) };
}

export function buildScore(overrides: Partial<LivePlayerScore> = {}): LivePlayerScore {
  return { playerId: 1, round: 24, points: 0, scouts: {}, hasPlayed: true, ...overrides };
}

/** A finished match between clubs 1 and 2. */
export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    matchId: 1,
    homeClubId: 1,
    awayClubId: 2,
    kickoffAt: '2026-08-23T19:00:00.000Z',
    homeScore: 1,
    awayScore: 0,
    isValid: true,
    status: 'finished',
    period: null,
    periodStartedAt: null,
    ...overrides,
  };
}

export function buildRoundEvent(overrides: Partial<RoundEvent> = {}): RoundEvent {
  const playerId = overrides.playerId ?? 1;
  return {
    eventId: 1,
    type: 'goal',
    season: 2026,
    round: 24,
    matchId: 1,
    clubId: 1,
    playerId,
    playerName: `Player ${playerId}`,
    ordinal: 1,
    points: 8,
    minute: null,
    scoreline: null,
    at: '2026-08-23T20:20:00.000Z',
    ...overrides,
  };
}

export function buildScoringContext(
  overrides: Partial<Parameters<typeof createScoringContext>[0]> = {},
): ScoringContext {
  return createScoringContext({
    players: [],
    scores: [],
    matches: [buildMatch()],
    captainFactor: 1.5,
    ...overrides,
  });
}
