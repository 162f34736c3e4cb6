import helmet from 'helmet';
import { systemClock } from './lib/clock.ts';
import { parseConfig, readEnvironment, serverConfigSchema } from './lib/config.ts';
import { createLogger } from './lib/logger.ts';
import { closeOnSignal, runCommand } from './lib/process.ts';
import { startServer } from './server.ts';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, readEnvironment());
  const server = await startServer({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    headerMiddleware: [helmet()],
    notices: [],
  });
  closeOnSignal(server.close);
});
