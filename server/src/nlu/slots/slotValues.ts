import type { Intent } from '../../schemas/query.ts';
import { hasConcept, includesConcept, type Span } from '../matching/span.ts';
import { joinTokens } from '../text/token.ts';
import type { Slots } from '../vocabulary/concepts.ts';

const MAX_SEARCH_TERM_LENGTH = 60;

/** The weather topics that name several days, and so replace the `time` slot. */
export const PERIOD_TOPICS: Slots['topic'][] = ['weekend', 'outlook'];

const TOPICS: Partial<Record<Intent, Slots['topic'][]>> = {
  stationExits: ['lift'],
  weather: [...PERIOD_TOPICS, 'rain', 'temperature'],
  air: ['pm25'],
};

function findBusTopic(spans: readonly Span[]): Slots['topic'] {
  if (includesConcept(spans, 'berth')) return 'berth';
  if (includesConcept(spans, 'deck')) return 'deck';
  if (includesConcept(spans, 'stepFree')) return 'wheelchair';
  if (includesConcept(spans, 'busDetail', 'crowd')) return 'load';
  return includesConcept(spans, 'frequency') ? 'frequency' : undefined;
}

function listRuledOut(spans: readonly Span[]): Span[] {
  return spans.filter((span) => hasConcept(span, 'ruledOut'));
}

function findMode(spans: readonly Span[]): Slots['mode'] {
  const ruledOut = listRuledOut(spans);
  if (includesConcept(ruledOut, 'bus')) return 'mrt';
  if (includesConcept(ruledOut, 'train')) return 'bus';
  const hasTrain = includesConcept(spans, 'train');
  if (includesConcept(spans, 'bus')) return hasTrain ? undefined : 'bus';
  if (hasTrain) return 'mrt';
  return includesConcept(spans, 'walk') && !includesConcept(ruledOut, 'walk') ? 'walk' : undefined;
}

function findPreference(spans: readonly Span[]): Slots['preference'] {
  const stated = spans.find(({ slots }) => slots?.preference)?.slots?.preference;
  const avoidsWalking =
    includesConcept(spans, 'stepFree') || includesConcept(listRuledOut(spans), 'walk');
  return stated ?? (avoidsWalking ? 'leastWalking' : undefined);
}

/** "Start" and "close" ask about operating hours in a timetable question, but not in a route. */
function findFirstOrLast(spans: readonly Span[], intent: Intent): Slots['firstOrLast'] {
  const isAboutDeparture = (span: Span, index: number): boolean =>
    intent !== 'route' ||
    !hasConcept(span, 'ordinal') ||
    hasConcept(spans[index + 1], 'train', 'bus', 'railLine');
  const explicit = spans.filter(
    (span, index) => hasConcept(span, 'first', 'last') && isAboutDeparture(span, index),
  );
  const asksForHour = intent !== 'route' && includesConcept(spans, 'when', 'dayPart');
  const implied = asksForHour ? spans.filter((span) => span.slots?.firstOrLast) : [];
  const values = new Set(
    (explicit.length > 0 ? explicit : implied).map(({ slots }) => slots?.firstOrLast),
  );
  if (values.size === 0 && intent !== 'route' && includesConcept(spans, 'stillRuns')) return 'last';
  return values.size === 1 ? [...values][0] : undefined;
}

/** A known dish or shop, or else the words that mean nothing to the parser. */
function findSearchTerm(spans: readonly Span[]): string | undefined {
  const terms = spans.flatMap(({ slots }) => (slots?.searchTerm ? slots : []));
  const term = terms.findLast(({ category }) => !category) ?? terms[0];
  if (term) return term.searchTerm;
  const categories = spans.flatMap(({ slots }) => slots?.category ?? []);
  // The reply quotes the search term, and the unknown words beside an insult may be part of it.
  if (includesConcept(spans, 'rude') || categories.some((category) => category !== 'food')) {
    return undefined;
  }
  const unknownConcept = categories.length > 0 ? 'unknownName' : 'unknown';
  const unknownSpans = spans.filter((span) => hasConcept(span, unknownConcept));
  const { typedText } = joinTokens(unknownSpans);
  // One Chinese character is usually the rest of a word that the vocabulary lacks.
  return typedText.length > 1 ? typedText.slice(0, MAX_SEARCH_TERM_LENGTH) : undefined;
}

function findCategory(spans: readonly Span[], intent: Intent): Slots['category'] {
  if (intent === 'nearbyStops') {
    const isRail = includesConcept(spans, 'train') && !includesConcept(spans, 'busStop', 'bus');
    return isRail ? 'station' : undefined;
  }
  const categories = spans.flatMap(({ slots }) =>
    slots?.searchTerm ? [] : (slots?.category ?? []),
  );
  // "Where to eat, any hawker centre?" asks for the narrower category.
  return categories.find((category) => category !== 'food') ?? categories[0];
}

/** Returns the value that `spans` give to the slot `name` of `intent`. */
export function findSlotValue(
  name: keyof Slots,
  spans: readonly Span[],
  intent: Intent,
): Slots[keyof Slots] {
  switch (name) {
    case 'mode':
      return findMode(spans);
    case 'preference':
      return findPreference(spans);
    case 'avoidLine':
      return findSlotValue('line', listRuledOut(spans), intent);
    case 'firstOrLast':
      return findFirstOrLast(spans, intent);
    case 'searchTerm':
      return findSearchTerm(spans);
    case 'category':
      return findCategory(spans, intent);
    case 'topic':
      if (intent === 'busArrival') return findBusTopic(spans);
      return TOPICS[intent]?.find((topic) => spans.some(({ slots }) => slots?.topic === topic));
    default:
      return spans.find(({ slots }) => slots?.[name])?.slots?.[name];
  }
}
