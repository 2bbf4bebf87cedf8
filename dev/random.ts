import { randomLcg } from 'd3-random';

/** Returns numbers in [0, 1). */
export type Random = () => number;

// Consecutive seeds give nearly equal first outputs, so these are discarded.
const WARM_UP_COUNT = 4;

/** The same integer `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  const random = randomLcg(seed);
  for (let count = 0; count < WARM_UP_COUNT; count += 1) random();
  return random;
}

export function sampleRange(random: Random, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

export function sampleItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}
