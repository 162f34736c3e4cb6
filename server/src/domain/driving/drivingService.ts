import { readCarParkFeed } from '../../feeds/dataMall/carParks.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import {
  formatIsoTime,
  getCalendarDate,
  getMinuteOfDate,
  MINUTE_MS,
} from '../../lib/singaporeTime.ts';
import type { DriveNetwork } from '../../routing/streets/driveNetwork.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { Drive, Parking } from '../../schemas/driving.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { getBaselineMinutes, getTotalMeters, getTrafficFactor } from './driveTime.ts';
import { listMainRoads } from './mainRoads.ts';

const CAR_PARK_RADIUS_METERS = 1000;
const MAX_CAR_PARK_COUNT = 8;

interface DriveRequest {
  from: NamedLocation;
  to: NamedLocation;
  /** The departure time, or the arrival time when `isArriveBy`. */
  time: Date;
  isArriveBy: boolean;
}

function addMinutes(time: Date, minutes: number): Date {
  return new Date(time.getTime() + minutes * MINUTE_MS);
}

export class DrivingService {
  constructor(
    private readonly driveNetwork: DriveNetwork,
    private readonly calendar: ServiceCalendar,
    private readonly feeds: Feeds,
  ) {}

  /** Returns `undefined` when either end has no road nearby. */
  findDrive({ from, to, time, isArriveBy }: DriveRequest): Drive | undefined {
    const path = this.driveNetwork.findPath(from, to);
    if (!path) return undefined;

    const baselineMinutes = getBaselineMinutes(path.sections);
    const halfwayTime = addMinutes(time, (isArriveBy ? -baselineMinutes : baselineMinutes) / 2);
    const driveMin = Math.max(
      1,
      Math.round(baselineMinutes * this.getTrafficFactorAt(halfwayTime)),
    );
    const departureTime = isArriveBy ? addMinutes(time, -driveMin) : time;
    return {
      from,
      driveMin,
      distanceM: Math.round(getTotalMeters(path.sections)),
      departureTime: formatIsoTime(departureTime),
      arrivalTime: formatIsoTime(addMinutes(departureTime, driveMin)),
      mainRoads: listMainRoads(path.sections),
      polyline: path.polyline,
    };
  }

  async getParking(to: NamedLocation): Promise<{ parking: Parking; sourceTime: Date }> {
    const { status, value = [], sourceTime } = await readCarParkFeed(this.feeds);
    const carParks = value
      .filter((carPark) => getDistanceMeters(to, carPark) <= CAR_PARK_RADIUS_METERS)
      .map((carPark) => ({ ...carPark, distanceM: Math.round(getDistanceMeters(to, carPark)) }))
      .sort((left, right) => left.distanceM - right.distanceM)
      .slice(0, MAX_CAR_PARK_COUNT);
    return { parking: { to, carParks, feedStatus: status }, sourceTime };
  }

  private getTrafficFactorAt(time: Date): number {
    const date = getCalendarDate(time);
    return getTrafficFactor(this.calendar.getDayType(date), getMinuteOfDate(date, time));
  }
}
