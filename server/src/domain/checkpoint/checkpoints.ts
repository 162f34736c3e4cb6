import type { ReportedIncident } from '../../feeds/dataMall/trafficIncidents.ts';
import type { ExpresswaySegment } from '../../feeds/dataMall/travelTimes.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import type { ApproachTraffic, CameraId, TrafficIncident } from '../../schemas/checkpoint.ts';
import type { CheckpointId, Coordinates } from '../../schemas/common.ts';

// Both last segments take 1 minute in free flow, and 2 is often only rounding.
const SLOW_SEGMENT_MINUTES = 3;
const JAMMED_SEGMENT_MINUTES = 5;

const INCIDENT_RADIUS_METERS = 4000;

interface Checkpoint extends Coordinates {
  expressway: string;
  /** The `EndPoint` of the expressway's last segment towards Johor. */
  approachEndPoint: string;
  /** In order from the crossing to the expressway. */
  cameraIds: CameraId[];
}

/** Segment names and camera ids are DataMall's, as of October 2026. */
export const CHECKPOINTS: Record<CheckpointId, Checkpoint> = {
  woodlands: {
    lat: 1.4456,
    lng: 103.7686,
    expressway: 'BKE',
    approachEndPoint: 'WOODLANDS CENTRE',
    cameraIds: ['2701', '2702', '2704'],
  },
  tuas: {
    lat: 1.3478,
    lng: 103.6365,
    expressway: 'AYE',
    approachEndPoint: 'TUAS CHECKPOINT',
    cameraIds: ['4703', '4713', '4712'],
  },
};

export function classifyApproach(
  checkpoint: Checkpoint,
  segments: ExpresswaySegment[],
): ApproachTraffic {
  const lastSegment = segments.find(
    ({ expressway, endPoint }) =>
      expressway === checkpoint.expressway && endPoint === checkpoint.approachEndPoint,
  );
  if (!lastSegment) return 'unknown';
  if (lastSegment.minutes >= JAMMED_SEGMENT_MINUTES) return 'jammed';
  return lastSegment.minutes >= SLOW_SEGMENT_MINUTES ? 'slow' : 'clear';
}

export function listNearbyIncidents(
  checkpoint: Checkpoint,
  incidents: ReportedIncident[],
): TrafficIncident[] {
  return new SpatialIndex(incidents)
    .listNearest(checkpoint, { radiusMeters: INCIDENT_RADIUS_METERS })
    .map(({ item: { kind, message } }) => ({ kind, message }));
}
