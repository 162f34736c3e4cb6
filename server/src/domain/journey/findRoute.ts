import { getDistanceMeters } from '../../lib/geo.ts';
import { planJourneys, type PlanRequest } from '../../planner/planJourneys.ts';
import { restrictTimetable } from '../../planner/timetable.ts';
import type { Walk } from '../../planner/types.ts';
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

/** The query, possibly with another mode or longer walks, in one of its windows. */
interface Attempt extends RouteQuery {
  window: SearchWindow;
  maxWalkMeters?: number;
}

/** How far to look for a stop when the nearer ones have no service at the time. */
const MAX_LONG_WALK_METERS = 2000;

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
  attempt: Attempt,
): PlanRequest {
  const { intent, from, to, mode, preference, time, firstOrLast, maxWalkMeters } = attempt;
  const { timing } = attempt.window;
  if (mode === 'walk') {
    const directWalk = findDirectWalk(walkNetwork, attempt, MAX_REQUESTED_WALK_METERS);
    return { access: [], egress: [], timing, directWalk };
  }
  const needsRide = mode !== undefined || firstOrLast !== undefined;
  return {
    access: endpoints.listFootpaths(from, mode === 'mrt', maxWalkMeters),
    egress: endpoints.listFootpaths(to, mode === 'mrt', maxWalkMeters),
    directWalk: needsRide
      ? undefined
      : findDirectWalk(walkNetwork, attempt, MAX_OFFERED_WALK_METERS),
    timing,
    mode,
    preference,
    isDepartureFlexible: intent === 'fare' && mode === 'mrt' && !time && !firstOrLast,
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

/** The result has no options when nothing runs. A disruption does not change a fare. */
function planRoute(
  network: TransitNetwork,
  attempt: Attempt,
  { closures, expiryTime }: ClosureReport,
): Route {
  const { intent, from, to, window } = attempt;
  const { serviceDate } = window;
  const request = createPlanRequest(network, attempt);
  const timetable = removeAvoidedLine(network.timetables.getTimetable(serviceDate), attempt);
  const usualJourneys = planJourneys(timetable, request);
  const disruption = findDisruption(
    usualJourneys.filter(({ departureTime }) => toInstant(serviceDate, departureTime) < expiryTime),
    closures,
  );
  const journeys =
    disruption && intent !== 'fare'
      ? planJourneys(applyClosures(timetable, closures), request)
      : usualJourneys;
  const options = buildRouteOptions(journeys, { ...network, from, to, serviceDate });
  return { from, to, options, timing: getRouteTiming(window, journeys[0]), disruption };
}

/** A traveler prefers another mode to another time. A fare is about its mode, at any time. */
function listAttempts(query: RouteQuery, now: Date): Attempt[] {
  const windows = listSearchWindows(query, now);
  const queries = [
    ...[...new Set([query.mode, undefined])].map((mode) => ({ ...query, mode })),
    { ...query, mode: undefined, maxWalkMeters: MAX_LONG_WALK_METERS },
  ];
  return query.intent === 'fare'
    ? queries.flatMap((relaxed) => windows.map((window) => ({ ...relaxed, window })))
    : windows.flatMap((window) => queries.map((relaxed) => ({ ...relaxed, window })));
}

/** Plans without I/O, and relaxes the query until there is a journey. */
export function findRoute(
  network: TransitNetwork,
  query: RouteQuery,
  now: Date,
  closureReport: ClosureReport,
): Route | undefined {
  let disruption: Route['disruption'];
  for (const attempt of listAttempts(query, now)) {
    const route = planRoute(network, attempt, closureReport);
    disruption ??= route.disruption;
    if (route.options.length === 0) continue;
    return { ...route, disruption, unavailableMode: attempt.mode ? undefined : query.mode };
  }
  return undefined;
}
