import { MAX_OTHER_SERVICE_COUNT } from '../../schemas/query.ts';
import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import {
  hasConcept,
  includesConcept,
  mergeSpans,
  type Span,
  type SpanRange,
} from '../matching/span.ts';
import { isChinese } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';
import { SERVICE_SUFFIX_WORDS } from '../vocabulary/numberWords.ts';

const SERVICE_PATTERN = /^\d{1,3}[a-z]?$/;

const PLURAL_SUFFIX = /s$/;

const ENDPOINT_CONCEPTS: Concept[] = ['place', 'commonWordPlace', 'placeholder', 'personalName'];

interface ServiceCandidate extends SpanRange {
  serviceNo: string;
  /** A word such as "bus" says that the number is a service. */
  isMarked: boolean;
}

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
  return hasConcept(suffixes[0], 'serviceSuffix') && includesConcept(suffixes, 'bus');
}

/** Whether the number counts something, or is the house number of "to 30 Bedok Road". */
function hasOtherUse(spans: readonly Span[], index: number): boolean {
  const [previous, next] = [spans[index - 1], spans[index + 1]];
  if (hasConcept(previous, 'quantityPrefix')) return true;
  // "Not 13, 52" corrects the number.
  if (hasConcept(previous, 'negation') && hasConcept(next, 'number')) return true;
  if (hasConcept(next, 'unit') && !next?.startsClause) return true;
  const startsRange = hasConcept(next, 'conjunction') && hasConcept(spans[index + 3], 'unit');
  if (startsRange && hasConcept(spans[index + 2], 'number')) return true;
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

/** "999 at Bedok" asks for a bus, even when no service has that number. */
function precedesPlace(spans: readonly Span[], index: number): boolean {
  return index === 0 && hasConcept(spans[1], 'at') && hasConcept(spans[2], 'place');
}

function findCandidate(
  spans: readonly Span[],
  start: number,
  gazetteer: Gazetteer,
): ServiceCandidate | undefined {
  const number = spans[start]?.text ?? '';
  if (!hasConcept(spans[start], 'number') || !SERVICE_PATTERN.test(number)) return undefined;
  if (hasOtherUse(spans, start)) return undefined;

  const isMarked = hasBusWord(spans, start);
  const suffix = findSpokenSuffix(spans, start);
  const suffixed = suffix ? gazetteer.findService(number + suffix) : undefined;
  if (suffixed) return { serviceNo: suffixed.serviceNo, start, end: start + 2, isMarked };
  const service = gazetteer.findService(number.replace(PLURAL_SUFFIX, ''));
  if (!service && !isMarked && !precedesPlace(spans, start)) return undefined;
  return { serviceNo: service?.serviceNo ?? number.toUpperCase(), start, end: start + 1, isMarked };
}

function findLikeliestCandidate(
  candidates: ServiceCandidate[],
  spans: readonly Span[],
  gazetteer: Gazetteer,
): ServiceCandidate | undefined {
  if (candidates.length <= 1) return candidates[0];
  return (
    candidates.find(({ isMarked }) => isMarked) ??
    candidates.find(({ serviceNo }) =>
      spans.some((span) => hasConcept(span, 'place') && gazetteer.isServed(serviceNo, span.places)),
    ) ??
    candidates.find(({ end }) => hasConcept(spans[end], 'serviceSuffix')) ??
    candidates[0]
  );
}

/** Groups the candidates that conjunctions or commas connect: "10, 14 and bus 16". */
function groupIntoLists(
  candidates: ServiceCandidate[],
  spans: readonly Span[],
): ServiceCandidate[][] {
  const isConnected = (first: ServiceCandidate, second: ServiceCandidate): boolean => {
    const between = spans
      .slice(first.end, second.start)
      .filter((span) => !hasConcept(span, 'servicePrefix', 'serviceSuffix', 'article'));
    if (between.length === 0) return spans[second.start]?.startsClause ?? false;
    return between.every((span) => hasConcept(span, 'conjunction'));
  };
  const lists: ServiceCandidate[][] = [];
  for (const [index, candidate] of candidates.entries()) {
    const previous = candidates[index - 1];
    if (previous && isConnected(previous, candidate)) lists.at(-1)?.push(candidate);
    else lists.push([candidate]);
  }
  return lists;
}

export function findServiceNo(spans: readonly Span[]): string | undefined {
  return spans.find((span) => hasConcept(span, 'service'))?.slots?.serviceNo;
}

/** Marks the number, or the list of numbers, that is most likely to name bus services. */
export function markServices(inputSpans: readonly Span[], gazetteer: Gazetteer): Span[] {
  const spans = inputSpans.map(markNumeralTo);
  const candidates = spans.flatMap((_, index) => findCandidate(spans, index, gazetteer) ?? []);
  const likeliest = findLikeliestCandidate(candidates, spans, gazetteer);
  if (!likeliest) return spans;

  const [first = likeliest, ...others] =
    groupIntoLists(candidates, spans).find((list) => list.includes(likeliest)) ?? [];
  const otherServiceNos = others
    .slice(0, MAX_OTHER_SERVICE_COUNT)
    .map(({ serviceNo }) => serviceNo);
  return mergeSpans(spans, first.start, (others.at(-1) ?? first).end, {
    concepts: likeliest.isMarked ? ['service', 'markedService'] : ['service'],
    slots: {
      serviceNo: first.serviceNo,
      otherServiceNos: others.length > 0 ? otherServiceNos : undefined,
    },
  });
}
