import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import {
  bilingualNameSchema,
  coordinatesSchema,
  feedStatusSchema,
  isoTimeSchema,
  namedLocationSchema,
  polylineSchema,
} from './common.ts';

const carParkSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    ...coordinatesSchema.shape,
    availableLots: z.int().min(0).meta({ description: 'Free lots for cars' }),
    distanceM: z.int().meta({ description: 'Straight-line distance from the destination' }),
  })
  .meta({ id: 'CarPark' });
export type CarPark = z.infer<typeof carParkSchema>;

const parkingSchema = z
  .object({
    to: namedLocationSchema,
    carParks: z.array(carParkSchema).meta({ description: 'Nearest first' }),
    feedStatus: feedStatusSchema,
  })
  .meta({ id: 'Parking' });
export type Parking = z.infer<typeof parkingSchema>;

const mainRoadSchema = z
  .object({ ...bilingualNameSchema.shape, distanceM: z.int() })
  .meta({ id: 'MainRoad' });
export type MainRoad = z.infer<typeof mainRoadSchema>;

const driveSchema = z.object({
  from: namedLocationSchema,
  driveMin: z.int().meta({ description: 'Typical for the time of day; not from live traffic' }),
  distanceM: z.int(),
  departureTime: isoTimeSchema,
  arrivalTime: isoTimeSchema,
  mainRoads: z.array(mainRoadSchema).meta({ description: 'In the order driven' }),
  polyline: polylineSchema,
});
export type Drive = z.infer<typeof driveSchema>;

const driveWithParkingSchema = z
  .object({ ...driveSchema.shape, ...parkingSchema.shape })
  .meta({ id: 'DriveWithParking' });

export const driveCardSchema = z
  .object({
    type: z.literal('drive'),
    payload: z.union([driveWithParkingSchema, parkingSchema]),
    ...cardFields,
  })
  .meta({ id: 'DriveCard' });
export type DriveCard = z.infer<typeof driveCardSchema>;
