import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/lib/singaporeTime.ts';
import { setUpColdFeedServer } from '../coldFeedServer.ts';
import { runQuery } from '../databases.ts';
import { startTestServer } from '../testServer.ts';

const DAKOTA = { code: 'CC8', name: 'Dakota' };
const BISHAN = { code: 'NS17', name: 'Bishan' };
const BUGIS = { code: 'DT14', name: 'Bugis' };

const server = await setUpColdFeedServer();
const { getIsoTime } = server;

function setTime(timeOfDay, dayOffset) {
  server.clock.setTime(getIsoTime(timeOfDay, dayOffset));
}

async function ask(intent, slots, lang = 'en') {
  const { text, cards, clarification } = await server.askQuery({ intent, ...slots }, { lang });
  return { text, clarification, payload: cards[0]?.payload };
}

describe('train status', () => {
  function askStatus(scenario, slots = { line: 'CCL' }, lang) {
    server.simulator.state.alertScenario = scenario;
    return ask('trainStatus', slots, lang);
  }

  it.each([
    ['normal', 'normal', 'The Circle Line is running normally.'],
    ['planned', 'normal', 'do check the service notice for the Circle Line'],
    ['delayed', 'delayed', 'Botanic Gardens towards HarbourFront, so allow about 10 more minutes'],
    ['disrupted', 'disrupted', 'between Paya Lebar and Serangoon. Free buses are running.'],
    ['disrupted-no-message', 'disrupted', 'is disrupted between Paya Lebar and Serangoon.'],
    ['recovered', 'normal', 'running normally. Free buses are running.'],
  ])('reports the %s scenario as %s', async (scenario, status, expectedText) => {
    const { text, payload } = await askStatus(scenario);

    expect(payload.lines).toMatchObject([{ line: 'CCL', status }]);
    expect(text).toContain(expectedText);
  });

  it.each([
    ['normal', null],
    ['disrupted', expect.stringContaining('power fault')],
  ])('acceptance check 7: "circle line ok?" gives a %s status card', async (status, message) => {
    server.simulator.state.alertScenario = status;

    expect((await server.ask('circle line ok?')).cards).toMatchObject([
      { type: 'trainStatus', payload: { lines: [{ line: 'CCL', status, message }] } },
    ]);
  });

  it('appears on the card of a station on the affected line only', async () => {
    server.simulator.state.alertScenario = 'delayed';

    expect((await ask('stationCrowd', { station: BISHAN })).payload.incidents).toEqual([
      { line: 'CCL', status: 'delayed' },
    ]);
    expect((await ask('stationCrowd', { station: BUGIS })).payload.incidents).toEqual([]);
  });

  it('points to the last trains late at night', async () => {
    setTime('23:30');

    expect((await askStatus('normal')).text).toContain('check the last train');
  });

  it('names every affected line, in Chinese, when no line is asked for', async () => {
    const { text } = await askStatus('two-lines', {}, 'zh');

    expect(text).toBe(
      '东西线裕廊东至波那维斯达之间往巴西立方向服务受阻，请多预留约 35 分钟。环线巴耶利峇至实龙岗之间服务受阻。现在有免费巴士可搭。',
    );
  });

  it('gives the planner the disrupted stations', async () => {
    await askStatus('disrupted');

    expect(await server.services.rail.status.listDisruptedSegments()).toEqual([
      { line: 'CCL', codes: ['CC9', 'CC10', 'CC11', 'CC12', 'CC13'] },
    ]);
  });

  it('is unknown when the feed fails', async () => {
    server.simulator.state.fault = 'html';

    const { text, payload } = await askStatus('normal');

    expect(payload).toMatchObject({ feedStatus: 'unavailable', lines: [{ status: 'unknown' }] });
    expect(text).not.toContain('normal');
  });

  it('dates the last good status instead of calling the line normal', async () => {
    await askStatus('normal');
    server.simulator.state.fault = 'html';
    server.clock.advance(10 * MINUTE_MS);

    const { text } = await askStatus('normal');

    expect(text).toMatch(/^I can't get live train status.* as of 12:00\.$/);
  });

  it('says when a closed line opens', async () => {
    setTime('02:30', 2);

    expect((await askStatus('normal')).text).toBe(
      'The Circle Line is closed now. Trains start at 06:00 today.',
    );
  });
});

describe('first and last trains', () => {
  const askTrains = (firstOrLast, slots) =>
    ask('trainFirstLast', { station: DAKOTA, firstOrLast, ...slots });

  it("gives tonight's last trains after midnight", async () => {
    setTime('00:02', 1);

    const { text, payload } = await askTrains('last');

    expect(payload.times.dayType).toBe('weekday');
    expect(text).toMatch(/Still to come: 00:\d\d to Tai Seng and 00:\d\d clockwise via Promenade/);
  });

  it('defaults to the last trains late at night', async () => {
    setTime('23:10');

    expect((await askTrains(undefined)).payload.topic).toBe('lastTrain');
  });

  it('gives the next first train once the last has gone', async () => {
    setTime('02:00', 1);

    expect((await askTrains('last')).text).toMatch(
      /left at 00:\d\d\. Trains start at 05:\d\d today/,
    );
  });

  it("gives tomorrow's first train once today's has gone", async () => {
    const { text, payload } = await askTrains('first');

    expect(text).toContain('First trains from Dakota tomorrow');
    expect(payload.times.dayType).toBe('saturday');
  });

  it('answers only for the direction that is asked for', async () => {
    const to = { name: 'Jurong East', lat: 1.3332, lng: 103.7423 };

    expect((await askTrains('last', { station: BISHAN, to })).text).toMatch(
      /^Last train from Bishan tonight: \S+ to Jurong East\./,
    );
  });

  it('plans the last connection to a station that is not a terminus', async () => {
    const to = { name: 'Bedok', lat: 1.324, lng: 103.93 };

    const { cards } = await server.askQuery({
      intent: 'trainFirstLast',
      station: DAKOTA,
      firstOrLast: 'last',
      to,
    });

    expect(cards.map(({ type }) => type)).toEqual(['route', 'station']);
  });

  it("gives an interchange's last trains as a range", async () => {
    expect((await askTrains('last', { station: BISHAN })).text).toMatch(
      /tonight: \S+ to \S+, depending on your direction/,
    );
  });

  it('mentions short trains only when one leaves after every full train', async () => {
    expect((await askTrains('last', { station: BISHAN })).text).toContain('Later trains');
    expect((await askTrains('last', { station: DAKOTA })).text).not.toContain('Later trains');
  });

  it('gives the date of a day that is a week or more ahead', async () => {
    expect((await askTrains('first', { time: getIsoTime('12:00', 7) })).text).toMatch(
      /from Dakota on \d+ \w+:/,
    );
  });

  it('marks an expired timetable in the answer and warns the operator', async () => {
    await runQuery(server.databaseUrl, `UPDATE rail_schedules SET end_date = '2026-12-31'`);
    const restarted = await startTestServer({ databaseUrl: server.databaseUrl });

    const { text } = await restarted.askQuery({
      intent: 'trainFirstLast',
      station: DAKOTA,
      firstOrLast: 'last',
    });

    expect(text).toMatch(/^Last trains from Dakota.* out of date/);
    expect(
      restarted.logLines.filter((line) => line.includes('train-gtfs.zip has expired')),
    ).toHaveLength(1);
  });
});

describe('station crowding', () => {
  function setReadings(EndTime, levels) {
    const value = Object.entries(levels).map(([Station, CrowdLevel]) => ({
      Station,
      CrowdLevel,
      EndTime,
    }));
    server.simulator.state.bodyOverrides.set('/datamall/PCDRealTime', { value });
  }

  const getReply = async (slots) => (await ask('stationCrowd', { station: BISHAN, ...slots })).text;

  it.each([
    [{ NS17: 'l', CC15: 'l' }, 'not crowded'],
    [
      { NS17: 'h', CC15: 'l' },
      'very crowded on the North-South Line and not crowded on the Circle Line',
    ],
    [{ NS17: 'NA', CC15: 'm' }, 'moderately crowded on the Circle Line'],
  ])('words the levels %o', async (levels, expectedPhrase) => {
    setReadings(getIsoTime('11:40'), levels);

    expect(await getReply()).toBe(`Bishan is ${expectedPhrase}, as of 11:40.`);
  });

  it('ignores a reading that is hours old', async () => {
    setReadings(getIsoTime('08:00'), { NS17: 'h' });

    expect(await getReply()).toContain("can't get the crowd level");
  });

  it('ignores the feed while the station is closed', async () => {
    setTime('02:30');
    setReadings(getIsoTime('02:10'), { NS17: 'h' });

    expect(await getReply()).toBe('Bishan is closed now.');
  });

  it('uses the forecast for later today', async () => {
    expect(await getReply({ time: getIsoTime('18:10') })).toMatch(
      /expected to be (very|moderately) crowded.* at 18:10/,
    );
  });

  it('has no forecast for another day', async () => {
    expect(await getReply({ time: getIsoTime('18:10', 3) })).toContain('no crowd forecast');
  });
});

describe('exits and lifts', () => {
  it('names the exit for a landmark while the feeds are down', async () => {
    server.simulator.state.fault = 'down';

    const { text } = await ask('stationExits', { station: BUGIS, searchTerm: 'raffles hospital' });

    expect(text).toBe('At Bugis, take Exit B for Raffles Hospital.');
  });

  it("finds a lift outage that is filed under the interchange's other code", async () => {
    const { text, payload } = await ask('stationExits', { station: BISHAN, topic: 'lift' });

    expect(payload.liftOutages).toMatchObject([{ exitName: 'A' }]);
    expect(text).toContain('The lift at Exit A is under maintenance');
  });

  it('suggests a step-free exit when the question is about lifts', async () => {
    const to = { name: 'Raffles Hospital', lat: 1.3011, lng: 103.8573 };

    expect((await ask('stationExits', { station: BUGIS, topic: 'lift', to })).text).toContain(
      'take Exit D',
    );
  });

  it('reports lift maintenance as unknown when its feed fails', async () => {
    server.simulator.state.fault = 'garbage';

    const { text } = await ask('stationExits', { station: BUGIS, topic: 'lift' });

    expect(text).toBe("Bugis has a lift at Exit D. I can't check for lift maintenance right now.");
  });
});

describe('a station question', () => {
  it('asks for a location when it has no station', async () => {
    expect((await ask('stationCrowd')).clarification).toEqual({ kind: 'location' });
  });

  it('says that an unknown code is not a station', async () => {
    const { text } = await ask('stationExits', { station: { code: 'ZZ9', name: 'Nowhere' } });

    expect(text).toContain("I don't know that station");
  });

  it('points out a line that does not call there', async () => {
    const { text } = await ask('trainFirstLast', { station: DAKOTA, line: 'DTL' });

    expect(text).toMatch(/^The Downtown Line doesn't stop at Dakota\. Trains leave Dakota/);
  });
});
