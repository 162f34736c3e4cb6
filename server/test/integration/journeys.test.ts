import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/lib/singaporeTime.ts';
import { toUserLocation } from '../../src/lib/userLocation.ts';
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

const SENTOSA = { name: 'Sentosa', lat: 1.2555, lng: 103.8212 };
const ZOO = { name: 'Singapore Zoo', lat: 1.4043, lng: 103.7905 };

const server = await setUpColdFeedServer();
const { getIsoTime, services } = server;
const { ask, askRoute } = createRouteClient(server);

describe('a route question', () => {
  it.each([
    ['Bugis to Bedok', 'en', /^Take the East-West Line\. It's about \d+ min to Bedok and costs/],
    ['武吉士到勿洛', 'zh', /^搭东西线。到勿洛大约 \d+ 分钟，车资/],
  ])('answers "%s" with a direct train', async (question, lang, expectedText) => {
    const { text, option } = await ask(question, { lang });

    expect(text).toMatch(expectedText);
    expect(option.legs).toMatchObject([
      { line: 'EWL', stops: 7, heading: { terminus: { name: 'Pasir Ris' } } },
    ]);
  });

  it('acceptance check 4: starts from a saved place at any sample address', async () => {
    const csvText = readFileSync(new URL('../../dev/sample/files/addresses.csv', import.meta.url));
    for (const row of parse(csvText, { columns: true })) {
      const position = { lat: Number(row.lat), lng: Number(row.lng) };
      const savedPlaces = [{ placeholder: '{0}', ...position }];

      expect((await ask('{0} to changi', { savedPlaces })).route).toMatchObject({
        from: { name: '{0}', ...position },
        timing: 'now',
      });
    }
  });

  it.each([
    ['north', 1.3025, /[AB]/],
    ['south', 1.2985, /[CD]/],
  ])('leaves by a %s exit for a destination on that side', async (name, lat, expectedExit) => {
    const { option } = await askRoute(BEDOK, { name, lat, lng: BUGIS.lng });

    expect(option.legs.at(-1).exitName).toMatch(expectedExit);
  });

  it('stays aboard a Circle Line train from one lap to the next', async () => {
    const { rides } = await askRoute(getLocation('CC31'), DAKOTA, { mode: 'mrt' });

    expect(rides).toMatchObject([{ line: 'CCL', fromCode: 'CC31', toCode: 'CC8' }]);
  });

  it('stays aboard an LRT train through the terminus of its loop', async () => {
    const { rides } = await askRoute(getLocation('SW2'), getLocation('SW8'), { mode: 'mrt' });

    expect(rides).toMatchObject([{ line: 'SKLRT', stops: 3 }]);
  });

  it('leads to HarbourFront and the Sentosa Express for a place on Sentosa', async () => {
    const { text, route } = await askRoute(BISHAN, SENTOSA);

    expect(route.to.name).toBe('HarbourFront');
    expect(text).toContain('From there, take the Sentosa Express');
  });

  it.each([
    ['from HarbourFront to Sentosa', getLocation('NE1'), SENTOSA, /^Take the Sentosa Express/],
    ['from Sentosa', SENTOSA, BISHAN, /The Sentosa Express also links/],
    ['to the zoo', BISHAN, ZOO, /The Mandai shuttle also links/],
  ])('mentions the privately run link %s', async (_, from, to, expectedText) => {
    expect((await askRoute(from, to)).text).toMatch(expectedText);
  });

  it('avoids a line on request', async () => {
    const { route } = await askRoute(BUGIS, BEDOK, { avoidLine: 'EWL' });

    expect(route.options.flatMap(({ legs }) => legs.map(({ line }) => line))).not.toContain('EWL');
  });

  it('suggests walking when that is best', async () => {
    const { text, option } = await askRoute(BEDOK, BEDOK_BLOCK);

    expect(text).toMatch(/^You can walk to Blk 201/);
    expect(option.fareCents).toBe(0);
  });

  it('says so when the requested mode cannot make the journey', async () => {
    const { text, rides } = await askRoute(BEDOK, CHANGI_VILLAGE, { mode: 'mrt' });

    expect(text).toMatch(/^I can't find a way by MRT alone\./);
    expect(rides.at(-1).line).toBe('2');
  });

  it('plans a kept query from a stop that was renamed, with the current name', async () => {
    const { name, lat, lng } = services.busNetwork.findStop('84009');
    const { rides } = await askRoute({ name: 'Bedok Temp Int', lat, lng }, DAKOTA, { mode: 'bus' });

    expect(rides[0]).toMatchObject({ from: name, fromCode: '84009' });
  });

  it('asks for the location when there is no origin', async () => {
    expect((await askRoute(undefined, BEDOK)).clarification).toEqual({ kind: 'location' });
  });

  it.each([
    [undefined, /^Where would you like to go\?/],
    [BEDOK, /already there/],
    [{ name: 'London', lat: 51.5, lng: -0.1 }, /Singapore/],
    [{ name: 'Pulau Semakau', lat: 1.2, lng: 103.77 }, /^I can't find a way from Bedok/],
  ])('gives no card for to=%o', async (to, expectedText) => {
    const { text, route } = await askRoute(BEDOK, to);

    expect(text).toMatch(expectedText);
    expect(route).toBeUndefined();
  });
});

describe('the time of a route', () => {
  it('arrives shortly before the requested time', async () => {
    server.clock.setTime(getIsoTime('07:00'));
    const { text, option } = await ask('reach raffles place by 9am from lakeside');

    expect(text).toMatch(/^Leave by 08:\d\d today/);
    expect(option.arrivalIso).toMatch(/T(08:5\d|09:00)/);
  });

  it('gives the earliest arrival when the requested one is too soon', async () => {
    const slots = { time: getIsoTime('12:05'), timeMode: 'arriveBy' };

    expect((await askRoute(BUGIS, BEDOK, slots)).text).toMatch(/^The earliest you can reach Bedok/);
  });

  it('gives a last train after which no train connects', async () => {
    const { route, rides } = await ask('last train from bugis to punggol');
    expect(route.timing).toBe('last');

    server.clock.setTime(rides[0].departureIso);
    server.clock.advance(MINUTE_MS);
    expect((await ask('last train from bugis to punggol')).text).toMatch(
      /^(No more trains|Nothing runs)/,
    );
  });

  it('names the night of a last connection on another day', async () => {
    const slots = { firstOrLast: 'last', time: getIsoTime('12:00', 2) };

    expect((await askRoute(BUGIS, BEDOK, slots)).text).toContain('on Sunday night');
  });

  it('gives the first journey of the morning when nothing runs', async () => {
    server.clock.setTime(getIsoTime('02:30', 1));

    expect((await askRoute(BUGIS, BEDOK)).text).toMatch(
      /^Nothing runs to Bedok at that time\. The first connection is .* at 0[56]:\d\d today\.$/,
    );
  });
});

describe('a fare question', () => {
  it('gives the train fare between two stations', async () => {
    const { text, option } = await ask('fare tampines to bugis');

    expect(text).toMatch(/^Tampines to Bugis costs about \$2\.\d\d with an adult card\./);
    expect(option.legs).toMatchObject([{ mode: 'mrt' }]);
  });

  it('gives the train fare when only buses are still running', async () => {
    server.clock.setTime(getIsoTime('23:59'));
    const { route, rides } = await askRoute(BEDOK, BUGIS, { intent: 'fare' });

    expect(route.timing).toBe('nextMorning');
    expect(rides).toMatchObject([{ line: 'EWL' }]);
  });

  it('starts "from here" at the user location, and spaces a Latin name in Chinese', async () => {
    const query = { intent: 'fare', from: toUserLocation(BUGIS), to: BEDOK_BLOCK };

    expect((await server.askQuery(query, { lang: 'zh' })).text).toMatch(/^从这里到 Blk 201，/);
  });

  it('explains the pre-peak discount', async () => {
    server.clock.setTime(getIsoTime('07:00'));
    const { text, option } = await ask('fare tampines to bugis');

    expect(option.prePeakDiscountCents).toBe(50);
    expect(text).toContain('tapping in before 07:45');
  });
});
