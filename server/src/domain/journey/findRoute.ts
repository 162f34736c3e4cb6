import { getDistanceMeters } from '../../lib/geo.ts';
import { planJourneys, type PlanRequest } from '../../planner/planJourneys.ts';
import type { Walk } from '../../planner/types.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { Route } from '../../schemas/journey.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { FareService } from '../rail/fareService.ts';
import { applyClosures, findDisruption, type Closure } from './closures.ts';
import type { EndpointFinder } from './endpointFinder.ts';
import { buildRouteOptions } from './routeOptions.ts';
import { listSearchWindows, type SearchWindow, type TimeSlots } from './searchWindows.ts';
import type { TimetableCache } from './timetables.ts';
import { createWalk } from './walking.ts';

export interface RouteQuery extends TimeSlots, Pick<ParsedQuery, 'mode' | 'preference'> {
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

const MAX_OFFERED_WALK_METERS = 2000;
const MAX_REQUESTED_WALK_METERS = 10_000;

function findDirectWalk(
  walkNetwork: WalkNetwork,
  query: RouteQuery,
  maxMeters: number,
): Walk | undefined {
  if (getDistanceMeters(query.from, query.to) > maxMeters) return undefined;
  const walk = walkNetwork.findWalk(query.from, query.to, maxMeters);
  return walk && createWalk({ meters: walk.distanceMeters });
}

function createPlanRequest(
  { endpoints, walkNetwork }: TransitNetwork,
  query: RouteQuery,
  { timing }: SearchWindow,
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

function findRouteInWindow(
  network: TransitNetwork,
  query: RouteQuery,
  window: SearchWindow,
  closures: Closure[],
): Route | undefined {
  const { from, to } = query;
  const { serviceDate, routeTiming } = window;
  const request = createPlanRequest(network, query, window);
  const timetable = network.timetables.getTimetable(serviceDate);
  const journeys = planJourneys(applyClosures(timetable, closures), request);
  if (journeys.length === 0) return undefined;

  const usualJourneys = closures.length > 0 ? planJourneys(timetable, request) : journeys;
  return {
    from,
    to,
    options: buildRouteOptions(journeys, { ...network, from, to, serviceDate }),
    timing: routeTiming,
    disruption: findDisruption(usualJourneys, closures),
  };
}

/** Plans without I/O. Another mode at the requested time is preferred to another time. */
export function findRoute(
  network: TransitNetwork,
  query: RouteQuery,
  now: Date,
  closures: Closure[],
): Route | undefined {
  for (const window of listSearchWindows(query, now)) {
    // A disruption that is reported now says nothing about the next morning.
    const windowClosures = window.routeTiming === 'nextMorning' ? [] : closures;
    const route = findRouteInWindow(network, query, window, windowClosures);
    if (route) return route;
    if (!query.mode) continue;
    const otherRoute = findRouteInWindow(
      network,
      { ...query, mode: undefined },
      window,
      windowClosures,
    );
    if (otherRoute) return { ...otherRoute, unavailableMode: query.mode };
  }
  return undefined;
}
