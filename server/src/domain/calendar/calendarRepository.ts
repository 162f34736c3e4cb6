import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import type { IsoDate } from '../../lib/singaporeTime.ts';
import { ServiceCalendar } from './serviceCalendar.ts';

interface HolidayRow {
  date: IsoDate;
  name: string;
}

export function saveHolidays(database: Database, holidays: HolidayRow[]): Promise<void> {
  return replaceRows(database, 'public_holidays', holidays);
}

export async function loadServiceCalendar(database: Database): Promise<ServiceCalendar> {
  const { rows } = await database.query<{ date: IsoDate }>(
    `SELECT to_char(date, 'YYYY-MM-DD') AS date FROM public_holidays`,
  );
  return new ServiceCalendar(rows.map(({ date }) => date));
}
