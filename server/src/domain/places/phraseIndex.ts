interface Entry<Item> {
  item: Item;
  searchText: string;
}

function listWords(searchText: string): string[] {
  return searchText.trim().split(' ');
}

/** An inverted index from words to items. Texts and phrases come from `toSearchText`. */
export class PhraseIndex<Item> {
  private readonly entriesByWord = new Map<string, Entry<Item>[]>();

  constructor(items: Item[], getSearchText: (item: Item) => string) {
    for (const item of items) {
      const entry = { item, searchText: getSearchText(item) };
      for (const word of listWords(entry.searchText)) {
        const entries = this.entriesByWord.get(word) ?? [];
        entries.push(entry);
        this.entriesByWord.set(word, entries);
      }
    }
  }

  /** Lists each item whose text contains any of `phrases`. */
  listMatches(phrases: string[]): Item[] {
    const matches = phrases.flatMap((phrase) => {
      const [firstWord = ''] = listWords(phrase);
      const entries = this.entriesByWord.get(firstWord) ?? [];
      return entries.filter(({ searchText }) => searchText.includes(phrase));
    });
    return Array.from(new Set(matches), ({ item }) => item);
  }
}
