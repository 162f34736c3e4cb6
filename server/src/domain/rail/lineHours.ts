import { groupBy } from '../../lib/collections.ts';
import { memoize } from '../../lib/memoize.ts';
import {
  addDays,
  getMinuteOfDate,
  getServiceDate,
  getTimeAtMinute,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { RailLine } from '../../schemas/common.ts';
import {
  getDepartureSpan,
  type DayTimetable,
  type DepartureSpan,
  type Timetable,
  type TripGroup,
} from './timetable.ts';

const OPENING_SEARCH_DAY_COUNT = 7;
const LAST_TRAINS_START_MINUTE = 23 * 60;

interface LineHours {
  opening: Date;
  closing: Date;
}

/** A line is open from its first departure until its last train reaches its terminus. */
function getOperatingSpan(groups: TripGroup[]): DepartureSpan {
  const starts = groups.map((group) => getDepartureSpan(group, 0).firstMinute);
  const ends = groups.map((group) => getDepartureSpan(group, group.codes.length - 1).lastMinute);
  return { firstMinute: Math.min(...starts), lastMinute: Math.max(...ends) };
}

const getSpansByLine = memoize(({ tripGroups }: DayTimetable): Map<RailLine, DepartureSpan> => {
  const groupsByLine = groupBy(tripGroups, ({ line }) => line);
  return new Map(Array.from(groupsByLine, ([line, groups]) => [line, getOperatingSpan(groups)]));
});

function findLineHours(
  timetable: Timetable,
  line: RailLine,
  serviceDate: IsoDate,
): LineHours | undefined {
  const span = getSpansByLine(timetable.getDayTimetable(serviceDate)).get(line);
  if (!span) return undefined;
  return {
    opening: getTimeAtMinute(serviceDate, span.firstMinute),
    closing: getTimeAtMinute(serviceDate, span.lastMinute),
  };
}

export function isLineOpen(timetable: Timetable, line: RailLine, time: Date): boolean {
  const hours = findLineHours(timetable, line, getServiceDate(time));
  return hours !== undefined && hours.opening <= time && time <= hours.closing;
}

/** True from when the last trains start to leave, although every line is still open, until 04:00. */
export function isLastTrainPeriod(time: Date): boolean {
  return getMinuteOfDate(getServiceDate(time), time) >= LAST_TRAINS_START_MINUTE;
}

export function findNextOpening(
  timetable: Timetable,
  line: RailLine,
  time: Date,
): Date | undefined {
  for (let dayOffset = 0; dayOffset <= OPENING_SEARCH_DAY_COUNT; dayOffset++) {
    const hours = findLineHours(timetable, line, addDays(getServiceDate(time), dayOffset));
    if (hours && hours.opening > time) return hours.opening;
  }
  return undefined;
}
