import type { PlaceCategory } from '../../schemas/places.ts';
import type { Localized } from '../answer.ts';

export const CATEGORY_NOUNS: Record<PlaceCategory, Localized<string>> = {
  food: { en: 'eatery', zh: '餐饮店' },
  hawker: { en: 'hawker centre', zh: '小贩中心' },
  cafe: { en: 'cafe', zh: '咖啡馆' },
  mall: { en: 'mall', zh: '商场' },
  supermarket: { en: 'supermarket', zh: '超市' },
  convenience: { en: 'convenience store', zh: '便利店' },
  atm: { en: 'ATM', zh: '提款机' },
  bank: { en: 'bank', zh: '银行' },
  toilet: { en: 'toilet', zh: '厕所' },
  pharmacy: { en: 'pharmacy', zh: '药房' },
  clinic: { en: 'clinic', zh: '诊所' },
  hospital: { en: 'hospital', zh: '医院' },
  petrol: { en: 'petrol station', zh: '加油站' },
  postOffice: { en: 'post office', zh: '邮局' },
  library: { en: 'library', zh: '图书馆' },
  park: { en: 'park', zh: '公园' },
  police: { en: 'police station or post', zh: '警署或警岗' },
  worship: { en: 'place of worship', zh: '宗教场所' },
  hotel: { en: 'hotel', zh: '酒店' },
  gym: { en: 'gym', zh: '健身房' },
  school: { en: 'school', zh: '学校' },
  shop: { en: 'shop', zh: '商店' },
  attraction: { en: 'attraction', zh: '景点' },
  communityClub: { en: 'community club', zh: '民众俱乐部' },
  station: { en: 'station', zh: '车站' },
  busStop: { en: 'bus stop', zh: '巴士站' },
};

// `origin` is undefined for the user's own position. `howFar` is a phrase from `describeDistance`.
const en = {
  nearest: (noun: string, name: string, howFar: string): string =>
    `The nearest ${noun} is ${name}, ${howFar}.`,
  nearestUnnamed: (noun: string, howFar: string): string => `The nearest ${noun} is ${howFar}.`,
  nearestMatch: (name: string, howFar: string): string => `The nearest is ${name}, ${howFar}.`,
  suggestion: (name: string, howFar: string): string => `Try ${name}, ${howFar}.`,
  moreChoices: (count: number): string => `I found ${count} more nearby.`,
  nearerHawker: (name: string, howFar: string): string => `${name}, ${howFar}, may have it too.`,
  toiletsInside: 'Malls and hawker centres have public toilets.',
  hawkerFallback: (dish: string, origin?: string): string =>
    `I couldn't find “${dish}” near ${origin ?? 'you'}, but a hawker centre may have it.`,
  termNotFound: (term: string, origin?: string): string =>
    `I couldn't find “${term}” near ${origin ?? 'you'}.`,
  categoryNotFound: (noun: string, origin?: string): string =>
    `I don't know of any ${noun} near ${origin ?? 'you'}.`,
  tryAnotherSearch: 'Try another name or another area.',
  services: (serviceList: string): string => `You can take ${serviceList} there.`,
  serviceCount: (count: number): string => `${count} services stop there.`,
};

export const PLACE_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    nearest: (noun, name, howFar) => `最近的${noun}是${name}，${howFar}。`,
    nearestUnnamed: (noun, howFar) => `最近的${noun}${howFar}。`,
    nearestMatch: (name, howFar) => `最近的是${name}，${howFar}。`,
    suggestion: (name, howFar) => `可以去${name}，${howFar}。`,
    moreChoices: (count) => `附近还有 ${count} 个选择。`,
    nearerHawker: (name, howFar) => `${name}${howFar}，可能也有。`,
    toiletsInside: '商场和小贩中心都有公共厕所。',
    hawkerFallback: (dish, origin = '你') => `${origin}附近找不到“${dish}”，不过小贩中心可能有。`,
    termNotFound: (term, origin = '你') => `${origin}附近找不到“${term}”。`,
    categoryNotFound: (noun, origin = '你') => `${origin}附近找不到${noun}。`,
    tryAnotherSearch: '换个名称或地区试试吧。',
    services: (serviceList) => `那里可以搭 ${serviceList}。`,
    serviceCount: (count) => `有 ${count} 条巴士路线停靠。`,
  },
};
