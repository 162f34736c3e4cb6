import { addDays, type IsoDate } from '../../lib/singaporeTime.ts';
import { buildTimetable, type FootpathIndex, type Timetable } from '../../planner/timetable.ts';
import type { Journey } from '../../planner/types.ts';
import type { BusPattern } from '../bus/types.ts';
import type { DayType, ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { DayTimetable, Timetable as RailTimetable } from '../rail/timetable.ts';
import { buildBusPatterns, type BusDayPattern } from './busPatterns.ts';
import type { StopTable } from './stopTable.ts';
import { buildTrainPatterns, type TrainPattern } from './trainPatterns.ts';

export type TransitPattern = BusDayPattern | TrainPattern;
export type TransitTimetable = Timetable<TransitPattern>;
export type TransitJourney = Journey<TransitPattern>;

interface TimetableSources {
  calendar: ServiceCalendar;
  stopTable: StopTable;
  transfers: FootpathIndex;
  busPatterns: readonly BusPattern[];
  railTimetable: RailTimetable;
}

/** Builds the planner's timetable once for all the dates that have the same buses and trains. */
export class TimetableCache {
  private readonly entries: {
    dayType: DayType;
    trains: DayTimetable;
    timetable: TransitTimetable;
  }[] = [];

  constructor(private readonly sources: TimetableSources) {}

  getTimetable(serviceDate: IsoDate): TransitTimetable {
    const { calendar, stopTable, transfers, busPatterns, railTimetable } = this.sources;
    const dayType = calendar.getDayType(serviceDate);
    const trains = railTimetable.getDayTimetable(serviceDate);
    const cached = this.entries.find(
      (entry) => entry.dayType === dayType && entry.trains === trains,
    );
    if (cached) return cached.timetable;

    const patterns = [
      ...buildTrainPatterns(trains.tripGroups, stopTable),
      ...buildBusPatterns(busPatterns, dayType, stopTable),
    ];
    const timetable = buildTimetable(patterns, transfers);
    this.entries.push({ dayType, trains, timetable });
    return timetable;
  }

  /** Builds the timetables of `dayCount` days ahead of time, so that no question waits for one. */
  preloadTimetables(firstDate: IsoDate, dayCount: number): void {
    for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
      this.getTimetable(addDays(firstDate, dayOffset));
    }
  }
}
