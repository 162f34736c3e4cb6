import { z } from 'zod';
import type { DayType } from '../../domain/calendar/serviceCalendar.ts';
import type { ScheduleRow } from '../../domain/rail/railTables.ts';
import type { IsoDate } from '../../lib/singaporeTime.ts';
import { readGtfsRows, readOptionalGtfsRows } from './gtfsArchive.ts';

const ADDED_EXCEPTION_TYPE = '1';
const REMOVED_EXCEPTION_TYPE = '2';

const DAY_TYPES_BY_ID_PART = new Map<string, DayType>([
  ['WD', 'weekday'],
  ['WE', 'saturday'],
  ['PH', 'sunday'],
]);

const dateSchema = z
  .string()
  .transform((date) => date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(z.iso.date('expected a date as YYYYMMDD'));

const calendarRowSchema = z.object({
  service_id: z.string(),
  monday: z.stringbool(),
  saturday: z.stringbool(),
  sunday: z.stringbool(),
  start_date: dateSchema,
  end_date: dateSchema,
});

const exceptionRowSchema = z.object({
  service_id: z.string(),
  date: dateSchema,
  exception_type: z.enum([ADDED_EXCEPTION_TYPE, REMOVED_EXCEPTION_TYPE]),
});

/**
 * LTA's weekday flags are unreliable: the 2027 feed also runs three Sunday timetables on Fridays.
 * Its service ids, such as SERVICE_WD_CCL, are right, so the flags only decide for other ids.
 */
function listDayTypes(row: z.infer<typeof calendarRowSchema>): DayType[] {
  const namedTypes = row.service_id
    .split('_')
    .flatMap((part) => DAY_TYPES_BY_ID_PART.get(part) ?? []);
  if (namedTypes.length > 0) return namedTypes;
  const flags = { weekday: row.monday, saturday: row.saturday, sunday: row.sunday };
  return [...DAY_TYPES_BY_ID_PART.values()].filter((dayType) => flags[dayType]);
}

function createSchedule(
  id: string,
  day_types: DayType[],
  start_date: IsoDate,
  end_date: IsoDate,
): ScheduleRow {
  return { id, day_types, start_date, end_date, added_dates: [], removed_dates: [] };
}

export async function readSchedules(dataDirectory: string): Promise<ScheduleRow[]> {
  const calendarRows = await readGtfsRows(dataDirectory, 'calendar.txt', calendarRowSchema);
  const exceptions = await readOptionalGtfsRows(
    dataDirectory,
    'calendar_dates.txt',
    exceptionRowSchema,
  );

  const schedules = new Map(
    calendarRows.map((row) => [
      row.service_id,
      createSchedule(row.service_id, listDayTypes(row), row.start_date, row.end_date),
    ]),
  );
  for (const { service_id, date, exception_type } of exceptions) {
    const schedule = schedules.get(service_id) ?? createSchedule(service_id, [], date, date);
    if (exception_type === ADDED_EXCEPTION_TYPE) schedule.added_dates.push(date);
    else schedule.removed_dates.push(date);
    schedules.set(service_id, schedule);
  }
  return [...schedules.values()];
}
