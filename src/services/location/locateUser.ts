import type { Coordinates } from '../../lib/apiSchema.generated';
import type { Locator } from './locator';

export interface LocateOptions {
  /** When to show the system's permission prompt. */
  prompt: 'never' | 'ifUndetermined' | 'always';
  /** Limits the wait for a position fix. The time spent on the prompt does not count. */
  timeoutMs?: number;
}

export type PositionResult =
  | { status: 'found'; position: Coordinates }
  | { status: 'off' | 'denied' | 'unavailable'; position?: undefined };

const DEFAULT_TIMEOUT_MS = 5000;

async function obtainPermission(
  locator: Locator,
  prompt: LocateOptions['prompt'],
): Promise<boolean> {
  const permission = await locator.getPermission();
  if (permission === 'granted') return true;
  if (prompt === 'never' || (prompt === 'ifUndetermined' && permission === 'denied')) return false;
  return (await locator.requestPermission()) === 'granted';
}

function getPositionWithin(locator: Locator, timeoutMs: number): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position fix within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void locator
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Never rejects: a failed or late position fix is `unavailable`. */
export async function locateUser(
  locator: Locator,
  { prompt, timeoutMs = DEFAULT_TIMEOUT_MS }: LocateOptions,
): Promise<PositionResult> {
  try {
    if (!(await obtainPermission(locator, prompt))) return { status: 'denied' };
    return { status: 'found', position: await getPositionWithin(locator, timeoutMs) };
  } catch {
    return { status: 'unavailable' };
  }
}
