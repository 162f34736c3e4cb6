import { LRUCache } from 'lru-cache';
import type { Clock } from '../lib/clock.ts';
import { getErrorMessage } from '../lib/errors.ts';
import type { Logger } from '../lib/logger.ts';
import { MINUTE_MS, SECOND_MS } from '../lib/singaporeTime.ts';
import { waitAtMost } from '../lib/timeout.ts';
import type { FeedEntry, FeedStore } from './feedStore.ts';
import { DEFAULT_TIMEOUT_MS, UpstreamError } from './upstream.ts';

const STORE_TIMEOUT_MS = SECOND_MS;
/** Allows two store queries and one upstream request: 5 s of the app's 8 s. */
const READ_TIMEOUT_MS = 2 * STORE_TIMEOUT_MS + DEFAULT_TIMEOUT_MS;

const FAILURE_BACKOFF_MS = 5 * SECOND_MS;
const QUOTA_BACKOFF_MS = MINUTE_MS;
/** Longer than `QUOTA_BACKOFF_MS`, so that bus arrivals are the first to use a restored quota. */
const SECONDARY_QUOTA_BACKOFF_MS = 2 * MINUTE_MS;

/** More than the number of bus stops and other feed keys together. */
const MAX_KEY_COUNT = 10_000;

export interface FeedRequest<Value> {
  /** Stored in the database, so it must not contain user text or a user's position. */
  key: string;
  /** A quota error pauses every feed of the same group. */
  quotaGroup: 'busArrival' | 'dataMall' | 'dataGovSg' | 'cameraImage';
  timeToLiveMs: number;
  /** A value older than this is unavailable instead of stale. The default is no limit. */
  maxAgeMs?: number;
  /** Keeps the value out of the store. Any other value must survive a JSON round trip. */
  isMemoryOnly?: boolean;
  fetchValue: () => Promise<Value>;
}

/** `sourceTime` is when the value was fetched, or the current time when there is no value. */
export type FeedResult<Value> =
  | { status: 'live' | 'stale'; value: Value; sourceTime: Date }
  | { status: 'unavailable'; value: undefined; sourceTime: Date };

/** Reads memory, then the store, then the upstream. It never rejects. */
export class FeedCache {
  private readonly entries = new LRUCache<string, FeedEntry>({ max: MAX_KEY_COUNT });
  /** The time before which a key or a quota group is not fetched again, in epoch milliseconds. */
  private readonly retryTimes = new LRUCache<string, number>({ max: MAX_KEY_COUNT });
  private readonly pendingRefreshes = new Map<string, Promise<void>>();

  constructor(
    private readonly store: FeedStore,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  async read<Value>(request: FeedRequest<Value>): Promise<FeedResult<Value>> {
    if (!this.isFresh(request) && !this.isBackingOff(request.key)) {
      await this.waitForRefresh(request);
    }
    const entry = this.entries.get(request.key);
    if (!entry || this.getAgeMs(entry) > (request.maxAgeMs ?? Infinity)) {
      return { status: 'unavailable', value: undefined, sourceTime: this.clock.now() };
    }
    const status = this.isFresh(request) ? 'live' : 'stale';
    return { status, value: entry.value as Value, sourceTime: entry.fetchedAt };
  }

  /** The refresh of a paged feed can outlast `READ_TIMEOUT_MS`. It then serves a later read. */
  private waitForRefresh(request: FeedRequest<unknown>): Promise<void> {
    const pendingRefresh = this.pendingRefreshes.get(request.key);
    if (pendingRefresh) return pendingRefresh;

    const refresh = waitAtMost(
      this.refreshEntry(request).finally(() => this.pendingRefreshes.delete(request.key)),
      READ_TIMEOUT_MS,
    );
    this.pendingRefreshes.set(request.key, refresh);
    return refresh;
  }

  private async refreshEntry(request: FeedRequest<unknown>): Promise<void> {
    if (!request.isMemoryOnly) await this.loadStoredEntry(request.key);
    if (this.isFresh(request)) return;

    const entry = await this.fetchEntry(request);
    if (!entry) {
      this.backOff(request.key, FAILURE_BACKOFF_MS);
      return;
    }
    this.entries.set(request.key, entry);
    if (request.isMemoryOnly) return;
    await this.tolerateStoreFailure(this.store.saveEntry(request.key, entry));
  }

  private async loadStoredEntry(key: string): Promise<void> {
    const stored = await this.tolerateStoreFailure(this.store.findEntry(key));
    // An entry from the future, beyond clock skew between instances, was written by a wrong clock.
    if (!stored || this.getAgeMs(stored) < -MINUTE_MS) return;
    const current = this.entries.get(key);
    if (!current || stored.fetchedAt > current.fetchedAt) this.entries.set(key, stored);
  }

  private async fetchEntry(request: FeedRequest<unknown>): Promise<FeedEntry | undefined> {
    const { quotaGroup, fetchValue } = request;
    if (this.isBackingOff(quotaGroup)) return undefined;
    try {
      const value = await fetchValue();
      return { value, fetchedAt: this.clock.now() };
    } catch (error) {
      if (error instanceof UpstreamError && error.kind === 'quota') {
        this.pauseQuotaGroup(quotaGroup);
      }
      this.logger.warn({ quotaGroup, reason: getErrorMessage(error) }, 'Feed request failed');
      return undefined;
    }
  }

  private pauseQuotaGroup(quotaGroup: FeedRequest<unknown>['quotaGroup']): void {
    this.backOff(quotaGroup, QUOTA_BACKOFF_MS);
    if (quotaGroup === 'busArrival') this.backOff('dataMall', SECONDARY_QUOTA_BACKOFF_MS);
  }

  private async tolerateStoreFailure<Result>(query: Promise<Result>): Promise<Result | undefined> {
    try {
      return await waitAtMost(query, STORE_TIMEOUT_MS);
    } catch (error) {
      this.logger.warn({ reason: getErrorMessage(error) }, 'Feed store query failed');
      return undefined;
    }
  }

  private isFresh({ key, timeToLiveMs }: FeedRequest<unknown>): boolean {
    const entry = this.entries.get(key);
    return entry !== undefined && this.getAgeMs(entry) < timeToLiveMs;
  }

  private getAgeMs({ fetchedAt }: FeedEntry): number {
    return this.clock.now().getTime() - fetchedAt.getTime();
  }

  private isBackingOff(keyOrGroup: string): boolean {
    return this.clock.now().getTime() < (this.retryTimes.get(keyOrGroup) ?? 0);
  }

  private backOff(keyOrGroup: string, durationMs: number): void {
    this.retryTimes.set(keyOrGroup, this.clock.now().getTime() + durationMs);
  }
}
