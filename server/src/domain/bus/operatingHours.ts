import {
  addDays,
  getMinuteOfDate,
  getServiceDate,
  getTimeAtMinute,
} from '../../lib/singaporeTime.ts';
import type { DayType, ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { BusCall, OperatingWindow } from './types.ts';

/** Two weeks, so that a Saturday-only service is found when next Saturday is a holiday. */
const MAX_SEARCH_DAY_COUNT = 15;

type Calls = readonly Pick<BusCall, 'hours'>[];

function listWindows(calls: Calls, dayType: DayType): OperatingWindow[] {
  return calls.flatMap(({ hours }) => hours[dayType] ?? []);
}

/** Returns the earliest first bus and the latest last bus of `calls`. */
export function findOverallWindow(calls: Calls, dayType: DayType): OperatingWindow | undefined {
  const windows = listWindows(calls, dayType);
  if (windows.length === 0) return undefined;
  return {
    firstMinute: Math.min(...windows.map(({ firstMinute }) => firstMinute)),
    lastMinute: Math.max(...windows.map(({ lastMinute }) => lastMinute)),
  };
}

export function isOperating(calls: Calls, calendar: ServiceCalendar, time: Date): boolean {
  const serviceDate = getServiceDate(time);
  const minute = Math.floor(getMinuteOfDate(serviceDate, time));
  return listWindows(calls, calendar.getDayType(serviceDate)).some(
    ({ firstMinute, lastMinute }) => firstMinute <= minute && minute <= lastMinute,
  );
}

export function findNextFirstBus(
  calls: Calls,
  calendar: ServiceCalendar,
  time: Date,
): Date | undefined {
  const serviceDate = getServiceDate(time);
  for (let dayOffset = 0; dayOffset < MAX_SEARCH_DAY_COUNT; dayOffset += 1) {
    const date = addDays(serviceDate, dayOffset);
    const laterMinutes = listWindows(calls, calendar.getDayType(date))
      .map(({ firstMinute }) => firstMinute)
      .filter((firstMinute) => firstMinute > getMinuteOfDate(date, time));
    if (laterMinutes.length > 0) return getTimeAtMinute(date, Math.min(...laterMinutes));
  }
  return undefined;
}
