import type {
  CarPark,
  DriveWithParking,
  MainRoad,
  ParsedQuery,
} from '../../lib/apiSchema.generated';
import type { CardOf } from '../../lib/chatCard';

export type DrivePayload = CardOf<'drive'>['payload'];

/** Returns `undefined` for the answer to a car park question. */
export function findDrive(payload: DrivePayload): DriveWithParking | undefined {
  return 'driveMin' in payload ? payload : undefined;
}

export function findLongestRoad({ mainRoads }: DriveWithParking): MainRoad | undefined {
  return [...mainRoads].sort((left, right) => right.distanceM - left.distanceM)[0];
}

/** False when `query` set no arrival time, or when it is too late to meet it. */
export function meetsArrivalTime(drive: DriveWithParking, query?: ParsedQuery): boolean {
  if (query?.timeMode !== 'arriveBy' || !query.time) return false;
  return Date.parse(drive.arrivalTime) <= Date.parse(query.time);
}

/** Keeps the nearest car park even when it is full, since the driver would try it first. */
export function listBestCarParks(carParks: CarPark[], maxCount: number): CarPark[] {
  return carParks
    .filter(({ availableLots }, index) => index === 0 || availableLots > 0)
    .slice(0, maxCount);
}
