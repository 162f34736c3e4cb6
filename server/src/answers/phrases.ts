import { addDays, formatIsoTime, getCalendarDate, type IsoDate } from '../lib/singaporeTime.ts';
import type { Lang } from '../schemas/common.ts';
import type { Localized } from './answer.ts';

function createFormatters<Formatter>(create: (locale: string) => Formatter): Localized<Formatter> {
  return { en: create('en-SG'), zh: create('zh-SG') };
}

const LIST_FORMATTERS = createFormatters((locale) => new Intl.ListFormat(locale));
const WEEKDAY_FORMATTERS = createFormatters(
  (locale) => new Intl.DateTimeFormat(locale, { weekday: 'long', timeZone: 'UTC' }),
);
const DATE_FORMATTERS = createFormatters(
  (locale) => new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
);

const TODAY: Localized<string> = { en: 'today', zh: '今天' };
const TOMORROW: Localized<string> = { en: 'tomorrow', zh: '明天' };

export function getLocalName(named: { name: string; nameZh?: string }, lang: Lang): string {
  return lang === 'zh' ? (named.nameZh ?? named.name) : named.name;
}

/** "10, 14 and 16" or "10、14和16". */
export function formatList(items: string[], lang: Lang): string {
  return LIST_FORMATTERS[lang].format(items);
}

/** Joins the sentences that are present. Chinese puts no space between sentences. */
export function joinSentences(
  sentences: (string | false | null | undefined)[],
  lang: Lang,
): string {
  return sentences.filter(Boolean).join(lang === 'zh' ? '' : ' ');
}

/** Formats an instant as HH:mm in Singapore time. */
export function formatTimeOfDay(time: Date): string {
  return formatIsoTime(time).slice(11, 16);
}

/** "today", "tomorrow", "on Sunday" or, from a week ahead, "on 8 February". */
export function formatRelativeDay(date: IsoDate, now: Date, lang: Lang): string {
  const today = getCalendarDate(now);
  if (date === today) return TODAY[lang];
  if (date === addDays(today, 1)) return TOMORROW[lang];
  const formatters = date < addDays(today, 7) ? WEEKDAY_FORMATTERS : DATE_FORMATTERS;
  const day = formatters[lang].format(new Date(date));
  return lang === 'zh' ? day : `on ${day}`;
}
