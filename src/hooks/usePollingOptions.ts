import { useIsFocused } from '@react-navigation/native';

import { useIsOnline } from './useIsOnline';

export const LIVE_REFRESH_INTERVAL_MS = 20_000;

interface PollingOptions {
  subscribed: boolean;
  refetchInterval: number | false;
}

/** Returns `useQuery` options that poll only while the screen is focused and the phone is online. */
export function usePollingOptions(
  intervalMs: number | false = LIVE_REFRESH_INTERVAL_MS,
): PollingOptions {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return { subscribed: isFocused, refetchInterval: isOnline && intervalMs };
}
