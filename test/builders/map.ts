import type {
  BusArrival,
  MapBusesResponse,
  NearbyStopsResponse,
} from '../../src/lib/apiSchema.generated';
import { buildBusArrivalsResponse } from './arrivals';

export function buildNearbyStopsResponse(): NearbyStopsResponse {
  const { stopCode, stopName, roadName, lat, lng } = buildBusArrivalsResponse();
  return { stops: [{ stopCode, stopName, roadName, lat, lng, distanceM: 80, serviceNos: ['30'] }] };
}

export function buildMapBusesResponse(overrides: Partial<BusArrival> = {}): MapBusesResponse {
  return {
    ...buildBusArrivalsResponse(overrides),
    serviceNo: '30',
    polylines: ['ql~FwfayRkCgw@'],
    routeStops: [],
  };
}
