import type { Localized } from '../answer.ts';

interface DrivePhrases {
  /** Absent when the drive starts at the user's location. */
  origin?: string;
  destination: string;
  duration: string;
  distance: string;
  /** Each with its day, unless that is today. */
  departure: string;
  arrival: string;
}

function formatEnglishTrip({ origin, destination }: DrivePhrases): string {
  return origin ? `from ${origin} to ${destination}` : `to ${destination}`;
}

function formatChineseTrip({ origin, destination }: DrivePhrases): string {
  return origin ? `从${origin}开车到${destination}` : `开车到${destination}`;
}

function formatEnglishLots(lotCount: number): string {
  return lotCount === 1 ? 'just 1 lot' : `about ${lotCount} lots`;
}

const en = {
  leaveNow: (drive: DrivePhrases): string =>
    `The drive ${formatEnglishTrip(drive)} is ${drive.distance} and usually takes ${drive.duration} at this hour.`,
  departAt: (drive: DrivePhrases): string =>
    `If you leave at ${drive.departure}, the drive ${formatEnglishTrip(drive)} usually takes ${drive.duration}.`,
  arriveBy: (drive: DrivePhrases): string =>
    `Leave by ${drive.departure}: the drive ${formatEnglishTrip(drive)} usually takes ${drive.duration} then.`,
  tooLate: (drive: DrivePhrases): string =>
    `The drive ${formatEnglishTrip(drive)} usually takes ${drive.duration}, so even leaving now you'd arrive around ${drive.arrival}.`,
  crossesBorder: "That doesn't count the queue at the checkpoint or the drive in Johor.",
  noRoute: (destination: string): string =>
    `I can't find a way to drive to ${destination} from there. Try a nearby address or landmark.`,
  alreadyThere: "That's just a short walk, so there's no need to drive.",
  nearestCarPark: (name: string, distance: string, lotCount: number): string =>
    `You can park at ${name} (${distance} away), which has ${formatEnglishLots(lotCount)} free.`,
  alternativeCarPark: (name: string, distance: string, lotCount: number): string =>
    `The nearest car park is full, but ${name} (${distance} away) has ${formatEnglishLots(lotCount)} free.`,
  allFull: 'The car parks I can see around there are all full.',
  noCarParks: 'No car park around there publishes its free lots.',
  lotsUnavailable: "I can't get car park lots right now.",
};

export const DRIVING_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    leaveNow: (drive) =>
      `${formatChineseTrip(drive)}全程 ${drive.distance}，这个时段一般要 ${drive.duration}。`,
    departAt: (drive) =>
      `${drive.departure} 出发，${formatChineseTrip(drive)}一般要 ${drive.duration}。`,
    arriveBy: (drive) =>
      `${drive.departure} 前出发就来得及，那个时段${formatChineseTrip(drive)}一般要 ${drive.duration}。`,
    tooLate: (drive) =>
      `${formatChineseTrip(drive)}一般要 ${drive.duration}，现在出发也要 ${drive.arrival} 左右才到。`,
    crossesBorder: '这不包括关卡排队和柔佛境内的车程。',
    noRoute: (destination) => `找不到从那里开车去${destination}的路线。试试附近的地址或地标吧。`,
    alreadyThere: '走几步就到，不用开车啦。',
    nearestCarPark: (name, distance, lotCount) =>
      `可以停在 ${name}，相距 ${distance}，约有 ${lotCount} 个空位。`,
    alternativeCarPark: (name, distance, lotCount) =>
      `最近的停车场满了，不过 ${distance}外的 ${name} 约有 ${lotCount} 个空位。`,
    allFull: '那附近查得到的停车场都满了。',
    noCarParks: '那附近没有公布空位数量的停车场。',
    lotsUnavailable: '暂时拿不到停车场的空位资料。',
  },
};
