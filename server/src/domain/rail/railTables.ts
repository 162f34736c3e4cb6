import type { IsoDate } from '../../lib/singaporeTime.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';

/** The rows of the rail tables, as the importer writes them and the server reads them. */
export interface RailTables {
  schedules: ScheduleRow[];
  tripGroups: TripGroupRow[];
  exits: StationExitRow[];
  fareDistances: FareDistanceRow[];
}

/** The dates on which a set of trips runs: a GTFS service. */
export interface ScheduleRow {
  id: string;
  day_types: DayType[];
  start_date: IsoDate;
  end_date: IsoDate;
  added_dates: IsoDate[];
  removed_dates: IsoDate[];
}

export interface TripGroupRow {
  id: number;
  schedule_id: string;
  station_codes: [string, ...string[]];
  arrival_offsets: number[];
  departure_offsets: number[];
  start_seconds: number[];
}

export interface StationExitRow {
  station_code: string;
  name: string;
  lat: number | null;
  lng: number | null;
  has_lift: boolean | null;
  is_step_free: boolean | null;
  landmarks: string[];
}

export interface FareDistanceRow {
  from_station_code: string;
  to_station_code: string;
  distance_meters: number;
  discount_cents: number;
}
