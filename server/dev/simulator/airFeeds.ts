import type { Router } from 'express';
import { regionSchema } from '../../src/schemas/region.ts';
import { createRealTimeRouter, formatHour, getHourOfDay } from './realTimeFeeds.ts';
import { getSeededFraction } from './seededValues.ts';
import type { SimulatorContext } from './simulatorContext.ts';

function buildReadings(now: Date, fieldName: string, low: number, high: number): object {
  const timestamp = formatHour(now, Math.floor(getHourOfDay(now)));
  const values = regionSchema.options.map((region) => {
    const value = Math.round(low + getSeededFraction(timestamp + region) * (high - low));
    return [region, value] as const;
  });
  return { items: [{ timestamp, readings: { [fieldName]: Object.fromEntries(values) } }] };
}

export function createAirFeedsRouter({ clock }: SimulatorContext): Router {
  return createRealTimeRouter(clock, {
    psi: (now) => buildReadings(now, 'psi_twenty_four_hourly', 35, 70),
    pm25: (now) => buildReadings(now, 'pm25_one_hourly', 6, 30),
  });
}
