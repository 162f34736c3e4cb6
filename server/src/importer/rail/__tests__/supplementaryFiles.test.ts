import { describe, expect, it } from 'vitest';
import { createFeatureOsmSource } from '../../../../dev/sample/featureOsmSource.ts';
import { createTemporaryDirectory } from '../../../../test/temporaryFiles.ts';
import { readFareDistances } from '../fareDistanceFile.ts';
import { readStationExits } from '../stationExits.ts';

const NORTH_OF_DAKOTA = { lat: 1.3087, lng: 103.8885 };
const SOUTH_OF_DAKOTA = { lat: 1.3079, lng: 103.8885 };

const gtfsEntrances = [
  { stationCode: 'CC8', name: 'A', isEntrance: true, ...NORTH_OF_DAKOTA },
  { stationCode: 'CC8', name: 'B', isEntrance: true, ...SOUTH_OF_DAKOTA },
];

function buildOsmEntrance({ lat, lng }, tags) {
  return {
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { railway: 'subway_entrance', ...tags },
  };
}

function readExits({ fileRows, stops = [], features = [], landmarks = [] }) {
  const header = 'station_code,exit_name,lat,lng,has_lift,landmarks';
  const dataDirectory = createTemporaryDirectory(
    fileRows && { 'station-exits.csv': [header, ...fileRows].join('\n') },
  );
  return readStationExits(
    { dataDirectory, readOsmElements: createFeatureOsmSource(features) },
    stops,
    landmarks,
  );
}

function readDistances(rows) {
  const text = ['from_station_code,to_station_code,distance_m,discount_cents', ...rows].join('\n');
  return readFareDistances(createTemporaryDirectory({ 'rail-fare-distances.csv': text }));
}

describe('readStationExits', () => {
  it("prefers the operator's file, where an empty cell means unknown", async () => {
    const exits = await readExits({
      fileRows: ['cc8,Exit C,,,,Market|School'],
      stops: gtfsEntrances,
    });

    expect(exits).toEqual([
      {
        station_code: 'CC8',
        name: 'C',
        lat: null,
        lng: null,
        has_lift: null,
        is_step_free: null,
        landmarks: ['Market', 'School'],
      },
    ]);
  });

  it('gives each landmark to the nearest GTFS entrance when there is no file', async () => {
    const landmarks = [
      { name: 'Market', lat: 1.3075, lng: 103.8885 },
      { name: 'Distant Mall', lat: 1.32, lng: 103.8885 },
    ];

    expect(await readExits({ stops: gtfsEntrances, landmarks })).toMatchObject([
      { name: 'A', landmarks: [] },
      { name: 'B', landmarks: ['Market'] },
    ]);
  });

  it('lists a prominent landmark before a nearer one', async () => {
    const landmarks = [
      { name: 'Hostel', lat: 1.3078, lng: 103.8885, prominence: 0.3 },
      { name: 'Mall', lat: 1.307, lng: 103.8885, prominence: 0.6 },
    ];
    const [, southExit] = await readExits({ stops: gtfsEntrances, landmarks });

    expect(southExit.landmarks).toEqual(['Mall', 'Hostel']);
  });

  it('falls back to OpenStreetMap when the GTFS has no entrances', async () => {
    const features = [buildOsmEntrance(NORTH_OF_DAKOTA, { ref: 'A', wheelchair: 'yes' })];

    expect(await readExits({ features })).toMatchObject([
      { station_code: 'CC8', name: 'A', is_step_free: true },
    ]);
  });

  it('takes wheelchair access only from the entrance of the same name', async () => {
    const features = [
      buildOsmEntrance({ lat: 1.3083, lng: 103.8885 }, { ref: 'B', wheelchair: 'no' }),
    ];

    expect(await readExits({ stops: gtfsEntrances, features })).toMatchObject([
      { is_step_free: null },
      { is_step_free: false },
    ]);
  });

  it.each([
    ['row 2: station_code: expected a known station code (found "ZZ9")', ['ZZ9,A,,,,']],
    ['row 2: expected both lat and lng, or neither', ['CC8,A,1.3,,,']],
    ['row 2: has_lift: expected true, false or an empty cell', ['CC8,A,,,maybe,']],
    ['row 3: duplicate key NS17/A', ['NS17,A,,,,', 'CC15,A,,,,']],
  ])('reports "%s"', async (expectedMessage, fileRows) => {
    await expect(readExits({ fileRows })).rejects.toThrow(`station-exits.csv, ${expectedMessage}`);
  });
});

describe('readFareDistances', () => {
  it('identifies each station by its first code', async () => {
    expect(await readDistances(['CC9,DT14,"4,800",'])).toEqual([
      {
        from_station_code: 'EW8',
        to_station_code: 'EW12',
        distance_meters: 4800,
        discount_cents: 0,
      },
    ]);
  });

  it.each([
    ['row 2: distance_m', ['EW8,EW12,5,0']],
    ['row 3: duplicate key EW12/EW8', ['EW8,EW12,4800,0', 'DT14,CC9,4900,0']],
  ])('reports "%s"', async (expectedMessage, rows) => {
    await expect(readDistances(rows)).rejects.toThrow(
      `rail-fare-distances.csv, ${expectedMessage}`,
    );
  });
});
