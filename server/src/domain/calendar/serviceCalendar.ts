import { addDays, getWeekdayIndex, type IsoDate } from '../../lib/singaporeTime.ts';

/** Public holidays use the `sunday` timetable. */
export type DayType = 'weekday' | 'saturday' | 'sunday';

export interface Holiday {
  date: IsoDate;
  name: string;
}

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

/** Returns `date` when it is a Saturday or a Sunday, and otherwise the next Saturday. */
export function getWeekendDate(date: IsoDate): IsoDate {
  const weekdayIndex = getWeekdayIndex(date);
  return weekdayIndex === SUNDAY_INDEX ? date : addDays(date, SATURDAY_INDEX - weekdayIndex);
}

export class ServiceCalendar {
  private readonly holidayDates: ReadonlySet<IsoDate>;

  /** `holidays` is in order of date. */
  constructor(private readonly holidays: readonly Holiday[]) {
    this.holidayDates = new Set(holidays.map(({ date }) => date));
  }

  findHolidayDate(namePrefix: string, earliestDate: IsoDate): IsoDate | undefined {
    return this.holidays.find(
      ({ date, name }) => date >= earliestDate && name.startsWith(namePrefix),
    )?.date;
  }

  getDayType(date: IsoDate): DayType {
    const weekdayIndex = getWeekdayIndex(date);
    if (weekdayIndex === SUNDAY_INDEX || this.holidayDates.has(date)) return 'sunday';
    return weekdayIndex === SATURDAY_INDEX ? 'saturday' : 'weekday';
  }
}
