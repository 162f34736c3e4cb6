import { isChineseWord } from '../text/homophones.ts';
import { isEnglishWord } from '../text/spelling.ts';
import { buildTypedKey, isChinese, startsWithDigit, type Token } from '../text/token.ts';
import type { Phrase } from './lexicon.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { hasConcept, isWellKnownPlace } from './span.ts';

/** Shorter keys arise by accident when words are joined: "i on" is not ION. */
const MIN_JOINED_KEY_LENGTH = 6;

/** The less likely a correction, the longer the phrase must be for it to be no coincidence. */
const MIN_CORRECTED_KEY_LENGTHS = { term: 4, wellKnownPlace: 5, obscurePlace: 7, realWord: 9 };

const LENGTHENED_WORD_PATTERN = /(.)\1\1/;

/** Consecutive tokens, with any corrections applied, that start a key of the index. */
export interface Reading {
  key: string;
  tokens: Token[];
  correctedWords: string[];
}

function isObscurePlace(phrase: Phrase): boolean {
  return phrase.places !== undefined && !isWellKnownPlace(phrase);
}

function isTerm({ text }: Token, index: PhraseIndex): boolean {
  const phrase = index.findPhrase(text);
  return phrase !== undefined && !phrase.places;
}

/** Two characters often sound like some place, so only a station is guessed from so few. */
function isPlausibleHomophone({ tokens, correctedWords }: Reading, phrase: Phrase): boolean {
  if (!isWellKnownPlace(phrase)) return false;
  if (tokens.length > 2) return true;
  const isStation = phrase.places?.[0]?.entry.kind === 'station';
  return isStation && correctedWords.length === 1 && !isChineseWord(buildTypedKey(tokens));
}

function isPlausibleTypo(
  { key, tokens, correctedWords }: Reading,
  phrase: Phrase,
  index: PhraseIndex,
): boolean {
  const [word = ''] = correctedWords;
  if (word === `${key}s` || LENGTHENED_WORD_PATTERN.test(word)) return true;
  if (hasConcept(phrase, 'offTopic', 'overseas')) return false;
  const isObscure = hasConcept(phrase, 'commonWordPlace') || isObscurePlace(phrase);
  if (isObscure && correctedWords.length > 1) return false;
  // A real word is taken for a typo only inside a long phrase: "circle lime".
  const hasRealWord = correctedWords.some(
    (typed) => isEnglishWord(typed) || (phrase.words.length === 1 && index.hasWord(typed)),
  );
  const { term, wellKnownPlace, obscurePlace, realWord } = MIN_CORRECTED_KEY_LENGTHS;
  if (hasRealWord) return tokens.length > correctedWords.length && key.length >= realWord;
  if (!phrase.places) return key.length >= term || hasConcept(phrase, 'bus', 'train', 'block');
  return key.length >= (isObscure ? obscurePlace : wellKnownPlace);
}

/** Whether the user is likely to have meant `phrase`, whose key `reading` has. */
export function isPlausible(reading: Reading, phrase: Phrase, index: PhraseIndex): boolean {
  const { key, tokens, correctedWords } = reading;
  const isJoined = tokens.length > phrase.words.length;
  if (isJoined && key.length < MIN_JOINED_KEY_LENGTH) {
    return tokens.every(({ text }) => text.length === 1 || startsWithDigit(text));
  }
  // "Best way" is not Bestway Building.
  if (isJoined && isObscurePlace(phrase) && tokens.every((token) => isTerm(token, index))) {
    return false;
  }
  if (correctedWords.length === 0) return true;
  return isChinese(key)
    ? isPlausibleHomophone(reading, phrase)
    : isPlausibleTypo(reading, phrase, index);
}
