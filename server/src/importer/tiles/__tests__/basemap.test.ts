import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../../../../test/temporaryFiles.ts';
import { createTestClock } from '../../../../test/testDoubles.ts';
import { startHttpServer } from '../../../lib/httpServer.ts';
import { downloadBasemap } from '../downloadBasemap.ts';
import { encodePmtiles } from '../encodePmtiles.ts';
import { createPmtilesSource } from '../tileSource.ts';

const WORLD = { z: 0, x: 0, y: 0, gzipData: gzipSync('world') };
const BISHAN = { z: 15, x: 25836, y: 16261, gzipData: gzipSync('bishan') };
const LONDON = { z: 10, x: 511, y: 340, gzipData: gzipSync('london') };
const PLANET = encodePmtiles([BISHAN, LONDON, WORLD]);

async function readTileTexts(dataDirectory) {
  const tiles = await createPmtilesSource(dataDirectory)();
  return tiles.map(({ z, x, y, gzipData }) => `${z}/${x}/${y} ${gunzipSync(gzipData)}`);
}

function importArchive(archive) {
  return readTileTexts(createTemporaryDirectory({ 'basemap.pmtiles': archive }));
}

/** Downloads from a server that publishes `builds` and fails its first range requests. */
async function downloadAndImport(builds, failureCount = 0) {
  let rangeCount = 0;
  const app = express()
    .use((request, response, next) => {
      if (request.method === 'HEAD') return next();
      rangeCount += 1;
      return request.get('Range') && rangeCount > failureCount ? next() : response.sendStatus(503);
    })
    .use(express.static(createTemporaryDirectory(builds)));
  const { port, close } = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  onTestFinished(close);
  const outputDirectory = createTemporaryDirectory();
  await downloadBasemap({
    config: { BASEMAP_BUILDS_URL: `http://127.0.0.1:${port}` },
    clock: createTestClock(),
    signal: new AbortController().signal,
    outputPath: join(outputDirectory, 'basemap.pmtiles'),
  });
  return readTileTexts(outputDirectory);
}

describe('createPmtilesSource', () => {
  it("reads only the island's tiles", async () => {
    expect(await importArchive(PLANET)).toEqual(['0/0/0 world', '15/25836/16261 bishan']);
  });

  it.each([
    ['is not an archive', '<html>Not found</html>', 'magic number'],
    ['is truncated', PLANET.subarray(0, -10), 'truncated'],
    ['covers another area', encodePmtiles([LONDON]), 'no tile of Singapore'],
  ])('names a file that %s', async (_condition, archive, reason) => {
    await expect(importArchive(archive)).rejects.toThrow(
      new RegExp(`^basemap.pmtiles: .*${reason}`),
    );
  });
});

describe('downloadBasemap', () => {
  it('copies the island out of the newest build by range requests', async () => {
    const builds = { '20270105.pmtiles': encodePmtiles([WORLD]), '20270106.pmtiles': PLANET };

    expect(await downloadAndImport(builds)).toEqual(['0/0/0 world', '15/25836/16261 bishan']);
  });

  it('retries a failed range request', async () => {
    expect(await downloadAndImport({ '20270108.pmtiles': PLANET }, 1)).toHaveLength(2);
  });

  it('fails when there is no recent build', async () => {
    await expect(downloadAndImport({ '20261201.pmtiles': PLANET })).rejects.toThrow('no build');
  });
});
