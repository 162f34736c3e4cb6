import { getCalendarDate, getServiceDate, MINUTE_MS, type IsoDate } from '../lib/singaporeTime.ts';
import type { ParsedQuery } from '../schemas/query.ts';

/** At 00:20, "last bus" means the service day that is ending and "first bus" the one to come. */
export function getAskedServiceDate({ time, firstOrLast }: ParsedQuery, now: Date): IsoDate {
  const askedTime = time ? new Date(time) : now;
  return firstOrLast === 'first' ? getCalendarDate(askedTime) : getServiceDate(askedTime);
}

/** Rounds down, as the cards do. */
export function getMinutesUntil(isoTime: string, now: Date): number {
  return Math.floor((Date.parse(isoTime) - now.getTime()) / MINUTE_MS);
}

export function findEarliestTime(isoTimes: (string | null)[]): Date | undefined {
  const timesMs = isoTimes.filter((isoTime) => isoTime !== null).map(Date.parse);
  return timesMs.length > 0 ? new Date(Math.min(...timesMs)) : undefined;
}
