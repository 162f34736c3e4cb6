import { downloadData } from '../importer/download/downloadData.ts';
import { systemClock } from '../lib/clock.ts';
import { downloadConfigSchema, parseConfig, readEnvironment } from '../lib/config.ts';
import { createLogger } from '../lib/logger.ts';
import { runCommand } from '../lib/process.ts';

await runCommand(async () => {
  const config = parseConfig(downloadConfigSchema, readEnvironment());
  await downloadData(config, systemClock, createLogger(config.LOG_LEVEL));
});
