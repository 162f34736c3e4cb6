import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createUpstreamClients } from '../../feeds/feeds.ts';
import type { Clock } from '../../lib/clock.ts';
import type { DownloadConfig } from '../../lib/config.ts';
import { getErrorMessage } from '../../lib/errors.ts';
import type { Logger } from '../../lib/logger.ts';
import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import { DataFileError } from '../files/dataFileError.ts';
import { downloadBasemap } from '../tiles/downloadBasemap.ts';
import type { Downloader } from './downloadContext.ts';
import {
  downloadDataset,
  downloadPagedRows,
  downloadTrainSchedule,
  downloadUnpagedRows,
  downloadUrl,
} from './downloaders.ts';

const API_REQUEST_TIMEOUT_MS = MINUTE_MS;
const FILE_TIMEOUT_MS = 15 * MINUTE_MS;

export const HOLIDAYS_DATASET_ID = 'd_8ef23381f9417e4d4254ee8b4dcdb176';
export const HAWKER_CENTRES_DATASET_ID = 'd_4a086da0a5553be1d89383cd90d07ecd';

const DOWNLOADERS: Record<string, Downloader> = {
  'bus-stops.json': (context) => downloadPagedRows('BusStops', context),
  'bus-services.json': (context) => downloadPagedRows('BusServices', context),
  'bus-routes.json': (context) => downloadPagedRows('BusRoutes', context),
  'taxi-stands.json': (context) => downloadUnpagedRows('TaxiStands', context),
  'train-gtfs.zip': downloadTrainSchedule,
  'public-holidays.csv': (context) => downloadDataset(HOLIDAYS_DATASET_ID, context),
  'hawker-centres.geojson': (context) => downloadDataset(HAWKER_CENTRES_DATASET_ID, context),
  'singapore.osm.pbf': (context) => downloadUrl(context.config.OSM_EXTRACT_URL, context),
  'basemap.pmtiles': downloadBasemap,
};

/** Downloads every published file. The data directory changes only once all have arrived. */
export async function downloadData(
  config: DownloadConfig,
  clock: Clock,
  logger: Logger,
): Promise<void> {
  const clients = createUpstreamClients(config, clock, API_REQUEST_TIMEOUT_MS);
  await mkdir(config.DATA_DIRECTORY, { recursive: true });
  const stagingDirectory = await mkdtemp(join(config.DATA_DIRECTORY, '.download-'));
  try {
    for (const [fileName, downloadFile] of Object.entries(DOWNLOADERS)) {
      logger.info(`Downloading ${fileName}`);
      const outputPath = join(stagingDirectory, fileName);
      const signal = AbortSignal.timeout(FILE_TIMEOUT_MS);
      try {
        await downloadFile({ ...clients, config, clock, outputPath, signal });
      } catch (error) {
        // `fetch` reports every network error as "fetch failed", with the reason as its cause.
        const cause = error instanceof Error ? error.cause : undefined;
        throw new DataFileError(fileName, `download failed: ${getErrorMessage(cause ?? error)}`);
      }
    }
    for (const fileName of Object.keys(DOWNLOADERS)) {
      await rename(join(stagingDirectory, fileName), join(config.DATA_DIRECTORY, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
  logger.info('Download complete');
}
