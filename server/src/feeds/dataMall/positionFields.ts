import { z } from 'zod';
import { coordinatesSchema, type Coordinates } from '../../schemas/common.ts';

/** The position columns that DataMall's point data sets have in common. */
export const positionFieldsSchema = z.object({
  Latitude: coordinatesSchema.shape.lat,
  Longitude: coordinatesSchema.shape.lng,
});

export function toCoordinates(row: z.infer<typeof positionFieldsSchema>): Coordinates {
  return { lat: row.Latitude, lng: row.Longitude };
}
