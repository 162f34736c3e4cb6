import { createLogger } from '../src/lib/logger.ts';

export const FRIDAY_NOON = '2027-01-08T12:00:00+08:00';

export const silentLogger = createLogger('silent');

/** Returns a clock that moves only when the test moves it. */
export function createTestClock(isoTime = FRIDAY_NOON) {
  let timeMs = Date.parse(isoTime);
  return {
    now: () => new Date(timeMs),
    setTime(newIsoTime: string) {
      timeMs = Date.parse(newIsoTime);
    },
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

export function createMemoryFeedStore() {
  const entries = new Map();
  return {
    findEntry: async (key) => entries.get(key),
    saveEntry: async (key, entry) => void entries.set(key, entry),
  };
}
