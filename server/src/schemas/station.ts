import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema } from './common.ts';

export const stationCardSchema = z
  .object({
    type: z.literal('station'),
    payload: z.object({ feedStatus: feedStatusSchema }),
    ...cardFields,
  })
  .meta({ id: 'StationCard' });
