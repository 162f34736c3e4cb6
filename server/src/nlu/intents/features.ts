import { sumBy } from '../../lib/aggregates.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { isLocated, listFreeSpans, type Mention } from '../entities/mentions.ts';
import { findServiceNo } from '../entities/services.ts';
import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import type { GazetteerEntry } from '../gazetteer/types.ts';
import { hasConcept, type Span } from '../matching/span.ts';
import { isChinese } from '../text/token.ts';
import type { Concept } from '../vocabulary/concepts.ts';

interface Evidence {
  spans: readonly Span[];
  mentions: readonly Mention[];
  /** The mentions that are located: gazetteer places and saved places. */
  places: readonly Mention[];
  gazetteer: Gazetteer;
}

const MANY_UNKNOWN_WORD_COUNT = 2;
const CHINESE_WORDS_PER_CHARACTER = 0.5;
const CAMPUS_WIDTH_METERS = 2500;

function hasRole({ role }: Mention): boolean {
  return role === 'from' || role === 'to';
}

function hasWord({ parts }: Mention, word: string): boolean {
  return parts.some(({ text }) => ` ${text} `.includes(` ${word} `));
}

function findBestEntry({ matches }: Mention): GazetteerEntry | undefined {
  return matches[0]?.entry;
}

function isOfKind(mention: Mention, kind: GazetteerEntry['kind']): boolean {
  return findBestEntry(mention)?.kind === kind;
}

function countBorderTowns({ places }: Evidence): number {
  const names = places.map((place) => findBestEntry(place)?.name);
  return ['Woodlands', 'Tuas'].filter((town) => names.includes(town)).length;
}

function isServedPlace({ spans, places, gazetteer }: Evidence): boolean {
  const serviceNo = findServiceNo(spans) ?? '';
  return places.some(({ matches }) => gazetteer.isServed(serviceNo, matches));
}

function isOnOneLine({ places }: Evidence): boolean {
  const [origin, destination] = places.map(findBestEntry);
  return origin?.lines?.some((line) => destination?.lines?.includes(line)) ?? false;
}

function hasShuttleStopNear({ matches }: Mention, center: GazetteerEntry): boolean {
  return matches.some(
    ({ entry }) =>
      entry.kind === 'shuttleStop' && getDistanceMeters(entry, center) <= CAMPUS_WIDTH_METERS,
  );
}

function isCampusTrip({ places }: Evidence): boolean {
  const centers = places.flatMap((place) => findBestEntry(place) ?? []);
  return (
    places.length > 1 &&
    centers.some((center) => places.every((place) => hasShuttleStopNear(place, center)))
  );
}

/** Properties of the whole question. The classifier sees these and the concepts, never a name. */
const STRUCTURE_TESTS = {
  anyPlace: ({ places }) => places.length > 0,
  twoPlaces: ({ places }) =>
    places.length > 1 || places.some(({ parts }) => parts.filter((part) => part.places).length > 1),
  trip: ({ mentions, places }) =>
    mentions.filter((mention) => mention.role !== 'towards').length > 1 &&
    mentions.some(hasRole) &&
    (places.length > 0 || mentions.some(({ parts }) => hasConcept(parts[0], 'personalName'))),
  origin: ({ mentions }) =>
    mentions.some(({ kind, role }) => kind !== 'unknownName' && role === 'from'),
  destination: ({ places }) => places.some(({ role }) => role === 'to'),
  unknownDestination: ({ mentions }) =>
    mentions.some(({ kind, role }) => kind === 'unknownName' && role !== 'from'),
  /** The bus service calls at the place, which a stray number seldom does. */
  servedPlace: isServedPlace,
  /** Two stations that one rail line connects. */
  oneLine: isOnOneLine,
  stationPlace: ({ places }) =>
    places.some((place) => isOfKind(place, 'station') || hasWord(place, 'station')),
  /** A place that is followed by "station" or "MRT". */
  stationName: ({ places }) =>
    places.some(
      (place) =>
        hasWord(place, 'station') || place.parts.some((part) => hasConcept(part, 'station')),
    ),
  stopPlace: ({ places }) =>
    places.some(
      (place) => isOfKind(place, 'stop') || hasConcept(place.parts.at(-1), 'interchange'),
    ),
  /** A stop that is named after a station exit. */
  exitPlace: ({ places }) => places.some((place) => hasWord(place, 'exit')),
  shuttlePlace: ({ places }) =>
    places.some(
      (place) =>
        !isOfKind(place, 'station') &&
        place.matches.some(({ entry }) => entry.kind === 'shuttleStop'),
    ),
  /** One place is on a campus, and the other can be a shuttle stop there: "science to utown". */
  campusTrip: isCampusTrip,
  borderTown: (evidence) => countBorderTowns(evidence) > 0,
  bothBorderTowns: (evidence) => countBorderTowns(evidence) > 1,
  /** The user rules out a car, a taxi or a bicycle, and considers no other. */
  noOwnVehicle: ({ spans }) => {
    const vehicles = spans.filter((span) => hasConcept(span, 'drive', 'car', 'taxi', 'bicycle'));
    return vehicles.length > 0 && vehicles.every((span) => hasConcept(span, 'ruledOut'));
  },
  otherDay: ({ spans }) => spans.some(({ dayPhrase = 'today' }) => dayPhrase !== 'today'),
  manyUnknown: ({ spans }) =>
    sumBy(
      spans.filter((span) => hasConcept(span, 'unknown')),
      ({ text }) => (isChinese(text) ? CHINESE_WORDS_PER_CHARACTER : 1),
    ) >= MANY_UNKNOWN_WORD_COUNT,
} satisfies Record<string, (evidence: Evidence) => boolean>;

type StructureFeature = keyof typeof STRUCTURE_TESTS;
export type Feature = Concept | StructureFeature;

const STRUCTURE_FEATURES = Object.keys(STRUCTURE_TESTS) as StructureFeature[];

export function collectFeatures(
  allSpans: readonly Span[],
  mentions: readonly Mention[],
  gazetteer: Gazetteer,
): Set<Feature> {
  const spans = listFreeSpans(allSpans, mentions);
  const evidence = { spans, mentions, places: mentions.filter(isLocated), gazetteer };
  return new Set<Feature>([
    ...spans.flatMap(({ concepts }) => concepts),
    ...STRUCTURE_FEATURES.filter((feature) => STRUCTURE_TESTS[feature](evidence)),
  ]);
}
