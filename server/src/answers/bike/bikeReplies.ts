import type { BikeSite } from '../../schemas/bike.ts';
import type { Localized } from '../answer.ts';

const en = {
  unavailable: "I can't get bicycle parking right now. Try again in a few minutes.",
  noSite: (radius: string): string => `I don't know of any bicycle parking within ${radius}.`,
  nearestSite: (name: string, howFar: string): string =>
    `The nearest bicycle parking is ${howFar}: ${name}.`,
  capacity: ({ lotCount, shelteredLotCount }: BikeSite): string => {
    if (lotCount === 1) return `It has 1 ${shelteredLotCount > 0 ? 'sheltered' : 'open-air'} lot.`;
    if (shelteredLotCount === 0) return `It has ${lotCount} lots, none sheltered.`;
    if (shelteredLotCount === lotCount) return `It has ${lotCount} lots, all sheltered.`;
    return `It has ${lotCount} lots, ${shelteredLotCount} sheltered.`;
  },
};

export const BIKE_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    unavailable: '暂时拿不到脚踏车停放处的资料，请过几分钟再试。',
    noSite: (radius) => `${radius}内找不到脚踏车停放处。`,
    nearestSite: (name, howFar) => `最近的脚踏车停放处${howFar}：${name}。`,
    capacity: ({ lotCount, shelteredLotCount }) => {
      if (shelteredLotCount === 0) return `那里有 ${lotCount} 个露天车位。`;
      if (shelteredLotCount === lotCount) return `那里有 ${lotCount} 个有盖车位。`;
      return `那里有 ${lotCount} 个车位，其中 ${shelteredLotCount} 个有盖。`;
    },
  },
};
