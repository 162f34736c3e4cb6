import { z } from 'zod';
import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { fetchBytes, parseRows, UpstreamError } from '../upstream.ts';

const PATH = 'Traffic-Imagesv2';

const LINK_LIFETIME_MS = 15 * MINUTE_MS;

/** Recorded images are about 200 kB. */
const MAX_IMAGE_BYTES = 2_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const cameraLinkSchema = z
  .object({ CameraID: z.string(), ImageLink: z.url({ protocol: /^https?$/ }) })
  .transform((row) => ({ cameraId: row.CameraID, url: row.ImageLink }));
export type CameraLink = z.infer<typeof cameraLinkSchema>;

export function readCameraLinkFeed({ cache, dataMall }: Feeds): Promise<FeedResult<CameraLink[]>> {
  return cache.read({
    key: 'cameraLinks',
    quotaGroup: 'dataMall',
    timeToLiveMs: MINUTE_MS,
    maxAgeMs: LINK_LIFETIME_MS,
    // A link is signed, so it is a credential.
    isMemoryOnly: true,
    fetchValue: async () => parseRows(PATH, cameraLinkSchema, await dataMall.fetchRows(PATH)),
  });
}

async function fetchImage({ cameraId, url }: CameraLink): Promise<Buffer> {
  const { status, bytes } = await fetchBytes(new URL(url), { maxByteCount: MAX_IMAGE_BYTES });
  if (status !== 200 || !bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new UpstreamError('malformed', `cameraId=${cameraId} returned no JPEG, status ${status}`);
  }
  return bytes;
}

export function readCameraImageFeed(
  { cache }: Feeds,
  link: CameraLink,
): Promise<FeedResult<Buffer>> {
  return cache.read({
    key: `cameraImage:${link.cameraId}`,
    quotaGroup: 'cameraImage',
    timeToLiveMs: MINUTE_MS,
    maxAgeMs: LINK_LIFETIME_MS,
    isMemoryOnly: true,
    fetchValue: () => fetchImage(link),
  });
}
