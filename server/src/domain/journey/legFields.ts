import { encodePolyline } from '../../lib/polyline.ts';
import { formatIsoTime, getTimeAtMinute, type IsoDate } from '../../lib/singaporeTime.ts';
import { MINUTE_SECONDS, type ServiceTime } from '../../planner/types.ts';
import type { Coordinates, NamedLocation } from '../../schemas/common.ts';
import type { RouteLeg } from '../../schemas/journey.ts';

export interface LegSpan {
  from: NamedLocation;
  to: NamedLocation;
  serviceDate: IsoDate;
  departureTime: ServiceTime;
  arrivalTime: ServiceTime;
}

/** Times are shown to the minute, rounded down so that no train leaves before its stated time. */
function toMinute(time: ServiceTime): number {
  return Math.floor(time / MINUTE_SECONDS);
}

/** Subtracts the times as they are shown, so that durations add up exactly. */
export function getMinutesBetween(startTime: ServiceTime, endTime: ServiceTime): number {
  return toMinute(endTime) - toMinute(startTime);
}

export function toInstant(serviceDate: IsoDate, time: ServiceTime): Date {
  return getTimeAtMinute(serviceDate, toMinute(time));
}

/** Returns the fields that every mode of leg has. */
export function getLegFields(span: LegSpan, points: Coordinates[]): Omit<RouteLeg, 'mode'> {
  const { from, to, serviceDate, departureTime, arrivalTime } = span;
  return {
    from: from.name,
    fromZh: from.nameZh,
    to: to.name,
    toZh: to.nameZh,
    departureIso: formatIsoTime(toInstant(serviceDate, departureTime)),
    arrivalIso: formatIsoTime(toInstant(serviceDate, arrivalTime)),
    minutes: getMinutesBetween(departureTime, arrivalTime),
    polyline: encodePolyline(points),
  };
}
