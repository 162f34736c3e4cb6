import type { Mention } from './entities/mentions.ts';
import { hasConcept, type Span } from './matching/span.ts';
import { isChinese } from './text/token.ts';
import type { Concept } from './vocabulary/concepts.ts';

interface Evidence {
  spans: readonly Span[];
  mentions: readonly Mention[];
  /** The mentions that are located: gazetteer places and saved places. */
  places: readonly Mention[];
}

const MANY_UNKNOWN_WORD_COUNT = 2;

function hasRole({ role }: Mention): boolean {
  return role === 'from' || role === 'to';
}

function hasWord({ parts }: Mention, pattern: RegExp): boolean {
  return parts.some(({ text }) => pattern.test(text));
}

function getBestKind({ matches }: Mention): string | undefined {
  return matches[0]?.entry.kind;
}

/** Properties of the whole question. The classifier sees these and the concepts, never a name. */
const STRUCTURE_TESTS = {
  anyPlace: ({ places }) => places.length > 0,
  twoPlaces: ({ places }) =>
    places.flatMap(({ parts }) =>
      parts.filter((part) => hasConcept(part, 'place', 'commonWordPlace', 'placeholder')),
    ).length > 1,
  trip: ({ mentions, places }) =>
    mentions.filter((mention) => mention.role !== 'towards').length > 1 &&
    mentions.some(hasRole) &&
    (places.length > 0 || mentions.some(({ parts }) => hasConcept(parts[0], 'personalName'))),
  origin: ({ places }) => places.some(({ role }) => role === 'from'),
  destination: ({ places }) => places.some(({ role }) => role === 'to'),
  unknownDestination: ({ mentions }) =>
    mentions.some(({ kind, role }) => kind === 'unknownName' && role !== 'from'),
  stationPlace: ({ places }) =>
    places.some((place) => getBestKind(place) === 'station' || hasWord(place, /\bstation\b/)),
  /** A place that is followed by "station" or "MRT". */
  stationName: ({ places }) =>
    places.some(
      (place) => hasWord(place, /\bstation\b/) || hasConcept(place.parts.at(-1), 'station'),
    ),
  stopPlace: ({ places }) =>
    places.some(
      (place) => getBestKind(place) === 'stop' || hasConcept(place.parts.at(-1), 'interchange'),
    ),
  /** A stop that is named after a station exit. */
  exitPlace: ({ places }) => places.some((place) => hasWord(place, /\bexit\b/)),
  shuttlePlace: ({ places }) =>
    places.some(
      (place) =>
        getBestKind(place) !== 'station' &&
        place.matches.some(({ entry }) => entry.kind === 'shuttleStop'),
    ),
  borderTown: ({ places }) =>
    places.some(({ matches }) => /^(Woodlands|Tuas)$/.test(matches[0]?.entry.name ?? '')),
  manyUnknown: ({ spans }) =>
    spans
      .filter((span) => hasConcept(span, 'unknown'))
      .reduce((count, { text }) => count + (isChinese(text) ? 0.5 : 1), 0) >=
    MANY_UNKNOWN_WORD_COUNT,
} satisfies Record<string, (evidence: Evidence) => boolean>;

type StructureFeature = keyof typeof STRUCTURE_TESTS;
export type Feature = Concept | StructureFeature;

const STRUCTURE_FEATURES = Object.keys(STRUCTURE_TESTS) as StructureFeature[];

export function collectFeatures(
  allSpans: readonly Span[],
  mentions: readonly Mention[],
): Set<Feature> {
  const places = mentions.filter(({ kind }) => kind === 'place' || kind === 'placeholder');
  // The "MRT" of "Bedok MRT" and the unknown words of a name say nothing about the intent.
  const maskedSpans = places.flatMap(({ parts }) =>
    parts.filter((part) => hasConcept(part, 'station', 'unknownName')),
  );
  const spans = allSpans.filter((span) => !maskedSpans.includes(span));
  const evidence = { spans, mentions, places };
  return new Set<Feature>([
    ...spans.flatMap(({ concepts }) => concepts),
    ...STRUCTURE_FEATURES.filter((feature) => STRUCTURE_TESTS[feature](evidence)),
  ]);
}
