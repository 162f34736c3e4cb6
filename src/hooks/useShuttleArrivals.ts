import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CampusId, ShuttleCard } from '../lib/apiSchema.generated';
import { fetchShuttleArrivals } from '../services/api/endpoints';
import { queryKeys } from './queryKeys';
import { useAdapters } from './useAdapters';
import { usePollingOptions } from './usePollingOptions';

/** Returns the shuttles at a stop, or every route of the campus when `stopId` is absent. */
export function useShuttleArrivals(campus: CampusId, stopId?: string): UseQueryResult<ShuttleCard> {
  const { transport } = useAdapters();
  return useQuery({
    queryKey: queryKeys.shuttleArrivals(campus, stopId),
    queryFn: () => fetchShuttleArrivals(transport, campus, stopId),
    ...usePollingOptions(),
  });
}
