import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { parseBody, UpstreamError } from '../../feeds/upstream.ts';
import { formatJsonRows } from '../files/jsonFile.ts';
import type { DownloadContext } from './downloadContext.ts';

/** data.gov.sg allows two download calls in 10 s without a key. */
const DATASET_POLL_INTERVAL_MS = 6000;

const datasetLinkSchema = z.object({ url: z.string().nullish() });
const gtfsLinkSchema = z.object({ link: z.url() });

export async function downloadUrl(url: string, context: DownloadContext): Promise<void> {
  const response = await fetch(url, { signal: context.signal });
  if (!response.ok || !response.body) {
    // A signed URL carries its credentials in the query string.
    const { pathname } = new URL(url);
    throw new UpstreamError('unavailable', `${pathname} returned status ${response.status}`);
  }
  await writeFile(context.outputPath, response.body);
}

export async function downloadPagedRows(path: string, context: DownloadContext): Promise<void> {
  const rows = await context.dataMall.fetchAllPages(path);
  await writeRows(path, rows, context);
}

export async function downloadUnpagedRows(path: string, context: DownloadContext): Promise<void> {
  await writeRows(path, await context.dataMall.fetchRows(path), context);
}

async function writeRows(path: string, rows: unknown[], context: DownloadContext): Promise<void> {
  if (rows.length === 0) throw new UpstreamError('malformed', `${path} returned no rows`);
  await writeFile(context.outputPath, formatJsonRows(rows));
}

export async function downloadTrainSchedule(context: DownloadContext): Promise<void> {
  const path = 'GTFSScheduleTrain';
  const [row] = await context.dataMall.fetchRows(path);
  await downloadUrl(parseBody(path, gtfsLinkSchema, row).link, context);
}

/** Calls a data set endpoint, and retries after a rate-limit error until the signal aborts. */
async function callDatasetEndpoint(path: string, context: DownloadContext): Promise<unknown> {
  try {
    return await context.dataGovSg.fetchData(path);
  } catch (error) {
    if (!(error instanceof UpstreamError) || error.kind !== 'quota') throw error;
    await sleep(DATASET_POLL_INTERVAL_MS, undefined, { signal: context.signal });
    return callDatasetEndpoint(path, context);
  }
}

export async function downloadDataset(datasetId: string, context: DownloadContext): Promise<void> {
  const path = `v1/public/api/datasets/${datasetId}`;
  async function pollDownloadUrl(): Promise<string | null | undefined> {
    const data = await callDatasetEndpoint(`${path}/poll-download`, context);
    return parseBody(path, datasetLinkSchema, data).url;
  }

  let url = await pollDownloadUrl();
  if (!url) await callDatasetEndpoint(`${path}/initiate-download`, context);
  while (!url) {
    await sleep(DATASET_POLL_INTERVAL_MS, undefined, { signal: context.signal });
    url = await pollDownloadUrl();
  }
  await downloadUrl(url, context);
}
