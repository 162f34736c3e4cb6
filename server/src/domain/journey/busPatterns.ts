import { getDistanceMeters } from '../../lib/geo.ts';
import { DAYTIME_TICKS_PER_SECOND, toTicks, type TrafficTicks } from '../../planner/traffic.ts';
import type { FrequencyPattern, HeadwayPeriod } from '../../planner/types.ts';
import type { BusCall, BusPattern, HeadwayBand, OperatingWindow } from '../bus/types.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';
import type { StopTable } from './stopTable.ts';

/** A bus pattern on one day type. `calls` omits the stops that it does not serve on that day. */
export interface BusDayPattern extends FrequencyPattern {
  calls: BusCall[];
}

type ServedCall = OperatingWindow & { call: BusCall };

const HOUR_SECONDS = 3600;

/** 18 km/h, the median speed that the published last-bus times imply. */
const TYPICAL_METERS_PER_SECOND = 5;
const MIN_METERS_PER_SECOND = 2.5;
const MAX_METERS_PER_SECOND = 20;

/** Published times are whole minutes, and a hop can include a layover or a long red light. */
const ROUNDING_SECONDS = 60;
const MAX_DELAY_SECONDS = 240;

/** For a regular service that is newer than the list of headways. */
const DEFAULT_HEADWAY_MINUTES = 15;

const SURCHARGED_CATEGORIES = ['EXPRESS', 'CITY_LINK'];

const BANDS: { band: HeadwayBand; startHour: number; endHour: number }[] = [
  { band: 'amPeak', startHour: 0, endHour: 8.5 },
  { band: 'amOffpeak', startHour: 8.5, endHour: 17 },
  { band: 'pmPeak', startHour: 17, endHour: 19 },
  { band: 'pmOffpeak', startHour: 19, endHour: 28 },
];

/** The last bus runs the whole route, so its times give the run time unless they are implausible. */
function getHopTicks(from: ServedCall, to: ServedCall): TrafficTicks {
  const meters = Math.max(
    to.call.distanceMeters - from.call.distanceMeters,
    getDistanceMeters(from.call.stop, to.call.stop),
  );
  const seconds = (to.lastMinute - from.lastMinute) * 60;
  const isPlausible =
    seconds >= Math.max(0, meters / MAX_METERS_PER_SECOND - ROUNDING_SECONDS) &&
    seconds <= meters / MIN_METERS_PER_SECOND + MAX_DELAY_SECONDS;
  return isPlausible
    ? toTicks(to.lastMinute * 60) - toTicks(from.lastMinute * 60)
    : Math.round(meters / TYPICAL_METERS_PER_SECOND) * DAYTIME_TICKS_PER_SECOND;
}

function listRunTicks(servedCalls: ServedCall[]): Int32Array {
  let totalTicks = 0;
  return Int32Array.from(servedCalls, (servedCall, position) => {
    const previous = servedCalls[position - 1];
    totalTicks += previous ? getHopTicks(previous, servedCall) : 0;
    return totalTicks;
  });
}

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
      headwaySeconds: Math.round(headwayMinutes * 60),
    };
  });
}

export function buildBusPatterns(
  patterns: readonly BusPattern[],
  dayType: DayType,
  stopTable: StopTable,
): BusDayPattern[] {
  return patterns.flatMap((pattern) => {
    const servedCalls = pattern.calls.flatMap((call) => {
      const window = call.hours[dayType];
      return window ? { call, ...window } : [];
    });
    if (servedCalls.length < 2) return [];
    return {
      mode: 'bus' as const,
      line: pattern.serviceNo,
      calls: servedCalls.map(({ call }) => call),
      stops: Int32Array.from(servedCalls, ({ call }) => stopTable.getIndex(call.stop.code)),
      runTicks: listRunTicks(servedCalls),
      firstTimes: Int32Array.from(servedCalls, ({ firstMinute }) => firstMinute * 60),
      lastTimes: Int32Array.from(servedCalls, ({ lastMinute }) => lastMinute * 60),
      periods: listPeriods(pattern, dayType),
      hasSurcharge: SURCHARGED_CATEGORIES.includes(pattern.category ?? ''),
    };
  });
}
