import { Router } from 'express';
import { MINUTE_MS } from '../../src/lib/singaporeTime.ts';
import { getDataMallPage } from './dataMallPaging.ts';
import { scatterPosition } from './scatter.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const VACANT_TAXI_COUNT = 900;
const SPREAD_DEGREES = 0.01;

/** Scatters the vacant taxis around the bus stops, differently in each minute. */
export function createTaxiFeedRouter({ clock, busNetwork: { stops } }: SimulatorContext): Router {
  return Router().get('/datamall/Taxi-Availability', (request, response) => {
    const epochMinute = Math.floor(clock.now().getTime() / MINUTE_MS);
    const taxis = Array.from({ length: VACANT_TAXI_COUNT }, (_, index) => {
      const stop = stops[Math.floor((index / VACANT_TAXI_COUNT) * stops.length)];
      return stop && scatterPosition(stop, SPREAD_DEGREES, `${epochMinute}:${index}`);
    });
    response.json(getDataMallPage(request, taxis));
  });
}
