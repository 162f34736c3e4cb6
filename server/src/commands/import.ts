import { runWithPool } from '../db/pool.ts';
import { createFileSources } from '../importer/fileSources.ts';
import { importData } from '../importer/importData.ts';
import { systemClock } from '../lib/clock.ts';
import { importConfigSchema, parseConfig, readEnvironment } from '../lib/config.ts';
import { createLogger } from '../lib/logger.ts';
import { runCommand } from '../lib/process.ts';

await runCommand(async () => {
  const config = parseConfig(importConfigSchema, readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  const sources = createFileSources(config.DATA_DIRECTORY);
  await runWithPool(config.DATABASE_URL, logger, (pool) =>
    importData(pool, sources, systemClock, logger),
  );
});
