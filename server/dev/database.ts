import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { findLastImportChecksum } from '../src/db/importHistory.ts';
import { applyMigrations } from '../src/db/migrate.ts';
import { runWithPool } from '../src/db/pool.ts';
import { computeImportChecksum } from '../src/importer/checksum.ts';
import { createFileSources } from '../src/importer/fileSources.ts';
import { importData } from '../src/importer/importData.ts';
import type { Clock } from '../src/lib/clock.ts';
import type { Logger } from '../src/lib/logger.ts';
import { createSampleSources } from './sample/sampleData.ts';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function createDatabaseIfMissing(databaseUrl: string, logger: Logger): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithPool(replaceDatabaseName(databaseUrl, 'postgres'), logger, async (pool) => {
    const { rowCount } = await pool.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await pool.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
}

export interface DatabaseOptions {
  databaseUrl: string;
  /** The sample data is imported when this is absent. */
  dataDirectory?: string;
  clock: Clock;
  logger: Logger;
}

/** Creates and migrates the database, and imports the data when its checksum has changed. */
export async function prepareDatabase(options: DatabaseOptions): Promise<void> {
  const { databaseUrl, dataDirectory, clock, logger } = options;
  await createDatabaseIfMissing(databaseUrl, logger);
  const sampleDirectory = await mkdtemp(join(tmpdir(), 'sampai-sample-'));
  try {
    const sources = dataDirectory
      ? createFileSources(dataDirectory)
      : await createSampleSources(sampleDirectory);
    const checksum = await computeImportChecksum(sources.dataDirectory);
    await runWithPool(databaseUrl, logger, async (pool) => {
      await applyMigrations(pool, logger);
      if (checksum === (await findLastImportChecksum(pool))) return;
      await importData(pool, sources, clock, logger);
    });
  } finally {
    await rm(sampleDirectory, { recursive: true });
  }
}
