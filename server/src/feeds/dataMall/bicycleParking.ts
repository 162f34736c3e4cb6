import { z } from 'zod';
import { DAY_MS } from '../../lib/singaporeTime.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows, UpstreamError } from '../upstream.ts';
import type { DataMallClient } from './client.ts';
import { positionFieldsSchema, toCoordinates } from './positionFields.ts';

const PATH = 'v3/BicycleParking';
const LEGACY_PATH = 'BicycleParkingv2';
const PAGE_ROW_COUNT = 500;

/** The feed's value holds every rack within this distance of the requested point. */
export const RACK_COVERAGE_RADIUS_METERS = 400;
const CELL_SIZE_DEGREES = 0.004;
const CELL_HALF_DIAGONAL_METERS = 320;
const QUERY_RADIUS_KM = (RACK_COVERAGE_RADIUS_METERS + CELL_HALF_DIAGONAL_METERS) / 1000;

const rackSchema = positionFieldsSchema
  .extend({
    Description: z.string().trim().min(1),
    RackType: z.string(),
    RackCount: z.int().positive(),
    ShelterIndicator: z.string(),
  })
  .transform((row) => ({
    description: row.Description,
    rackType: row.RackType,
    lotCount: row.RackCount,
    isSheltered: row.ShelterIndicator === 'Y',
    ...toCoordinates(row),
  }));
export type BicycleRack = z.infer<typeof rackSchema>;

type CellQuery = Record<'Lat' | 'Long' | 'Dist', string>;

function snapToCellCenter(degrees: number): string {
  return (Math.round(degrees / CELL_SIZE_DEGREES) * CELL_SIZE_DEGREES).toFixed(3);
}

/**
 * The guide lists this endpoint as paged, but a recorded response holds 2,700 rows. Only an exactly
 * full page is continued, so that an upstream that ignores `$skip` is not read repeatedly.
 */
async function fetchCellRows(
  client: DataMallClient,
  path: string,
  query: CellQuery,
): Promise<unknown[]> {
  const rows: unknown[] = [];
  let page: unknown[];
  do {
    page = await client.fetchRows(path, { ...query, $skip: String(rows.length) });
    rows.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return rows;
}

async function fetchRacks(client: DataMallClient, query: CellQuery): Promise<BicycleRack[]> {
  const rows = await fetchCellRows(client, PATH, query).catch((error: unknown) => {
    if (!(error instanceof UpstreamError) || error.kind !== 'notFound') throw error;
    return fetchCellRows(client, LEGACY_PATH, query);
  });
  return parseRows(PATH, rackSchema, rows);
}

/** Queries the grid cell that contains `point`, so that `point` is neither forwarded nor stored. */
export function readBicycleParkingFeed(
  { cache, dataMall }: Feeds,
  point: Coordinates,
): Promise<FeedResult<BicycleRack[]>> {
  const query = {
    Lat: snapToCellCenter(point.lat),
    Long: snapToCellCenter(point.lng),
    Dist: String(QUERY_RADIUS_KM),
  };
  return cache.read({
    key: `bicycleParking:${query.Lat},${query.Long}`,
    quotaGroup: 'dataMall',
    timeToLiveMs: DAY_MS,
    fetchValue: () => fetchRacks(dataMall, query),
  });
}
