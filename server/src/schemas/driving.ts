import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema } from './common.ts';

export const driveCardSchema = z
  .object({
    type: z.literal('drive'),
    payload: z.object({ feedStatus: feedStatusSchema }),
    ...cardFields,
  })
  .meta({ id: 'DriveCard' });
