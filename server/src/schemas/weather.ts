import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema } from './common.ts';

export const weatherCardSchema = z
  .object({
    type: z.literal('weather'),
    payload: z.object({ feedStatus: feedStatusSchema }),
    ...cardFields,
  })
  .meta({ id: 'WeatherCard' });
