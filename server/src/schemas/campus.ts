import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import {
  bilingualNameSchema,
  campusIdSchema,
  clockTimeSchema,
  colorSchema,
  coordinatesSchema,
  isoTimeSchema,
  nameSchema,
  polylineSchema,
  serviceNoSchema,
  stopCodeSchema,
} from './common.ts';

const assumedSpeedSchema = z
  .number()
  .meta({ description: 'The speed at which arrivals and positions are estimated' });

const shuttleServiceSchema = z
  .object({
    routeId: serviceNoSchema,
    ...bilingualNameSchema.shape,
    color: colorSchema,
    status: z.enum(['operating', 'mayHaveEnded', 'notOperating']).meta({
      description: 'mayHaveEnded: it is late, and the time of the last bus is not known',
    }),
    nextStopName: z.string().optional().meta({ description: 'Present at a stop' }),
    headwayMin: z.int().nullable().meta({ description: 'Null when unknown or not operating' }),
    firstBus: clockTimeSchema.nullable().meta({ description: 'Null on a day without service' }),
    lastBus: clockTimeSchema.nullable().meta({ description: 'Also null when it is not known' }),
    nextFirstBusIso: isoTimeSchema.nullable(),
    etaIsos: z.array(isoTimeSchema).meta({ description: 'Up to 3, estimated from the schedule' }),
  })
  .meta({ id: 'ShuttleService' });
export type ShuttleService = z.infer<typeof shuttleServiceSchema>;

const publicBusStopSchema = z
  .object({
    stopCode: stopCodeSchema,
    stopName: z.string(),
    distanceM: z.int(),
    services: z.array(z.object({ serviceNo: serviceNoSchema, etaIso: isoTimeSchema.nullable() })),
  })
  .meta({ id: 'PublicBusStop' });
export type PublicBusStop = z.infer<typeof publicBusStopSchema>;

const shuttleArrivalSchema = z
  .object({
    campus: campusIdSchema,
    stopId: z.string().optional().meta({ description: 'Absent in an overview of the campus' }),
    stopName: z.string().optional(),
    routeId: serviceNoSchema.optional().meta({ description: 'The route that the reply is about' }),
    assumedSpeedKmh: assumedSpeedSchema,
    services: z.array(shuttleServiceSchema),
    publicStops: z.array(publicBusStopSchema).meta({ description: 'Nearest first' }),
  })
  .meta({ id: 'ShuttleArrival' });
export type ShuttleArrival = z.infer<typeof shuttleArrivalSchema>;

export const shuttleCardSchema = z
  .object({ type: z.literal('shuttle'), payload: shuttleArrivalSchema, ...cardFields })
  .meta({ id: 'ShuttleCard' });
export type ShuttleCard = z.infer<typeof shuttleCardSchema>;

export const shuttleArrivalsQuerySchema = z.object({
  campus: campusIdSchema,
  stop: nameSchema.optional(),
});

const campusRouteSchema = z
  .object({ ...shuttleServiceSchema.shape, polyline: polylineSchema, stopIds: z.array(z.string()) })
  .meta({ id: 'CampusRoute' });

const shuttleVehicleSchema = z
  .object({ tripId: z.string(), routeId: serviceNoSchema, ...coordinatesSchema.shape })
  .meta({ id: 'ShuttleVehicle', description: 'A position estimated from the schedule' });
export type ShuttleVehicle = z.infer<typeof shuttleVehicleSchema>;

const campusNetworkSchema = z
  .object({
    campus: campusIdSchema,
    routes: z.array(campusRouteSchema),
    stops: z.array(z.object({ id: z.string(), name: z.string(), ...coordinatesSchema.shape })),
    vehicles: z.array(shuttleVehicleSchema),
  })
  .meta({ id: 'CampusNetwork' });
export type CampusNetwork = z.infer<typeof campusNetworkSchema>;

export const campusResponseSchema = z
  .object({
    campuses: z.array(campusNetworkSchema),
    assumedSpeedKmh: assumedSpeedSchema,
    ...cardFields,
  })
  .meta({ id: 'CampusResponse' });
export type CampusResponse = z.infer<typeof campusResponseSchema>;
