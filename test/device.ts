import {
  addEventListener as addNetInfoListener,
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const ONLINE_STATE: NetInfoState = {
  type: NetInfoStateType.other,
  isConnected: true,
  isInternetReachable: true,
  details: { isConnectionExpensive: false },
};
const OFFLINE_STATE: NetInfoState = {
  type: NetInfoStateType.none,
  isConnected: false,
  isInternetReachable: false,
  details: null,
};

const netInfoListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Connects the NetInfo and AppState mocks to `setOnline` and `setAppState`. */
export function setUpDevice(isOnline: boolean): void {
  jest.mocked(addNetInfoListener).mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener(isOnline ? ONLINE_STATE : OFFLINE_STATE);
    return () => void netInfoListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
}

/** Advances the fake timers and the clock, and renders the resulting updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline: boolean): Promise<void> {
  const state = isOnline ? ONLINE_STATE : OFFLINE_STATE;
  await act(async () => netInfoListeners.forEach((listener) => listener(state)));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}
