import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runWithPool } from '../../src/db/pool.ts';
import { listLandmarks } from '../../src/domain/places/placeRepository.ts';
import { FareDistances } from '../../src/domain/rail/fareDistances.ts';
import { FareService } from '../../src/domain/rail/fareService.ts';
import { getLineOfCode, LINE_IDS } from '../../src/domain/rail/lines.ts';
import { listStationDirections } from '../../src/domain/rail/stationDirections.ts';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import { Timetable } from '../../src/domain/rail/timetable.ts';
import { createPbfSource } from '../../src/importer/osm/osmSource.ts';
import { readSchedules } from '../../src/importer/rail/gtfsSchedules.ts';
import { readGtfsStops } from '../../src/importer/rail/gtfsStops.ts';
import { readTripGroups } from '../../src/importer/rail/gtfsTrips.ts';
import { readStationExits } from '../../src/importer/rail/stationExits.ts';
import { groupBy } from '../../src/lib/collections.ts';
import { MINUTES_PER_DAY, SERVICE_DAY_START_MINUTE } from '../../src/lib/singaporeTime.ts';
import { getReferencePath, ISLAND_DATA_DIRECTORY, readReferenceText } from '../islandFiles.ts';
import { createTemporaryDirectory } from '../temporaryFiles.ts';
import { FRIDAY_NOON, silentLogger } from '../testDoubles.ts';
import { startSharedTestServer } from '../testServer.ts';

let server;
beforeAll(async () => {
  server = await startSharedTestServer();
});
afterAll(() => server.close());

function readEvaluationRows(fileName) {
  return parse(readReferenceText(`evaluation/${fileName}`), { columns: true });
}

function findStationByName(name) {
  return STATIONS.find((station) => station.name.toLowerCase() === name.toLowerCase());
}

describe('rail fares at noon on a weekday', () => {
  const rows = readEvaluationRows('rail-fares.csv');

  function listErrorCents(fares) {
    const time = new Date(FRIDAY_NOON);
    return rows.map((row) => {
      const fromCode = findStationByName(row.from_station).code;
      const toCode = findStationByName(row.to_station).code;
      const { fareCents } = fares.priceJourney([
        { mode: 'mrt', fromCode, toCode, boardTime: time, alightTime: time },
      ]);
      return Math.abs(fareCents - Number(row.expected_fare_cents));
    });
  }

  it('equal every recorded fare', () => {
    const exactCount = listErrorCents(server.services.rail.fares).filter(
      (cents) => cents === 0,
    ).length;

    console.log(`With fare distances: ${exactCount} of ${rows.length} exact`);
    expect(exactCount).toBe(rows.length);
  });

  it('are close without the fare distances', () => {
    const errorCents = listErrorCents(
      new FareService(new FareDistances([]), server.services.calendar),
    );
    const countWithin = (limitCents) => errorCents.filter((cents) => cents <= limitCents).length;

    console.log(
      `Without: ${countWithin(0)} exact, ${countWithin(5)} within 5 cents, ${countWithin(11)} within 11, worst ${Math.max(...errorCents)}`,
    );
    expect(countWithin(11) / rows.length).toBeGreaterThan(0.98);
  });
});

describe('the timetable', () => {
  it.each([
    ['Friday', '2027-01-08', '_WD'],
    ['Saturday', '2027-01-09', '_WE'],
    ['holiday on a Monday', '2027-02-08', '_PH'],
    ['holiday on a Saturday', '2027-05-01', '_PH'],
    ['holiday on a Friday', '2027-03-26', '_PH'],
  ])('runs one schedule on each line on a %s', (_description, date, idPart) => {
    const { tripGroups } = server.services.rail.timetable.getDayTimetable(date);

    for (const line of LINE_IDS) {
      const lineGroups = tripGroups.filter((group) => group.line === line);
      const scheduleIds = new Set(lineGroups.map(({ scheduleId }) => scheduleId));
      expect([...scheduleIds], line).toEqual([expect.stringContaining(idPart)]);
    }
  });

  it("loads from LTA's original archive, and keeps its trains after it expires", async () => {
    const archive = readFileSync(getReferencePath('samples/datamall/gtfs-schedule.zip'));
    const directory = createTemporaryDirectory({ 'train-gtfs.zip': archive });
    const schedules = await readSchedules(directory);
    const tripGroups = await readTripGroups(directory, schedules, await readGtfsStops(directory));

    const timetable = new Timetable(schedules, tripGroups, server.services.calendar);

    const lines = timetable.getDayTimetable('2027-01-08').tripGroups.map(({ line }) => line);
    expect(new Set(lines)).toEqual(new Set(LINE_IDS));
    expect(timetable.isExpired('2027-01-08')).toBe(true);
  });
});

