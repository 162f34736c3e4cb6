import { waitAtMost } from '../../lib/timeout.ts';
import type { PublicBusStop } from '../../schemas/campus.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { BusArrivalService } from '../bus/busArrivalService.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';

const RADIUS_METERS = 400;
/** One stop on each side of the road. */
const MAX_STOP_COUNT = 2;
const FEED_TIMEOUT_MS = 1500;

export interface PublicBuses {
  busNetwork: BusNetwork;
  busArrivals: BusArrivalService;
}

/** Lists the public bus stops next to `center`. A service has a time only from a current feed. */
export function listPublicStops(
  center: Coordinates,
  { busNetwork, busArrivals }: PublicBuses,
): Promise<PublicBusStop[]> {
  const stops = busNetwork.listNearbyStops(center, RADIUS_METERS).slice(0, MAX_STOP_COUNT);
  return Promise.all(
    stops.map(async ({ stopCode, stopName, distanceM, serviceNos }) => {
      const arrivals = await waitAtMost(busArrivals.getArrivals(stopCode), FEED_TIMEOUT_MS);
      const buses = arrivals?.feedStatus === 'live' ? arrivals.next : [];
      const services = serviceNos.map((serviceNo) => ({
        serviceNo,
        etaIso: buses.find((bus) => bus.serviceNo === serviceNo)?.etaIso ?? null,
      }));
      return { stopCode, stopName, distanceM, services };
    }),
  );
}
