import { uniqueBy } from '../../lib/collections.ts';
import type { IsoDate } from '../../lib/singaporeTime.ts';
import { MINUTE_SECONDS, type TimedRide } from '../../planner/types.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { BusLeg, TrainLeg } from '../../schemas/journey.ts';
import { compareNaturally, type BusNetwork } from '../bus/busNetwork.ts';
import { getDestinationName } from '../bus/headings.ts';
import type { FareRide } from '../rail/fareService.ts';
import { getStation } from '../rail/stations.ts';
import { listBusPathPoints } from './busShape.ts';
import { getLegFields, toInstant } from './legFields.ts';
import type { TransitPattern } from './timetables.ts';

type TransitRide = TimedRide<TransitPattern>;
type RideStop = NamedLocation & { code: string };

function getAtPosition<Item>(items: readonly Item[], position: number): Item {
  const item = items[position];
  if (!item) throw new RangeError(`No call at position=${position} of ${items.length}`);
  return item;
}

export function getRideStop(pattern: TransitPattern, position: number): RideStop {
  if (pattern.mode === 'bus') return getAtPosition(pattern.calls, position).stop;
  const code = getAtPosition(pattern.codes, position);
  return { ...getStation(code), code };
}

function listServices({ sharedSegments }: TransitRide, busNetwork: BusNetwork): BusLeg['services'] {
  const services = sharedSegments.flatMap(({ pattern, boardPosition }) => {
    if (pattern.mode !== 'bus') return [];
    const call = getAtPosition(pattern.calls, boardPosition);
    return {
      serviceNo: pattern.line,
      destinationName: getDestinationName(call),
      berth: busNetwork.findBerth(call.stop.code, pattern.line),
    };
  });
  return uniqueBy(services, ({ serviceNo }) => serviceNo).sort((left, right) =>
    compareNaturally(left.serviceNo, right.serviceNo),
  );
}

export function buildRideLeg(
  ride: TransitRide,
  transferWaitMin: number,
  serviceDate: IsoDate,
  busNetwork: BusNetwork,
): BusLeg | TrainLeg {
  const { pattern, boardPosition, alightPosition, departureTime, arrivalTime } = ride;
  const from = getRideStop(pattern, boardPosition);
  const to = getRideStop(pattern, alightPosition);
  const span = { from, to, serviceDate, departureTime, arrivalTime };
  const passedStops = Array.from({ length: alightPosition - boardPosition - 1 }, (_, index) =>
    getRideStop(pattern, boardPosition + index + 1),
  );
  const rideFields = {
    fromCode: from.code,
    toCode: to.code,
    stops: alightPosition - boardPosition,
    intermediateStops: passedStops.map(({ name, nameZh }) => ({ name, nameZh })),
    transferWaitMin,
  };

  if (pattern.mode === 'mrt') {
    const legFields = getLegFields(span, [from, ...passedStops, to]);
    const heading = getAtPosition(pattern.headings, boardPosition);
    return { mode: 'mrt', line: pattern.line, ...legFields, ...rideFields, heading };
  }
  const points = listBusPathPoints(
    getAtPosition(pattern.calls, boardPosition),
    getAtPosition(pattern.calls, alightPosition),
  );

  return {
    mode: 'bus',
    line: pattern.line,
    ...getLegFields(span, points),
    ...rideFields,
    services: listServices(ride, busNetwork),
    headwayMin: ride.headwaySeconds && Math.ceil(ride.headwaySeconds / MINUTE_SECONDS),
  };
}

export function toFareRide(ride: TransitRide, serviceDate: IsoDate): FareRide {
  const { pattern, boardPosition, alightPosition } = ride;
  const boardTime = toInstant(serviceDate, ride.departureTime);
  const alightTime = toInstant(serviceDate, ride.arrivalTime);
  if (pattern.mode === 'mrt') {
    const fromCode = getAtPosition(pattern.codes, boardPosition);
    const toCode = getAtPosition(pattern.codes, alightPosition);
    return { mode: 'mrt', fromCode, toCode, boardTime, alightTime };
  }
  const board = getAtPosition(pattern.calls, boardPosition);
  const alight = getAtPosition(pattern.calls, alightPosition);
  const { serviceNo, category } = board.pattern;
  const distanceMeters = Math.max(0, alight.distanceMeters - board.distanceMeters);
  return { mode: 'bus', serviceNo, category, distanceMeters, boardTime, alightTime };
}
