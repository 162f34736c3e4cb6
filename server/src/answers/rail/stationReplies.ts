import type { PlatformCrowd } from '../../schemas/station.ts';
import type { Localized } from '../answer.ts';

const en = {
  whichStation: 'That depends on the station. Which one are you at?',
  unknownStation: "I don't know that station. Try its name, like Bishan, or its code, like NS17.",
  lineNotAtStation: (line: string, station: string): string =>
    `The ${line} doesn't stop at ${station}.`,

  departure: (time: string, heading: string): string => `${time} ${heading}`,
  departureSpan: (start: string, end: string): string =>
    `${start} to ${end}, depending on your direction`,
  firstTrains: (station: string, day: string, departures: string, directionCount: number): string =>
    `First ${directionCount === 1 ? 'train' : 'trains'} from ${station} ${day}: ${departures}.`,
  lastTrains: (station: string, day: string, departures: string, directionCount: number): string =>
    `Last ${directionCount === 1 ? 'train' : 'trains'} from ${station} ${day}: ${departures}.`,
  shortTrains: (endTime: string): string =>
    `Later trains, until ${endTime}, go only part of the way.`,
  remainingTrains: (station: string, departures: string): string =>
    `Some last trains have already left ${station}. Still to come: ${departures}.`,
  trainHours: (station: string, day: string, firstTime: string, lastTime: string): string =>
    `Trains leave ${station} from ${firstTime} to ${lastTime} ${day}. Check your direction, as some finish earlier.`,
  lastTrainGone: (station: string, time: string): string =>
    `The last train from ${station} left at ${time}.`,
  noTrains: (station: string, day: string): string =>
    `The timetable shows no trains at ${station} ${day}.`,
  expiredTimetable: 'My timetable is out of date, so check at the station.',

  crowdLevels: {
    low: 'not crowded',
    moderate: 'moderately crowded',
    high: 'very crowded',
    closed: 'closed',
  } satisfies Record<Exclude<PlatformCrowd['level'], 'unknown'>, string>,
  levelOnLine: (level: string, line: string): string => `${level} on the ${line}`,
  measuredCrowd: (station: string, levels: string, time: string): string =>
    `${station} is ${levels}, as of ${time}.`,
  forecastCrowd: (station: string, levels: string, time: string): string =>
    `${station} is expected to be ${levels} at ${time}.`,
  closedNow: (station: string): string => `${station} is closed now.`,
  closedAt: (station: string, time: string): string => `${station} is closed at ${time}.`,
  crowdUnknown: (station: string): string => `I can't get the crowd level at ${station} right now.`,
  forecastUnknown: (station: string): string =>
    `I have no crowd forecast for ${station} at that time. LTA only forecasts the current day.`,

  takeExit: (station: string, exit: string, destination: string): string =>
    `At ${station}, take ${exit} for ${destination}.`,
  takeStepFreeExit: (station: string, exit: string, destination: string): string =>
    `To leave ${station} step-free for ${destination}, take ${exit}.`,
  closerStation: (destination: string, nearestStation: string, askedStation: string): string =>
    `The nearest station to ${destination} is ${nearestStation}, not ${askedStation}.`,
  landmarkUnknown: "I couldn't match that place to an exit.",
  exitCount: (station: string, count: number): string =>
    count === 1
      ? `${station} has just one exit.`
      : `${station} has ${count} exits, and here's where they lead.`,
  exitsUnknown: (station: string): string =>
    `I don't have exit details for ${station}, so check the signs when you get there.`,
  liftExits: (station: string, exits: string): string => `${station} has a lift at ${exits}.`,
  stepFreeExits: (station: string, exits: string): string => `${station} is step-free at ${exits}.`,
  liftsUnknown: (station: string): string =>
    `I don't know which exits at ${station} have a working lift.`,
  exitLiftOutage: (exit: string): string => `The lift at ${exit} is under maintenance.`,
  liftOutages: (count: number): string =>
    `${count === 1 ? 'One lift there is' : `${count} lifts there are`} under maintenance.`,
  noLiftOutages: 'No lifts there are reported under maintenance.',
  liftOutagesUnknown: "I can't check for lift maintenance right now.",
};

export const STATION_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    whichStation: '每个站都不一样。你在哪一站？',
    unknownStation: '我不认识这个站。试试站名（如碧山）或编号（如 NS17）。',
    lineNotAtStation: (line, station) => `${line}不经过${station}站。`,

    departure: (time, heading) => `${heading} ${time}`,
    departureSpan: (start, end) => `${start} 至 ${end}，各方向不同`,
    firstTrains: (station, day, departures) => `${station}站${day}的首班车：${departures}。`,
    lastTrains: (station, day, departures) => `${station}站${day}的末班车：${departures}。`,
    shortTrains: (endTime) => `之后到 ${endTime} 还有车，但不跑全程。`,
    remainingTrains: (station, departures) =>
      `${station}站部分末班车已经开走。还没开的有：${departures}。`,
    trainHours: (station, day, firstTime, lastTime) =>
      `${station}站${day} ${firstTime} 至 ${lastTime} 有车，部分方向会提早收车。`,
    lastTrainGone: (station, time) => `${station}站的末班车已在 ${time} 开走。`,
    noTrains: (station, day) => `时刻表上${station}站${day}没有列车。`,
    expiredTimetable: '我的时刻表已经过期，请以车站告示为准。',

    crowdLevels: { low: '不拥挤', moderate: '有点拥挤', high: '很拥挤', closed: '已收车' },
    levelOnLine: (level, line) => `${line}${level}`,
    measuredCrowd: (station, levels, time) => `截至 ${time}，${station}站${levels}。`,
    forecastCrowd: (station, levels, time) => `预计 ${time} ${station}站${levels}。`,
    closedNow: (station) => `${station}站现在不在服务时间内。`,
    closedAt: (station, time) => `${station}站 ${time} 不在服务时间内。`,
    crowdUnknown: (station) => `暂时拿不到${station}站的人潮资料。`,
    forecastUnknown: (station) => `没有${station}站那个时间的人潮预测，陆交局只预测当天。`,

    takeExit: (station, exit, destination) => `去${destination}，请走${station}站 ${exit}。`,
    takeStepFreeExit: (station, exit, destination) =>
      `去${destination}，${station}站 ${exit}可以无障碍通行。`,
    closerStation: (destination, nearestStation, askedStation) =>
      `离${destination}最近的是${nearestStation}站，不是${askedStation}站。`,
    landmarkUnknown: '我不确定这个地方该走哪个出口。',
    exitCount: (station, count) => `${station}站有 ${count} 个出口。`,
    exitsUnknown: (station) => `我没有${station}站的出口资料，到站后请看指示牌。`,
    liftExits: (station, exits) => `${station}站的 ${exits}有电梯。`,
    stepFreeExits: (station, exits) => `${station}站的 ${exits}可以无障碍通行。`,
    liftsUnknown: (station) => `我不确定${station}站哪个出口有电梯可用。`,
    exitLiftOutage: (exit) => `${exit}的电梯正在维修。`,
    liftOutages: (count) => `站里有 ${count} 部电梯正在维修。`,
    noLiftOutages: '目前没有电梯维修通报。',
    liftOutagesUnknown: '暂时查不到电梯维修情况。',
  },
};
