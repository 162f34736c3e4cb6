import { getWeekendDate } from '../../domain/calendar/serviceCalendar.ts';
import { hasRain } from '../../domain/weather/conditions.ts';
import {
  getStartDate,
  listOutlookDays,
  selectForecast,
  type ForecastTarget,
} from '../../domain/weather/selectForecast.ts';
import { addDays, getCalendarDate, type IsoDate } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Forecast, WeatherCard } from '../../schemas/weather.ts';
import type { AnswerContext, Sentences } from '../answer.ts';
import { formatList, formatRelativeDay, formatTimeOfDay, getLocalName } from '../phrases.ts';
import { WEATHER_REPLIES, type ForecastPhrases } from './weatherReplies.ts';

type Weather = WeatherCard['payload'];

const MAX_NAMED_AREA_COUNT = 3;

function formatWhere(
  { horizon, limitedTo }: Forecast,
  { near, area }: Weather,
  lang: Lang,
): string {
  const replies = WEATHER_REPLIES[lang];
  if (horizon === 'fourDay') return replies.inSingapore;
  if (near) {
    const place = near.isUserLocation ? area : near;
    return place ? replies.around(getLocalName(place, lang)) : replies.nearUser;
  }
  if (limitedTo.length === 0) return replies.acrossIsland;
  if (limitedTo.length > MAX_NAMED_AREA_COUNT) return replies.inManyAreas;
  const areaNames = limitedTo.map((place) => getLocalName(place, lang));
  return replies.inAreas(formatList(areaNames, lang));
}

function hasStarted({ startIso }: Forecast, now: Date): boolean {
  return new Date(startIso) <= now;
}

function formatDay(forecast: Forecast, { lang, now }: AnswerContext): string {
  const date = hasStarted(forecast, now) ? getCalendarDate(now) : getStartDate(forecast);
  return formatRelativeDay(date, now, lang);
}

function formatWhen(forecast: Forecast, context: AnswerContext): string {
  const replies = WEATHER_REPLIES[context.lang];
  const day = formatDay(forecast, context);
  if (forecast.timing) return replies.partOfDay(day, getLocalName(forecast.timing, context.lang));
  if (forecast.horizon === 'fourDay') return day;
  const end = formatTimeOfDay(new Date(forecast.endIso));
  if (hasStarted(forecast, context.now)) return replies.until(end);
  return replies.between(day, formatTimeOfDay(new Date(forecast.startIso)), end);
}

function toPhrases(forecast: Forecast, weather: Weather, context: AnswerContext): ForecastPhrases {
  return {
    condition: getLocalName(forecast.condition, context.lang),
    hasRain: hasRain(forecast.condition),
    where: formatWhere(forecast, weather, context.lang),
    when: formatWhen(forecast, context),
  };
}

/** Advises an umbrella, or warns of rain that follows a dry forecast on the same day. */
function describeRainAdvice(weather: Weather, context: AnswerContext): string | undefined {
  const replies = WEATHER_REPLIES[context.lang];
  const { selected, forecasts } = weather;
  if (hasRain(selected.condition)) return replies.umbrella;
  const laterRain = forecasts.find(
    (forecast) =>
      forecast.horizon === 'twentyFourHour' &&
      hasRain(forecast.condition) &&
      getStartDate(forecast) === getStartDate(selected) &&
      new Date(forecast.endIso) > new Date(selected.endIso),
  );
  if (!laterRain) return undefined;
  const phrases = toPhrases(laterRain, weather, context);
  return weather.near ? replies.laterRain(phrases) : replies.laterIslandRain(phrases);
}

function describeForecast(
  weather: Weather,
  topic: ParsedQuery['topic'],
  context: AnswerContext,
): Sentences {
  const replies = WEATHER_REPLIES[context.lang];
  const { selected } = weather;
  const phrases = toPhrases(selected, weather, context);
  if (topic === 'temperature' && selected.ranges) {
    const day = formatDay(selected, context);
    const rain = hasRain(selected.condition) ? replies.forecast(phrases) : undefined;
    return [replies.temperature(day, selected.ranges.temperatureCelsius), rain];
  }
  const advice = describeRainAdvice(weather, context);
  if (topic !== 'rain' || selected.condition.symbol === 'unknown') {
    return [replies.forecast(phrases), advice];
  }
  return [hasRain(selected.condition) ? replies.rain(phrases) : replies.noRain(phrases), advice];
}

function describeOutlook({ forecasts }: Weather, context: AnswerContext): Sentences {
  const replies = WEATHER_REPLIES[context.lang];
  const days = listOutlookDays(forecasts, context.now);
  const rainyDays = days
    .filter(({ condition }) => hasRain(condition))
    .map((day) => formatDay(day, context));
  const temperatures = days.flatMap(({ ranges }) => ranges?.temperatureCelsius ?? []);
  return [
    rainyDays.length > 0
      ? replies.rainyOutlook(formatList(rainyDays, context.lang))
      : replies.dryOutlook,
    replies.outlookTemperature({
      low: Math.min(...temperatures.map(({ low }) => low)),
      high: Math.max(...temperatures.map(({ high }) => high)),
    }),
  ];
}

/** `weather.selected` is the forecast of `date`. Sunday follows a Saturday, if it is forecast yet. */
function describeWeekend(weather: Weather, date: IsoDate, context: AnswerContext): Sentences {
  const replies = WEATHER_REPLIES[context.lang];
  const nextDate = addDays(date, 1);
  const sunday =
    getWeekendDate(nextDate) === nextDate
      ? selectForecast(weather.forecasts, { kind: 'day', date: nextDate }, context.now)
      : undefined;
  return [
    replies.forecast(toPhrases(weather.selected, weather, context)),
    sunday && replies.forecast(toPhrases(sunday, weather, context)),
  ];
}

/** A day selects its first rainy period, so a dry selection means that all of today's are dry. */
function isRestOfDayDry({ selected, forecasts }: Weather, date: IsoDate, now: Date): boolean {
  return (
    date === getCalendarDate(now) &&
    !hasRain(selected.condition) &&
    forecasts.some(({ horizon }) => horizon === 'twentyFourHour')
  );
}

export function describeWeather(
  weather: Weather,
  target: ForecastTarget,
  topic: ParsedQuery['topic'],
  context: AnswerContext,
): Sentences {
  const { lang, now } = context;
  const { selected } = weather;
  if (target.kind === 'outlook') return describeOutlook(weather, context);
  if (target.kind === 'instant') {
    // The outlook covers a whole day, so it cannot confirm rain at one time of that day.
    const isUnconfirmed = topic === 'rain' && selected.horizon === 'fourDay';
    return describeForecast(weather, isUnconfirmed ? undefined : topic, context);
  }

  if (topic === 'weekend') return describeWeekend(weather, target.date, context);
  if (topic === 'rain' && isRestOfDayDry(weather, target.date, now)) {
    const when = formatRelativeDay(target.date, now, lang);
    return [WEATHER_REPLIES[lang].noRain({ ...toPhrases(selected, weather, context), when })];
  }
  return describeForecast(weather, topic, context);
}
