export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Singapore has no daylight saving time. */
const UTC_OFFSET_MS = 8 * HOUR_MS;

/** Buses and trains that run before 04:00 belong to the previous day's timetable. */
export const SERVICE_DAY_START_MINUTE = 4 * 60;

/** A Singapore calendar date as YYYY-MM-DD. */
export type IsoDate = string;

/** Formats an instant as ISO 8601 with the +08:00 offset, in whole seconds. */
export function formatIsoTime(time: Date): string {
  return `${new Date(time.getTime() + UTC_OFFSET_MS).toISOString().slice(0, 19)}+08:00`;
}

export function getCalendarDate(time: Date): IsoDate {
  return formatIsoTime(time).slice(0, 10);
}

export function getServiceDate(time: Date): IsoDate {
  return getCalendarDate(new Date(time.getTime() - SERVICE_DAY_START_MINUTE * MINUTE_MS));
}

/** Returns the instant `minute` minutes after the midnight that starts `date`. */
export function getTimeAtMinute(date: IsoDate, minute: number): Date {
  return new Date(Date.parse(date) - UTC_OFFSET_MS + minute * MINUTE_MS);
}

/** The inverse of `getTimeAtMinute`. The result is fractional and can exceed 1440. */
export function getMinuteOfDate(date: IsoDate, time: Date): number {
  return (time.getTime() - getTimeAtMinute(date, 0).getTime()) / MINUTE_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getCalendarDate(getTimeAtMinute(date, dayCount * MINUTES_PER_DAY));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Formats a minute of the day as HHmm; minute 1450 is "0010". */
export function formatClockTime(minute: number): string {
  const minuteOfDay = Math.floor(minute) % MINUTES_PER_DAY;
  return String(Math.floor(minuteOfDay / 60) * 100 + (minuteOfDay % 60)).padStart(4, '0');
}
