import { Router } from 'express';
import { CHECKPOINTS } from '../../src/domain/checkpoint/checkpoints.ts';
import { formatIsoTime } from '../../src/lib/singaporeTime.ts';
import { checkpointIdSchema, type CheckpointId } from '../../src/schemas/common.ts';
import { drawCameraImage } from './cameraImage.ts';
import { getHourOfDay } from './realTimeFeeds.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const MAX_SEGMENT_MINUTES = 8;

/** Woodlands is slow in the morning peak and jammed in the evening, when Tuas is slow. */
function getSegmentMinutes(checkpointId: CheckpointId, now: Date): number {
  const hour = getHourOfDay(now);
  if (hour >= 17 && hour < 21) return checkpointId === 'woodlands' ? MAX_SEGMENT_MINUTES : 3;
  return checkpointId === 'woodlands' && hour >= 7 && hour < 10 ? 4 : 1;
}

function buildLastSegment(checkpointId: CheckpointId, now: Date): object {
  const { expressway, approachEndPoint } = CHECKPOINTS[checkpointId];
  const minutes = getSegmentMinutes(checkpointId, now);
  return { Name: expressway, Direction: 1, EndPoint: approachEndPoint, EstTime: minutes };
}

function listIncidents(now: Date): object[] {
  const [, month, day] = formatIsoTime(now).split(/\D/);
  const date = `(${Number(day)}/${Number(month)})`;
  return [
    {
      Type: 'Roadwork',
      Latitude: 1.425,
      Longitude: 103.771,
      Message: `${date}00:00 Road Works on BKE (towards Woodlands) after SLE. Avoid lane 1.`,
    },
    {
      Type: 'Vehicle breakdown',
      Latitude: 1.33,
      Longitude: 103.86,
      Message: `${date}00:00 Vehicle Breakdown on PIE (towards Changi) before CTE.`,
    },
  ];
}

export function createCheckpointFeedsRouter({ clock }: SimulatorContext): Router {
  const router = Router();
  const checkpointIds = checkpointIdSchema.options;

  router.get('/datamall/EstTravelTimes', (_request, response) => {
    response.json({ value: checkpointIds.map((id) => buildLastSegment(id, clock.now())) });
  });

  router.get('/datamall/TrafficIncidents', (_request, response) => {
    response.json({ value: listIncidents(clock.now()) });
  });

  router.get('/datamall/Traffic-Imagesv2', (request, response) => {
    const value = checkpointIds.flatMap((id) =>
      CHECKPOINTS[id].cameraIds.map((cameraId) => ({
        CameraID: cameraId,
        ImageLink: `http://${request.host}/camera-images/${id}/${cameraId}`,
      })),
    );
    response.json({ value });
  });

  router.get('/camera-images/:checkpointId/:cameraId', (request, response) => {
    const { checkpointId, cameraId } = request.params;
    const now = clock.now();
    const minutes = getSegmentMinutes(checkpointIdSchema.parse(checkpointId), now);
    const image = drawCameraImage(cameraId, formatIsoTime(now), minutes / MAX_SEGMENT_MINUTES);
    response.type('jpeg').send(image);
  });

  return router;
}
