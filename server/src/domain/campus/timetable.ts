import type { OperatingWindow } from '../bus/types.ts';
import type { ShuttleTimetable } from './types.ts';

/** A route whose last bus is not known gets no estimates after this time. */
const ESTIMATE_CUTOFF_TIME = '2200';

function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(2));
}

/** Returns the first and last estimated call at a stop `runMinutes` after the first stop. */
export function getWindow(timetable: ShuttleTimetable, runMinutes: number): OperatingWindow {
  return {
    firstMinute: parseClockTime(timetable.firstBus) + runMinutes,
    lastMinute: parseClockTime(timetable.lastBus ?? ESTIMATE_CUTOFF_TIME) + runMinutes,
  };
}

export function findHeadwayMinutes(
  { headways }: ShuttleTimetable,
  departureMinute: number,
): number | undefined {
  return headways?.findLast(([startTime]) => parseClockTime(startTime) <= departureMinute)?.[1];
}

/** Lists the day's departures from the first stop. There are none when no headway is known. */
export function listDepartureMinutes(timetable: ShuttleTimetable): number[] {
  const { firstMinute, lastMinute } = getWindow(timetable, 0);
  const departureMinutes: number[] = [];
  let minute = firstMinute;
  while (minute < lastMinute) {
    const headwayMinutes = findHeadwayMinutes(timetable, minute);
    if (headwayMinutes === undefined) return [];
    departureMinutes.push(minute);
    minute += headwayMinutes;
  }
  return [...departureMinutes, timetable.lastBus ? lastMinute : minute];
}
