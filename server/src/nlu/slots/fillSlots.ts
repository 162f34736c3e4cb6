import { getServiceDate } from '../../lib/singaporeTime.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import { listFreeSpans } from '../entities/mentions.ts';
import { hasConcept } from '../matching/span.ts';
import type { Question } from '../parseQuestion.ts';
import type { Slots } from '../vocabulary/concepts.ts';
import { resolveTime, type TimeSlots } from './resolveTime.ts';
import { findSlotValue, PERIOD_TOPICS } from './slotValues.ts';

/** The slots that words can fill for each intent. Place names are resolved later. */
const SLOT_NAMES: Partial<Record<Intent, (keyof Slots)[]>> = {
  busArrival: ['serviceNo', 'otherServiceNos', 'stopCode', 'topic'],
  busFirstLast: ['serviceNo', 'otherServiceNos', 'stopCode', 'firstOrLast', 'time'],
  campusShuttle: ['campus', 'firstOrLast', 'time'],
  nearbyStops: ['category'],
  route: ['time', 'mode', 'preference', 'firstOrLast', 'avoidLine'],
  fare: ['time', 'mode'],
  drive: ['time'],
  trainStatus: ['line'],
  trainFirstLast: ['line', 'firstOrLast', 'time'],
  stationCrowd: ['line', 'time'],
  stationExits: ['topic', 'searchTerm'],
  weather: ['time', 'topic', 'near'],
  air: ['topic', 'near'],
  checkpoint: ['checkpoint'],
  places: ['category', 'searchTerm'],
};

function getTimeSlots(query: ParsedQuery, question: Question, now: Date): TimeSlots {
  const { time, timeMode } = resolveTime(question.time, query, now);
  if (query.intent === 'weather') {
    const isPeriod = question.spans.some(({ slots }) => PERIOD_TOPICS.includes(slots?.topic));
    return isPeriod ? { time: undefined, timeMode: undefined } : { time, timeMode };
  }
  // "Today" with no clock time means now.
  const isToday = question.time.dayPhrase === 'today' || time?.startsWith(getServiceDate(now));
  const isNow = isToday && !timeMode;
  return { time: isNow ? undefined : time, timeMode };
}

/** Overwrites the slots of `query` for which `question` has a value. */
export function fillSlots(query: ParsedQuery, question: Question, now: Date): ParsedQuery {
  const names = SLOT_NAMES[query.intent] ?? [];
  const spans = listFreeSpans(question.spans, question.mentions).filter(
    (span) => !hasConcept(span, 'unknownPlace'),
  );
  const values = names
    .map((name) => [name, findSlotValue(name, spans, query.intent)] as const)
    .filter(([, value]) => value !== undefined);
  const timeSlots = names.includes('time') ? getTimeSlots(query, question, now) : {};
  return { ...query, ...Object.fromEntries(values), ...timeSlots };
}
