import { z } from 'zod';
import { isoTimeSchema } from './common.ts';

/** The fields that every answer card has beside its `type` and `payload`. */
export const cardFields = {
  sourceTime: isoTimeSchema.meta({ description: 'When the data was published or fetched' }),
  isEstimate: z.boolean(),
};
