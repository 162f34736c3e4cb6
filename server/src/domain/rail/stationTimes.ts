import { filterOrKeepAll } from '../../lib/collections.ts';
import {
  addDays,
  formatClockTime,
  getTimeAtMinute,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { RailLine } from '../../schemas/common.ts';
import type { DirectionTimes, StationTimes } from '../../schemas/station.ts';
import type { DayType, ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { getLineOfCode } from './lines.ts';
import { listStationDirections, type StationDirection } from './stationDirections.ts';
import { getStationName, type Station } from './stations.ts';
import type { Timetable } from './timetable.ts';

/** Two weeks, because a Saturday can be a public holiday. */
const DAY_TYPE_SEARCH_DAY_COUNT = 14;

export interface TimesRequest {
  station: Station;
  serviceDate: IsoDate;
  line?: RailLine;
  towards?: Station;
}

/** A filter that would leave no direction is ignored. */
function selectAskedDirections(
  directions: StationDirection[],
  { line, towards }: TimesRequest,
): StationDirection[] {
  const onLine = filterOrKeepAll(directions, ({ code }) => getLineOfCode(code) === line);
  const towardsCodes = towards?.codes ?? [];
  return filterOrKeepAll(onLine, ({ codesAhead }) =>
    towardsCodes.some((code) => codesAhead.includes(code)),
  );
}

export function listAskedDirections(
  timetable: Timetable,
  request: TimesRequest,
): StationDirection[] {
  const day = timetable.getDayTimetable(request.serviceDate);
  return selectAskedDirections(listStationDirections(day, request.station), request);
}

/** `minute` is rounded down, so the train is not certain to have left until that minute ends. */
export function hasTrainLeft(serviceDate: IsoDate, minute: number, now: Date): boolean {
  return getTimeAtMinute(serviceDate, minute + 1) <= now;
}

function toDirectionTimes(
  direction: StationDirection,
  serviceDate: IsoDate,
  now: Date,
): Omit<DirectionTimes, 'isAsked'> {
  const { code, heading, firstMinute, lastMinute, laterTrains } = direction;
  return {
    line: getLineOfCode(code),
    code,
    heading,
    firstTrain: formatClockTime(firstMinute),
    lastTrain: formatClockTime(lastMinute),
    hasLastTrainLeft: hasTrainLeft(serviceDate, lastMinute, now),
    laterTrains: laterTrains.map(({ minute, terminusCode }) => ({
      time: formatClockTime(minute),
      terminus: getStationName(terminusCode),
      hasLeft: hasTrainLeft(serviceDate, minute, now),
    })),
  };
}

/** Each day type shows the timetable of its next date, counting from the requested one. */
export function buildStationTimes(
  timetable: Timetable,
  calendar: ServiceCalendar,
  request: TimesRequest,
  now: Date,
): StationTimes {
  const { station, serviceDate } = request;
  const dates = Array.from({ length: DAY_TYPE_SEARCH_DAY_COUNT }, (_, offset) =>
    addDays(serviceDate, offset),
  );

  function listTimes(dayType: DayType): DirectionTimes[] {
    const date = dates.find((candidate) => calendar.getDayType(candidate) === dayType);
    if (!date) return [];
    const directions = listStationDirections(timetable.getDayTimetable(date), station);
    const askedDirections = selectAskedDirections(directions, request);
    return directions.map((direction) => ({
      ...toDirectionTimes(direction, date, now),
      isAsked: askedDirections.includes(direction),
    }));
  }

  return {
    dayType: calendar.getDayType(serviceDate),
    isExpired: timetable.isExpired(serviceDate),
    weekday: listTimes('weekday'),
    saturday: listTimes('saturday'),
    sunday: listTimes('sunday'),
  };
}
