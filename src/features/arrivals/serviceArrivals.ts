import type { BusArrivalCard, BusEstimate, StopService } from '../../lib/apiSchema.generated';
import { getEta, type Eta } from './eta';

export interface UpcomingBus extends BusEstimate {
  eta: Eta;
}

export interface ServiceArrivals extends StopService {
  /** Soonest first. */
  buses: UpcomingBus[];
  /** The distinct destinations of `buses`, or of the timetable when there is no estimate. */
  destinationNames: string[];
}

/** Joins each service of `card` with its estimates as they read at `nowMs`. */
export function listServiceArrivals(
  { payload, sourceTime }: BusArrivalCard,
  nowMs: number,
): ServiceArrivals[] {
  return payload.services.map((service) => {
    const buses = payload.next
      .filter(({ serviceNo }) => serviceNo === service.serviceNo)
      .map((estimate) => ({ ...estimate, eta: getEta(estimate.etaIso, sourceTime, nowMs) }));
    const headings = buses.length > 0 ? buses : service.headings;
    const destinationNames = [...new Set(headings.map(({ destinationName }) => destinationName))];
    return { ...service, buses, destinationNames };
  });
}

export function hasBusPosition({ buses }: ServiceArrivals): boolean {
  return buses.some(({ lat }) => lat !== undefined);
}

function getNextBusTimeMs({ buses: [nextBus] }: ServiceArrivals): number {
  return nextBus ? Date.parse(nextBus.etaIso) : Number.MAX_SAFE_INTEGER;
}

/** Returns a copy ordered soonest first, with the services that have no estimate last. */
export function sortByNextBus(services: ServiceArrivals[]): ServiceArrivals[] {
  return [...services].sort((left, right) => getNextBusTimeMs(left) - getNextBusTimeMs(right));
}
