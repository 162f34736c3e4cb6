import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { namedLocationSchema } from './common.ts';

export const placeCategorySchema = z
  .enum([
    'food',
    'hawker',
    'cafe',
    'mall',
    'supermarket',
    'convenience',
    'atm',
    'bank',
    'toilet',
    'pharmacy',
    'clinic',
    'hospital',
    'petrol',
    'postOffice',
    'library',
    'park',
    'police',
    'worship',
    'hotel',
    'gym',
    'school',
    'station',
    'busStop',
  ])
  .meta({ id: 'PlaceCategory' });
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const placesCardSchema = z
  .object({
    type: z.literal('places'),
    payload: z.object({ near: namedLocationSchema }),
    ...cardFields,
  })
  .meta({ id: 'PlacesCard' });

export const geocodeQuerySchema = z.object({ q: z.string().trim().min(1).max(200) });

const geocodeResultSchema = namedLocationSchema
  .extend({ address: z.string() })
  .meta({ id: 'GeocodeResult' });

export const geocodeResponseSchema = z
  .object({ results: z.array(geocodeResultSchema) })
  .meta({ id: 'GeocodeResponse' });
