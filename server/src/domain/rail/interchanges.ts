/** The usual walk between two lines' platforms, and the allowance for an unlisted interchange. */
const DEFAULT_WALK_MINUTES = 4;
const SAME_LINE_WALK_MINUTES = 1;

/**
 * Interchanges that are shorter or longer than usual. The minutes are brisk walking times from a
 * 2026 community survey (github.com/Vorld/singapore-gtfs), with a margin for an ordinary pace.
 */
const CODE_PAIRS_BY_WALK_MINUTES: [minutes: number, codePairs: string[]][] = [
  [1, ['NS1/EW24', 'NS25/EW13', 'NS26/EW14', 'CC34/DT16']],
  [2, ['NE4/DT19', 'NE17/PTC', 'CC4/DT15', 'CC10/DT26']],
  [2.5, ['NS4/BP1', 'NS24/CC1', 'NE6/CC1', 'EW16/TE17', 'NE1/CC29', 'NE16/STC', 'DT10/TE11']],
  [3, ['NS17/CC15', 'EW8/CC9', 'EW16/NE3']],
  [5, ['NS9/TE2', 'EW12/DT14', 'DT1/BP6']],
  [6, ['NS27/TE20']],
  [7, ['EW2/DT32']],
];

/** Returns the time to change trains between two codes of one station. */
export function getInterchangeSeconds(fromCode: string, toCode: string): number {
  if (fromCode === toCode) return SAME_LINE_WALK_MINUTES * 60;
  const entry = CODE_PAIRS_BY_WALK_MINUTES.find(
    ([, codePairs]) =>
      codePairs.includes(`${fromCode}/${toCode}`) || codePairs.includes(`${toCode}/${fromCode}`),
  );
  return (entry?.[0] ?? DEFAULT_WALK_MINUTES) * 60;
}
