import { minBy, sumBy } from '../lib/aggregates.ts';
import type { RoutePreference } from '../schemas/journey.ts';
import { getRideSeconds, hasSurcharge } from './scheduleRide.ts';
import type { Journey, Pattern, TimedRide, Timing, Walk } from './types.ts';

const MAX_OPTION_COUNT = 3;

// What a rider would give, in seconds of travel time, to avoid each inconvenience.
const BOARDING_COST_SECONDS = 240;
const TRAIN_CHANGE_COST_SECONDS = 90;
const SURCHARGE_COST_SECONDS = 300;
const COST_PER_BUS_SECOND = 0.1;
const COST_PER_WALK_METER = 0.45;

/** The part of a walk beyond this distance costs double. */
const COMFORTABLE_WALK_METERS = 600;

/** An alternative with no advantage of its own is offered only when it is nearly as good. */
const SIMILAR_COST_SECONDS = 300;

/** An alternative may cost this much more than the best option, plus a share of its duration. */
const MAX_EXTRA_COST_SECONDS = 480;
const MAX_EXTRA_COST_RATIO = 0.3;

type AnyJourney = Journey<Pattern>;

interface Criterion {
  measure: (journey: AnyJourney) => number;
  /** The smallest improvement that a rider would notice. */
  minGain: number;
}

function listWalks({ rides, finalWalk }: AnyJourney): Walk[] {
  return [...rides.map(({ approach }) => approach), finalWalk];
}

/** The duration without the wait for the first vehicle. */
function getTravelSeconds({ rides: [first], departureTime, arrivalTime }: AnyJourney): number {
  return arrivalTime - departureTime - (first ? first.departureTime - first.readyTime : 0);
}

const CRITERIA: Record<RoutePreference, Criterion> = {
  fastest: { measure: getTravelSeconds, minGain: 120 },
  fewestTransfers: { measure: ({ rides }) => Math.max(rides.length - 1, 0), minGain: 1 },
  leastWalking: {
    measure: (journey) => sumBy(listWalks(journey), ({ meters }) => meters),
    minGain: 200,
  },
};

function getWalkCostSeconds({ meters }: Walk): number {
  return COST_PER_WALK_METER * (meters + Math.max(0, meters - COMFORTABLE_WALK_METERS));
}

function getRideCostSeconds(ride: TimedRide<Pattern>, previous?: TimedRide<Pattern>): number {
  if (ride.pattern.mode === 'mrt') {
    return previous?.pattern.mode === 'mrt' ? TRAIN_CHANGE_COST_SECONDS : BOARDING_COST_SECONDS;
  }
  const surchargeCost = hasSurcharge(ride.pattern) ? SURCHARGE_COST_SECONDS : 0;
  return BOARDING_COST_SECONDS + surchargeCost + COST_PER_BUS_SECOND * getRideSeconds(ride);
}

/** Only differences in cost are meaningful, because it includes a time of day. */
function getCostSeconds(journey: AnyJourney, timing: Timing): number {
  const { rides, departureTime, arrivalTime } = journey;
  return (
    (timing.kind === 'departAt' ? arrivalTime : -departureTime) +
    sumBy(listWalks(journey), getWalkCostSeconds) +
    rides.reduce((sum, ride, index) => sum + getRideCostSeconds(ride, rides[index - 1]), 0)
  );
}

function usesOnlyMode({ rides }: AnyJourney, mode: Pattern['mode']): boolean {
  return rides.length > 0 && rides.every(({ pattern }) => pattern.mode === mode);
}

function listLines({ sharedSegments }: TimedRide<Pattern>): string[] {
  return sharedSegments.map(({ pattern }) => pattern.line);
}

/** True when the journeys take the same services, even if they board or alight at other stops. */
function hasSameServices(left: AnyJourney, right: AnyJourney): boolean {
  return (
    left.rides.length === right.rides.length &&
    left.rides.every((ride, index) =>
      listLines(right.rides[index]!).some((line) => listLines(ride).includes(line)),
    )
  );
}

/** Adds to `first` the `candidates`, which are in order of cost, that offer something new. */
function addAlternatives<J extends AnyJourney>(first: J, candidates: J[], timing: Timing): J[] {
  const options = [first];
  const addOption = (isBetter: (candidate: J, option: J) => boolean): void => {
    const addition = candidates.find((candidate) =>
      options.every((option) => isBetter(candidate, option) && !hasSameServices(candidate, option)),
    );
    if (addition) options.push(addition);
  };
  for (const { measure, minGain } of Object.values(CRITERIA)) {
    addOption((candidate, option) => measure(candidate) <= measure(option) - minGain);
  }
  for (const mode of ['mrt', 'bus'] as const) {
    addOption((candidate, option) => usesOnlyMode(candidate, mode) && !usesOnlyMode(option, mode));
  }
  const similarCost = getCostSeconds(first, timing) + SIMILAR_COST_SECONDS;
  addOption(
    (candidate) =>
      candidate.rides.length <= first.rides.length &&
      getCostSeconds(candidate, timing) <= similarCost,
  );
  return options.slice(0, MAX_OPTION_COUNT);
}

/** Selects the journey that answers the question, then up to two that differ from it usefully. */
export function selectOptions<J extends AnyJourney>(
  journeys: J[],
  timing: Timing,
  preference?: RoutePreference,
): J[] {
  const getCost = (journey: J): number => getCostSeconds(journey, timing);
  const ranked = journeys.toSorted((left, right) => getCost(left) - getCost(right));
  const [cheapest] = ranked;
  if (!cheapest) return [];

  const maxCost =
    getCost(cheapest) + MAX_EXTRA_COST_SECONDS + MAX_EXTRA_COST_RATIO * getTravelSeconds(cheapest);
  const candidates = ranked.filter((journey) => getCost(journey) <= maxCost);
  const requested =
    timing.kind === 'last'
      ? minBy(ranked, ({ departureTime }) => -departureTime)
      : preference && minBy(candidates, CRITERIA[preference].measure);
  return addAlternatives(requested ?? cheapest, candidates, timing);
}
