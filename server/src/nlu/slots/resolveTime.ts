import { en as chrono } from 'chrono-node';
import {
  DAY_MS,
  formatIsoTime,
  getCalendarDate,
  getMinuteOfDate,
  getServiceDate,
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
const NIGHT_HOURS = { start: 20, end: 5 };

/** On another day, "at 5" is in the evening and "at 6" in the morning. */
const EARLIEST_LIKELY_MINUTE = 6 * 60;

/** A time that passed this recently still means today. */
const GRACE_MINUTES = 15;

/** The client sends the previous time, so it can be stale or arbitrarily far ahead. */
const MAX_LEAD_MS = 366 * DAY_MS;

export type TimeSlots = Pick<Slots, 'time' | 'timeMode'>;

export function isUpcomingTime(time: Date, now: Date): boolean {
  const leadMs = time.getTime() - now.getTime();
  return leadMs > 0 && leadMs < MAX_LEAD_MS;
}

function isAfterMidnight({ hour, meridiem }: Clock, dayPartHour = 0): boolean {
  return dayPartHour >= NIGHT_HOURS.start && hour % 12 < NIGHT_HOURS.end && meridiem !== 'pm';
}

/** At 00:10, "tonight" is the night that has begun and "tomorrow" the day that follows it. */
function getReferenceDate(
  { dayPhrase, dayPartHour = 0, clock }: TimeExpression,
  now: Date,
): IsoDate {
  const isThisNight = clock
    ? isAfterMidnight(clock, dayPartHour)
    : dayPartHour >= NIGHT_HOURS.start;
  const followsServiceDay = dayPhrase === 'tomorrow' || (dayPhrase === 'today' && isThisNight);
  return followsServiceDay ? getServiceDate(now) : getCalendarDate(now);
}

function findDate(dayPhrase: string, referenceDate: IsoDate): IsoDate | undefined {
  // chrono counts days in the host's zone, so it gets the date as a local time.
  const localMidnight = new Date(`${referenceDate}T00:00`);
  const localTime = chrono.parse(dayPhrase, localMidnight, { forwardDate: true })[0]?.date();
  if (!localTime) return undefined;
  const utcMs = Date.UTC(localTime.getFullYear(), localTime.getMonth(), localTime.getDate());
  return getCalendarDate(new Date(utcMs));
}

/** Lists the minutes of the day that `clock` can mean, in ascending order. */
function listMinutes(clock: Clock, dayPartHour?: number): number[] {
  const { hour, minute, meridiem } = clock;
  const morningMinute = (hour % 12) * 60 + minute;
  const afternoonMinute = morningMinute + HALF_DAY_MINUTES;
  if (isAfterMidnight(clock, dayPartHour)) return [morningMinute + MINUTES_PER_DAY];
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
  const sentTime = new Date(previous.time ?? now);
  const previousTime = isUpcomingTime(sentTime, now) ? sentTime : now;
  const previousDate = getCalendarDate(previousTime);
  const namedDate =
    dayPhrase === undefined ? undefined : findDate(dayPhrase, getReferenceDate(expression, now));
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
