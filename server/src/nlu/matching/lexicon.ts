import type { PlaceCategory } from '../../schemas/places.ts';
import { tokenize } from '../text/normalize.ts';
import { buildKey } from '../text/token.ts';
import { CATEGORY_TERMS } from '../vocabulary/categoryTerms.ts';
import { CONCEPT_TERMS, type Concept } from '../vocabulary/concepts.ts';
import { splitPhrases } from '../vocabulary/phrases.ts';
import { SLOT_TERMS } from '../vocabulary/slotTerms.ts';
import { DAY_PART_TERMS, DAY_TERMS, HOLIDAY_TERMS, MINUTE_TERMS } from '../vocabulary/timeTerms.ts';
import type { Meaning } from './span.ts';

export interface Phrase extends Meaning {
  /** The canonical text of each token. */
  words: readonly string[];
}

type Definition = [phrases: string, meaning: Meaning];

function listDefinitions(searchTerms: readonly string[]): Definition[] {
  const define = (
    terms: Record<string, string>,
    getMeaning: (key: string) => Meaning,
  ): Definition[] => Object.entries(terms).map(([key, phrases]) => [phrases, getMeaning(key)]);
  return [
    ...define(CONCEPT_TERMS, (concept) => ({ concepts: [concept as Concept] })),
    ...define(DAY_TERMS, (dayPhrase) => ({ concepts: ['day'], dayPhrase })),
    ...define(HOLIDAY_TERMS, (dayPhrase) => ({ concepts: ['day', 'holiday'], dayPhrase })),
    ...define(DAY_PART_TERMS, (hour) => ({ concepts: ['dayPart'], dayPartHour: Number(hour) })),
    ...define(CATEGORY_TERMS, (category) => ({
      concepts: ['category'],
      slots: { category: category as PlaceCategory },
    })),
    ...SLOT_TERMS.map(([concepts, slots, phrases]): Definition => [phrases, { concepts, slots }]),
    ...MINUTE_TERMS.map(([concept, minutes, phrases]): Definition => [
      phrases,
      { concepts: [concept], minutes },
    ]),
    ...searchTerms
      .flatMap(splitPhrases)
      .toReversed()
      .map((searchTerm): Definition => [
        searchTerm,
        { concepts: ['category', 'searchTerm'], slots: { searchTerm } },
      ]),
  ];
}

/** Indexes the vocabulary by key. A phrase that is listed several times has all its meanings. */
export function buildLexicon(searchTerms: readonly string[]): Map<string, Phrase> {
  const lexicon = new Map<string, Phrase>();
  for (const [phrases, meaning] of listDefinitions(searchTerms)) {
    for (const tokens of splitPhrases(phrases).map(tokenize)) {
      const key = buildKey(tokens);
      const known = lexicon.get(key);
      const words = tokens.map(({ text }) => text);
      lexicon.set(key, {
        ...known,
        ...meaning,
        concepts: [...(known?.concepts ?? []), ...meaning.concepts],
        slots: { ...known?.slots, ...meaning.slots },
        words: known && known.words.length > words.length ? known.words : words,
      });
    }
  }
  return lexicon;
}
