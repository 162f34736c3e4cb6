import { en as chrono } from 'chrono-node';
import {
  DAY_MS,
  formatIsoTime,
  getCalendarDate,
  getMinuteOfDate,
  getTimeAtMinute,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { Clock } from '../entities/clocks.ts';
import type { TimeExpression } from '../entities/times.ts';
import type { Slots } from '../vocabulary/concepts.ts';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const DAYS_PER_WEEK = 7;

/** On another day, "at 5" is in the evening and "at 6" in the morning. */
const EARLIEST_LIKELY_MINUTE = 6 * 60;

/** A time that passed this recently still means today. */
const GRACE_MINUTES = 15;

/** The client sends the previous time, so it can be stale or arbitrarily far ahead. */
const MAX_LEAD_MS = 366 * DAY_MS;

export type TimeSlots = Pick<Slots, 'time' | 'timeMode'>;

function findDate(dayPhrase: string, now: Date): IsoDate | undefined {
  // chrono reckons days in the host's zone, so it gets today's date as a local time.
  const localMidnight = new Date(`${getCalendarDate(now)}T00:00`);
  const localTime = chrono.parseDate(dayPhrase, localMidnight, { forwardDate: true });
  if (!localTime) return undefined;
  const utcMs = Date.UTC(localTime.getFullYear(), localTime.getMonth(), localTime.getDate());
  return getCalendarDate(new Date(utcMs));
}

/** Lists the minutes of the day that `clock` can mean, in ascending order. */
function listMinutes({ hour, minute, meridiem }: Clock, dayPartHour?: number): number[] {
  const morningMinute = (hour % 12) * 60 + minute;
  const afternoonMinute = morningMinute + HALF_DAY_MINUTES;
  const isAfterMidnight = (dayPartHour ?? 0) >= 20 && hour % 12 < 5 && meridiem !== 'pm';
  if (isAfterMidnight) return [morningMinute + MINUTES_PER_DAY];
  if (meridiem) return [meridiem === 'am' ? morningMinute : afternoonMinute];
  if (dayPartHour === undefined) return [morningMinute, afternoonMinute];
  const isNearerMorning = Math.abs(morningMinute - dayPartHour * 60) < HALF_DAY_MINUTES / 2;
  return [isNearerMorning ? morningMinute : afternoonMinute];
}

/** A time that has passed today means tomorrow, or next week when today is named by its weekday. */
function getClockTime(minutes: number[], date: IsoDate, now: Date, dayPhrase = 'today'): Date {
  const isToday = date === getCalendarDate(now);
  const earliestMinute = isToday
    ? getMinuteOfDate(date, now) - GRACE_MINUTES
    : EARLIEST_LIKELY_MINUTE;
  const [firstMinute = 0] = minutes;
  const postponedDayCount = dayPhrase === 'today' ? 1 : DAYS_PER_WEEK;
  const fallbackMinute = firstMinute + (isToday ? postponedDayCount * MINUTES_PER_DAY : 0);
  return getTimeAtMinute(
    date,
    minutes.find((minute) => minute >= earliestMinute) ?? fallbackMinute,
  );
}

/**
 * Returns the time slots of `expression`. What it leaves open comes from `previous`: "at 6pm?"
 * keeps the day and "tomorrow?" the time of day. A day alone gives its noon and no `timeMode`.
 */
export function resolveTime(expression: TimeExpression, previous: TimeSlots, now: Date): TimeSlots {
  const { dayPhrase, dayPartHour, clock, delayMinutes, timeMode } = expression;
  if (delayMinutes !== undefined) {
    return { time: formatIsoTime(new Date(now.getTime() + delayMinutes * MINUTE_MS)), timeMode };
  }
  const leadMs = Date.parse(previous.time ?? '') - now.getTime();
  const previousTime = leadMs > 0 && leadMs < MAX_LEAD_MS ? new Date(now.getTime() + leadMs) : now;
  const previousDate = getCalendarDate(previousTime);
  const namedDate = dayPhrase === undefined ? undefined : findDate(dayPhrase, now);
  const date = namedDate ?? previousDate;
  if (clock) {
    const time = getClockTime(listMinutes(clock, dayPartHour), date, now, dayPhrase);
    return { time: formatIsoTime(time), timeMode };
  }
  if (dayPartHour !== undefined) {
    const time = getTimeAtMinute(date, dayPartHour * 60);
    return time > now ? { time: formatIsoTime(time), timeMode } : {};
  }
  if (!namedDate) return previous;
  const minute = previous.timeMode ? getMinuteOfDate(previousDate, previousTime) : HALF_DAY_MINUTES;
  return { time: formatIsoTime(getTimeAtMinute(date, minute)), timeMode: previous.timeMode };
}
