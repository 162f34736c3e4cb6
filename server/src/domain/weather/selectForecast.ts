import { getCalendarDate, MINUTE_MS, type IsoDate } from '../../lib/singaporeTime.ts';
import type { Forecast } from '../../schemas/weather.ts';
import { hasRain } from './conditions.ts';

/** NEA replaces a forecast up to this long before the new one starts. */
const ISSUE_LEAD_MS = 30 * MINUTE_MS;

/** What a question is about: an instant, a calendar day, or the days after today. */
export type ForecastTarget =
  { kind: 'instant'; time: Date } | { kind: 'day'; date: IsoDate } | { kind: 'outlook' };

export function coversTime(period: { startIso: string; endIso: string }, time: Date): boolean {
  const timeMs = time.getTime();
  return (
    timeMs >= Date.parse(period.startIso) - ISSUE_LEAD_MS && timeMs < Date.parse(period.endIso)
  );
}

export function getStartDate({ startIso }: Forecast): IsoDate {
  return getCalendarDate(new Date(startIso));
}

export function listOutlookDays(forecasts: Forecast[], now: Date): Forecast[] {
  return forecasts.filter(
    (forecast) => forecast.horizon === 'fourDay' && getStartDate(forecast) > getCalendarDate(now),
  );
}

/** A day counts as rainy when any of its remaining periods is. */
function selectForDay(forecasts: Forecast[], date: IsoDate, now: Date): Forecast | undefined {
  const isToday = date === getCalendarDate(now);
  const candidates = forecasts.filter(
    (forecast) => getStartDate(forecast) === date || (isToday && coversTime(forecast, now)),
  );
  const wholeDay = candidates.find(({ horizon }) => horizon === 'fourDay');
  const periods = candidates.filter(({ horizon }) => horizon !== 'fourDay');
  const period = periods.find(({ condition }) => hasRain(condition)) ?? periods[0];
  // The 24-hour forecast covers the rest of today, but only a part of tomorrow.
  return isToday ? (period ?? wholeDay) : (wholeDay ?? period);
}

/** `forecasts` have not ended, and are ordered from the shortest horizon to the longest. */
export function selectForecast(
  forecasts: Forecast[],
  target: ForecastTarget,
  now: Date,
): Forecast | undefined {
  switch (target.kind) {
    case 'instant':
      return forecasts.find((forecast) => coversTime(forecast, target.time));
    case 'day':
      return selectForDay(forecasts, target.date, now);
    case 'outlook':
      return listOutlookDays(forecasts, now)[0];
  }
}
