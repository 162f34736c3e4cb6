import { createGtfsArchive } from '../../dev/sample/writeRailFiles.ts';
import { ServiceCalendar } from '../../src/domain/calendar/serviceCalendar.ts';
import { Timetable } from '../../src/domain/rail/timetable.ts';

const HOP_SECONDS = 120;

export const HOLIDAY_MONDAY = '2027-02-08';
export const railCalendar = new ServiceCalendar([{ date: HOLIDAY_MONDAY, name: 'Holiday' }]);

export function buildSchedule(id: string, overrides = {}) {
  return {
    id,
    day_types: ['weekday'],
    start_date: '2027-01-01',
    end_date: '2027-12-31',
    added_dates: [],
    removed_dates: [],
    ...overrides,
  };
}

/** `codeList` is "NS1 NS2 NS3", and each of `startTimes` is "HH:mm". A hop takes two minutes. */
export function buildTripGroup(codeList: string, startTimes: string[], scheduleId = 'WD') {
  const codes = codeList.split(' ');
  const offsets = codes.map((_, index) => index * HOP_SECONDS);
  return {
    schedule_id: scheduleId,
    station_codes: codes,
    arrival_offsets: offsets,
    departure_offsets: offsets,
    start_seconds: startTimes.map(
      (time) => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * 60,
    ),
  };
}

export function buildTimetable(tripGroups, schedules = [buildSchedule('WD')]) {
  return new Timetable(schedules, tripGroups, railCalendar);
}

/** Builds a GTFS archive of one weekday trip. `rows` replaces the data rows of the tables it names. */
export function buildGtfsArchive(rows: Record<string, string[]> = {}) {
  const {
    calendar = ['SERVICE_WD,1,1,1,1,1,0,0,20270101,20271231'],
    calendarDates,
    stops = ['P1,EW4,Tanah Merah,1.3273,103.9467,0', 'P2,CG1,Expo,1.3343,103.9614,0'],
    trips = ['T1,SERVICE_WD'],
    stopTimes = ['T1,06:00:00,06:00:40,P1,1', 'T1,06:03:00,06:03:40,P2,2'],
  } = rows;
  return createGtfsArchive({
    'calendar.txt': [
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
      ...calendar,
    ],
    ...(calendarDates && {
      'calendar_dates.txt': ['service_id,date,exception_type', ...calendarDates],
    }),
    'stops.txt': ['stop_id,stop_code,stop_name,stop_lat,stop_lon,location_type', ...stops],
    'trips.txt': ['trip_id,service_id', ...trips],
    'stop_times.txt': ['trip_id,arrival_time,departure_time,stop_id,stop_sequence', ...stopTimes],
  });
}
