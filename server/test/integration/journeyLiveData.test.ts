import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/lib/singaporeTime.ts';
import { setUpColdFeedServer } from '../coldFeedServer.ts';
import {
  BEDOK,
  BEDOK_BLOCK,
  BISHAN,
  BUGIS,
  CHANGI_VILLAGE,
  DAKOTA,
  getLocation,
  createRouteClient,
} from '../routeQuestions.ts';
import { startTestServer } from '../testServer.ts';

const server = await setUpColdFeedServer();
const { getIsoTime, services, simulator } = server;
const { askRoute } = createRouteClient(server);

// Each test reads its feed first, so that the result does not depend on the route's feed timeout.
describe('live data in a route', () => {
  async function reportDisruption(testServer = server) {
    testServer.simulator.state.alertScenario = 'disrupted';
    await testServer.askQuery({ intent: 'trainStatus' });
  }

  it('avoids a disrupted segment and says why', async () => {
    await reportDisruption();
    const { text, route } = await askRoute(DAKOTA, BISHAN);
    const passedStops = route.options
      .flatMap(({ legs }) => legs)
      .flatMap((leg) => leg.intermediateStops ?? []);

    expect(text).toMatch(
      /^The Circle Line is disrupted between Paya Lebar and Serangoon\. This route avoids/,
    );
    expect(passedStops.map(({ name }) => name)).not.toContain('Tai Seng');
  });

  it.each([
    ['on another line', BUGIS, BEDOK, 0],
    ['on the next day', DAKOTA, BISHAN, 1],
  ])('ignores a disruption for a journey %s', async (_, from, to, dayOffset) => {
    await reportDisruption();
    const { route } = await askRoute(from, to, { time: getIsoTime('12:30', dayOffset) });

    expect(route.disruption).toBeUndefined();
  });

  it('gives the usual train fare during a disruption', async () => {
    const askFare = () => askRoute(DAKOTA, getLocation('CC12'), { intent: 'fare' });
    const { fareCents } = (await askFare()).option;
    server.clock.advance(10 * MINUTE_MS);
    await reportDisruption();

    expect((await askFare()).route).toMatchObject({
      options: [{ fareCents }],
      disruption: { line: 'CCL' },
    });
  });

  it('gives the estimate of a first bus that the rider can reach', async () => {
    const { rides } = await askRoute(CHANGI_VILLAGE, BEDOK);
    await services.busArrivals.getArrivals(rides[0].fromCode);
    const [walk, bus] = (await askRoute(CHANGI_VILLAGE, BEDOK)).option.legs;

    expect(bus.nextBus.serviceNo).toBe('2');
    expect(Date.parse(bus.nextBus.etaIso)).toBeGreaterThanOrEqual(Date.parse(walk.arrivalIso));
  });

  it('gives the scheduled headway when the feeds are down', async () => {
    simulator.state.fault = 'down';
    const [bus] = (await askRoute(CHANGI_VILLAGE, BEDOK)).rides;

    expect(bus.nextBus).toBeUndefined();
    expect(bus.headwayMin).toBe(11);
  });

  it('answers with the last known disruption before a hanging feed times out', async () => {
    const ownServer = await startTestServer();
    const query = { intent: 'route', from: DAKOTA, to: BISHAN };
    await reportDisruption(ownServer);
    await ownServer.askQuery(query);
    ownServer.clock.advance(10 * MINUTE_MS);
    ownServer.simulator.state.fault = 'hang';

    expect((await ownServer.askQuery(query)).cards[0].payload.disruption.line).toBe('CCL');
    expect(ownServer.logLines.join()).not.toContain('Feed request failed');
  });

  it.each([
    ['mentions rain at the origin', BEDOK_BLOCK, BUGIS, true],
    ['mentions rain at the destination', BUGIS, BEDOK_BLOCK, true],
    ['omits rain from a journey without walking', BUGIS, BEDOK, false],
  ])('%s', async (_, from, to, isExpected) => {
    server.clock.setTime(getIsoTime('15:00'));
    await server.askQuery({ intent: 'weather' });

    expect((await askRoute(from, to)).text.includes('Rain is forecast in Bedok')).toBe(isExpected);
  });
});
