import { minBy } from 'es-toolkit';
import { filterByPosition } from './players';
import { getPoints } from './scoring';
import type { Lineup, Player, Round } from './types';

function findReplacedStarter(round: Round, lineup: Lineup, reserve: Player): Player | undefined {
  if (!round.scouts.has(reserve)) {
    return undefined;
  }
  // Among equal candidates, the captain is replaced first.
  const starters = filterByPosition([lineup.captain, ...lineup.starters], reserve.positionId);
  const reservePoints = getPoints(round, reserve);
  const absentStarter = starters.find((player) => !round.scouts.has(player));
  if (absentStarter) {
    return reservePoints > 0 ? absentStarter : undefined;
  }
  if (reserve !== lineup.luxuryReserve) {
    return undefined;
  }
  const outscoredStarters = starters.filter((player) => getPoints(round, player) < reservePoints);
  return minBy(outscoredStarters, (player) => getPoints(round, player));
}

/** Swaps each reserve who comes in with his starter. Every match of `round` must have finished. */
export function applySubstitutions(round: Round, lineup: Lineup): Lineup {
  const result = { ...lineup, starters: [...lineup.starters], reserves: [...lineup.reserves] };
  lineup.reserves.forEach((reserve, reserveIndex) => {
    const starter = findReplacedStarter(round, lineup, reserve);
    if (starter) {
      result.starters[lineup.starters.indexOf(starter)] = reserve;
      result.reserves[reserveIndex] = starter;
    }
    if (starter === lineup.captain) {
      result.captain = reserve;
    }
  });
  return result;
}
