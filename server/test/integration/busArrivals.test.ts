import { describe, expect, it } from 'vitest';
import { SIMULATOR_ACCOUNT_KEY } from '../../dev/simulator/simulator.ts';
import { busArrivalsResponseSchema } from '../../src/schemas/bus.ts';
import { startTestServer } from '../testServer.ts';

const DAKOTA_PATH = '/bus-arrivals?stop=81189&service=30';
const UPSTREAM_PATH = '/datamall/v3/BusArrival';

describe('GET /bus-arrivals', () => {
  it('returns the next three buses in the documented shape', async () => {
    const { http } = await startTestServer();
    const { body } = await http.get(DAKOTA_PATH).expect(200);

    expect(busArrivalsResponseSchema.parse(body).next).toHaveLength(3);
  });

  it('responds with 404 for a stop that does not exist', async () => {
    const { http } = await startTestServer();
    const { body } = await http.get('/bus-arrivals?stop=00000').expect(404);

    expect(body.error.code).toBe('notFound');
  });

  it("has new estimates at each of the app's 20 s refreshes", async () => {
    const { http, clock } = await startTestServer();
    await http.get(DAKOTA_PATH);
    clock.advance(20_000);

    expect((await http.get(DAKOTA_PATH)).body.sourceTime).toBe('2027-01-08T12:00:20+08:00');
  });

  it('makes one upstream call for 1,000 concurrent requests', async () => {
    const { http, simulator } = await startTestServer();
    await Promise.all(Array.from({ length: 1000 }, () => http.get(DAKOTA_PATH).expect(200)));

    expect(simulator.state.requestCounts.get(UPSTREAM_PATH)).toBe(1);
  });
});

describe('GET /bus-arrivals with the upstream failing', () => {
  it('returns the cached estimates with their old source time', async () => {
    const { http, clock, simulator } = await startTestServer();
    const { body: cached } = await http.get(DAKOTA_PATH);
    simulator.state.fault = 'down';
    clock.advance(60_000);

    expect((await http.get(DAKOTA_PATH)).body).toEqual({ ...cached, feedStatus: 'stale' });
  });

  it('returns the cached estimates from a newly started server', async () => {
    const { http, databaseUrl } = await startTestServer();
    const { body: cached } = await http.get(DAKOTA_PATH);
    const restarted = await startTestServer({ databaseUrl, time: '2027-01-08T12:01:00+08:00' });
    restarted.simulator.state.fault = 'down';

    expect((await restarted.http.get(DAKOTA_PATH)).body).toEqual({
      ...cached,
      feedStatus: 'stale',
    });
  });

  it('still gives the first and last bus when nothing is cached', async () => {
    const { http, simulator } = await startTestServer();
    simulator.state.fault = 'html';

    expect((await http.get('/bus-arrivals?stop=84009&service=30')).body).toMatchObject({
      feedStatus: 'unavailable',
      services: [{ status: 'noEstimate', firstBus: '0530', lastBus: '2330' }],
    });
  });

  it('neither logs nor forwards the account key in a quota error', async () => {
    const { http, simulator, logLines } = await startTestServer();
    simulator.state.fault = 'quota';
    const { text } = await http.get(DAKOTA_PATH);

    expect(logLines.join()).toContain('exceeded the DataMall quota');
    expect(text + logLines.join()).not.toContain(SIMULATOR_ACCOUNT_KEY);
  });
});

describe('GET /nearby-stops', () => {
  it('lists the stops within 500 m, nearest first', async () => {
    const { http } = await startTestServer();
    const { body } = await http.get('/nearby-stops?lat=1.309&lng=103.8885').expect(200);

    expect(body.stops.map(({ stopCode }) => stopCode)).toEqual(['81181', '81189']);
  });
});
