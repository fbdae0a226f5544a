import { toHundredths } from '../decimal';
import type { Player } from '../model';

/** A set of players as a linked list, with its totals in integer hundredths. */
interface Combination {
  price: number;
  points: number;
  /** The player added last, and the combination he was added to. Null for the empty set. */
  link: { playerId: number; previous: Combination } | null;
}

/** Combinations in increasing order of both price and points, so none dominates another. */
export type Frontier = readonly Combination[];

export const INITIAL_FRONTIER: Frontier = [{ price: 0, points: 0, link: null }];

/** Adds `player` to each combination whose total price then stays within `maxPrice`. */
export function extendFrontier(frontier: Frontier, player: Player, maxPrice: number): Frontier {
  const price = toHundredths(player.price);
  const points = toHundredths(player.averagePoints);
  const maxPreviousPrice = toHundredths(maxPrice) - price;
  return frontier
    .filter((previous) => previous.price <= maxPreviousPrice)
    .map((previous) => ({
      price: previous.price + price,
      points: previous.points + points,
      link: { playerId: player.playerId, previous },
    }));
}

/** `combination.price` must not be below the price of the last element of `frontier`. */
function appendUnlessDominated(frontier: Combination[], combination: Combination): void {
  const last = frontier[frontier.length - 1];
  if (last && last.points >= combination.points) return;
  if (last?.price === combination.price) frontier.pop();
  frontier.push(combination);
}

export function mergeFrontiers(first: Frontier, second: Frontier): Frontier {
  const merged: Combination[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstHead = first[firstIndex];
    const secondHead = second[secondIndex];
    if (firstHead && (!secondHead || firstHead.price <= secondHead.price)) {
      appendUnlessDominated(merged, firstHead);
      firstIndex += 1;
    } else if (secondHead) {
      appendUnlessDominated(merged, secondHead);
      secondIndex += 1;
    }
  }
  return merged;
}

export function listPlayerIds({ link }: Combination): number[] {
  return link ? [...listPlayerIds(link.previous), link.playerId] : [];
}
