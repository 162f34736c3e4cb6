import { groupBy } from '../../lib/collections.ts';
import type { IsoDate } from '../../lib/singaporeTime.ts';
import type { RailLine } from '../../schemas/common.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { getLineOfCode } from './lines.ts';
import type { ScheduleRow, TripGroupRow } from './railTables.ts';
import { clampToSchedules, listActiveSchedules } from './schedules.ts';
import { isAllStationsTrip } from './tracks.ts';

/** Trips with the same calls and run times. A trip's time at a call is its start plus the offset. */
export interface TripGroup {
  scheduleId: string;
  line: RailLine;
  /** The code of each call on `line`. */
  codes: string[];
  /** False for the few depot movements that skip stations. */
  callsAtAllStations: boolean;
  arrivalOffsets: number[];
  departureOffsets: number[];
  /** Ascending, in seconds after the midnight that starts the service day. */
  startSeconds: number[];
}

export interface DayTimetable {
  tripGroups: readonly TripGroup[];
}

interface LineTimetable {
  schedules: ScheduleRow[];
  tripGroups: TripGroup[];
}

/** Whole minutes after the midnight that starts the service day. */
export interface DepartureSpan {
  firstMinute: number;
  lastMinute: number;
}

/** Returns when the group's first and last trips leave `codes[callIndex]`, rounded down. */
export function getDepartureSpan(group: TripGroup, callIndex: number): DepartureSpan {
  const offset = group.departureOffsets[callIndex];
  const firstStart = group.startSeconds[0];
  const lastStart = group.startSeconds.at(-1);
  if (offset === undefined || firstStart === undefined || lastStart === undefined) {
    throw new RangeError(`No departure at callIndex=${callIndex}`);
  }
  return {
    firstMinute: Math.floor((firstStart + offset) / 60),
    lastMinute: Math.floor((lastStart + offset) / 60),
  };
}

function toTripGroup(row: TripGroupRow): TripGroup {
  return {
    scheduleId: row.schedule_id,
    line: getLineOfCode(row.station_codes[0]),
    codes: row.station_codes,
    callsAtAllStations: isAllStationsTrip(row.station_codes),
    arrivalOffsets: row.arrival_offsets,
    departureOffsets: row.departure_offsets,
    startSeconds: row.start_seconds,
  };
}

export class Timetable {
  private readonly lines: LineTimetable[];
  private readonly daysByScheduleIds = new Map<string, DayTimetable>();

  constructor(
    schedules: readonly ScheduleRow[],
    tripGroupRows: readonly TripGroupRow[],
    private readonly calendar: ServiceCalendar,
  ) {
    const groupsByLine = groupBy(tripGroupRows.map(toTripGroup), ({ line }) => line);
    this.lines = Array.from(groupsByLine.values(), (tripGroups) => ({
      tripGroups,
      schedules: schedules.filter(({ id }) => tripGroups.some((group) => group.scheduleId === id)),
    }));
  }

  /** Dates that have the same trips get the same object, so it can serve as a cache key. */
  getDayTimetable(serviceDate: IsoDate): DayTimetable {
    const dayType = this.calendar.getDayType(serviceDate);
    const lines = this.lines.map(({ schedules, tripGroups }) => ({
      tripGroups,
      scheduleIds: listActiveSchedules(schedules, serviceDate, dayType).map(({ id }) => id),
    }));
    const key = JSON.stringify(lines.map(({ scheduleIds }) => scheduleIds));
    const day = this.daysByScheduleIds.get(key) ?? {
      tripGroups: lines.flatMap(({ tripGroups, scheduleIds }) =>
        tripGroups.filter(({ scheduleId }) => scheduleIds.includes(scheduleId)),
      ),
    };
    this.daysByScheduleIds.set(key, day);
    return day;
  }

  /** True when the published timetable of any line ends before `serviceDate`. */
  isExpired(serviceDate: IsoDate): boolean {
    return this.lines.some(
      ({ schedules }) => clampToSchedules(schedules, serviceDate) < serviceDate,
    );
  }
}
