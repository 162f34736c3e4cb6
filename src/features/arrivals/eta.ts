import { formatClockTime } from '../../lib/singaporeTime';
import { isStale } from '../answers/freshness';

export type Eta =
  { kind: 'arriving' } | { kind: 'minutes'; minutes: number } | { kind: 'clockTime'; time: string };

/** A stale estimate is a clock time, because a countdown would end at a permanent "Arr". */
export function getEta(etaIso: string, sourceTime: string, nowMs: number): Eta {
  if (isStale(sourceTime, nowMs)) return { kind: 'clockTime', time: formatClockTime(etaIso) };

  const minutes = Math.floor((Date.parse(etaIso) - nowMs) / 60_000);
  return minutes > 0 ? { kind: 'minutes', minutes } : { kind: 'arriving' };
}
