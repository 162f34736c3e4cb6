import pretty from 'pino-pretty';
import { z } from 'zod';
import { bundleMapPage } from '../scripts/bundleMapPage.ts';
import type { Clock } from '../src/lib/clock.ts';
import { parseConfig, serverConfigSchema } from '../src/lib/config.ts';
import { createLogger } from '../src/lib/logger.ts';
import { closeOnSignal, runCommand } from '../src/lib/process.ts';
import type { DataNotice } from '../src/schemas/health.ts';
import { startServer } from '../src/server.ts';
import { prepareDatabase } from './database.ts';
import { readDevEnvironment } from './devConfig.ts';
import { createPreviewHeaderMiddleware } from './previewHeaders.ts';
import { createPreviewMapFrameRouter } from './previewMapFrame.ts';
import { createSimulatorControlRouter } from './simulator/control.ts';
import { startSimulator } from './simulator/simulator.ts';

const clockConfigSchema = z.object({
  DEV_START_TIME: z.coerce.date('expected an ISO time').default(() => new Date()),
});

function createClockFrom(startTime: Date): Clock {
  const offsetMs = startTime.getTime() - Date.now();
  return { now: () => new Date(Date.now() + offsetMs) };
}

await runCommand(async () => {
  const { environment, databaseUrl, dataDirectory, logLevel } = readDevEnvironment();
  const clock = createClockFrom(parseConfig(clockConfigSchema, environment).DEV_START_TIME);
  const logger = createLogger(logLevel, pretty({ singleLine: true, sync: true }));

  await bundleMapPage();
  await prepareDatabase({ databaseUrl, dataDirectory, clock, logger });
  const simulator = environment.LTA_ACCOUNT_KEY
    ? undefined
    : await startSimulator({ databaseUrl, dataDirectory, clock, logger });

  const notices: DataNotice[] = [];
  if (!dataDirectory) notices.push('sampleData');
  if (simulator) notices.push('simulatedFeeds');

  const devRouters = [createPreviewMapFrameRouter()];
  if (simulator) devRouters.push(createSimulatorControlRouter(simulator.state));

  const server = await startServer({
    config: parseConfig(serverConfigSchema, { ...environment, ...simulator?.environment }),
    clock,
    logger,
    headerMiddleware: [...createPreviewHeaderMiddleware(), ...devRouters],
    notices,
  });
  closeOnSignal(async () => {
    await server.close();
    await simulator?.close();
  });
});
