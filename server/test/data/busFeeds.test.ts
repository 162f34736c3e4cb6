import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { fetchReportedBuses } from '../../src/feeds/dataMall/busArrival.ts';
import { createUpstreamClients } from '../../src/feeds/feeds.ts';
import { readBusCalls } from '../../src/importer/bus/busRoutes.ts';
import { readBusServices } from '../../src/importer/bus/busServices.ts';
import { readBusStops } from '../../src/importer/bus/busStops.ts';
import { getReferencePath, listSamplePaths, readReferenceJson } from '../islandFiles.ts';
import { createTemporaryDirectory } from '../temporaryFiles.ts';
import { startSharedTestServer } from '../testServer.ts';

const { simulator, clock, close } = await startSharedTestServer();
afterAll(close);

/** Writes the rows of every recorded page as a data directory. */
function createRecordedDataDirectory() {
  const pagesDirectory = createTemporaryDirectory();
  const archivePath = getReferencePath('samples/datamall/bus-all-pages.tar.gz');
  execFileSync('tar', ['-xzf', archivePath, '-C', pagesDirectory]);
  const joinPages = (endpoint) =>
    JSON.stringify(
      readdirSync(join(pagesDirectory, endpoint)).flatMap(
        (name) => JSON.parse(readFileSync(join(pagesDirectory, endpoint, name), 'utf8')).value,
      ),
    );
  return createTemporaryDirectory({
    'bus-stops.json': joinPages('BusStops'),
    'bus-services.json': joinPages('BusServices'),
    'bus-routes.json': joinPages('BusRoutes'),
  });
}

describe('recorded bus responses', () => {
  it.each(listSamplePaths('bus-arrival'))('yields every estimate of %s', async (path) => {
    const recording = readReferenceJson(path);
    const Services = recording.payload ?? recording.Services;
    simulator.state.bodyOverrides.set('/datamall/v3/BusArrival', { Services });
    const { dataMall } = createUpstreamClients(simulator.environment, clock);

    const buses = await fetchReportedBuses(dataMall, '01012');

    const recordedTimes = Services.flatMap((row) => [row.NextBus, row.NextBus2, row.NextBus3])
      .map((slot) => slot.EstimatedArrival)
      .filter(Boolean);
    expect(buses.map(({ etaIso }) => etaIso)).toEqual(recordedTimes);
  });

  it('reads every recorded page of stops, services and routes', async () => {
    const dataDirectory = createRecordedDataDirectory();
    const stops = await readBusStops(dataDirectory);
    const services = await readBusServices(dataDirectory);
    const calls = await readBusCalls(dataDirectory, stops, services);

    expect([stops.length, services.length, calls.length]).toEqual([5208, 801, 26_823]);
  });
});
