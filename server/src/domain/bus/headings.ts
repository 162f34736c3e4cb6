import { getDistanceMeters } from '../../lib/geo.ts';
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
  const boardableCalls = calls.filter((call) => !isTerminating(call));
  return boardableCalls.length > 0 ? boardableCalls : calls;
}

/** The turning point is the stop farthest from the terminus, on the loop's road if it has stops. */
function getTurningPosition(pattern: BusPattern): number {
  const terminus = getTerminus(pattern);
  const loopRoadCalls = pattern.calls.filter(({ stop }) => stop.roadName === pattern.loopName);
  const candidates = loopRoadCalls.length > 0 ? loopRoadCalls : pattern.calls;
  const distances = candidates.map(({ stop }) => getDistanceMeters(terminus, stop));
  return candidates[distances.indexOf(Math.max(...distances))]?.position ?? 0;
}

/** Returns where a bus is heading after `call`: a loop's turning point, or else the terminus. */
export function getDestinationName({ pattern, position }: BusCall): string {
  return pattern.loopName !== null && position < getTurningPosition(pattern)
    ? pattern.loopName
    : getTerminus(pattern).name;
}

/** Finds which of a service's `calls` at one stop a reported bus is about to make. */
export function findReportedCall(
  calls: readonly BusCall[],
  bus: { destinationCode: string; visitNumber: number },
): BusCall | undefined {
  const candidates = calls.filter((call) => getTerminus(call.pattern).code === bus.destinationCode);
  return candidates.find(({ visitNumber }) => visitNumber === bus.visitNumber) ?? candidates[0];
}
