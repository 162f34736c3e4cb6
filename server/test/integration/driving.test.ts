import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { SHUTTLE_STOPS } from '../../src/domain/campus/shuttleTable.ts';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { decodePolyline } from '../../src/lib/polyline.ts';
import { formatIsoTime, HOUR_MS, MINUTE_MS } from '../../src/lib/singaporeTime.ts';
import { driveCardSchema } from '../../src/schemas/driving.ts';
import { buildCarParkRow } from '../builders/driving.ts';
import { startSharedTestServer, type TestServer } from '../testServer.ts';

const FEED_PATH = '/datamall/CarParkAvailabilityv2';
const BISHAN = { name: 'Bishan', nameZh: '碧山', lat: 1.3515, lng: 103.8483 };
const VIVOCITY = { name: 'VivoCity', nameZh: '怡丰城', lat: 1.264, lng: 103.822 };
const LONDON = { name: 'London', lat: 51.5, lng: -0.1 };

let server: TestServer;

beforeAll(async () => {
  server = await startSharedTestServer();
});

afterAll(() => server.close());

beforeEach(() => {
  server.simulator.state.fault = 'none';
  server.simulator.state.bodyOverrides.clear();
  // Expires the cached feed.
  server.clock.advance(MINUTE_MS);
});

function setCarParks(...overrides) {
  server.simulator.state.bodyOverrides.set(FEED_PATH, { value: overrides.map(buildCarParkRow) });
}

async function askQuery(query, lang = 'en') {
  const response = await server.askQuery(query, { lang });
  return { ...response, payload: response.cards[0]?.payload };
}

function askDrive(slots = {}, lang?) {
  return askQuery({ intent: 'drive', from: BISHAN, to: VIVOCITY, ...slots }, lang);
}

function askCarPark(slots = {}) {
  return askQuery({ intent: 'carPark', near: VIVOCITY, ...slots });
}

async function getDriveMinutes(time) {
  return (await askDrive({ time, timeMode: 'departAt' })).payload.driveMin;
}

describe('a drive question', () => {
  it('gives the drive and the car parks in the documented shape', async () => {
    const { payload } = driveCardSchema.parse((await askDrive()).cards[0]);

    expect(payload.mainRoads).toContainEqual(expect.objectContaining({ name: 'CTE' }));
    expect(payload.carParks[0].name).toBe('VivoCity P2');
  });

  it('draws a line from the origin to the destination', async () => {
    const points = decodePolyline((await askDrive()).payload.polyline);

    expect(getDistanceMeters(points[0], BISHAN)).toBeLessThan(250);
    expect(getDistanceMeters(points.at(-1), VIVOCITY)).toBeLessThan(250);
  });

  it.each([
    ['en', /^The drive from Bishan to VivoCity .* usually takes \d+ min .* about 120 lots free\.$/],
    ['zh', /^从碧山开车到怡丰城.*一般要 \d+ 分钟。.*约有 120 个空位。$/],
  ])('states the typical time and where to park for lang=%s', async (lang, expectedText) => {
    setCarParks({ AvailableLots: 120 });

    expect((await askDrive({}, lang)).text).toMatch(expectedText);
  });

  it('takes longer in the weekday peak than on a public holiday', async () => {
    const holidayMinutes = await getDriveMinutes('2027-02-08T08:00:00+08:00');

    expect(await getDriveMinutes('2027-02-01T08:00:00+08:00')).toBeGreaterThan(holidayMinutes);
  });

  it('counts back from an arrival time', async () => {
    const time = '2027-01-09T09:00:00+08:00';
    const { text, payload } = await askDrive({ time, timeMode: 'arriveBy' });

    expect(Date.parse(payload.departureTime)).toBe(Date.parse(time) - payload.driveMin * MINUTE_MS);
    expect(text).toMatch(/^Leave by 08:\d\d tomorrow/);
  });

  it('leaves now when the arrival time cannot be met', async () => {
    const now = formatIsoTime(server.clock.now());
    const { text, payload } = await askDrive({ time: now, timeMode: 'arriveBy' });

    expect(payload.departureTime).toBe(now);
    expect(text).toContain('even leaving now');
  });

  it('ends a drive to Johor at the nearer checkpoint, and says so', async () => {
    const { text, payload } = await askDrive({
      to: { name: 'Johor Bahru', lat: 1.465, lng: 103.767 },
    });

    expect(payload.to.name).toBe('Woodlands Checkpoint');
    expect(text).toContain("doesn't count the queue");
  });

  it('requests the location when there is no origin', async () => {
    expect((await askDrive({ from: undefined })).clarification).toEqual({ kind: 'location' });
  });

  it.each([
    ['no destination', undefined, 'Where'],
    ['the origin as its destination', BISHAN, 'short walk'],
    ['an island with no road', { name: 'Pulau Ubin', lat: 1.412, lng: 103.96 }, "can't find a way"],
    ['another country', LONDON, 'Singapore'],
  ])('explains why there is no card for %s', async (_, to, expectedText) => {
    expect(await askDrive({ to })).toMatchObject({
      text: expect.stringContaining(expectedText),
      cards: [],
    });
  });
});

