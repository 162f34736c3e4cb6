import { applyMigrations } from '../db/migrate.ts';
import { runWithPool } from '../db/pool.ts';
import { databaseConfigSchema, parseConfig, readEnvironment } from '../lib/config.ts';
import { createLogger } from '../lib/logger.ts';
import { runCommand } from '../lib/process.ts';

await runCommand(async () => {
  const config = parseConfig(databaseConfigSchema, readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  await runWithPool(config.DATABASE_URL, logger, (pool) => applyMigrations(pool, logger));
});
