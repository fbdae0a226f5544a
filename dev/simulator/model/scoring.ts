import { meanBy, sumBy } from 'es-toolkit';
import { POSITION, SCOUT_HUNDREDTHS, type ScoutCode } from '../data/gameRules';
import type { Player, PlayerStats, Round, RoundResult, Scouts } from './types';

const MIN_PRICE = 100;
const INITIAL_PRICE_PER_SKILL = 1100;
/** A player's price moves towards this multiple of his score. */
const PRICE_PER_POINT = 1.7;
const PRICE_ADJUSTMENT_RATE = 0.1;

export function addScout(scouts: Scouts | undefined, code: ScoutCode, increment = 1): void {
  const count = (scouts?.get(code) ?? 0) + increment;
  if (count > 0) {
    scouts?.set(code, count);
  } else {
    scouts?.delete(code);
  }
}

function sumScouts(scouts: Scouts): number {
  return sumBy([...scouts], ([code, count]) => SCOUT_HUNDREDTHS[code] * count);
}

/** A coach scores the mean of his club's players who have taken the field. */
export function computePoints(round: Round, player: Player): number {
  const scouts = round.scouts.get(player);
  if (!scouts) {
    return 0;
  }
  if (player.positionId !== POSITION.COACH) {
    return sumScouts(scouts);
  }
  const entries = [...round.scouts].filter(
    ([other]) => other.club === player.club && other !== player,
  );
  return Math.round(meanBy(entries, ([, otherScouts]) => sumScouts(otherScouts)));
}

export function getPoints(round: Round, player: Player): number {
  return round.result?.points.get(player) ?? computePoints(round, player);
}

/** A player without an entry in `stats` has the figures of the start of the season. */
export function getStats(stats: Map<Player, PlayerStats>, player: Player): PlayerStats {
  return (
    stats.get(player) ?? {
      price: Math.round(player.skill * INITIAL_PRICE_PER_SKILL),
      priceChange: 0,
      totalPoints: 0,
      matchCount: 0,
      scouts: new Map(),
    }
  );
}

export function getOpeningPrice(round: Round, player: Player): number {
  return getStats(round.openingStats, player).price;
}

function computeClosingStats(round: Round, player: Player): PlayerStats {
  const opening = getStats(round.openingStats, player);
  const roundScouts = round.scouts.get(player);
  if (!roundScouts) {
    return { ...opening, priceChange: 0 };
  }
  const points = computePoints(round, player);
  const adjustment = (points * PRICE_PER_POINT - opening.price) * PRICE_ADJUSTMENT_RATE;
  const price = Math.max(MIN_PRICE, Math.round(opening.price + adjustment));
  const scouts = new Map(opening.scouts);
  roundScouts.forEach((count, code) => addScout(scouts, code, count));
  return {
    price,
    priceChange: price - opening.price,
    totalPoints: opening.totalPoints + points,
    matchCount: opening.matchCount + 1,
    scouts,
  };
}

export function computeRoundResult(round: Round, players: Player[]): RoundResult {
  return {
    points: new Map(players.map((player) => [player, computePoints(round, player)])),
    stats: new Map(players.map((player) => [player, computeClosingStats(round, player)])),
  };
}
