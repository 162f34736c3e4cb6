import { EventEmitter, once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createSampleSources } from '../../dev/sample/sampleData.ts';
import { runWithPool } from '../../src/db/pool.ts';
import { importData } from '../../src/importer/importData.ts';
import { terminateConnections } from '../databases.ts';
import { createTemporaryDirectory } from '../temporaryFiles.ts';
import { createTestClock, silentLogger } from '../testDoubles.ts';
import { startTestServer } from '../testServer.ts';

/** Imports a sample that renames Dakota to Renamed, up to its last step. Returns the continuation. */
async function startPausedImport(databaseUrl) {
  const sources = await createSampleSources(createTemporaryDirectory());
  const stopsPath = join(sources.dataDirectory, 'bus-stops.json');
  writeFileSync(stopsPath, readFileSync(stopsPath, 'utf8').replaceAll('Dakota', 'Renamed'));
  const events = new EventEmitter();
  async function readTiles() {
    events.emit('pause');
    await once(events, 'resume');
    return sources.readTiles();
  }
  const importing = runWithPool(databaseUrl, silentLogger, (pool) =>
    importData(pool, { ...sources, readTiles }, createTestClock(), silentLogger),
  );
  await Promise.race([once(events, 'pause'), importing]);
  return () => {
    events.emit('resume');
    return importing;
  };
}

async function fetchStopName({ http }) {
  return (await http.get('/bus-arrivals?stop=81189').expect(200)).body.stopName;
}

describe('an import while the server runs', () => {
  it('takes effect only for a server that starts after its commit', async () => {
    const running = await startTestServer();
    const { databaseUrl } = running;
    const resumeImport = await startPausedImport(databaseUrl);
    const startedDuringImport = await startTestServer({ databaseUrl });
    await running.http.get('/tiles/10/807/508.mvt').expect(200);
    await resumeImport();

    expect(await fetchStopName(running)).toContain('Dakota');
    expect(await fetchStopName(startedDuringImport)).toContain('Dakota');
    expect(await fetchStopName(await startTestServer({ databaseUrl }))).toContain('Renamed');
  });

  it('leaves the previous data when it is killed midway', async () => {
    const { databaseUrl } = await startTestServer();
    const resumeImport = await startPausedImport(databaseUrl);
    await terminateConnections(databaseUrl);

    await expect(resumeImport()).rejects.toThrow();
    expect(await fetchStopName(await startTestServer({ databaseUrl }))).toContain('Dakota');
  });
});
