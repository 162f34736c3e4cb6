import { filterOrKeepAll } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { isLocated, type Mention } from '../../nlu/entities/mentions.ts';
import { getPrecision, isBlock } from '../../nlu/entities/placeMatches.ts';
import { hasConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { isTerminating } from '../bus/headings.ts';
import { findOppositeStop } from '../bus/oppositeStop.ts';
import type { BusCall, BusStop } from '../bus/types.ts';
import { MAX_CHOICE_COUNT, type Interpretation, type ResolutionContext } from './interpretation.ts';
import { findLocation } from './resolveLocations.ts';
import type { StopTest } from './stopFinder.ts';

/** A bus goes to a place when it later calls this close to it. */
const DESTINATION_METERS = 600;

const QUALIFIER_CONCEPTS = ['opposite', 'interchange', 'station', 'before', 'after'] as const;

function listQualifiers({ spans }: Question): string[] {
  return [
    ...spans.filter((span) => hasConcept(span, 'exitName')).map(({ text }) => text),
    ...QUALIFIER_CONCEPTS.filter((concept) =>
      spans.some((span) => hasConcept(span, concept) || span.text.endsWith(` ${concept}`)),
    ),
  ];
}

function goesTo({ pattern, position }: BusCall, destination: Coordinates): boolean {
  return pattern.calls
    .slice(position + 1)
    .some(({ stop }) => getDistanceMeters(stop, destination) <= DESTINATION_METERS);
}

function listDescribedStops(
  mentions: Mention[],
  question: Question,
  isEligible: StopTest,
  context: ResolutionContext,
): BusStop[] {
  const { stopFinder, busNetwork } = context;
  // In "t2 bus 27 changi airport", the larger place only qualifies the smaller.
  const [mention] = mentions.toSorted(
    (left, right) => getPrecision(right.matches) - getPrecision(left.matches),
  );
  const description = {
    names: mentions.flatMap(({ parts }) =>
      parts.filter((part) => hasConcept(part, 'place', 'commonWordPlace')),
    ),
    place: mention && (mention.matches[0]?.entry ?? findLocation(mention, context)),
    qualifiers: listQualifiers(question),
  };
  const stops = stopFinder.listStops(description, isEligible);
  const needsOtherSide =
    description.qualifiers.includes('opposite') &&
    !stops.some((stop) => stopFinder.hasWords(stop, 'opposite'));
  if (!needsOtherSide) return stops;
  // The stop across the road from a place often has an unrelated name.
  const oppositeStops = stopFinder
    .listStops(description, () => true)
    .flatMap((stop) => findOppositeStop(busNetwork, stop) ?? [])
    .filter(isEligible);
  return oppositeStops.length > 0 ? [...new Set(oppositeStops)] : stops;
}

/** Finds the stop of a question that names none: the previous stop, or the nearest served one. */
function findImpliedStop(
  { stopCode }: ParsedQuery,
  isServed: StopTest,
  { busNetwork, location }: ResolutionContext,
): BusStop | undefined {
  if (stopCode || !location) return busNetwork.findStop(stopCode ?? '');
  return busNetwork.stopIndex.listNearest(location, { maxCount: 1, filter: isServed })[0]?.item;
}

/** "Exit B" and "towards Bedok" choose between the two sides of the road. */
function listSidesOfRoad(stop: BusStop, question: Question, context: ResolutionContext): BusStop[] {
  const oppositeStop = findOppositeStop(context.busNetwork, stop);
  if (!oppositeStop || !hasFeature(question, 'exitName', 'towards')) return [stop];
  return context.stopFinder.applyQualifiers([stop, oppositeStop], listQualifiers(question));
}

export function resolveStop(
  query: ParsedQuery,
  question: Question,
  context: ResolutionContext,
): Interpretation {
  if (hasFeature(question, 'stopCode')) return { kind: 'resolved', query };
  const { busNetwork, gazetteer, location } = context;
  const serviceNo = query.serviceNo && busNetwork.findServiceNo(query.serviceNo);
  const listCalls = (stop: BusStop): readonly BusCall[] =>
    busNetwork.listCalls(stop.code, serviceNo ?? '');
  const isServed: StopTest = (stop) => !serviceNo || listCalls(stop).length > 0;

  const located = question.mentions.filter(isLocated);
  const mentions = filterOrKeepAll(
    located.filter(({ role }) => role !== 'towards'),
    ({ role }) => role !== 'to',
  );
  let stops: BusStop[];
  if (mentions.length > 0) {
    const servedMentions = filterOrKeepAll(
      mentions,
      ({ parts, matches }) => parts.some(isBlock) || gazetteer.isServed(serviceNo ?? '', matches),
    );
    stops = listDescribedStops(serviceNo ? servedMentions : mentions, question, isServed, context);
    // When the service does not call there, the answer says so and lists the services that do.
    if (stops.length === 0) stops = listDescribedStops(mentions, question, () => true, context);
  } else {
    const stop = findImpliedStop(query, isServed, context);
    if (!stop) return { kind: 'resolved', query };
    stops = filterOrKeepAll(listSidesOfRoad(stop, question, context), isServed);
  }

  const direction = located.find((mention) => !mentions.includes(mention));
  const destination = direction && findLocation(direction, context);
  if (destination) {
    stops = filterOrKeepAll(stops, (stop) =>
      listCalls(stop).some((call) => goesTo(call, destination)),
    );
  }

  const getSortKey = (stop: BusStop): number => {
    if (serviceNo && listCalls(stop).every(isTerminating)) return Number.MAX_SAFE_INTEGER;
    return location ? getDistanceMeters(location, stop) : 0;
  };
  stops = stops
    .toSorted((left, right) => getSortKey(left) - getSortKey(right))
    .slice(0, MAX_CHOICE_COUNT);
  const stopQuery = { ...query, stopCode: stops[0]?.code };
  return stops.length > 1
    ? { kind: 'ambiguousStop', query: stopQuery, stops }
    : { kind: 'resolved', query: stopQuery };
}
