import { planJourneys } from '../../planner/planJourneys.ts';
import { restrictTimetable } from '../../planner/timetable.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { Route, RouteTiming } from '../../schemas/journey.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { FareService } from '../rail/fareService.ts';
import { listAttempts, type Attempt, type RouteQuery } from './attempts.ts';
import { applyClosures, findDisruption, type ClosureReport } from './closures.ts';
import type { EndpointFinder } from './endpointFinder.ts';
import { toInstant } from './legFields.ts';
import { createPlanRequest } from './planRequest.ts';
import { buildRouteOptions } from './routeOptions.ts';
import type { SearchWindow } from './searchWindows.ts';
import type { TimetableCache, TransitJourney, TransitTimetable } from './timetables.ts';

export interface TransitNetwork {
  timetables: TimetableCache;
  endpoints: EndpointFinder;
  busNetwork: BusNetwork;
  walkNetwork: WalkNetwork;
  fares: FareService;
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
  const request = createPlanRequest(attempt, network.endpoints, network.walkNetwork);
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
