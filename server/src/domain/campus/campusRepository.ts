import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';

export interface ShuttlePathRow {
  route_id: string;
  leg_polylines: string[];
}

export function saveShuttlePaths(database: Database, rows: ShuttlePathRow[]): Promise<void> {
  return replaceRows(database, 'shuttle_paths', rows);
}

export async function listShuttlePaths(database: Database): Promise<ShuttlePathRow[]> {
  return (await database.query<ShuttlePathRow>('SELECT * FROM shuttle_paths')).rows;
}
