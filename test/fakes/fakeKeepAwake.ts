import { useEffect, useId } from 'react';

/** The ids of the mounted components that hold a wake lock. */
export const wakeLocks = new Set<string>();

/** Replaces the hook of expo-keep-awake. */
export function useKeepAwake(): void {
  const id = useId();
  useEffect(() => {
    wakeLocks.add(id);
    return () => void wakeLocks.delete(id);
  }, [id]);
}
