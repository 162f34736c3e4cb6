import type { SavedPlace } from '../savedPlace';
import { isCommonKey, isMisspelling, listPhrases, type Phrase } from './phrases';
import { getPhraseKey, joinKeys, listTokens, type Token } from './tokens';
import {
  CONTINUATIONS,
  HOME_QUALIFIERS,
  INTERJECTIONS,
  LEADING_WORDS,
  PREPOSITIONS,
  VEHICLE_WORDS,
} from './vocabulary';

/** The tokens of a question from `startIndex` up to, but excluding, `endIndex`. */
interface Match {
  phrase: Phrase;
  startIndex: number;
  endIndex: number;
}

const CONTEXT_TOKEN_COUNTS = [1, 2, 3];
/** Matches the synonyms that include their own leading word: "my place", 我家. */
const POSSESSIVE_KEY_PATTERN = /^(my|我)./;
const CONTINUATION_KEYS = CONTINUATIONS.map(getPhraseKey);

function isPrecededBy(tokens: Token[], { startIndex }: Match, keys: string[]): boolean {
  const earlierTokens = tokens.slice(0, startIndex);
  return CONTEXT_TOKEN_COUNTS.some((count) => keys.includes(joinKeys(earlierTokens.slice(-count))));
}

function isContinued(tokens: Token[], { endIndex }: Match): boolean {
  if (tokens[endIndex]?.startsClause) return false;
  return CONTEXT_TOKEN_COUNTS.some((count) =>
    CONTINUATION_KEYS.includes(joinKeys(tokens.slice(endIndex, endIndex + count))),
  );
}

/** Returns whether `match` is a whole name, and not a part of a longer one. */
function isStandalone(tokens: Token[], match: Match): boolean {
  const { phrase, startIndex } = match;
  // In 回家人多吗 ("is the way home crowded?"), 家人 is not the word for "family".
  if (phrase.key === '家' && isPrecededBy(tokens, match, ['回'])) return true;
  if (isContinued(tokens, match)) return false;
  if (tokens[startIndex]?.startsClause || isPrecededBy(tokens, match, INTERJECTIONS)) return true;
  if (POSSESSIVE_KEY_PATTERN.test(phrase.key)) return true;
  if (phrase.key === 'work') return isPrecededBy(tokens, match, PREPOSITIONS);
  // A single character after a number is a measure word (3家) or a service suffix (12e).
  if (/\d/.test(tokens[startIndex - 1]?.key ?? '')) return phrase.key.length > 1;
  if (isPrecededBy(tokens, match, LEADING_WORDS)) return true;
  // Almost any word can precede "home", and few public names end with it, unlike with "school".
  return phrase.key === 'home' && !isPrecededBy(tokens, match, HOME_QUALIFIERS);
}

/** A phrase may be typed with fewer spaces than it was saved with, but not with more. */
function listCandidates(phrases: Phrase[], startIndex: number): Match[] {
  return phrases.flatMap((phrase) =>
    Array.from({ length: phrase.tokenCount }, (_, offset) => ({
      phrase,
      startIndex,
      endIndex: startIndex + offset + 1,
    })),
  );
}

function findMatch(tokens: Token[], candidates: Match[]): Match | undefined {
  const getTypedKey = ({ startIndex, endIndex }: Match): string =>
    joinKeys(tokens.slice(startIndex, endIndex));

  return (
    candidates
      .filter((match) => getTypedKey(match) === match.phrase.key)
      .find((match) => !isCommonKey(match.phrase.key) || isStandalone(tokens, match)) ??
    candidates
      .filter((match) => isMisspelling(getTypedKey(match), match.phrase))
      .find((match) => isStandalone(tokens, match))
  );
}

function getReplacement(tokens: Token[], match: Match): string {
  const { key, place } = match.phrase;
  const isAdverb =
    key === 'home' &&
    isPrecededBy(tokens, match, VEHICLE_WORDS) &&
    tokens[match.endIndex]?.key !== 'to';
  return isAdverb ? `to ${place.placeholder}` : place.placeholder;
}

/** Replaces each name, synonym and address of a saved place in `text` with its placeholder. */
export function replaceSavedNames(text: string, places: SavedPlace[]): string {
  const tokens = listTokens(text);
  const phrases = listPhrases(places);
  let result = '';
  let copiedLength = 0;

  for (const [index, { key, startOffset }] of tokens.entries()) {
    if (startOffset < copiedLength) continue;
    // A typo rarely changes the first letter, while another word often differs only there.
    const similarPhrases = phrases.filter((phrase) => phrase.key[0] === key[0]);
    const match = findMatch(tokens, listCandidates(similarPhrases, index));
    if (!match) continue;
    result += text.slice(copiedLength, startOffset) + getReplacement(tokens, match);
    copiedLength = tokens[match.endIndex - 1]?.endOffset ?? text.length;
  }
  return result + text.slice(copiedLength);
}
