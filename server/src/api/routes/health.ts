import type { RequestHandler } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Clock } from '../../lib/clock.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import {
  healthResponseSchema,
  type DataNotice,
  type HealthResponse,
} from '../../schemas/health.ts';
import { describeJsonResponses } from '../openApiResponses.ts';

export const healthPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: { responses: describeJsonResponses('The server can answer', healthResponseSchema) },
  },
};

/** Answers come from memory, so the server stays healthy while the database is down. */
export function createHealthHandler(clock: Clock, notices: DataNotice[]): RequestHandler {
  return (_request, response) => {
    const health: HealthResponse = { status: 'ok', time: formatIsoTime(clock.now()), notices };
    response.json(health);
  };
}
