import { groupBy } from '../../lib/collections.ts';
import type { ScheduledPattern } from '../../planner/types.ts';
import type { RailLine } from '../../schemas/common.ts';
import type { TrainHeading } from '../../schemas/station.ts';
import { getHeading } from '../rail/headings.ts';
import type { TripGroup } from '../rail/timetable.ts';
import type { StopTable } from './stopTable.ts';
import { listTrainRuns, type TrainRun } from './trainRuns.ts';

export interface TrainPattern extends ScheduledPattern {
  line: RailLine;
  codes: string[];
  /** The heading on leaving each position. */
  headings: TrainHeading[];
}

type Runs = [TrainRun, ...TrainRun[]];

function isNeverEarlier(times: number[], previousTimes: number[]): boolean {
  return times.every((time, position) => time >= (previousTimes[position] ?? time));
}

/** The planner assumes that a later trip of a pattern is later at every stop. */
function separateOvertakingRuns(runs: Runs): Runs[] {
  const groups: { runs: Runs; last: TrainRun }[] = [];
  for (const run of runs) {
    const group = groups.find(
      ({ last }) =>
        isNeverEarlier(run.arrivalTimes, last.arrivalTimes) &&
        isNeverEarlier(run.departureTimes, last.departureTimes),
    );
    if (group) {
      group.runs.push(run);
      group.last = run;
    } else {
      groups.push({ runs: [run], last: run });
    }
  }
  return groups.map((group) => group.runs);
}

function toPattern(runs: Runs, stopTable: StopTable): TrainPattern {
  const [{ line, tripCodes }] = runs;
  const codes = tripCodes.flatMap((codesOfTrip, index) => codesOfTrip.slice(index === 0 ? 0 : 1));
  const listTimes = (key: 'arrivalTimes' | 'departureTimes'): Int32Array[] =>
    codes.map((_, position) => new Int32Array(runs.map((run) => run[key][position] ?? 0)));
  return {
    mode: 'mrt',
    line,
    codes,
    headings: tripCodes.flatMap((codesOfTrip) =>
      codesOfTrip.slice(0, -1).map((_, callIndex) => getHeading(codesOfTrip, callIndex)),
    ),
    stops: Int32Array.from(codes, (code) => stopTable.getIndex(code)),
    arrivalTimes: listTimes('arrivalTimes'),
    departureTimes: listTimes('departureTimes'),
  };
}

export function buildTrainPatterns(
  tripGroups: readonly TripGroup[],
  stopTable: StopTable,
): TrainPattern[] {
  const runsByCalls = groupBy(listTrainRuns(tripGroups), ({ tripCodes }) => tripCodes.join());
  return [...runsByCalls.values()]
    .flatMap(separateOvertakingRuns)
    .map((runs) => toPattern(runs, stopTable));
}
