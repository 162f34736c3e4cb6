import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { campusIdSchema, isoTimeSchema } from './common.ts';

export const shuttleCardSchema = z
  .object({
    type: z.literal('shuttle'),
    payload: z.object({ campus: campusIdSchema, stopId: z.string().optional() }),
    ...cardFields,
  })
  .meta({ id: 'ShuttleCard' });

export const campusResponseSchema = z
  .object({ sourceTime: isoTimeSchema })
  .meta({ id: 'CampusResponse' });
