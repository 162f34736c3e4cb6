import { restrictTimetable } from '../../planner/timetable.ts';
import type { Route } from '../../schemas/journey.ts';
import { getStationName } from '../rail/stations.ts';
import type { DisruptedSegment } from '../rail/status/trainStatusService.ts';
import type { TransitJourney, TransitPattern, TransitTimetable } from './timetables.ts';
import type { TrainPattern } from './trainPatterns.ts';

/** No journey may ride between two consecutive stations of a closure. */
type Closure = DisruptedSegment;

export interface ClosureReport {
  closures: Closure[];
  /** A journey that departs at or after this time ignores `closures`. */
  expiryTime: Date;
}

/** Lists the positions in `codes` that a train reaches by a hop within `closure`. */
function listClosedPositions(codes: readonly string[], closure: Closure): number[] {
  const closedFlags = codes.map((code) => closure.codes.includes(code));
  return closedFlags.flatMap((isClosed, position) =>
    isClosed && closedFlags[position - 1] ? position : [],
  );
}

/** Cuts `pattern` into the parts on either side of `closure`, which keep their times. */
function splitPattern(pattern: TrainPattern, closure: Closure): TrainPattern[] {
  const startPositions = [0, ...listClosedPositions(pattern.codes, closure)];
  if (startPositions.length === 1) return [pattern];
  return startPositions.flatMap((start, index) => {
    const end = startPositions[index + 1] ?? pattern.codes.length;
    if (end - start < 2) return [];
    return {
      ...pattern,
      codes: pattern.codes.slice(start, end),
      headings: pattern.headings.slice(start, end),
      stops: pattern.stops.slice(start, end),
      arrivalTimes: pattern.arrivalTimes.slice(start, end),
      departureTimes: pattern.departureTimes.slice(start, end),
    };
  });
}

export function applyClosures(timetable: TransitTimetable, closures: Closure[]): TransitTimetable {
  let { patterns } = timetable;
  for (const closure of closures) {
    patterns = patterns.flatMap<TransitPattern>((pattern) =>
      pattern.mode === 'mrt' ? splitPattern(pattern, closure) : pattern,
    );
  }
  return restrictTimetable(timetable, patterns);
}

/** Describes the first of `closures` that any of `journeys` passes through. */
export function findDisruption(
  journeys: TransitJourney[],
  closures: Closure[],
): Route['disruption'] {
  const riddenCodes = journeys
    .flatMap(({ rides }) => rides)
    .map(({ pattern, boardPosition, alightPosition }) =>
      pattern.mode === 'mrt' ? pattern.codes.slice(boardPosition, alightPosition + 1) : [],
    );
  const closure = closures.find((candidate) =>
    riddenCodes.some((codes) => listClosedPositions(codes, candidate).length > 0),
  );
  if (!closure) return undefined;
  const [from, ...laterStations] = closure.codes.map(getStationName);
  const to = laterStations.at(-1);
  return from && to && { line: closure.line, from, to };
}
