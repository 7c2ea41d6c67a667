import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createUuid } from 'uuid';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function drawSeed(random: RandomSource): number {
  return Math.floor(random() * 2 ** 31);
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

export function drawItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('drawItem requires at least one item: length=0');
  return item;
}

export function generateId(random: RandomSource): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });
}
