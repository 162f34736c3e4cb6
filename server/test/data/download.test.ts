import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { downloadData } from '../../src/importer/download/downloadData.ts';
import { downloadConfigSchema, parseConfig } from '../../src/lib/config.ts';
import { ISLAND_DATA_DIRECTORY, readReferenceJson } from '../islandFiles.ts';
import { createTemporaryDirectory } from '../temporaryFiles.ts';
import { silentLogger } from '../testDoubles.ts';
import { startSharedTestServer } from '../testServer.ts';

const { simulator, clock, close } = await startSharedTestServer({
  dataDirectory: ISLAND_DATA_DIRECTORY,
});
afterAll(close);
beforeEach(() => simulator.state.bodyOverrides.clear());

function downloadInto(DATA_DIRECTORY) {
  const config = parseConfig(downloadConfigSchema, { ...simulator.environment, DATA_DIRECTORY });
  return downloadData(config, clock, silentLogger);
}

describe('downloadData', () => {
  it('downloads every page of the bus stops', async () => {
    const directory = createTemporaryDirectory();
    await downloadInto(directory);

    const stops = JSON.parse(readFileSync(join(directory, 'bus-stops.json'), 'utf8'));
    expect(stops).toEqual(readReferenceJson('data/bus-stops.json'));
  });

  it('leaves the data directory unchanged when one file fails', async () => {
    const directory = createTemporaryDirectory();
    simulator.state.bodyOverrides.set('/datamall/BusServices', { value: [] });

    await expect(downloadInto(directory)).rejects.toThrow('bus-services.json: download failed');
    expect(readdirSync(directory)).toEqual([]);
  });
});
