import type { Timetable } from './timetable.ts';
import {
  findArrivalTime,
  findHeadwaySeconds,
  findTrip,
  getDepartureTime,
  getTripAt,
  NEVER,
} from './trips.ts';
import type { Pattern, Ride, Segment, ServiceTime, TimedRide, TimedSegment } from './types.ts';

/** A service that is slower than the best by more than both limits is not worth boarding. */
const MAX_SHARED_DELAY_SECONDS = 180;
const MAX_SHARED_DELAY_RATIO = 0.15;

export function hasSurcharge(pattern: Pattern): boolean {
  return pattern.mode === 'bus' && pattern.hasSurcharge;
}

/** Lists every segment that links the stops of `ride` for the same fare, `ride` included. */
function listParallelSegments<P extends Pattern>(
  { patterns, calls }: Timetable<P>,
  ride: Segment<P>,
): Segment<P>[] {
  const boardStop = ride.pattern.stops[ride.boardPosition]!;
  const alightStop = ride.pattern.stops[ride.alightPosition]!;
  const segments: Segment<P>[] = [];
  for (let call = calls.offsets[boardStop]!; call < calls.offsets[boardStop + 1]!; call += 1) {
    const pattern = patterns[calls.patternIndexes[call]!]!;
    const boardPosition = calls.positions[call]!;
    const alightPosition = pattern.stops.indexOf(alightStop, boardPosition + 1);
    if (alightPosition === -1 || hasSurcharge(pattern) !== hasSurcharge(ride.pattern)) continue;
    segments.push({ pattern, boardPosition, alightPosition });
  }
  return segments;
}

function scheduleSegment<P extends Pattern>(
  { pattern, boardPosition, alightPosition }: Segment<P>,
  readyTime: ServiceTime,
): TimedSegment<P> | undefined {
  const trip = findTrip(pattern, boardPosition, readyTime);
  if (trip === NEVER) return undefined;
  const arrivalTime = findArrivalTime(pattern, trip, alightPosition);
  if (arrivalTime === NEVER) return undefined;
  const departureTime = getDepartureTime(pattern, trip, boardPosition);
  return { pattern, boardPosition, alightPosition, departureTime, arrivalTime };
}

export function getRideSeconds({ departureTime, arrivalTime }: TimedSegment<Pattern>): number {
  return arrivalTime - departureTime;
}

/** Lists the buses that run throughout the wait for `best` and are about as quick. */
function listSharedServices<P extends Pattern>(
  segments: TimedSegment<P>[],
  best: TimedSegment<P>,
  readyTime: ServiceTime,
): (Segment<P> & { headwaySeconds: number })[] {
  const bestSeconds = getRideSeconds(best);
  const maxDelaySeconds = Math.max(MAX_SHARED_DELAY_SECONDS, bestSeconds * MAX_SHARED_DELAY_RATIO);
  return segments
    .filter((segment) => getRideSeconds(segment) <= bestSeconds + maxDelaySeconds)
    .flatMap(({ pattern, boardPosition, alightPosition }) => {
      const headwaySeconds = findHeadwaySeconds(pattern, boardPosition, readyTime);
      const laterHeadwaySeconds = findHeadwaySeconds(pattern, boardPosition, best.departureTime);
      if (!headwaySeconds || !laterHeadwaySeconds) return [];
      return { pattern, boardPosition, alightPosition, headwaySeconds };
    });
}

/** The expected wait for the first of n uncoordinated services with headway h is h / (n + 1). */
function getSharedWaitSeconds(headwaysSeconds: number[]): number {
  const frequencies = headwaysSeconds.map((headwaySeconds) => 1 / headwaySeconds);
  const totalFrequency = frequencies.reduce((sum, frequency) => sum + frequency);
  return Math.round(1 / (totalFrequency + Math.max(...frequencies)));
}

/** Times `ride` on the vehicle that arrives first, or returns `undefined` when none is left. */
export function scheduleRide<P extends Pattern>(
  timetable: Timetable<P>,
  ride: Ride<P>,
  readyTime: ServiceTime,
): TimedRide<P> | undefined {
  const segments = listParallelSegments(timetable, ride)
    .map((segment) => scheduleSegment(segment, readyTime))
    .filter((segment) => segment !== undefined)
    .sort(
      (left, right) =>
        left.arrivalTime - right.arrivalTime || right.departureTime - left.departureTime,
    );
  const [best] = segments;
  if (!best) return undefined;

  const timedRide = { ...best, approach: ride.approach, readyTime, sharedSegments: [best] };
  const services = listSharedServices(segments, best, readyTime);
  if (best.pattern.mode === 'mrt' || services[0]?.pattern !== best.pattern) return timedRide;

  const waitSeconds = getSharedWaitSeconds(services.map(({ headwaySeconds }) => headwaySeconds));
  const departureTime = Math.min(best.departureTime, readyTime + waitSeconds);
  const trip = getTripAt(best.pattern, best.boardPosition, departureTime);
  return {
    ...timedRide,
    departureTime,
    arrivalTime: findArrivalTime(best.pattern, trip, best.alightPosition),
    sharedSegments: services,
  };
}
