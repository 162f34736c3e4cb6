import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { hasConcept, mergeSpans, type Span } from '../matching/span.ts';
import type { Concept } from '../vocabulary/concepts.ts';

const SERVICE_PATTERN = /^\d{1,3}[a-z]?$/;

const ENDPOINT_CONCEPTS: Concept[] = ['place', 'commonWordPlace', 'placeholder', 'personalName'];

function isBlockOrRoad(span: Span | undefined): boolean {
  return span?.places?.[0]?.entry.kind === 'road' || (span?.text.startsWith('block') ?? false);
}

/** Reads the 2 of "yishun 2 orchard" and "how 2 go" as "to". */
function markNumeralTo(span: Span, index: number, spans: readonly Span[]): Span {
  if (span.text !== '2') return span;
  const [previous, next] = [spans[index - 1], spans[index + 1]];
  const isTo =
    hasConcept(previous, ...ENDPOINT_CONCEPTS, 'how', 'howToGo', 'to') &&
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
  const isEndpoint =
    hasConcept(previous, 'from', 'to', 'at', 'near') || hasConcept(spans[index + 2], 'to');
  return isEndpoint && isBlockOrRoad(next);
}

/** Speech input separates a suffix: "fourteen e". The article of "14 a double decker" is not one. */
function findSpokenSuffix(spans: readonly Span[], index: number): string {
  const letter = spans[index + 1]?.text ?? '';
  const following = spans[index + 2];
  const isArticle = letter === 'a' && following && !hasConcept(following, 'at', 'from', 'place');
  return /^[a-z]$/.test(letter) && !isArticle ? letter : '';
}

/** Marks the one number that is most likely to be a bus service. */
export function markService(inputSpans: readonly Span[], gazetteer: Gazetteer): Span[] {
  const spans = inputSpans.map(markNumeralTo);
  const candidates = spans.flatMap((span, index) => {
    if (!hasConcept(span, 'number') || !SERVICE_PATTERN.test(span.text)) return [];
    const isMarked = hasBusWord(spans, index);
    const isPossible = isMarked || gazetteer.findService(span.text);
    return isPossible && !hasOtherUse(spans, index) ? { text: span.text, index, isMarked } : [];
  });
  const best =
    candidates.find(({ isMarked }) => isMarked) ??
    candidates.find(({ index }) => hasConcept(spans[index + 1], 'serviceSuffix')) ??
    candidates[0];
  if (!best) return spans;

  const { text, index, isMarked } = best;
  const suffix = findSpokenSuffix(spans, index);
  const suffixedService = suffix ? gazetteer.findService(text + suffix) : undefined;
  const serviceNo =
    (suffixedService ?? gazetteer.findService(text))?.serviceNo ?? text.toUpperCase();
  return mergeSpans(spans, index, index + (suffixedService ? 2 : 1), {
    concepts: isMarked ? ['service', 'markedService'] : ['service'],
    slots: { serviceNo },
  });
}
