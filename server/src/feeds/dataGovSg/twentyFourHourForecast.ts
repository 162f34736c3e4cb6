import { z } from 'zod';
import { isoTimeSchema } from '../../schemas/common.ts';
import { regionSchema, type Region } from '../../schemas/region.ts';
import type { WeatherRanges } from '../../schemas/weather.ts';
import { parseBody, parseRows } from '../upstream.ts';
import { forecastTextSchema, rangeFieldsSchema, toWeatherRanges } from './forecastFields.ts';
import type { RealTimeFeed } from './realTimeFeed.ts';

const NAME = 'twenty-four-hr-forecast';

export interface TwentyFourHourForecast {
  issuedIso: string;
  ranges: WeatherRanges;
  periods: { startIso: string; endIso: string; regions: { region: Region; text: string }[] }[];
}

const periodSchema = z.object({
  // The period's own label can name the wrong dates, so it is not read.
  timePeriod: z.object({ start: isoTimeSchema, end: isoTimeSchema }),
  regions: z.looseRecord(regionSchema, forecastTextSchema),
});

const recordSchema = z.object({
  timestamp: isoTimeSchema,
  general: rangeFieldsSchema,
  periods: z.array(z.unknown()).min(1),
});

const dataSchema = z.object({ records: z.tuple([recordSchema], z.unknown()) });

function parseData(data: unknown): TwentyFourHourForecast {
  const [{ timestamp, general, periods }] = parseBody(NAME, dataSchema, data).records;
  return {
    issuedIso: timestamp,
    ranges: toWeatherRanges(general),
    periods: parseRows(NAME, periodSchema, periods).map(({ timePeriod, regions }) => ({
      startIso: timePeriod.start,
      endIso: timePeriod.end,
      regions: regionSchema.options.map((region) => ({ region, text: regions[region].text })),
    })),
  };
}

export const TWENTY_FOUR_HOUR_FORECAST_FEED: RealTimeFeed<TwentyFourHourForecast> = {
  name: NAME,
  parseData,
};
