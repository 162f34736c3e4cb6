import express from 'express';
import { runWithPool } from '../../src/db/pool.ts';
import { loadBusNetwork } from '../../src/domain/bus/busRepository.ts';
import { loadServiceCalendar } from '../../src/domain/calendar/calendarRepository.ts';
import type { Environment } from '../../src/lib/config.ts';
import { startHttpServer } from '../../src/lib/httpServer.ts';
import type { DatabaseOptions } from '../database.ts';
import { createAirFeedsRouter } from './airFeeds.ts';
import { createBicycleParkingFeedRouter } from './bicycleParkingFeed.ts';
import { createBusArrivalFeedRouter } from './busArrivalFeed.ts';
import { createCarParkFeedRouter } from './carParkFeed.ts';
import { createCheckpointFeedsRouter } from './checkpointFeeds.ts';
import { createDownloadsRouter } from './downloads.ts';
import { applyFault } from './faults.ts';
import { createRailFeedsRouter } from './railFeeds.ts';
import type { SimulatorState } from './simulatorContext.ts';
import { createStationCrowdRouter } from './stationCrowdFeeds.ts';
import { createTaxiFeedRouter } from './taxiFeed.ts';
import { createWeatherFeedsRouter } from './weatherFeeds.ts';

export const SIMULATOR_ACCOUNT_KEY = 'simulator-account-key';

export interface Simulator {
  url: string;
  state: SimulatorState;
  /** The variables that point the production clients at this simulator. */
  environment: Environment;
  close: () => Promise<void>;
}

function createGatewayRouter(state: SimulatorState): express.Router {
  const router = express.Router();
  router.get('/*path', (request, response, next) => {
    state.requestCounts.set(request.path, (state.requestCounts.get(request.path) ?? 0) + 1);
    applyFault(state.fault, request, response, next);
  });
  router.get('/datamall/*path', (request, response, next) => {
    if (request.get('AccountKey') === SIMULATOR_ACCOUNT_KEY) next();
    else response.status(401).end();
  });
  router.get('/*path', (request, response, next) => {
    if (!state.bodyOverrides.has(request.path)) next();
    else if (Number(request.query.$skip) > 0) response.json({ value: [] });
    else response.json(state.bodyOverrides.get(request.path));
  });
  return router;
}

/** Starts an HTTP server that speaks the DataMall and data.gov.sg wire formats. */
export async function startSimulator(options: DatabaseOptions): Promise<Simulator> {
  const { databaseUrl, dataDirectory, clock, logger } = options;
  const context = await runWithPool(databaseUrl, logger, async (pool) => ({
    clock,
    calendar: await loadServiceCalendar(pool),
    busNetwork: await loadBusNetwork(pool),
  }));
  const state: SimulatorState = {
    fault: 'none',
    alertScenario: 'normal',
    bodyOverrides: new Map(),
    requestCounts: new Map(),
  };

  const app = express().use(
    createGatewayRouter(state),
    createBusArrivalFeedRouter(context),
    createRailFeedsRouter(context, state),
    createCarParkFeedRouter(context),
    createStationCrowdRouter(context),
    createWeatherFeedsRouter(context),
    createAirFeedsRouter(context),
    createCheckpointFeedsRouter(context),
    createTaxiFeedRouter(context),
    createBicycleParkingFeedRouter(context),
  );
  if (dataDirectory) app.use(createDownloadsRouter(dataDirectory));

  const { port, close } = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  logger.info({ url }, 'Upstream simulator is listening');
  const environment = {
    LTA_ACCOUNT_KEY: SIMULATOR_ACCOUNT_KEY,
    DATAMALL_URL: `${url}/datamall`,
    DATA_GOV_SG_URL: `${url}/datagovsg`,
    OSM_EXTRACT_URL: `${url}/files/singapore.osm.pbf`,
    BASEMAP_BUILDS_URL: `${url}/basemap`,
  };
  return { url, state, environment, close };
}
