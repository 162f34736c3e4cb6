import Fuse from 'fuse.js';

import type { SavedPlace } from '../savedPlace';
import { getPhraseKey, listTokens } from './tokens';
import { COMMON_NOUNS, SYNONYM_GROUPS } from './vocabulary';

/** One way to refer to a saved place. */
export interface Phrase {
  key: string;
  tokenCount: number;
  place: SavedPlace;
}

/** One typo in a shorter name is often another name: "home" and "Hume". */
const MIN_FUZZY_NAME_LENGTH = 6;
/** With `ignoreLocation`, Fuse's score is the number of edits per character of the pattern. */
const FUSE_OPTIONS = { threshold: 0.2, ignoreLocation: true };

const POSSESSIVE_SUFFIXES = ["'s", "'s place", "'s house", "'s home", ' house', '家', '的家'];
const STREET_ADDRESS_PATTERN = /^\d+[a-z]? \D/i;
const COMMON_KEYS = new Set(COMMON_NOUNS.map(getPhraseKey));

/** Returns whether `key` can also be a part of a public name. */
export function isCommonKey(key: string): boolean {
  return key.length === 1 || COMMON_KEYS.has(key);
}

function listVariants({ name, address }: SavedPlace): string[] {
  const key = getPhraseKey(name);
  const names = isCommonKey(key)
    ? SYNONYM_GROUPS.find((group) => group.map(getPhraseKey).includes(key))
    : POSSESSIVE_SUFFIXES.map((suffix) => name + suffix);
  const streetAddresses = address.split(', ').filter((part) => STREET_ADDRESS_PATTERN.test(part));
  return [...(names ?? []), address, ...streetAddresses];
}

function buildPhrase(text: string, place: SavedPlace): Phrase {
  return { key: getPhraseKey(text), tokenCount: listTokens(text).length, place };
}

/** Lists longer phrases first. Among equal ones, a name precedes another place's synonym. */
export function listPhrases(places: SavedPlace[]): Phrase[] {
  return [
    ...places.map((place) => buildPhrase(place.name, place)),
    ...places.flatMap((place) => listVariants(place).map((text) => buildPhrase(text, place))),
  ].sort((left, right) => right.key.length - left.key.length);
}

export function isMisspelling(typedKey: string, { key, place }: Phrase): boolean {
  return (
    Math.min(key.length, place.name.length) >= MIN_FUZZY_NAME_LENGTH &&
    Math.abs(typedKey.length - key.length) <= 1 &&
    // Another number is another place, and an added last letter makes another word: "officer".
    !/\d/.test(key) &&
    ![key, getPhraseKey(place.name)].some((prefix) => typedKey.startsWith(prefix)) &&
    new Fuse([key], FUSE_OPTIONS).search(typedKey).length > 0
  );
}

/** Returns the place that `name` refers to when it stands alone. */
export function findPlaceByName(places: SavedPlace[], name: string): SavedPlace | undefined {
  const key = getPhraseKey(name);
  return listPhrases(places).find((phrase) => phrase.key === key)?.place;
}
