import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import { groupBy } from '../../lib/collections.ts';
import type { StationExit } from '../../schemas/station.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { FareDistances } from './fareDistances.ts';
import type {
  FareDistanceRow,
  RailTables,
  ScheduleRow,
  StationExitRow,
  TripGroupRow,
} from './railTables.ts';
import { Timetable } from './timetable.ts';

/** The exits of each station that has any, by `Station.code`. */
export type StationExits = ReadonlyMap<string, StationExit[]>;

export async function saveRailTables(database: Database, tables: RailTables): Promise<void> {
  await replaceRows(database, 'rail_schedules', tables.schedules);
  await replaceRows(database, 'rail_trip_groups', tables.tripGroups);
  await replaceRows(database, 'station_exits', tables.exits);
  await replaceRows(database, 'rail_fare_distances', tables.fareDistances);
}

export async function loadTimetable(
  database: Database,
  calendar: ServiceCalendar,
): Promise<Timetable> {
  // As JSON, a date stays an ISO string instead of becoming an instant in the host's time zone.
  const schedules = await database.query<{ schedule: ScheduleRow }>(
    'SELECT to_json(rail_schedules) AS schedule FROM rail_schedules ORDER BY id',
  );
  const groups = await database.query<TripGroupRow>('SELECT * FROM rail_trip_groups ORDER BY id');
  const scheduleRows = schedules.rows.map(({ schedule }) => schedule);
  return new Timetable(scheduleRows, groups.rows, calendar);
}

function toStationExit({ name, lat, lng, landmarks, ...row }: StationExitRow): StationExit {
  const coordinates = lat === null || lng === null ? null : { lat, lng };
  return { name, coordinates, hasLift: row.has_lift, isStepFree: row.is_step_free, landmarks };
}

export async function loadStationExits(database: Database): Promise<StationExits> {
  // Numbered exits sort by value, so that 2 precedes 10.
  const { rows } = await database.query<StationExitRow>(
    `SELECT * FROM station_exits ORDER BY substring(name FROM '^[0-9]+')::numeric, name`,
  );
  const rowsByStation = groupBy(rows, (row) => row.station_code);
  return new Map(Array.from(rowsByStation, ([code, exits]) => [code, exits.map(toStationExit)]));
}

export async function loadFareDistances(database: Database): Promise<FareDistances> {
  const { rows } = await database.query<FareDistanceRow>('SELECT * FROM rail_fare_distances');
  return new FareDistances(rows);
}
