import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { ErrorResponse } from '../../schemas/error.ts';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/;

/** Gives the library's default key, without its slow IPv6 parse of each IPv4 client's address. */
function getClientKey({ ip = '' }: Request): string {
  return ipKeyGenerator(ip.replace(IPV4_MAPPED_PREFIX, ''));
}

export function createRateLimiter(limitPerMinute: number): RequestHandler {
  const message: ErrorResponse = {
    error: { code: 'rateLimited', message: `More than ${limitPerMinute} requests in one minute` },
  };
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: limitPerMinute,
    keyGenerator: getClientKey,
    message,
  });
}
