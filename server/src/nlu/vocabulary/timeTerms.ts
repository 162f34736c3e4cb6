export const TIME_TERMS = {
  am: `am, a.m.`,
  pm: `pm, p.m.`,
  oclock: `oclock, 点, 点钟, 时`,
  now: `now, right now, rn, currently, at the moment, 现在, 目前, 此刻, 当前, 马上`,
  night: `night, nite, tonight, tonite, midnight, so late, this late, this hour, 晚上, 今晚, 半夜,
    午夜, 凌晨, 深夜, 这么晚, 这么迟`,
  nextWeek: `next, 下, 下个`,
  minuteUnit: `minute, minutes, min, mins, 分, 分钟`,
  hourUnit: `hour, hours, hr, hrs, 小时, 个小时, 钟头, 个钟头`,
  /** Next to a duration: "in 20 minutes", 20分钟后. */
  fromNow: `in, later, from now, 后, 之后, 以后`,
  /** Makes a bare number a clock time. */
  clockPrefix: `at, by, before, after, around, about, until, till, leave, leaving`,
  deadline: `by, before, latest, latest by, no later than`,
  deadlineSuffix: `前, 之前, 以前`,
  leaveVerb: `leave, leaving, depart, departing, start, starting, set off`,
  month: `jan, january, feb, february, mar, march, apr, april, of may, jun, june, jul, july, aug,
    august, sep, sept, september, oct, october, nov, november, dec, december`,
  monthSuffix: `月`,
};

/** Durations, and the words before or after an hour, with their minutes. */
export const MINUTE_TERMS = [
  ['duration', 30, `half an hour, half hour, half hr, 半小时, 半个小时, 半个钟头, 半个钟`],
  ['duration', 60, `an hour, an hr, 一个小时, 一个钟头, 一个钟`],
  ['minutePrefix', -15, `quarter to`],
  ['minutePrefix', 15, `quarter past`],
  ['minutePrefix', 30, `half past`],
  ['minuteSuffix', 15, `一刻`],
  ['minuteSuffix', 30, `半`],
  ['minuteSuffix', 45, `三刻`],
] as const;

/** Each key is a phrase that chrono understands. */
export const DAY_TERMS: Record<string, string> = {
  today: `today, tdy, 2day, tonight, tonite, this morning, this afternoon, this evening, 今天, 今日,
    今晚, 今早, 今夜`,
  tomorrow: `tomorrow, tmr, tmrw, tml, tmw, tomolo, tomoro, 2moro, 2mr, tmrow, tomorow, 明天,
    明日, 明早, 明晚`,
  'in 2 days': `day after tomorrow, day after tmr, 后天`,
  'in 3 days': `大后天`,
  monday: `monday, mon, weekday, weekdays, 星期一, 周一, 礼拜一, 拜一, 平日, 工作日`,
  tuesday: `tuesday, tue, tues, 星期二, 周二, 礼拜二, 拜二`,
  wednesday: `wednesday, wed, 星期三, 周三, 礼拜三, 拜三`,
  thursday: `thursday, thu, thur, thurs, 星期四, 周四, 礼拜四, 拜四`,
  friday: `friday, fri, 星期五, 周五, 礼拜五, 拜五`,
  saturday: `saturday, sat, weekend, weekends, 星期六, 周六, 礼拜六, 拜六, 周末`,
  sunday: `sunday, sun, public holiday, public holidays, 星期日, 星期天, 周日, 礼拜天, 礼拜日,
    公共假期`,
};

/** Each key is the hour that stands for that part of the day. */
export const DAY_PART_TERMS: Record<number, string> = {
  5: `dawn, early morning, 凌晨, 清晨, 清早`,
  8: `morning, this morning, 早上, 上午, 早晨, 今早, 明早`,
  12: `noon, midday, lunchtime, 中午`,
  15: `afternoon, this afternoon, 下午`,
  18: `evening, this evening, 傍晚`,
  20: `night, nite, tonight, tonite, 晚上, 今晚, 明晚, 今夜, 夜里`,
  24: `midnight, 半夜, 午夜`,
};
