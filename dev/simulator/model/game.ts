import { ROUND_COUNT } from '../data/gameRules';
import { generatePlayers } from './players';
import { consolidateRound, createNextRound, playRound, startRound } from './round';
import type { Game, MarketState, Round } from './types';

const FIRST_SEASON = 2026;
/** In round 24 of this seed, team 1 has starters in play, starters to come and a substitution. */
const DEFAULT_SEED = 292;

export interface GameOptions {
  seed?: number;
  teamCount?: number;
  /** The number of scouts that change between the last live scores and the official result. */
  revisedScoutCount?: number;
  /** Ignored when `startState` is `seasonOver`, which occurs only in the last round. */
  startRound?: number;
  startState?: MarketState;
}

/** `roundNumber` defaults to the current round. */
export function getRound(game: Game, roundNumber = game.rounds.length): Round {
  const round = game.rounds[roundNumber - 1];
  if (!round) {
    throw new RangeError(`round must be from 1 to ${game.rounds.length}, received ${roundNumber}`);
  }
  return round;
}

export function findLastFinalRound(game: Game): Round | undefined {
  return game.rounds.findLast((round) => round.result);
}

function openNextRound(game: Game): void {
  game.rounds.push(createNextRound(game));
  game.state = 'open';
}

export function advanceMarket(game: Game): void {
  const round = getRound(game);
  switch (game.state) {
    case 'open':
      startRound(round);
      game.state = 'closed';
      break;
    case 'closed':
      playRound(round, Infinity);
      game.state = 'maintenance';
      break;
    case 'maintenance':
      consolidateRound(game, round);
      if (round.number === ROUND_COUNT) {
        game.state = 'seasonOver';
      } else {
        openNextRound(game);
      }
      break;
    case 'seasonOver':
      game.season += 1;
      game.rounds = [];
      game.teamResults.clear();
      game.leagueRankings.clear();
      openNextRound(game);
  }
}

export function createGame(options: GameOptions = {}): Game {
  const {
    seed = DEFAULT_SEED,
    teamCount = 2500,
    revisedScoutCount = 8,
    startRound: roundNumber = 24,
    startState = 'closed',
  } = options;
  if (roundNumber < 1 || roundNumber > ROUND_COUNT) {
    throw new RangeError(`startRound must be from 1 to ${ROUND_COUNT}, received ${roundNumber}`);
  }
  const game: Game = {
    seed,
    teamCount,
    revisedScoutCount,
    players: generatePlayers(seed),
    season: FIRST_SEASON,
    state: 'open',
    rounds: [],
    teamResults: new Map(),
    leagueRankings: new Map(),
  };
  openNextRound(game);
  while (game.rounds.length < roundNumber || game.state !== startState) {
    advanceMarket(game);
  }
  return game;
}
