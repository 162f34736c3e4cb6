import { sumBy } from '../../lib/aggregates.ts';
import type { RoadSection } from '../../routing/streets/driveNetwork.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';

/** A piecewise linear function, which starts at input 0 and is constant after its last point. */
type Curve = [first: CurvePoint, ...rest: CurvePoint[]];
type CurvePoint = [input: number, output: number];

/**
 * Minutes lost at junctions and at both doors, by kilometers driven. It falls for long trips, which
 * are mostly on expressways. docs/places-and-driving.md gives the calibration method.
 */
// prettier-ignore
const DELAY_MINUTES_BY_KILOMETERS: Curve = [
  [0, 0.5], [2, 3.6], [4.5, 5.5], [8, 6.4], [12.5, 4.7], [19, 1.5], [30, 2.2],
];

/** Drive time as a multiple of the time at Saturday noon, by hour of the day. */
// prettier-ignore
const TRAFFIC_FACTORS_BY_HOUR: Record<DayType, Curve> = {
  weekday: [
    [0, 0.86], [2, 0.82], [5.5, 0.82], [7, 1.1], [8.25, 1.27], [10, 1.02], [16, 1.02],
    [18.25, 1.3], [20, 1], [22, 0.93], [24, 0.86],
  ],
  saturday: [[0, 0.86], [2, 0.82], [6, 0.82], [11, 1], [16, 1], [18, 1.05], [21, 0.95], [24, 0.86]],
  sunday: [[0, 0.86], [2, 0.82], [7, 0.82], [11, 0.95], [18, 0.98], [21, 0.92], [24, 0.86]],
};

function evaluateCurve([first, ...rest]: Curve, input: number): number {
  let [fromInput, fromOutput] = first;
  for (const [toInput, toOutput] of rest) {
    if (input < toInput) {
      return fromOutput + ((input - fromInput) / (toInput - fromInput)) * (toOutput - fromOutput);
    }
    [fromInput, fromOutput] = [toInput, toOutput];
  }
  return fromOutput;
}

export function getTotalMeters(sections: RoadSection[]): number {
  return sumBy(sections, ({ distanceMeters }) => distanceMeters);
}

/** Returns the door-to-door time at Saturday noon. */
export function getBaselineMinutes(sections: RoadSection[]): number {
  const movingSeconds = sumBy(
    sections,
    ({ road, distanceMeters }) => road.costPerMeter * distanceMeters,
  );
  const kilometers = getTotalMeters(sections) / 1000;
  return movingSeconds / 60 + evaluateCurve(DELAY_MINUTES_BY_KILOMETERS, kilometers);
}

export function getTrafficFactor(dayType: DayType, minuteOfDay: number): number {
  return evaluateCurve(TRAFFIC_FACTORS_BY_HOUR[dayType], minuteOfDay / 60);
}
