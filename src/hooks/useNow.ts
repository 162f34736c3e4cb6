import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './useAdapters';

/** Returns the time in epoch milliseconds, updated every `intervalMs` while the screen is focused. */
export function useNow(intervalMs = 5000): number {
  const { clock } = useAdapters();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      const updateNow = (): void => setNowMs(clock.now());
      updateNow();
      const timer = setInterval(updateNow, intervalMs);
      const subscription = AppState.addEventListener('change', updateNow);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [clock, intervalMs]),
  );

  return nowMs;
}
