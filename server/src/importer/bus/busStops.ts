import { z } from 'zod';
import type { BusStopRow } from '../../domain/bus/busTables.ts';
import { coordinatesSchema, stopCodeSchema } from '../../schemas/common.ts';
import { assertUniqueRows, readJsonRows } from '../files/jsonFile.ts';

const FILE_NAME = 'bus-stops.json';

const rowSchema = z.object({
  BusStopCode: stopCodeSchema,
  Description: z.string().trim().min(1),
  RoadName: z.string().trim(),
  Latitude: coordinatesSchema.shape.lat,
  Longitude: coordinatesSchema.shape.lng,
});

export async function readBusStops(dataDirectory: string): Promise<BusStopRow[]> {
  const rows = await readJsonRows(dataDirectory, FILE_NAME, rowSchema);
  assertUniqueRows(FILE_NAME, rows, (row) => row.BusStopCode);
  return rows.map((row) => ({
    code: row.BusStopCode,
    name: row.Description,
    road_name: row.RoadName,
    lat: row.Latitude,
    lng: row.Longitude,
  }));
}
