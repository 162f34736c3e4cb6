import { listLastTrips } from '../../planner/trips.ts';
import {
  HOUR_SECONDS,
  MINUTE_SECONDS,
  type FrequencyPattern,
  type HeadwayPeriod,
} from '../../planner/types.ts';
import type { BusCall, BusPattern, HeadwayBand } from '../bus/types.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';
import { addRunTicks, type ServedCall } from './hopTimes.ts';
import type { StopTable } from './stopTable.ts';

/** A bus pattern on one day type. `calls` omits the stops that it does not serve on that day. */
export interface BusDayPattern extends FrequencyPattern {
  calls: BusCall[];
}

/** For a regular service that is newer than the list of headways. */
const DEFAULT_HEADWAY_MINUTES = 15;

const SURCHARGED_CATEGORIES = ['EXPRESS', 'CITY_LINK'];

const BANDS: { band: HeadwayBand; startHour: number; endHour: number }[] = [
  { band: 'amPeak', startHour: 0, endHour: 8.5 },
  { band: 'amOffpeak', startHour: 8.5, endHour: 17 },
  { band: 'pmPeak', startHour: 17, endHour: 19 },
  { band: 'pmOffpeak', startHour: 19, endHour: 28 },
];

/**
 * A band without a headway has no regular trips, which keeps peak-hour variants such as 58A out
 * of midday journeys. The published peak headways apply on weekdays only.
 */
function findHeadwayMinutes(
  pattern: BusPattern,
  band: HeadwayBand,
  dayType: DayType,
): number | null {
  const { serviceNo, headwayMinutes } = pattern;
  if (Object.values(headwayMinutes).every((minutes) => minutes === null)) {
    return /^\d+$/.test(serviceNo) ? DEFAULT_HEADWAY_MINUTES : null;
  }
  if (dayType === 'weekday' || band === 'pmOffpeak') return headwayMinutes[band];
  return headwayMinutes.amOffpeak ?? headwayMinutes[band];
}

function listPeriods(pattern: BusPattern, dayType: DayType): HeadwayPeriod[] {
  return BANDS.flatMap(({ band, startHour, endHour }) => {
    const headwayMinutes = findHeadwayMinutes(pattern, band, dayType);
    if (headwayMinutes === null) return [];
    return {
      startTime: Math.round(startHour * HOUR_SECONDS),
      endTime: Math.round(endHour * HOUR_SECONDS),
      headwaySeconds: Math.round(headwayMinutes * MINUTE_SECONDS),
    };
  });
}

function listServedCalls({ calls }: BusPattern, dayType: DayType): ServedCall[] {
  return calls.flatMap((call) => {
    const window = call.hours[dayType];
    if (!window) return [];
    const firstTime = window.firstMinute * MINUTE_SECONDS;
    return { call, firstTime, lastTime: window.lastMinute * MINUTE_SECONDS };
  });
}

export function buildBusPatterns(
  patterns: readonly BusPattern[],
  dayType: DayType,
  stopTable: StopTable,
): BusDayPattern[] {
  const routes = patterns
    .map((pattern) => ({ pattern, servedCalls: listServedCalls(pattern, dayType) }))
    .filter(({ servedCalls }) => servedCalls.length >= 2);
  return addRunTicks(routes).map(({ pattern, servedCalls, runTicks }) => {
    const lastTimes = new Int32Array(servedCalls.map(({ lastTime }) => lastTime));
    return {
      mode: 'bus',
      line: pattern.serviceNo,
      calls: servedCalls.map(({ call }) => call),
      stops: new Int32Array(servedCalls.map(({ call }) => stopTable.getIndex(call.stop.code))),
      runTicks,
      firstTimes: new Int32Array(servedCalls.map(({ firstTime }) => firstTime)),
      lastTimes,
      lastTrips: listLastTrips(runTicks, lastTimes),
      periods: listPeriods(pattern, dayType),
      hasSurcharge: SURCHARGED_CATEGORIES.includes(pattern.category ?? ''),
    };
  });
}
