import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Requests are neither retried nor paused, so every failure is visible within the 8 s timeout. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'offlineFirst' },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Suspends polling while the app is in the background. Returns the unsubscribe function. */
export function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  return () => subscription.remove();
}

/** Reports connectivity to queries and `useIsOnline`. Returns the unsubscribe function. */
export function subscribeToConnectivity(): () => void {
  // The default reachability probe contacts a third-party host.
  configureNetInfo({ reachabilityShouldRun: () => false });
  return addNetInfoListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
}
