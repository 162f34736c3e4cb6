import { getMinuteOfDate, getServiceDate, type IsoDate } from '../../lib/singaporeTime.ts';
import {
  priceStages,
  type BusFareStage,
  type DistanceFare,
  type RailFareStage,
  type RideTimes,
} from '../../routing/fares/distanceFare.ts';
import { getBandCents, getFareTable } from '../../routing/fares/fareTables.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { FareDistance, FareDistances } from './fareDistances.ts';
import { getStation } from './stations.ts';

const PRE_PEAK_END_MINUTE = 7 * 60 + 45;

interface TrainRide extends RideTimes {
  mode: 'mrt';
  fromCode: string;
  toCode: string;
}

export type FareRide = TrainRide | BusFareStage;

interface Fare extends DistanceFare {
  /** True when a rail distance is measured along the network instead of taken from LTA's table. */
  isEstimate: boolean;
}

/** A change of trains within a station is part of one stage, priced by its two ends. */
function mergeTrainRides(rides: readonly FareRide[]): FareRide[] {
  const merged: FareRide[] = [];
  for (const ride of rides) {
    const previous = merged.at(-1);
    if (
      previous?.mode === 'mrt' &&
      ride.mode === 'mrt' &&
      getStation(previous.toCode) === getStation(ride.fromCode)
    ) {
      merged[merged.length - 1] = { ...previous, toCode: ride.toCode, alightTime: ride.alightTime };
    } else {
      merged.push(ride);
    }
  }
  return merged;
}

/** Adult card fares. */
export class FareService {
  constructor(
    private readonly distances: FareDistances,
    private readonly calendar: ServiceCalendar,
  ) {}

  /** Returns the standard fare, without the pre-peak discount. */
  priceStationPair(fromCode: string, toCode: string, date: IsoDate): Fare {
    const { distanceMeters, discountCents, isEstimate } = this.distances.getDistance(
      getStation(fromCode),
      getStation(toCode),
    );
    const fareCents = getBandCents(getFareTable(date), distanceMeters) - discountCents;
    return { fareCents, prePeakDiscountCents: 0, distanceMeters, isEstimate };
  }

  /** `rides` has one entry for each vehicle, in travel order. */
  priceJourney(rides: readonly FareRide[]): Fare {
    const [firstRide] = rides;
    if (!firstRide) {
      return { fareCents: 0, prePeakDiscountCents: 0, distanceMeters: 0, isEstimate: false };
    }
    const stages = mergeTrainRides(rides).map((ride) =>
      ride.mode === 'mrt' ? this.toRailStage(ride) : ride,
    );
    return {
      ...priceStages(getFareTable(getServiceDate(firstRide.boardTime)), stages),
      isEstimate: stages.some((stage) => stage.mode === 'mrt' && stage.isEstimate),
    };
  }

  private toRailStage({ fromCode, toCode, ...ride }: TrainRide): RailFareStage & FareDistance {
    const from = getStation(fromCode);
    const to = getStation(toCode);
    return {
      ...ride,
      ...this.distances.getDistance(from, to),
      entryStationCode: from.code,
      exitStationCode: to.code,
      isPrePeak: this.isPrePeak(ride.boardTime),
    };
  }

  private isPrePeak(time: Date): boolean {
    const serviceDate = getServiceDate(time);
    return (
      this.calendar.getDayType(serviceDate) === 'weekday' &&
      getMinuteOfDate(serviceDate, time) < PRE_PEAK_END_MINUTE
    );
  }
}
