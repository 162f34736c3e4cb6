import { createToken } from '../text/normalize.ts';
import { isEnglishWord } from '../text/spelling.ts';
import { buildKey, isChinese, type Token } from '../text/token.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { segment } from './segment.ts';
import { hasConcept, type Span } from './span.ts';

const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_WORD_LENGTH = 40;
const MIN_MEAN_PIECE_LENGTH = 3;

/** Bounds the time spent on text that is mostly noise. */
const MAX_REPAIRED_WORD_COUNT = 16;

interface Repair {
  spellings?: readonly string[];
  pieces?: Token[];
}

/** Splits a word that lacks its spaces into the fewest known phrases: "bishantoclementi". */
function splitWord(word: string, index: PhraseIndex): Token[] | undefined {
  const piecesByEnd: (Token[] | undefined)[] = [[]];
  for (let start = 0; start < word.length; start++) {
    const pieces = piecesByEnd[start];
    for (let end = start + 2; pieces && end <= word.length; end++) {
      const piece = createToken(word.slice(start, end));
      const phrase = index.findPhrase(buildKey([piece]));
      if (!phrase || hasConcept(phrase, 'rude', 'offTopic')) continue;
      if (pieces.length + 1 < (piecesByEnd[end]?.length ?? Infinity)) {
        piecesByEnd[end] = [...pieces, piece];
      }
    }
  }
  const pieces = piecesByEnd[word.length];
  return pieces && word.length / pieces.length >= MIN_MEAN_PIECE_LENGTH ? pieces : undefined;
}

/** Lists the spellings of a word that is lengthened for emphasis: "hellooo". */
function listShortenedSpellings(word: string): string[] {
  return ['$1', '$1$1']
    .map((replacement) => word.replace(/(.)\1{2,}/g, replacement))
    .filter((spelling) => spelling !== word);
}

function findRepair({ text: word, typedText }: Token, index: PhraseIndex): Repair {
  if (isChinese(typedText)) return { spellings: index.listHomophones(typedText) };
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || word.length > MAX_WORD_LENGTH) return {};
  const singular = word.replace(/s$/, '');
  if (singular.length >= MIN_LENGTH_FOR_ONE_EDIT && index.findPhrase(singular)) {
    return { spellings: [singular] };
  }
  const spellings = [...index.listSimilarWords(word, 1), ...listShortenedSpellings(word)];
  if (spellings.length > 0 || isEnglishWord(word)) return { spellings };
  const pieces = splitWord(word, index);
  if (pieces || word.length < MIN_LENGTH_FOR_TWO_EDITS) return { pieces };
  return { spellings: index.listSimilarWords(word, 2).filter((other) => other[0] === word[0]) };
}

/** A mistyped Chinese name can contain a character that is a word by itself: 金文太. */
function isDoubtful(span: Span, index: number, spans: Span[]): boolean {
  const isCharacter = span.typedText.length === 1 && isChinese(span.typedText);
  const neighbors = isCharacter ? [spans[index - 1], spans[index + 1]] : [];
  return [span, ...neighbors].some((other) => hasConcept(other, 'unknown'));
}

/** Finds the terms and place names in `tokens`. Only words that match nothing are corrected. */
export function matchPhrases(tokens: Token[], index: PhraseIndex): Span[] {
  const spans = segment(tokens, index, new Map());
  const doubtfulWords = spans.filter(isDoubtful).slice(0, MAX_REPAIRED_WORD_COUNT);
  if (doubtfulWords.length === 0) return spans;

  const repairs = new Map(doubtfulWords.map((word) => [word.text, findRepair(word, index)]));
  const corrections = new Map([...repairs].map(([word, { spellings = [] }]) => [word, spellings]));
  const splitTokens = tokens.flatMap((token) => repairs.get(token.text)?.pieces ?? token);
  return segment(splitTokens, index, corrections);
}
