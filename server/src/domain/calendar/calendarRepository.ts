import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import { ServiceCalendar, type Holiday } from './serviceCalendar.ts';

export function saveHolidays(database: Database, holidays: Holiday[]): Promise<void> {
  return replaceRows(database, 'public_holidays', holidays);
}

export async function loadServiceCalendar(database: Database): Promise<ServiceCalendar> {
  const { rows } = await database.query<Holiday>(
    `SELECT to_char(date, 'YYYY-MM-DD') AS date, name FROM public_holidays ORDER BY date`,
  );
  return new ServiceCalendar(rows);
}
