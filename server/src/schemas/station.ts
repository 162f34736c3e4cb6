import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import {
  clockTimeSchema,
  coordinatesSchema,
  feedStatusSchema,
  isoTimeSchema,
  railLineSchema,
} from './common.ts';

export const stationNameSchema = z
  .object({ code: z.string(), name: z.string(), nameZh: z.string() })
  .meta({ id: 'StationName' });
export type StationName = z.infer<typeof stationNameSchema>;

export const trainHeadingSchema = z
  .object({
    kind: z.enum(['towards', 'loop', 'clockwise', 'anticlockwise']),
    terminus: stationNameSchema,
    via: stationNameSchema.nullable(),
  })
  .meta({ id: 'TrainHeading', description: '`via` tells the two directions of a loop apart' });
export type TrainHeading = z.infer<typeof trainHeadingSchema>;

const trainDepartureSchema = z
  .object({ time: clockTimeSchema, terminus: stationNameSchema, hasLeft: z.boolean() })
  .meta({ id: 'TrainDeparture' });

const directionTimesSchema = z
  .object({
    line: railLineSchema,
    code: z.string(),
    heading: trainHeadingSchema,
    isAsked: z.boolean().meta({ description: 'False when the question names another direction' }),
    firstTrain: clockTimeSchema,
    lastTrain: clockTimeSchema.meta({ description: 'The last train that runs to the terminus' }),
    hasLastTrainLeft: z.boolean(),
    laterTrains: z.array(trainDepartureSchema).meta({ description: 'Trains that end early' }),
  })
  .meta({ id: 'DirectionTimes' });
export type DirectionTimes = z.infer<typeof directionTimesSchema>;

const dayTypeSchema = z
  .enum(['weekday', 'saturday', 'sunday'])
  .meta({ id: 'TrainDayType', description: 'Public holidays use the sunday timetable' });

const stationTimesSchema = z
  .object({
    dayType: dayTypeSchema,
    isExpired: z.boolean().meta({ description: 'The times are from a timetable that has ended' }),
    weekday: z.array(directionTimesSchema),
    saturday: z.array(directionTimesSchema),
    sunday: z.array(directionTimesSchema),
  })
  .meta({ id: 'StationTimes' });
export type StationTimes = z.infer<typeof stationTimesSchema>;

const platformCrowdSchema = z
  .object({
    line: railLineSchema,
    code: z.string(),
    level: z.enum(['low', 'moderate', 'high', 'closed', 'unknown']).meta({ id: 'CrowdLevel' }),
    timeIso: isoTimeSchema.nullable().meta({ description: 'The time that the level describes' }),
    isForecast: z.boolean(),
  })
  .meta({ id: 'PlatformCrowd' });
export type PlatformCrowd = z.infer<typeof platformCrowdSchema>;

const stationExitSchema = z
  .object({
    name: z.string(),
    coordinates: coordinatesSchema.nullable(),
    hasLift: z.boolean().nullable(),
    isStepFree: z.boolean().nullable(),
    landmarks: z.array(z.string()),
  })
  .meta({ id: 'StationExit', description: 'null means unknown' });
export type StationExit = z.infer<typeof stationExitSchema>;

const exitSuggestionSchema = z
  .object({
    exitName: z.string(),
    destination: z.object({ name: z.string(), nameZh: z.string().optional() }),
    distanceM: z.int().nullable().meta({ description: 'In a straight line' }),
  })
  .meta({ id: 'ExitSuggestion' });
export type ExitSuggestion = z.infer<typeof exitSuggestionSchema>;

const liftOutageSchema = z
  .object({ description: z.string(), exitName: z.string().nullable() })
  .meta({ id: 'LiftOutage' });
export type LiftOutage = z.infer<typeof liftOutageSchema>;

const lineIncidentSchema = z
  .object({ line: railLineSchema, status: z.enum(['disrupted', 'delayed']) })
  .meta({ id: 'LineIncident' });
export type LineIncident = z.infer<typeof lineIncidentSchema>;

const stationDetailSchema = z
  .object({
    ...stationNameSchema.shape,
    ...coordinatesSchema.shape,
    topic: z
      .enum(['firstTrain', 'lastTrain', 'trainTimes', 'crowd', 'exits', 'lifts'])
      .meta({ id: 'StationTopic', description: 'What the question asked for' }),
    platforms: z.array(platformCrowdSchema).meta({ description: 'One for each station code' }),
    incidents: z.array(lineIncidentSchema).meta({ description: "On the station's lines" }),
    times: stationTimesSchema,
    exits: z.array(stationExitSchema),
    exitSuggestion: exitSuggestionSchema.nullable(),
    liftFeedStatus: feedStatusSchema,
    liftOutages: z.array(liftOutageSchema),
  })
  .meta({ id: 'StationDetail' });
export type StationDetail = z.infer<typeof stationDetailSchema>;

export const stationCardSchema = z
  .object({ type: z.literal('station'), payload: stationDetailSchema, ...cardFields })
  .meta({ id: 'StationCard' });
export type StationCard = z.infer<typeof stationCardSchema>;
