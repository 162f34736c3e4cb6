export const TIME_TERMS = {
  am: `am, a.m.`,
  pm: `pm, p.m.`,
  oclock: `oclock, 点, 点钟, 时`,
  now: `now, right now, rn, currently, at the moment, 现在, 目前, 此刻, 当前, 马上`,
  night: `night, nite, tonight, tonite, midnight, so late, this late, this hour, 晚上, 今晚, 半夜,
    午夜, 凌晨, 深夜, 这么晚, 这么迟`,
  /** 晚一点 is not listed as a whole, because it would hide the clock time of 今晚一点. */
  later: `later, ltr, 晚, 迟, 晚点, 迟点`,
  earlier: `earlier, sooner, 早一点, 早点, 早一些, 早些, 提早, 提前`,
  /** The day before a holiday. */
  eve: `eve, 前夕, 除夕, 平安夜, 跨年`,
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

/** Each key is the start of a public holiday's published name. */
export const HOLIDAY_TERMS: Record<string, string> = {
  'New Year': `new year, new years, new years day, 元旦, 跨年`,
  'Chinese New Year': `chinese new year, lunar new year, cny, 农历新年, 华人新年, 新年, 春节, 过年,
    大年初一, 年初一, 除夕`,
  'Hari Raya Puasa': `hari raya, hari raya puasa, hari raya aidilfitri, 开斋节`,
  'Good Friday': `good friday, 耶稣受难日, 受难节`,
  'Labour Day': `labour day, labor day, may day, 劳动节`,
  'Hari Raya Haji': `hari raya haji, 哈芝节`,
  Vesak: `vesak, vesak day, 卫塞节`,
  'National Day': `national day, 国庆, 国庆日, 国庆节`,
  Deepavali: `deepavali, diwali, 屠妖节`,
  Christmas: `christmas, christmas day, xmas, 圣诞, 圣诞节, 平安夜`,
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