describe.each([
  ['Mon - Fri', '2027-01-08'],
  ['Sat', '2027-01-09'],
  ['Sun / PH', '2027-02-08'],
])('the posted last trains for %s', (postedDay, date) => {
  const postedRows = readEvaluationRows('posted-first-last-trains.csv').filter(
    ({ kind, day, time }) => kind === 'last' && day === postedDay && /^\d{4}/.test(time),
  );
  const rowsByStation = groupBy(postedRows, (row) => findStationByName(row.station));

  function listDirections(station) {
    return listStationDirections(server.services.rail.timetable.getDayTimetable(date), station);
  }

  function parseServiceMinute({ time }) {
    const minute = Number(time.slice(0, 2)) * 60 + Number(time.slice(2, 4));
    return minute < SERVICE_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute;
  }

  function reportAgreement(label, differencesMinutes) {
    const agreeingCount = differencesMinutes.filter((minutes) => Math.abs(minutes) <= 5).length;
    console.log(`${agreeingCount} of ${differencesMinutes.length} ${label} within 5 minutes`);
    return agreeingCount / differencesMinutes.length;
  }

  it("agree with most stations' latest departure", () => {
    const differencesMinutes = STATIONS.map((station) => {
      const posted = (rowsByStation.get(station) ?? []).map(parseServiceMinute);
      const scheduled = listDirections(station).map(
        ({ lastMinute, laterTrains }) => laterTrains.at(-1)?.minute ?? lastMinute,
      );
      return Math.max(...scheduled) - Math.max(...posted);
    });

    expect(reportAgreement('stations', differencesMinutes)).toBeGreaterThan(0.8);
  });

  // The posted directions of the Circle Line and the LRT loops do not name the timetable's termini.
  it('agree with the last full train in each direction of a line without a loop', () => {
    const differencesMinutes = STATIONS.flatMap((station) =>
      listDirections(station)
        .filter(({ code }) => !/CCL|LRT/.test(getLineOfCode(code)))
        .flatMap(({ heading, lastMinute }) => {
          const row = rowsByStation
            .get(station)
            ?.find(
              ({ towards, time }) => towards === heading.terminus.name && /^\d{4}$/.test(time),
            );
          return row ? lastMinute - parseServiceMinute(row) : [];
        }),
    );

    expect(reportAgreement('directions', differencesMinutes)).toBeGreaterThan(0.99);
  });
});

describe('exits without the supplementary file', () => {
  it.each([
    ['samples/datamall/gtfs-schedule.zip', 180],
    ['data/train-gtfs.zip', 100],
  ])('come from %s and OpenStreetMap', async (archivePath, minStationCount) => {
    const dataDirectory = createTemporaryDirectory({
      'train-gtfs.zip': readFileSync(getReferencePath(archivePath)),
    });
    const sources = { dataDirectory, readOsmElements: createPbfSource(ISLAND_DATA_DIRECTORY) };
    const landmarks = await runWithPool(server.databaseUrl, silentLogger, listLandmarks);

    const exits = await readStationExits(sources, await readGtfsStops(dataDirectory), landmarks);

    const stationCount = new Set(exits.map((exit) => exit.station_code)).size;
    const landmarkedCount = exits.filter((exit) => exit.landmarks.length > 0).length;
    console.log(
      `${exits.length} exits at ${stationCount} stations, ${landmarkedCount} with landmarks`,
    );
    expect(stationCount).toBeGreaterThanOrEqual(minStationCount);
  });
});
