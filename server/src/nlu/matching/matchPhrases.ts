import { mergeNumberWords } from '../text/numbers.ts';
import { isChinese, type Token } from '../text/token.ts';
import type { PhraseIndex } from './phraseIndex.ts';
import { listSpellings, listSplits } from './repairs.ts';
import { segmentTokens, type Segmentation } from './segment.ts';
import { hasConcept, type Span } from './span.ts';

/** These bound the time spent on text that is mostly noise. */
const MAX_CORRECTED_WORD_COUNT = 16;
const MAX_SPLIT_WORD_COUNT = 3;

/** A mistyped Chinese name can contain a character that is a word by itself: 金文太. */
function isDoubtful(span: Span, index: number, spans: Span[]): boolean {
  const isCharacter = span.typedText.length === 1 && isChinese(span.typedText);
  const neighbors = isCharacter ? [spans[index - 1], spans[index + 1]] : [];
  return [span, ...neighbors].some((other) => hasConcept(other, 'unknown'));
}

function countUnknownSpans({ spans }: Segmentation): number {
  return spans.filter((span) => hasConcept(span, 'unknown')).length;
}

function isBetter(candidate: Segmentation, best: Segmentation): boolean {
  return (countUnknownSpans(candidate) - countUnknownSpans(best) || candidate.cost - best.cost) < 0;
}

/** Finds the terms and place names in `words`. Only words that match nothing are repaired. */
export function matchPhrases(words: Token[], index: PhraseIndex): Span[] {
  const { spans } = segmentTokens(mergeNumberWords(words), index, new Map());
  const doubtfulSpans = spans.filter(isDoubtful).slice(0, MAX_CORRECTED_WORD_COUNT);
  if (doubtfulSpans.length === 0) return spans;

  const corrections = new Map(doubtfulSpans.map((span) => [span.text, listSpellings(span, index)]));
  const segmentWords = (tokens: Token[]): Segmentation & { tokens: Token[] } => ({
    ...segmentTokens(mergeNumberWords(tokens), index, corrections),
    tokens,
  });
  const joinedWords = doubtfulSpans
    .filter((span) => hasConcept(span, 'unknownName') && !index.hasWord(span.text))
    .slice(0, MAX_SPLIT_WORD_COUNT);
  if (joinedWords.length === 0 && [...corrections.values()].flat().length === 0) return spans;

  let best = segmentWords(words);
  for (const { text } of joinedWords) {
    const { tokens } = best;
    for (const pieces of listSplits(text, index)) {
      const candidate = segmentWords(
        tokens.flatMap((word) => (word.text === text ? pieces : word)),
      );
      if (isBetter(candidate, best)) best = candidate;
    }
  }
  return best.spans;
}
