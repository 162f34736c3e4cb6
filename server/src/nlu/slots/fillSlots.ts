import { getCalendarDate } from '../../lib/singaporeTime.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import { listFreeSpans } from '../entities/mentions.ts';
import type { Question } from '../parseQuestion.ts';
import type { Slots } from '../vocabulary/concepts.ts';
import { resolveTime, type TimeSlots } from './resolveTime.ts';
import { findSlotValue } from './slotValues.ts';

/** The slots that words can fill for each intent. Locations are resolved later. */
const SLOT_NAMES: Partial<Record<Intent, (keyof Slots)[]>> = {
  busArrival: ['serviceNo', 'stopCode', 'topic'],
  busFirstLast: ['serviceNo', 'stopCode', 'firstOrLast', 'time'],
  campusShuttle: ['campus', 'firstOrLast', 'time'],
  nearbyStops: ['category'],
  route: ['time', 'mode', 'preference', 'firstOrLast', 'avoidLine'],
  fare: ['time', 'mode'],
  drive: ['time'],
  trainStatus: ['line'],
  trainFirstLast: ['line', 'firstOrLast', 'time'],
  stationCrowd: ['line', 'time'],
  stationExits: ['topic', 'searchTerm'],
  weather: ['time', 'topic'],
  air: ['topic'],
  checkpoint: ['checkpoint'],
  places: ['category', 'searchTerm'],
};

function getTimeSlots(query: ParsedQuery, question: Question, now: Date): TimeSlots {
  const { time, timeMode } = resolveTime(question.time, query, now);
  // Except in a forecast, "today" with no clock time means now.
  const isNow = !timeMode && query.intent !== 'weather' && time?.startsWith(getCalendarDate(now));
  return { time: isNow ? undefined : time, timeMode };
}

/** Overwrites the slots of `query` for which `question` has a value. */
export function fillSlots(query: ParsedQuery, question: Question, now: Date): ParsedQuery {
  const names = SLOT_NAMES[query.intent] ?? [];
  const spans = listFreeSpans(question.spans, question.mentions);
  const values = names
    .map((name) => [name, findSlotValue(name, spans, query.intent)] as const)
    .filter(([, value]) => value !== undefined);
  const timeSlots = names.includes('time') ? getTimeSlots(query, question, now) : {};
  return { ...query, ...Object.fromEntries(values), ...timeSlots };
}
