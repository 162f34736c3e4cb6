import { z } from 'zod';
import { isoTimeSchema, type Coordinates } from '../../schemas/common.ts';
import { parseBody, parseRows } from '../upstream.ts';
import type { RealTimeFeed } from './realTimeFeed.ts';

const NAME = 'two-hr-forecast';

export interface AreaForecast extends Coordinates {
  name: string;
  text: string;
}

export interface TwoHourForecast {
  issuedIso: string;
  startIso: string;
  endIso: string;
  areas: AreaForecast[];
}

const areaSchema = z.object({
  name: z.string(),
  label_location: z.object({ latitude: z.number(), longitude: z.number() }),
});

const forecastRowSchema = z.object({ area: z.string(), forecast: z.string().trim().min(1) });

const itemSchema = z.object({
  timestamp: isoTimeSchema,
  valid_period: z.object({ start: isoTimeSchema, end: isoTimeSchema }),
  forecasts: z.array(z.unknown()).min(1),
});

const dataSchema = z.object({
  area_metadata: z.array(z.unknown()).min(1),
  items: z.tuple([itemSchema], z.unknown()),
});

function parseData(data: unknown): TwoHourForecast {
  const { area_metadata: areaRows, items } = parseBody(NAME, dataSchema, data);
  const [{ timestamp, valid_period: period, forecasts }] = items;
  const textsByArea = new Map(
    parseRows(NAME, forecastRowSchema, forecasts).map(({ area, forecast }) => [area, forecast]),
  );
  const areas = parseRows(NAME, areaSchema, areaRows).flatMap(({ name, label_location: label }) => {
    const text = textsByArea.get(name);
    return text ? [{ name, text, lat: label.latitude, lng: label.longitude }] : [];
  });
  return { issuedIso: timestamp, startIso: period.start, endIso: period.end, areas };
}

export const TWO_HOUR_FORECAST_FEED: RealTimeFeed<TwoHourForecast> = { name: NAME, parseData };
