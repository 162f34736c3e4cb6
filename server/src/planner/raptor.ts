import type { StopLabels } from './stopLabels.ts';
import type { Timetable } from './timetable.ts';
import { getMaxTicksPerSecond } from './traffic.ts';
import { findArrivalTime, findTrip, getDepartureTime, hasSurcharge } from './trips.ts';
import {
  NEVER,
  type Endpoints,
  type Path,
  type Pattern,
  type Ride,
  type ServiceTime,
  type StopIndex,
} from './types.ts';

/** Penalties are added to the clock. Without them, the search finds the exact earliest arrival. */
export interface SearchProfile {
  /** At most `MAX_RIDE_COUNT`. */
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
  /** Paths that arrive later, with their penalties, are not returned. */
  deadline?: ServiceTime;
}

export interface FoundPath<P extends Pattern> extends Path<P> {
  arrivalTime: ServiceTime;
}

/** Each bus arrival is rounded down to the second, so a path can beat its lower bound slightly. */
const ROUNDING_MARGIN_SECONDS = 10;

/** RAPTOR (Delling, Pajor and Werneck, 2012): round k finds the earliest arrivals with k rides. */
export class RaptorSearch<P extends Pattern> {
  private readonly labels: StopLabels;
  /** Copied because `options` objects have many shapes, which makes reading them slow in V8. */
  private readonly walkPenaltySecondsPerMeter: number;
  /** Only a path that arrives before this time is an improvement. */
  private arrivalLimit: ServiceTime = NEVER;
  /** `arrivalLimit` without the penalty that every final walk incurs. */
  private pruningLimit: ServiceTime = NEVER;
  private maxTicksPerSecond = 0;

  constructor(
    private readonly timetable: Timetable<P>,
    private readonly endpoints: Endpoints,
    private readonly remainingTicks: Int32Array,
    private readonly options: SearchOptions,
  ) {
    this.labels = timetable.labels;
    this.walkPenaltySecondsPerMeter = options.walkPenaltySecondsPerMeter;
    this.setArrivalLimit(options.deadline === undefined ? NEVER : options.deadline + 1);
  }

  listPaths(): FoundPath<P>[] {
    const { labels } = this;
    const { maxRideCount, transferPenaltySeconds } = this.options;
    const { finalIndexes, otherIndexes } = this.partitionPatterns();
    const paths: FoundPath<P>[] = [];
    labels.startSearch();
    this.relaxAccessWalks();
    while (finalIndexes.length > 0 && labels.readyStops.length > 0) {
      labels.startRound();
      // The patterns that reach the destination go first, so that their result prunes the others.
      this.scanPatterns(finalIndexes, 0);
      const path = this.findImprovedPath();
      if (path) {
        paths.push(path);
        this.setArrivalLimit(path.arrivalTime);
      }
      if (labels.round === maxRideCount) break;
      this.scanPatterns(otherIndexes, transferPenaltySeconds);
      this.relaxTransfers();
    }
    return paths;
  }

  /** Splits the permitted patterns into those that call at an egress stop, and the others. */
  private partitionPatterns(): { finalIndexes: number[]; otherIndexes: number[] } {
    const { mode, avoidsSurcharge } = this.options;
    const egressPositions = this.listFirstPositions(this.endpoints.egress.map(({ stop }) => stop));
    const finalIndexes: number[] = [];
    const otherIndexes: number[] = [];
    this.timetable.patterns.forEach((pattern, index) => {
      if ((mode && pattern.mode !== mode) || (avoidsSurcharge && hasSurcharge(pattern))) return;
      if (egressPositions[index] === NEVER) otherIndexes.push(index);
      else finalIndexes.push(index);
    });
    return { finalIndexes, otherIndexes };
  }

  private setArrivalLimit(arrivalLimit: ServiceTime): void {
    const minEgressMeters = Math.min(...this.endpoints.egress.map(({ meters }) => meters));
    this.arrivalLimit = arrivalLimit;
    this.pruningLimit =
      arrivalLimit - this.getPenaltySeconds(minEgressMeters) + ROUNDING_MARGIN_SECONDS;
    this.maxTicksPerSecond = getMaxTicksPerSecond(this.options.departureTime, this.pruningLimit);
  }

  /** False when a rider who is at `stop` at `time` cannot arrive before `arrivalLimit`. */
  private isInTime(stop: StopIndex, time: ServiceTime): boolean {
    if (time >= this.arrivalLimit) return false;
    return (this.pruningLimit - time) * this.maxTicksPerSecond > this.remainingTicks[stop]!;
  }

