import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows } from '../upstream.ts';

const PATH = 'v2/FacilitiesMaintenance';
const TIME_TO_LIVE_MS = 5 * MINUTE_MS;

const liftSchema = z
  .object({ StationCode: z.string(), LiftDesc: z.string().trim().catch('') })
  .transform((row) => ({ stationCode: row.StationCode, description: row.LiftDesc }));

type ReportedLift = z.infer<typeof liftSchema>;

/** Lists only the lifts that are under maintenance. */
export function readLiftMaintenanceFeed({
  cache,
  dataMall,
}: Feeds): Promise<FeedResult<ReportedLift[]>> {
  return cache.read({
    key: 'liftMaintenance',
    quotaGroup: 'dataMall',
    timeToLiveMs: TIME_TO_LIVE_MS,
    maxAgeMs: DAY_MS,
    fetchValue: async () => parseRows(PATH, liftSchema, await dataMall.fetchRows(PATH)),
  });
}
