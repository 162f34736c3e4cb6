import { sumBy } from '../lib/aggregates.ts';
import { getRideSeconds } from './scheduleRide.ts';
import { hasSurcharge } from './trips.ts';
import {
  hasDeadline,
  type Journey,
  type Pattern,
  type TimedRide,
  type Timing,
  type Walk,
} from './types.ts';

// What a rider would give, in seconds of travel time, to avoid each inconvenience.
const BOARDING_COST_SECONDS = 300;
const TRAIN_CHANGE_COST_SECONDS = 240;
export const EXTRA_FARE_COST_SECONDS = 480;
const COST_PER_BUS_SECOND = 0.1;
const COST_PER_WALK_METER = 0.4;

/** A rider can avoid some of the first wait by leaving later. */
const AVOIDABLE_WAIT_RATIO = 0.5;

/** The part of a walk beyond this distance costs double. */
const COMFORTABLE_WALK_METERS = 600;

function listWalks({ rides, finalWalk }: Journey<Pattern>): Walk[] {
  return [...rides.map(({ approach }) => approach), finalWalk];
}

export function getWalkMeters(journey: Journey<Pattern>): number {
  return sumBy(listWalks(journey), ({ meters }) => meters);
}

export function countTransfers({ rides }: Journey<Pattern>): number {
  return Math.max(0, rides.length - 1);
}

function getFirstWaitSeconds({ rides: [first] }: Journey<Pattern>): number {
  return first ? first.departureTime - first.readyTime : 0;
}

/** Returns the duration without the wait for the first vehicle. */
export function getTravelSeconds(journey: Journey<Pattern>): number {
  return journey.arrivalTime - journey.departureTime - getFirstWaitSeconds(journey);
}

/** An express bus has a surcharge, and boarding one bus service twice starts a new fare. */
export function hasExtraFare({ rides }: Journey<Pattern>): boolean {
  const buses = rides.map(({ pattern }) => pattern).filter(({ mode }) => mode === 'bus');
  return buses.some(hasSurcharge) || new Set(buses.map(({ line }) => line)).size < buses.length;
}

function getWalkCostSeconds({ meters }: Walk): number {
  return COST_PER_WALK_METER * (meters + Math.max(0, meters - COMFORTABLE_WALK_METERS));
}

function getRideCostSeconds(ride: TimedRide<Pattern>, previous?: TimedRide<Pattern>): number {
  if (ride.pattern.mode === 'bus') {
    return BOARDING_COST_SECONDS + COST_PER_BUS_SECOND * getRideSeconds(ride);
  }
  return previous?.pattern.mode === 'mrt' ? TRAIN_CHANGE_COST_SECONDS : BOARDING_COST_SECONDS;
}

/** Only differences in cost are meaningful, because it includes a time of day. */
export function getCostSeconds(journey: Journey<Pattern>, timing: Timing): number {
  const { rides, departureTime, arrivalTime } = journey;
  return (
    (hasDeadline(timing) ? -departureTime : arrivalTime) -
    AVOIDABLE_WAIT_RATIO * getFirstWaitSeconds(journey) +
    (hasExtraFare(journey) ? EXTRA_FARE_COST_SECONDS : 0) +
    sumBy(listWalks(journey), getWalkCostSeconds) +
    rides.reduce((sum, ride, index) => sum + getRideCostSeconds(ride, rides[index - 1]), 0)
  );
}
