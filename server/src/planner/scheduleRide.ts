import { sumBy } from '../lib/aggregates.ts';
import type { Timetable } from './timetable.ts';
import {
  findArrivalTime,
  findHeadwaySeconds,
  findTrip,
  getDepartureTime,
  getTripAt,
  hasSurcharge,
  type Trip,
} from './trips.ts';
import {
  MINUTE_SECONDS,
  NEVER,
  type Pattern,
  type Ride,
  type Segment,
  type ServiceTime,
  type TimedRide,
  type TimedSegment,
} from './types.ts';

/** A service that is slower than the best by more than both limits is not worth boarding. */
const MAX_SHARED_DELAY_SECONDS = 180;
const MAX_SHARED_DELAY_RATIO = 0.15;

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

/** A bus ride takes at least a minute, but ends no later than the published last bus. */
function scheduleTrip<P extends Pattern>(
  { pattern, boardPosition, alightPosition }: Segment<P>,
  trip: Trip,
): TimedSegment<P> {
  const departureTime = getDepartureTime(pattern, trip, boardPosition);
  const time = findArrivalTime(pattern, trip, alightPosition);
  const arrivalTime =
    pattern.mode === 'bus'
      ? Math.min(Math.max(time, departureTime + MINUTE_SECONDS), pattern.lastTimes[alightPosition]!)
      : time;
  return { pattern, boardPosition, alightPosition, departureTime, arrivalTime };
}

function scheduleSegment<P extends Pattern>(
  segment: Segment<P>,
  readyTime: ServiceTime,
): TimedSegment<P> | undefined {
  const { pattern, boardPosition, alightPosition } = segment;
  const trip = findTrip(pattern, boardPosition, readyTime);
  const isServed = trip !== NEVER && findArrivalTime(pattern, trip, alightPosition) !== NEVER;
  return isServed ? scheduleTrip(segment, trip) : undefined;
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
function combineHeadways(headways: number[]): { headwaySeconds: number; waitSeconds: number } {
  const totalFrequency = sumBy(headways, (headwaySeconds) => 1 / headwaySeconds);
  const waitSeconds = Math.round(1 / (totalFrequency + 1 / Math.min(...headways)));
  return { headwaySeconds: Math.round(1 / totalFrequency), waitSeconds };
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

  const timedRide = { approach: ride.approach, readyTime, sharedSegments: [best], ...best };
  const services = listSharedServices(segments, best, readyTime);
  if (best.pattern.mode === 'mrt' || services[0]?.pattern !== best.pattern) return timedRide;

  const { headwaySeconds, waitSeconds } = combineHeadways(
    services.map((service) => service.headwaySeconds),
  );
  const departureTime = Math.min(best.departureTime, readyTime + waitSeconds);
  const trip = getTripAt(best.pattern, best.boardPosition, departureTime);
  return { headwaySeconds, ...timedRide, ...scheduleTrip(best, trip), sharedSegments: services };
}
