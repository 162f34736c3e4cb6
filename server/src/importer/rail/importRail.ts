import { loadServiceCalendar } from '../../domain/calendar/calendarRepository.ts';
import { listLandmarks } from '../../domain/places/placeRepository.ts';
import { saveRailTables } from '../../domain/rail/railRepository.ts';
import { findStation } from '../../domain/rail/stations.ts';
import { Timetable } from '../../domain/rail/timetable.ts';
import { createExpiryCheck } from '../../domain/rail/timetableExpiry.ts';
import type { Logger } from '../../lib/logger.ts';
import type { ImportContext } from '../importContext.ts';
import { readFareDistances } from './fareDistanceFile.ts';
import { GTFS_FILE_NAME } from './gtfsArchive.ts';
import { readSchedules } from './gtfsSchedules.ts';
import { readGtfsStops, type GtfsStop } from './gtfsStops.ts';
import { readTripGroups } from './gtfsTrips.ts';
import { readStationExits } from './stationExits.ts';

/** A newly opened station must not stop the import of the others. */
function reportUnknownStations(stops: readonly GtfsStop[], logger: Logger): void {
  const codes = new Set(stops.map(({ stationCode }) => stationCode));
  const stationCodes = [...codes].filter((code) => !findStation(code));
  if (stationCodes.length === 0) return;
  logger.warn({ stationCodes }, `${GTFS_FILE_NAME}: skipped stations that stationTable.ts lacks`);
}

export async function importRail(context: ImportContext): Promise<void> {
  const { database, dataDirectory, clock, logger } = context;
  const fareDistances = await readFareDistances(dataDirectory);
  const stops = await readGtfsStops(dataDirectory);
  const exits = await readStationExits(context, stops, await listLandmarks(database));
  const schedules = await readSchedules(dataDirectory);
  const tripGroups = await readTripGroups(dataDirectory, schedules, stops);
  await saveRailTables(database, { schedules, tripGroups, exits, fareDistances });

  reportUnknownStations(stops, logger);
  const timetable = new Timetable(schedules, tripGroups, await loadServiceCalendar(database));
  const checkExpiry = createExpiryCheck(timetable, clock, logger);
  checkExpiry();
}
