import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { readReferenceJson } from '../islandFiles.ts';
import { FRIDAY_NOON } from '../testDoubles.ts';
import { startSharedTestServer } from '../testServer.ts';

const { ask, clock, simulator, services, close } = await startSharedTestServer();
afterAll(close);
beforeEach(() => {
  clock.setTime(FRIDAY_NOON);
  simulator.state.bodyOverrides.clear();
});

async function getPayload(text) {
  return (await ask(text)).cards[0].payload;
}

async function listPickerOptions(text, fields?) {
  return (await ask(text, fields)).clarification.options;
}

describe('stop and service references', () => {
  it('offers both Dakota stops for "30 dakota"', async () => {
    const options = await listPickerOptions('30 dakota');

    expect(options.map(({ query }) => query.stopCode).sort()).toEqual(['81181', '81189']);
  });

  it.each([
    ['7 at 01012', '7', /01012/],
    ['14E at 84211', '14e', /84211/],
    ['14a at 84009', '14A', /84009/],
    ['30 blk 60', '30', /81189/],
    ['73 serangoon garden circus', '73', /66271/],
    ['170 woodlands checkpoint', '170', /4610[19]/],
    ['2 at 99009', '2', /99009/],
  ])('resolves "%s"', async (text, serviceNo, stopCodePattern) => {
    const stopCode = expect.stringMatching(stopCodePattern);

    expect((await ask(text)).query).toMatchObject({ intent: 'busArrival', serviceNo, stopCode });
  });

  it('shows the road and code of each stop that shares a name', async () => {
    const options = await listPickerOptions('911 woodlands int');

    expect(options.map(({ detail }) => detail).sort()).toEqual([
      expect.stringMatching(/Woodlands Sq.*46008/),
      expect.stringMatching(/Woodlands Sq.*46009/),
    ]);
  });

  it('ranks stops that share a name by distance', async () => {
    const { code, lat, lng } = services.busNetwork.stops.findLast(({ name }) => name === 'Blk 1');
    const { query } = await ask('buses at blk 1', { location: { lat, lng } });

    expect(query.stopCode).toBe(code);
  });

  it('lists the services of a stop at which the asked service does not call', async () => {
    expect((await ask('30 at 43009')).text).toMatch(/doesn't stop at Bt Batok Int.* 61, 77/);
  });

  it('links stops across a gap in StopSequence', () => {
    const rows = readReferenceJson('data/bus-routes.json').filter(
      (row) => row.ServiceNo === '30' && row.Direction === 1,
    );
    const [{ calls }] = services.busNetwork.listPatterns('30');

    expect(calls.map(({ stop }) => stop.code)).toEqual(rows.map((row) => row.BusStopCode));
  });
});

describe('estimates and hours', () => {
  it.each(['315 at 66271', '136 at 66271'])('tells the two calls of "%s" apart', async (text) => {
    const { next } = await getPayload(text);

    expect(new Set(next.map(({ destinationName }) => destinationName)).size).toBe(2);
  });

  it('does not count a terminating arrival as the last bus', async () => {
    expect((await getPayload('last bus 14 at 84009')).services[0].lastBus).toBe('2345');
  });

  it("applies Friday's hours at 00:20 on Saturday", async () => {
    clock.setTime('2027-01-09T00:20:00+08:00');

    expect((await getPayload('225G at 84009')).services).toMatchObject([
      { status: 'operating', firstBus: '0505', lastBus: '0040' },
    ]);
  });

  it('reads 2400 as the end of the day', async () => {
    clock.setTime('2027-01-08T23:50:00+08:00');

    expect((await ask('last bus 225W at 84009')).text).toContain('in 10 min');
  });

  it('gives the next day of a Sunday-only service', async () => {
    expect((await ask('14A at 84009')).text).toMatch(/not in operation.*08:04 on Sunday/);
  });

  it('answers for a service with no times on any day', async () => {
    expect((await ask('last bus 950 at 47711')).text).toContain('no published');
  });

  it('uses Sunday times on a public holiday', async () => {
    clock.setTime('2027-02-08T12:00:00+08:00');

    expect((await getPayload('14 at 84009')).services[0].firstBus).toBe('0545');
  });

  it('reports no estimate for a running service that the feed omits', async () => {
    clock.setTime('2027-01-08T20:49:00+08:00');
    simulator.state.bodyOverrides.set('/datamall/v3/BusArrival', { Services: [] });

    expect((await getPayload('97 at 20059')).services[0].status).toBe('noEstimate');
  });
});
