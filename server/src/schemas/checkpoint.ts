import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { checkpointIdSchema, feedStatusSchema } from './common.ts';

const cameraIdSchema = z
  .enum(['2701', '2702', '2704', '4703', '4713', '4712'])
  .meta({ id: 'CameraId' });
export type CameraId = z.infer<typeof cameraIdSchema>;

export const cameraParametersSchema = z.object({ cameraId: cameraIdSchema });

const approachTrafficSchema = z.enum(['clear', 'slow', 'jammed', 'unknown']).meta({
  id: 'ApproachTraffic',
  description: 'The last expressway segment towards Johor. It is not the immigration queue.',
});
export type ApproachTraffic = z.infer<typeof approachTrafficSchema>;

const trafficIncidentSchema = z
  .object({
    kind: z.enum(['accident', 'breakdown', 'roadwork', 'heavyTraffic', 'obstruction', 'other']),
    message: z.string().nullable().meta({ description: "LTA's own text, in English" }),
  })
  .meta({ id: 'TrafficIncident' });
export type TrafficIncident = z.infer<typeof trafficIncidentSchema>;

const checkpointConditionsSchema = z
  .object({
    id: checkpointIdSchema,
    expressway: z.string(),
    traffic: approachTrafficSchema,
    cameraIds: z.array(cameraIdSchema).meta({ description: 'For GET /cameras/{cameraId}' }),
    incidents: z.array(trafficIncidentSchema).nullable().meta({ description: 'Null if unknown' }),
  })
  .meta({ id: 'CheckpointConditions' });
export type CheckpointConditions = z.infer<typeof checkpointConditionsSchema>;

export const checkpointCardSchema = z
  .object({
    type: z.literal('checkpoint'),
    payload: z.object({
      feedStatus: feedStatusSchema,
      checkpoints: z.array(checkpointConditionsSchema),
    }),
    ...cardFields,
  })
  .meta({ id: 'CheckpointCard' });
export type CheckpointCard = z.infer<typeof checkpointCardSchema>;
