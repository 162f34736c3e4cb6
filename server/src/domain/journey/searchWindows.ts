import {
  addDays,
  getCalendarDate,
  getMinuteOfDate,
  getServiceDate,
  MINUTES_PER_DAY,
  SERVICE_DAY_START_MINUTE,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import {
  HOUR_SECONDS,
  MINUTE_SECONDS,
  type ServiceTime,
  type Timing,
} from '../../planner/types.ts';
import type { RouteTiming } from '../../schemas/journey.ts';
import type { ParsedQuery } from '../../schemas/query.ts';

type TimeSlots = Pick<ParsedQuery, 'time' | 'timeMode' | 'firstOrLast'>;

/** A part of one service day in which to look for journeys. */
export interface SearchWindow {
  routeTiming: RouteTiming;
  serviceDate: IsoDate;
  timing: Timing;
}

const DAY_START_TIME = SERVICE_DAY_START_MINUTE * MINUTE_SECONDS;
const DAY_END_TIME = DAY_START_TIME + MINUTES_PER_DAY * MINUTE_SECONDS;

/** Until 05:00 practically nothing runs, so the day's first journeys are still to come. */
const FIRST_SERVICE_TIME = 5 * HOUR_SECONDS;

function toServiceTime(serviceDate: IsoDate, time: Date): ServiceTime {
  return Math.ceil(getMinuteOfDate(serviceDate, time)) * MINUTE_SECONDS;
}

function createDepartureWindow(
  routeTiming: RouteTiming,
  serviceDate: IsoDate,
  earliestTime = DAY_START_TIME,
): SearchWindow {
  return { routeTiming, serviceDate, timing: { kind: 'departAt', earliestTime } };
}

function getNextMorningDate(now: Date): IsoDate {
  const today = getCalendarDate(now);
  return toServiceTime(today, now) <= FIRST_SERVICE_TIME ? today : addDays(today, 1);
}

/** Lists the window that the question asks for, then its fallbacks in order of preference. */
export function listSearchWindows(slots: TimeSlots, now: Date): SearchWindow[] {
  const time = slots.time ? new Date(slots.time) : now;
  if (slots.firstOrLast === 'first') {
    const date = slots.time ? getCalendarDate(time) : getNextMorningDate(now);
    return [createDepartureWindow('first', date)];
  }

  const serviceDate = getServiceDate(time);
  const requestedTime = toServiceTime(serviceDate, time);
  const nextMorning = createDepartureWindow('nextMorning', addDays(serviceDate, 1));
  const isLaterToday = serviceDate === getServiceDate(now) && time >= now;
  const earliestTime = isLaterToday ? toServiceTime(serviceDate, now) : DAY_START_TIME;

  if (slots.firstOrLast === 'last') {
    const timing: Timing = { kind: 'last', earliestTime, deadline: DAY_END_TIME };
    return [{ routeTiming: 'last', serviceDate, timing }, nextMorning];
  }
  if (slots.time && slots.timeMode === 'arriveBy') {
    const timing: Timing = { kind: 'arriveBy', earliestTime, deadline: requestedTime };
    return [
      { routeTiming: 'arriveBy', serviceDate, timing },
      { routeTiming: 'tooLate', serviceDate, timing: { kind: 'earliestArrival', earliestTime } },
      nextMorning,
    ];
  }
  if (requestedTime < FIRST_SERVICE_TIME) {
    return [createDepartureWindow('nextMorning', serviceDate, requestedTime)];
  }
  const routeTiming = slots.time ? 'departAt' : 'now';
  return [createDepartureWindow(routeTiming, serviceDate, requestedTime), nextMorning];
}
