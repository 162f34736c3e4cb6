import type { TrainHeading } from '../../schemas/station.ts';
import { getLineOfCode } from './lines.ts';
import { getStation, getStationName } from './stations.ts';

/** Like the platform signs, names the direction of rotation and the next interchange. */
function getCircleLineHeading(
  codes: readonly string[],
  codesAhead: readonly string[],
): Omit<TrainHeading, 'terminus'> {
  const viaCode = codesAhead.find((code) => getStation(code).lines.length > 1) ?? codesAhead[0];
  // Station numbers ascend anticlockwise.
  const isAscending = codes[codes.indexOf('CC5') + 1] === 'CC6';
  return {
    kind: isAscending ? 'anticlockwise' : 'clockwise',
    via: viaCode ? getStationName(viaCode) : null,
  };
}

/** Describes where a trip that calls at `codes` is heading as it leaves `codes[callIndex]`. */
export function getHeading(codes: readonly string[], callIndex: number): TrainHeading {
  const [code, ...codesAhead] = codes.slice(callIndex);
  const [nextCode] = codesAhead;
  const terminusCode = codesAhead.at(-1);
  if (!code || !nextCode || !terminusCode) {
    throw new RangeError(`No departure at callIndex=${callIndex} of ${codes.length} calls`);
  }

  const terminus = getStationName(terminusCode);
  const isLoop = codes[0] === terminusCode;
  if (isLoop && getLineOfCode(code) === 'CCL') {
    return { ...getCircleLineHeading(codes, codesAhead), terminus };
  }
  return {
    kind: codesAhead.includes(code) ? 'loop' : 'towards',
    terminus,
    via: isLoop && nextCode !== terminusCode ? getStationName(nextCode) : null,
  };
}
