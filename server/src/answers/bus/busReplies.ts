import type { Localized } from '../answer.ts';

/** `destination` is present when the sentence should name the direction. */
interface BusName {
  serviceNo: string;
  destination?: string;
}

interface BusAtStop extends BusName {
  stopName: string;
}

function formatEnglishBus({ serviceNo, destination }: BusName): string {
  return destination ? `${serviceNo} to ${destination}` : serviceNo;
}

function formatChineseBus({ serviceNo, destination }: BusName): string {
  return destination ? `开往 ${destination} 的 ${serviceNo} 号巴士` : `${serviceNo} 号巴士`;
}

function formatEnglishWait(minutes: number): string {
  return minutes > 0 ? `in ${minutes} min` : 'now';
}

function formatChineseWait(minutes: number): string {
  return minutes > 0 ? `还有 ${minutes} 分钟` : '马上就';
}

const en = {
  unknownStop: (stopCode: string): string =>
    `I can't find bus stop ${stopCode}. It may no longer be served, so check the code on the pole.`,
  unknownService: (serviceNo: string): string => `I don't know a bus ${serviceNo}.`,
  unknownServiceAtStop: (bus: BusAtStop): string =>
    `I don't know a bus ${bus.serviceNo}, at ${bus.stopName} or anywhere else.`,
  serviceNotAtStop: (bus: BusAtStop): string =>
    `Bus ${bus.serviceNo} doesn't stop at ${bus.stopName}.`,
  services: (serviceList: string): string => `You can take ${serviceList} there.`,
  serviceCount: (count: number): string => `Here are the ${count} services that stop there.`,

  nextArrival: (bus: BusAtStop, minutes: number): string =>
    `Bus ${formatEnglishBus(bus)} is due at ${bus.stopName} ${formatEnglishWait(minutes)}.`,
  nextDeparture: (bus: BusAtStop, minutes: number): string =>
    `Bus ${formatEnglishBus(bus)} leaves ${bus.stopName} ${formatEnglishWait(minutes)}.`,
  followingBus: (minutes: number): string =>
    minutes > 0 ? `The one after is in ${minutes} min.` : 'Another is right behind it.',
  otherBus: (bus: BusName, minutes: number): string =>
    `Bus ${formatEnglishBus(bus)} is ${minutes > 0 ? `in ${minutes} min` : 'right behind it'}.`,
  scheduledEstimate: "That's the scheduled time, as it isn't being tracked yet.",
  liveDataUnavailable: (stopName: string): string =>
    `I can't get live bus times for ${stopName} right now.`,
  noEstimate: (bus: BusAtStop): string =>
    `Bus ${bus.serviceNo} should be running at ${bus.stopName}, but there's no estimate available.`,
  noEstimates: (stopName: string): string =>
    `Buses should be running at ${stopName}, but there's no estimate available.`,
  notOperating: (bus: BusAtStop): string =>
    `Bus ${bus.serviceNo} is not in operation at ${bus.stopName} now.`,
  noneOperating: (stopName: string): string => `No buses are in operation at ${stopName} now.`,
  serviceResumes: (timeAndDay: string): string => `The next bus is at ${timeAndDay}.`,

  nextBusIs: (serviceNo: string, description: string): string =>
    `The next bus ${serviceNo} ${description}.`,
  decks: { SD: 'is a single-decker', DD: 'is a double-decker', BD: 'is a bendy bus' },
  loads: { SEA: 'has seats', SDA: 'has standing room only', LSD: 'is nearly full' },
  wheelchair: 'is wheelchair accessible',
  noWheelchair: "isn't listed as wheelchair accessible",
  unknownDeck: "hasn't reported its type",
  unknownLoad: "hasn't reported how full it is",
  headway: (serviceNo: string, minutes: number[]): string =>
    `Bus ${serviceNo} is scheduled about every ${minutes.join(' to ')} min.`,
  unknownHeadway: (serviceNo: string): string => `Bus ${serviceNo} has no published frequency.`,

  termini: (serviceNo: string, origin: string, terminus: string): string =>
    `Bus ${serviceNo} runs between ${origin} and ${terminus}.`,
  oneWay: (serviceNo: string, origin: string, terminus: string): string =>
    `Bus ${serviceNo} runs from ${origin} to ${terminus}.`,
  loop: (serviceNo: string, origin: string, turningPoint: string): string =>
    `Bus ${serviceNo} loops from ${origin} to ${turningPoint} and back.`,
  goesToPlace: (bus: BusAtStop, placeName: string): string =>
    `Yes, bus ${bus.serviceNo} goes to ${placeName}: it stops at ${bus.stopName}.`,
  missesPlace: (bus: BusAtStop, placeName: string, distance: string): string =>
    `No, the closest that bus ${bus.serviceNo} gets to ${placeName} is ${bus.stopName}, ${distance} away.`,

  endsHere: "It ends its trip here, so you can't board.",
  berth: (berth: string): string => `Board at berth ${berth}.`,
  berthsListed: "Each service's berth is on the card.",
  unknownBerth: "I don't know which berth it uses here.",
  unknownBerths: "I don't know the berths here.",

  noPublishedTimes: (bus: BusAtStop): string =>
    `Bus ${bus.serviceNo} has no published first or last bus time at ${bus.stopName}.`,
  noServiceOnDay: (bus: BusAtStop, day: string): string =>
    `Bus ${bus.serviceNo} is not in operation at ${bus.stopName} ${day}.`,
  firstBus: (bus: BusAtStop, day: string, time: string): string =>
    `The first bus ${formatEnglishBus(bus)} at ${bus.stopName} is at ${time} ${day}.`,
  firstBusGone: (bus: BusAtStop, day: string, time: string): string =>
    `The first bus ${formatEnglishBus(bus)} at ${bus.stopName} was at ${time} ${day}.`,
  lastBus: (bus: BusAtStop, day: string, time: string): string =>
    `The last bus ${formatEnglishBus(bus)} at ${bus.stopName} is at ${time} ${day}.`,
  lastBusSoon: (bus: BusAtStop, time: string, minutes: number): string =>
    `The last bus ${formatEnglishBus(bus)} at ${bus.stopName} is at ${time}, ${minutes > 0 ? `in ${minutes} min` : 'about now'}.`,
  lastBusGone: (bus: BusAtStop, time: string): string =>
    `The last bus ${formatEnglishBus(bus)} was due at ${bus.stopName} at ${time}.`,
  lateBus: (minutes: number): string =>
    `But a bus is still on its way, due ${formatEnglishWait(minutes)}.`,
  nextFirstBus: (timeAndDay: string): string => `The next first bus is at ${timeAndDay}.`,
  ofAnyService: { first: 'No other service is earlier.', last: 'No other service is later.' },
  operatingHours: (bus: BusAtStop, day: string, firstTime: string, lastTime: string): string =>
    `Bus ${formatEnglishBus(bus)} calls at ${bus.stopName} from ${firstTime} to ${lastTime} ${day}.`,
  allOperatingHours: (stopName: string, day: string): string =>
    `Here are the first and last buses at ${stopName} ${day}.`,
};

