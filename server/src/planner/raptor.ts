import type { Timetable } from './timetable.ts';
import { findArrivalTime, findTrip, getDepartureTime, NEVER } from './trips.ts';
import {
  NO_WALK,
  type Endpoints,
  type Path,
  type Pattern,
  type Ride,
  type ServiceTime,
  type StopIndex,
  type Walk,
} from './types.ts';

export interface SearchProfile {
  maxRideCount: number;
  /** Multiplies walking time. A value above 1 finds paths with less walking. */
  walkFactor: number;
  /** Restricts the search to one mode. */
  mode?: Pattern['mode'];
}

export interface SearchRequest extends Endpoints, SearchProfile {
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

function listRides<P extends Pattern>(label: RideLabel<P> | undefined): Ride<P>[] {
  if (!label) return [];
  const { previous, ...ride } = label;
  return [...listRides(previous), ride];
}

/**
 * RAPTOR (Delling, Pajor and Werneck, 2012): round k finds the earliest arrivals with k rides.
 * Each stop has two times. Its ride time allows a walk; its ready time, which may follow a walk,
 * only allows boarding. With a single time, an early walk would hide a ride that can walk on.
 */
class RaptorSearch<P extends Pattern> {
  private readonly rideTimes: Int32Array;
  private readonly rideLabels: (RideLabel<P> | undefined)[];
  private readonly rideRounds: Int8Array;
  private readonly readyTimes: Int32Array;
  private readonly readyWalks: Walk[];
  private readonly readyLabels: (RideLabel<P> | undefined)[];
  /** The round that boards at each stop: the one after its ready time last improved. */
  private readonly boardingRounds: Int8Array;
  private rideStops: StopIndex[] = [];
  private readyStops: StopIndex[] = [];
  private readonly walkFactor: number;
  private round = 0;
  /** Nothing at or after this time can improve the result. */
  private timeLimit: ServiceTime;

  constructor(
    private readonly timetable: Timetable<P>,
    private readonly request: SearchRequest,
  ) {
    const { stopCount } = timetable;
    this.rideTimes = new Int32Array(stopCount).fill(NEVER);
    this.rideLabels = new Array<RideLabel<P>>(stopCount);
    this.rideRounds = new Int8Array(stopCount);
    this.readyTimes = new Int32Array(stopCount).fill(NEVER);
    this.readyWalks = new Array<Walk>(stopCount);
    this.readyLabels = new Array<RideLabel<P>>(stopCount);
    this.boardingRounds = new Int8Array(stopCount);
    this.walkFactor = request.walkFactor;
    this.timeLimit = request.deadline === undefined ? NEVER : request.deadline + 1;
  }

  listPaths(): FoundPath<P>[] {
    const { access, departureTime, maxRideCount } = this.request;
    for (const footpath of access) {
      const time = departureTime + this.scaleWalkSeconds(footpath.seconds);
      if (this.improvesReadyTime(footpath.stop, time))
        this.recordWalk(footpath.stop, footpath, time);
    }

    const paths: FoundPath<P>[] = [];
    while (this.readyStops.length > 0) {
      this.round += 1;
      this.scanPatterns(this.collectStartPositions());
      const path = this.findImprovedPath();
      if (path) paths.push(path);
      if (this.round < maxRideCount) this.relaxTransfers();
    }
    return paths;
  }

  /** Returns, for each pattern, the first position whose stop improved in the previous round. */
  private collectStartPositions(): Int32Array {
    const { patterns, calls } = this.timetable;
    const startPositions = new Int32Array(patterns.length).fill(NEVER);
    for (const stop of this.readyStops) {
      for (let call = calls.offsets[stop]!; call < calls.offsets[stop + 1]!; call += 1) {
        const index = calls.patternIndexes[call]!;
        startPositions[index] = Math.min(startPositions[index]!, calls.positions[call]!);
      }
    }
    this.readyStops = [];
    return startPositions;
  }

  private scanPatterns(startPositions: Int32Array): void {
    const { mode } = this.request;
    this.timetable.patterns.forEach((pattern, index) => {
      const startPosition = startPositions[index]!;
      if (startPosition === NEVER || (mode && pattern.mode !== mode)) return;
      this.scanPattern(pattern, startPosition);
    });
  }

  private scanPattern(pattern: P, startPosition: number): void {
    const { readyTimes, rideTimes, boardingRounds, round, timeLimit } = this;
    const { stops } = pattern;
    let trip = NEVER;
    let boardPosition = startPosition;
    for (let position = startPosition; position < stops.length; position += 1) {
      const stop = stops[position]!;
      const time = trip === NEVER ? NEVER : findArrivalTime(pattern, trip, position);
      if (time < timeLimit && time < rideTimes[stop]!) {
        this.recordRide(pattern, boardPosition, position, time);
      }
      if (boardingRounds[stop] !== round) continue;
      if (trip !== NEVER && readyTimes[stop]! > getDepartureTime(pattern, trip, position)) continue;

      // Of two stops that catch the same trip, the one reached sooner avoids a detour.
      const candidate = findTrip(pattern, position, readyTimes[stop]!);
      const isSooner = readyTimes[stop]! <= readyTimes[stops[boardPosition]!]!;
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
    for (const finalWalk of this.request.egress) {
      const arrivalTime =
        this.rideTimes[finalWalk.stop]! + this.scaleWalkSeconds(finalWalk.seconds);
      if (arrivalTime >= this.timeLimit) continue;
      this.timeLimit = arrivalTime;
      path = { rides: listRides(this.rideLabels[finalWalk.stop]), finalWalk, arrivalTime };
    }
    return path;
  }

  private relaxTransfers(): void {
    const { offsets, footpaths, stops, seconds } = this.timetable.transfers;
    for (const rideStop of this.rideStops) {
      const rideTime = this.rideTimes[rideStop]!;
      if (rideTime >= this.timeLimit) continue;
      const label = this.rideLabels[rideStop];
      if (this.improvesReadyTime(rideStop, rideTime))
        this.recordWalk(rideStop, NO_WALK, rideTime, label);
      for (let index = offsets[rideStop]!; index < offsets[rideStop + 1]!; index += 1) {
        const stop = stops[index]!;
        const time = rideTime + this.scaleWalkSeconds(seconds[index]!);
        if (this.improvesReadyTime(stop, time))
          this.recordWalk(stop, footpaths[index]!, time, label);
      }
    }
    this.rideStops = [];
  }

  private improvesReadyTime(stop: StopIndex, time: ServiceTime): boolean {
    return time < this.readyTimes[stop]! && time < this.timeLimit;
  }

  private recordWalk(stop: StopIndex, walk: Walk, time: ServiceTime, label?: RideLabel<P>): void {
    this.readyTimes[stop] = time;
    this.readyWalks[stop] = walk;
    this.readyLabels[stop] = label;
    if (this.boardingRounds[stop] !== this.round + 1) this.readyStops.push(stop);
    this.boardingRounds[stop] = this.round + 1;
  }

  private scaleWalkSeconds(seconds: number): number {
    return Math.trunc(seconds * this.walkFactor);
  }
}

/**
 * Lists, in order of ride count, each path that arrives earlier than all paths with fewer rides.
 * The last one has the earliest arrival. A path has at least one ride and no two walks in a row.
 */
export function searchPaths<P extends Pattern>(
  timetable: Timetable<P>,
  request: SearchRequest,
): FoundPath<P>[] {
  return new RaptorSearch(timetable, request).listPaths();
}
