import { minBy } from '../lib/aggregates.ts';
import type { RoutePreference } from '../schemas/journey.ts';
import {
  countTransfers,
  EXTRA_FARE_COST_SECONDS,
  getCostSeconds,
  getTravelSeconds,
  getWalkMeters,
  hasExtraFare,
} from './journeyCost.ts';
import type { Journey, Pattern, TimedRide, Timing } from './types.ts';

const MAX_OPTION_COUNT = 3;
const MAX_EXTRA_RIDE_COUNT = 1;
const EXTRA_RIDE_MIN_GAIN_SECONDS = 180;
const EXTRA_RIDE_MIN_GAIN_METERS = 400;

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
  fewestTransfers: { measure: countTransfers, minGain: 1 },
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

/** Rejects, for example, a bus ride of one stop that only shortens the walk to the next bus. */
function justifiesExtraRide(journey: AnyJourney, first: AnyJourney): boolean {
  return (
    usesOnlyMode(journey, 'mrt') ||
    getTravelSeconds(journey) <= getTravelSeconds(first) - EXTRA_RIDE_MIN_GAIN_SECONDS ||
    getWalkMeters(journey) <= getWalkMeters(first) - EXTRA_RIDE_MIN_GAIN_METERS
  );
}

/** Returns how much more than `best` another journey may cost and still be offered. */
export function getMaxExtraCostSeconds(best: AnyJourney, preference?: RoutePreference): number {
  const seconds = MAX_EXTRA_COST_SECONDS + MAX_EXTRA_COST_RATIO * getTravelSeconds(best);
  return Math.round(preference ? seconds * PREFERENCE_COST_FACTOR : seconds);
}

/** A journey with an extra fare is acceptable only when it would be the best without that fare. */
function listAcceptable<J extends AnyJourney>(
  ranked: J[],
  timing: Timing,
  preference?: RoutePreference,
): J[] {
  const [best] = ranked;
  if (!best) return [];
  const bestCostSeconds = getCostSeconds(best, timing);
  const maxExtraSeconds = getMaxExtraCostSeconds(best, preference);
  return ranked.filter((journey) => {
    if (journey.rides.length > best.rides.length + MAX_EXTRA_RIDE_COUNT) return false;
    const extraSeconds = getCostSeconds(journey, timing) - bestCostSeconds;
    return extraSeconds <= (hasExtraFare(journey) ? EXTRA_FARE_COST_SECONDS : maxExtraSeconds);
  });
}

function findFirstOption<J extends AnyJourney>(
  ranked: J[],
  timing: Timing,
  preference?: RoutePreference,
): J | undefined {
  if (timing.kind === 'last') return minBy(ranked, ({ departureTime }) => -departureTime);
  if (timing.kind === 'earliestArrival') return minBy(ranked, ({ arrivalTime }) => arrivalTime);
  if (preference) return findPreferred(listAcceptable(ranked, timing, preference), preference);
  return ranked[0];
}

/** Selects the journey that answers the question, then up to two that differ from it usefully. */
export function selectOptions<J extends AnyJourney>(
  journeys: J[],
  timing: Timing,
  preference?: RoutePreference,
): J[] {
  const ranked = journeys.toSorted(
    (left, right) => getCostSeconds(left, timing) - getCostSeconds(right, timing),
  );
  const first = findFirstOption(ranked, timing, preference);
  if (!first) return [];
  const candidates = listAcceptable(ranked, timing).filter(
    (journey) => journey.rides.length <= first.rides.length || justifiesExtraRide(journey, first),
  );
  return addAlternatives(first, candidates);
}
