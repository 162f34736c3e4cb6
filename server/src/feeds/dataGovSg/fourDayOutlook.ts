import { z } from 'zod';
import { getCalendarDate, type IsoDate } from '../../lib/singaporeTime.ts';
import { isoTimeSchema } from '../../schemas/common.ts';
import type { WeatherRanges } from '../../schemas/weather.ts';
import { parseBody, parseRows } from '../upstream.ts';
import { forecastTextSchema, rangeFieldsSchema, toWeatherRanges } from './forecastFields.ts';
import type { RealTimeFeed } from './realTimeFeed.ts';

const NAME = 'four-day-outlook';

export interface FourDayOutlook {
  issuedIso: string;
  days: { date: IsoDate; text: string; summary: string; ranges: WeatherRanges }[];
}

const daySchema = rangeFieldsSchema.extend({
  timestamp: isoTimeSchema,
  forecast: forecastTextSchema.extend({ summary: z.string().catch('') }),
});

const recordSchema = z.object({ timestamp: isoTimeSchema, forecasts: z.array(z.unknown()).min(1) });

const dataSchema = z.object({ records: z.tuple([recordSchema], z.unknown()) });

function parseData(data: unknown): FourDayOutlook {
  const [{ timestamp, forecasts }] = parseBody(NAME, dataSchema, data).records;
  const days = parseRows(NAME, daySchema, forecasts).map((day) => ({
    date: getCalendarDate(new Date(day.timestamp)),
    text: day.forecast.text,
    summary: day.forecast.summary,
    ranges: toWeatherRanges(day),
  }));
  return { issuedIso: timestamp, days };
}

export const FOUR_DAY_OUTLOOK_FEED: RealTimeFeed<FourDayOutlook> = { name: NAME, parseData };
