import { chunk, difference, groupBy } from 'es-toolkit';
import { CLUBS, type Club } from '../data/clubs';
import { AVAILABILITY, DEFAULT_FORMATION, POSITION, POSITION_IDS } from '../data/gameRules';
import { playMatchStep, startMatch, STEP_SECONDS } from './match';
import { filterByPosition, pickAvailability } from './players';
import { createRandom, getCyclicItem, pickItem, sortDescending, type Random } from './random';
import { addScout, computeRoundResult } from './scoring';
import type { Game, Match, MatchSide, Player, Round } from './types';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const OPEN_MARKET_HOURS = 52;
/** Clients infer that a match without a clock has finished from the age of its kick-off. */
const CONSOLIDATED_KICK_OFF_AGE_MS = 4 * HOUR_MS;
const CONCURRENT_MATCH_COUNT = 2;
const REVISION_CANDIDATES_PER_POSITION = 5;

/** Each match at the instant the market closes: minutes since its kick-off, and minutes played. */
const TIMETABLE = [
  { sinceKickOff: 1500, played: 90 },
  { sinceKickOff: 1350, played: 90 },
  { sinceKickOff: 1350, played: 90 },
  { sinceKickOff: 1200, played: 90 },
  { sinceKickOff: 360, played: 90 },
  { sinceKickOff: 70, played: 55 },
  { sinceKickOff: 25, played: 25 },
  { sinceKickOff: -70, played: 0 },
  { sinceKickOff: -70, played: 0 },
  { sinceKickOff: -190, played: 0 },
];
const MINUTES_SINCE_DEADLINE = getCyclicItem(TIMETABLE, 0).sinceKickOff + 1;

const ABSENCE_PROBABILITIES = new Map([
  [AVAILABILITY.probable, 0.07],
  [AVAILABILITY.doubtful, 0.5],
  [AVAILABILITY.injured, 1],
  [AVAILABILITY.suspended, 1],
]);

function listPresentPlayers(random: Random, availabilities: Map<Player, number>): Player[] {
  return [...availabilities]
    .filter(
      ([player, availability]) =>
        player.positionId === POSITION.COACH ||
        random() >= (ABSENCE_PROBABILITIES.get(availability) ?? 0),
    )
    .map(([player]) => player);
}

function createSide(club: Club, presentPlayers: Player[]): MatchSide {
  const squad = presentPlayers.filter((player) => player.club === club);
  const activePlayers = POSITION_IDS.flatMap((positionId) =>
    filterByPosition(squad, positionId).slice(0, DEFAULT_FORMATION.slotCounts[positionId]),
  );
  return { club, goalCount: 0, activePlayers, benchPlayers: difference(squad, activePlayers) };
}

function createMatches(game: Game, roundNumber: number, presentPlayers: Player[]): Match[] {
  const clubs = sortDescending(
    CLUBS,
    createRandom(game.seed, 'fixtures', game.season, roundNumber),
  );
  return chunk(clubs, 2).map((pair, index) => {
    const id = game.season * 1000 + roundNumber * 10 + index;
    return {
      id,
      home: createSide(getCyclicItem(pair, 0), presentPlayers),
      away: createSide(getCyclicItem(pair, 1), presentPlayers),
      status: 'scheduled',
      kickOffMs: 0,
      elapsedSeconds: 0,
      updatedAtMs: 0,
      random: createRandom(game.seed, 'match', id),
    };
  });
}

function scheduleRound(round: Round, deadlineMs: number): void {
  round.deadlineMs = deadlineMs;
  round.matches.forEach((match, index) => {
    const offsetMinutes = MINUTES_SINCE_DEADLINE - getCyclicItem(TIMETABLE, index).sinceKickOff;
    match.kickOffMs = deadlineMs + offsetMinutes * MINUTE_MS;
  });
}

/** Creates the round that follows `game.rounds`, with its deadline about two days ahead. */
export function createNextRound(game: Game): Round {
  const number = game.rounds.length + 1;
  const random = createRandom(game.seed, 'round', game.season, number);
  const availabilities = new Map(
    game.players.map((player) => [player, pickAvailability(random, player)]),
  );
  const popularPlayers = sortDescending(game.players, (player) =>
    availabilities.get(player) === AVAILABILITY.probable
      ? player.skill + random() / 2
      : -player.skill,
  );
  const round: Round = {
    number,
    deadlineMs: 0,
    availabilities,
    openingStats: new Map(game.rounds.at(-1)?.result?.stats),
    popularPlayers: groupBy(popularPlayers, (player) => player.positionId),
    matches: createMatches(game, number, listPresentPlayers(random, availabilities)),
    scouts: new Map(),
    savedLineups: new Map(),
  };
  scheduleRound(round, (Math.ceil(Date.now() / HOUR_MS) + OPEN_MARKET_HOURS) * HOUR_MS - MINUTE_MS);
  return round;
}

/** Moves the deadline into the past and plays each match as far as `TIMETABLE` says. */
export function startRound(round: Round): void {
  const roundedNowMs = Date.now() - (Date.now() % (5 * MINUTE_MS));
  scheduleRound(round, roundedNowMs - MINUTES_SINCE_DEADLINE * MINUTE_MS);
  round.matches.forEach((match, index) => {
    const playedSeconds = getCyclicItem(TIMETABLE, index).played * 60;
    if (playedSeconds > 0) {
      startMatch(round, match);
    }
    while (match.elapsedSeconds < playedSeconds) {
      playMatchStep(round, match);
    }
  });
}

export function listMatches(round: Round, status: Match['status']): Match[] {
  return round.matches.filter((match) => match.status === status);
}

/** Advances the matches in play. A scheduled match kicks off as soon as another one finishes. */
export function playRound(round: Round, durationSeconds: number): void {
  for (let seconds = 0; seconds < durationSeconds; seconds += STEP_SECONDS) {
    const matchesInPlay = listMatches(round, 'inPlay');
    if (matchesInPlay.length === 0) {
      return;
    }
    matchesInPlay.forEach((match) => playMatchStep(round, match));
    listMatches(round, 'scheduled')
      .slice(0, CONCURRENT_MATCH_COUNT - listMatches(round, 'inPlay').length)
      .forEach((match) => startMatch(round, match));
  }
}

/** Revises a few scouts of popular players, as the game's review does, and fixes the result. */
export function consolidateRound(game: Game, round: Round): void {
  const random = createRandom(game.seed, 'revisions', game.season, round.number);
  const candidates = [POSITION.FB, POSITION.DEF, POSITION.MID, POSITION.FWD]
    .flatMap((positionId) =>
      round.popularPlayers[positionId].slice(0, REVISION_CANDIDATES_PER_POSITION),
    )
    .filter((player) => round.scouts.has(player));
  for (const player of sortDescending(candidates, random).slice(0, game.revisedScoutCount)) {
    addScout(round.scouts.get(player), pickItem(random, ['DS', 'FS', 'FC'] as const));
  }
  for (const match of round.matches) {
    match.kickOffMs = Math.min(match.kickOffMs, Date.now() - CONSOLIDATED_KICK_OFF_AGE_MS);
  }
  round.result = computeRoundResult(round, game.players);
}
