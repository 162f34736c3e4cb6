import { groupBy } from '../../lib/collections.ts';
import { MINUTE_SECONDS } from '../../planner/types.ts';
import type { RailLine } from '../../schemas/common.ts';
import type { TripGroup } from '../rail/timetable.ts';

/** Where a rider can go without leaving one train. */
export interface TrainRun {
  line: RailLine;
  /** The station codes of each timetable trip in the run. Consecutive trips share a station. */
  tripCodes: string[][];
  arrivalTimes: number[];
  departureTimes: number[];
}

interface Trip extends Omit<TrainRun, 'tripCodes'> {
  codes: string[];
  startTime: number;
  endTime: number;
}

/** The longest stop between two trips that one train makes in succession. */
const MAX_LAYOVER_SECONDS = 15 * MINUTE_SECONDS;

function listTrips(group: TripGroup): Trip[] {
  const { line, codes, arrivalOffsets, departureOffsets } = group;
  const startOffset = Math.min(...departureOffsets);
  const endOffset = Math.max(...arrivalOffsets);
  return group.startSeconds.map((start) => ({
    line,
    codes,
    arrivalTimes: arrivalOffsets.map((offset) => start + offset),
    departureTimes: departureOffsets.map((offset) => start + offset),
    startTime: start + startOffset,
    endTime: start + endOffset,
  }));
}

function isContinuation(trip: Trip, next: Trip): boolean {
  const layoverSeconds = next.startTime - trip.endTime;
  if (layoverSeconds < 0 || layoverSeconds > MAX_LAYOVER_SECONDS) return false;
  const isReversal = next.codes[1] === trip.codes.at(-2);
  return next.codes[0] === trip.codes.at(-1) && !isReversal;
}

function toRun({ line, codes, arrivalTimes, departureTimes }: Trip, next?: Trip): TrainRun {
  if (!next) return { line, tripCodes: [codes], arrivalTimes, departureTimes };
  return {
    line,
    tripCodes: [codes, next.codes],
    arrivalTimes: [...arrivalTimes, ...next.arrivalTimes.slice(1)],
    departureTimes: [...departureTimes.slice(0, -1), ...next.departureTimes],
  };
}

function isLoop({ codes }: Trip): boolean {
  return codes[0] === codes.at(-1);
}

/** A train of these lines keeps to one loop, although two loops share its terminus. */
const LOOP_LINES: RailLine[] = ['SKLRT', 'PGLRT'];

function findNextTrip(trip: Trip, lineTrips: Trip[]): Trip | undefined {
  if (trip.line === 'CCL') {
    return lineTrips.find((next) => isContinuation(trip, next) && (isLoop(trip) || isLoop(next)));
  }
  if (!LOOP_LINES.includes(trip.line)) return undefined;
  return lineTrips.find((next) => isContinuation(trip, next) && next.codes[1] === trip.codes[1]);
}

/**
 * Lists one run for each trip, by start time. The timetable cuts the Circle Line and the LRT loops
 * into laps, so a lap is joined to the trips around it: staying aboard is not a transfer.
 */
export function listTrainRuns(tripGroups: readonly TripGroup[]): TrainRun[] {
  const trips = tripGroups
    .flatMap(listTrips)
    .sort((left, right) => left.startTime - right.startTime);
  const tripsByLine = groupBy(trips, ({ line }) => line);
  return trips.map((trip) => toRun(trip, findNextTrip(trip, tripsByLine.get(trip.line) ?? [])));
}
