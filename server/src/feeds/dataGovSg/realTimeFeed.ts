import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';

/** NEA publishes every 30 minutes at most, but amends a forecast when the weather changes. */
const TIME_TO_LIVE_MS = 5 * MINUTE_MS;

export interface RealTimeFeed<Value> {
  name: string;
  /** Converts the `data` member of a response. Throws an `UpstreamError` when it is malformed. */
  parseData: (data: unknown) => Value;
}

export function readRealTimeFeed<Value>(
  { cache, dataGovSg }: Feeds,
  { name, parseData }: RealTimeFeed<Value>,
): Promise<FeedResult<Value>> {
  return cache.read({
    key: name,
    quotaGroup: 'dataGovSg',
    timeToLiveMs: TIME_TO_LIVE_MS,
    fetchValue: async () => parseData(await dataGovSg.fetchRealTimeData(name)),
  });
}
