import { z } from 'zod';
import { fetchText, parseBody, parseJsonResponse, UpstreamError } from '../upstream.ts';

const TOO_MANY_REQUESTS_CODE = 24;

const envelopeSchema = z.object({ code: z.number(), data: z.unknown() });

/** The transport for data.gov.sg: the optional key, the envelope and error classification. */
export class DataGovSgClient {
  constructor(
    private readonly baseUrl: string,
    private readonly apiKey?: string,
  ) {}

  /** Returns the `data` member of the response envelope. */
  async fetchData(path: string, signal: AbortSignal): Promise<unknown> {
    const url = new URL(`${this.baseUrl}/${path}`);
    const response = await fetchText(url, this.apiKey ? { 'x-api-key': this.apiKey } : {}, signal);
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
