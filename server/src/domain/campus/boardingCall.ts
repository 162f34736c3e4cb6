import { getDistanceMeters } from '../../lib/geo.ts';
import type { ShuttleService } from '../../schemas/campus.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { ShuttleCall } from './types.ts';

/** Riding past one stop takes about as long as walking this far. */
const STOP_COST_METERS = 100;
const MAX_DESTINATION_WALK_METERS = 300;
/** Favors the route that calls at the named destination over one that passes near it. */
const DESTINATION_WALK_WEIGHT = 2;
/** Waiting one minute takes as long as walking this far. */
const WAIT_MINUTE_COST_METERS = 80;
/** The longest known headway stands in for an unknown one. */
const UNKNOWN_HEADWAY_MINUTES = 40;
/** Ranks a route that is outside its hours after every route that is running. */
const OUT_OF_HOURS_WAIT_MINUTES = 120;

interface BoardingRequest {
  origin: Coordinates;
  maxWalkMeters: number;
  destination?: Coordinates;
  describeCall: (call: ShuttleCall) => ShuttleService;
}

function getMeanWaitMinutes({ firstBus, status, headwayMin }: ShuttleService): number {
  if (firstBus === null) return Infinity;
  if (status !== 'operating') return OUT_OF_HOURS_WAIT_MINUTES;
  return (headwayMin ?? UNKNOWN_HEADWAY_MINUTES) / 2;
}

/** Returns the cost of the wait, the ride and the last walk, or Infinity for a useless call. */
function getOnwardCostMeters(
  call: ShuttleCall,
  { destination, describeCall }: BoardingRequest,
): number {
  if (!destination) return 0;
  const costs = call.laterStops.map((stop, index) => {
    const walkMeters = getDistanceMeters(stop, destination);
    if (walkMeters > MAX_DESTINATION_WALK_METERS) return Infinity;
    return index * STOP_COST_METERS + walkMeters * DESTINATION_WALK_WEIGHT;
  });
  return Math.min(...costs) + getMeanWaitMinutes(describeCall(call)) * WAIT_MINUTE_COST_METERS;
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
