import { POSITION, type ByPosition, type ScoutCode } from '../data/gameRules';
import { filterByPosition } from './players';
import { pickItem, pickWeightedItem } from './random';
import { addScout } from './scoring';
import type { Match, MatchSide, Player, Round } from './types';

export const STEP_SECONDS = 15;
export const HALF_SECONDS = 45 * 60;
const SUBSTITUTION_MINUTES = [60, 68, 75, 80, 85];
const GOAL_PROBABILITY_PER_STEP = 0.007;
const ACTION_PROBABILITY_PER_STEP = 0.33;
const ASSIST_PROBABILITY = 0.7;

const ATTACK_WEIGHTS: ByPosition<number> = { 1: 0, 2: 1, 3: 0.6, 4: 3, 5: 6, 6: 0 };
const DEFENSE_WEIGHTS: ByPosition<number> = { 1: 0, 2: 4, 3: 3, 4: 3, 5: 1, 6: 0 };
const MIDFIELD_WEIGHTS: ByPosition<number> = { 1: 0, 2: 2, 3: 1, 4: 4, 5: 3, 6: 0 };

const ACTIONS: { code: ScoutCode; frequency: number; weights: ByPosition<number> }[] = [
  { code: 'DS', frequency: 24, weights: DEFENSE_WEIGHTS },
  { code: 'FC', frequency: 26, weights: DEFENSE_WEIGHTS },
  { code: 'CA', frequency: 3, weights: DEFENSE_WEIGHTS },
  { code: 'FS', frequency: 24, weights: MIDFIELD_WEIGHTS },
  { code: 'FF', frequency: 10, weights: ATTACK_WEIGHTS },
  { code: 'FD', frequency: 6, weights: ATTACK_WEIGHTS },
  { code: 'I', frequency: 3, weights: ATTACK_WEIGHTS },
  { code: 'FT', frequency: 0.5, weights: ATTACK_WEIGHTS },
];

function getOpponent(match: Match, side: MatchSide): MatchSide {
  return side === match.home ? match.away : match.home;
}

function pickPlayer(match: Match, players: Player[], weights: ByPosition<number>): Player {
  return pickWeightedItem(
    match.random,
    players,
    (player) => weights[player.positionId] * (0.3 + player.skill),
  );
}

/** The game credits a clean sheet from kick-off and removes it at the first goal conceded. */
function updateDefenseScouts(round: Round, match: Match, side: MatchSide): void {
  const concededCount = getOpponent(match, side).goalCount;
  for (const player of side.activePlayers.filter(({ positionId }) => positionId <= POSITION.DEF)) {
    const scouts = round.scouts.get(player);
    scouts?.delete('SG');
    scouts?.delete('GS');
    if (concededCount === 0) {
      addScout(scouts, 'SG');
    } else if (player.positionId === POSITION.GK) {
      addScout(scouts, 'GS', concededCount);
    }
  }
}

/** An `increment` of -1 annuls a goal. */
export function addGoal(round: Round, match: Match, scorer: Player, increment: 1 | -1): void {
  const side = scorer.club === match.home.club ? match.home : match.away;
  side.goalCount += increment;
  addScout(round.scouts.get(scorer), 'G', increment);
  updateDefenseScouts(round, match, getOpponent(match, side));
}

function playGoal(round: Round, match: Match, side: MatchSide): void {
  const scorer = pickPlayer(match, side.activePlayers, ATTACK_WEIGHTS);
  addGoal(round, match, scorer, 1);
  if (match.random() < ASSIST_PROBABILITY) {
    const teammates = side.activePlayers.filter((player) => player !== scorer);
    addScout(round.scouts.get(pickPlayer(match, teammates, MIDFIELD_WEIGHTS)), 'A');
  }
}

function playAction(round: Round, match: Match, side: MatchSide): void {
  const { code, weights } = pickWeightedItem(match.random, ACTIONS, (action) => action.frequency);
  const scouts = round.scouts.get(pickPlayer(match, side.activePlayers, weights));
  // Sendings-off are not simulated, so a second yellow card becomes a foul.
  addScout(scouts, code === 'CA' && scouts?.has('CA') ? 'FC' : code);
  if (code === 'FD') {
    addPositionScout(round, getOpponent(match, side), POSITION.GK, 'DE');
  }
}

function addPositionScout(
  round: Round,
  side: MatchSide,
  positionId: number,
  code: ScoutCode,
): void {
  for (const player of filterByPosition(side.activePlayers, positionId)) {
    addScout(round.scouts.get(player), code);
  }
}

function substitutePlayer(round: Round, match: Match, side: MatchSide): void {
  const positionId = pickItem(match.random, [POSITION.MID, POSITION.FWD]);
  const outgoing = pickItem(match.random, filterByPosition(side.activePlayers, positionId));
  const incoming = filterByPosition(side.benchPlayers, positionId).find(
    (player) => !round.scouts.has(player),
  );
  if (incoming) {
    side.activePlayers = side.activePlayers.map((player) =>
      player === outgoing ? incoming : player,
    );
    round.scouts.set(incoming, new Map());
  }
}

function finishMatch(round: Round, match: Match): void {
  match.status = 'finished';
  const winner = [match.home, match.away].find(
    (side) => side.goalCount > getOpponent(match, side).goalCount,
  );
  if (winner) {
    addPositionScout(round, winner, POSITION.COACH, 'V');
  }
}

export function startMatch(round: Round, match: Match): void {
  match.status = 'inPlay';
  match.updatedAtMs = Date.now();
  match.kickOffMs = Math.min(match.kickOffMs, match.updatedAtMs);
  for (const side of [match.home, match.away]) {
    side.activePlayers.forEach((player) => round.scouts.set(player, new Map()));
    updateDefenseScouts(round, match, side);
  }
}

/** Advances a match in play by `STEP_SECONDS`. */
export function playMatchStep(round: Round, match: Match): void {
  const sides = [match.home, match.away];
  const sample = match.random();
  if (sample < GOAL_PROBABILITY_PER_STEP) {
    playGoal(round, match, pickItem(match.random, sides));
  } else if (sample < ACTION_PROBABILITY_PER_STEP) {
    playAction(round, match, pickItem(match.random, sides));
  }
  match.elapsedSeconds += STEP_SECONDS;
  match.updatedAtMs = Date.now();
  if (SUBSTITUTION_MINUTES.includes(match.elapsedSeconds / 60)) {
    sides.forEach((side) => substitutePlayer(round, match, side));
  }
  if (match.elapsedSeconds === 2 * HALF_SECONDS) {
    finishMatch(round, match);
  }
}
