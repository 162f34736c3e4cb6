import { z } from 'zod';
import { normalizeStationCode } from '../../domain/rail/stations.ts';
import { readGtfsRows } from './gtfsArchive.ts';

const ENTRANCE_LOCATION_TYPE = '2';

const stopSchema = z
  .object({
    stop_id: z.string(),
    stop_code: z.string(),
    stop_name: z.string(),
    stop_lat: z.coerce.number(),
    stop_lon: z.coerce.number(),
    location_type: z.string().optional(),
  })
  .transform((row) => ({
    id: row.stop_id,
    // `parent_station` splits some interchanges in two, so the code identifies the station.
    stationCode: normalizeStationCode(row.stop_code),
    name: row.stop_name,
    lat: row.stop_lat,
    lng: row.stop_lon,
    isEntrance: row.location_type === ENTRANCE_LOCATION_TYPE,
  }));

/** A station, a platform or an entrance. */
export type GtfsStop = z.infer<typeof stopSchema>;

export function readGtfsStops(dataDirectory: string): Promise<GtfsStop[]> {
  return readGtfsRows(dataDirectory, 'stops.txt', stopSchema);
}
