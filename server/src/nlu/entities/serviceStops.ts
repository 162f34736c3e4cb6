import { uniqueBy } from '../../lib/collections.ts';
import type { BusService, Gazetteer } from '../gazetteer/gazetteer.ts';
import { isMistypedName } from '../gazetteer/nameSearch.ts';
import { WELL_KNOWN_WEIGHT, type IndexedName } from '../gazetteer/types.ts';
import {
  hasConcept,
  includesConcept,
  mergeSpans,
  type Span,
  type SpanRange,
} from '../matching/span.ts';
import { buildKey, buildTypedKey } from '../text/token.ts';
import { findServiceNo } from './services.ts';

const MAX_SPANS_PER_NAME = 7;
const MIN_PARTIAL_NAME_LENGTH = 4;

function listWholeNames(spans: Span[], stopNames: IndexedName[]): IndexedName[] {
  const query = { key: buildKey(spans), typedKey: buildTypedKey(spans) };
  const exactNames = stopNames.filter(({ key }) => key === query.key);
  return exactNames.length > 0
    ? exactNames
    : stopNames.filter((name) => isMistypedName(query, name));
}

/** Lists the ranges that can be a stop's name: the text on either side of the service number. */
function listNameRanges(spans: Span[], serviceIndex: number): SpanRange[] {
  const afterService = serviceIndex + 1;
  const afterMarker = afterService + (hasConcept(spans[afterService], 'at', 'from') ? 1 : 0);
  const lastWordIndex = spans.findLastIndex(
    (span) => !hasConcept(span, 'filler', 'when', 'howLong', 'arrival', 'thanks', 'now'),
  );
  const ranges = [
    { start: afterMarker, end: spans.length },
    { start: afterService, end: spans.length },
    { start: afterMarker, end: lastWordIndex + 1 },
    { start: 0, end: serviceIndex },
  ].filter(({ start, end }) => end > start && end - start <= MAX_SPANS_PER_NAME);
  return uniqueBy(ranges, ({ start, end }) => `${start} ${end}`);
}

/** Whether `span` already names a stop of the service, or a well-known place without a typo. */
function isIdentified({ text, typedText, places = [] }: Span, serviceNo: string): boolean {
  const isWellKnown = (places[0]?.weight ?? 0) > WELL_KNOWN_WEIGHT;
  if (isWellKnown && text === typedText) return true;
  return places.some(({ entry }) => entry.serviceNos?.includes(serviceNo));
}

function markWholeName(
  spans: Span[],
  serviceIndex: number,
  { serviceNo, stopNames }: BusService,
): Span[] {
  for (const { start, end } of listNameRanges(spans, serviceIndex)) {
    const parts = spans.slice(start, end);
    if (parts.length === 1 && parts.every((part) => isIdentified(part, serviceNo))) return spans;
    const places = listWholeNames(parts, stopNames);
    if (places.length > 0) return mergeSpans(spans, start, end, { concepts: ['place'], places });
  }
  return spans;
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
  const service = gazetteer.findService(findServiceNo(spans) ?? '');
  if (!service || includesConcept(spans, 'stopCode')) return spans;
  const marked = markWholeName(spans, serviceIndex, service);
  if (includesConcept(marked, 'place')) return marked;
  return spans.map((span, index) => {
    const isBesideService = Math.abs(index - serviceIndex) === 1;
    const isLocated = hasConcept(spans[index - 1], 'at', 'from', 'near', 'opposite', 'article');
    return isBesideService || isLocated ? markPartialName(span, service.stopNames) : span;
  });
}
