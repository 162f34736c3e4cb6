import { getDistanceMeters } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';
import type { ShuttleCall } from './types.ts';

/** Riding past one stop takes about as long as walking this far. */
const STOP_COST_METERS = 100;
const MAX_DESTINATION_WALK_METERS = 300;
/** Favors the route that calls at the named destination over one that passes near it. */
const DESTINATION_WALK_WEIGHT = 2;

interface BoardingRequest {
  origin: Coordinates;
  maxWalkMeters: number;
  destination?: Coordinates;
  dayType: DayType;
}

/** Returns the cost of the ride and the walk after it, or Infinity when the call is of no use. */
function getOnwardCostMeters(
  { route, laterStops }: ShuttleCall,
  { destination, dayType }: BoardingRequest,
): number {
  if (!destination) return 0;
  if (!route.timetables[dayType]) return Infinity;
  const costs = laterStops.map((stop, index) => {
    const walkMeters = getDistanceMeters(stop, destination);
    if (walkMeters > MAX_DESTINATION_WALK_METERS) return Infinity;
    return index * STOP_COST_METERS + walkMeters * DESTINATION_WALK_WEIGHT;
  });
  return Math.min(...costs);
}

/** Finds the nearest of `calls`, or with a destination, the one that gets there soonest. */
export function findBoardingCall(
  calls: readonly ShuttleCall[],
  request: BoardingRequest,
): ShuttleCall | undefined {
  let bestCall: ShuttleCall | undefined;
  let bestCostMeters = Infinity;
  for (const call of calls) {
    const walkMeters = getDistanceMeters(request.origin, call.stop);
    if (walkMeters > request.maxWalkMeters) continue;
    const costMeters = walkMeters + getOnwardCostMeters(call, request);
    if (costMeters < bestCostMeters) [bestCall, bestCostMeters] = [call, costMeters];
  }
  return bestCall;
}
