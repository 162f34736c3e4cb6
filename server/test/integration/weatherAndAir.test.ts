import { describe, expect, it } from 'vitest';
import { toUserLocation } from '../../src/lib/userLocation.ts';
import { setUpColdFeedServer } from '../coldFeedServer.ts';

const BEDOK = { name: 'Bedok', nameZh: '勿洛', lat: 1.324, lng: 103.93 };
const CLEMENTI = { name: 'Clementi', lat: 1.315, lng: 103.765 };
const PSI_PATH = '/datagovsg/v2/real-time/api/psi';

const { askQuery, clock, editUpstreamBody, getIsoTime, services, simulator } =
  await setUpColdFeedServer();

async function askWeatherAt(timeOfDay, slots = {}, fields = {}) {
  clock.setTime(getIsoTime(timeOfDay));
  return (await askQuery({ intent: 'weather', near: BEDOK, ...slots }, fields)).text;
}

describe('a weather question', () => {
  it('is answered yes while the 2-hour forecast has rain', async () => {
    expect(await askWeatherAt('14:10', { topic: 'rain' })).toBe(
      'Yes, expect thundery showers around Bedok until 16:00. Bring an umbrella!',
    );
  });

  it('is answered in Chinese', async () => {
    expect(await askWeatherAt('14:10', { topic: 'rain' }, { lang: 'zh' })).toBe(
      '会下雨：16:00 之前，勿洛一带预计有雷阵雨。记得带伞！',
    );
  });

  it("names the forecast area nearest to the user's position", async () => {
    expect(await askWeatherAt('14:10', { topic: 'rain', near: toUserLocation(CLEMENTI) })).toBe(
      'No rain is forecast around Clementi until 16:00.',
    );
  });

  it('warns of rain later in the day', async () => {
    expect(await askWeatherAt('08:10')).toBe(
      'Partly cloudy around Bedok until 10:00. Thundery showers may follow from 12:00 to 18:00 today.',
    );
  });

  it('is answered for the island when there is no place', async () => {
    expect(await askWeatherAt('20:00', { near: undefined })).toBe(
      'Partly cloudy across Singapore until 22:00.',
    );
  });

  it('names the rainy regions of the 24-hour forecast for a later time', async () => {
    expect(await askWeatherAt('08:10', { near: undefined, time: getIsoTime('15:00') })).toContain(
      'Thundery showers in the east from 12:00 to 18:00 today.',
    );
  });

  it('counts rain in any remaining period of today', async () => {
    expect(await askWeatherAt('08:10', { topic: 'rain', time: getIsoTime('12:00') })).toMatch(
      /^Yes/,
    );
  });

  it('speaks for the whole of a dry day', async () => {
    const slots = { near: CLEMENTI, topic: 'rain', time: getIsoTime('12:00') };

    expect(await askWeatherAt('08:10', slots)).toBe('No rain is forecast around Clementi today.');
  });

  it('covers only Saturday and Sunday for the weekend', async () => {
    expect(await askWeatherAt('08:10', { topic: 'weekend' })).toMatch(
      /^Thundery showers in Singapore tomorrow, in the afternoon\. [^.]+ on Sunday\.$/,
    );
  });

  it('uses the outlook for a later day', async () => {
    expect(
      await askWeatherAt('08:10', { topic: 'temperature', time: getIsoTime('12:00', 3) }),
    ).toBe('Expect 26 to 35°C on Monday.');
  });

  it("gives the outlook's own timing instead of confirming rain at an hour", async () => {
    expect(await askWeatherAt('08:10', { topic: 'rain', time: getIsoTime('08:00', 1) })).toMatch(
      /^Thundery showers in Singapore tomorrow, in the afternoon\./,
    );
  });

  it('lists the rainy days of the outlook', async () => {
    expect(await askWeatherAt('08:10', { topic: 'outlook' })).toBe(
      'Rain is forecast tomorrow and on Tuesday. Temperatures should stay between 23 and 35°C.',
    );
  });

  it.each([-1, 5, 4000])('is declined for a day %i days from today', async (dayOffset) => {
    expect(await askWeatherAt('08:10', { time: getIsoTime('12:00', dayOffset) })).toContain(
      'I only have forecasts',
    );
  });

  it('does not show a cached 2-hour forecast that has ended', async () => {
    await askWeatherAt('14:10');
    simulator.state.fault = 'down';
    clock.setTime(getIsoTime('20:00'));
    const { text, cards } = await askQuery({ intent: 'weather', near: BEDOK });

    expect(text).toBe(
      "Partly cloudy around Bedok until midnight. That's as of 12:00, the latest I can get right now.",
    );
    expect(cards[0].payload.forecasts.map(({ horizon }) => horizon)).not.toContain('twoHour');
  });
});

describe('findRain', () => {
  it.each([
    ['in a rainy area', BEDOK, '15:00', 'Bedok'],
    ['in a dry area', CLEMENTI, '15:00', undefined],
    ['after the 2-hour forecast ends', BEDOK, '17:00', undefined],
  ])('reports the forecast %s', async (_case, point, timeOfDay, expectedArea) => {
    clock.setTime(getIsoTime('14:10'));
    const rain = await services.weather.findRain(point, new Date(getIsoTime(timeOfDay)));

    expect(rain?.area.name).toBe(expectedArea);
  });
});

describe('an air question', () => {
  async function askWithPsi(readings, slots = {}) {
    await editUpstreamBody(PSI_PATH, ({ data }) => {
      data.items[0].readings.psi_twenty_four_hourly = readings;
    });
    return (await askQuery({ intent: 'air', ...slots })).text;
  }

  it("gives the reading of the place's region", async () => {
    expect(await askWithPsi({ east: 48, west: 120 }, { near: BEDOK })).toBe(
      'The 24-hour PSI in the east is good at 48, and the 1-hour PM2.5 is normal. Outdoor activities can go ahead as usual.',
    );
  });

  it('gives the highest reading when there is no place', async () => {
    expect(await askWithPsi({ east: 48, west: 120 })).toContain('120 (unhealthy) in the west');
  });

  it("gives the highest reading when the place's region reports -1", async () => {
    expect(await askWithPsi({ east: -1, west: 60 }, { near: BEDOK })).toContain(
      'highest 24-hour PSI is 60',
    );
  });

  it('follows the stricter advice when PM2.5 rises ahead of the PSI', async () => {
    await editUpstreamBody('/datagovsg/v2/real-time/api/pm25', ({ data }) => {
      data.items[0].readings.pm25_one_hourly.east = 160;
    });

    expect(await askWithPsi({ east: 80 }, { near: BEDOK })).toContain(
      'PM2.5 is high. Avoid strenuous',
    );
  });

  it('leads with PM2.5 when asked for it', async () => {
    expect((await askQuery({ intent: 'air', topic: 'pm25' })).text).toMatch(
      /^The highest 1-hour PM2.5/,
    );
  });

  it('dates the reading of a feed that responds but has stalled', async () => {
    await editUpstreamBody(PSI_PATH, ({ data }) => {
      data.items[0].timestamp = getIsoTime('07:00');
    });

    expect((await askQuery({ intent: 'air' })).text).toContain('as of 07:00');
  });
});

it('answers concurrent weather and air questions with five data.gov.sg requests', async () => {
  const intents = ['weather', 'air', 'weather', 'air'];
  const answers = await Promise.all(intents.map((intent) => askQuery({ intent })));

  expect(answers.map(({ cards }) => cards[0].payload.feedStatus)).toEqual(
    intents.map(() => 'live'),
  );
  expect([...simulator.state.requestCounts.values()]).toEqual([1, 1, 1, 1, 1]);
});
