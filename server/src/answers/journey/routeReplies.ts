import type { Localized } from '../answer.ts';

/** The parts of a sentence about one option, already in the reply's language. */
export interface OptionPhrases {
  from: string;
  to: string;
  /** "bus 10 or 14, then the East-West Line" */
  rides: string;
  boardingStop: string;
  boardingTime: string;
  departureTime: string;
  arrivalTime: string;
  day: string;
  /** Names the service day, which continues past midnight. */
  night: string;
  duration: string;
  distance: string;
  fare: string;
}

const ALTERNATIVES_FORMAT: Localized<Intl.ListFormat> = {
  en: new Intl.ListFormat('en-SG', { type: 'disjunction' }),
  zh: new Intl.ListFormat('zh-SG', { type: 'disjunction' }),
};

const en = {
  joinRides: (rides: string[]): string => rides.join(', then '),
  nameBuses: (serviceNos: string[]): string => `bus ${ALTERNATIVES_FORMAT.en.format(serviceNos)}`,
  nameLine: (lineName: string): string => `the ${lineName}`,
  nameConnectingTrain: (stationName: string): string => `the connecting train at ${stationName}`,
  alreadyThere: "That's the same place, so you're already there!",
  noRoute: (from: string, to: string): string =>
    `I can't find a way from ${from} to ${to} by bus or train. Try a station or a bus stop nearby.`,
  walk: (trip: OptionPhrases): string =>
    `You can walk to ${trip.to} in about ${trip.duration} (${trip.distance}).`,
  now: (trip: OptionPhrases): string =>
    `Take ${trip.rides}. It's about ${trip.duration} to ${trip.to} and costs ${trip.fare}.`,
  departAt: (trip: OptionPhrases): string =>
    `Leave at ${trip.departureTime} ${trip.day} and take ${trip.rides}. You'll reach ${trip.to} at about ${trip.arrivalTime}, for ${trip.fare}.`,
  arriveBy: (trip: OptionPhrases): string =>
    `Leave by ${trip.departureTime} ${trip.day} and take ${trip.rides}. You'll reach ${trip.to} at about ${trip.arrivalTime}.`,
  tooLate: (trip: OptionPhrases): string =>
    `The earliest you can reach ${trip.to} is about ${trip.arrivalTime}. Leave at ${trip.departureTime} and take ${trip.rides}.`,
  first: (trip: OptionPhrases): string =>
    `The first connection to ${trip.to} leaves ${trip.boardingStop} at ${trip.boardingTime} ${trip.day}. Take ${trip.rides}.`,
  last: (trip: OptionPhrases): string =>
    `The last connection to ${trip.to} leaves ${trip.boardingStop} at ${trip.boardingTime} ${trip.night}. Take ${trip.rides}, and get there a little early.`,
  nextMorning: (trip: OptionPhrases): string =>
    `Nothing runs to ${trip.to} at that time. The first connection is ${trip.rides}, from ${trip.boardingStop} at ${trip.boardingTime} ${trip.day}.`,
  fare: (trip: OptionPhrases): string =>
    `${trip.from} to ${trip.to} costs ${trip.fare} with an adult card.`,
  fareFromHere: (trip: OptionPhrases): string =>
    `From here to ${trip.to} costs ${trip.fare} with an adult card.`,
  rideTime: (trip: OptionPhrases): string => `It's about ${trip.duration} on ${trip.rides}.`,
  shortestRideTime: (trip: OptionPhrases): string =>
    `With good connections it's ${trip.duration} on ${trip.rides}.`,
  estimatedFare: (fare: string): string => `about ${fare}`,
  prePeakFare: (standardFare: string): string =>
    `That's the fare for tapping in before 07:45; later it's ${standardFare}.`,
  unavailableMode: {
    bus: "I can't find a way by bus alone.",
    mrt: "I can't find a way by MRT alone.",
    walk: "That's too far to walk.",
  },
  disruption: (lineName: string, from: string, to: string): string =>
    `The ${lineName} is disrupted between ${from} and ${to}.`,
  detour: 'This route avoids that stretch.',
  sentosaExpressOnward:
    'From there, take the Sentosa Express at VivoCity level 3 (07:00 to midnight, separate fare).',
  sentosaExpress:
    'Take the Sentosa Express at VivoCity level 3 (07:00 to midnight, separate fare).',
  otherRoutes: 'The card shows how to go without it.',
  resortLink: {
    sentosa: 'The Sentosa Express also links the island with VivoCity, at HarbourFront MRT.',
    mandai: 'The Mandai shuttle also links the wildlife parks with Khatib MRT (separate fare).',
  },
  noMoreTrains: 'No more trains go all the way there tonight.',
  rain: (area: string): string => `Rain is forecast in ${area}, so bring an umbrella.`,
};

