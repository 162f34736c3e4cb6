import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { fetchCarParks } from '../../src/feeds/dataMall/carParks.ts';
import { createPbfSource } from '../../src/importer/osm/osmSource.ts';
import { listWays, readHighways } from '../../src/importer/streets/highways.ts';
import { DRIVE_PROFILE } from '../../src/importer/streets/profiles.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { decodePolyline } from '../../src/lib/polyline.ts';
import { toCoordinates } from '../../src/routing/streets/plane.ts';
import { ISLAND_DATA_DIRECTORY, listSamplePaths, readReferenceJson } from '../islandFiles.ts';
import { createReferenceSearch, getPathCost } from '../referenceStreetSearch.ts';
import { sampleItems } from '../sampleItems.ts';
import { startSharedTestServer, type TestServer } from '../testServer.ts';

const SATURDAY_NOON = new Date('2027-01-09T12:00:00+08:00');

let server: TestServer;

beforeAll(async () => {
  server = await startSharedTestServer();
});

afterAll(() => server.close());

function readLocations(fileName) {
  const rows = parse(readFileSync(join(ISLAND_DATA_DIRECTORY, fileName)), { columns: true });
  return rows.map(({ lat, lng }) => ({ name: fileName, lat: Number(lat), lng: Number(lng) }));
}

describe('drives from random addresses to random shops at Saturday noon', () => {
  const TRIP_COUNT = 4000;
  let drives;

  beforeAll(() => {
    const origins = sampleItems(readLocations('addresses.csv'), TRIP_COUNT, 1);
    const destinations = sampleItems(readLocations('places.csv'), TRIP_COUNT, 2);
    drives = origins.flatMap(
      (from, index) =>
        server.services.driving.findDrive({ from, to: destinations[index], time: SATURDAY_NOON }) ??
        [],
    );
  });

  it('exist for at least 99% of the pairs', () => {
    console.log(`${drives.length} of ${TRIP_COUNT} pairs have a drive`);

    expect(drives.length / TRIP_COUNT).toBeGreaterThanOrEqual(0.99);
  });

  it.each([
    [1, 3, 17],
    [3, 6, 21],
    [6, 10, 27],
    [10, 15, 37],
    [15, 25, 48],
    [25, Infinity, 53],
  ])(
    'of %d to %d km have a median speed within 5 percent of %d km/h',
    (minKm, maxKm, expectedKmh) => {
      const speedsKmh = drives
        .filter(({ distanceM }) => distanceM >= minKm * 1000 && distanceM < maxKm * 1000)
        .map(({ distanceM, driveMin }) => distanceM / 1000 / (driveMin / 60))
        .sort((left, right) => left - right);
      const medianKmh = speedsKmh[Math.floor(speedsKmh.length / 2)];
      console.log(
        `${minKm} to ${maxKm} km: ${medianKmh.toFixed(1)} km/h over ${speedsKmh.length} drives`,
      );

      expect(Math.abs(medianKmh / expectedKmh - 1)).toBeLessThan(0.05);
    },
  );
});

describe('a typed drive question', () => {
  it.each([
    'changi airport',
    'sentosa',
    'vivocity',
    'the zoo',
    'woodlands checkpoint',
    'tuas checkpoint',
  ])('reaches and leaves %s without a long detour', async (name) => {
    for (const text of [`drive from bishan to ${name}`, `drive from ${name} to bishan`]) {
      const { from, to, polyline, distanceM } = (await server.ask(text)).cards[0].payload;
      const points = decodePolyline(polyline);

      expect(getDistanceMeters(points[0], from)).toBeLessThan(300);
      expect(getDistanceMeters(points.at(-1), to)).toBeLessThan(300);
      expect(distanceM).toBeLessThan(2.2 * getDistanceMeters(from, to));
    }
  });
});

describe('the street graphs', () => {
  it('give the same drive cost as plain Dijkstra for 300 pairs', async () => {
    const { driveNetwork } = server.services.streets;
    const ways = listWays(
      await readHighways(createPbfSource(ISLAND_DATA_DIRECTORY)),
      DRIVE_PROFILE,
    );
    const computeCosts = createReferenceSearch(ways);
    const findPath = (from, to) => driveNetwork.findPath(toCoordinates(from), toCoordinates(to));
    function snapsToItself(vertex) {
      const path = findPath(vertex, vertex);
      return path && getDistanceMeters(decodePolyline(path.polyline)[0], toCoordinates(vertex)) < 1;
    }
    const vertices = sampleItems(
      ways.flatMap((way) => way.vertices),
      100,
      3,
    ).filter(snapsToItself);

    const errorsSeconds = vertices.slice(0, 10).flatMap((from) => {
      const costsById = computeCosts(from.id);
      return vertices
        .slice(10, 40)
        .map((to) => Math.abs(getPathCost(findPath(from, to)) - costsById.get(to.id)));
    });

    expect(errorsSeconds).toHaveLength(300);
    expect(Math.max(...errorsSeconds)).toBeLessThan(0.1);
  });

  it('have a footpath within 50 m of at least 99% of the bus stops', () => {
    const { streets, busNetwork } = server.services;
    // A walk from a stop to itself goes to the nearest path and back.
    const nearStops = busNetwork.stops.filter((stop) =>
      streets.walkNetwork.findWalk(stop, stop, 100),
    );
    console.log(`${nearStops.length} of ${busNetwork.stops.length} bus stops are within 50 m`);

    expect(nearStops.length / busNetwork.stops.length).toBeGreaterThanOrEqual(0.99);
  });
});

it('reads every recorded car park that has car lots and a position', async () => {
  const rows = listSamplePaths('carparks-skip').flatMap((path) => readReferenceJson(path).value);
  const expectedRows = rows.filter(({ LotType, Location }) => LotType === 'C' && Location !== '');

  expect(await fetchCarParks({ fetchAllPages: async () => rows })).toHaveLength(
    expectedRows.length,
  );
});
