import type { Router } from 'express';
import { findRegion } from '../../src/domain/weather/regions.ts';
import { regionSchema, type Region } from '../../src/schemas/region.ts';
import { SAMPLE_SITES } from '../sample/busSites.ts';
import { createRealTimeRouter, formatHour, getHourOfDay } from './realTimeFeeds.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const PERIOD_HOURS = 6;
const SHOWER_START_HOUR = 14;
const SHOWER_END_HOUR = 18;

const AREAS = Object.entries({
  'Ang Mo Kio': SAMPLE_SITES.angMoKioInt,
  Bedok: SAMPLE_SITES.bedokInt,
  Bishan: SAMPLE_SITES.bishanInt,
  'Bukit Merah': SAMPLE_SITES.harbourFront,
  'Bukit Panjang': SAMPLE_SITES.bukitPanjang,
  'Bukit Timah': SAMPLE_SITES.beautyWorld,
  Changi: SAMPLE_SITES.airport,
  'Choa Chu Kang': SAMPLE_SITES.choaChuKangInt,
  City: SAMPLE_SITES.nationalLibrary,
  Clementi: SAMPLE_SITES.clementiInt,
  Geylang: SAMPLE_SITES.dakota,
  'Jurong East': SAMPLE_SITES.jurongEastInt,
  'Jurong West': SAMPLE_SITES.boonLayInt,
  'Marine Parade': SAMPLE_SITES.marineParade,
  Punggol: { lat: 1.405, lng: 103.902 },
  Queenstown: SAMPLE_SITES.kentRidgeStn,
  Serangoon: SAMPLE_SITES.serangoonInt,
  Tampines: SAMPLE_SITES.tampinesInt,
  Tanglin: SAMPLE_SITES.botanicGardens,
  'Toa Payoh': SAMPLE_SITES.toaPayohInt,
  Tuas: { lat: 1.32, lng: 103.64 },
  Woodlands: SAMPLE_SITES.woodlandsInt,
  Yishun: SAMPLE_SITES.yishunInt,
});

const OUTLOOK_DAYS = [
  { text: 'Thundery Showers', summary: 'Afternoon thundery showers', low: 24, high: 32 },
  { text: 'Partly Cloudy (Day)', low: 25, high: 33 },
  { text: 'Fair and Warm', low: 26, high: 35 },
  { text: 'Moderate Rain', summary: 'Early hours moderate rain', low: 23, high: 30 },
];

/** Every afternoon has showers in the east. The rest of the island stays dry. */
function getForecastText(region: Region | undefined, hour: number): string {
  const hourOfDay = hour % 24;
  if (hourOfDay >= SHOWER_START_HOUR && hourOfDay < SHOWER_END_HOUR) {
    return region === 'east' ? 'Thundery Showers' : 'Cloudy';
  }
  return hourOfDay >= 7 && hourOfDay < 19 ? 'Partly Cloudy (Day)' : 'Partly Cloudy (Night)';
}

function buildRangeFields(low: number, high: number): object {
  return {
    temperature: { low, high, unit: 'Degrees Celsius' },
    relativeHumidity: { low: 60, high: 95, unit: 'Percentage' },
    wind: { direction: 'NNE', speed: { low: 10, high: 20 } },
  };
}

function buildTwoHourForecast(now: Date): object {
  const startHour = Math.floor(getHourOfDay(now) * 2) / 2;
  const start = formatHour(now, startHour);
  const forecasts = AREAS.map(([area, position]) => ({
    area,
    forecast: getForecastText(findRegion(position), startHour),
  }));
  return {
    area_metadata: AREAS.map(([name, { lat, lng }]) => ({
      name,
      label_location: { latitude: lat, longitude: lng },
    })),
    items: [
      { timestamp: start, valid_period: { start, end: formatHour(now, startHour + 2) }, forecasts },
    ],
  };
}

function buildPeriod(now: Date, startHour: number): object {
  const regions = regionSchema.options.map(
    (region) => [region, { text: getForecastText(region, startHour + PERIOD_HOURS / 2) }] as const,
  );
  return {
    timePeriod: {
      start: formatHour(now, startHour),
      end: formatHour(now, startHour + PERIOD_HOURS),
    },
    regions: Object.fromEntries(regions),
  };
}

function getPeriodStartHour(now: Date): number {
  return Math.floor(getHourOfDay(now) / PERIOD_HOURS) * PERIOD_HOURS;
}

function buildTwentyFourHourForecast(now: Date): object {
  const startHour = getPeriodStartHour(now);
  const periods = Array.from({ length: 24 / PERIOD_HOURS }, (_, index) =>
    buildPeriod(now, startHour + index * PERIOD_HOURS),
  );
  const general = buildRangeFields(25, 33);
  return { records: [{ timestamp: formatHour(now, startHour), general, periods }] };
}

function buildFourDayOutlook(now: Date): object {
  const forecasts = OUTLOOK_DAYS.map(({ text, summary = text, low, high }, index) => ({
    timestamp: formatHour(now, (index + 1) * 24),
    forecast: { text, summary },
    ...buildRangeFields(low, high),
  }));
  return { records: [{ timestamp: formatHour(now, getPeriodStartHour(now)), forecasts }] };
}

export function createWeatherFeedsRouter({ clock }: SimulatorContext): Router {
  return createRealTimeRouter(clock, {
    'two-hr-forecast': buildTwoHourForecast,
    'twenty-four-hr-forecast': buildTwentyFourHourForecast,
    'four-day-outlook': buildFourDayOutlook,
  });
}
