import { addDays, getCalendarDate } from '../../lib/singaporeTime.ts';
import { hasConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';

/** Replaces the name of a holiday with its next date, or with no day when none is published. */
export function resolveHoliday(question: Question, calendar: ServiceCalendar, now: Date): Question {
  const name = question.spans.find((span) => hasConcept(span, 'holiday'))?.dayPhrase;
  if (!name || name !== question.time.dayPhrase) return question;
  const leadDayCount = hasFeature(question, 'eve') ? 1 : 0;
  const holidayDate = calendar.findHolidayDate(name, addDays(getCalendarDate(now), leadDayCount));
  const dayPhrase = holidayDate && addDays(holidayDate, -leadDayCount);
  return { ...question, time: { ...question.time, dayPhrase } };
}
