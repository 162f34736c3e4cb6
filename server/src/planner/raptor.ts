import type { Timetable } from './timetable.ts';
import { fromTicks, toTicks } from './traffic.ts';
import { findArrivalTime, findTrip, getDepartureTime, hasSurcharge } from './trips.ts';
import {
  NEVER,
  type Endpoints,
  type Path,
  type Pattern,
  type Ride,
  type ServiceTime,
  type StopIndex,
  type Walk,
} from './types.ts';

/** Penalties are added to the clock. Without them, the search finds the exact earliest arrival. */
export interface SearchProfile {
  maxRideCount: number;
  transferPenaltySeconds: number;
  walkPenaltySecondsPerMeter: number;
  /** Restricts the search to one mode. */
  mode?: Pattern['mode'];
  avoidsSurcharge?: boolean;
  /** Lets the search omit paths that arrive well after the earliest one. */
  omitsSlowPaths?: boolean;
}

export interface SearchOptions extends SearchProfile {
  departureTime: ServiceTime;
  /** Paths that arrive later are not returned. */
  deadline?: ServiceTime;
}

export interface FoundPath<P extends Pattern> extends Path<P> {
  arrivalTime: ServiceTime;
}

interface RideLabel<P extends Pattern> extends Ride<P> {
  previous: RideLabel<P> | undefined;
}

/** Each bus arrival is rounded down to the second, so a path can beat its lower bound slightly. */
const ROUNDING_MARGIN_SECONDS = 10;

function listRides<P extends Pattern>(label: RideLabel<P> | undefined): Ride<P>[] {
  return label ? [...listRides(label.previous), label] : [];
}

/**
 * RAPTOR (Delling, Pajor and Werneck, 2012): round k finds the earliest arrivals with k rides.
 * Each stop has two times. Its ride time allows a walk; its ready time, which follows a walk,
 * only allows boarding. With a single time, an early walk would hide a ride that can walk on.
 */
export class RaptorSearch<P extends Pattern> {
  private readonly rideTimes: Int32Array;
  private readonly rideLabels: RideLabel<P>[];
  private readonly rideRounds: Int8Array;
  private readonly readyTimes: Int32Array;
  private readonly readyWalks: Walk[];
  private readonly readyLabels: (RideLabel<P> | undefined)[];
  /** The ready time of each stop that improved in the previous round, and `NEVER` for the rest. */
  private readonly boardingTimes: Int32Array;
  /** A rider who is at a stop at or after its limit cannot arrive before `arrivalLimit`. */
  private readonly timeLimits: Int32Array;
  /** Copied because `options` objects have many shapes, which makes reading them slow in V8. */
  private readonly walkPenaltySecondsPerMeter: number;
  private arrivalLimit: ServiceTime = NEVER;
  private rideStops: StopIndex[] = [];
  private readyStops: StopIndex[] = [];
  private round = 0;

  constructor(
    private readonly timetable: Timetable<P>,
    private readonly endpoints: Endpoints,
    private readonly remainingTicks: Int32Array,
    private readonly options: SearchOptions,
  ) {
    const { stopCount } = timetable;
    this.rideTimes = new Int32Array(stopCount).fill(NEVER);
    this.rideLabels = new Array<RideLabel<P>>(stopCount);
    this.rideRounds = new Int8Array(stopCount);
    this.readyTimes = this.rideTimes.slice();
    this.readyWalks = new Array<Walk>(stopCount);
    this.readyLabels = new Array<RideLabel<P>>(stopCount);
    this.boardingTimes = this.rideTimes.slice();
    this.timeLimits = this.rideTimes.slice();
    this.walkPenaltySecondsPerMeter = options.walkPenaltySecondsPerMeter;
    if (options.deadline !== undefined) this.setArrivalLimit(options.deadline + 1);
  }

  listPaths(): FoundPath<P>[] {
    const paths: FoundPath<P>[] = [];
    const egressStops = this.endpoints.egress.map(({ stop }) => stop);
    const finalPatternStarts = this.listFirstPositions(egressStops).map((position) =>
      position === NEVER ? NEVER : 0,
    );
    this.relaxAccessWalks();
    while (this.readyStops.length > 0) {
      this.round += 1;
      // The patterns that reach the destination go first, so that their result prunes the others.
      this.scanPatterns(finalPatternStarts);
      const path = this.findImprovedPath();
      if (path) {
        paths.push(path);
        this.setArrivalLimit(path.arrivalTime);
      }
      if (this.round === this.options.maxRideCount) break;
      this.scanPatterns(this.listFirstPositions(this.pruneReadyStops()));
      this.relaxTransfers();
    }
    return paths;
  }

  private setArrivalLimit(arrivalLimit: ServiceTime): void {
    const { timeLimits, remainingTicks } = this;
    const minEgressMeters = Math.min(...this.endpoints.egress.map(({ meters }) => meters));
    const certainPenaltySeconds = this.getPenaltySeconds(minEgressMeters);
    const limitTicks = toTicks(arrivalLimit - certainPenaltySeconds + ROUNDING_MARGIN_SECONDS);
    this.arrivalLimit = arrivalLimit;
    for (let stop = 0; stop < timeLimits.length; stop += 1) {
      timeLimits[stop] = fromTicks(limitTicks - remainingTicks[stop]!);
    }
  }

  private relaxAccessWalks(): void {
    for (const walk of this.endpoints.access) {
      const time = this.options.departureTime + walk.seconds + this.getPenaltySeconds(walk.meters);
      if (time < this.readyTimes[walk.stop]!) this.recordWalk(walk.stop, walk, time, undefined);
    }
  }

