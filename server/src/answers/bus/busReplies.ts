import type { Localized } from '../answer.ts';

/** A service at a stop. `destination` is present when the sentence should name the direction. */
export interface BusSubject {
  serviceNo: string;
  stopName: string;
  destination?: string;
}

function nameBusInEnglish({ serviceNo, destination }: BusSubject): string {
  return destination ? `${serviceNo} to ${destination}` : serviceNo;
}

function nameBusInChinese({ serviceNo, destination }: BusSubject): string {
  return `${destination ? `开往 ${destination} 的 ` : ''}${serviceNo} 号巴士`;
}

const en = {
  tonight: 'tonight',
  liveDataUnavailable: "I can't get live bus times right now.",
  unknownStop: (stopCode: string): string =>
    `I can't find bus stop ${stopCode}. It may no longer be served, so check the code on the pole.`,
  unknownService: (serviceNo: string): string => `I don't know a bus ${serviceNo}.`,
  serviceNotAtStop: (bus: BusSubject, serviceList: string): string =>
    `Bus ${bus.serviceNo} doesn't stop at ${bus.stopName}. You can take ${serviceList} there.`,
  nextBus: (bus: BusSubject, minutes: number): string =>
    minutes > 0
      ? `Bus ${nameBusInEnglish(bus)} is due at ${bus.stopName} in ${minutes} min.`
      : `Bus ${nameBusInEnglish(bus)} is arriving at ${bus.stopName} now.`,
  followingBus: (minutes: number): string => `The one after is in ${minutes} min.`,
  scheduledEstimate: "That's the scheduled time, as it isn't being tracked yet.",
  staleEstimates: (time: string): string =>
    `I can't get live bus times right now, so these are from ${time}.`,
  noEstimate: (bus: BusSubject): string =>
    `Bus ${bus.serviceNo} should be running at ${bus.stopName}, but there's no estimate available.`,
  noEstimates: (stopName: string): string =>
    `Buses should be running at ${stopName}, but there's no estimate available.`,
  notOperating: (bus: BusSubject): string =>
    `Bus ${bus.serviceNo} is not in operation at ${bus.stopName} now.`,
  noneOperating: (stopName: string): string => `No buses are in operation at ${stopName} now.`,
  nextFirstBus: (day: string, time: string): string => `The next bus is at ${time} ${day}.`,
  noPublishedTimes: (bus: BusSubject): string =>
    `Bus ${bus.serviceNo} has no published first or last bus time at ${bus.stopName}.`,
  noServiceOnDay: (bus: BusSubject, day: string): string =>
    `Bus ${bus.serviceNo} is not in operation at ${bus.stopName} ${day}.`,
  endsHere: "It ends its trip here, so you can't board.",
  berth: (berth: string): string => `Board at berth ${berth}.`,
  unknownBerth: "I don't know which berth it uses here.",
  firstBus: (bus: BusSubject, day: string, time: string): string =>
    `The first bus ${nameBusInEnglish(bus)} at ${bus.stopName} is at ${time} ${day}.`,
  lastBus: (bus: BusSubject, day: string, time: string): string =>
    `The last bus ${nameBusInEnglish(bus)} at ${bus.stopName} is at ${time} ${day}.`,
  lastBusSoon: (bus: BusSubject, time: string, minutes: number): string =>
    `The last bus ${nameBusInEnglish(bus)} at ${bus.stopName} is at ${time}, in ${minutes} min.`,
  lastBusGone: (bus: BusSubject, time: string): string =>
    `The last bus ${nameBusInEnglish(bus)} was due at ${bus.stopName} at ${time}.`,
  firstBusGone: (bus: BusSubject, time: string): string =>
    `Today's first bus ${nameBusInEnglish(bus)} at ${bus.stopName} was at ${time}.`,
  nextStart: (day: string, time: string): string => `It starts again at ${time} ${day}.`,
  operatingHours: (bus: BusSubject, day: string, firstTime: string, lastTime: string): string =>
    `Bus ${nameBusInEnglish(bus)} calls at ${bus.stopName} from ${firstTime} to ${lastTime} ${day}.`,
  allOperatingHours: (stopName: string, day: string): string =>
    `Here are the first and last buses at ${stopName} ${day}.`,
};

export const BUS_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    tonight: '今晚',
    liveDataUnavailable: '暂时拿不到实时到站时间。',
    unknownStop: (stopCode) => `找不到巴士站 ${stopCode}。它可能已经停用，请核对站牌上的编号。`,
    unknownService: (serviceNo) => `找不到 ${serviceNo} 号巴士。`,
    serviceNotAtStop: (bus, serviceList) =>
      `${bus.serviceNo} 号巴士不停靠 ${bus.stopName}。那里可以搭 ${serviceList}。`,
    nextBus: (bus, minutes) =>
      minutes > 0
        ? `${nameBusInChinese(bus)}还有 ${minutes} 分钟到 ${bus.stopName}。`
        : `${nameBusInChinese(bus)}马上就到 ${bus.stopName}。`,
    followingBus: (minutes) => `再下一班要等 ${minutes} 分钟。`,
    scheduledEstimate: '这班车还没有实时位置，时间按时刻表估计。',
    staleEstimates: (time) => `暂时拿不到实时到站时间，以下是 ${time} 的资料。`,
    noEstimate: (bus) => `${bus.serviceNo} 号巴士在服务时间内，但 ${bus.stopName} 暂无到站预估。`,
    noEstimates: (stopName) => `${stopName} 的巴士在服务时间内，但暂无到站预估。`,
    notOperating: (bus) => `${bus.serviceNo} 号巴士目前在 ${bus.stopName} 没有服务。`,
    noneOperating: (stopName) => `${stopName} 目前没有巴士服务。`,
    nextFirstBus: (day, time) => `下一班是${day} ${time}。`,
    noPublishedTimes: (bus) => `${bus.serviceNo} 号巴士在 ${bus.stopName} 没有公布首末班车时间。`,
    noServiceOnDay: (bus, day) => `${bus.serviceNo} 号巴士${day}在 ${bus.stopName} 没有服务。`,
    endsHere: '这里是终点站，不能上车。',
    berth: (berth) => `请在 ${berth} 候车处上车。`,
    unknownBerth: '我不清楚它在这里用哪个候车处。',
    firstBus: (bus, day, time) =>
      `${nameBusInChinese(bus)}${day}在 ${bus.stopName} 的首班车是 ${time}。`,
    lastBus: (bus, day, time) =>
      `${nameBusInChinese(bus)}${day}在 ${bus.stopName} 的末班车是 ${time}。`,
    lastBusSoon: (bus, time, minutes) =>
      `${nameBusInChinese(bus)}在 ${bus.stopName} 的末班车是 ${time}，还有 ${minutes} 分钟。`,
    lastBusGone: (bus, time) =>
      `${nameBusInChinese(bus)}在 ${bus.stopName} 的末班车是 ${time}，时间已经过了。`,
    firstBusGone: (bus, time) =>
      `${nameBusInChinese(bus)}今天在 ${bus.stopName} 的首班车是 ${time}。`,
    nextStart: (day, time) => `${day}的首班车是 ${time}。`,
    operatingHours: (bus, day, firstTime, lastTime) =>
      `${nameBusInChinese(bus)}${day}在 ${bus.stopName} 的首班车是 ${firstTime}，末班车是 ${lastTime}。`,
    allOperatingHours: (stopName, day) => `这是 ${stopName} ${day}的首末班车时间。`,
  },
};
