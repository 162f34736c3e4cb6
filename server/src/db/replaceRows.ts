import pg from 'pg';
import type { Database } from './pool.ts';

const BATCH_ROW_COUNT = 5000;

/**
 * Replaces the contents of `table` with `rows`, whose keys are its column names.
 * Unlike TRUNCATE, DELETE lets other transactions read the old rows until this one commits.
 */
export async function replaceRows(
  database: Database,
  table: string,
  rows: readonly object[],
): Promise<void> {
  const identifier = pg.escapeIdentifier(table);
  await database.query(`DELETE FROM ${identifier}`);
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    await database.query(
      `INSERT INTO ${identifier} SELECT * FROM json_populate_recordset(NULL::${identifier}, $1)`,
      [JSON.stringify(rows.slice(start, start + BATCH_ROW_COUNT))],
    );
  }
}
