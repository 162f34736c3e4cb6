/** Gives consecutive indexes to distinct items, in the order of first use. */
export class IndexedSet<Item> {
  readonly items: Item[] = [];
  private readonly indexesByKey = new Map<string | number, number>();

  constructor(private readonly getKey: (item: Item) => string | number) {}

  /** Returns the index of `item`, adding it when its key is new. */
  add(item: Item): number {
    const key = this.getKey(item);
    let index = this.indexesByKey.get(key);
    if (index === undefined) {
      index = this.items.push(item) - 1;
      this.indexesByKey.set(key, index);
    }
    return index;
  }
}
