import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sumBy } from '../../src/lib/aggregates.ts';
import { formatIsoTime } from '../../src/lib/singaporeTime.ts';
import { createPathSearch } from '../../src/planner/pathSearch.ts';
import { EARLIEST_ARRIVAL_PROFILE } from '../../src/planner/searchProfiles.ts';
import { toServiceTime } from '../builders/timetable.ts';
import {
  getReferencePath,
  ISLAND_DATA_DIRECTORY,
  readReferenceJson,
  readReferenceText,
} from '../islandFiles.ts';
import { createReferenceSearch } from '../referenceDijkstra.ts';
import { expectValidRoute } from '../routeChecks.ts';
import { sampleItems } from '../sampleItems.ts';
import { startSharedTestServer, type TestServer } from '../testServer.ts';

const MONDAY = '2027-01-11';

// An HDB postal code ends with the block number.
const HDB_BLOCKS = parse(readFileSync(join(ISLAND_DATA_DIRECTORY, 'addresses.csv')), {
  columns: true,
})
  .filter((row) => Number.parseInt(row.block) === Number(row.postal_code.slice(3)))
  .map(({ block, road, lat, lng }) => ({
    name: `${block} ${road}`,
    lat: Number(lat),
    lng: Number(lng),
  }));

let server: TestServer;

beforeAll(async () => {
  server = await startSharedTestServer({ time: `${MONDAY}T10:30:00+08:00` });
});

afterAll(() => server.close());

function samplePairs(count, seed) {
  const destinations = sampleItems(HDB_BLOCKS, count, seed + 1);
  return sampleItems(HDB_BLOCKS, count, seed).map((from, index) => ({
    from,
    to: destinations[index],
  }));
}

it('finds the same earliest arrival as Dijkstra for 300 pairs, from dawn to midnight', () => {
  const { timetables, endpoints } = server.services.journeys.network;
  const timetable = timetables.getTimetable(MONDAY);
  const findEarliestArrival = createReferenceSearch(timetable);
  const departureTimes = ['05:15', '08:00', '13:00', '18:30', '21:30', '23:30'].map(toServiceTime);

  for (const [index, { from, to }] of samplePairs(300, 1).entries()) {
    const request = {
      ...EARLIEST_ARRIVAL_PROFILE,
      access: endpoints.listFootpaths(from),
      egress: endpoints.listFootpaths(to),
      departureTime: departureTimes[index % departureTimes.length],
    };
    const paths = createPathSearch(timetable, request)(request);

    expect(paths.at(-1)?.arrivalTime).toBe(findEarliestArrival(request));
  }
});

it.each([
  ['08:00', 0.995],
  ['23:45', 0.5],
])(
  'gives valid options for 1,000 pairs of HDB blocks at %s',
  async (clockTime, minSameDayShare) => {
    const pairs = samplePairs(1000, 3);
    const timings = [];
    for (const pair of pairs) {
      const time = `${MONDAY}T${clockTime}:00+08:00`;
      const route = await server.services.journeys.findRoute({ intent: 'route', ...pair, time });
      if (!route) continue;
      expectValidRoute(route, server.services);
      timings.push(route.timing);
    }
    const sameDayCount = timings.filter((timing) => timing === 'departAt').length;
    console.log(`${clockTime}: ${timings.length} routes, ${sameDayCount} before the next morning`);

    expect(timings.length / pairs.length).toBeGreaterThanOrEqual(0.995);
    expect(sameDayCount / pairs.length).toBeGreaterThanOrEqual(minSameDayShare);
  },
);

describe('"fare from A to B" for every recorded station pair', () => {
  const answers = [];

  beforeAll(async () => {
    for (const row of parse(readReferenceText('evaluation/rail-fares.csv'), { columns: true })) {
      const question = `fare from ${row.from_station} to ${row.to_station}`;
      const { cards } = await server.ask(question);
      answers.push({ question, row, option: cards[0]?.payload.options?.[0] });
    }
  });

  it('gives the published fare', () => {
    const incorrectQuestions = answers
      .filter(({ row, option }) => option?.fareCents !== Number(row.expected_fare_cents))
      .map(({ question }) => question);

    expect(incorrectQuestions).toEqual([]);
  });

  it('gives in-vehicle minutes within 5 of the recorded ones for 95% of the pairs', () => {
    const closeCount = answers.filter(({ row, option }) => {
      const rides = option?.legs.filter(({ mode }) => mode === 'mrt') ?? [];
      return Math.abs(sumBy(rides, ({ minutes }) => minutes) - row.ride_minutes) <= 5;
    }).length;
    console.log(`${closeCount} of ${answers.length} ride times are within 5 minutes`);

    expect(closeCount / answers.length).toBeGreaterThanOrEqual(0.95);
  });
});

it.each(readdirSync(getReferencePath('evaluation/onemap-itineraries')))(
  'is within 15 percent or 4 minutes of OneMap in %s',
  async (fileName) => {
    const recording = readReferenceJson(`evaluation/onemap-itineraries/${fileName}`);
    const { plan, requestParameters } = recording.response ?? recording;
    const toLocation = ({ name, lat, lon }) => ({ name, lat, lng: lon });
    const { cards } = await server.askQuery({
      intent: 'route',
      from: toLocation(plan.from),
      to: toLocation(plan.to),
      time: MONDAY + formatIsoTime(new Date(plan.date)).slice(MONDAY.length),
      mode: requestParameters?.mode === 'BUS,WALK' ? 'bus' : undefined,
    });
    const minutes = Math.min(...cards[0].payload.options.map(({ totalMin }) => totalMin));
    const expectedMinutes = Math.min(...plan.itineraries.map(({ duration }) => duration / 60));
    console.log(`${fileName}: ${minutes} min, OneMap ${expectedMinutes.toFixed(1)}`);

    expect(Math.abs(minutes - expectedMinutes)).toBeLessThanOrEqual(
      Math.max(4, 0.15 * expectedMinutes),
    );
  },
);
