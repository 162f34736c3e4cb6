import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { namedLocationSchema, serviceNoSchema, stopCodeSchema } from './common.ts';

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
    'shop',
    'attraction',
    'communityClub',
    'station',
    'busStop',
  ])
  .meta({ id: 'PlaceCategory' });
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

const nearbyPlaceSchema = z
  .object({
    ...namedLocationSchema.shape,
    category: placeCategorySchema,
    distanceM: z.int().meta({ description: 'In a straight line' }),
    address: z.string().optional(),
    isAddressApproximate: z
      .boolean()
      .optional()
      .meta({ description: 'True when the address is that of the nearest building' }),
    stopCode: stopCodeSchema.optional(),
    serviceNos: z.array(serviceNoSchema).optional(),
    stationCodes: z.array(z.string()).optional(),
  })
  .meta({ id: 'NearbyPlace' });
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;

const placesPayloadSchema = z
  .object({
    near: namedLocationSchema,
    category: placeCategorySchema.optional(),
    searchTerm: z.string().optional().meta({ description: 'Present when the places match it' }),
    places: z.array(nearbyPlaceSchema),
  })
  .meta({ id: 'PlacesPayload' });
export type PlacesPayload = z.infer<typeof placesPayloadSchema>;

export const placesCardSchema = z
  .object({
    type: z.literal('places'),
    payload: placesPayloadSchema,
    ...cardFields,
  })
  .meta({ id: 'PlacesCard' });

export const geocodeQuerySchema = z.object({ q: z.string().trim().min(1).max(200) });

const geocodeResultSchema = namedLocationSchema
  .extend({ address: z.string() })
  .meta({ id: 'GeocodeResult' });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const geocodeResponseSchema = z
  .object({ results: z.array(geocodeResultSchema) })
  .meta({ id: 'GeocodeResponse' });
