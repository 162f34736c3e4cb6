import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { ErrorResponse } from '../../schemas/error.ts';

export function createRateLimiter(limitPerMinute: number): RequestHandler {
  const message: ErrorResponse = {
    error: { code: 'rateLimited', message: `More than ${limitPerMinute} requests in one minute` },
  };
  return rateLimit({ windowMs: MINUTE_MS, limit: limitPerMinute, message });
}
