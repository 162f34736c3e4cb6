import { z } from 'zod';
import type { Clock } from '../../lib/clock.ts';
import { SECOND_MS } from '../../lib/singaporeTime.ts';
import { RequestWindow } from '../requestWindow.ts';
import { fetchText, parseBody, parseJsonResponse, UpstreamError } from '../upstream.ts';

const TOO_MANY_REQUESTS_CODE = 24;

// The real-time endpoints share a limit of 6 calls in 10 s without a key. An expired key silently
// gets the same limit, and five feeds need no more, so a key does not raise ours.
const MAX_REAL_TIME_REQUEST_COUNT = 5;
const RATE_LIMIT_WINDOW_MS = 10 * SECOND_MS;

const envelopeSchema = z.object({ code: z.number(), data: z.unknown() });

/** The transport for data.gov.sg: the optional key, the rate limit and the envelope. */
export class DataGovSgClient {
  private readonly realTimeWindow: RequestWindow;

  constructor(
    private readonly baseUrl: string,
    private readonly apiKey: string | undefined,
    clock: Clock,
    private readonly timeoutMs?: number,
  ) {
    this.realTimeWindow = new RequestWindow(
      MAX_REAL_TIME_REQUEST_COUNT,
      RATE_LIMIT_WINDOW_MS,
      clock,
    );
  }

  /** Returns the latest reading of the real-time feed `feedName`. */
  async fetchRealTimeData(feedName: string): Promise<unknown> {
    if (!this.realTimeWindow.tryAcquire()) {
      throw new UpstreamError('unavailable', `${feedName} would exceed the data.gov.sg rate limit`);
    }
    return this.fetchData(`v2/real-time/api/${feedName}`);
  }

  /** Returns the `data` member of the response envelope. */
  async fetchData(path: string): Promise<unknown> {
    const url = new URL(`${this.baseUrl}/${path}`);
    const headers = this.apiKey ? { 'x-api-key': this.apiKey } : undefined;
    const response = await fetchText(url, { headers, timeoutMs: this.timeoutMs });
    // The rate-limit code also arrives under status 200.
    const { code, data } =
      response.status === 429
        ? { code: TOO_MANY_REQUESTS_CODE, data: null }
        : parseBody(path, envelopeSchema, parseJsonResponse(url, response));
    if (code === TOO_MANY_REQUESTS_CODE) {
      throw new UpstreamError('quota', `${path} exceeded the data.gov.sg rate limit`);
    }
    if (code !== 0) throw new UpstreamError('unavailable', `${path} returned error code ${code}`);
    return data;
  }
}
