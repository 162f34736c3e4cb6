import { z } from 'zod';
import type { AirMeasure } from '../../schemas/air.ts';
import { isoTimeSchema } from '../../schemas/common.ts';
import { regionSchema, type Region } from '../../schemas/region.ts';
import { parseBody, parseRows } from '../upstream.ts';
import type { RealTimeFeed } from './realTimeFeed.ts';

export interface AirReadings {
  measuredIso: string;
  readings: { region: Region; value: number }[];
}

/** A region whose station is down is missing, null or -1. */
const readingSchema = z.object({
  region: regionSchema,
  value: z.number().nonnegative().transform(Math.round),
});

const itemSchema = z.object({
  timestamp: isoTimeSchema,
  readings: z.record(z.string(), z.record(z.string(), z.unknown()).catch({})),
});

const dataSchema = z.object({ items: z.tuple([itemSchema], z.unknown()) });

function defineAirFeed(name: string, fieldName: string): RealTimeFeed<AirReadings> {
  return {
    name,
    parseData(data) {
      const [{ timestamp, readings }] = parseBody(name, dataSchema, data).items;
      const rows = regionSchema.options.map((region) => ({
        region,
        value: readings[fieldName]?.[region],
      }));
      return { measuredIso: timestamp, readings: parseRows(name, readingSchema, rows) };
    },
  };
}

export const AIR_FEEDS: Record<AirMeasure, RealTimeFeed<AirReadings>> = {
  psi: defineAirFeed('psi', 'psi_twenty_four_hourly'),
  pm25: defineAirFeed('pm25', 'pm25_one_hourly'),
};
