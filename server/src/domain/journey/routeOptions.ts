import { minBy } from '../../lib/aggregates.ts';
import { formatIsoTime, type IsoDate } from '../../lib/singaporeTime.ts';
import { countTransfers, getWalkMeters } from '../../planner/journeyCost.ts';
import type { ServiceTime, Walk } from '../../planner/types.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import {
  routePreferenceSchema,
  type RouteLeg,
  type RouteOption,
  type RoutePreference,
} from '../../schemas/journey.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { FareService } from '../rail/fareService.ts';
import { getMinutesBetween, toInstant } from './legFields.ts';
import { buildRideLeg, getRideStop, toFareRide } from './rideLegs.ts';
import type { TransitJourney } from './timetables.ts';
import { buildWalkLeg } from './walkLegs.ts';

interface OptionContext {
  from: NamedLocation;
  to: NamedLocation;
  serviceDate: IsoDate;
  busNetwork: BusNetwork;
  walkNetwork: WalkNetwork;
  fares: FareService;
}

type UntaggedOption = Omit<RouteOption, 'tags'>;

const TAG_FIELDS = {
  fastest: 'totalMin',
  fewestTransfers: 'transfers',
  leastWalking: 'walkM',
} as const;

function listLegs(journey: TransitJourney, context: OptionContext): RouteLeg[] {
  const { serviceDate, busNetwork, walkNetwork } = context;
  const legs: RouteLeg[] = [];
  let from = context.from;
  let departureTime: ServiceTime = journey.departureTime;
  const addWalkLeg = (walk: Walk, to: NamedLocation): void => {
    if (walk.seconds === 0) return;
    const span = {
      from,
      to,
      serviceDate,
      departureTime,
      arrivalTime: departureTime + walk.seconds,
    };
    legs.push(buildWalkLeg(walk, span, walkNetwork));
  };

  for (const [index, ride] of journey.rides.entries()) {
    addWalkLeg(ride.approach, getRideStop(ride.pattern, ride.boardPosition));
    const transferWaitMin = index === 0 ? 0 : getMinutesBetween(ride.readyTime, ride.departureTime);
    legs.push(buildRideLeg(ride, transferWaitMin, serviceDate, busNetwork));
    from = getRideStop(ride.pattern, ride.alightPosition);
    departureTime = ride.arrivalTime;
  }
  addWalkLeg(journey.finalWalk, context.to);
  return legs;
}

function buildOption(journey: TransitJourney, context: OptionContext): UntaggedOption {
  const { rides, departureTime, arrivalTime } = journey;
  const { serviceDate, fares } = context;
  const [firstRide] = rides;
  const firstWaitMin = firstRide
    ? getMinutesBetween(firstRide.readyTime, firstRide.departureTime)
    : 0;
  const fare = fares.priceJourney(rides.map((ride) => toFareRide(ride, serviceDate)));
  return {
    totalMin: getMinutesBetween(departureTime, arrivalTime) - firstWaitMin,
    firstWaitMin,
    departureIso: formatIsoTime(toInstant(serviceDate, departureTime)),
    arrivalIso: formatIsoTime(toInstant(serviceDate, arrivalTime)),
    fareCents: fare.fareCents,
    isFareEstimate: fare.isEstimate,
    prePeakDiscountCents: fare.prePeakDiscountCents,
    walkM: getWalkMeters(journey),
    transfers: countTransfers(journey),
    legs: listLegs(journey, context),
  };
}

/** A tag goes to the first of the options that are best in its field, unless all are equal. */
function listTags(option: UntaggedOption, options: UntaggedOption[]): RoutePreference[] {
  return routePreferenceSchema.options.filter((tag) => {
    const field = TAG_FIELDS[tag];
    const best = minBy(options, (other) => other[field]);
    return option === best && options.some((other) => other[field] > option[field]);
  });
}

export function buildRouteOptions(
  journeys: TransitJourney[],
  context: OptionContext,
): RouteOption[] {
  const options = journeys.map((journey) => buildOption(journey, context));
  return options.map((option) => ({ ...option, tags: listTags(option, options) }));
}
