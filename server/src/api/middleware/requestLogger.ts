import type { RequestHandler } from 'express';
import type { Logger } from '../../lib/logger.ts';

/** Logs the route pattern, never the URL: a query string or a tile path gives a user's position. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'Request completed',
      );
    });
    next();
  };
}
