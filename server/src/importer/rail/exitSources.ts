import { z } from 'zod';
import type { StationExitRow } from '../../domain/rail/railTables.ts';
import { findNearestStation, findStation } from '../../domain/rail/stations.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { latitudeCellSchema, listCellSchema, longitudeCellSchema } from '../files/csvCells.ts';
import { readOptionalCsvRows } from '../files/csvFile.ts';
import type { OsmSource } from '../osm/osmSource.ts';
import type { GtfsStop } from './gtfsStops.ts';
import { allowEmptyCell, createUniqueKeyCheck, stationCodeCellSchema } from './railCells.ts';

const MAX_ENTRANCE_DISTANCE_METERS = 400;

const STEP_FREE_BY_WHEELCHAIR_TAG = new Map([
  ['yes', true],
  ['no', false],
]);

export interface OsmEntrance extends Coordinates {
  name?: string;
  isStepFree?: boolean;
}

const rowSchema = z
  .object({
    station_code: stationCodeCellSchema,
    exit_name: z
      .string()
      .min(1, 'expected an exit name')
      .transform((name) => name.replace(/^exit\s+/i, '')),
    lat: allowEmptyCell(latitudeCellSchema),
    lng: allowEmptyCell(longitudeCellSchema),
    has_lift: allowEmptyCell(z.stringbool('expected true, false or an empty cell')),
    landmarks: listCellSchema,
  })
  .refine(
    ({ lat, lng }) => (lat === null) === (lng === null),
    'expected both lat and lng, or neither',
  );

export async function readExitFile(dataDirectory: string): Promise<StationExitRow[]> {
  const uniqueRowSchema = rowSchema.superRefine(
    createUniqueKeyCheck((row) => `${row.station_code}/${row.exit_name}`),
  );
  const rows = await readOptionalCsvRows(dataDirectory, 'station-exits.csv', uniqueRowSchema);
  return rows.map(({ exit_name, ...row }) => ({ ...row, name: exit_name, is_step_free: null }));
}

export async function readOsmEntrances(readOsmElements: OsmSource): Promise<OsmEntrance[]> {
  const entrances: OsmEntrance[] = [];
  await readOsmElements((element) => {
    if (element.type !== 'node' || element.tags?.railway !== 'subway_entrance') return;
    const { ref, wheelchair = '' } = element.tags;
    const isStepFree = STEP_FREE_BY_WHEELCHAIR_TAG.get(wheelchair);
    entrances.push({ lat: element.lat, lng: element.lon, name: ref, isStepFree });
  });
  return entrances;
}

function createExitRow(
  stationCode: string,
  name: string,
  { lat, lng }: Coordinates,
): StationExitRow {
  return {
    station_code: stationCode,
    name,
    lat,
    lng,
    has_lift: null,
    is_step_free: null,
    landmarks: [],
  };
}

export function listGtfsExits(stops: readonly GtfsStop[]): StationExitRow[] {
  return stops.flatMap((stop) => {
    const station = findStation(stop.stationCode);
    return station && stop.isEntrance ? [createExitRow(station.code, stop.name, stop)] : [];
  });
}

/** OpenStreetMap does not link an entrance to its station, so it goes to the nearest one. */
export function listOsmExits(entrances: readonly OsmEntrance[]): StationExitRow[] {
  return entrances.flatMap((entrance) => {
    const station = findNearestStation(entrance, MAX_ENTRANCE_DISTANCE_METERS);
    return station && entrance.name ? [createExitRow(station.code, entrance.name, entrance)] : [];
  });
}
