import {
  addDays,
  formatIsoTime,
  getCalendarDate,
  getServiceDate,
  type IsoDate,
} from '../lib/singaporeTime.ts';
import type { BilingualName, Lang } from '../schemas/common.ts';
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

const SCRIPT_BOUNDARY = /(?<=\p{Script=Han})(?=[a-z\d])|(?<=[a-z\d])(?=\p{Script=Han})/giu;

const en = {
  today: 'today',
  tonight: 'tonight',
  tomorrow: 'tomorrow',
  onDay: (day: string): string => `on ${day}`,
  night: (day: string): string => `${day} night`,
  timeOnDay: (time: string, day: string): string => `${time} ${day}`,
};

const DAY_PHRASES: Localized<typeof en> = {
  en,
  zh: {
    today: '今天',
    tonight: '今晚',
    tomorrow: '明天',
    onDay: (day) => day,
    night: (day) => `${day}晚上`,
    timeOnDay: (time, day) => `${day} ${time}`,
  },
};

export function getLocalName(named: BilingualName, lang: Lang): string {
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

/** Chinese text sets Latin words and numbers off with spaces, and a name can be in either script. */
export function separateScripts(text: string): string {
  return text.replaceAll(SCRIPT_BOUNDARY, ' ');
}

/** Formats an instant as HH:mm in Singapore time. */
export function formatTimeOfDay(time: Date): string {
  return formatIsoTime(time).slice(11, 16);
}

/**
 * "today", "tomorrow", "on Sunday" or, outside the coming week, "on 8 February". After midnight,
 * the service day that is ending is "tonight".
 */
export function formatRelativeDay(date: IsoDate, now: Date, lang: Lang): string {
  const phrases = DAY_PHRASES[lang];
  const today = getCalendarDate(now);
  if (date === today) return phrases.today;
  if (date === getServiceDate(now)) return phrases.tonight;
  if (date === addDays(today, 1)) return phrases.tomorrow;
  const isInComingWeek = today < date && date < addDays(today, 7);
  const formatters = isInComingWeek ? WEEKDAY_FORMATTERS : DATE_FORMATTERS;
  return phrases.onDay(formatters[lang].format(new Date(date)));
}

/** "tonight" or "on Sunday night": the end of a service day, which can be after midnight. */
export function formatRelativeNight(serviceDate: IsoDate, now: Date, lang: Lang): string {
  const phrases = DAY_PHRASES[lang];
  const isTonight = serviceDate === getServiceDate(now) || serviceDate === getCalendarDate(now);
  return isTonight ? phrases.tonight : phrases.night(formatRelativeDay(serviceDate, now, lang));
}

/** "05:30 tomorrow" or "明天 05:30". */
export function formatTimeAndDay(time: Date, now: Date, lang: Lang): string {
  const day = formatRelativeDay(getCalendarDate(time), now, lang);
  return DAY_PHRASES[lang].timeOnDay(formatTimeOfDay(time), day);
}
