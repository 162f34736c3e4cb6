import type { ForecastTarget } from '../../domain/weather/selectForecast.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import { addDays, getCalendarDate } from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { formatTimeOfDay, joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { describeForecast, describeOutlook } from './describeWeather.ts';
import { WEATHER_REPLIES } from './weatherReplies.ts';

const OUTLOOK_DAY_COUNT = 4;

/** The time of day in a query that names a day but no clock time. */
const WHOLE_DAY_TIME = '12:00';

/** Returns `undefined` when the query's day is in the past or beyond the outlook. */
function findTarget(query: ParsedQuery, now: Date): ForecastTarget | undefined {
  if (!query.time) {
    return query.topic === 'outlook' ? { kind: 'outlook' } : { kind: 'instant', time: now };
  }

  const time = new Date(query.time);
  const date = getCalendarDate(time);
  const today = getCalendarDate(now);
  if (date < today || date > addDays(today, OUTLOOK_DAY_COUNT)) return undefined;
  if (!query.timeMode && formatTimeOfDay(time) === WHOLE_DAY_TIME) return { kind: 'day', date };
  return { kind: 'instant', time: time < now ? now : time };
}

export async function answerWeather(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, lang, now } = context;
  const replies = WEATHER_REPLIES[lang];
  if (query.near && !isInSingapore(query.near)) return declineOutsideSingapore(lang);
  const target = findTarget(query, now);
  if (!target) return { text: replies.outOfRange, cards: [] };
  const card = await services.weather.findCard(target, query.near);
  if (!card) return { text: replies.unavailable, cards: [] };

  // The outlook covers a whole day, so it cannot confirm rain at one time of that day.
  const isApproximate = target.kind === 'instant' && card.payload.selected.horizon === 'fourDay';
  const topic = isApproximate && query.topic === 'rain' ? undefined : query.topic;
  const [lead, detail] =
    target.kind === 'outlook'
      ? describeOutlook(card.payload, context)
      : describeForecast(card.payload, topic, context);
  const text = joinSentences([lead, describeStaleness(card, context) ?? detail], lang);
  return { text, cards: [card] };
}
