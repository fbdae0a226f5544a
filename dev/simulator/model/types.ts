// Throughout the model, points and money are integer hundredths.
import type { Club } from '../data/clubs';
import type { PositionId, ScoutCode } from '../data/gameRules';
import type { Random } from './random';

export type MarketState = 'open' | 'closed' | 'maintenance' | 'seasonOver';
export type Scouts = Map<ScoutCode, number>;

export interface Player {
  id: number;
  club: Club;
  positionId: PositionId;
  nickname: string;
  fullName: string;
  isFirstChoice: boolean;
  /** From 0 to 1. */
  skill: number;
}

/** A player's season figures after a consolidated round. */
export interface PlayerStats {
  price: number;
  priceChange: number;
  totalPoints: number;
  matchCount: number;
  scouts: Scouts;
}

export interface MatchSide {
  club: Club;
  goalCount: number;
  /** Includes the coach. */
  activePlayers: Player[];
  benchPlayers: Player[];
}

export interface Match {
  id: number;
  home: MatchSide;
  away: MatchSide;
  status: 'scheduled' | 'inPlay' | 'finished';
  kickOffMs: number;
  elapsedSeconds: number;
  /** The wall-clock time at which `elapsedSeconds` was reached. */
  updatedAtMs: number;
  random: Random;
}

export interface Lineup {
  formationId: number;
  starters: Player[];
  captain: Player;
  reserves: Player[];
  luxuryReserve: Player | undefined;
}

export interface RoundResult {
  points: Map<Player, number>;
  stats: Map<Player, PlayerStats>;
}

export interface Round {
  number: number;
  deadlineMs: number;
  availabilities: Map<Player, number>;
  openingStats: Map<Player, PlayerStats>;
  /** The players of each position, most often picked first. */
  popularPlayers: Record<PositionId, Player[]>;
  matches: Match[];
  /** Has an entry for exactly the players who have taken the field. */
  scouts: Map<Player, Scouts>;
  savedLineups: Map<number, Lineup>;
  /** Set at consolidation. */
  result?: RoundResult;
}

export interface TeamResult {
  /** Null for a team without a lineup. */
  points: number | null;
  captainBonus: number;
  value: number;
  valueChange: number;
}

export type LeagueOrder = 'campeonato' | 'turno' | 'mes' | 'rodada' | 'patrimonio';

/** By team id, in ranking order. A team without a result has no entry. */
export type Ranking = Map<number, { position: number; total: number }>;
export type Rankings = Record<LeagueOrder, Ranking>;

export interface Game {
  seed: number;
  teamCount: number;
  revisedScoutCount: number;
  players: Player[];
  season: number;
  state: MarketState;
  /** Round 1 to the current round. */
  rounds: Round[];
  /** Cache of each requested team's consolidated results, from round 1. */
  teamResults: Map<number, TeamResult[]>;
  /** A cache derived from `teamResults`, by league id and last round. */
  leagueRankings: Map<string, Rankings>;
}
