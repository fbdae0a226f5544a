import {
  DEFAULT_FORMATION,
  FORMATIONS,
  POSITION,
  POSITION_IDS,
  type Formation,
  type PositionId,
} from '../data/gameRules';
import { filterByPosition } from './players';
import { pickItem, type Random } from './random';
import { getOpeningPrice } from './scoring';
import type { Lineup, Player, Round } from './types';

const STARTER_COUNT = 12;
const DEFAULT_FORMATION_PROBABILITY = 0.7;
const CANDIDATE_COUNT = 14;
/** The share of an equal split of the budget that is kept for each slot still to be filled. */
const RESERVED_BUDGET_SHARE = 0.7;
// The coach is picked first, since that position has no cheap players.
const PICK_ORDER = POSITION_IDS.toReversed();

/** Favours the most popular players, so that lineups overlap as real ones do. */
function pickPlayer(
  random: Random,
  round: Round,
  positionId: PositionId,
  maxPrice: number,
  excluded: Player[],
): Player | undefined {
  const startIndex = Math.floor(CANDIDATE_COUNT * random() ** 3);
  return round.popularPlayers[positionId].find(
    (player, index) =>
      index >= startIndex &&
      getOpeningPrice(round, player) <= maxPrice &&
      !excluded.includes(player),
  );
}

function pickStarters(
  random: Random,
  round: Round,
  formation: Formation,
  budget: number,
): Player[] {
  const reservedPerSlot = (RESERVED_BUDGET_SHARE * budget) / STARTER_COUNT;
  const starters: Player[] = [];
  let balance = budget;
  for (const positionId of PICK_ORDER) {
    for (let slot = 0; slot < formation.slotCounts[positionId]; slot += 1) {
      const maxPrice = balance - reservedPerSlot * (STARTER_COUNT - starters.length - 1);
      const player = pickPlayer(random, round, positionId, maxPrice, starters);
      if (!player) {
        throw new RangeError(`No player of positionId ${positionId} within maxPrice ${maxPrice}`);
      }
      starters.push(player);
      balance -= getOpeningPrice(round, player);
    }
  }
  return starters;
}

/** A reserve may cost no more than the cheapest starter of his position. */
export function getMaxReservePrice(round: Round, starters: Player[], positionId: number): number {
  return Math.min(
    ...filterByPosition(starters, positionId).map((player) => getOpeningPrice(round, player)),
  );
}

export function generateLineup(random: Random, round: Round, budget: number): Lineup {
  const formation =
    random() < DEFAULT_FORMATION_PROBABILITY ? DEFAULT_FORMATION : pickItem(random, FORMATIONS);
  const starters = pickStarters(random, round, formation, budget);
  const reserves = POSITION_IDS.filter(
    (id) => id !== POSITION.COACH && formation.slotCounts[id] > 0,
  ).flatMap(
    (id) => pickPlayer(random, round, id, getMaxReservePrice(round, starters, id), starters) ?? [],
  );
  const attackingPositions = [POSITION.MID, POSITION.FWD];
  return {
    formationId: formation.id,
    starters,
    captain: pickItem(random, filterByPosition(starters, pickItem(random, attackingPositions))),
    reserves,
    luxuryReserve: filterByPosition(reserves, pickItem(random, attackingPositions))[0],
  };
}
