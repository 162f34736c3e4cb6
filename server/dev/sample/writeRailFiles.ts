import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import { GTFS_FILE_NAME } from '../../src/importer/rail/gtfsArchive.ts';
import { listSampleTrips, SAMPLE_SCHEDULES, type SampleTrip } from './trainTrips.ts';

/** About 30 m. */
const ENTRANCE_OFFSET_DEGREES = 0.0003;

/** A fixed time keeps the archive's bytes, and so the import checksum, the same on every start. */
const ARCHIVE_TIME = '2027-01-01T00:00:00';

export function formatGtfsTime(seconds: number): string {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function listStopLines(): string[] {
  return STATIONS.flatMap(({ code, codes, name, lat, lng }) => [
    ...codes.map((lineCode) => `${lineCode},${lineCode},${name},${lat},${lng},0`),
    `${code}_A,${code},A,${lat + ENTRANCE_OFFSET_DEGREES},${lng},2`,
    `${code}_B,${code},B,${lat - ENTRANCE_OFFSET_DEGREES},${lng},2`,
  ]);
}

function listStopTimeLines({ calls, startSeconds }: SampleTrip, tripId: number): string[] {
  return calls.map(({ code, arrivalOffset, departureOffset }, callIndex) => {
    const arrivalTime = formatGtfsTime(startSeconds + arrivalOffset);
    const departureTime = formatGtfsTime(startSeconds + departureOffset);
    return `${tripId},${arrivalTime},${departureTime},${code},${callIndex + 1}`;
  });
}

/** Builds a ZIP archive from the lines of each table. */
export function createGtfsArchive(tables: Record<string, string[]>): Uint8Array {
  const entries = Object.entries(tables).map(
    ([name, lines]) => [name, strToU8(lines.join('\n'))] as const,
  );
  return zipSync(Object.fromEntries(entries), { level: 0, mtime: ARCHIVE_TIME });
}

/** Writes the GTFS tables that the importer reads, with every station and no expiry. */
export async function writeRailFiles(outputDirectory: string): Promise<void> {
  const trips = listSampleTrips();
  const archive = createGtfsArchive({
    'calendar.txt': [
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
      ...SAMPLE_SCHEDULES.map(({ id, weekdayFlags }) => `${id},${weekdayFlags},20200101,99991231`),
    ],
    'stops.txt': [
      'stop_id,stop_code,stop_name,stop_lat,stop_lon,location_type',
      ...listStopLines(),
    ],
    'trips.txt': [
      'trip_id,service_id',
      ...trips.map(({ scheduleId }, tripId) => `${tripId},${scheduleId}`),
    ],
    'stop_times.txt': [
      'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
      ...trips.flatMap(listStopTimeLines),
    ],
  });
  await writeFile(join(outputDirectory, GTFS_FILE_NAME), archive);
}
