import { range } from 'es-toolkit';
import { CLUBS, type Club } from '../data/clubs';
import {
  AVAILABILITY,
  DEFAULT_FORMATION,
  POSITION,
  POSITION_IDS,
  type ByPosition,
  type PositionId,
} from '../data/gameRules';
import { PLAYER_FIRST_NAMES, PLAYER_NICKNAMES, SURNAMES } from '../data/names';
import { createRandom, pickItem, pickWeightedItem, type Random } from './random';
import type { Game, Player } from './types';

const FIRST_PLAYER_ID = 100_001;
const SQUAD_SIZES: ByPosition<number> = { 1: 4, 2: 6, 3: 6, 4: 12, 5: 11, 6: 1 };
const NICKNAME_PROBABILITY = 0.15;
const AVAILABILITY_WEIGHTS = [
  { id: AVAILABILITY.probable, firstChoice: 86, other: 0 },
  { id: AVAILABILITY.doubtful, firstChoice: 6, other: 4 },
  { id: AVAILABILITY.injured, firstChoice: 4, other: 6 },
  { id: AVAILABILITY.suspended, firstChoice: 4, other: 1 },
  { id: AVAILABILITY.unlikely, firstChoice: 0, other: 89 },
];

function generatePlayer(
  random: Random,
  club: Club,
  positionId: PositionId,
  squadIndex: number,
): Omit<Player, 'id'> {
  const firstName = pickItem(random, PLAYER_FIRST_NAMES);
  const surname = pickItem(random, SURNAMES);
  const hasNickname = positionId !== POSITION.COACH && random() < NICKNAME_PROBABILITY;
  const isFirstChoice = squadIndex < DEFAULT_FORMATION.slotCounts[positionId];
  return {
    club,
    positionId,
    nickname: hasNickname ? pickItem(random, PLAYER_NICKNAMES) : `${firstName} ${surname}`,
    fullName: `${firstName} ${pickItem(random, SURNAMES)} ${surname}`,
    isFirstChoice,
    skill: isFirstChoice ? 0.3 + 0.7 * random() : 0.1 + 0.2 * random(),
  };
}

/** Within a club and position, the first-choice players come first. */
export function generatePlayers(seed: number): Player[] {
  const random = createRandom(seed, 'players');
  return CLUBS.flatMap((club) =>
    POSITION_IDS.flatMap((positionId) =>
      range(SQUAD_SIZES[positionId]).map((index) =>
        generatePlayer(random, club, positionId, index),
      ),
    ),
  ).map((player, index) => ({ ...player, id: FIRST_PLAYER_ID + index }));
}

export function findPlayer(game: Game, playerId: number): Player | undefined {
  return game.players[playerId - FIRST_PLAYER_ID];
}

export function pickAvailability(random: Random, player: Player): number {
  if (player.positionId === POSITION.COACH) {
    return AVAILABILITY.probable;
  }
  const column = player.isFirstChoice ? 'firstChoice' : 'other';
  return pickWeightedItem(random, AVAILABILITY_WEIGHTS, (weights) => weights[column]).id;
}

export function filterByPosition(players: Player[], positionId: number): Player[] {
  return players.filter((player) => player.positionId === positionId);
}
