import { groupBy } from '../../lib/collections.ts';
import type { TrainHeading } from '../../schemas/station.ts';
import { getHeading } from './headings.ts';
import type { Station } from './stations.ts';
import { getDepartureSpan, type DayTimetable, type DepartureSpan } from './timetable.ts';
import { isAllStationsTrip } from './tracks.ts';

export interface ShortTrain {
  minute: number;
  terminusCode: string;
}

/** The trains that leave one station for one adjacent station. `lastMinute` is the last full trip. */
export interface StationDirection extends DepartureSpan {
  code: string;
  heading: TrainHeading;
  /** The remaining calls of a full trip. */
  codesAhead: string[];
  laterTrains: ShortTrain[];
}

/** One trip group's departures from the station. */
interface Call extends DepartureSpan {
  codes: string[];
  callIndex: number;
  codesAhead: string[];
  terminusCode: string;
}

function listCalls({ tripGroups }: DayTimetable, code: string): Call[] {
  return tripGroups
    .filter(({ codes }) => codes.includes(code) && isAllStationsTrip(codes))
    .flatMap((group) =>
      group.codes.flatMap((callCode, callIndex, codes) => {
        if (callCode !== code) return [];
        const codesAhead = codes.slice(callIndex + 1);
        const terminusCode = codesAhead.at(-1);
        // A terminating arrival is not a departure.
        if (!terminusCode) return [];
        return {
          ...getDepartureSpan(group, callIndex),
          codes,
          callIndex,
          codesAhead,
          terminusCode,
        };
      }),
    );
}

/** The longest trip runs the whole line. On the Circle Line a full loop wins a tie. */
function compareCompleteness(a: Call, b: Call): number {
  const countLoops = ({ codes, terminusCode }: Call): number => Number(codes[0] === terminusCode);
  return b.codes.length - a.codes.length || countLoops(b) - countLoops(a);
}

/** Lists the trains after `lastMinute` that are the last chance to reach their terminus. */
function listLaterTrains(calls: readonly Call[], lastMinute: number): ShortTrain[] {
  const laterCalls = calls
    .filter((call) => call.lastMinute > lastMinute)
    .sort((a, b) => a.lastMinute - b.lastMinute);
  return laterCalls
    .filter(({ terminusCode }, index) =>
      laterCalls.slice(index + 1).every(({ codesAhead }) => !codesAhead.includes(terminusCode)),
    )
    .map((call) => ({ minute: call.lastMinute, terminusCode: call.terminusCode }));
}

function buildDirection(code: string, calls: [Call, ...Call[]]): StationDirection {
  const [{ codes, callIndex, codesAhead, terminusCode }] = calls.sort(compareCompleteness);
  const fullCalls = calls.filter((call) => call.codesAhead.includes(terminusCode));
  const lastMinute = Math.max(...fullCalls.map((call) => call.lastMinute));
  return {
    code,
    heading: getHeading(codes, callIndex),
    codesAhead,
    firstMinute: Math.min(...calls.map((call) => call.firstMinute)),
    lastMinute,
    laterTrains: listLaterTrains(calls, lastMinute),
  };
}

export function listStationDirections(day: DayTimetable, station: Station): StationDirection[] {
  return station.codes.flatMap((code) => {
    const callsByNextCode = groupBy(listCalls(day, code), ({ codesAhead }) =>
      String(codesAhead[0]),
    );
    return [...callsByNextCode]
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([, calls]) => buildDirection(code, calls));
  });
}
