import { saveBusTables } from '../../domain/bus/busRepository.ts';
import type { ImportContext } from '../importContext.ts';
import { readBusBerths } from './busBerths.ts';
import { readBusCalls } from './busRoutes.ts';
import { readBusServices } from './busServices.ts';
import { readBusShapes } from './busShapes.ts';
import { readBusStops } from './busStops.ts';

export async function importBus(context: ImportContext): Promise<void> {
  const { database, dataDirectory, readOsmElements } = context;
  const stops = await readBusStops(dataDirectory);
  const services = await readBusServices(dataDirectory);
  const calls = await readBusCalls(dataDirectory, stops, services);
  const shapes = await readBusShapes(dataDirectory);
  const berths = await readBusBerths(dataDirectory, readOsmElements);
  await saveBusTables(database, { stops, services, calls, shapes, berths });
}
