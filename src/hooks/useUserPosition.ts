import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '../lib/apiSchema.generated';
import {
  locateUser,
  type LocateOptions,
  type PositionResult,
} from '../services/location/locateUser';
import type { LocationPermission } from '../services/location/locator';
import { useSettingsStore } from '../stores/settingsStore';
import { queryKeys } from './queryKeys';
import { useAdapters } from './useAdapters';
import { LIVE_REFRESH_INTERVAL_MS } from './usePollingOptions';

/**
 * Returns the user's position, refreshed while the screen is focused. It never prompts: the result
 * is undefined unless location is on and already permitted.
 */
export function useUserPosition(): Coordinates | undefined {
  const { locator } = useAdapters();
  const isLocationOn = useSettingsStore(({ locationOn }) => locationOn);
  const { data } = useQuery({
    queryKey: queryKeys.userPosition(),
    async queryFn() {
      const result = await locateUser(locator, { prompt: 'never' });
      // A failed query keeps its data, so one missed fix does not remove the previous position.
      if (result.status === 'unavailable') throw new Error('No position fix');
      return result;
    },
    enabled: isLocationOn,
    subscribed: useIsFocused(),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  });

  return isLocationOn ? data?.position : undefined;
}

/** Returns a function that locates the user once. By default it prompts for the permission. */
export function useRequestPosition(): (options?: LocateOptions) => Promise<PositionResult> {
  const { locator } = useAdapters();
  const queryClient = useQueryClient();

  return async (options = { prompt: 'always' }) => {
    if (!useSettingsStore.getState().locationOn) return { status: 'off' };
    const result = await locateUser(locator, options);
    if (result.position) queryClient.setQueryData(queryKeys.userPosition(), result);
    return result;
  };
}

/** Returns the system permission, read again on focus and on return from the system settings. */
export function useLocationPermission(): LocationPermission | undefined {
  const { locator } = useAdapters();

  return useQuery({
    queryKey: queryKeys.locationPermission(),
    queryFn: () => locator.getPermission(),
    subscribed: useIsFocused(),
  }).data;
}