  private relaxAccessWalks(): void {
    const { labels } = this;
    const { departureTime } = this.options;
    this.endpoints.access.forEach(({ stop, seconds, meters }, walkIndex) => {
      const time = departureTime + seconds + this.getPenaltySeconds(meters);
      if (time >= labels.readyTimes[stop]!) return;
      labels.recordWalk(stop, time, { fromStop: stop, walkIndex });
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

  /** `penaltySeconds` is the least penalty that follows a ride on any of these patterns. */
  private scanPatterns(patternIndexes: number[], penaltySeconds: number): void {
    const { readyStops, boardingTimes } = this.labels;
    const startPositions = this.listFirstPositions(
      readyStops.filter((stop) => this.isInTime(stop, boardingTimes[stop]! + penaltySeconds)),
    );
    for (const patternIndex of patternIndexes) {
      const startPosition = startPositions[patternIndex]!;
      if (startPosition !== NEVER) this.scanPattern(patternIndex, startPosition, penaltySeconds);
    }
  }

  private scanPattern(patternIndex: number, startPosition: number, penaltySeconds: number): void {
    const { labels } = this;
    const { boardingTimes, rideTimes } = labels;
    const pattern = this.timetable.patterns[patternIndex]!;
    const { stops } = pattern;
    let trip = NEVER;
    let boardPosition = startPosition;
    for (let position = startPosition; position < stops.length; position += 1) {
      const stop = stops[position]!;
      if (trip !== NEVER) {
        const time = findArrivalTime(pattern, trip, position);
        if (!this.isInTime(stop, time + penaltySeconds)) {
          // A bus can pass a stop outside its hours there, and still serve the stops after it.
          const passingTime = getDepartureTime(pattern, trip, position);
          if (!this.isInTime(stop, passingTime + penaltySeconds)) trip = NEVER;
        } else if (time < rideTimes[stop]!) {
          labels.recordRide(stop, time, { patternIndex, boardPosition, alightPosition: position });
        }
      }
      const readyTime = boardingTimes[stop]!;
      if (!this.isInTime(stop, readyTime + penaltySeconds)) continue;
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

  private findImprovedPath(): FoundPath<P> | undefined {
    const { rideTimes, round } = this.labels;
    let path: FoundPath<P> | undefined;
    for (const finalWalk of this.endpoints.egress) {
      const { stop, seconds, meters } = finalWalk;
      const arrivalTime = rideTimes[stop]! + seconds + this.getPenaltySeconds(meters);
      if (arrivalTime >= (path?.arrivalTime ?? this.arrivalLimit)) continue;
      path = { rides: this.listRides(round, stop), finalWalk, arrivalTime };
    }
    return path;
  }

  /** Follows the labels back from the ride that reached `stop` in `round`. */
  private listRides(round: number, stop: StopIndex): Ride<P>[] {
    if (round === 0) return [];
    const { patternIndex, boardPosition, alightPosition } = this.labels.getRide(round, stop);
    const pattern = this.timetable.patterns[patternIndex]!;
    const { fromStop, walkIndex } = this.labels.getWalk(round - 1, pattern.stops[boardPosition]!);
    const walks = round === 1 ? this.endpoints.access : this.timetable.transfers.footpaths;
    const ride = { pattern, boardPosition, alightPosition, approach: walks[walkIndex]! };
    return [...this.listRides(round - 1, fromStop), ride];
  }

  private relaxTransfers(): void {
    const { labels } = this;
    const { offsets, stops, seconds, meters } = this.timetable.transfers;
    const { transferPenaltySeconds } = this.options;
    labels.clearReadyStops();
    for (const fromStop of labels.rideStops) {
      const startTime = labels.rideTimes[fromStop]! + transferPenaltySeconds;
      if (!this.isInTime(fromStop, startTime)) continue;
      for (let walkIndex = offsets[fromStop]!; walkIndex < offsets[fromStop + 1]!; walkIndex += 1) {
        const stop = stops[walkIndex]!;
        const time = startTime + seconds[walkIndex]! + this.getPenaltySeconds(meters[walkIndex]!);
        if (time < labels.readyTimes[stop]! && this.isInTime(stop, time)) {
          labels.recordWalk(stop, time, { fromStop, walkIndex });
        }
      }
    }
  }

  private getPenaltySeconds(walkMeters: number): number {
    return Math.trunc(walkMeters * this.walkPenaltySecondsPerMeter);
  }
}
