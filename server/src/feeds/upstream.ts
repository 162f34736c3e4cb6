import type { z } from 'zod';
import { SECOND_MS } from '../lib/singaporeTime.ts';

export const DEFAULT_TIMEOUT_MS = 3 * SECOND_MS;

/** The largest recorded JSON response is under 1 MB. */
const DEFAULT_MAX_BYTE_COUNT = 20_000_000;

/** A failed upstream call. Its message never quotes the response, which can hold the account key. */
export class UpstreamError extends Error {
  constructor(
    readonly kind: 'quota' | 'notFound' | 'unavailable' | 'malformed',
    message: string,
  ) {
    super(message);
  }
}

interface UpstreamResponse {
  status: number;
  body: string;
}

interface RequestOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  maxByteCount?: number;
}

export async function fetchBytes(
  url: URL,
  {
    headers,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    maxByteCount = DEFAULT_MAX_BYTE_COUNT,
  }: RequestOptions,
): Promise<{ status: number; bytes: Buffer }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // Following a redirect would send the key in `headers` to another host.
    const response = await fetch(url, { headers, signal, redirect: 'error' });
    const body: AsyncIterable<Uint8Array> | null = response.body;
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of body ?? []) {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) {
        throw new UpstreamError('malformed', `${url.pathname} exceeded ${maxByteCount} bytes`);
      }
      chunks.push(chunk);
    }
    return { status: response.status, bytes: Buffer.concat(chunks) };
  } catch (error) {
    if (error instanceof UpstreamError) throw error;
    const reason = signal.aborted ? 'timed out' : 'is unreachable';
    throw new UpstreamError('unavailable', `${url.pathname} ${reason}`);
  }
}

export async function fetchText(url: URL, options: RequestOptions): Promise<UpstreamResponse> {
  const { status, bytes } = await fetchBytes(url, options);
  return { status, body: new TextDecoder().decode(bytes) };
}

/** Returns the parsed body of a 2xx response, or `undefined` when the body is empty. */
export function parseJsonResponse(url: URL, { status, body }: UpstreamResponse): unknown {
  if (status >= 300) {
    const kind = status === 404 ? 'notFound' : 'unavailable';
    throw new UpstreamError(kind, `${url.pathname} returned status ${status}`);
  }
  if (body.trim() === '') return undefined;
  try {
    return JSON.parse(body);
  } catch {
    throw new UpstreamError('malformed', `${url.pathname} returned a body that is not JSON`);
  }
}

export function parseBody<Body>(path: string, schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new UpstreamError('malformed', `${path} returned a body that does not match its schema`);
  }
  return result.data;
}

/** Drops malformed rows. When no row is valid the format has changed, which is a failure. */
export function parseRows<Row>(path: string, schema: z.ZodType<Row>, rows: unknown[]): Row[] {
  const validRows = rows.flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  if (validRows.length === 0 && rows.length > 0) {
    throw new UpstreamError('malformed', `${path} returned ${rows.length} rows, all malformed`);
  }
  return validRows;
}
