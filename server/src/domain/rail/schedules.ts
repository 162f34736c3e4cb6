import type { IsoDate } from '../../lib/singaporeTime.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';
import type { ScheduleRow } from './railTables.ts';

function isInRange({ start_date, end_date }: ScheduleRow, date: IsoDate): boolean {
  return start_date <= date && date <= end_date;
}

/** A schedule for a single date, such as New Year's Eve, says nothing about other dates. */
function isRegular({ start_date, end_date }: ScheduleRow): boolean {
  return start_date < end_date;
}

/** Returns `date` when the regular schedules span it, and otherwise the nearest date that they do. */
export function clampToSchedules(schedules: readonly ScheduleRow[], date: IsoDate): IsoDate {
  const boundaries = schedules
    .filter(isRegular)
    .flatMap(({ start_date, end_date }) => [start_date, end_date])
    .sort();
  const firstDate = boundaries[0] ?? date;
  const lastDate = boundaries.at(-1) ?? date;
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

/**
 * Selects which of one line's `schedules` run on `date`. Trains keep running after a timetable
 * expires, so a date outside it gets the schedules of the nearest date inside it.
 */
export function listActiveSchedules(
  schedules: readonly ScheduleRow[],
  date: IsoDate,
  dayType: DayType,
): ScheduleRow[] {
  const clampedDate = clampToSchedules(schedules, date);
  return schedules.filter((schedule) => {
    if (schedule.added_dates.includes(date)) return true;
    if (schedule.removed_dates.includes(date)) return false;
    const rangeDate = isRegular(schedule) ? clampedDate : date;
    return schedule.day_types.includes(dayType) && isInRange(schedule, rangeDate);
  });
}
