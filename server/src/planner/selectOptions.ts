import { minBy } from '../lib/aggregates.ts';
import type { RoutePreference } from '../schemas/journey.ts';
import {
  EXTRA_FARE_COST_SECONDS,
  getCostSeconds,
  getTravelSeconds,
  getWalkMeters,
  hasExtraFare,
} from './journeyCost.ts';
import type { Journey, Pattern, TimedRide, Timing } from './types.ts';

const MAX_OPTION_COUNT = 3;
const MAX_EXTRA_RIDE_COUNT = 1;

/** An alternative may cost this much more than the best option, plus a share of its duration. */
const MAX_EXTRA_COST_SECONDS = 480;
const MAX_EXTRA_COST_RATIO = 0.25;

/** A rider who states a preference accepts a larger extra cost for it. */
const PREFERENCE_COST_FACTOR = 1.5;

type AnyJourney = Journey<Pattern>;

interface Criterion {
  measure: (journey: AnyJourney) => number;
  /** The smallest improvement that a rider would notice. */
  minGain: number;
}

const CRITERIA: Record<RoutePreference, Criterion> = {
  fastest: { measure: getTravelSeconds, minGain: 120 },
  fewestTransfers: { measure: ({ rides }) => Math.max(rides.length - 1, 0), minGain: 1 },
  leastWalking: { measure: getWalkMeters, minGain: 200 },
};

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

/** Finds the first of `candidates` that no other beats noticeably. */
function findPreferred<J extends AnyJourney>(
  candidates: J[],
  preference: RoutePreference,
): J | undefined {
  const { measure, minGain } = CRITERIA[preference];
  const bestMeasure = Math.min(...candidates.map(measure));
  return candidates.find((candidate) => measure(candidate) < bestMeasure + minGain);
}

/** Adds to `first` the `candidates`, which are in order of cost, that offer something new. */
function addAlternatives<J extends AnyJourney>(first: J, candidates: J[]): J[] {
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

  const maxExtraCost = MAX_EXTRA_COST_SECONDS + MAX_EXTRA_COST_RATIO * getTravelSeconds(cheapest);
  const maxRideCount = cheapest.rides.length + MAX_EXTRA_RIDE_COUNT;
  // A journey with an extra fare is offered only when it would be the best without that fare.
  const listWithin = (extraCost: number): J[] =>
    ranked.filter(
      (journey) =>
        journey.rides.length <= maxRideCount &&
        getCost(journey) - getCost(cheapest) <=
          (hasExtraFare(journey) ? EXTRA_FARE_COST_SECONDS : extraCost),
    );
  const preferred =
    preference && findPreferred(listWithin(maxExtraCost * PREFERENCE_COST_FACTOR), preference);
  const requested =
    timing.kind === 'last' ? minBy(ranked, ({ departureTime }) => -departureTime) : preferred;
  return addAlternatives(requested ?? cheapest, listWithin(maxExtraCost));
}
