import type { Localized } from '../answer.ts';

/** A route at a stop, by name. */
interface ShuttleNames {
  route: string;
  stop: string;
}

const en = {
  campusName: { nus: 'NUS', ntu: 'NTU' },
  campusFullName: {
    nus: 'National University of Singapore',
    ntu: 'Nanyang Technological University',
  },
  whichCampus: 'Which campus do you mean?',
  unknownRoute: (routeId: string): string => `I don't know a shuttle ${routeId}.`,
  routeNotAtStop: ({ route, stop }: ShuttleNames, routeList: string): string =>
    `${route} doesn't pick up at ${stop}. You can take ${routeList} there.`,
  noDirectRoute: (stop: string, destination: string): string =>
    `I can't find a shuttle running straight from ${stop} to ${destination}. Here's what stops there.`,
  nextShuttle: ({ route, stop }: ShuttleNames, minutes: number): string =>
    minutes > 0
      ? `${route} should reach ${stop} in about ${minutes} min.`
      : `${route} should be reaching ${stop} about now.`,
  scheduledEstimate: (headwayMinutes: number): string =>
    `That's estimated from the schedule, with a bus every ${headwayMinutes} min.`,
  unknownHeadway: ({ route, stop }: ShuttleNames): string =>
    `${route} is scheduled to be running at ${stop} now, but I don't know how often it comes today.`,
  running: (campus: string, routeList: string): string =>
    `Going by the schedule, ${campus} is running ${routeList} now. Tell me your stop for the next bus.`,
  campusShuttle: (campus: string): string => `The ${campus} shuttle`,
  stopShuttle: (stop: string): string => `The shuttle at ${stop}`,
  notOperating: (shuttle: string): string => `${shuttle} isn't scheduled to run now.`,
  mayHaveEnded: (shuttle: string): string =>
    `${shuttle} may have ended for the night, as I don't know the time of its last bus.`,
  nextFirstBus: (timeAndDay: string): string => `It starts again at about ${timeAndDay}.`,
  noServiceOnDay: (shuttle: string, day: string): string =>
    `${shuttle} isn't scheduled to run ${day}.`,
  hours: (shuttle: string, day: string, firstTime: string, lastTime: string): string =>
    `${shuttle} is scheduled from about ${firstTime} to ${lastTime} ${day}.`,
  hoursWithoutLastBus: (shuttle: string, day: string, firstTime: string): string =>
    `${shuttle} is scheduled to start at about ${firstTime} ${day}. I don't know the time of its last bus.`,
  routeAtStop: ({ route, stop }: ShuttleNames): string => `${route} at ${stop}`,
};

export const SHUTTLE_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    campusName: { nus: '国大', ntu: '南大' },
    campusFullName: { nus: '新加坡国立大学', ntu: '南洋理工大学' },
    whichCampus: '你想查哪所大学的校车？',
    unknownRoute: (routeId) => `找不到 ${routeId} 这条校车路线。`,
    routeNotAtStop: ({ route, stop }, routeList) =>
      `${route}校车不在 ${stop} 载客。那里可以搭${routeList}。`,
    noDirectRoute: (stop, destination) =>
      `找不到从 ${stop} 直达${destination}的校车。以下是停靠这一站的路线。`,
    nextShuttle: ({ route, stop }, minutes) =>
      minutes > 0
        ? `${route}校车大约 ${minutes} 分钟后到 ${stop}。`
        : `${route}校车应该马上就到 ${stop}。`,
    scheduledEstimate: (headwayMinutes) => `这是按时刻表估计的，每 ${headwayMinutes} 分钟一班。`,
    unknownHeadway: ({ route, stop }) =>
      `按时刻表，${route}校车现在在 ${stop} 有服务，但我不清楚今天多久一班。`,
    running: (campus, routeList) =>
      `按时刻表，${campus}校车现在有${routeList}在行驶。告诉我你在哪一站，我帮你查下一班。`,
    campusShuttle: (campus) => `${campus}校车`,
    stopShuttle: (stop) => `${stop} 的校车`,
    notOperating: (shuttle) => `按时刻表，${shuttle}现在不在服务时间。`,
    mayHaveEnded: (shuttle) => `${shuttle}今晚可能已经收班，我不清楚它的末班车时间。`,
    nextFirstBus: (timeAndDay) => `${timeAndDay} 左右恢复服务。`,
    noServiceOnDay: (shuttle, day) => `按时刻表，${shuttle}${day}没有服务。`,
    hours: (shuttle, day, firstTime, lastTime) =>
      `按时刻表，${shuttle}${day}大约从 ${firstTime} 服务到 ${lastTime}。`,
    hoursWithoutLastBus: (shuttle, day, firstTime) =>
      `按时刻表，${shuttle}${day}大约 ${firstTime} 开始服务。我不清楚末班车时间。`,
    routeAtStop: ({ route, stop }) => `${route}校车（${stop}）`,
  },
};
