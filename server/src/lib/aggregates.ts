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
