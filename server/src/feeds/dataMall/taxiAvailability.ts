import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows } from '../upstream.ts';
import { positionFieldsSchema, toCoordinates } from './positionFields.ts';

const PATH = 'Taxi-Availability';

const taxiSchema = positionFieldsSchema.transform(toCoordinates);

/** The value holds the position of every vacant taxi on the island. */
export function readVacantTaxiFeed({ cache, dataMall }: Feeds): Promise<FeedResult<Coordinates[]>> {
  return cache.read({
    key: 'vacantTaxis',
    quotaGroup: 'dataMall',
    timeToLiveMs: MINUTE_MS,
    maxAgeMs: 30 * MINUTE_MS,
    fetchValue: async () => parseRows(PATH, taxiSchema, await dataMall.fetchAllPages(PATH)),
  });
}
