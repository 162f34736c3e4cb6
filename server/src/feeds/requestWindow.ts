import type { Clock } from '../lib/clock.ts';

/** A sliding-window limit on this instance's requests to one upstream. */
export class RequestWindow {
  private requestTimesMs: number[] = [];

  constructor(
    private readonly maxRequestCount: number,
    private readonly durationMs: number,
    private readonly clock: Clock,
  ) {}

  /** Counts one request and returns true, or returns false when the window is full. */
  tryAcquire(): boolean {
    const nowMs = this.clock.now().getTime();
    this.requestTimesMs = this.requestTimesMs.filter(
      // The absolute value keeps a clock that was set back from blocking every request.
      (timeMs) => Math.abs(nowMs - timeMs) < this.durationMs,
    );
    if (this.requestTimesMs.length >= this.maxRequestCount) return false;
    this.requestTimesMs.push(nowMs);
    return true;
  }
}
