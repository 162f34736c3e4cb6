import {
  airAdviceSchema,
  type AirAdvice,
  type AirBand,
  type AirBandName,
  type AirMeasure,
} from '../../schemas/air.ts';

/** NEA's bands for the 24-hour PSI and for 1-hour PM2.5, as published in June 2026. */
export const AIR_BANDS: Record<AirMeasure, [AirBand, ...AirBand[]]> = {
  psi: [
    { name: 'good', minValue: 0 },
    { name: 'moderate', minValue: 51 },
    { name: 'unhealthy', minValue: 101 },
    { name: 'veryUnhealthy', minValue: 201 },
    { name: 'hazardous', minValue: 301 },
  ],
  pm25: [
    { name: 'normal', minValue: 0 },
    { name: 'elevated', minValue: 56 },
    { name: 'high', minValue: 151 },
    { name: 'veryHigh', minValue: 251 },
  ],
};

/** NEA's haze advisories for healthy people. */
const ADVICE_BY_BAND: Record<AirBandName, AirAdvice> = {
  good: 'normal',
  moderate: 'normal',
  unhealthy: 'reduceExertion',
  veryUnhealthy: 'avoidExertion',
  hazardous: 'stayIndoors',
  normal: 'normal',
  elevated: 'reduceExertion',
  high: 'avoidExertion',
  veryHigh: 'stayIndoors',
};

export function getStrictestAdvice(bandNames: AirBandName[]): AirAdvice {
  const applicableAdvice = bandNames.map((name) => ADVICE_BY_BAND[name]);
  return (
    airAdviceSchema.options.findLast((advice) => applicableAdvice.includes(advice)) ?? 'normal'
  );
}

export function getBandName(measure: AirMeasure, value: number): AirBandName {
  const bands = AIR_BANDS[measure];
  return (bands.findLast(({ minValue }) => value >= minValue) ?? bands[0]).name;
}
