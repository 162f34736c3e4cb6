import { z } from 'zod';
import type { ScheduleRow, TripGroupRow } from '../../domain/rail/railTables.ts';
import { findStation } from '../../domain/rail/stations.ts';
import { groupBy } from '../../lib/collections.ts';
import { MINUTES_PER_DAY, SERVICE_DAY_START_MINUTE } from '../../lib/singaporeTime.ts';
import { DataFileError } from '../files/dataFileError.ts';
import { GTFS_FILE_NAME, readGtfsRows } from './gtfsArchive.ts';
import type { GtfsStop } from './gtfsStops.ts';

interface StopTime {
  tripId: string;
  stationCode: string;
  sequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
}

interface Trip {
  startSeconds: number;
  profile: Omit<TripGroupRow, 'id' | 'start_seconds'>;
}

/** LTA omits the 24-hour offset from some times after midnight, and the hour's leading zero. */
function parseServiceSeconds(time: string): number {
  const seconds = time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return seconds < SERVICE_DAY_START_MINUTE * 60 ? seconds + MINUTES_PER_DAY * 60 : seconds;
}

const timeSchema = z
  .string()
  .regex(/^\d\d?:[0-5]\d:[0-5]\d$/, 'expected a time as HH:MM:SS')
  .transform(parseServiceSeconds);

/** Replaces a foreign key with its entry in `valuesById`. */
function createLookupSchema(valuesById: Map<string, string>): z.ZodType<string, string> {
  return z
    .string()
    .transform((id) => valuesById.get(id))
    .pipe(z.string('expected a known id'));
}

/** Leaves out calls at stations that the station table lacks, and trips with nothing left. */
function buildTrip(scheduleId: string, stopTimes: readonly StopTime[]): Trip | undefined {
  const calls = stopTimes
    .filter((call) => findStation(call.stationCode))
    .sort((a, b) => a.sequence - b.sequence);
  const [origin, ...laterCalls] = calls;
  if (!origin || laterCalls.length === 0) return undefined;

  const startSeconds = origin.departureSeconds;
  return {
    startSeconds,
    profile: {
      schedule_id: scheduleId,
      station_codes: [origin.stationCode, ...laterCalls.map((call) => call.stationCode)],
      // The layover before the first departure varies, and would split otherwise equal trips.
      arrival_offsets: [0, ...laterCalls.map((call) => call.arrivalSeconds - startSeconds)],
      departure_offsets: calls.map((call) => call.departureSeconds - startSeconds),
    },
  };
}

export async function readTripGroups(
  dataDirectory: string,
  schedules: readonly ScheduleRow[],
  stops: readonly GtfsStop[],
): Promise<TripGroupRow[]> {
  const tripSchema = z.object({
    trip_id: z.string(),
    service_id: z.enum(
      schedules.map(({ id }) => id),
      'expected a known id',
    ),
  });
  const stopTimeSchema = z
    .object({
      trip_id: z.string(),
      stop_id: createLookupSchema(new Map(stops.map(({ id, stationCode }) => [id, stationCode]))),
      stop_sequence: z.coerce.number(),
      arrival_time: timeSchema,
      departure_time: timeSchema,
    })
    .transform((row): StopTime => ({
      tripId: row.trip_id,
      stationCode: row.stop_id,
      sequence: row.stop_sequence,
      arrivalSeconds: row.arrival_time,
      departureSeconds: row.departure_time,
    }));
  const tripRows = await readGtfsRows(dataDirectory, 'trips.txt', tripSchema);
  const stopTimes = await readGtfsRows(dataDirectory, 'stop_times.txt', stopTimeSchema);

  const stopTimesByTrip = groupBy(stopTimes, (stopTime) => stopTime.tripId);
  const trips = tripRows.flatMap(
    (row) => buildTrip(row.service_id, stopTimesByTrip.get(row.trip_id) ?? []) ?? [],
  );
  if (trips.length === 0) {
    throw new DataFileError(GTFS_FILE_NAME, 'no trip calls at two known station codes');
  }
  const tripsByProfile = groupBy(trips, ({ profile }) => JSON.stringify(profile));
  return Array.from(tripsByProfile.values(), (group, id) => ({
    id,
    ...group[0].profile,
    start_seconds: group.map(({ startSeconds }) => startSeconds).sort((a, b) => a - b),
  }));
}
