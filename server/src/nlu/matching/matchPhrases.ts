import { createToken } from '../text/normalize.ts';
import { isEnglishWord } from '../text/spelling.ts';
import { buildKey, isChinese, type Token } from '../text/token.ts';
import { splitPhrases } from '../vocabulary/concepts.ts';
import { CHINESE_HOMOPHONES } from '../vocabulary/nameWords.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { segment } from './segment.ts';
import { hasConcept, type Span } from './span.ts';

const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_WORD_LENGTH = 40;
const MIN_MEAN_PIECE_LENGTH = 3;

/** Bounds the time spent on text that is mostly noise. */
const MAX_REPAIRED_WORD_COUNT = 12;

const HOMOPHONES = new Map(
  splitPhrases(CHINESE_HOMOPHONES).flatMap((group) => {
    const characters = Array.from(group);
    return characters.map((typed) => [typed, characters.filter((other) => other !== typed)]);
  }),
);

/** Splits a word that lacks its spaces into the fewest known phrases: "bishantoclementi". */
function splitWord(word: string, index: PhraseIndex): Token[] | undefined {
  const piecesByEnd: (Token[] | undefined)[] = [[]];
  for (let start = 0; start < word.length; start++) {
    const pieces = piecesByEnd[start];
    for (let end = start + 2; pieces && end <= word.length; end++) {
      const piece = createToken(word.slice(start, end));
      const phrase = index.findPhrase(buildKey([piece]));
      if (!phrase || hasConcept(phrase, 'rude')) continue;
      if (pieces.length + 1 < (piecesByEnd[end]?.length ?? Infinity)) {
        piecesByEnd[end] = [...pieces, piece];
      }
    }
  }
  const pieces = piecesByEnd[word.length];
  return pieces && word.length / pieces.length >= MIN_MEAN_PIECE_LENGTH ? pieces : undefined;
}

interface Repair {
  spellings?: string[];
  pieces?: Token[];
}

function findRepair(word: string, index: PhraseIndex): Repair {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || word.length > MAX_WORD_LENGTH) return {};
  const spellings = index.listSimilarWords(word, 1);
  if (spellings.length > 0 || isEnglishWord(word)) return { spellings };
  const pieces = splitWord(word, index);
  if (pieces || word.length < MIN_LENGTH_FOR_TWO_EDITS) return { pieces };
  return { spellings: index.listSimilarWords(word, 2).filter((other) => other[0] === word[0]) };
}

/** Finds the terms and place names in `tokens`. Only words that match nothing are corrected. */
export function matchPhrases(tokens: Token[], index: PhraseIndex): Span[] {
  const corrections = new Map<Token, string[]>();
  const spans = segment(tokens, index, corrections);
  const doubtfulTexts = spans.filter((span) => hasConcept(span, 'unknown')).map(({ text }) => text);
  if (doubtfulTexts.length === 0) return spans;

  const doubtfulWords = doubtfulTexts.filter((text) => !isChinese(text));
  const repairs = new Map(
    doubtfulWords.slice(0, MAX_REPAIRED_WORD_COUNT).map((word) => [word, findRepair(word, index)]),
  );
  for (const token of tokens) {
    const spellings = repairs.get(token.text)?.spellings ?? HOMOPHONES.get(token.text);
    if (spellings) corrections.set(token, spellings);
  }
  const splitTokens = tokens.flatMap((token) => repairs.get(token.text)?.pieces ?? token);
  return segment(splitTokens, index, corrections);
}
