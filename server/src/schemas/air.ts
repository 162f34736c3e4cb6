import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema, isoTimeSchema, namedLocationSchema } from './common.ts';
import { regionSchema } from './region.ts';

const airMeasureSchema = z
  .enum(['psi', 'pm25'])
  .meta({ id: 'AirMeasure', description: 'The 24-hour PSI, or 1-hour PM2.5 in µg/m³' });
export type AirMeasure = z.infer<typeof airMeasureSchema>;

const airBandNameSchema = z
  .enum([
    'good',
    'moderate',
    'unhealthy',
    'veryUnhealthy',
    'hazardous',
    'normal',
    'elevated',
    'high',
    'veryHigh',
  ])
  .meta({ id: 'AirBandName' });
export type AirBandName = z.infer<typeof airBandNameSchema>;

const airBandSchema = z
  .object({ name: airBandNameSchema, minValue: z.int() })
  .meta({ id: 'AirBand' });
export type AirBand = z.infer<typeof airBandSchema>;

export const airAdviceSchema = z
  .enum(['normal', 'reduceExertion', 'avoidExertion', 'stayIndoors'])
  .meta({
    id: 'AirAdvice',
    description: "NEA's advice for healthy people, from mildest to strictest",
  });
export type AirAdvice = z.infer<typeof airAdviceSchema>;

const airReadingSchema = z
  .object({ region: regionSchema, value: z.int(), band: airBandNameSchema })
  .meta({ id: 'AirReading' });

const airIndexSchema = z
  .object({
    measure: airMeasureSchema,
    measuredIso: isoTimeSchema,
    selected: airReadingSchema.meta({
      description: "The reading of the question's region, or else the highest",
    }),
    readings: z.array(airReadingSchema),
    bands: z.array(airBandSchema).meta({ description: "NEA's scale, in ascending order" }),
  })
  .meta({ id: 'AirIndex' });
export type AirIndex = z.infer<typeof airIndexSchema>;

export const airCardSchema = z
  .object({
    type: z.literal('air'),
    payload: z.object({
      feedStatus: feedStatusSchema,
      near: namedLocationSchema.optional().meta({ description: 'Absent for the whole island' }),
      region: regionSchema.optional().meta({ description: 'The region that contains `near`' }),
      primary: airIndexSchema,
      secondary: airIndexSchema.optional(),
      advice: airAdviceSchema,
    }),
    ...cardFields,
  })
  .meta({ id: 'AirCard' });
export type AirCard = z.infer<typeof airCardSchema>;
