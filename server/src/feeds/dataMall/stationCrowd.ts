import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../lib/singaporeTime.ts';
import { isoTimeSchema } from '../../schemas/common.ts';
import type { PlatformCrowd } from '../../schemas/station.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows } from '../upstream.ts';

export interface CrowdReading {
  stationCode: string;
  level: PlatformCrowd['level'];
  /** The end of a measured interval, or the start of a forecast one. */
  timeIso: string;
}

const LEVELS = { l: 'low', m: 'moderate', h: 'high', NA: 'unknown' } as const;

const levelSchema = z
  .enum(['l', 'm', 'h', 'NA'])
  .catch('NA')
  .transform((code) => LEVELS[code]);

const measurementRowSchema = z
  .object({ Station: z.string(), EndTime: isoTimeSchema, CrowdLevel: levelSchema })
  .transform((row): CrowdReading[] => [
    { stationCode: row.Station, level: row.CrowdLevel, timeIso: row.EndTime },
  ]);

const stationForecastSchema = z.object({
  Station: z.string(),
  Interval: z.array(z.object({ Start: isoTimeSchema, CrowdLevel: levelSchema })),
});

const forecastRowSchema = z
  .object({ Stations: z.array(stationForecastSchema) })
  .transform(({ Stations }): CrowdReading[] =>
    Stations.flatMap(({ Station, Interval }) =>
      Interval.map((slot) => ({
        stationCode: Station,
        level: slot.CrowdLevel,
        timeIso: slot.Start,
      })),
    ),
  );

const CROWD_FEEDS = {
  measurement: {
    path: 'PCDRealTime',
    rowSchema: measurementRowSchema,
    timeToLiveMs: 5 * MINUTE_MS,
  },
  forecast: { path: 'PCDForecast', rowSchema: forecastRowSchema, timeToLiveMs: HOUR_MS },
};

/** `trainLine` is the crowd feeds' own line code, such as CGL or SLRT. */
export function readCrowdFeed(
  { cache, dataMall }: Feeds,
  kind: keyof typeof CROWD_FEEDS,
  trainLine: string,
): Promise<FeedResult<CrowdReading[]>> {
  const { path, rowSchema, timeToLiveMs } = CROWD_FEEDS[kind];
  return cache.read({
    key: `stationCrowd:${kind}:${trainLine}`,
    quotaGroup: 'dataMall',
    timeToLiveMs,
    fetchValue: async () => {
      const rows = await dataMall.fetchRows(path, { TrainLine: trainLine });
      return parseRows<CrowdReading[]>(path, rowSchema, rows).flat();
    },
  });
}
