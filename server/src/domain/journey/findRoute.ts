import { getDistanceMeters } from '../../lib/geo.ts';
import { planJourneys, type PlanRequest } from '../../planner/planJourneys.ts';
import { restrictTimetable } from '../../planner/timetable.ts';
import type { Timing, Walk } from '../../planner/types.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { Route, RouteTiming } from '../../schemas/journey.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { FareService } from '../rail/fareService.ts';
import { applyClosures, findDisruption, type ClosureReport } from './closures.ts';
import type { EndpointFinder } from './endpointFinder.ts';
import { toInstant } from './legFields.ts';
import { buildRouteOptions } from './routeOptions.ts';
import { listSearchWindows, type SearchWindow } from './searchWindows.ts';
import type { TimetableCache, TransitJourney, TransitTimetable } from './timetables.ts';
import { createWalk } from './walking.ts';

export interface RouteQuery extends ParsedQuery {
  from: NamedLocation;
  to: NamedLocation;
}

export interface TransitNetwork {
  timetables: TimetableCache;
  endpoints: EndpointFinder;
  busNetwork: BusNetwork;
  walkNetwork: WalkNetwork;
  fares: FareService;
}

interface Attempt {
  window: SearchWindow;
  mode: RouteQuery['mode'];
}

const MAX_OFFERED_WALK_METERS = 2000;
const MAX_REQUESTED_WALK_METERS = 10_000;

function findDirectWalk(
  walkNetwork: WalkNetwork,
  { from, to }: RouteQuery,
  maxMeters: number,
): Walk | undefined {
  if (getDistanceMeters(from, to) > maxMeters) return undefined;
  const walk = walkNetwork.findWalk(from, to, maxMeters);
  return walk && createWalk({ meters: walk.distanceMeters });
}

function createPlanRequest(
  { endpoints, walkNetwork }: TransitNetwork,
  query: RouteQuery,
  timing: Timing,
): PlanRequest {
  const { from, to, mode, preference, firstOrLast } = query;
  if (mode === 'walk') {
    const directWalk = findDirectWalk(walkNetwork, query, MAX_REQUESTED_WALK_METERS);
    return { access: [], egress: [], timing, directWalk };
  }
  const needsRide = mode !== undefined || firstOrLast !== undefined;
  return {
    access: endpoints.listFootpaths(from, mode === 'mrt'),
    egress: endpoints.listFootpaths(to, mode === 'mrt'),
    directWalk: needsRide ? undefined : findDirectWalk(walkNetwork, query, MAX_OFFERED_WALK_METERS),
    timing,
    mode,
    preference,
  };
}

function removeAvoidedLine(
  timetable: TransitTimetable,
  { avoidLine }: RouteQuery,
): TransitTimetable {
  if (!avoidLine) return timetable;
  const otherPatterns = timetable.patterns.filter(({ line }) => line !== avoidLine);
  return restrictTimetable(timetable, otherPatterns);
}

/** The planner postpones a departure that a long wait would follow. */
function getRouteTiming({ routeTiming, timing }: SearchWindow, best?: TransitJourney): RouteTiming {
  const isPostponed = best !== undefined && best.departureTime > timing.earliestTime;
  return routeTiming === 'now' && isPostponed ? 'departAt' : routeTiming;
}

/** The result has no options when nothing runs in `window`. */
function planRoute(
  network: TransitNetwork,
  query: RouteQuery,
  window: SearchWindow,
  { closures, expiryTime }: ClosureReport,
): Route {
  const { from, to } = query;
  const { serviceDate, timing } = window;
  const request = createPlanRequest(network, query, timing);
  const timetable = removeAvoidedLine(network.timetables.getTimetable(serviceDate), query);
  const usualJourneys = planJourneys(timetable, request);
  const disruption = findDisruption(
    usualJourneys.filter(({ departureTime }) => toInstant(serviceDate, departureTime) < expiryTime),
    closures,
  );
  const journeys = disruption
    ? planJourneys(applyClosures(timetable, closures), request)
    : usualJourneys;
  const options = buildRouteOptions(journeys, { ...network, from, to, serviceDate });
  return { from, to, options, timing: getRouteTiming(window, journeys[0]), disruption };
}

/** A traveler prefers another mode to another time. A fare is about its mode, at any time. */
function listAttempts(query: RouteQuery, now: Date): Attempt[] {
  const windows = listSearchWindows(query, now);
  const modes = [...new Set([query.mode, undefined])];
  return query.intent === 'fare'
    ? modes.flatMap((mode) => windows.map((window) => ({ window, mode })))
    : windows.flatMap((window) => modes.map((mode) => ({ window, mode })));
}

/** Plans without I/O, and relaxes the query's mode and time until there is a journey. */
export function findRoute(
  network: TransitNetwork,
  query: RouteQuery,
  now: Date,
  closureReport: ClosureReport,
): Route | undefined {
  let disruption: Route['disruption'];
  for (const { window, mode } of listAttempts(query, now)) {
    const route = planRoute(network, { ...query, mode }, window, closureReport);
    disruption ??= route.disruption;
    if (route.options.length === 0) continue;
    return { ...route, disruption, unavailableMode: mode ? undefined : query.mode };
  }
  return undefined;
}
