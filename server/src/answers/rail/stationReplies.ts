import type { PlatformCrowd } from '../../schemas/station.ts';
import type { Localized } from '../answer.ts';

const en = {
  unknownStation: "I don't know that station. Try its name, like Bishan, or its code, like NS17.",
  lineNotAtStation: (line: string, station: string) => `The ${line} doesn't stop at ${station}.`,

  tonight: 'tonight',
  departure: (time: string, heading: string, hasLeft: boolean) =>
    `${time} ${heading}${hasLeft ? ' (already left)' : ''}`,
  firstTrains: (station: string, day: string, departures: string, directionCount: number) =>
    `First ${directionCount === 1 ? 'train' : 'trains'} from ${station} ${day}: ${departures}.`,
  lastTrains: (station: string, day: string, departures: string, directionCount: number) =>
    `Last ${directionCount === 1 ? 'train' : 'trains'} from ${station} ${day}: ${departures}.`,
  shortTrain: (time: string, terminus: string) =>
    `Later trains end early; the last of them is at ${time}, to ${terminus} only.`,
  trainHours: (station: string, day: string, firstTime: string, lastTime: string) =>
    `Trains leave ${station} from ${firstTime} to ${lastTime} ${day}. Check your direction, as some finish earlier.`,
  lastTrainGone: (station: string, time: string) =>
    `The last train from ${station} left at ${time}.`,
  noTrains: (station: string, day: string) => `The timetable shows no trains at ${station} ${day}.`,
  expiredTimetable: 'My timetable is out of date, so check at the station.',

  crowdLevels: {
    low: 'not crowded',
    moderate: 'moderately crowded',
    high: 'very crowded',
    closed: 'closed',
  } satisfies Record<Exclude<PlatformCrowd['level'], 'unknown'>, string>,
  levelOnLine: (level: string, line: string) => `${level} on the ${line}`,
  measuredCrowd: (station: string, levels: string, time: string) =>
    `${station} is ${levels}, as of ${time}.`,
  forecastCrowd: (station: string, levels: string, time: string) =>
    `${station} is expected to be ${levels} at ${time}.`,
  stationClosed: (station: string, time: string) => `${station} is closed at ${time}.`,
  crowdUnknown: (station: string) => `I can't get the crowd level at ${station} right now.`,
  forecastUnknown: (station: string) =>
    `I have no crowd forecast for ${station} at that time. LTA only forecasts the current day.`,

  takeExit: (station: string, exit: string, destination: string) =>
    `At ${station}, take ${exit.includes(' ') ? `the ${exit} exit` : `Exit ${exit}`} for ${destination}.`,
  closerStation: (destination: string, station: string) =>
    `The nearest station to ${destination} is ${station}.`,
  landmarkUnknown: (station: string) => `I couldn't find that place near ${station}.`,
  exitList: (station: string, exitCount: number, exits: string) =>
    `${station} has ${exitCount === 1 ? 'one exit' : `${exitCount} exits`}: ${exits}.`,
  exitsUnknown: (station: string) => `I don't have exit details for ${station}.`,
  liftExits: (station: string, exits: string, exitCount: number) =>
    `${station} has ${exitCount === 1 ? 'a lift at Exit' : 'lifts at Exits'} ${exits}.`,
  stepFreeExits: (station: string, exits: string, exitCount: number) =>
    `${station} is step-free at ${exitCount === 1 ? 'Exit' : 'Exits'} ${exits}.`,
  liftsUnknown: (station: string) => `I don't know which exits at ${station} have a lift.`,
  liftOutages: (descriptions: string) => `Lift under maintenance: ${descriptions}.`,
  noLiftOutages: 'No lifts there are reported under maintenance.',
  liftOutagesUnknown: "I can't check for lift maintenance right now.",
};

const zh: typeof en = {
  unknownStation: '我不认识这个站。试试站名（如碧山）或编号（如 NS17）。',
  lineNotAtStation: (line, station) => `${line}不经过${station}站。`,

  tonight: '今晚',
  departure: (time, heading, hasLeft) => `${heading} ${time}${hasLeft ? '（已开走）' : ''}`,
  firstTrains: (station, day, departures) => `${station}站${day}的首班车：${departures}。`,
  lastTrains: (station, day, departures) => `${station}站${day}的末班车：${departures}。`,
  shortTrain: (time, terminus) => `之后的列车不跑全程，最后一班在 ${time}，只到${terminus}。`,
  trainHours: (station, day, firstTime, lastTime) =>
    `${station}站${day} ${firstTime} 至 ${lastTime} 有车，部分方向会提早收车。`,
  lastTrainGone: (station, time) => `${station}站的末班车已在 ${time} 开走。`,
  noTrains: (station, day) => `时刻表上${station}站${day}没有列车。`,
  expiredTimetable: '我的时刻表已经过期，请以车站告示为准。',

  crowdLevels: { low: '不拥挤', moderate: '有点拥挤', high: '很拥挤', closed: '已收车' },
  levelOnLine: (level, line) => `${line}${level}`,
  measuredCrowd: (station, levels, time) => `截至 ${time}，${station}站${levels}。`,
  forecastCrowd: (station, levels, time) => `预计 ${time} ${station}站${levels}。`,
  stationClosed: (station, time) => `${station}站在 ${time} 没有开放。`,
  crowdUnknown: (station) => `暂时拿不到${station}站的人潮资料。`,
  forecastUnknown: (station) => `没有${station}站那个时间的人潮预测，陆交局只预测当天。`,

  takeExit: (station, exit, destination) => `去${destination}，请走${station}站 ${exit} 出口。`,
  closerStation: (destination, station) => `离${destination}最近的是${station}站。`,
  landmarkUnknown: (station) => `我在${station}站附近找不到这个地方。`,
  exitList: (station, exitCount, exits) => `${station}站有 ${exitCount} 个出口：${exits}。`,
  exitsUnknown: (station) => `我没有${station}站的出口资料。`,
  liftExits: (station, exits) => `${station}站的 ${exits} 出口有电梯。`,
  stepFreeExits: (station, exits) => `${station}站的 ${exits} 出口是无障碍出口。`,
  liftsUnknown: (station) => `我不确定${station}站哪个出口有电梯。`,
  liftOutages: (descriptions) => `正在维修的电梯：${descriptions}。`,
  noLiftOutages: '目前没有电梯维修通报。',
  liftOutagesUnknown: '暂时查不到电梯维修情况。',
};

export const STATION_REPLIES: Localized<typeof en> = { en, zh };
