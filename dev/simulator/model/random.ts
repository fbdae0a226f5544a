import { createHash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

/** Returns the next number in [0, 1). */
export type Random = () => number;

/** Equal `keys` give equal sequences, so any part of the season can be generated on demand. */
export function createRandom(...keys: (string | number)[]): Random {
  const digest = createHash('sha1').update(keys.join('/')).digest();
  const state = [0, 4, 8, 12].map((offset) => digest.readInt32LE(offset));
  const generator = xoroshiro128plusFromState(state);
  return () => uniformFloat32(generator);
}

/** Returns the item at `index` modulo `items.length`. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length} items`);
  }
  return item;
}

export function pickItem<T>(random: Random, items: readonly T[]): T {
  return getCyclicItem(items, Math.floor(random() * items.length));
}

export function pickWeightedItem<T>(
  random: Random,
  items: readonly T[],
  getWeight: (item: T) => number,
): T {
  let remainingWeight = random() * items.reduce((total, item) => total + getWeight(item), 0);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) {
      return item;
    }
  }
  return getCyclicItem(items, items.length - 1);
}

/** Calls `getKey` once per item, so the key may be random. */
export function sortDescending<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}
