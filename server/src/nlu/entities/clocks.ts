import { hasConcept, type Span } from '../matching/span.ts';

const CLOCK_PATTERN = /^(?<hour>\d{1,2})(?:(?<separator>[:.])?(?<minute>[0-5]\d))?h?$/;

/** The spans from `start` up to `end`. */
interface SpanRange {
  start: number;
  end: number;
}

export interface Clock extends SpanRange {
  hour: number;
  minute: number;
  /** Absent when the text leaves it open. */
  meridiem?: 'am' | 'pm';
}

function findSmallNumber(span: Span | undefined): number | undefined {
  return span && /^\d\d?$/.test(span.text) ? Number(span.text) : undefined;
}

/** Reads the minutes that follow an hour as separate words: 八点半, 8点15分, "8 30 am". */
function findSpokenMinute(
  spans: Span[],
  hourIndex: number,
): { minute: number; end: number } | undefined {
  const hasOclock = hasConcept(spans[hourIndex + 1], 'oclock');
  const index = hourIndex + (hasOclock ? 2 : 1);
  if (hasOclock && hasConcept(spans[index], 'half')) return { minute: 30, end: index + 1 };
  const minute = findSmallNumber(spans[index]);
  const next = spans[index + 1];
  const isMinute = hasOclock ? !hasConcept(next, 'serviceSuffix') : hasConcept(next, 'am', 'pm');
  if (minute !== undefined && minute < 60 && isMinute && (hasOclock || minute > 12)) {
    return { minute, end: index + 1 };
  }
  return hasOclock ? { minute: 0, end: index } : undefined;
}

/** Whether a number with no colon, "am" or "o'clock" is a time: "by 9", "tomorrow 0830". */
function isBareClock(spans: Span[], index: number, hour: number, minute?: string): boolean {
  if (hasConcept(spans[index + 1], 'unit') && spans[index]?.text.length !== 4) return false;
  const previous = spans[index - 1];
  if (minute === undefined) return hour <= 12 && hasConcept(previous, 'clockPrefix');
  const isAddress = hasConcept(previous, 'at') && hasConcept(spans[index + 1], 'place');
  return (
    Number(minute) % 5 === 0 && !isAddress && hasConcept(previous, 'clockPrefix', 'day', 'dayPart')
  );
}

function findClockAt(spans: Span[], span: Span, start: number): Clock | undefined {
  const digits = hasConcept(span, 'number') && CLOCK_PATTERN.exec(span.text)?.groups;
  if (!digits || Number(digits.hour) > 24) return undefined;
  // 一点 is usually "a little".
  if (span.typedText === '一' && !hasConcept(spans[start - 1], 'dayPart')) return undefined;

  const hour = Number(digits.hour);
  const spoken = digits.minute ? undefined : findSpokenMinute(spans, start);
  const { minute, end } = spoken ?? { minute: Number(digits.minute ?? 0), end: start + 1 };
  const meridiem = (['am', 'pm'] as const).find((concept) => hasConcept(spans[end], concept));
  if (meridiem) return { start, end: end + 1, hour, minute, meridiem };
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

/** Finds a time that is relative to now: "in 20 minutes", 半小时后. */
export function findDelay(spans: Span[]): (SpanRange & { minutes: number }) | undefined {
  for (const [start, span] of spans.entries()) {
    const unit = spans[start + 1];
    if (!hasConcept(unit, 'minuteUnit', 'hourUnit')) continue;
    const count = hasConcept(span, 'half') ? 0.5 : span.text === 'an' ? 1 : findSmallNumber(span);
    const isFromNow = [spans[start - 1], spans[start + 2]].some((word) =>
      hasConcept(word, 'fromNow'),
    );
    if (count === undefined || !isFromNow) continue;
    return { start, end: start + 2, minutes: count * (hasConcept(unit, 'hourUnit') ? 60 : 1) };
  }
  return undefined;
}
