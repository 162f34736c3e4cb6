import {
  getDestinationName,
  getTerminus,
  preferBoardableCalls,
} from '../../domain/bus/headings.ts';
import type { BusPattern } from '../../domain/bus/types.ts';
import type { ServiceRouteQuestion } from '../../domain/language/interpretation.ts';
import { DESTINATION_METERS } from '../../domain/language/resolveStop.ts';
import { minBy } from '../../lib/aggregates.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import type { BusArrival, BusEstimate } from '../../schemas/bus.ts';
import type { Lang, NamedLocation } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { AnswerContext } from '../answer.ts';
import { formatDistance } from '../formatDistance.ts';
import { getLocalName, separateScripts } from '../phrases.ts';
import { BUS_REPLIES } from './busReplies.ts';

export function describeVehicle(
  { serviceNo, deck, load, wheelchair }: BusEstimate,
  topic: ParsedQuery['topic'],
  lang: Lang,
): string | undefined {
  const replies = BUS_REPLIES[lang];
  switch (topic) {
    case 'deck':
      return replies.nextBusIs(serviceNo, deck ? replies.decks[deck] : replies.unknownDeck);
    case 'load':
      return replies.nextBusIs(serviceNo, load ? replies.loads[load] : replies.unknownLoad);
    case 'wheelchair':
      return replies.nextBusIs(serviceNo, wheelchair ? replies.wheelchair : replies.noWheelchair);
    default:
      return undefined;
  }
}

/** Gives the shortest and the longest published headway of the day. */
export function describeHeadway(
  { stopCode, serviceNo }: BusArrival,
  { services, lang }: AnswerContext,
): string | undefined {
  if (!serviceNo) return undefined;
  const replies = BUS_REPLIES[lang];
  const headwayMinutes = preferBoardableCalls(services.busNetwork.listCalls(stopCode, serviceNo))
    .flatMap(({ pattern }) => Object.values(pattern.headwayMinutes))
    .filter((minutes) => minutes !== null)
    .map(Math.round);
  if (headwayMinutes.length === 0) return replies.unknownHeadway(serviceNo);
  const bounds = new Set([Math.min(...headwayMinutes), Math.max(...headwayMinutes)]);
  return replies.headway(serviceNo, [...bounds]);
}

function describeTermini(patterns: readonly BusPattern[], lang: Lang): string | undefined {
  const firstCall = patterns[0]?.calls[0];
  if (!firstCall) return undefined;
  const replies = BUS_REPLIES[lang];
  const { pattern, stop } = firstCall;
  const describeLine = patterns.length > 1 ? replies.termini : replies.oneWay;
  const describeRoute = getTerminus(pattern).name === stop.name ? replies.loop : describeLine;
  return describeRoute(pattern.serviceNo, stop.name, getDestinationName(firstCall));
}

function describeNearestCall(
  patterns: readonly BusPattern[],
  place: NamedLocation,
  lang: Lang,
): string | undefined {
  const calls = patterns.flatMap((pattern) => pattern.calls);
  const call = minBy(calls, ({ stop }) => getDistanceMeters(stop, place));
  if (!call) return undefined;
  const replies = BUS_REPLIES[lang];
  const bus = { serviceNo: call.pattern.serviceNo, stopName: call.stop.name };
  const placeName = getLocalName(place, lang);
  const distanceMeters = getDistanceMeters(call.stop, place);
  return separateScripts(
    distanceMeters <= DESTINATION_METERS
      ? replies.goesToPlace(bus, placeName)
      : replies.missesPlace(bus, placeName, formatDistance(distanceMeters, lang)),
  );
}

export function describeServiceRoute(
  { patterns, place }: ServiceRouteQuestion,
  lang: Lang,
): string | undefined {
  return place ? describeNearestCall(patterns, place, lang) : describeTermini(patterns, lang);
}
