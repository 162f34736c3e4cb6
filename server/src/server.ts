import { createApp, type AppOptions } from './api/app.ts';
import { installMessageClasses } from './api/messageClasses.ts';
import { explainMissingTable, findLastImportChecksum } from './db/importHistory.ts';
import { openPool, runTransaction, type Pool } from './db/pool.ts';
import { loadServices, type Services } from './domain/services.ts';
import { createFeeds } from './feeds/feeds.ts';
import { OperatorError } from './lib/errors.ts';
import { startHttpServer, type HttpServer } from './lib/httpServer.ts';
import { limitHeapGrowth } from './lib/process.ts';

export interface RunningServer extends HttpServer {
  services: Services;
}

/** Reads from one snapshot, so that an import that commits meanwhile is not seen in part. */
function loadImportedData(pool: Pool, { config, clock, logger }: AppOptions): Promise<Services> {
  const feeds = createFeeds(config, pool, clock, logger);
  return runTransaction(pool, 'REPEATABLE READ', async (snapshot) => {
    if (!(await findLastImportChecksum(snapshot))) {
      throw new OperatorError('The database at DATABASE_URL is empty: run "npm run data:import"');
    }
    return loadServices({ snapshot, pool, feeds, clock, logger });
  }).catch(explainMissingTable);
}

export async function startServer(options: AppOptions): Promise<RunningServer> {
  const { config, logger } = options;
  limitHeapGrowth();
  const pool = await openPool(config.DATABASE_URL, logger);
  try {
    const services = await loadImportedData(pool, options);
    const app = createApp(services, options);
    const serverOptions = installMessageClasses(app);
    const httpServer = await startHttpServer(app, { port: config.PORT }, serverOptions);
    logger.info({ port: httpServer.port }, 'Server is listening');
    return {
      port: httpServer.port,
      services,
      close: async () => {
        await httpServer.close();
        await pool.end();
        logger.info('Server stopped');
      },
    };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
