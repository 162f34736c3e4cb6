import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createMemoryFeedStore,
  createTestClock,
  FRIDAY_NOON,
  silentLogger,
} from '../../../test/testDoubles.ts';
import { FeedCache } from '../feedCache.ts';
import { UpstreamError } from '../upstream.ts';

const TIME_TO_LIVE_MS = 15_000;

function setUpCache(store = createMemoryFeedStore()) {
  const clock = createTestClock();
  const cache = new FeedCache(store, clock, silentLogger);
  const fetchValue = vi.fn().mockResolvedValue('first');
  const readFeed = (overrides = {}) =>
    cache.read({
      key: 'feed',
      quotaGroup: 'dataMall',
      timeToLiveMs: TIME_TO_LIVE_MS,
      fetchValue,
      ...overrides,
    });
  return { clock, fetchValue, readFeed };
}

describe('FeedCache', () => {
  it('reuses a value within its time to live', async () => {
    const { clock, fetchValue, readFeed } = setUpCache();
    await readFeed();
    clock.advance(TIME_TO_LIVE_MS - 1);
    await readFeed();

    expect(fetchValue).toHaveBeenCalledOnce();
  });

  it('fetches again after the time to live', async () => {
    const { clock, fetchValue, readFeed } = setUpCache();
    await readFeed();
    clock.advance(TIME_TO_LIVE_MS);
    fetchValue.mockResolvedValue('second');

    expect(await readFeed()).toEqual({ status: 'live', value: 'second', sourceTime: clock.now() });
  });

  it('returns the last good value with its source time when the upstream fails', async () => {
    const { clock, fetchValue, readFeed } = setUpCache();
    await readFeed();
    clock.advance(TIME_TO_LIVE_MS);
    fetchValue.mockRejectedValue(new UpstreamError('unavailable', 'status 503'));

    expect(await readFeed()).toEqual({
      status: 'stale',
      value: 'first',
      sourceTime: new Date(FRIDAY_NOON),
    });
  });

  it('keeps the result of a fetch that outlasts its read', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { fetchValue, readFeed } = setUpCache();
    fetchValue.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 9000, 'late')));
    const firstRead = readFeed();
    await vi.advanceTimersByTimeAsync(9000);

    expect((await firstRead).status).toBe('unavailable');
    expect((await readFeed()).value).toBe('late');
  });

  it('does not retry a failed key immediately', async () => {
    const { fetchValue, readFeed } = setUpCache();
    fetchValue.mockRejectedValue(new UpstreamError('unavailable', 'status 503'));
    await readFeed();
    await readFeed();

    expect(fetchValue).toHaveBeenCalledOnce();
  });

  it('pauses every key of a quota group after a quota error', async () => {
    const { fetchValue, readFeed } = setUpCache();
    fetchValue.mockRejectedValueOnce(new UpstreamError('quota', 'quota exceeded'));
    await readFeed();

    expect((await readFeed({ key: 'other' })).status).toBe('unavailable');
  });

  it("keeps fetching bus arrivals after another feed's quota error", async () => {
    const { fetchValue, readFeed } = setUpCache();
    fetchValue.mockRejectedValueOnce(new UpstreamError('quota', 'quota exceeded'));
    await readFeed();

    expect((await readFeed({ key: 'other', quotaGroup: 'busArrival' })).status).toBe('live');
  });

  it('resumes bus arrivals before the other DataMall feeds after their quota error', async () => {
    const { clock, fetchValue, readFeed } = setUpCache();
    const busRequest = { key: 'bus', quotaGroup: 'busArrival' };
    fetchValue.mockRejectedValueOnce(new UpstreamError('quota', 'quota exceeded'));
    await readFeed(busRequest);
    clock.advance(60_000);

    expect((await readFeed()).status).toBe('unavailable');
    expect((await readFeed(busRequest)).status).toBe('live');
  });

  it('reports a value older than maxAgeMs as unavailable', async () => {
    const { clock, fetchValue, readFeed } = setUpCache();
    await readFeed();
    clock.advance(60_001);
    fetchValue.mockRejectedValue(new UpstreamError('unavailable', 'status 503'));

    expect((await readFeed({ maxAgeMs: 60_000 })).status).toBe('unavailable');
  });

  it('uses the value that another instance stored', async () => {
    const store = createMemoryFeedStore();
    await setUpCache(store).readFeed();
    const { fetchValue, readFeed } = setUpCache(store);
    await readFeed();

    expect(fetchValue).not.toHaveBeenCalled();
  });

  it('answers from the upstream while the store is failing', async () => {
    const reject = () => Promise.reject(new Error('connection refused'));
    const { readFeed } = setUpCache({ findEntry: reject, saveEntry: reject });

    expect((await readFeed()).value).toBe('first');
  });
});
