import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema } from './common.ts';

export const airCardSchema = z
  .object({
    type: z.literal('air'),
    payload: z.object({ feedStatus: feedStatusSchema }),
    ...cardFields,
  })
  .meta({ id: 'AirCard' });
