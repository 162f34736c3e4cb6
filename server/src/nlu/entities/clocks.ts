import { hasConcept, includesConcept, type Span, type SpanRange } from '../matching/span.ts';

const CLOCK_PATTERN = /^(?<hour>\d{1,2})(?:(?<separator>[:.])?(?<minute>[0-5]\d))?h?$/;

export interface Clock extends SpanRange {
  hour: number;
  /** Negative in "quarter to seven". */
  minute: number;
  /** Absent when the text leaves it open. */
  meridiem?: 'am' | 'pm';
}

function findSmallNumber(span: Span | undefined): number | undefined {
  return span && /^\d\d?$/.test(span.text) ? Number(span.text) : undefined;
}

/** Reads minutes that are separate words: 八点半, 8点15分, "8 30 am", "half past eight". */
function findSpokenMinute(
  spans: Span[],
  hourIndex: number,
): Pick<Clock, 'minute' | 'start' | 'end'> | undefined {
  const prefix = spans[hourIndex - 1];
  if (hasConcept(prefix, 'minutePrefix')) {
    return { minute: prefix?.minutes ?? 0, start: hourIndex - 1, end: hourIndex + 1 };
  }
  const hasOclock = hasConcept(spans[hourIndex + 1], 'oclock');
  const index = hourIndex + (hasOclock ? 2 : 1);
  const [span, next] = [spans[index], spans[index + 1]];
  const minute = hasConcept(span, 'minuteSuffix') ? span?.minutes : findSmallNumber(span);
  const isMinute = hasOclock ? !hasConcept(next, 'serviceSuffix') : hasConcept(next, 'am', 'pm');
  if (minute !== undefined && minute < 60 && isMinute && (hasOclock || minute > 12)) {
    return { minute, start: hourIndex, end: index + 1 };
  }
  return hasOclock ? { minute: 0, start: hourIndex, end: index } : undefined;
}

/** Whether a number with no colon, "am" or "o'clock" is a time: "by 9", "tomorrow 0830". */
function isBareClock(spans: Span[], index: number, hour: number, minute?: string): boolean {
  const [previous, next] = [spans[index - 1], spans[index + 1]];
  if (hasConcept(next, 'unit') && spans[index]?.text.length !== 4) return false;
  const isVehicle = hasConcept(next, 'serviceSuffix', 'arrival') && !hasConcept(next, 'to');
  if (isVehicle && !next?.startsClause) return false;
  const isInTrip = includesConcept(spans, 'to');
  const followsDay = hasConcept(previous, 'day', 'dayPart') && isInTrip;
  if (!followsDay && !hasConcept(previous, 'clockPrefix')) return false;
  const isAddress = hasConcept(previous, 'at') && next?.places?.[0]?.entry.kind === 'road';
  return !isAddress && (minute === undefined ? hour <= 12 : Number(minute) % 5 === 0);
}

function findClockAt(spans: Span[], span: Span, index: number): Clock | undefined {
  const digits = CLOCK_PATTERN.exec(span.text)?.groups;
  if (!digits || Number(digits.hour) > 24) return undefined;
  // 一点 is usually "a little".
  if (span.typedText === '一' && !hasConcept(spans[index - 1], 'dayPart')) return undefined;

  const hour = Number(digits.hour);
  const spoken = digits.minute ? undefined : findSpokenMinute(spans, index);
  const { minute = Number(digits.minute ?? 0), start = index, end = index + 1 } = spoken ?? {};
  const meridiem = (['am', 'pm'] as const).find((concept) => hasConcept(spans[end], concept));
  if (meridiem) return { start, end: end + 1, hour, minute, meridiem };
  if (hasConcept(spans[start - 1], 'quantityPrefix')) return undefined;
  if (!spoken && !digits.separator && !isBareClock(spans, start, hour, digits.minute)) {
    return undefined;
  }
  if (hour > 12 && hour < 24) return { start, end, hour, minute, meridiem: 'pm' };
  const isMorning = hour === 24 || span.text.startsWith('0');
  return { start, end, hour, minute, meridiem: isMorning ? 'am' : undefined };
}

export function findClock(spans: Span[]): Clock | undefined {
  return spans.map((span, index) => findClockAt(spans, span, index)).find(Boolean);
}

function findDuration(spans: Span[], start: number): { minutes: number; end: number } | undefined {
  const [span, unit] = [spans[start], spans[start + 1]];
  if (hasConcept(span, 'duration')) return { minutes: span?.minutes ?? 0, end: start + 1 };
  const count = findSmallNumber(span);
  if (count === undefined || !hasConcept(unit, 'minuteUnit', 'hourUnit')) return undefined;
  return { minutes: count * (hasConcept(unit, 'hourUnit') ? 60 : 1), end: start + 2 };
}

/** Finds a time that is relative to now: "in 20 minutes", 半小时后. */
export function findDelay(spans: Span[]): (SpanRange & { minutes: number }) | undefined {
  for (const start of spans.keys()) {
    const duration = findDuration(spans, start);
    if (!duration) continue;
    const neighbors = [spans[start - 1], spans[duration.end]];
    if (includesConcept(neighbors, 'fromNow')) return { start, ...duration };
  }
  return undefined;
}
