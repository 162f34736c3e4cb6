import type { TaxiStand } from '../../schemas/taxi.ts';

const DESCRIPTION_PATTERN =
  /^(.+?) (outside|at|along|in front of|opposite|opp|near|beside|behind) (?:driveway \w+ )?(.+)$/i;

/** The relations that put a stand away from its landmark, as they are written on bus stops. */
const NAME_PREFIXES: Record<string, string> = {
  opposite: 'Opp ',
  opp: 'Opp ',
  near: 'Near ',
  beside: 'Beside ',
  behind: 'Behind ',
};

/** Splits "Punggol Rd outside Rivervale Plaza" into its road and its landmark. */
export function parseStandName(description: string): Pick<TaxiStand, 'name' | 'roadName'> {
  const [, roadName, relation, landmark] = DESCRIPTION_PATTERN.exec(description) ?? [];
  if (!roadName || !relation || !landmark) return { name: description, roadName: null };
  return { name: (NAME_PREFIXES[relation.toLowerCase()] ?? '') + landmark, roadName };
}
