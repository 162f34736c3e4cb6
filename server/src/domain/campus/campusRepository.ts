import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import { decodePolyline } from '../../lib/polyline.ts';
import type { Coordinates } from '../../schemas/common.ts';

interface ShuttlePathRow {
  route_id: string;
  leg_polylines: string[];
}

export function saveShuttlePaths(database: Database, rows: ShuttlePathRow[]): Promise<void> {
  return replaceRows(database, 'shuttle_paths', rows);
}

/** Returns the path between each pair of consecutive stops, by route id. */
export async function loadShuttleLegs(database: Database): Promise<Map<string, Coordinates[][]>> {
  const { rows } = await database.query<ShuttlePathRow>('SELECT * FROM shuttle_paths');
  return new Map(rows.map((row) => [row.route_id, row.leg_polylines.map(decodePolyline)]));
}
