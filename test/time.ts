/** Every test starts at this time, on fake timers: Friday 08:10 in Singapore. */
export const TEST_NOW_MS = Date.parse('2027-01-08T08:10:00+08:00');

/** Returns the ISO time that is `offsetMinutes` after the current fake time. */
export function getIsoTime(offsetMinutes = 0): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}
