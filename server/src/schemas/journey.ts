import { z } from 'zod';
import { busEstimateSchema } from './bus.ts';
import { cardFields } from './cardFields.ts';
import {
  bilingualNameSchema,
  isoTimeSchema,
  namedLocationSchema,
  polylineSchema,
  railLineSchema,
  serviceNoSchema,
} from './common.ts';
import { stationNameSchema, trainHeadingSchema } from './station.ts';

export const routePreferenceSchema = z
  .enum(['fastest', 'fewestTransfers', 'leastWalking'])
  .meta({ id: 'RoutePreference' });
export type RoutePreference = z.infer<typeof routePreferenceSchema>;

const stopCodeSchema = z.string().meta({ description: 'A bus stop code or a station code' });

const legFields = {
  from: z.string(),
  fromZh: z.string().optional(),
  to: z.string(),
  toZh: z.string().optional(),
  departureIso: isoTimeSchema,
  arrivalIso: isoTimeSchema,
  minutes: z.int(),
  polyline: polylineSchema,
};

const rideFields = {
  ...legFields,
  fromCode: stopCodeSchema,
  toCode: stopCodeSchema,
  stops: z.int(),
  intermediateStops: z.array(bilingualNameSchema),
  transferWaitMin: z.int().meta({ description: '0 for the first ride: see firstWaitMin' }),
};

const walkLegSchema = z
  .object({
    mode: z.literal('walk'),
    ...legFields,
    distanceM: z.int().optional().meta({ description: 'Absent between platforms of one station' }),
    exitName: z.string().optional().meta({ description: 'The station exit to enter or leave by' }),
  })
  .meta({ id: 'WalkLeg' });
export type WalkLeg = z.infer<typeof walkLegSchema>;

const legServiceSchema = z
  .object({ serviceNo: serviceNoSchema, destinationName: z.string(), berth: z.string().optional() })
  .meta({ id: 'LegService' });

const busLegSchema = z
  .object({
    mode: z.literal('bus'),
    line: serviceNoSchema,
    ...rideFields,
    services: z.array(legServiceSchema).meta({ description: '`line` and its alternatives' }),
    headwayMin: z.int().optional().meta({ description: 'The scheduled gap between any of them' }),
    nextBus: busEstimateSchema
      .optional()
      .meta({ description: 'The first bus in the arrival feed that the rider can reach' }),
  })
  .meta({ id: 'BusLeg' });
export type BusLeg = z.infer<typeof busLegSchema>;

const trainLegSchema = z
  .object({
    mode: z.literal('mrt'),
    line: railLineSchema,
    ...rideFields,
    heading: trainHeadingSchema,
  })
  .meta({ id: 'TrainLeg' });
export type TrainLeg = z.infer<typeof trainLegSchema>;

const routeLegSchema = z
  .discriminatedUnion('mode', [walkLegSchema, busLegSchema, trainLegSchema])
  .meta({ id: 'RouteLeg' });
export type RouteLeg = z.infer<typeof routeLegSchema>;

const routeOptionSchema = z
  .object({
    totalMin: z.int().meta({ description: 'Walks, rides and transfer waits' }),
    firstWaitMin: z.int().meta({ description: 'Counted in arrivalIso, but not in totalMin' }),
    departureIso: isoTimeSchema,
    arrivalIso: isoTimeSchema,
    fareCents: z.int(),
    isFareEstimate: z.boolean(),
    prePeakDiscountCents: z.int().meta({ description: 'Already deducted from fareCents' }),
    walkM: z.int(),
    transfers: z.int(),
    tags: z.array(routePreferenceSchema).meta({ description: 'Where it is the best option' }),
    legs: z.array(routeLegSchema),
  })
  .meta({ id: 'RouteOption' });
export type RouteOption = z.infer<typeof routeOptionSchema>;

const routeTimingSchema = z
  .enum(['now', 'departAt', 'arriveBy', 'first', 'last', 'tooLate', 'nextMorning'])
  .meta({
    id: 'RouteTiming',
    description:
      'tooLate: the earliest arrival, which misses the requested one. nextMorning: the first journeys, because nothing runs at the requested time.',
  });
export type RouteTiming = z.infer<typeof routeTimingSchema>;

const routeSchema = z
  .object({
    from: namedLocationSchema,
    to: namedLocationSchema,
    options: z.array(routeOptionSchema),
    timing: routeTimingSchema,
    unavailableMode: z
      .enum(['bus', 'mrt', 'walk'])
      .optional()
      .meta({ description: 'The requested mode, when no journey uses it alone' }),
    disruption: z
      .object({ line: railLineSchema, from: stationNameSchema, to: stationNameSchema })
      .optional()
      .meta({ description: 'A closed segment of the usual route, which the options avoid' }),
    rainArea: bilingualNameSchema
      .optional()
      .meta({ description: 'The forecast area at either end in which rain is expected' }),
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

export const routeCardSchema = z
  .object({ type: z.literal('route'), payload: routeSchema, ...cardFields })
  .meta({ id: 'RouteCard' });
