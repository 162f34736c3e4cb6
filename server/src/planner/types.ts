import type { Coordinates } from '../schemas/common.ts';

/** Seconds after the midnight that starts the service day: 00:40 is 88,800. */
export type ServiceTime = number;

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;

/** Later than every time and trip, and an unboxed integer in V8 even when converted to ticks. */
export const NEVER = 1 << 26;

/** An index into the stops of a timetable. A stop is a bus stop or one line's platform. */
export type StopIndex = number;

interface StopSequence {
  /** The bus service number or the rail line. */
  line: string;
  /** By position. A stop can occur at several positions. */
  stops: Int32Array;
}

/** Trips that call at the same stops and never overtake each other. */
export interface ScheduledPattern extends StopSequence {
  mode: 'mrt';
  /** By position, then by trip in ascending order. */
  arrivalTimes: Int32Array[];
  departureTimes: Int32Array[];
}

/** The headway of the trips that leave the first stop in [`startTime`, `endTime`). */
export interface HeadwayPeriod {
  startTime: ServiceTime;
  endTime: ServiceTime;
  headwaySeconds: number;
}

/** A service with headways in place of a timetable. The arrays are indexed by position. */
export interface FrequencyPattern extends StopSequence {
  mode: 'bus';
  /** The run time from the first stop, in `TrafficTicks`. */
  runTicks: Int32Array;
  firstTimes: Int32Array;
  lastTimes: Int32Array;
  /** The last trip that sets down at each position. See `listLastTrips`. */
  lastTrips: Int32Array;
  periods: HeadwayPeriod[];
  hasSurcharge: boolean;
}

export type Pattern = ScheduledPattern | FrequencyPattern;

export interface WalkExit extends Coordinates {
  name: string;
  station: Coordinates;
}

export interface Walk {
  seconds: number;
  meters: number;
  /** The station exit that the walk passes through. The planner only hands it back. */
  exit?: WalkExit;
}

export const NO_WALK: Walk = { seconds: 0, meters: 0 };

/** A walk to or from `stop`. */
export interface Footpath extends Walk {
  stop: StopIndex;
}

/** The footpaths from the origin and to the destination. */
export interface Endpoints {
  access: Footpath[];
  egress: Footpath[];
}

export interface Segment<P extends Pattern> {
  pattern: P;
  boardPosition: number;
  alightPosition: number;
}

export interface Ride<P extends Pattern> extends Segment<P> {
  /** The walk to the boarding stop. It has no length when the rider is already there. */
  approach: Walk;
}

/** A sequence of rides with no times. A path without rides is a walk. */
export interface Path<P extends Pattern> {
  rides: Ride<P>[];
  finalWalk: Walk;
}

export interface TimedSegment<P extends Pattern> extends Segment<P> {
  departureTime: ServiceTime;
  arrivalTime: ServiceTime;
}

export interface TimedRide<P extends Pattern> extends Ride<P>, TimedSegment<P> {
  /** When the rider reaches the boarding stop. */
  readyTime: ServiceTime;
  /** Every service that the rider may take for this ride, its own included. */
  sharedSegments: Segment<P>[];
  /** Of all the shared services together. Absent for a train and outside regular service. */
  headwaySeconds?: number;
}

export interface Journey<P extends Pattern> extends Path<P> {
  rides: TimedRide<P>[];
  departureTime: ServiceTime;
  arrivalTime: ServiceTime;
}

/** `departAt` weighs time against comfort. `earliestArrival` is for a rider who is already late. */
interface DepartureTiming {
  kind: 'departAt' | 'earliestArrival';
  earliestTime: ServiceTime;
}

/** For the last connection of the night, `deadline` is the end of the service day. */
export interface DeadlineTiming {
  kind: 'arriveBy' | 'last';
  earliestTime: ServiceTime;
  deadline: ServiceTime;
}

export type Timing = DepartureTiming | DeadlineTiming;

export function hasDeadline(timing: Timing): timing is DeadlineTiming {
  return timing.kind === 'arriveBy' || timing.kind === 'last';
}
