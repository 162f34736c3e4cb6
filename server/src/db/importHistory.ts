import pg from 'pg';
import { OperatorError } from '../lib/errors.ts';
import type { Database } from './pool.ts';

const UNDEFINED_TABLE_CODE = '42P01';

/** Records an import. The lock makes a concurrent import wait until this transaction ends. */
export async function recordImport(database: Database, checksum: string): Promise<void> {
  await database.query('LOCK TABLE data_imports IN EXCLUSIVE MODE');
  await database.query('INSERT INTO data_imports (checksum) VALUES ($1)', [checksum]);
}

export async function findLastImportChecksum(database: Database): Promise<string | undefined> {
  const { rows } = await database.query<{ checksum: string }>(
    'SELECT checksum FROM data_imports ORDER BY id DESC LIMIT 1',
  );
  return rows[0]?.checksum;
}

/** Rethrows `error`, as an `OperatorError` when its cause is a migration that was not applied. */
export function explainMissingTable(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
    throw new OperatorError(`At DATABASE_URL, ${error.message}: run "npm run migrate"`);
  }
  throw error;
}
