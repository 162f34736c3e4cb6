import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Forecast, ValueRange } from '../../lib/apiSchema.generated';
import type { Language } from '../../lib/language';
import { formatClockTime, formatDate, getSingaporeHour } from '../../lib/singaporeTime';

type Translate = TFunction<'weather'>;

const DAY_MS = 24 * 60 * 60_000;
const MAX_NAMED_AREA_COUNT = 4;

export function formatRange({ low, high }: ValueRange, unit: string): string {
  return `${low}–${high}${unit}`;
}

/** A card stays in the chat history, so a day that has passed is given by its date. */
function formatDay(isoTime: string, nowMs: number, language: Language, t: Translate): string {
  const date = formatDate(isoTime, language);
  if (date === formatDate(nowMs, language)) return t('today');
  if (date === formatDate(nowMs + DAY_MS, language)) return t('tomorrow');
  if (Date.parse(isoTime) < nowMs) return date;
  // Forecast times have Singapore's offset, so their date part is the Singapore date.
  return t(`weekdays.${dayjs(isoTime.slice(0, 10)).day()}`);
}

/** Returns "Sunday" for a whole day, else "Today 14:00–16:00". */
export function formatPeriod(
  { horizon, startIso, endIso }: Forecast,
  nowMs: number,
  language: Language,
  t: Translate,
): string {
  const day = formatDay(startIso, nowMs, language, t);
  if (horizon === 'fourDay') return day;
  return `${day} ${formatClockTime(startIso)}–${formatClockTime(endIso)}`;
}

/** Names a period by its end, because NEA sometimes joins an evening and the night after it. */
export function getDayPart({ endIso }: Forecast): 'night' | 'morning' | 'afternoon' | 'evening' {
  const lastHour = getSingaporeHour(Date.parse(endIso) - 1);
  if (lastHour < 6) return 'night';
  if (lastHour < 12) return 'morning';
  return lastHour < 18 ? 'afternoon' : 'evening';
}

/** Returns "In Bedok, Changi", or `undefined` when `areaNames` is empty. */
export function formatRainAreas(areaNames: string[], t: Translate): string | undefined {
  if (areaNames.length === 0) return undefined;
  const names = areaNames.slice(0, MAX_NAMED_AREA_COUNT).join(t('listSeparator'));
  const otherCount = areaNames.length - MAX_NAMED_AREA_COUNT;
  return otherCount > 0 ? t('limitedToMany', { names, otherCount }) : t('limitedTo', { names });
}
