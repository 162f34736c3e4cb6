import fc from 'fast-check';

/** Draws `count` items with replacement. */
export function sampleItems<Item>(items: readonly Item[], count: number, seed: number) {
  const indexes = fc.sample(fc.nat(items.length - 1), { numRuns: count, seed, unbiased: true });
  return indexes.map((index) => items[index]);
}
