import { z } from 'zod';
import { uniqueBy } from '../../lib/collections.ts';
import { toDisplayCase } from '../../lib/displayCase.ts';
import { HOUR_MS, MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { CarPark } from '../../schemas/driving.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows, UpstreamError } from '../upstream.ts';
import type { DataMallClient } from './client.ts';

const PATH = 'CarParkAvailabilityv2';
const CAR_LOT_TYPE = 'C';

type ReportedCarPark = Omit<CarPark, 'distanceM'>;

/** "1.29375 103.85718", latitude first. */
const locationSchema = z
  .string()
  .transform((text) => text.trim().split(' ').map(Number))
  .pipe(z.tuple([z.number(), z.number()]));

const rowSchema = z.object({
  Agency: z.string(),
  CarParkID: z.string(),
  Development: z.string().trim().min(1),
  Location: locationSchema,
  AvailableLots: z.int(),
  LotType: z.string(),
});

function toCarPark(row: z.infer<typeof rowSchema>): ReportedCarPark {
  const [lat, lng] = row.Location;
  return {
    // Each agency numbers its own car parks.
    id: `${row.Agency}-${row.CarParkID}`,
    name: toDisplayCase(row.Development),
    lat,
    lng,
    availableLots: Math.max(0, row.AvailableLots),
  };
}

export async function fetchCarParks(client: DataMallClient): Promise<ReportedCarPark[]> {
  const rows = parseRows(PATH, rowSchema, await client.fetchAllPages(PATH));
  // The island always has car parks, so an empty response must not replace the last good one.
  if (rows.length === 0) throw new UpstreamError('unavailable', `${PATH} returned no rows`);
  const carParks = rows.filter(({ LotType }) => LotType === CAR_LOT_TYPE).map(toCarPark);
  return uniqueBy(carParks, ({ id }) => id);
}

export function readCarParkFeed({
  cache,
  dataMall,
}: Feeds): Promise<FeedResult<ReportedCarPark[]>> {
  return cache.read({
    key: 'carParks',
    quotaGroup: 'dataMall',
    timeToLiveMs: MINUTE_MS,
    maxAgeMs: 2 * HOUR_MS,
    fetchValue: () => fetchCarParks(dataMall),
  });
}
