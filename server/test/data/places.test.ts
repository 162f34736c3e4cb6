import { afterAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import { readCsvRows } from '../../src/importer/files/csvFile.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { ISLAND_DATA_DIRECTORY } from '../islandFiles.ts';
import { startSharedTestServer } from '../testServer.ts';
import { WELL_KNOWN_DESTINATIONS } from './wellKnownDestinations.ts';

const server = await startSharedTestServer();
afterAll(() => server.close());
const { places, geocoder, interpreter } = server.services;

function isWithin(location, expected, radiusMeters) {
  return location !== undefined && getDistanceMeters(location, expected) <= radiusMeters;
}

describe.each([
  ['English', 0, 'drive to '],
  ['Chinese', 1, '开车去'],
])('well-known destinations in %s', (language, nameIndex, questionPrefix) => {
  const destinations = Object.values(WELL_KNOWN_DESTINATIONS)
    .flat()
    .map((row) => ({ name: row[nameIndex], lat: row[2], lng: row[3] }))
    .filter(({ name }) => name);

  it.each([
    ['the geocoder', (name) => geocoder.search(name)[0]],
    ['a question', (name) => interpreter.interpret(questionPrefix + name, {}).query.to],
  ])('resolve within 600 m through %s in 98 percent of cases', (resolver, findLocation) => {
    const missedNames = destinations
      .filter((destination) => !isWithin(findLocation(destination.name), destination, 600))
      .map(({ name }) => name);
    console.log(`${language}, ${resolver}: ${destinations.length} names, missed`, missedNames);

    expect(missedNames.length / destinations.length).toBeLessThanOrEqual(0.02);
  });
});

describe('geocoding of every 50th row of addresses.csv', async () => {
  const rowSchema = z.object({
    postal_code: z.string(),
    block: z.string(),
    road: z.string(),
    lat: z.coerce.number(),
    lng: z.coerce.number(),
  });
  const allRows = await readCsvRows(ISLAND_DATA_DIRECTORY, 'addresses.csv', rowSchema);
  const rows = allRows.filter((_, index) => index % 50 === 0);

  it.each([
    ['postal code', (row) => row.postal_code],
    ['block and road', (row) => `${row.block} ${row.road}`.toLowerCase()],
  ])('puts 99 percent within 200 m by %s', (label, formatQuery) => {
    const correctRows = rows.filter((row) =>
      isWithin(geocoder.search(formatQuery(row))[0], row, 200),
    );
    console.log(`By ${label}: ${correctRows.length} of ${rows.length}`);

    expect(correctRows.length / rows.length).toBeGreaterThanOrEqual(0.99);
  });
});

describe('nearby search', () => {
  it.each(['chicken rice', '鸡饭'])('finds %s near 90 percent of stations', (dish) => {
    const servedStations = STATIONS.filter(
      (station) => places.nearby.listByTerm(station, dish).length > 0,
    );
    console.log(`${dish}: ${servedStations.length} of ${STATIONS.length} stations`);

    expect(servedStations.length / STATIONS.length).toBeGreaterThanOrEqual(0.9);
  });
});
