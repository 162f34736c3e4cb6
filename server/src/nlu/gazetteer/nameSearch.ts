import SearchableMap from 'minisearch/SearchableMap';
import { minBy, sumBy } from '../../lib/aggregates.ts';
import { getSyllable } from '../text/homophones.ts';
import { countTypos, listSimilarWords } from '../text/spelling.ts';
import { buildKey, buildTypedKey, isChinese, startsWithDigit, type Token } from '../text/token.ts';
import type { IndexedName, PlaceMatch } from './types.ts';

const MIN_FUZZY_LENGTH = 4;

/** Added to a name's weight. Text that is a whole name outranks any prominence. */
const BONUSES = { wholeName: 2, mistypedName: 1, coverage: 0.2, nameStart: 0.15 };

type NameKeys = Pick<IndexedName, 'key' | 'typedKey'>;

/** Returns the digits and the Chinese syllables of `key`, which a typo leaves unchanged. */
function getTypoInvariant(key: string): string {
  const syllables = Array.from(key).filter(isChinese).map(getSyllable);
  return key.replace(/\D/g, '') + syllables.join();
}

function isMistypedKey(typed: string, expected: string): boolean {
  return (
    expected.length >= MIN_FUZZY_LENGTH &&
    Math.abs(typed.length - expected.length) <= 1 &&
    countTypos(typed, expected) <= 1 &&
    getTypoInvariant(typed) === getTypoInvariant(expected)
  );
}

/** Whether `query` is `name` with at most one typo. */
export function isMistypedName(query: NameKeys, name: NameKeys): boolean {
  return isMistypedKey(query.key, name.key) || isMistypedKey(query.typedKey, name.typedKey);
}

function listWords({ words }: IndexedName): string[] {
  return words.join(' ').split(' ');
}

function getBonus(query: NameKeys, name: IndexedName): number {
  if (query.key === name.key) return BONUSES.wholeName;
  const coverage = Math.min(query.key.length / name.key.length, 1);
  return coverage * BONUSES.coverage + (name.key.startsWith(query.key) ? BONUSES.nameStart : 0);
}

/** Lists names by a text. Latin texts are also in a radix tree, for fuzzy and prefix search. */
class NameIndex {
  private readonly namesByText = new Map<string, IndexedName[]>();
  private readonly latinTexts = new SearchableMap<true>();

  add(text: string, name: IndexedName): void {
    const names = this.namesByText.get(text);
    if (names) {
      names.push(name);
      return;
    }
    this.namesByText.set(text, [name]);
    if (!isChinese(text)) this.latinTexts.set(text, true);
  }

  listNames(text: string): IndexedName[] {
    return this.namesByText.get(text) ?? [];
  }

  listCompletions(prefix: string): string[] {
    return [...this.latinTexts.atPrefix(prefix).keys()];
  }

  listSimilarTexts(text: string): string[] {
    return listSimilarWords(this.latinTexts, text, 1);
  }
}

/** Finds names by their words, and by their whole text with one typo. */
export class NameSearch {
  private readonly wordIndex = new NameIndex();
  private readonly keyIndex = new NameIndex();

  constructor(names: readonly IndexedName[]) {
    for (const name of names) {
      for (const word of listWords(name)) this.wordIndex.add(word, name);
      if (name.key === name.entry.code) continue;
      for (const key of new Set([name.key, name.typedKey])) this.keyIndex.add(key, name);
    }
  }

  /** Lists the names that have every word of `tokens`, or that differ from them by one typo. */
  listMatches(tokens: readonly Token[], isPrefix: boolean): PlaceMatch[] {
    const query = { key: buildKey(tokens), typedKey: buildTypedKey(tokens) };
    const addBonus = ({ entry, weight }: IndexedName, bonus: number): PlaceMatch => ({
      entry,
      weight: weight + bonus,
    });
    const wordNames = this.listNamesWithWords(tokens, isPrefix);
    // A short name, and one that the user is typing or has typed past, is only a last resort.
    const isLikelyTypo = ({ key }: IndexedName): boolean =>
      key.length >= MIN_FUZZY_LENGTH &&
      !(isPrefix && (key.startsWith(query.key) || query.key.startsWith(key)));
    const mistypedNames = this.listMistypedNames(query).filter(
      (name) => wordNames.length === 0 || isLikelyTypo(name),
    );
    return [
      ...wordNames.map((name) => addBonus(name, getBonus(query, name))),
      ...mistypedNames.map((name) => addBonus(name, BONUSES.mistypedName)),
    ];
  }

  private listNamesWithWords(tokens: readonly Token[], isPrefix: boolean): IndexedName[] {
    const words = tokens.flatMap(({ text }) => text.split(' '));
    const prefix = isPrefix ? tokens.at(-1)?.typedText : undefined;
    const spellingLists = words.map((word, index) =>
      this.listSpellings(word, index === words.length - 1 ? prefix : undefined),
    );
    const rarestSpellings = minBy(spellingLists, (spellings) =>
      sumBy(spellings, (spelling) => this.wordIndex.listNames(spelling).length),
    );
    const otherSpellings = spellingLists
      .filter((spellings) => spellings !== rarestSpellings)
      .map((spellings) => new Set(spellings));
    // Each Chinese character is a word, so the characters must also be consecutive.
    const key = buildKey(tokens);
    const requiredText = isChinese(key) ? key : '';
    return (rarestSpellings ?? [])
      .flatMap((spelling) => this.wordIndex.listNames(spelling))
      .filter(
        (name) =>
          name.key.includes(requiredText) &&
          otherSpellings.every((spellings) => listWords(name).some((word) => spellings.has(word))),
      );
  }

  private listSpellings(word: string, prefix?: string): string[] {
    const completions = prefix ? this.wordIndex.listCompletions(prefix) : [];
    const mayBeMistyped =
      word.length >= MIN_FUZZY_LENGTH &&
      !startsWithDigit(word) &&
      this.wordIndex.listNames(word).length + completions.length === 0;
    return mayBeMistyped
      ? this.wordIndex.listSimilarTexts(word)
      : [...new Set([word, ...completions])];
  }

  private listMistypedNames(query: NameKeys): IndexedName[] {
    const { key, typedKey } = query;
    if (isChinese(key)) {
      return [key.charAt(0), key.slice(-1)]
        .flatMap((character) => this.wordIndex.listNames(character))
        .filter((name) => isMistypedName(query, name));
    }
    const invariant = getTypoInvariant(key);
    return [...new Set([key, typedKey])]
      .filter((text) => text.length > 1)
      .flatMap((text) => [text, ...this.keyIndex.listSimilarTexts(text)])
      .flatMap((text) => this.keyIndex.listNames(text))
      .filter((name) => getTypoInvariant(name.key) === invariant || isMistypedName(query, name));
  }
}