export const BUS_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    unknownStop: (stopCode) => `找不到巴士站 ${stopCode}。它可能已经停用，请核对站牌上的编号。`,
    unknownService: (serviceNo) => `找不到 ${serviceNo} 号巴士。`,
    unknownServiceAtStop: (bus) => `${bus.stopName} 和其他车站都找不到 ${bus.serviceNo} 号巴士。`,
    serviceNotAtStop: (bus) => `${bus.serviceNo} 号巴士不停靠 ${bus.stopName}。`,
    services: (serviceList) => `这一站可以搭 ${serviceList}。`,
    serviceCount: (count) => `以下是停靠这一站的 ${count} 条路线。`,

    nextArrival: (bus, minutes) =>
      `${formatChineseBus(bus)}${formatChineseWait(minutes)}到 ${bus.stopName}。`,
    nextDeparture: (bus, minutes) =>
      `${formatChineseBus(bus)}${formatChineseWait(minutes)}从 ${bus.stopName} 开出。`,
    followingBus: (minutes) =>
      minutes > 0 ? `再下一班要等 ${minutes} 分钟。` : '后面紧跟着还有一班。',
    otherBus: (bus, minutes) => `${formatChineseBus(bus)}${formatChineseWait(minutes)}到。`,
    scheduledEstimate: '这班车还没有实时位置，时间按时刻表估计。',
    liveDataUnavailable: (stopName) => `暂时拿不到 ${stopName} 的实时到站时间。`,
    noEstimate: (bus) => `${bus.serviceNo} 号巴士在服务时间内，但 ${bus.stopName} 暂无到站预估。`,
    noEstimates: (stopName) => `${stopName} 的巴士在服务时间内，但暂无到站预估。`,
    notOperating: (bus) => `${bus.serviceNo} 号巴士目前在 ${bus.stopName} 没有服务。`,
    noneOperating: (stopName) => `${stopName} 目前没有巴士服务。`,
    serviceResumes: (timeAndDay) => `下一班是${timeAndDay}。`,

    nextBusIs: (serviceNo, description) => `下一班 ${serviceNo} 号巴士${description}。`,
    decks: { SD: '是单层巴士', DD: '是双层巴士', BD: '是铰接式巴士' },
    loads: { SEA: '有座位', SDA: '只有站位', LSD: '快满了' },
    wheelchair: '可供轮椅上下',
    noWheelchair: '没有标明可供轮椅上下',
    unknownDeck: '还没有车型资料',
    unknownLoad: '还没有载客资料',
    headway: (serviceNo, minutes) => `${serviceNo} 号巴士大约每 ${minutes.join(' 至 ')} 分钟一班。`,
    unknownHeadway: (serviceNo) => `${serviceNo} 号巴士没有公布班次间隔。`,

    termini: (serviceNo, origin, terminus) => `${serviceNo} 号巴士往返 ${origin} 和 ${terminus}。`,
    oneWay: (serviceNo, origin, terminus) => `${serviceNo} 号巴士从 ${origin} 开往 ${terminus}。`,
    loop: (serviceNo, origin, turningPoint) =>
      `${serviceNo} 号巴士从 ${origin} 出发，到 ${turningPoint} 后折返。`,
    goesToPlace: (bus, placeName) =>
      `会的，${bus.serviceNo} 号巴士会到${placeName}，停靠 ${bus.stopName}。`,
    missesPlace: (bus, placeName, distance) =>
      `${bus.serviceNo} 号巴士不到${placeName}，最靠近的一站是 ${bus.stopName}，相距 ${distance}。`,

    endsHere: '这里是终点站，不能上车。',
    berth: (berth) => `请在 ${berth} 候车处上车。`,
    berthsListed: '各路线的候车处请看卡片。',
    unknownBerth: '我不清楚它在这里用哪个候车处。',
    unknownBerths: '我没有这一站的候车处资料。',

    noPublishedTimes: (bus) => `${bus.serviceNo} 号巴士在 ${bus.stopName} 没有公布首末班车时间。`,
    noServiceOnDay: (bus, day) => `${bus.serviceNo} 号巴士${day}在 ${bus.stopName} 没有服务。`,
    firstBus: (bus, day, time) =>
      `${formatChineseBus(bus)}${day}在 ${bus.stopName} 的首班车是 ${time}。`,
    firstBusGone: (bus, day, time) =>
      `${formatChineseBus(bus)}${day}在 ${bus.stopName} 的首班车是 ${time}，时间已经过了。`,
    lastBus: (bus, day, time) =>
      `${formatChineseBus(bus)}${day}在 ${bus.stopName} 的末班车是 ${time}。`,
    lastBusSoon: (bus, time, minutes) =>
      `${formatChineseBus(bus)}在 ${bus.stopName} 的末班车是 ${time}，${formatChineseWait(minutes)}到。`,
    lastBusGone: (bus, time) =>
      `${formatChineseBus(bus)}在 ${bus.stopName} 的末班车是 ${time}，时间已经过了。`,
    lateBus: (minutes) => `不过有一班车仍在路上，${formatChineseWait(minutes)}到。`,
    nextFirstBus: (timeAndDay) => `下一趟首班车是${timeAndDay}。`,
    ofAnyService: { first: '这是全站最早的一班。', last: '这是全站最晚的一班。' },
    operatingHours: (bus, day, firstTime, lastTime) =>
      `${formatChineseBus(bus)}${day}在 ${bus.stopName} 的服务时间是 ${firstTime} 至 ${lastTime}。`,
    allOperatingHours: (stopName, day) => `这是 ${stopName} ${day}的首末班车时间。`,
  },
};
