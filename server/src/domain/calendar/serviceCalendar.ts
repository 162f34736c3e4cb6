import { getWeekdayIndex, type IsoDate } from '../../lib/singaporeTime.ts';

/** Public holidays use the `sunday` timetable. */
export type DayType = 'weekday' | 'saturday' | 'sunday';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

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
