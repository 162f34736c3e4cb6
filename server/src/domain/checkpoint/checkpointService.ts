import { readCameraImageFeed, readCameraLinkFeed } from '../../feeds/dataMall/trafficImages.ts';
import { readTrafficIncidentFeed } from '../../feeds/dataMall/trafficIncidents.ts';
import { readTravelTimeFeed } from '../../feeds/dataMall/travelTimes.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import { UnavailableError } from '../../lib/errors.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { CameraId, CheckpointCard } from '../../schemas/checkpoint.ts';
import type { CheckpointId } from '../../schemas/common.ts';
import { CHECKPOINTS, classifyApproach, listNearbyIncidents } from './checkpoints.ts';

export class CheckpointService {
  constructor(private readonly feeds: Feeds) {}

  /** Returns `undefined` when all three feeds are unavailable. */
  async findCard(checkpointIds: readonly CheckpointId[]): Promise<CheckpointCard | undefined> {
    const [segments, links, incidents] = await Promise.all([
      readTravelTimeFeed(this.feeds),
      readCameraLinkFeed(this.feeds),
      readTrafficIncidentFeed(this.feeds),
    ]);
    const source = [segments, links, incidents].find(({ status }) => status !== 'unavailable');
    if (!source) return undefined;

    const linkedCameraIds = new Set(links.value?.map(({ cameraId }) => cameraId));
    const checkpoints = checkpointIds.map((id) => {
      const checkpoint = CHECKPOINTS[id];
      return {
        id,
        expressway: checkpoint.expressway,
        traffic: classifyApproach(checkpoint, segments.value ?? []),
        cameraIds: checkpoint.cameraIds.filter((cameraId) => linkedCameraIds.has(cameraId)),
        incidents: incidents.value ? listNearbyIncidents(checkpoint, incidents.value) : null,
      };
    });
    return {
      type: 'checkpoint',
      payload: { feedStatus: source.status, checkpoints },
      sourceTime: formatIsoTime(source.sourceTime),
      isEstimate: true,
    };
  }

  /** Returns the camera's latest JPEG. Its address comes from DataMall, never from a request. */
  async getCameraImage(cameraId: CameraId): Promise<Buffer> {
    const links = await readCameraLinkFeed(this.feeds);
    const link = links.value?.find((candidate) => candidate.cameraId === cameraId);
    const image = link && (await readCameraImageFeed(this.feeds, link)).value;
    if (!image) throw new UnavailableError(`No image is available for cameraId=${cameraId}`);
    return image;
  }
}
