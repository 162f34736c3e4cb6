import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import { buildBusNetwork } from './buildBusNetwork.ts';
import type { BusNetwork } from './busNetwork.ts';
import type {
  BusBerthRow,
  BusCallRow,
  BusServiceRow,
  BusShapeRow,
  BusStopRow,
  BusTables,
} from './busTables.ts';

export async function saveBusTables(database: Database, tables: BusTables): Promise<void> {
  await replaceRows(database, 'bus_stops', tables.stops);
  await replaceRows(database, 'bus_services', tables.services);
  await replaceRows(database, 'bus_calls', tables.calls);
  await replaceRows(database, 'bus_shapes', tables.shapes);
  await replaceRows(database, 'bus_berths', tables.berths);
}

export async function loadBusNetwork(database: Database): Promise<BusNetwork> {
  const stops = await database.query<BusStopRow>('SELECT * FROM bus_stops ORDER BY code');
  const services = await database.query<BusServiceRow>('SELECT * FROM bus_services');
  const calls = await database.query<BusCallRow>(
    'SELECT * FROM bus_calls ORDER BY service_no, direction',
  );
  const shapes = await database.query<BusShapeRow>('SELECT * FROM bus_shapes');
  const berths = await database.query<BusBerthRow>('SELECT * FROM bus_berths');
  return buildBusNetwork({
    stops: stops.rows,
    services: services.rows,
    calls: calls.rows,
    shapes: shapes.rows,
    berths: berths.rows,
  });
}
