import { readCrowdFeed, type CrowdReading } from '../../feeds/dataMall/stationCrowd.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import { HOUR_MS } from '../../lib/singaporeTime.ts';
import type { RailLine } from '../../schemas/common.ts';
import { getLineOfCode } from './lines.ts';
import { normalizeStationCode } from './stations.ts';

/** The newest measurement is normally about 17 minutes old. */
const MAX_READING_AGE_MS = HOUR_MS;

const LRT_FEED_CODES: Partial<Record<RailLine, string>> = {
  BPLRT: 'BPL',
  SKLRT: 'SLRT',
  PGLRT: 'PLRT',
};

/** Returns the `TrainLine` parameter under which the crowd feeds list the station `code`. */
export function getCrowdFeedLine(code: string): string {
  const line = getLineOfCode(code);
  return code.startsWith('CG') ? 'CGL' : (LRT_FEED_CODES[line] ?? line);
}

/** Finds the reading that describes the platforms of `code` at `time`. */
export async function findCrowdReading(
  feeds: Feeds,
  code: string,
  time: Date,
  kind: 'measurement' | 'forecast',
): Promise<CrowdReading | undefined> {
  const { value: readings = [] } = await readCrowdFeed(feeds, kind, getCrowdFeedLine(code));
  return readings.findLast(({ stationCode, timeIso }) => {
    if (normalizeStationCode(stationCode) !== code) return false;
    const ageMs = time.getTime() - Date.parse(timeIso);
    return ageMs < MAX_READING_AGE_MS && (ageMs >= 0 || kind === 'measurement');
  });
}
