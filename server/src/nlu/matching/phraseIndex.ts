import SearchableMap from 'minisearch/SearchableMap';
import { groupBy } from '../../lib/collections.ts';
import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { WELL_KNOWN_WEIGHT, type IndexedName } from '../gazetteer/types.ts';
import { getSyllable } from '../text/homophones.ts';
import { tokenize } from '../text/normalize.ts';
import { isEnglishWord, listSimilarWords } from '../text/spelling.ts';
import { buildKey, isChinese, startsWithDigit } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { splitPhrases } from '../vocabulary/phrases.ts';
import { FACILITY_SUFFIXES } from '../vocabulary/nameWords.ts';
import type { Phrase } from './lexicon.ts';
import { hasConcept } from './span.ts';

const FACILITY_KEYS = splitPhrases(FACILITY_SUFFIXES).map((phrase) => buildKey(tokenize(phrase)));

/** The concepts whose phrases are often typed as one word: "carpark", "redline". */
// prettier-ignore
const COMPOUND_CONCEPTS: Concept[] = [
  'parking', 'railLine', 'transitCard', 'busStop', 'taxi', 'category', 'air',
];

type Lexicon = ReadonlyMap<string, Phrase>;

function isMadeOfTerms(words: readonly string[], lexicon: Lexicon): boolean {
  if (words.length === 0) return true;
  return words.some(
    (_, index) =>
      lexicon.has(
        words
          .slice(0, index + 1)
          .join('')
          .replaceAll(' ', ''),
      ) && isMadeOfTerms(words.slice(index + 1), lexicon),
  );
}

/** Whether matching the name as a whole would hide words that the question needs. */
function hidesTerms(
  { entry, words, key, typedKey, weight }: IndexedName,
  lexicon: Lexicon,
): boolean {
  if (entry.kind === 'station' || key === entry.code) return false;
  if (weight < WELL_KNOWN_WEIGHT && isMadeOfTerms(words, lexicon)) return true;
  // The number of "10 Anson" or "111 Somerset" is more often a bus service.
  if (startsWithDigit(typedKey) || words.every(startsWithDigit)) return true;
  return entry.kind !== 'stop' && FACILITY_KEYS.some((suffix) => key.endsWith(suffix));
}

function isCommonWord({ entry, words, weight }: IndexedName): boolean {
  const text = words.filter((word) => word !== 'the').join('');
  if (isChinese(text)) return text.length <= 2 && weight < WELL_KNOWN_WEIGHT;
  if (words.some(startsWithDigit)) return false;
  if (entry.kind === 'station' && text === entry.name.toLowerCase()) return false;
  return isEnglishWord(text) || text.length <= (weight < WELL_KNOWN_WEIGHT ? 3 : 2);
}

/** The vocabulary and the place names, looked up by key. A term hides a place of the same key. */
export class PhraseIndex {
  private readonly phrasesByKey: Map<string, Phrase>;
  private readonly sortedKeys: string[];
  private readonly words = new SearchableMap<true>();
  /** The characters of well-known place names. */
  private readonly charactersBySyllable: ReadonlyMap<string, string[]>;

  constructor(lexicon: Lexicon, gazetteer: Gazetteer) {
    this.phrasesByKey = new Map(lexicon);
    for (const [key, names] of gazetteer.namesByKey) {
      const term = lexicon.get(key);
      const places = names.filter((name) => !hidesTerms(name, lexicon));
      const [bestName] = places;
      if (!bestName || (term && !hasConcept(term, 'properName'))) continue;
      this.phrasesByKey.set(key, {
        concepts: [...(term?.concepts ?? []), isCommonWord(bestName) ? 'commonWordPlace' : 'place'],
        slots: term?.slots,
        places,
        words: bestName.words,
      });
    }
    this.sortedKeys = [...this.phrasesByKey.keys()].sort();

    const phrases = [...this.phrasesByKey.values()];
    const wellKnownNames = [...gazetteer.namesByKey.values()]
      .flat()
      .filter(({ weight }) => weight >= WELL_KNOWN_WEIGHT);
    // A key corrects a phrase that has both a typo and no spaces: "pasiris".
    const spellings = new Set([
      ...phrases.flatMap(({ words }) => words),
      ...wellKnownNames.map(({ key }) => key),
      ...[...lexicon].flatMap(([key, term]) => (hasConcept(term, ...COMPOUND_CONCEPTS) ? key : [])),
    ]);
    for (const spelling of spellings) {
      if (!isChinese(spelling) && !/\d/.test(spelling)) this.words.set(spelling, true);
    }
    const characters = new Set(wellKnownNames.flatMap(({ words }) => words.filter(isChinese)));
    this.charactersBySyllable = groupBy(characters, getSyllable);
  }

  findPhrase(key: string): Phrase | undefined {
    return this.phrasesByKey.get(key);
  }

  hasKeyPrefix(prefix: string): boolean {
    if (this.phrasesByKey.has(prefix)) return true;
    let low = 0;
    let high = this.sortedKeys.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.sortedKeys[middle] ?? '') < prefix) low = middle + 1;
      else high = middle;
    }
    return this.sortedKeys[low]?.startsWith(prefix) ?? false;
  }

  hasWord(word: string): boolean {
    return this.words.has(word);
  }

  listSimilarWords(word: string, maxEditCount: number): string[] {
    return listSimilarWords(this.words, word, maxEditCount);
  }

  listHomophones(character: string): string[] {
    const characters = this.charactersBySyllable.get(getSyllable(character)) ?? [];
    return characters.filter((other) => other !== character);
  }
}
