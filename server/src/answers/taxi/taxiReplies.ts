import type { TaxiStand } from '../../schemas/taxi.ts';
import type { Localized } from '../answer.ts';

const en = {
  nearestStand: ({ kind, name, roadName }: TaxiStand, howFar: string): string =>
    `The nearest taxi ${kind} is ${howFar}: ${name}${roadName ? `, ${roadName}` : ''}.`,
  noStand: (radius: string): string =>
    `There's no taxi stand within ${radius}, so flag one down or book a ride.`,
  vacantTaxis: (count: number, radius: string): string =>
    count === 1
      ? `There's 1 vacant taxi within ${radius}.`
      : `There are ${count || 'no'} vacant taxis within ${radius}.`,
  vacancyUnknown: "I can't tell how many taxis are vacant right now.",
};

export const TAXI_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    nearestStand: ({ kind, name, roadName }, howFar) =>
      `最近的${kind === 'stand' ? '德士站' : '德士上下车点'}${howFar}：${name}${roadName ? `，${roadName}` : ''}。`,
    noStand: (radius) => `${radius}内没有德士站，可以在路边拦车或者叫车。`,
    vacantTaxis: (count, radius) =>
      count === 0 ? `${radius}内目前没有空德士。` : `${radius}内有 ${count} 辆空德士。`,
    vacancyUnknown: '暂时不知道附近有多少空德士。',
  },
};
