import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { coordinatesSchema, feedStatusSchema, namedLocationSchema } from './common.ts';

const taxiStandSchema = z.object({
  code: z.string().meta({ description: 'The code on the sign, used to book a taxi: "G15"' }),
  name: z.string(),
  roadName: z.string().nullable(),
  kind: z.enum(['stand', 'stop']).meta({ description: 'Taxis cannot wait at a stop' }),
  isBarrierFree: z.boolean(),
  ...coordinatesSchema.shape,
});
export type TaxiStand = z.infer<typeof taxiStandSchema>;

const nearbyTaxiStandSchema = taxiStandSchema
  .extend({ distanceM: z.int() })
  .meta({ id: 'NearbyTaxiStand' });

export const taxiCardSchema = z
  .object({
    type: z.literal('taxi'),
    payload: z.object({
      feedStatus: feedStatusSchema,
      near: namedLocationSchema,
      stands: z.array(nearbyTaxiStandSchema).meta({ description: 'Nearest first' }),
      vacantTaxiCount: z.int().nullable().meta({ description: 'Null if unknown' }),
      vacantTaxiRadiusM: z.int(),
    }),
    ...cardFields,
  })
  .meta({ id: 'TaxiCard' });
export type TaxiCard = z.infer<typeof taxiCardSchema>;
