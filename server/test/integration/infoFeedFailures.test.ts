import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/lib/singaporeTime.ts';
import { setUpColdFeedServer } from '../coldFeedServer.ts';

const DAKOTA = { name: 'Dakota', lat: 1.308, lng: 103.888 };
const BEDOK = { name: 'Bedok', lat: 1.324, lng: 103.93 };
const REAL_TIME_PATH = '/datagovsg/v2/real-time/api';
const INTENTS = ['weather', 'air', 'checkpoint', 'taxi', 'bike'];

const { askQuery, clock, editUpstreamBody, getIsoTime, http, logLines, simulator } =
  await setUpColdFeedServer();

function askAll(near = DAKOTA) {
  return Promise.all(INTENTS.map((intent) => askQuery({ intent, near })));
}

it.each(['hang', 'quota', 'html', 'empty'])(
  'serves every cached card as stale under the fault "%s"',
  async (fault) => {
    clock.setTime(getIsoTime('09:00'));
    // Bicycle parking is cached for a day, the other feeds for minutes.
    await askQuery({ intent: 'bike', near: DAKOTA });
    clock.advance(DAY_MS - MINUTE_MS);
    const [liveAnswers, liveImage] = await Promise.all([askAll(), http.get('/cameras/2701')]);
    clock.advance(10 * MINUTE_MS);
    simulator.state.fault = fault;
    const [answers, image] = await Promise.all([askAll(), http.get('/cameras/2701').expect(200)]);

    expect(answers.map(({ cards }) => cards[0])).toEqual(
      liveAnswers.map(({ cards: [card] }) => ({
        ...card,
        payload: { ...card.payload, feedStatus: 'stale' },
      })),
    );
    expect(image.body.equals(liveImage.body)).toBe(true);
  },
);

it.each(['hang', 'quota', 'html', 'empty'])(
  'says what is unavailable under the fault "%s" with no usable cache',
  async (fault) => {
    simulator.state.fault = fault;
    const answers = await askAll(BEDOK);

    expect(answers.map(({ text }) => text)).toEqual(
      INTENTS.map(() => expect.stringMatching(/I can't .* right now/)),
    );
    expect((await http.get('/cameras/2701')).status).toBe(503);
  },
);

describe('one malformed row', () => {
  const listDataMallRows = (body) => body.value;

  it.each([
    [`${REAL_TIME_PATH}/two-hr-forecast`, 'weather', ({ data }) => data.items[0].forecasts],
    [`${REAL_TIME_PATH}/twenty-four-hr-forecast`, 'weather', ({ data }) => data.records[0].periods],
    [`${REAL_TIME_PATH}/four-day-outlook`, 'weather', ({ data }) => data.records[0].forecasts],
    ['/datamall/EstTravelTimes', 'checkpoint', listDataMallRows],
    ['/datamall/TrafficIncidents', 'checkpoint', listDataMallRows],
    ['/datamall/Traffic-Imagesv2', 'checkpoint', listDataMallRows],
    ['/datamall/Taxi-Availability', 'taxi', listDataMallRows],
    ['/datamall/v3/BicycleParking?Lat=1.308&Long=103.888&Dist=1', 'bike', listDataMallRows],
  ])('does not fail %s', async (path, intent, listRows) => {
    await editUpstreamBody(path, (body) => listRows(body).unshift({ Latitude: 'north', area: 7 }));
    logLines.length = 0;
    const { cards } = await askQuery({ intent, near: DAKOTA });

    expect(cards[0].payload.feedStatus).toBe('live');
    expect(logLines.join()).not.toContain('Feed request failed');
  });

  it.each([
    ['psi', 'psi_twenty_four_hourly', 'primary'],
    ['pm25', 'pm25_one_hourly', 'secondary'],
  ])('leaves the other four regions of %s', async (feedName, fieldName, indexName) => {
    await editUpstreamBody(`${REAL_TIME_PATH}/${feedName}`, ({ data }) => {
      data.items[0].readings[fieldName].north = null;
    });
    const { cards } = await askQuery({ intent: 'air' });

    expect(cards[0].payload[indexName].readings).toHaveLength(4);
  });
});
