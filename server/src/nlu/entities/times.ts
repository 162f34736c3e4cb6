import { en as chrono } from 'chrono-node';
import {
  formatIsoTime,
  getCalendarDate,
  getMinuteOfDate,
  getTimeAtMinute,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import { hasConcept, mergeSpans, type Span } from '../matching/span.ts';
import type { Slots } from '../vocabulary/concepts.ts';
import { findClock, findDelay, type Clock } from './clocks.ts';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

/** On another day, "at 5" is in the evening and "at 6" in the morning. */
const EARLIEST_LIKELY_MINUTE = 6 * 60;

/** A time that passed this recently still means today. */
const GRACE_MINUTES = 15;

/** Turns "10 jan", "jan 10" and 1月10号 into one day span. */
function markCalendarDate(spans: Span[]): Span[] {
  for (const [index, span] of spans.entries()) {
    const [previous, next] = [spans[index - 1], spans[index + 1]].map((neighbor) =>
      hasConcept(neighbor, 'number') ? neighbor?.text : undefined,
    );
    const merge = (start: number, end: number, dayPhrase: string): Span[] =>
      mergeSpans(spans, start, end, { concepts: ['day'], dayPhrase });
    if (hasConcept(span, 'monthSuffix') && previous && next) {
      return merge(index - 1, index + 2, `${previous}/${next}`);
    }
    if (!hasConcept(span, 'month')) continue;
    if (previous) return merge(index - 1, index + 1, `${previous} ${span.text}`);
    if (next) return merge(index, index + 2, `${span.text} ${next}`);
  }
  return spans;
}

function findDate(spans: Span[], now: Date): IsoDate | undefined {
  const dayPhrase = spans.find((span) => span.dayPhrase)?.dayPhrase;
  if (!dayPhrase) return undefined;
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

function getClockTime(minutes: number[], date: IsoDate, now: Date): Date {
  const isToday = date === getCalendarDate(now);
  const earliestMinute = isToday
    ? getMinuteOfDate(date, now) - GRACE_MINUTES
    : EARLIEST_LIKELY_MINUTE;
  const [firstMinute = 0] = minutes;
  const fallbackMinute = firstMinute + (isToday ? MINUTES_PER_DAY : 0);
  return getTimeAtMinute(
    date,
    minutes.find((minute) => minute >= earliestMinute) ?? fallbackMinute,
  );
}

function getTimeMode(spans: Span[], { start, end }: Clock): Slots['timeMode'] {
  const isTimeWord = (span: Span): boolean => hasConcept(span, 'day', 'dayPart', 'at', 'filler');
  const before = spans.slice(0, start).filter((span) => !isTimeWord(span));
  const isDeparture =
    before.slice(-2).some((span) => hasConcept(span, 'leaveVerb')) ||
    hasConcept(spans[end], 'departs');
  if (isDeparture) return 'departAt';
  const isDeadline =
    hasConcept(before.at(-1), 'deadline') || hasConcept(spans[end], 'deadlineSuffix');
  return isDeadline || spans.some((span) => hasConcept(span, 'arriveVerb'))
    ? 'arriveBy'
    : 'departAt';
}

function findTimeOfDayPart(date: IsoDate, dayPartHour: number | undefined, now: Date): Slots {
  if (dayPartHour === undefined) {
    return { time: formatIsoTime(getTimeAtMinute(date, HALF_DAY_MINUTES)) };
  }
  const time = getTimeAtMinute(date, dayPartHour * 60);
  return time > now ? { time: formatIsoTime(time), timeMode: 'departAt' } : {};
}

/** Fills `time` and `timeMode`, and marks the numbers that they consume. */
export function extractTime(inputSpans: Span[], now: Date): { spans: Span[]; slots: Slots } {
  const spans = markCalendarDate(inputSpans);
  const delay = findDelay(spans);
  if (delay) {
    const time = formatIsoTime(new Date(now.getTime() + delay.minutes * MINUTE_MS));
    return {
      spans: mergeSpans(spans, delay.start, delay.end, { concepts: ['clock'] }),
      slots: { time, timeMode: 'departAt' },
    };
  }

  const date = findDate(spans, now);
  const dayPartHour = spans.findLast((span) => span.dayPartHour)?.dayPartHour;
  const clock = findClock(spans);
  if (!clock) {
    if (!date && !dayPartHour) return { spans, slots: {} };
    return { spans, slots: findTimeOfDayPart(date ?? getCalendarDate(now), dayPartHour, now) };
  }
  const time = getClockTime(listMinutes(clock, dayPartHour), date ?? getCalendarDate(now), now);
  return {
    spans: mergeSpans(spans, clock.start, clock.end, { concepts: ['clock'] }),
    slots: { time: formatIsoTime(time), timeMode: getTimeMode(spans, clock) },
  };
}
