import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { isMistypedName } from '../gazetteer/nameSearch.ts';
import type { IndexedName } from '../gazetteer/types.ts';
import { hasConcept, mergeSpans, type Span } from '../matching/span.ts';
import { buildKey, buildTypedKey } from '../text/token.ts';

const MAX_SPANS_PER_NAME = 7;
const MIN_PARTIAL_NAME_LENGTH = 4;

function listWholeNames(spans: Span[], stopNames: IndexedName[]): IndexedName[] {
  const query = { key: buildKey(spans), typedKey: buildTypedKey(spans) };
  const exactNames = stopNames.filter(({ key }) => key === query.key);
  return exactNames.length > 0
    ? exactNames
    : stopNames.filter((name) => isMistypedName(query, name));
}

/** Whether the span is a well-known place as typed, which is then no typo for a stop. */
function isKnownPlace(span: Span | undefined): boolean {
  return (span?.places?.[0]?.weight ?? 0) > 0.5;
}

function markWholeName(
  spans: Span[],
  serviceIndex: number,
  stopNames: IndexedName[],
): Span[] | undefined {
  const afterService = serviceIndex + 1;
  const afterMarker = afterService + (hasConcept(spans[afterService], 'at', 'from') ? 1 : 0);
  const ranges = [
    [afterMarker, spans.length],
    [afterService, spans.length],
    [0, serviceIndex],
  ] as const;
  for (const [start, end] of ranges) {
    if (start === end || end - start > MAX_SPANS_PER_NAME) continue;
    if (end - start === 1 && isKnownPlace(spans[start])) return spans;
    const places = listWholeNames(spans.slice(start, end), stopNames);
    if (places.length > 0) return mergeSpans(spans, start, end, { concepts: ['place'], places });
  }
  return undefined;
}

function markPartialName(span: Span, stopNames: IndexedName[]): Span {
  const mayBeName = hasConcept(span, 'unknown', 'commonWordPlace', 'category');
  if (!mayBeName || hasConcept(span, 'personalName')) return span;
  if (span.text.length < MIN_PARTIAL_NAME_LENGTH && !hasConcept(span, 'unknownName')) return span;
  const places = stopNames.filter(({ words }) => ` ${words.join(' ')} `.includes(` ${span.text} `));
  return places.length > 0 ? { ...span, concepts: ['place'], places } : span;
}

/**
 * A service has few stops, so their names can be matched more loosely than the whole gazetteer:
 * with a typo anywhere, when made of ordinary words ("Opp Mkt"), or by one word ("30 lighthouse").
 */
export function markStopOfService(spans: Span[], gazetteer: Gazetteer): Span[] {
  const serviceIndex = spans.findIndex((span) => hasConcept(span, 'service'));
  const stopNames = gazetteer.findService(spans[serviceIndex]?.slots?.serviceNo ?? '')?.stopNames;
  if (!stopNames) return spans;
  const marked = markWholeName(spans, serviceIndex, stopNames) ?? spans;
  if (marked.some((span) => hasConcept(span, 'place'))) return marked;
  return spans.map((span, index) => {
    const isBesideService = Math.abs(index - serviceIndex) === 1;
    const isLocated = hasConcept(spans[index - 1], 'at', 'from', 'near', 'opposite', 'article');
    return isBesideService || isLocated ? markPartialName(span, stopNames) : span;
  });
}
