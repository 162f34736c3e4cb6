import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { FetchSource, PMTiles, type RangeResponse, type Source } from 'pmtiles';
import { UpstreamError } from '../../feeds/upstream.ts';
import { addDays, getCalendarDate } from '../../lib/singaporeTime.ts';
import type { DownloadContext } from '../download/downloadContext.ts';
import { encodePmtiles } from './encodePmtiles.ts';
import { readIslandTiles } from './islandTiles.ts';

/** Protomaps names its daily builds by date and keeps those of the past week. */
const MAX_BUILD_AGE_DAYS = 7;
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;

async function getLatestBuildUrl({ config, clock, signal }: DownloadContext): Promise<string> {
  for (let ageDays = 0; ageDays <= MAX_BUILD_AGE_DAYS; ageDays += 1) {
    const date = addDays(getCalendarDate(clock.now()), -ageDays);
    const url = `${config.BASEMAP_BUILDS_URL}/${date.replaceAll('-', '')}.pmtiles`;
    if ((await fetch(url, { method: 'HEAD', signal })).ok) return url;
  }
  throw new UpstreamError(
    'notFound',
    `BASEMAP_BUILDS_URL has no build from the last ${MAX_BUILD_AGE_DAYS} days`,
  );
}

/** The download is about 2,400 range requests, so a failed one is retried. */
function createRetryingSource(url: string, signal: AbortSignal): Source {
  const source = new FetchSource(url);

  async function fetchRange(offset: number, length: number): Promise<RangeResponse> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        // A signal per request keeps thousands of abort listeners off the shared one.
        return await source.getBytes(offset, length, AbortSignal.any([signal]));
      } catch (error) {
        if (attempt === MAX_ATTEMPT_COUNT) throw error;
        await sleep(attempt * RETRY_DELAY_MS, undefined, { signal });
      }
    }
  }

  return { getKey: () => url, getBytes: fetchRange };
}

/** Copies the island's tiles out of the planet archive, which is too large to download whole. */
export async function downloadBasemap(context: DownloadContext): Promise<void> {
  const source = createRetryingSource(await getLatestBuildUrl(context), context.signal);
  const tiles = await readIslandTiles(new PMTiles(source));
  await writeFile(context.outputPath, encodePmtiles(tiles));
}
