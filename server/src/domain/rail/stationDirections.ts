import { groupBy } from '../../lib/collections.ts';
import { memoize } from '../../lib/memoize.ts';
import type { TrainHeading } from '../../schemas/station.ts';
import { getHeading } from './headings.ts';
import type { Station } from './stations.ts';
import { getDepartureSpan, type DayTimetable, type DepartureSpan } from './timetable.ts';

/** A service that ends this long before a direction's very last train runs only in the daytime. */
const DAYTIME_SERVICE_GAP_MINUTES = 120;

interface ShortTrain {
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
    .filter(({ codes, callsAtAllStations }) => callsAtAllStations && codes.includes(code))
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

/** The longest trip of the late evening runs the whole line. A full loop wins a tie. */
function getFullTripCall(calls: [Call, ...Call[]]): Call {
  const lateMinute =
    Math.max(...calls.map((call) => call.lastMinute)) - DAYTIME_SERVICE_GAP_MINUTES;
  const isLate = ({ lastMinute }: Call): boolean => lastMinute >= lateMinute;
  const isLoop = ({ codes, terminusCode }: Call): boolean => codes[0] === terminusCode;
  const [fullTripCall] = calls.sort(
    (left, right) =>
      Number(isLate(right)) - Number(isLate(left)) ||
      right.codes.length - left.codes.length ||
      Number(isLoop(right)) - Number(isLoop(left)),
  );
  return fullTripCall;
}

/** Lists the trains after `lastMinute` that are the last chance to reach their terminus. */
function listLaterTrains(calls: readonly Call[], lastMinute: number): ShortTrain[] {
  const laterCalls = calls
    .filter((call) => call.lastMinute > lastMinute)
    .sort((left, right) => left.lastMinute - right.lastMinute);
  return laterCalls
    .filter(({ terminusCode }, index) =>
      laterCalls.slice(index + 1).every(({ codesAhead }) => !codesAhead.includes(terminusCode)),
    )
    .map((call) => ({ minute: call.lastMinute, terminusCode: call.terminusCode }));
}

function buildDirection(code: string, calls: [Call, ...Call[]]): StationDirection {
  const { codes, callIndex, codesAhead, terminusCode } = getFullTripCall(calls);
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

function buildDirections(day: DayTimetable, station: Station): StationDirection[] {
  return station.codes.flatMap((code) => {
    const callsByNextCode = groupBy(listCalls(day, code), ({ codesAhead }) =>
      String(codesAhead[0]),
    );
    return [...callsByNextCode]
      .sort(([left], [right]) => left.localeCompare(right))
      .map(([, calls]) => buildDirection(code, calls));
  });
}

const getDirectionLookup = memoize((day: DayTimetable) =>
  memoize((station: Station) => buildDirections(day, station)),
);

export function listStationDirections(day: DayTimetable, station: Station): StationDirection[] {
  return getDirectionLookup(day)(station);
}
