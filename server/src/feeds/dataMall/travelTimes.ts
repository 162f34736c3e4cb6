import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows } from '../upstream.ts';

const PATH = 'EstTravelTimes';

const segmentSchema = z
  .object({ Name: z.string(), EndPoint: z.string(), EstTime: z.number().nonnegative() })
  .transform((row) => ({ expressway: row.Name, endPoint: row.EndPoint, minutes: row.EstTime }));
export type ExpresswaySegment = z.infer<typeof segmentSchema>;

export function readTravelTimeFeed({
  cache,
  dataMall,
}: Feeds): Promise<FeedResult<ExpresswaySegment[]>> {
  return cache.read({
    key: 'travelTimes',
    quotaGroup: 'dataMall',
    timeToLiveMs: 2 * MINUTE_MS,
    maxAgeMs: 2 * HOUR_MS,
    fetchValue: async () => parseRows(PATH, segmentSchema, await dataMall.fetchRows(PATH)),
  });
}
