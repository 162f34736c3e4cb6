import { minBy } from '../../lib/aggregates.ts';
import { filterOrKeepAll } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { memoize } from '../../lib/memoize.ts';
import type { BusCall, BusPattern, BusStop } from './types.ts';

export function getTerminus({ calls, serviceNo }: BusPattern): BusStop {
  const lastCall = calls.at(-1);
  if (!lastCall) throw new RangeError(`The pattern of serviceNo=${serviceNo} has no calls`);
  return lastCall.stop;
}

export function isTerminating({ pattern, position }: BusCall): boolean {
  return position === pattern.calls.length - 1;
}

/** Drops terminating arrivals, unless the service only terminates at this stop. */
export function preferBoardableCalls(calls: readonly BusCall[]): readonly BusCall[] {
  return filterOrKeepAll([...calls], (call) => !isTerminating(call));
}

function findFarthestCall(calls: readonly BusCall[], terminus: BusStop): BusCall | undefined {
  return minBy(calls, ({ stop }) => -getDistanceMeters(terminus, stop));
}

/** The turning point is the stop farthest from the terminus, on the loop's road if it has stops. */
function getNamedTurningPosition(pattern: BusPattern): number {
  const { calls, loopName } = pattern;
  if (loopName === null) return 0;
  const candidates = filterOrKeepAll(calls, ({ stop }) => stop.roadName === loopName);
  return findFarthestCall(candidates, getTerminus(pattern))?.position ?? 0;
}

/** Returns where a bus is heading after `call`: a loop's turning point, or else the terminus. */
export const getDestinationName = memoize(({ pattern, position }: BusCall): string => {
  const { calls, loopName } = pattern;
  const namedTurningPosition = getNamedTurningPosition(pattern);
  if (loopName !== null && position < namedTurningPosition) return loopName;

  // LTA leaves some loops unnamed, including the second loop of each figure-of-eight route.
  const terminus = getTerminus(pattern);
  const loopStart = calls
    .slice(namedTurningPosition, position + 1)
    .findLast(({ stop }) => stop.name === terminus.name);
  const turningCall = loopStart && findFarthestCall(calls.slice(loopStart.position), terminus);
  return turningCall && position < turningCall.position ? turningCall.stop.roadName : terminus.name;
});

/** Finds which of a service's `calls` at one stop a reported bus is about to make. */
export function findReportedCall(
  calls: readonly BusCall[],
  bus: { destinationCode: string; visitNumber: number },
): BusCall | undefined {
  const candidates = calls.filter((call) => getTerminus(call.pattern).code === bus.destinationCode);
  return candidates.find(({ visitNumber }) => visitNumber === bus.visitNumber) ?? candidates[0];
}
