import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import {
  bilingualNameSchema,
  feedStatusSchema,
  isoTimeSchema,
  namedLocationSchema,
} from './common.ts';

const weatherSymbolSchema = z
  .enum([
    'sun',
    'moon',
    'partlyCloudyDay',
    'partlyCloudyNight',
    'cloud',
    'haze',
    'wind',
    'rain',
    'thunderstorm',
    'unknown',
  ])
  .meta({ id: 'WeatherSymbol' });
export type WeatherSymbol = z.infer<typeof weatherSymbolSchema>;

const weatherConditionSchema = z
  .object({ ...bilingualNameSchema.shape, symbol: weatherSymbolSchema })
  .meta({ id: 'WeatherCondition' });
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;

export const valueRangeSchema = z
  .object({ low: z.number(), high: z.number() })
  .meta({ id: 'ValueRange' });
export type ValueRange = z.infer<typeof valueRangeSchema>;

const weatherRangesSchema = z
  .object({
    temperatureCelsius: valueRangeSchema,
    humidityPercent: valueRangeSchema,
    windSpeedKmh: valueRangeSchema,
  })
  .meta({ id: 'WeatherRanges', description: 'Island-wide, over 24 hours' });
export type WeatherRanges = z.infer<typeof weatherRangesSchema>;

const forecastSchema = z
  .object({
    horizon: z.enum(['twoHour', 'twentyFourHour', 'fourDay']),
    startIso: isoTimeSchema,
    endIso: isoTimeSchema,
    condition: weatherConditionSchema,
    timing: bilingualNameSchema
      .optional()
      .meta({ description: 'When in an outlook day the rain is expected' }),
    limitedTo: z.array(bilingualNameSchema).meta({
      description: 'The areas with rain, when an island-wide forecast has it in some areas only',
    }),
    ranges: weatherRangesSchema.optional(),
  })
  .meta({ id: 'Forecast' });
export type Forecast = z.infer<typeof forecastSchema>;

export const weatherCardSchema = z
  .object({
    type: z.literal('weather'),
    payload: z.object({
      feedStatus: feedStatusSchema,
      near: namedLocationSchema.optional().meta({ description: 'Absent for the whole island' }),
      area: bilingualNameSchema
        .optional()
        .meta({ description: 'The area of a selected 2-hour forecast' }),
      selected: forecastSchema.meta({ description: 'The forecast for the time in the question' }),
      forecasts: z.array(forecastSchema).meta({ description: 'Every forecast that has not ended' }),
    }),
    ...cardFields,
  })
  .meta({ id: 'WeatherCard' });
export type WeatherCard = z.infer<typeof weatherCardSchema>;
