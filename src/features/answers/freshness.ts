/** Longer than a refresh interval plus the server's cache lifetime and a request timeout. */
const FRESH_DURATION_MS = 90_000;

export function isStale(sourceTime: string, nowMs: number): boolean {
  return nowMs - Date.parse(sourceTime) > FRESH_DURATION_MS;
}
