import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, inject, it } from 'vitest';
import { createSampleSources } from '../../dev/sample/sampleData.ts';
import { runWithPool } from '../../src/db/pool.ts';
import { importData } from '../../src/importer/importData.ts';
import { createTestDatabase, dropTestDatabase, runQuery } from '../databases.ts';
import { createTemporaryDirectory } from '../temporaryFiles.ts';
import { createTestClock, silentLogger } from '../testDoubles.ts';

const databaseUrl = await createTestDatabase(inject('templateDatabaseName'));
afterAll(() => dropTestDatabase(databaseUrl));

/** Imports the sample data after applying one text transformation to each named file. */
async function importEditedSample(editsByFileName) {
  const sources = await createSampleSources(createTemporaryDirectory());
  for (const [fileName, editText] of Object.entries(editsByFileName)) {
    const path = join(sources.dataDirectory, fileName);
    writeFileSync(path, editText(readFileSync(path, 'utf8')));
  }
  await runWithPool(databaseUrl, silentLogger, (pool) =>
    importData(pool, sources, createTestClock(), silentLogger),
  );
}

function keepFirstRows(rowCount) {
  return (text) => JSON.stringify(JSON.parse(text).slice(0, rowCount));
}

describe('importData', () => {
  it('names the file and row of an invalid value', async () => {
    const importing = importEditedSample({
      'bus-routes.json': (text) => text.replace('"0530"', '"5.30am"'),
    });

    await expect(importing).rejects.toThrow('bus-routes.json, row 1: WD_FirstBus: expected HHmm');
  });

  it('names a spreadsheet as the cause of a rewritten holiday date', async () => {
    const importing = importEditedSample({
      'public-holidays.csv': (text) => text.replace('2027-02-06', '6/2/2027'),
    });

    await expect(importing).rejects.toThrow(
      /holidays.csv, row 3: date: .*spreadsheet.*"6\/2\/2027"/,
    );
  });

  it('names the row at which a file is cut off', async () => {
    const importing = importEditedSample({
      'bus-stops.json': (text) => text.split('\n', 4).join('\n').slice(0, -10),
    });

    await expect(importing).rejects.toThrow('bus-stops.json, row 3: truncated or invalid JSON');
  });

  it('rejects a stop list that ends between two rows', async () => {
    const importing = importEditedSample({ 'bus-stops.json': keepFirstRows(20) });

    await expect(importing).rejects.toThrow(/row \d+: BusStopCode \d+ is not in bus-stops.json/);
  });

  it('rejects a route list that ends between two rows', async () => {
    const importing = importEditedSample({ 'bus-routes.json': keepFirstRows(50) });

    await expect(importing).rejects.toThrow('bus-routes.json, row 50: truncated');
  });

  it('leaves the tables of earlier steps intact when a later step fails', async () => {
    const holidays = await runQuery(databaseUrl, 'SELECT * FROM public_holidays');
    const importing = importEditedSample({
      'public-holidays.csv': () => 'date,holiday\n2030-01-01,New Year\n',
      'bus-stops.json': () => '[]',
    });

    await expect(importing).rejects.toThrow('bus-stops.json');
    expect(await runQuery(databaseUrl, 'SELECT * FROM public_holidays')).toEqual(holidays);
  });
});