describe('a car park question', () => {
  it('lists the car parks within 1 km, nearest first, with no drive time', async () => {
    setCarParks(
      { CarParkID: 'far', Location: '1.28 103.822' },
      { CarParkID: 'second', Location: '1.268 103.822' },
      { CarParkID: 'first', Location: '1.265 103.822' },
    );
    const { payload } = await askCarPark();

    expect(payload.carParks).toMatchObject([
      { id: 'LTA-first', distanceM: 111 },
      { id: 'LTA-second', distanceM: 445 },
    ]);
    expect(payload).not.toHaveProperty('driveMin');
  });

  it('suggests the next car park when the nearest is full', async () => {
    setCarParks(
      { AvailableLots: -3 },
      { CarParkID: '2', Development: 'Seah Im', Location: '1.268 103.822' },
    );

    expect((await askCarPark()).text).toBe(
      'The nearest car park is full, but Seah Im (445 m away) has about 120 lots free.',
    );
  });

  it.each([
    ['every car park is full', { AvailableLots: 0 }, 'all full'],
    ['the feed covers no car park nearby', { Location: '1.4 103.8' }, 'No car park'],
  ])('says so when %s', async (_, row, expectedText) => {
    setCarParks(row);

    expect((await askCarPark()).text).toContain(expectedText);
  });

  it('requests the location when there is no place', async () => {
    expect((await askCarPark({ near: undefined })).clarification).toEqual({ kind: 'location' });
  });

  it('gives no card for another country', async () => {
    expect((await askCarPark({ near: LONDON })).cards).toEqual([]);
  });
});

describe('with the car park feed failing', () => {
  it('gives the last counts with their original source time', async () => {
    const [liveCard] = (await askCarPark()).cards;
    server.simulator.state.fault = 'down';
    server.clock.advance(5 * MINUTE_MS);

    expect((await askCarPark()).cards).toEqual([
      { ...liveCard, payload: { ...liveCard.payload, feedStatus: 'stale' } },
    ]);
  });

  it('still gives the drive once the last counts are too old to use', async () => {
    server.simulator.state.fault = 'down';
    server.clock.advance(3 * HOUR_MS);

    expect(await askDrive()).toMatchObject({
      text: expect.stringContaining("can't get car park lots"),
      payload: { driveMin: expect.any(Number), carParks: [], feedStatus: 'unavailable' },
    });
  });
});

describe('the sample streets', () => {
  it('reach every station, bus stop and shuttle stop on foot and by car', () => {
    const { streets, busNetwork } = server.services;
    const unreachableSites = [...STATIONS, ...busNetwork.stops, ...SHUTTLE_STOPS].filter(
      (site) =>
        !streets.walkNetwork.findWalk(BISHAN, site) || !streets.driveNetwork.findPath(BISHAN, site),
    );

    expect(unreachableSites).toEqual([]);
  });
});
