import { addDays, getWeekdayIndex, type IsoDate } from '../../lib/singaporeTime.ts';

/** Public holidays use the `sunday` timetable. */
export type DayType = 'weekday' | 'saturday' | 'sunday';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

/** Returns `date` when it is a Saturday or a Sunday, and otherwise the next Saturday. */
export function getWeekendDate(date: IsoDate): IsoDate {
  const weekdayIndex = getWeekdayIndex(date);
  return weekdayIndex === SUNDAY_INDEX ? date : addDays(date, SATURDAY_INDEX - weekdayIndex);
}

export class ServiceCalendar {
  private readonly holidays: ReadonlySet<IsoDate>;

  constructor(holidays: Iterable<IsoDate>) {
    this.holidays = new Set(holidays);
  }

  getDayType(date: IsoDate): DayType {
    const weekdayIndex = getWeekdayIndex(date);
    if (weekdayIndex === SUNDAY_INDEX || this.holidays.has(date)) return 'sunday';
    return weekdayIndex === SATURDAY_INDEX ? 'saturday' : 'weekday';
  }
}
