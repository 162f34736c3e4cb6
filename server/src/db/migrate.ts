import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from '../lib/logger.ts';
import type { Pool } from './pool.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: (message) => {
        logger.debug(message);
      },
    });
    logger.info({ appliedCount: migrations.length }, 'Database schema is up to date');
  } finally {
    client.release();
  }
}
