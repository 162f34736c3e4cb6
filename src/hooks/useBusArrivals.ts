import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BusArrivalCard } from '../lib/apiSchema.generated';
import { fetchBusArrivals } from '../services/api/endpoints';
import { queryKeys } from './queryKeys';
import { useAdapters } from './useAdapters';
import { usePollingOptions } from './usePollingOptions';

/** Returns the arrivals of every service at a stop, refreshed while the screen is visible. */
export function useBusArrivals(stopCode: string | undefined): UseQueryResult<BusArrivalCard> {
  const { transport } = useAdapters();

  return useQuery({
    queryKey: queryKeys.busArrivals(stopCode),
    queryFn: stopCode ? () => fetchBusArrivals(transport, stopCode) : skipToken,
    ...usePollingOptions(),
  });
}
