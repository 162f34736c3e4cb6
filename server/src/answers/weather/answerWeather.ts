import { getWeekendDate } from '../../domain/calendar/serviceCalendar.ts';
import type { ForecastTarget } from '../../domain/weather/selectForecast.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import { addDays, getCalendarDate } from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { formatTimeOfDay, joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { describeWeather } from './describeWeather.ts';
import { WEATHER_REPLIES } from './weatherReplies.ts';

const OUTLOOK_DAY_COUNT = 4;

/** The time of day in a query that names a day but no clock time. */
const WHOLE_DAY_TIME = '12:00';

function getTarget({ time, timeMode, topic }: ParsedQuery, now: Date): ForecastTarget {
  if (topic === 'weekend') return { kind: 'day', date: getWeekendDate(getCalendarDate(now)) };
  if (!time) return topic === 'outlook' ? { kind: 'outlook' } : { kind: 'instant', time: now };

  const askedTime = new Date(time);
  const date = getCalendarDate(askedTime);
  if (!timeMode && formatTimeOfDay(askedTime) === WHOLE_DAY_TIME) return { kind: 'day', date };
  const isEarlierToday = date === getCalendarDate(now) && askedTime < now;
  return { kind: 'instant', time: isEarlierToday ? now : askedTime };
}

function isInForecastRange(target: ForecastTarget, now: Date): boolean {
  if (target.kind === 'outlook') return true;
  const date = target.kind === 'day' ? target.date : getCalendarDate(target.time);
  const today = getCalendarDate(now);
  return today <= date && date <= addDays(today, OUTLOOK_DAY_COUNT);
}

export async function answerWeather(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, lang, now } = context;
  const replies = WEATHER_REPLIES[lang];
  if (query.near && !isInSingapore(query.near)) return declineOutsideSingapore(lang);
  const target = getTarget(query, now);
  if (!isInForecastRange(target, now)) return { text: replies.outOfRange, cards: [] };
  const card = await services.weather.findCard(target, query.near);
  if (!card) return { text: replies.unavailable, cards: [] };

  const [lead, detail] = describeWeather(card.payload, target, query.topic, context);
  const text = joinSentences([lead, describeStaleness(card, context) ?? detail], lang);
  return { text, cards: [card] };
}
