import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';

export interface TransferRow {
  from_stop_code: string;
  to_code: string;
  distance_meters: number;
  exit_name: string | null;
}

export function saveTransfers(database: Database, rows: TransferRow[]): Promise<void> {
  return replaceRows(database, 'walking_transfers', rows);
}

export async function loadTransfers(database: Database): Promise<TransferRow[]> {
  const { rows } = await database.query<TransferRow>(
    'SELECT * FROM walking_transfers ORDER BY from_stop_code, to_code',
  );
  return rows;
}
