import type { SearchProfile } from './raptor.ts';
import { MAX_RIDE_COUNT } from './stopLabels.ts';

interface AlternativeProfile extends SearchProfile {
  /** How much of an option's extra cost allowance its paths may add to the best known journey. */
  allowanceRatio: number;
}

export const EARLIEST_ARRIVAL_PROFILE: SearchProfile = {
  maxRideCount: MAX_RIDE_COUNT,
  transferPenaltySeconds: 0,
  walkPenaltySecondsPerMeter: 0,
  omitsSlowPaths: true,
};

const BALANCED_PROFILE: AlternativeProfile = {
  maxRideCount: 4,
  transferPenaltySeconds: 210,
  walkPenaltySecondsPerMeter: 0.6,
  avoidsSurcharge: true,
  allowanceRatio: 1,
};

/** Its walk penalty already pays for a slower path, so it needs little allowance. */
const LEAST_WALKING_PROFILE: AlternativeProfile = {
  ...BALANCED_PROFILE,
  transferPenaltySeconds: 300,
  walkPenaltySecondsPerMeter: 3,
  allowanceRatio: 0.2,
};

/** Each profile favors another kind of path. Their paths are timed again without the penalties. */
export const ALTERNATIVE_PROFILES: AlternativeProfile[] = [
  BALANCED_PROFILE,
  LEAST_WALKING_PROFILE,
  { ...BALANCED_PROFILE, mode: 'mrt' },
  { ...BALANCED_PROFILE, mode: 'bus', maxRideCount: 2 },
];
