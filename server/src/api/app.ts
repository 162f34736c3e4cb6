import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import type { Services } from '../domain/services.ts';
import type { Clock } from '../lib/clock.ts';
import type { ServerConfig } from '../lib/config.ts';
import type { Logger } from '../lib/logger.ts';
import type { DataNotice } from '../schemas/health.ts';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.ts';
import { createRateLimiter } from './middleware/rateLimiter.ts';
import { createRequestLogger } from './middleware/requestLogger.ts';
import { createAskRouter } from './routes/ask.ts';
import { createBusRouter } from './routes/bus.ts';
import { createCameraRouter } from './routes/cameras.ts';
import { createCampusRouter } from './routes/campus.ts';
import { createGeocodeRouter } from './routes/geocode.ts';
import { createHealthHandler } from './routes/health.ts';
import { createMapRouter } from './routes/map.ts';

const MAX_BODY_SIZE = '16kb';
/** Compressing a smaller reply costs more CPU time than answering it, and saves no round trip. */
const MIN_COMPRESSED_SIZE = '4kb';

export interface AppOptions {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  /** Sets the security headers of every response. */
  headerMiddleware: RequestHandler[];
  notices: DataNotice[];
}

export function createApp(services: Services, options: AppOptions): Express {
  const { config, clock, logger, headerMiddleware, notices } = options;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Answers change with the clock, so hashing them for an ETag would save no transfer.
  app.set('etag', false);

  for (const middleware of headerMiddleware) app.use(middleware);
  app.get('/health', createHealthHandler(clock, notices));
  app.use(createRequestLogger(logger));
  app.use(createRateLimiter(config.RATE_LIMIT_PER_MINUTE));
  app.use(compression({ threshold: MIN_COMPRESSED_SIZE }));
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  app.use(createAskRouter(services));
  app.use(createBusRouter(services));
  app.use(createGeocodeRouter(services));
  app.use(createMapRouter(services));
  app.use(createCampusRouter(services));
  app.use(createCameraRouter(services));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
