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

/** Lists the public buses that are running next to `center`. Only a current feed gives times. */
export async function listPublicStops(
  center: Coordinates,
  { busNetwork, busArrivals }: PublicBuses,
): Promise<PublicBusStop[]> {
  const stops = busNetwork.listNearbyStops(center, RADIUS_METERS).slice(0, MAX_STOP_COUNT);
  const publicStops = await Promise.all(
    stops.map(async ({ stopCode, stopName, distanceM, serviceNos }) => {
      const arrivals = await waitAtMost(busArrivals.getArrivals(stopCode), FEED_TIMEOUT_MS);
      const buses = arrivals?.feedStatus === 'live' ? arrivals.next : [];
      const runningServices = arrivals?.services.filter(({ status }) => status !== 'notOperating');
      const runningServiceNos = runningServices?.map(({ serviceNo }) => serviceNo) ?? serviceNos;
      const services = runningServiceNos.map((serviceNo) => ({
        serviceNo,
        etaIso: buses.find((bus) => bus.serviceNo === serviceNo)?.etaIso ?? null,
      }));
      return { stopCode, stopName, distanceM, services };
    }),
  );
  return publicStops.filter(({ services }) => services.length > 0);
}
