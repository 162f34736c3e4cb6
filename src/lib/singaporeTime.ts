import dayjs, { extend, type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

import type { Language } from './language';

extend(utcPlugin);

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

const UTC_OFFSET_HOURS = 8;
const DAY_FORMATS: Record<Language, string> = { en: 'D MMM', zh: 'M月D日' };
const DATE_FORMATS: Record<Language, string> = { en: 'D MMM YYYY', zh: 'YYYY年M月D日' };

// Singapore has no daylight saving time, and the dayjs timezone plugin is unreliable on Hermes.
function toWallClock(instant: Instant): Dayjs {
  return dayjs(instant).utc().add(UTC_OFFSET_HOURS, 'hour');
}

export function getSingaporeHour(instant: Instant): number {
  return toWallClock(instant).hour();
}

/** Returns "08:12". */
export function formatClockTime(instant: Instant): string {
  return toWallClock(instant).format('HH:mm');
}

/** Returns "08:12:40". */
export function formatClockTimeWithSeconds(instant: Instant): string {
  return toWallClock(instant).format('HH:mm:ss');
}

/** Returns "8 Jan 2027" or "2027年1月8日". */
export function formatDate(instant: Instant, language: Language): string {
  return toWallClock(instant).format(DATE_FORMATS[language]);
}

/** Returns "08:12" when `instant` is on the same Singapore date as `now`, else "7 Jan 08:12". */
export function formatTimestamp(instant: Instant, now: Instant, language: Language): string {
  const wallClock = toWallClock(instant);
  const isToday = wallClock.isSame(toWallClock(now), 'day');
  return wallClock.format(isToday ? 'HH:mm' : `${DAY_FORMATS[language]} HH:mm`);
}

/** Formats a timetable value: "0530" is "05:30", and "2400" is "00:00". */
export function formatHhmm(hhmm: string): string {
  const hour = Number(hhmm.slice(0, 2)) % 24;
  return `${String(hour).padStart(2, '0')}:${hhmm.slice(2)}`;
}
