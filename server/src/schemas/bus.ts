import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import {
  clockTimeSchema,
  coordinatesSchema,
  feedStatusSchema,
  isoTimeSchema,
  serviceNoSchema,
  stopCodeSchema,
} from './common.ts';

export const busLoadSchema = z.enum(['SEA', 'SDA', 'LSD']).meta({ id: 'BusLoad' });

export const busDeckSchema = z.enum(['SD', 'DD', 'BD']).meta({ id: 'BusDeck' });

const destinationNameSchema = z
  .string()
  .meta({ description: 'The terminus, or the turning point of a loop that is still ahead' });

const visitNumberSchema = z
  .int()
  .meta({ description: '2 when the bus calls at this stop for the second time in its trip' });

export const busEstimateSchema = z
  .object({
    serviceNo: serviceNoSchema,
    destinationName: destinationNameSchema,
    visitNumber: visitNumberSchema,
    etaIso: isoTimeSchema,
    isLive: z.boolean().meta({ description: 'False when the time comes from the timetable' }),
    load: busLoadSchema.nullable(),
    deck: busDeckSchema.nullable(),
    wheelchair: z.boolean(),
    ...coordinatesSchema.partial().shape,
  })
  .meta({ id: 'BusEstimate' });
export type BusEstimate = z.infer<typeof busEstimateSchema>;

const busHeadingSchema = z
  .object({
    destinationName: destinationNameSchema,
    visitNumber: visitNumberSchema,
    firstBus: clockTimeSchema.nullable(),
    lastBus: clockTimeSchema.nullable(),
  })
  .meta({ id: 'BusHeading' });

const stopServiceSchema = z
  .object({
    serviceNo: serviceNoSchema,
    status: z.enum(['operating', 'noEstimate', 'notOperating']),
    berth: z.string().nullable(),
    firstBus: clockTimeSchema.nullable(),
    lastBus: clockTimeSchema.nullable(),
    nextFirstBusIso: isoTimeSchema
      .nullable()
      .meta({ description: 'When a service that is not operating resumes' }),
    endsHere: z.boolean().meta({ description: 'True when the service only sets down here' }),
    headings: z
      .array(busHeadingSchema)
      .meta({ description: 'Two when the service calls twice or in both directions' }),
  })
  .meta({ id: 'StopService' });
export type StopService = z.infer<typeof stopServiceSchema>;

const busArrivalSchema = z
  .object({
    stopCode: stopCodeSchema,
    stopName: z.string(),
    roadName: z.string(),
    ...coordinatesSchema.shape,
    serviceNo: serviceNoSchema
      .optional()
      .meta({ description: 'Present when the payload is filtered to one service' }),
    oppositeStop: z.object({ stopCode: stopCodeSchema, stopName: z.string() }).nullable(),
    feedStatus: feedStatusSchema,
    services: z.array(stopServiceSchema),
    next: z.array(busEstimateSchema).meta({ description: 'Up to 3 per service, soonest first' }),
  })
  .meta({ id: 'BusArrival' });
export type BusArrival = z.infer<typeof busArrivalSchema>;

export const busArrivalCardSchema = z
  .object({ type: z.literal('busArrival'), payload: busArrivalSchema, ...cardFields })
  .meta({ id: 'BusArrivalCard' });
export type BusArrivalCard = z.infer<typeof busArrivalCardSchema>;

export const busArrivalsQuerySchema = z.object({
  stop: stopCodeSchema,
  service: serviceNoSchema
    .optional()
    .meta({ description: 'Ignored when the service does not call at the stop' }),
});

export const busArrivalsResponseSchema = busArrivalSchema
  .extend({ sourceTime: cardFields.sourceTime })
  .meta({ id: 'BusArrivalsResponse' });
export type BusArrivalsResponse = z.infer<typeof busArrivalsResponseSchema>;

const nearbyStopSchema = z
  .object({
    stopCode: stopCodeSchema,
    stopName: z.string(),
    roadName: z.string(),
    ...coordinatesSchema.shape,
    distanceM: z.int(),
    serviceNos: z.array(serviceNoSchema),
  })
  .meta({ id: 'NearbyStop' });
export type NearbyStop = z.infer<typeof nearbyStopSchema>;

export const nearbyStopsResponseSchema = z
  .object({ stops: z.array(nearbyStopSchema) })
  .meta({ id: 'NearbyStopsResponse' });
