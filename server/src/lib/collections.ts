/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item of each key, in the original order. */
export function uniqueBy<Item>(items: Iterable<Item>, getKey: (item: Item) => unknown): Item[] {
  return Array.from(groupBy(items, getKey).values(), ([first]) => first);
}

/** Keeps the items that pass `test`, or all of them when none does. */
export function filterOrKeepAll<Item>(items: Item[], test: (item: Item) => boolean): Item[] {
  const passingItems = items.filter(test);
  return passingItems.length > 0 ? passingItems : items;
}