  /** Returns the ready stops from which a ride and a further transfer can still arrive in time. */
  private pruneReadyStops(): StopIndex[] {
    const { boardingTimes, timeLimits } = this;
    const { transferPenaltySeconds } = this.options;
    return this.readyStops.filter((stop) => {
      const isInTime = boardingTimes[stop]! + transferPenaltySeconds < timeLimits[stop]!;
      if (!isInTime) boardingTimes[stop] = NEVER;
      return isInTime;
    });
  }

  /** Returns, for each pattern, its first position at one of `stops`, or `NEVER`. */
  private listFirstPositions(stops: StopIndex[]): Int32Array {
    const { offsets, patternIndexes, positions } = this.timetable.calls;
    const firstPositions = new Int32Array(this.timetable.patterns.length).fill(NEVER);
    for (const stop of stops) {
      for (let call = offsets[stop]!; call < offsets[stop + 1]!; call += 1) {
        const index = patternIndexes[call]!;
        firstPositions[index] = Math.min(firstPositions[index]!, positions[call]!);
      }
    }
    return firstPositions;
  }

  private scanPatterns(startPositions: Int32Array): void {
    const { mode, avoidsSurcharge } = this.options;
    this.timetable.patterns.forEach((pattern, index) => {
      const startPosition = startPositions[index]!;
      if (startPosition === NEVER || (mode && pattern.mode !== mode)) return;
      if (avoidsSurcharge && hasSurcharge(pattern)) return;
      this.scanPattern(pattern, startPosition);
    });
  }

  private scanPattern(pattern: P, startPosition: number): void {
    const { boardingTimes, rideTimes, timeLimits } = this;
    const { stops } = pattern;
    let trip = NEVER;
    let boardPosition = startPosition;
    for (let position = startPosition; position < stops.length; position += 1) {
      const stop = stops[position]!;
      const readyTime = boardingTimes[stop]!;
      if (trip !== NEVER) {
        const time = findArrivalTime(pattern, trip, position);
        if (time >= timeLimits[stop]!) {
          if (getDepartureTime(pattern, trip, position) >= timeLimits[stop]!) trip = NEVER;
        } else if (time < rideTimes[stop]!) {
          this.recordRide(pattern, boardPosition, position, time);
        }
      }
      if (readyTime >= timeLimits[stop]!) continue;
      if (trip !== NEVER && readyTime > getDepartureTime(pattern, trip, position)) continue;

      // Of two stops that catch the same trip, the one reached sooner avoids a detour.
      const candidate = findTrip(pattern, position, readyTime);
      const isSooner = readyTime <= boardingTimes[stops[boardPosition]!]!;
      if (candidate < trip || (candidate === trip && isSooner)) {
        trip = candidate;
        boardPosition = position;
      }
    }
  }

  private recordRide(
    pattern: P,
    boardPosition: number,
    alightPosition: number,
    time: ServiceTime,
  ): void {
    const boardStop = pattern.stops[boardPosition]!;
    const stop = pattern.stops[alightPosition]!;
    const approach = this.readyWalks[boardStop]!;
    const previous = this.readyLabels[boardStop];
    this.rideTimes[stop] = time;
    this.rideLabels[stop] = { pattern, boardPosition, alightPosition, approach, previous };
    if (this.rideRounds[stop] !== this.round) this.rideStops.push(stop);
    this.rideRounds[stop] = this.round;
  }

  private findImprovedPath(): FoundPath<P> | undefined {
    let path: FoundPath<P> | undefined;
    for (const finalWalk of this.endpoints.egress) {
      const { stop, seconds, meters } = finalWalk;
      const arrivalTime = this.rideTimes[stop]! + seconds + this.getPenaltySeconds(meters);
      if (arrivalTime >= (path?.arrivalTime ?? this.arrivalLimit)) continue;
      path = { rides: listRides(this.rideLabels[finalWalk.stop]), finalWalk, arrivalTime };
    }
    return path;
  }

  private relaxTransfers(): void {
    const { offsets, footpaths, stops, seconds, meters } = this.timetable.transfers;
    const { rideTimes, readyTimes, timeLimits } = this;
    const { transferPenaltySeconds } = this.options;
    this.readyStops = [];
    this.boardingTimes.fill(NEVER);
    for (const rideStop of this.rideStops) {
      const startTime = rideTimes[rideStop]! + transferPenaltySeconds;
      if (startTime >= timeLimits[rideStop]!) continue;
      for (let index = offsets[rideStop]!; index < offsets[rideStop + 1]!; index += 1) {
        const stop = stops[index]!;
        const time = startTime + seconds[index]! + this.getPenaltySeconds(meters[index]!);
        if (time < readyTimes[stop]! && time < timeLimits[stop]!) {
          this.recordWalk(stop, footpaths[index]!, time, this.rideLabels[rideStop]);
        }
      }
    }
    this.rideStops = [];
  }

  private recordWalk(
    stop: StopIndex,
    walk: Walk,
    time: ServiceTime,
    label: RideLabel<P> | undefined,
  ): void {
    if (this.boardingTimes[stop] === NEVER) this.readyStops.push(stop);
    this.boardingTimes[stop] = time;
    this.readyTimes[stop] = time;
    this.readyWalks[stop] = walk;
    this.readyLabels[stop] = label;
  }

  private getPenaltySeconds(walkMeters: number): number {
    return Math.trunc(walkMeters * this.walkPenaltySecondsPerMeter);
  }
}
