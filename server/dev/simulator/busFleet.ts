import type { BusCall } from '../../src/domain/bus/types.ts';
import { listBusPathPoints } from '../../src/domain/journey/busShape.ts';
import { findPositionAlong, getPathMeters } from '../../src/lib/polyline.ts';
import { getMinuteOfDate, getServiceDate, getTimeAtMinute } from '../../src/lib/singaporeTime.ts';
import type { Coordinates } from '../../src/schemas/common.ts';
import { getSeededFraction } from './seededValues.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const METERS_PER_MINUTE = 300;
const DEFAULT_HEADWAY_MINUTES = 12;
const HORIZON_MINUTES = 60;

export interface SimulatedBus {
  /** Stays the same from stop to stop and from request to request. */
  tripId: string;
  call: BusCall;
  arrivalTime: Date;
  /** Absent until the bus leaves its first stop. */
  position?: Coordinates;
}

function findPosition(call: BusCall, minutesAway: number): Coordinates | undefined {
  const distanceMeters = call.distanceMeters - minutesAway * METERS_PER_MINUTE;
  const { calls } = call.pattern;
  const nextIndex = calls.findIndex((candidate) => candidate.distanceMeters > distanceMeters);
  const [previous, next] = [calls[nextIndex - 1], calls[nextIndex]];
  if (!previous || !next) return undefined;
  const fraction =
    (distanceMeters - previous.distanceMeters) / (next.distanceMeters - previous.distanceMeters);
  const path = listBusPathPoints(previous, next);
  return findPositionAlong(path, fraction * getPathMeters(path));
}

/** Buses leave the first stop at a fixed headway and travel at a constant speed. */
export function listApproachingBuses(
  call: BusCall,
  { clock, calendar }: SimulatorContext,
): SimulatedBus[] {
  const now = clock.now();
  const serviceDate = getServiceDate(now);
  const window = call.hours[calendar.getDayType(serviceDate)];
  if (!window) return [];

  const { serviceNo, direction, headwayMinutes } = call.pattern;
  const headway = headwayMinutes.amOffpeak ?? DEFAULT_HEADWAY_MINUTES;
  const phaseMinutes = getSeededFraction(`${serviceNo}/${direction}`) * headway;
  const offsetMinutes = phaseMinutes + call.distanceMeters / METERS_PER_MINUTE;
  const currentMinute = getMinuteOfDate(serviceDate, now);
  const startMinute = Math.max(currentMinute, window.firstMinute);
  const endMinute = Math.min(currentMinute + HORIZON_MINUTES, window.lastMinute);

  const buses: SimulatedBus[] = [];
  for (let trip = Math.ceil((startMinute - offsetMinutes) / headway); ; trip += 1) {
    const arrivalMinute = trip * headway + offsetMinutes;
    if (arrivalMinute > endMinute) return buses;
    buses.push({
      tripId: `${serviceNo}/${direction}/${trip}`,
      call,
      arrivalTime: getTimeAtMinute(serviceDate, arrivalMinute),
      position: findPosition(call, arrivalMinute - currentMinute),
    });
  }
}
