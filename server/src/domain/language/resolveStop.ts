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
export const DESTINATION_METERS = 600;

/** A user does not wait for a service whose nearest stop is farther away. */
const MAX_IMPLIED_STOP_METERS = 2000;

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

/** Lists the stops of the named place at which the service calls. */
function listNamedStops(
  mentions: Mention[],
  serviceNo: string | undefined,
  question: Question,
  context: ResolutionContext,
): BusStop[] {
  const listAllStops = (): BusStop[] => listDescribedStops(mentions, question, () => true, context);
  if (!serviceNo) return listAllStops();
  const { busNetwork, gazetteer } = context;
  const servedMentions = filterOrKeepAll(
    mentions,
    ({ parts, matches }) => parts.some(isBlock) || gazetteer.isServed(serviceNo, matches),
  );
  const isServed: StopTest = ({ code }) => busNetwork.listCalls(code, serviceNo).length > 0;
  const stops = listDescribedStops(servedMentions, question, isServed, context);
  // When the service does not call there, the answer says so and lists the services that do.
  return stops.length > 0 ? stops : listAllStops().slice(0, 1);
}

/** Finds the stop of a question that names none: the previous stop, or the nearest served one. */
function findImpliedStop(
  { stopCode, serviceNo = '' }: ParsedQuery,
  { busNetwork, location }: ResolutionContext,
): BusStop | undefined {
  if (stopCode || !location) return busNetwork.findStop(stopCode ?? '');
  const { stopIndex } = busNetwork;
  const [nearestServed] = stopIndex.listNearest(location, {
    maxCount: 1,
    radiusMeters: MAX_IMPLIED_STOP_METERS,
    filter: ({ code }) => busNetwork.listCalls(code, serviceNo).length > 0,
  });
  return (nearestServed ?? stopIndex.listNearest(location, { maxCount: 1 })[0])?.item;
}

/** "Exit B" and "towards Bedok" choose between the two sides of the road. */
function listImpliedStops(
  query: ParsedQuery,
  question: Question,
  context: ResolutionContext,
): BusStop[] {
  const stop = findImpliedStop(query, context);
  if (!stop) return [];
  const oppositeStop = findOppositeStop(context.busNetwork, stop);
  if (!oppositeStop || !hasFeature(question, 'exitName', 'towards', 'destination')) return [stop];
  return context.stopFinder.applyQualifiers([stop, oppositeStop], listQualifiers(question));
}

/** Lists the mentions that say where the stop is. Any other is the direction of travel. */
function listStopMentions(question: Question, { location }: ResolutionContext): Mention[] {
  const mentions = question.mentions.filter(isLocated).filter(({ role }) => role !== 'towards');
  const isOrigin = ({ role }: Mention): boolean => role !== 'to';
  // "53 to the airport" leaves from the user's position, unlike "53 coming to the airport".
  const boardsHere = location !== undefined && !hasFeature(question, 'arrival', 'arrivesAt');
  return boardsHere ? mentions.filter(isOrigin) : filterOrKeepAll(mentions, isOrigin);
}

/** Sorts by distance from the user, with the stops at which the service only terminates last. */
function sortStops(
  stops: BusStop[],
  serviceNo: string | undefined,
  { busNetwork, location }: ResolutionContext,
): BusStop[] {
  const getSortKey = (stop: BusStop): number => {
    if (serviceNo && busNetwork.listCalls(stop.code, serviceNo).every(isTerminating)) {
      return Number.MAX_SAFE_INTEGER;
    }
    return location ? getDistanceMeters(location, stop) : 0;
  };
  return stops.toSorted((left, right) => getSortKey(left) - getSortKey(right));
}

export function resolveStop(
  query: ParsedQuery,
  question: Question,
  context: ResolutionContext,
): Interpretation {
  if (hasFeature(question, 'stopCode')) return { kind: 'resolved', query };
  const { busNetwork } = context;
  const { serviceNo, otherServiceNos = [] } = query;
  const mentions = listStopMentions(question, context);
  let stops =
    mentions.length > 0
      ? listNamedStops(mentions, serviceNo, question, context)
      : listImpliedStops(query, question, context);
  if (mentions.length === 0 && stops.length === 0) return { kind: 'resolved', query };

  const direction = question.mentions.find(
    (mention) => isLocated(mention) && !mentions.includes(mention),
  );
  const destination = direction && findLocation(direction, context);
  for (const number of serviceNo ? [serviceNo, ...otherServiceNos] : []) {
    const listCalls = ({ code }: BusStop): readonly BusCall[] => busNetwork.listCalls(code, number);
    stops = filterOrKeepAll(stops, (stop) => listCalls(stop).length > 0);
    if (!destination) continue;
    stops = filterOrKeepAll(stops, (stop) =>
      listCalls(stop).some((call) => goesTo(call, destination)),
    );
  }

  stops = sortStops(stops, serviceNo, context).slice(0, MAX_CHOICE_COUNT);
  const stopQuery = { ...query, stopCode: stops[0]?.code };
  return stops.length > 1
    ? { kind: 'ambiguousStop', query: stopQuery, stops }
    : { kind: 'resolved', query: stopQuery };
}
