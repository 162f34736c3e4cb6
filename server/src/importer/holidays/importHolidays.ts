import { z } from 'zod';
import { saveHolidays } from '../../domain/calendar/calendarRepository.ts';
import { uniqueBy } from '../../lib/collections.ts';
import { getCalendarDate } from '../../lib/singaporeTime.ts';
import { readCsvRows } from '../files/csvFile.ts';
import { DataFileError } from '../files/dataFileError.ts';
import type { ImportContext } from '../importContext.ts';

const FILE_NAME = 'public-holidays.csv';

const rowSchema = z.object({
  date: z.iso.date(
    'expected YYYY-MM-DD; a spreadsheet rewrites dates when it saves, so give the column that format',
  ),
  holiday: z.string().min(1, 'expected a name'),
});

export async function importHolidays(context: ImportContext): Promise<void> {
  const { database, dataDirectory, clock, logger } = context;
  const rows = await readCsvRows(dataDirectory, FILE_NAME, rowSchema);
  if (rows.length === 0) throw new DataFileError(FILE_NAME, 'expected at least one holiday', 2);

  const today = getCalendarDate(clock.now());
  if (rows.every(({ date }) => date < today)) {
    logger.warn(`${FILE_NAME} has no date after ${today}: holidays will use ordinary timetables`);
  }
  // Two holidays can fall on one date.
  const holidays = uniqueBy(rows, ({ date }) => date);
  await saveHolidays(
    database,
    holidays.map(({ date, holiday }) => ({ date, name: holiday })),
  );
}
