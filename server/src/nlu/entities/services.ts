import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { hasConcept, mergeSpans, type Span } from '../matching/span.ts';
import { isChinese } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { SERVICE_SUFFIX_WORDS } from '../vocabulary/numberWords.ts';

const SERVICE_PATTERN = /^\d{1,3}[a-z]?$/;

const PLURAL_SUFFIX = /s$/;

const ENDPOINT_CONCEPTS: Concept[] = ['place', 'commonWordPlace', 'placeholder', 'personalName'];

function isBlockOrRoad(span: Span | undefined): boolean {
  return span?.places?.[0]?.entry.kind === 'road' || (span?.text.startsWith('block') ?? false);
}

/** Reads the 2 of "yishun 2 orchard" and "how 2 go" as "to". */
function markNumeralTo(span: Span, index: number, spans: readonly Span[]): Span {
  if (span.text !== '2') return span;
  const [previous, next] = [spans[index - 1], spans[index + 1]];
  const isTo =
    hasConcept(previous, ...ENDPOINT_CONCEPTS, 'how', 'howToGo', 'to', 'train', 'drive', 'walk') &&
    hasConcept(next, ...ENDPOINT_CONCEPTS, 'to');
  return isTo ? { ...span, concepts: ['to'] } : span;
}

function hasBusWord(spans: readonly Span[], index: number): boolean {
  if (hasConcept(spans[index - 1], 'servicePrefix')) return true;
  const suffixes = spans.slice(index + 1, index + 3);
  return (
    hasConcept(suffixes[0], 'serviceSuffix') && suffixes.some((span) => hasConcept(span, 'bus'))
  );
}

/** Whether the number counts something, or is the house number of "to 30 Bedok Road". */
function hasOtherUse(spans: readonly Span[], index: number): boolean {
  const [previous, next] = [spans[index - 1], spans[index + 1]];
  if (hasConcept(previous, 'quantityPrefix')) return true;
  if (hasConcept(next, 'unit') && !next?.startsClause) return true;
  if (hasConcept(previous, 'to') && hasConcept(next, 'place')) return true;
  // A Chinese numeral is often part of a word: 四马路.
  if (isChinese(spans[index]?.typedText ?? '') && hasConcept(next, 'unknown')) return true;
  const isEndpoint =
    hasConcept(previous, 'from', 'at', 'near') || hasConcept(spans[index + 2], 'to');
  return isEndpoint && isBlockOrRoad(next);
}

/** Speech input separates a suffix: "fourteen e". The article of "14 a double decker" is not one. */
function findSpokenSuffix(spans: readonly Span[], index: number): string {
  const word = spans[index + 1]?.text ?? '';
  const letter = SERVICE_SUFFIX_WORDS.get(word) ?? word;
  const following = spans[index + 2];
  const isArticle = letter === 'a' && following && !hasConcept(following, 'at', 'from', 'place');
  return /^[a-z]$/.test(letter) && !isArticle ? letter : '';
}

function findService(
  spans: readonly Span[],
  index: number,
  gazetteer: Gazetteer,
): { serviceNo: string; spanCount: number } | undefined {
  const number = spans[index]?.text ?? '';
  const suffix = findSpokenSuffix(spans, index);
  const suffixed = suffix ? gazetteer.findService(number + suffix) : undefined;
  if (suffixed) return { serviceNo: suffixed.serviceNo, spanCount: 2 };
  const service = gazetteer.findService(number.replace(PLURAL_SUFFIX, ''));
  return service && { serviceNo: service.serviceNo, spanCount: 1 };
}

export function findServiceNo(spans: readonly Span[]): string | undefined {
  return spans.find((span) => hasConcept(span, 'service'))?.slots?.serviceNo;
}

/** Marks the one number that is most likely to be a bus service. */
export function markService(inputSpans: readonly Span[], gazetteer: Gazetteer): Span[] {
  const spans = inputSpans.map(markNumeralTo);
  const candidates = spans.flatMap((span, index) => {
    if (!hasConcept(span, 'number') || !SERVICE_PATTERN.test(span.text)) return [];
    const isMarked = hasBusWord(spans, index);
    const service = findService(spans, index, gazetteer);
    if (!(service || isMarked) || hasOtherUse(spans, index)) return [];
    return { serviceNo: span.text.toUpperCase(), spanCount: 1, ...service, index, isMarked };
  });
  const best =
    candidates.find(({ isMarked }) => isMarked || candidates.length === 1) ??
    candidates.find(({ serviceNo }) =>
      spans.some((span) => hasConcept(span, 'place') && gazetteer.isServed(serviceNo, span.places)),
    ) ??
    candidates.find(({ index }) => hasConcept(spans[index + 1], 'serviceSuffix')) ??
    candidates[0];
  if (!best) return spans;

  const { serviceNo, spanCount, index, isMarked } = best;
  return mergeSpans(spans, index, index + spanCount, {
    concepts: isMarked ? ['service', 'markedService'] : ['service'],
    slots: { serviceNo },
  });
}
