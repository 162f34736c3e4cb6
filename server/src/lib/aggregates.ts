export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the smallest value. */
export function minBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Returns 0, then the running total after each of the integer `values`. */
export function listPrefixSums(values: readonly number[]): Int32Array {
  const sums = new Int32Array(values.length + 1);
  for (const [index, value] of values.entries()) sums[index + 1] = (sums[index] ?? 0) + value;
  return sums;
}