const zh: typeof en = {
  joinRides: (rides) => rides.join('，再转'),
  nameBuses: (serviceNos) => ` ${ALTERNATIVES_FORMAT.zh.format(serviceNos)} 号巴士`,
  nameLine: (lineName) => lineName,
  nameConnectingTrain: (stationName) => `${stationName}站的接驳列车`,
  alreadyThere: '起点和终点是同一个地方，你已经到啦！',
  noRoute: (from, to) => `我找不到从${from}到${to}的巴士或地铁路线，试试附近的地铁站或巴士站吧。`,
  walk: (trip) => `走路到${trip.to}大约 ${trip.duration}（${trip.distance}）。`,
  now: (trip) => `搭${trip.rides}。到${trip.to}大约 ${trip.duration}，车资 ${trip.fare}。`,
  departAt: (trip) =>
    `${trip.day} ${trip.departureTime} 出发，搭${trip.rides}。大约 ${trip.arrivalTime} 到${trip.to}，车资 ${trip.fare}。`,
  arriveBy: (trip) =>
    `最迟${trip.day} ${trip.departureTime} 出发，搭${trip.rides}。大约 ${trip.arrivalTime} 到${trip.to}。`,
  tooLate: (trip) =>
    `来不及了，最早大约 ${trip.arrivalTime} 到${trip.to}。${trip.departureTime} 出发，搭${trip.rides}。`,
  first: (trip) =>
    `去${trip.to}的第一趟车${trip.day} ${trip.boardingTime} 从${trip.boardingStop}开出。搭${trip.rides}。`,
  last: (trip) =>
    `${trip.night}去${trip.to}的最后一趟车 ${trip.boardingTime} 从${trip.boardingStop}开出。搭${trip.rides}，记得早点到。`,
  nextMorning: (trip) =>
    `这个时间没有车去${trip.to}了。第一趟车${trip.day} ${trip.boardingTime} 从${trip.boardingStop}开出，搭${trip.rides}。`,
  fare: (trip) => `从${trip.from}到${trip.to}，成人车资是 ${trip.fare}。`,
  fareFromHere: (trip) => `从这里到${trip.to}，成人车资是 ${trip.fare}。`,
  rideTime: (trip) => `搭${trip.rides}，大约 ${trip.duration}。`,
  shortestRideTime: (trip) => `搭${trip.rides}，转车顺利的话要 ${trip.duration}。`,
  estimatedFare: (fare) => `${fare} 左右`,
  prePeakFare: (standardFare) => `这是 07:45 前进站的优惠价，之后是 ${standardFare}。`,
  unavailableMode: {
    bus: '只搭巴士到不了。',
    mrt: '只搭地铁到不了。',
    walk: '走路太远了。',
  },
  disruption: (lineName, from, to) => `${lineName}${from}至${to}之间服务受阻。`,
  detour: '这条路线已经避开那一段。',
  sentosaExpressOnward: '到了以后，在怡丰城三楼搭圣淘沙捷运（07:00 至午夜，另外收费）。',
  sentosaExpress: '在怡丰城三楼搭圣淘沙捷运（07:00 至午夜，另外收费）。',
  otherRoutes: '其他走法请看卡片。',
  resortLink: {
    sentosa: '圣淘沙捷运也往返岛上和港湾地铁站旁的怡丰城。',
    mandai: '万礼接驳巴士也往返各园区和卡迪地铁站（另外收费）。',
  },
  noMoreTrains: '今晚已经没有地铁可以一路到那里了。',
  rain: (area) => `${area}一带预计有雨，记得带伞。`,
};

export const ROUTE_REPLIES: Localized<typeof en> = { en, zh };
