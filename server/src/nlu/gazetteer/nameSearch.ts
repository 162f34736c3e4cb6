import SearchableMap from 'minisearch/SearchableMap';
import { getSyllable } from '../text/homophones.ts';
import { countTypos, listSimilarWords } from '../text/spelling.ts';
import { buildKey, buildTypedKey, isChinese, startsWithDigit, type Token } from '../text/token.ts';
import type { IndexedName, PlaceMatch } from './types.ts';

const MIN_FUZZY_WORD_LENGTH = 4;

/** A typo can damage two words, by joining or splitting them. */
const MAX_DAMAGED_WORD_COUNT = 2;

/** Added to a name's weight. Text that is a whole name outranks any prominence. */
const WHOLE_NAME_BONUS = 2;
const MISTYPED_NAME_BONUS = 1;
const NAME_START_BONUS = 0.15;
const COVERAGE_BONUS = 0.2;

/** An inverted index from each word to the names that contain it. */
export class NameSearch {
  private readonly namesByWord: SearchableMap<IndexedName[]>;

  constructor(names: readonly IndexedName[]) {
    const namesByWord = new Map<string, IndexedName[]>();
    for (const name of names) {
      for (const word of name.words.join(' ').split(' ')) {
        const wordNames = namesByWord.get(word) ?? [];
        wordNames.push(name);
        namesByWord.set(word, wordNames);
      }
    }
    this.namesByWord = SearchableMap.from(namesByWord) as SearchableMap<IndexedName[]>;
  }

  /** Lists the names that have every word of `tokens`, or that differ from them by one typo. */
  listMatches(tokens: readonly Token[], isPrefix: boolean): PlaceMatch[] {
    const words = tokens.flatMap(({ text }) => text.split(' '));
    const wordCounts = new Map<IndexedName, number>();
    for (const [index, word] of words.entries()) {
      const prefix = isPrefix && index === words.length - 1 ? tokens.at(-1)?.typedText : undefined;
      for (const name of this.collectNames(word, prefix)) {
        wordCounts.set(name, (wordCounts.get(name) ?? 0) + 1);
      }
    }

    const query = { key: buildKey(tokens), typedKey: buildTypedKey(tokens) };
    const matches: PlaceMatch[] = [];
    for (const [name, wordCount] of wordCounts) {
      if (wordCount < words.length - MAX_DAMAGED_WORD_COUNT) continue;
      // While the user types, "tampines h" is no typo for "Tampines".
      if (isPrefix && wordCount < words.length && name.key === query.key.slice(0, -1)) continue;
      const bonus = findBonus(query, name, wordCount === words.length);
      if (bonus !== undefined) matches.push({ entry: name.entry, weight: name.weight + bonus });
    }
    return matches;
  }

  private collectNames(word: string, prefix?: string): Set<IndexedName> {
    const completions = prefix ? [...this.namesByWord.atPrefix(prefix).keys()] : [];
    const mayBeMistyped =
      word.length >= MIN_FUZZY_WORD_LENGTH &&
      !startsWithDigit(word) &&
      !this.namesByWord.has(word) &&
      completions.length === 0;
    const spellings = mayBeMistyped ? listSimilarWords(this.namesByWord, word, 1) : [word];
    return new Set(
      [...spellings, ...completions].flatMap((spelling) => this.namesByWord.get(spelling) ?? []),
    );
  }
}

type NameKeys = Pick<IndexedName, 'key' | 'typedKey'>;

function getDigits(key: string): string {
  return key.replace(/\D/g, '');
}

function getSyllables(key: string): string {
  return Array.from(key).filter(isChinese).map(getSyllable).join();
}

/** A typo changes no number and no Chinese syllable. */
function isMistypedKey(typed: string, expected: string): boolean {
  return (
    expected.length >= MIN_FUZZY_WORD_LENGTH &&
    Math.abs(typed.length - expected.length) <= 1 &&
    countTypos(typed, expected) <= 1 &&
    getDigits(typed) === getDigits(expected) &&
    getSyllables(typed) === getSyllables(expected)
  );
}

/** Whether `query` is `name` with at most one typo. */
export function isMistypedName(query: NameKeys, name: NameKeys): boolean {
  return isMistypedKey(query.key, name.key) || isMistypedKey(query.typedKey, name.typedKey);
}

function findBonus(query: NameKeys, name: IndexedName, hasEveryWord: boolean): number | undefined {
  if (query.key === name.key) return WHOLE_NAME_BONUS;
  const isNameStart = name.key.startsWith(query.key);
  if (!isNameStart && isMistypedName(query, name)) return MISTYPED_NAME_BONUS;
  // Each Chinese character is a word, so the characters must also be consecutive.
  if (!hasEveryWord || (isChinese(query.key) && !name.key.includes(query.key))) return undefined;
  const coverage = Math.min(query.key.length / name.key.length, 1);
  return coverage * COVERAGE_BONUS + (isNameStart ? NAME_START_BONUS : 0);
}
