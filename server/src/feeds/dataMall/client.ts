import { z } from 'zod';
import type { Clock } from '../../lib/clock.ts';
import { HOUR_MS } from '../../lib/singaporeTime.ts';
import { RequestWindow } from '../requestWindow.ts';
import { fetchText, parseBody, parseJsonResponse, UpstreamError } from '../upstream.ts';

/** BusRoutes, the largest data set in use, has about 27,000 rows. */
const MAX_ROW_COUNT = 200_000;

// A key is reported to get about 4,000 calls an hour. The other feeds share this many, which
// leaves the rest to `PRIORITY_PATHS`.
const MAX_SECONDARY_REQUESTS_PER_HOUR = 1500;
const PRIORITY_PATHS = ['v3/BusArrival', 'TrainServiceAlerts'];

const pageSchema = z.object({ value: z.array(z.unknown()) });

type QueryParameters = Record<string, string>;

/** The transport for LTA DataMall: authentication, quota, paging and error classification. */
export class DataMallClient {
  private readonly secondaryWindow: RequestWindow;

  constructor(
    private readonly baseUrl: string,
    private readonly accountKey: string,
    clock: Clock,
    private readonly timeoutMs?: number,
  ) {
    this.secondaryWindow = new RequestWindow(MAX_SECONDARY_REQUESTS_PER_HOUR, HOUR_MS, clock);
  }

  async fetchBody(path: string, query: QueryParameters = {}): Promise<unknown> {
    if (!PRIORITY_PATHS.includes(path) && !this.secondaryWindow.tryAcquire()) {
      throw new UpstreamError('unavailable', `${path} would use the reserved DataMall quota`);
    }
    const url = new URL(`${this.baseUrl}/${path}`);
    // URLSearchParams would escape the "$" of "$skip".
    url.search = Object.entries(query)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    const headers = { AccountKey: this.accountKey };
    const response = await fetchText(url, { headers, timeoutMs: this.timeoutMs });
    // DataMall reports an exhausted quota as status 500 with a rate-limit error code.
    if (response.status === 429 || (response.status === 500 && /ratelimit/.test(response.body))) {
      throw new UpstreamError('quota', `${path} exceeded the DataMall quota`);
    }
    if (response.status === 401) {
      throw new UpstreamError('unavailable', 'DataMall rejected LTA_ACCOUNT_KEY');
    }
    return parseJsonResponse(url, response);
  }

  async fetchRows(path: string, query?: QueryParameters): Promise<unknown[]> {
    return parseBody(path, pageSchema, await this.fetchBody(path, query)).value;
  }

  /** Reads until an empty page, because the page size is not fixed and there is no total. */
  async fetchAllPages(path: string): Promise<unknown[]> {
    const rows: unknown[] = [];
    while (rows.length < MAX_ROW_COUNT) {
      const page = await this.fetchRows(path, { $skip: String(rows.length) });
      if (page.length === 0) return rows;
      rows.push(...page);
    }
    throw new UpstreamError('malformed', `${path} returned more than ${MAX_ROW_COUNT} rows`);
  }
}
