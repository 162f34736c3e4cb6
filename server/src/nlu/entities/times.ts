import {
  hasConcept,
  includesConcept,
  mergeSpans,
  type Span,
  type SpanRange,
} from '../matching/span.ts';
import type { Slots } from '../vocabulary/concepts.ts';
import { findClock, findDelay, type Clock } from './clocks.ts';

const DATE_NUMBER_PATTERN = /^\d\d?(?:st|nd|rd|th)?$/;

/** What a question says about time. It has no fields when the question says nothing. */
export interface TimeExpression {
  /** In English, for chrono, or the name of a holiday until its date is looked up. */
  dayPhrase?: string;
  dayPartHour?: number;
  clock?: Clock;
  delayMinutes?: number;
  timeMode?: Slots['timeMode'];
}

/** Turns "10 jan", "jan 10", 1月10号 and "next friday" into one day span. */
function markCalendarDate(spans: Span[]): Span[] {
  const merge = (start: number, end: number, dayPhrase: string): Span[] =>
    mergeSpans(spans, start, end, { concepts: ['day'], dayPhrase });
  for (const [index, span] of spans.entries()) {
    if (
      span.dayPhrase &&
      !hasConcept(span, 'holiday') &&
      hasConcept(spans[index - 1], 'nextWeek')
    ) {
      return merge(index - 1, index + 1, `next ${span.dayPhrase}`);
    }
    if (!hasConcept(span, 'month', 'monthSuffix')) continue;
    const [previous, next] = [spans[index - 1], spans[index + 1]].map(
      (neighbor) => DATE_NUMBER_PATTERN.exec(neighbor?.text ?? '')?.[0],
    );
    if (hasConcept(span, 'monthSuffix')) {
      return previous && next ? merge(index - 1, index + 2, `${previous}/${next}`) : spans;
    }
    if (previous) return merge(index - 1, index + 1, `${previous} ${span.text}`);
    if (next) return merge(index, index + 2, `${span.text} ${next}`);
  }
  return spans;
}

function getTimeMode(spans: Span[], { start, end }: SpanRange): Slots['timeMode'] {
  const isTimeWord = (span: Span): boolean => hasConcept(span, 'day', 'dayPart', 'at', 'filler');
  const before = spans.slice(0, start).filter((span) => !isTimeWord(span));
  const next = spans.slice(end).find((span) => !hasConcept(span, 'filler'));
  if (includesConcept(before.slice(-2), 'leaveVerb') || hasConcept(next, 'departs')) {
    return 'departAt';
  }
  const isEventAtPlace =
    hasConcept(before.at(-2), 'event') && hasConcept(before.at(-1), 'place', 'placeholder');
  const isDeadline =
    isEventAtPlace ||
    hasConcept(before.at(-1), 'deadline', 'event') ||
    hasConcept(next, 'deadlineSuffix', 'event');
  return isDeadline || includesConcept(spans, 'arriveVerb') ? 'arriveBy' : 'departAt';
}

/** Reads the time of a question, and marks the numbers that it consumes. */
export function extractTime(inputSpans: Span[]): { spans: Span[]; time: TimeExpression } {
  const spans = markCalendarDate(inputSpans);
  const markClock = ({ start, end }: SpanRange): Span[] =>
    mergeSpans(spans, start, end, { concepts: ['clock'] });
  const delay = findDelay(spans);
  if (delay) {
    const time = { delayMinutes: delay.minutes, timeMode: getTimeMode(spans, delay) };
    return { spans: markClock(delay), time };
  }

  const clock = findClock(spans);
  const dayPartIndex = spans.findLastIndex((span) => span.dayPartHour);
  const dayPartRange =
    dayPartIndex < 0 ? undefined : { start: dayPartIndex, end: dayPartIndex + 1 };
  const range = clock ?? dayPartRange;
  return {
    spans: clock ? markClock(clock) : spans,
    time: {
      dayPhrase: spans.find((span) => span.dayPhrase)?.dayPhrase,
      dayPartHour: spans[dayPartIndex]?.dayPartHour,
      clock,
      timeMode: range && getTimeMode(spans, range),
    },
  };
}
