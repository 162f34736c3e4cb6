import { minBy } from '../../lib/aggregates.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { normalizeText } from '../../nlu/text/normalize.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { ExitSuggestion, LiftOutage, StationExit } from '../../schemas/station.ts';

export const MAX_EXIT_WALK_METERS = 1200;

interface MeasuredExit {
  exit: StationExit;
  distanceM: number | null;
}

/** Lists the exits that are known to be step-free and whose lift is not under maintenance. */
export function listStepFreeExits(
  exits: readonly StationExit[],
  liftOutages: readonly LiftOutage[],
): StationExit[] {
  return exits.filter(
    ({ name, isStepFree }) => isStepFree && liftOutages.every(({ exitName }) => exitName !== name),
  );
}

/** Nearest first. Exits whose distance is unknown come last. */
function measureExits(exits: readonly StationExit[], destination?: NamedLocation): MeasuredExit[] {
  return exits
    .map((exit) => ({
      exit,
      distanceM:
        destination && exit.coordinates
          ? Math.round(getDistanceMeters(exit.coordinates, destination))
          : null,
    }))
    .sort(
      (left, right) => (left.distanceM ?? Number.MAX_VALUE) - (right.distanceM ?? Number.MAX_VALUE),
    );
}

function findSignpostedExit(exits: MeasuredExit[], name: string): ExitSuggestion | undefined {
  const words = normalizeText(name).split(' ');
  const matches = exits.flatMap(({ exit, distanceM }) =>
    exit.landmarks.flatMap((landmark) => {
      const landmarkWords = normalizeText(landmark).split(' ');
      if (!words.every((word) => landmarkWords.includes(word))) return [];
      const suggestion = { exitName: exit.name, destination: { name: landmark }, distanceM };
      return { suggestion, wordCount: landmarkWords.length };
    }),
  );
  // "Raffles City" should find the mall, not "Raffles City Convention Centre".
  return minBy(matches, ({ wordCount }) => wordCount)?.suggestion;
}

/** Prefers the exit that lists the destination, since the nearest one can be across a road. */
export function findExitSuggestion(
  exits: readonly StationExit[],
  destination: NamedLocation | undefined,
  searchTerm: string | undefined,
): ExitSuggestion | undefined {
  const measuredExits = measureExits(exits, destination);
  const [nearest] = measuredExits;
  if (!destination || !nearest || (nearest.distanceM ?? Infinity) > MAX_EXIT_WALK_METERS) {
    // A distant destination can be a namesake of a landmark here.
    const name = searchTerm ?? destination?.name;
    return name ? findSignpostedExit(measureExits(exits), name) : undefined;
  }

  const { name, nameZh } = destination;
  const signposted =
    findSignpostedExit(measuredExits, name) ??
    findSignpostedExit(measuredExits, searchTerm ?? name);
  const { exitName, distanceM } = signposted ?? {
    exitName: nearest.exit.name,
    distanceM: nearest.distanceM,
  };
  return { exitName, distanceM, destination: { name, nameZh } };
}
