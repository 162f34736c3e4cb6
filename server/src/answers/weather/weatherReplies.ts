import type { ValueRange } from '../../schemas/weather.ts';
import type { Localized } from '../answer.ts';

/** The localized parts of a forecast sentence. */
export interface ForecastPhrases {
  condition: string;
  hasRain: boolean;
  where: string;
  when: string;
}

const en = {
  unavailable: "I can't get the weather forecast right now. Try again in a few minutes.",
  outOfRange: 'I only have forecasts for today and the next four days.',
  inSingapore: 'in Singapore',
  acrossIsland: 'across Singapore',
  inManyAreas: 'in parts of Singapore',
  nearUser: 'near you',
  around: (name: string): string => `around ${name}`,
  inAreas: (areaList: string): string => `in ${areaList}`,
  until: (time: string): string => `until ${time === '00:00' ? 'midnight' : time}`,
  between: (day: string, start: string, end: string): string =>
    `from ${start} to ${end === '00:00' ? 'midnight' : end} ${day}`,
  partOfDay: (day: string, dayPart: string): string => `${day}, in the ${dayPart.toLowerCase()}`,
  forecast: ({ condition, where, when }: ForecastPhrases): string =>
    `${condition} ${where} ${when}.`,
  rain: ({ condition, where, when }: ForecastPhrases): string =>
    `Yes, expect ${condition.toLowerCase()} ${where} ${when}.`,
  noRain: ({ where, when }: ForecastPhrases): string => `No rain is forecast ${where} ${when}.`,
  umbrella: 'Bring an umbrella!',
  laterRain: ({ condition, when }: ForecastPhrases): string => `${condition} may follow ${when}.`,
  laterIslandRain: ({ condition, where, when }: ForecastPhrases): string =>
    `${condition} may follow ${where} ${when}.`,
  temperature: (day: string, { low, high }: ValueRange): string =>
    `Expect ${low} to ${high}°C ${day}.`,
  rainyOutlook: (dayList: string): string => `Rain is forecast ${dayList}.`,
  dryOutlook: 'No rain is forecast for the next few days.',
  outlookTemperature: ({ low, high }: ValueRange): string =>
    `Temperatures should stay between ${low} and ${high}°C.`,
};

export const WEATHER_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    unavailable: '暂时拿不到天气预报，请过几分钟再试。',
    outOfRange: '我只有今天和未来四天的天气预报。',
    inSingapore: '本地',
    acrossIsland: '全岛',
    inManyAreas: '部分地区',
    nearUser: '你附近',
    around: (name) => `${name}一带`,
    inAreas: (areaList) => areaList,
    until: (time) => (time === '00:00' ? '午夜之前' : `${time} 之前`),
    between: (day, start, end) => `${day} ${start} 至${end === '00:00' ? '午夜' : ` ${end}`}`,
    partOfDay: (day, dayPart) => day + dayPart,
    forecast: ({ condition, hasRain, where, when }) =>
      `${when}，${where}预计${hasRain ? '有' : ''}${condition}。`,
    rain: ({ condition, where, when }) => `会下雨：${when}，${where}预计有${condition}。`,
    noRain: ({ where, when }) => `${when}，${where}预计不会下雨。`,
    umbrella: '记得带伞！',
    laterRain: ({ condition, when }) => `不过${when}，可能有${condition}。`,
    laterIslandRain: ({ condition, where, when }) => `不过${when}，${where}可能有${condition}。`,
    temperature: (day, { low, high }) => `${day}气温预计 ${low} 至 ${high}°C。`,
    rainyOutlook: (dayList) => `${dayList}预计有雨。`,
    dryOutlook: '未来几天预计不会下雨。',
    outlookTemperature: ({ low, high }) => `气温介于 ${low} 至 ${high}°C。`,
  },
};
