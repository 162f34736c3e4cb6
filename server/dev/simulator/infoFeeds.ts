import { Router } from 'express';
import { createAirFeedsRouter } from './airFeeds.ts';
import { createBicycleParkingFeedRouter } from './bicycleParkingFeed.ts';
import { createCheckpointFeedsRouter } from './checkpointFeeds.ts';
import type { SimulatorContext } from './simulatorContext.ts';
import { createTaxiFeedRouter } from './taxiFeed.ts';
import { createWeatherFeedsRouter } from './weatherFeeds.ts';

export function createInfoFeedsRouter(context: SimulatorContext): Router {
  return Router().use(
    createWeatherFeedsRouter(context),
    createAirFeedsRouter(context),
    createCheckpointFeedsRouter(context),
    createTaxiFeedRouter(context),
    createBicycleParkingFeedRouter(context),
  );
}
