import { z } from 'zod';
import { valueRangeSchema, type WeatherRanges } from '../../schemas/weather.ts';

/** The fields that the 24-hour forecast and each day of the 4-day outlook have in common. */
export const rangeFieldsSchema = z.object({
  temperature: valueRangeSchema,
  relativeHumidity: valueRangeSchema,
  wind: z.object({ speed: valueRangeSchema }),
});

export const forecastTextSchema = z.object({ text: z.string().trim().min(1) });

export function toWeatherRanges(fields: z.infer<typeof rangeFieldsSchema>): WeatherRanges {
  return {
    temperatureCelsius: fields.temperature,
    humidityPercent: fields.relativeHumidity,
    windSpeedKmh: fields.wind.speed,
  };
}
