import type { Intent } from '../schemas/query.ts';
import type { Mention } from './entities/mentions.ts';
import { hasConcept, type Span } from './matching/span.ts';
import { joinTokens } from './text/token.ts';
import type { Slots } from './vocabulary/concepts.ts';

const MAX_SEARCH_TERM_LENGTH = 60;

const TIME: (keyof Slots)[] = ['time', 'timeMode'];

/** The slots that words can fill for each intent. Locations are resolved later. */
const SLOT_NAMES: Partial<Record<Intent, (keyof Slots)[]>> = {
  busArrival: ['serviceNo', 'stopCode', 'topic'],
  busFirstLast: ['serviceNo', 'stopCode', 'firstOrLast', 'time'],
  campusShuttle: ['campus', 'firstOrLast', 'time'],
  nearbyStops: ['category'],
  route: [...TIME, 'mode', 'preference', 'firstOrLast', 'avoidLine'],
  fare: [...TIME, 'mode'],
  drive: TIME,
  trainStatus: ['line'],
  trainFirstLast: ['line', 'firstOrLast', 'time'],
  stationCrowd: ['line', ...TIME],
  stationExits: ['topic', 'searchTerm'],
  weather: [...TIME, 'topic'],
  air: ['topic'],
  checkpoint: ['checkpoint'],
  places: ['category', 'searchTerm'],
};

const TOPICS: Partial<Record<Intent, Slots['topic'][]>> = {
  busArrival: ['berth'],
  stationExits: ['lift'],
  weather: ['outlook', 'rain', 'temperature'],
  air: ['pm25'],
};

export interface SlotSource {
  spans: readonly Span[];
  mentions: readonly Mention[];
  timeSlots: Slots;
}

function isNegated(spans: readonly Span[], index: number): boolean {
  const previous = spans
    .slice(Math.max(index - 4, 0), index)
    .findLast((span) => !hasConcept(span, 'filler', 'find', 'travel', 'to'));
  return hasConcept(previous, 'negation');
}

function findMode(spans: readonly Span[]): Slots['mode'] {
  const busIndex = spans.findIndex((span) => hasConcept(span, 'bus'));
  const trainIndex = spans.findIndex((span) => hasConcept(span, 'train'));
  if (busIndex >= 0 && isNegated(spans, busIndex)) return 'mrt';
  const isTrainOut =
    trainIndex >= 0 &&
    (isNegated(spans, trainIndex) || hasConcept(spans[trainIndex + 1], 'disruption'));
  if (isTrainOut) return 'bus';
  if (busIndex >= 0) return trainIndex >= 0 ? undefined : 'bus';
  if (trainIndex >= 0) return 'mrt';
  const walkIndex = spans.findIndex((span) => hasConcept(span, 'walk'));
  return walkIndex >= 0 && !isNegated(spans, walkIndex) ? 'walk' : undefined;
}

function findAvoidedLine(spans: readonly Span[]): Slots['avoidLine'] {
  const isAvoided = (span: Span, index: number): boolean =>
    hasConcept(span, 'railLine') &&
    (isNegated(spans, index) || hasConcept(spans[index + 1], 'disruption'));
  return spans.find(isAvoided)?.slots?.line;
}

/** "Start" and "close" ask about operating hours in a timetable question, but not in a route. */
function findFirstOrLast(spans: readonly Span[], intent: Intent): Slots['firstOrLast'] {
  const explicit = spans.filter((span) => hasConcept(span, 'first', 'last'));
  const implied = intent === 'route' ? [] : spans.filter((span) => span.slots?.firstOrLast);
  const values = new Set(
    (explicit.length > 0 ? explicit : implied).map(({ slots }) => slots?.firstOrLast),
  );
  return values.size === 1 ? [...values][0] : undefined;
}

/** A known dish or shop, or else the words that mean nothing to the parser. */
function findSearchTerm(spans: readonly Span[]): string | undefined {
  const term =
    spans.findLast((span) => hasConcept(span, 'searchTerm') && !span.slots?.category) ??
    spans.find((span) => hasConcept(span, 'searchTerm'));
  if (term) return term.typedText;
  if (spans.some((span) => hasConcept(span, 'category') && span.slots?.category !== 'food'))
    return undefined;
  const hasCategory = spans.some((span) => hasConcept(span, 'category'));
  const unknownSpans = spans.filter((span) =>
    hasConcept(span, hasCategory ? 'unknownName' : 'unknown'),
  );
  return joinTokens(unknownSpans).typedText.slice(0, MAX_SEARCH_TERM_LENGTH) || undefined;
}

function findCategory(spans: readonly Span[], intent: Intent): Slots['category'] {
  if (intent === 'nearbyStops') {
    const isRail = spans.some((span) => hasConcept(span, 'train'));
    return isRail && !spans.some((span) => hasConcept(span, 'stop', 'bus')) ? 'station' : undefined;
  }
  const categories = spans.flatMap((span) =>
    hasConcept(span, 'searchTerm') ? [] : (span.slots?.category ?? []),
  );
  // "Where to eat, any hawker centre?" asks for the narrower category.
  return categories.find((category) => category !== 'food') ?? categories[0];
}

/** Returns the slots of `intent` that the words of the question fill. */
export function fillSlots(
  intent: Intent,
  { spans: allSpans, mentions, timeSlots }: SlotSource,
): Slots {
  const nameParts = mentions.flatMap(({ kind, parts }) => (kind === 'place' ? parts : []));
  const spans = allSpans.filter(
    (span) => !(hasConcept(span, 'station') && nameParts.includes(span)),
  );

  function findValue(name: keyof Slots): Slots[keyof Slots] {
    switch (name) {
      case 'time':
      case 'timeMode':
        return timeSlots[name];
      case 'mode':
        return findMode(spans);
      case 'avoidLine':
        return findAvoidedLine(spans);
      case 'firstOrLast':
        return findFirstOrLast(spans, intent);
      case 'searchTerm':
        return findSearchTerm(spans);
      case 'category':
        return findCategory(spans, intent);
      case 'topic':
        return TOPICS[intent]?.find((topic) => spans.some(({ slots }) => slots?.topic === topic));
      default:
        return spans.find(({ slots }) => slots?.[name])?.slots?.[name];
    }
  }

  const entries = (SLOT_NAMES[intent] ?? []).map((name) => [name, findValue(name)] as const);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
