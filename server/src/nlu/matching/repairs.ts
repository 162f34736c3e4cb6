import { createToken } from '../text/normalize.ts';
import { isEnglishWord } from '../text/spelling.ts';
import { buildKey, isChinese, type Token } from '../text/token.ts';
import { NUMBER_WORDS } from '../vocabulary/numberWords.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { hasConcept } from './span.ts';

const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_WORD_LENGTH = 40;
const MIN_PIECE_LENGTH = 2;

/** Almost any name can be cut into pieces that are shorter on average. */
const MIN_MEAN_PIECE_LENGTH = 2.5;

/** Lists the spellings of a word that is lengthened for emphasis: "hellooo". */
function listShortenedSpellings(word: string): string[] {
  return ['$1', '$1$1']
    .map((replacement) => word.replace(/(.)\1{2,}/g, replacement))
    .filter((spelling) => spelling !== word);
}

/** Lists the known words for which `token` can be a typo. */
export function listSpellings({ text: word, typedText }: Token, index: PhraseIndex): string[] {
  if (isChinese(typedText)) return index.listHomophones(typedText);
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || word.length > MAX_WORD_LENGTH) return [];
  const singular = word.replace(/s$/, '');
  if (singular.length >= MIN_LENGTH_FOR_ONE_EDIT && index.findPhrase(singular)) return [singular];
  const spellings = [...index.listSimilarWords(word, 1), ...listShortenedSpellings(word)];
  if (spellings.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS || isEnglishWord(word)) {
    return spellings;
  }
  // A missing space between two phrases is more likely than two typos.
  const isPhrasePair = (pieces: Token[]): boolean =>
    pieces.length === 2 && pieces.every((piece) => index.findPhrase(buildKey([piece])));
  if (listSplits(word, index).some(isPhrasePair)) return [];
  return index.listSimilarWords(word, 2).filter((other) => other[0] === word[0]);
}

function isKnownPiece(piece: Token, index: PhraseIndex): boolean {
  const phrase = index.findPhrase(buildKey([piece]));
  if (phrase) return !hasConcept(phrase, 'rude', 'offTopic', 'overseas');
  return index.hasWord(piece.text) || Object.hasOwn(NUMBER_WORDS, piece.text);
}

/**
 * Lists ways to restore the spaces of `word`: "bishantoclementi". For each possible last piece, the
 * rest is divided into the fewest pieces.
 */
export function listSplits(word: string, index: PhraseIndex): Token[][] {
  if (word.length > MAX_WORD_LENGTH) return [];
  const splitsByEnd: Token[][][] = [[[]]];
  for (let end = MIN_PIECE_LENGTH; end <= word.length; end++) {
    const splits: Token[][] = [];
    for (let start = 0; start <= end - MIN_PIECE_LENGTH; start++) {
      const shortestSplit = splitsByEnd[start]?.[0];
      if (!shortestSplit) continue;
      const piece = createToken(word.slice(start, end));
      if (isKnownPiece(piece, index)) splits.push([...shortestSplit, piece]);
    }
    splitsByEnd[end] = splits.sort((left, right) => left.length - right.length);
  }
  return (splitsByEnd[word.length] ?? []).filter(
    ({ length }) => length === 2 || (length > 2 && word.length / length >= MIN_MEAN_PIECE_LENGTH),
  );
}
