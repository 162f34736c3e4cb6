import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema, namedLocationSchema } from './common.ts';

const bikeSiteSchema = z
  .object({
    ...namedLocationSchema.shape,
    distanceM: z.int(),
    lotCount: z.int().meta({ description: 'The capacity. No feed reports how many lots are free' }),
    shelteredLotCount: z.int(),
    hasRacks: z.boolean().meta({ description: 'False when the site has painted boxes only' }),
  })
  .meta({ id: 'BikeSite' });
export type BikeSite = z.infer<typeof bikeSiteSchema>;

export const bikeCardSchema = z
  .object({
    type: z.literal('bike'),
    payload: z.object({
      feedStatus: feedStatusSchema,
      near: namedLocationSchema,
      sites: z.array(bikeSiteSchema).meta({ description: 'Nearest first' }),
    }),
    ...cardFields,
  })
  .meta({ id: 'BikeCard' });
export type BikeCard = z.infer<typeof bikeCardSchema>;
