import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema } from './common.ts';

export const checkpointCardSchema = z
  .object({
    type: z.literal('checkpoint'),
    payload: z.object({ feedStatus: feedStatusSchema }),
    ...cardFields,
  })
  .meta({ id: 'CheckpointCard' });
