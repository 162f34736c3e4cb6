import { DAYTIME_TICKS_PER_SECOND, fromTicks, toTicks } from './traffic.ts';
import {
  NEVER,
  type FrequencyPattern,
  type Pattern,
  type ScheduledPattern,
  type ServiceTime,
} from './types.ts';

/**
 * A scheduled trip is its index in the pattern. A frequency trip is the tick at which it leaves
 * the first stop. In both cases a smaller trip is no later at any position.
 */
export type Trip = number;

function findScheduledTrip(pattern: ScheduledPattern, position: number, time: ServiceTime): Trip {
  const departureTimes = pattern.departureTimes[position]!;
  let low = 0;
  let high = departureTimes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (departureTimes[middle]! < time) low = middle + 1;
    else high = middle;
  }
  return low < departureTimes.length ? low : NEVER;
}

/** Returns the trip that leaves `position` at exactly `time`. */
export function getTripAt(pattern: FrequencyPattern, position: number, time: ServiceTime): Trip {
  return toTicks(time) - pattern.runTicks[position]!;
}

/** Returns how much later than at the first stop each headway period applies at `position`. */
function getPeriodDelaySeconds(pattern: FrequencyPattern, position: number): number {
  return Math.floor(pattern.runTicks[position]! / DAYTIME_TICKS_PER_SECOND);
}

/** The first and last buses keep their published times. Between them, the wait is half a headway. */
function findFrequencyTrip(pattern: FrequencyPattern, position: number, time: ServiceTime): Trip {
  const firstTime = pattern.firstTimes[position]!;
  const lastTime = pattern.lastTimes[position]!;
  if (time > lastTime) return NEVER;
  if (time <= firstTime) return getTripAt(pattern, position, firstTime);

  // The minimum over the remaining periods ensures that a later rider never gets an earlier bus.
  const delaySeconds = getPeriodDelaySeconds(pattern, position);
  let departureTime = lastTime;
  for (const { startTime, endTime, headwaySeconds } of pattern.periods) {
    if (time >= endTime + delaySeconds) continue;
    const waitStartTime = Math.max(time, startTime + delaySeconds);
    departureTime = Math.min(departureTime, waitStartTime + (headwaySeconds >> 1));
  }
  return getTripAt(pattern, position, departureTime);
}

/** Finds the first trip for a rider who is at `position` at `time`, or returns `NEVER`. */
export function findTrip(pattern: Pattern, position: number, time: ServiceTime): Trip {
  return pattern.mode === 'mrt'
    ? findScheduledTrip(pattern, position, time)
    : findFrequencyTrip(pattern, position, time);
}

export function getDepartureTime(pattern: Pattern, trip: Trip, position: number): ServiceTime {
  return pattern.mode === 'mrt'
    ? pattern.departureTimes[position]![trip]!
    : fromTicks(trip + pattern.runTicks[position]!);
}

/**
 * The last bus from a stop reaches the stops after it for as long as their last times ascend.
 * Where the times drop, the late trips have ended.
 */
export function listLastTrips(runTicks: Int32Array, lastTimes: Int32Array): Int32Array {
  let lastTrip = -NEVER;
  return lastTimes.map((lastTime, position) => {
    const trip = toTicks(lastTime) - runTicks[position]!;
    const runsThrough = lastTime >= (lastTimes[position - 1] ?? NEVER);
    lastTrip = runsThrough ? Math.max(lastTrip, trip) : trip;
    return lastTrip;
  });
}

/** Returns `NEVER` when `trip` ends before `position`. */
export function findArrivalTime(pattern: Pattern, trip: Trip, position: number): ServiceTime {
  if (pattern.mode === 'mrt') return pattern.arrivalTimes[position]![trip]!;
  if (trip > pattern.lastTrips[position]!) return NEVER;
  return Math.max(fromTicks(trip + pattern.runTicks[position]!), pattern.firstTimes[position]!);
}

/** Finds the headway at `position` at `time`, unless the service is not running regularly then. */
export function findHeadwaySeconds(
  pattern: Pattern,
  position: number,
  time: ServiceTime,
): number | undefined {
  if (pattern.mode === 'mrt') return undefined;
  if (time < pattern.firstTimes[position]! || time > pattern.lastTimes[position]!) return undefined;
  const originTime = time - getPeriodDelaySeconds(pattern, position);
  return pattern.periods.find(
    ({ startTime, endTime }) => startTime <= originTime && originTime < endTime,
  )?.headwaySeconds;
}

export function hasSurcharge(pattern: Pattern): boolean {
  return pattern.mode === 'bus' && pattern.hasSurcharge;
}
