import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  CampusResponse,
  Coordinates,
  MapBusesResponse,
  NearbyStopsResponse,
} from '../lib/apiSchema.generated';
import { fetchCampus, fetchMapBuses, fetchNearbyStops } from '../services/api/endpoints';
import { queryKeys } from './queryKeys';
import { useAdapters } from './useAdapters';
import { usePollingOptions } from './usePollingOptions';

/** Keeps the previous stops while those around a new `center` load. */
export function useNearbyStops(center: Coordinates): UseQueryResult<NearbyStopsResponse> {
  const { transport } = useAdapters();
  return useQuery({
    queryKey: queryKeys.nearbyStops(center),
    queryFn: () => fetchNearbyStops(transport, center),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    ...usePollingOptions(false),
  });
}

export function useMapBuses(stopCode: string, serviceNo: string): UseQueryResult<MapBusesResponse> {
  const { transport } = useAdapters();
  return useQuery({
    queryKey: queryKeys.mapBuses(stopCode, serviceNo),
    queryFn: () => fetchMapBuses(transport, stopCode, serviceNo),
    ...usePollingOptions(),
  });
}

export function useCampusNetworks(): UseQueryResult<CampusResponse> {
  const { transport } = useAdapters();
  return useQuery({
    queryKey: queryKeys.campus(),
    queryFn: () => fetchCampus(transport),
    ...usePollingOptions(),
  });
}
