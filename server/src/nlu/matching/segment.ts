import { isChineseWord } from '../text/homophones.ts';
import { isEnglishWord } from '../text/spelling.ts';
import {
  appendToKey,
  buildTypedKey,
  isChinese,
  startsWithDigit,
  type Token,
} from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { PRONOUN_NUMBER_WORDS } from '../vocabulary/numberWords.ts';
import type { Phrase } from './lexicon.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { createSpan, hasConcept, type Span } from './span.ts';

/** The segmentation with the lowest total cost wins, so a long phrase beats its parts. */
const COSTS = { phrase: 1, obscurePlace: 0.2, correction: 0.3, unknownToken: 1.6 };

const MAX_CORRECTION_COUNT = 2;

/** Shorter keys arise by accident when words are joined: "i on" is not ION. */
const MIN_JOINED_KEY_LENGTH = 6;

/** A real word is taken for a typo only inside a long phrase: "circle lime". */
const MIN_KEY_LENGTH_FOR_REAL_WORD = 9;

/** Only a place of this weight is worth a guess at its name. */
const LIKELY_PLACE_WEIGHT = 0.5;

/** The other spellings that each possibly mistyped word can have. */
type Corrections = ReadonlyMap<string, readonly string[]>;

/** Consecutive tokens, with any corrections applied, that start a key of the index. */
interface Reading {
  key: string;
  tokens: Token[];
  correctedWords: string[];
}

interface Segmentation {
  cost: number;
  tokens: Token[];
  phrase?: Phrase;
}

function extendReading(reading: Reading, token: Token, corrections: Corrections): Reading[] {
  const canCorrect = reading.correctedWords.length < MAX_CORRECTION_COUNT;
  const spellings = [token.text, ...((canCorrect && corrections.get(token.text)) || [])];
  return spellings.map((text) => ({
    key: appendToKey(reading.key, text),
    tokens: [...reading.tokens, text === token.text ? token : { ...token, text }],
    correctedWords:
      text === token.text ? reading.correctedWords : [...reading.correctedWords, token.text],
  }));
}

/** Two characters often sound like some place, so only a station is guessed from so few. */
function isPlausibleHomophone({ tokens, correctedWords }: Reading, { places }: Phrase): boolean {
  const [place] = places ?? [];
  if (!place || place.weight < LIKELY_PLACE_WEIGHT) return false;
  if (tokens.length > 2) return true;
  const isStation = place.entry.kind === 'station';
  return isStation && correctedWords.length === 1 && !isChineseWord(buildTypedKey(tokens));
}

function isPlausibleCorrection(reading: Reading, phrase: Phrase, index: PhraseIndex): boolean {
  const { key, tokens, correctedWords } = reading;
  if (isChinese(key)) return isPlausibleHomophone(reading, phrase);
  const placeWeight = phrase.places?.[0]?.weight;
  const [word = ''] = correctedWords;
  if (word === `${key}s`) return true;
  if (hasConcept(phrase, 'commonWordPlace')) return false;
  const isRealWord = (typed: string): boolean =>
    isEnglishWord(typed) || (!phrase.places && phrase.words.length === 1 && index.hasWord(typed));
  if (correctedWords.some(isRealWord)) {
    return tokens.length > correctedWords.length && key.length >= MIN_KEY_LENGTH_FOR_REAL_WORD;
  }
  // The less likely the phrase, the longer it must be for a near miss to be no coincidence.
  if (placeWeight === undefined)
    return key.length >= 4 || hasConcept(phrase, 'bus', 'train', 'block');
  return key.length >= (placeWeight >= LIKELY_PLACE_WEIGHT ? 5 : 7);
}

function isPlausible(reading: Reading, phrase: Phrase, index: PhraseIndex): boolean {
  const { key, tokens, correctedWords } = reading;
  const isJoined = tokens.length > phrase.words.length;
  if (isJoined && key.length < MIN_JOINED_KEY_LENGTH) return key.length === tokens.length;
  return correctedWords.length === 0 || isPlausibleCorrection(reading, phrase, index);
}

function getCost({ correctedWords }: Reading, { places }: Phrase): number {
  const obscurity = places?.[0] ? Math.max(1.2 - places[0].weight, 0) : 0;
  return COSTS.phrase + obscurity * COSTS.obscurePlace + correctedWords.length * COSTS.correction;
}

/** Lists the phrases that begin with the first of `tokens`. */
function listPhrases(
  tokens: Token[],
  index: PhraseIndex,
  corrections: Corrections,
): Segmentation[] {
  const phrases: Segmentation[] = [];
  let readings: Reading[] = [{ key: '', tokens: [], correctedWords: [] }];
  for (const token of tokens) {
    readings = readings
      .flatMap((reading) => extendReading(reading, token, corrections))
      .filter(({ key }) => index.hasKeyPrefix(key));
    if (readings.length === 0) break;
    for (const reading of readings) {
      const phrase = index.findPhrase(reading.key);
      if (!phrase || !isPlausible(reading, phrase, index)) continue;
      phrases.push({ cost: getCost(reading, phrase), tokens: reading.tokens, phrase });
    }
  }
  return phrases;
}

function classifyUnmatchedToken({ text, typedText }: Token): Concept[] {
  if (text.startsWith('{')) return ['placeholder'];
  if (startsWithDigit(text)) return [PRONOUN_NUMBER_WORDS.has(typedText) ? 'filler' : 'number'];
  if (isChinese(text) || isEnglishWord(text)) return ['unknown'];
  return text.length === 1 ? ['filler'] : ['unknown', 'unknownName'];
}

/** Divides `tokens` into the cheapest sequence of phrases and unmatched tokens. */
export function segment(tokens: Token[], index: PhraseIndex, corrections: Corrections): Span[] {
  // bestFrom[start] is the first segment of the best division of the tokens from `start` on.
  const bestFrom = new Array<Segmentation | undefined>(tokens.length);
  for (let start = tokens.length - 1; start >= 0; start--) {
    const unmatched = { cost: COSTS.unknownToken, tokens: tokens.slice(start, start + 1) };
    for (const candidate of [unmatched, ...listPhrases(tokens.slice(start), index, corrections)]) {
      const cost = candidate.cost + (bestFrom[start + candidate.tokens.length]?.cost ?? 0);
      if (cost <= (bestFrom[start]?.cost ?? Infinity)) bestFrom[start] = { ...candidate, cost };
    }
  }

  const spans: Span[] = [];
  for (
    let start = 0, best = bestFrom[0];
    best;
    start += best.tokens.length, best = bestFrom[start]
  ) {
    const meaning = best.phrase ?? { concepts: best.tokens.flatMap(classifyUnmatchedToken) };
    spans.push(createSpan(best.tokens, meaning));
  }
  return spans;
}
