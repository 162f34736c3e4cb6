import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { bundleMapPage } from '../../scripts/bundleMapPage.ts';
import { decodePolyline } from '../../src/lib/polyline.ts';
import { campusResponseSchema, shuttleCardSchema } from '../../src/schemas/campus.ts';
import { basemapResponseSchema, mapBusesResponseSchema } from '../../src/schemas/map.ts';
import { startSharedTestServer } from '../testServer.ts';

const BUSES_PATH = '/map/buses?stop=81189&service=30';
const ISLAND_TILE_PATH = '/tiles/10/807/508.mvt';

const { http, ask, clock, simulator, close } = await startSharedTestServer();
afterAll(close);

describe('GET /map/buses', () => {
  it('returns a path through the stop', async () => {
    const { body } = await http.get(BUSES_PATH).expect(200);
    const { polylines, lat, lng } = mapBusesResponseSchema.parse(body);

    expect(polylines.flatMap(decodePolyline)).toContainEqual({ lat, lng });
  });

  it('reports a new position after 20 s', async () => {
    const [before] = (await http.get(BUSES_PATH)).body.next;
    clock.advance(20_000);
    const [after] = (await http.get(BUSES_PATH)).body.next;

    expect(after.lng).toBeLessThan(before.lng);
  });

  it('responds with 404 for a service that does not call at the stop', async () => {
    await http.get('/map/buses?stop=81189&service=179').expect(404);
  });
});

describe('GET /tiles/{z}/{x}/{y}.mvt', () => {
  it('serves a compressed tile with cache headers', async () => {
    await http
      .get(ISLAND_TILE_PATH)
      .expect(200)
      .expect('Content-Type', 'application/vnd.mapbox-vector-tile')
      .expect('Content-Encoding', 'gzip')
      .expect('Cache-Control', 'public, max-age=86400');
  });

  it('decompresses the tile for a client without gzip', async () => {
    const request = http.get(ISLAND_TILE_PATH).set('Accept-Encoding', 'identity');
    const { body, headers } = await request.responseType('blob');

    expect(headers['content-encoding']).toBeUndefined();
    expect(body.toString()).toContain('earth');
  });

  it('responds with 304 to a revalidation', async () => {
    const { headers } = await http.get(ISLAND_TILE_PATH);

    await http.get(ISLAND_TILE_PATH).set('If-None-Match', headers.etag).expect(304);
  });

  it('responds with 204 outside the imported area', async () => {
    await http.get('/tiles/10/0/0.mvt').expect(204);
  });

  it.each(['16/0/0', '2/4/0', '2/-1/0', 'a/b/c'])('responds with 400 to %s', async (address) => {
    await http.get(`/tiles/${address}.mvt`).expect(400);
  });
});

describe('the map page', () => {
  it('is served with every file that it refers to', async () => {
    await bundleMapPage();
    const { text } = await http.get('/map/').expect(200).expect('Content-Type', /html/);
    const fileNames = Array.from(text.matchAll(/(?:src|href)="(.+?)"/g), ([, name]) => name);

    expect(fileNames).toEqual(['style.css', 'main.js']);
    for (const name of [...fileNames, 'worker.js']) await http.head(`/map/${name}`).expect(200);
  });

  it('receives the rail lines in their colors', async () => {
    const { tracks } = basemapResponseSchema.parse((await http.get('/map/basemap')).body);

    expect(tracks.map(({ color }) => color)).toContain('#009645');
  });
});

describe('GET /campus', () => {
  it('returns routes, stops and estimated vehicles for both campuses', async () => {
    const { campuses, isEstimate } = campusResponseSchema.parse((await http.get('/campus')).body);

    expect(isEstimate).toBe(true);
    expect(campuses.map(({ campus, routes }) => `${campus} ${routes.length}`)).toEqual([
      'nus 8',
      'ntu 4',
    ]);
    for (const { vehicles } of campuses) expect(vehicles).not.toEqual([]);
  });
});

describe('GET /campus/arrivals', () => {
  it('adds the live public buses next to the shuttle stop', async () => {
    const { body } = await http.get('/campus/arrivals?campus=ntu&stop=ntu-hall-2').expect(200);
    const [publicStop] = shuttleCardSchema.parse(body).payload.publicStops;

    expect(publicStop.services).toEqual([{ serviceNo: '179', etaIso: expect.any(String) }]);
  });

  it('lists the public buses without times when their feed fails', async () => {
    simulator.state.bodyOverrides.set('/datamall/v3/BusArrival', 'malformed');
    onTestFinished(() => simulator.state.bodyOverrides.clear());
    const { body } = await http.get('/campus/arrivals?campus=nus&stop=nus-central-library');

    expect(body.payload.publicStops[0].services).toContainEqual({ serviceNo: '95', etaIso: null });
  });

  it('leaves out the public buses that are not running', async () => {
    const untilNightMs = Date.parse('2027-01-09T03:00:00+08:00') - clock.now().getTime();
    clock.advance(untilNightMs);
    onTestFinished(() => clock.advance(-untilNightMs));
    const { body } = await http.get('/campus/arrivals?campus=ntu&stop=ntu-hall-2');

    expect(body.payload.publicStops).toEqual([]);
  });

  it('responds with 404 for a stop of the other campus', async () => {
    await http.get('/campus/arrivals?campus=nus&stop=ntu-hall-2').expect(404);
  });
});

describe('POST /ask', () => {
  it.each([
    ['D2 at utown', 'D2', 'nus-utown'],
    ['ntu red bus hall 2', 'CL-R', 'ntu-hall-2'],
  ])('answers "%s" with the arrivals of %s', async (text, routeId, stopId) => {
    const { payload } = shuttleCardSchema.parse((await ask(text)).cards[0]);

    expect(payload).toMatchObject({ routeId, stopId });
    expect(payload.services.find((service) => service.routeId === routeId).etaIsos).toHaveLength(3);
  });
});
