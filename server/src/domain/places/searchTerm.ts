import { normalizeText } from '../../nlu/text/normalize.ts';
import { placeCategorySchema, type PlaceCategory } from '../../schemas/places.ts';
import { DISH_PHRASES, SHOP_PHRASES_BY_CATEGORY } from './searchVocabulary.ts';

/** A dish, a brand or a trade, with every phrase for it as search text. */
interface SearchConcept {
  phrases: string[];
  category: PlaceCategory;
  isDish: boolean;
}

/**
 * Returns normalized words in the singular, with a space on both sides of each, so that
 * `includes` between two search texts matches whole words.
 */
export function toSearchText(text: string): string {
  return ` ${normalizeText(text)} `.replaceAll(/(?<=[a-z]{3})s /g, ' ');
}

function parseConcept(line: string, category: PlaceCategory, isDish: boolean): SearchConcept {
  return { phrases: line.split(',').map(toSearchText), category, isDish };
}

const PHRASES_LONGEST_FIRST = [
  ...placeCategorySchema.options.flatMap((category) =>
    (SHOP_PHRASES_BY_CATEGORY[category] ?? []).map((line) => parseConcept(line, category, false)),
  ),
  ...DISH_PHRASES.map((line) => parseConcept(line, 'food', true)),
]
  .flatMap((concept) => concept.phrases.map((phrase, index) => ({ phrase, index, concept })))
  // A phrase in two lines means the one that lists it earlier.
  .sort((left, right) => right.phrase.length - left.phrase.length || left.index - right.index);

/** Returns the concept with the longest phrase in `searchText`: 海南鸡饭 gives chicken rice. */
export function findConcept(searchText: string): SearchConcept | undefined {
  return PHRASES_LONGEST_FIRST.find(({ phrase }) => searchText.includes(phrase))?.concept;
}

export function isDish(searchTerm: string): boolean {
  return findConcept(toSearchText(searchTerm))?.isDish ?? false;
}
