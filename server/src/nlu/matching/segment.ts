import { MAX_WEIGHT } from '../gazetteer/types.ts';
import { isEnglishWord } from '../text/spelling.ts';
import { appendToKey, isChinese, startsWithDigit, type Token } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { PRONOUN_NUMBER_WORDS } from '../vocabulary/numberWords.ts';
import type { Phrase } from './lexicon.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { isPlausible, type Reading } from './reading.ts';
import { createSpan, type Span } from './span.ts';

/** The segmentation with the lowest total cost wins, so a long phrase beats its parts. */
const COSTS = { phrase: 1, obscurePlace: 0.2, correction: 0.3, unknownToken: 1.6 };

/** Below a station's weight, so that "dver" is Dover and not "over". */
const CORRECTED_TERM_WEIGHT = 1;

const MAX_CORRECTION_COUNT = 2;

/** The other spellings that each possibly mistyped word can have. */
type Corrections = ReadonlyMap<string, readonly string[]>;

interface Segment {
  cost: number;
  tokens: Token[];
  phrase?: Phrase;
}

export interface Segmentation {
  spans: Span[];
  cost: number;
}

/** Adds each spelling of `token` to each reading, where the result still starts a key. */
function extendReadings(
  readings: Reading[],
  token: Token,
  index: PhraseIndex,
  corrections: Corrections,
): Reading[] {
  const extended: Reading[] = [];
  for (const { key: startKey, tokens, correctedWords } of readings) {
    const typedKey = appendToKey(startKey, token.text);
    if (index.hasKeyPrefix(typedKey)) {
      extended.push({ key: typedKey, tokens: [...tokens, token], correctedWords });
    }
    if (correctedWords.length === MAX_CORRECTION_COUNT) continue;
    for (const text of corrections.get(token.text) ?? []) {
      const key = appendToKey(startKey, text);
      if (!index.hasKeyPrefix(key)) continue;
      extended.push({
        key,
        tokens: [...tokens, { ...token, text }],
        correctedWords: [...correctedWords, token.text],
      });
    }
  }
  return extended;
}

function getCost({ correctedWords }: Reading, { places }: Phrase): number {
  const termWeight = correctedWords.length > 0 ? CORRECTED_TERM_WEIGHT : MAX_WEIGHT;
  const obscurity = MAX_WEIGHT - (places?.[0]?.weight ?? termWeight);
  return COSTS.phrase + obscurity * COSTS.obscurePlace + correctedWords.length * COSTS.correction;
}

/** Lists the segments that begin with the first of `tokens`: itself unmatched, and each phrase. */
function listSegments(tokens: Token[], index: PhraseIndex, corrections: Corrections): Segment[] {
  const segments: Segment[] = [{ cost: COSTS.unknownToken, tokens: tokens.slice(0, 1) }];
  let readings: Reading[] = [{ key: '', tokens: [], correctedWords: [] }];
  for (const token of tokens) {
    readings = extendReadings(readings, token, index, corrections);
    if (readings.length === 0) break;
    for (const reading of readings) {
      const phrase = index.findPhrase(reading.key);
      if (!phrase || !isPlausible(reading, phrase, index)) continue;
      segments.push({ cost: getCost(reading, phrase), tokens: reading.tokens, phrase });
    }
  }
  return segments;
}

function classifyUnmatchedToken({ text, typedText }: Token): Concept[] {
  if (text.startsWith('{')) return ['placeholder'];
  if (startsWithDigit(text)) return [PRONOUN_NUMBER_WORDS.has(typedText) ? 'filler' : 'number'];
  if (isChinese(text) || isEnglishWord(text)) return ['unknown'];
  return text.length === 1 ? ['filler'] : ['unknown', 'unknownName'];
}

/** Divides `tokens` into the cheapest sequence of phrases and unmatched tokens. */
export function segmentTokens(
  tokens: Token[],
  index: PhraseIndex,
  corrections: Corrections,
): Segmentation {
  // For each start, the first segment and the cost of the best division of the remaining tokens.
  const bestFrom = new Array<{ first: Segment; totalCost: number } | undefined>(tokens.length);
  for (let start = tokens.length - 1; start >= 0; start--) {
    for (const first of listSegments(tokens.slice(start), index, corrections)) {
      const totalCost = first.cost + (bestFrom[start + first.tokens.length]?.totalCost ?? 0);
      if (totalCost <= (bestFrom[start]?.totalCost ?? Infinity)) {
        bestFrom[start] = { first, totalCost };
      }
    }
  }

  const spans: Span[] = [];
  let start = 0;
  for (let best = bestFrom[start]; best; best = bestFrom[start]) {
    const { tokens: spanTokens, phrase } = best.first;
    const meaning = phrase ?? { concepts: spanTokens.flatMap(classifyUnmatchedToken) };
    spans.push(createSpan(spanTokens, meaning));
    start += spanTokens.length;
  }
  return { spans, cost: bestFrom[0]?.totalCost ?? 0 };
}
