import type { AirAdvice, AirBand, AirBandName } from '../../lib/apiSchema.generated';
import type { Tone } from '../../theme';

export const BAND_TONES: Record<AirBandName, Tone> = {
  good: 'good',
  moderate: 'accent',
  unhealthy: 'caution',
  veryUnhealthy: 'critical',
  hazardous: 'critical',
  normal: 'good',
  elevated: 'caution',
  high: 'critical',
  veryHigh: 'critical',
};

export const ADVICE_TONES: Record<AirAdvice, Tone> = {
  normal: 'good',
  reduceExertion: 'caution',
  avoidExertion: 'critical',
  stayIndoors: 'critical',
};

/** The top band has no upper bound, so it is drawn with the span of the one below it. */
const TOP_BAND_SPAN = 100;

/** Returns the position of `value`, from 0 to 1, on a scale that gives each band the same width. */
export function getScalePosition(bands: AirBand[], value: number): number {
  const filledFractions = bands.map(({ minValue }, index) => {
    const endValue = bands[index + 1]?.minValue ?? minValue + TOP_BAND_SPAN;
    return Math.min(1, Math.max(0, (value - minValue) / (endValue - minValue)));
  });
  return filledFractions.reduce((total, fraction) => total + fraction, 0) / bands.length;
}
