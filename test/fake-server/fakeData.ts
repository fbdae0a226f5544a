import {
  buildClub,
  buildMarketPlayer,
  buildMarketStatus,
  buildMatch,
  SQUAD_POSITIONS,
} from '@parciometro/builders';
import type {
  Club,
  League,
  LivePlayerScore,
  MarketPlayer,
  MarketStatus,
  Match,
  TeamRound,
} from '@parciometro/domain';

export interface FakeData {
  market: MarketStatus;
  scores: LivePlayerScore[];
  matches: Match[];
  snapshotVersion: number;
  staleSince: string | null;
  players: MarketPlayer[];
  clubs: Club[];
  teamRounds: TeamRound[];
  leagues: League[];
}

/** Round 24 with one match in play. Players 1 to 12 form a 4-3-3, and 13 to 17 a bench. */
export function buildFakeData(overrides: Partial<FakeData>): FakeData {
  return {
    market: buildMarketStatus(),
    scores: [],
    matches: [buildMatch({ status: 'inPlay', period: 'secondHalf' })],
    snapshotVersion: 1,
    staleSince: null,
    players: SQUAD_POSITIONS.map((position, index) =>
      buildMarketPlayer({ playerId: index + 1, position }),
    ),
    clubs: [buildClub(), buildClub({ clubId: 2, name: 'Bandeira', abbreviation: 'BAN' })],
    teamRounds: [],
    leagues: [],
    ...overrides,
  };
}
