// STARTER: replace this file.
import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Services } from '../../domain/services.ts';
import { mapBusesQuerySchema, mapBusesResponseSchema } from '../../schemas/map.ts';
import { describeJsonResponses } from '../openApiResponses.ts';

export const mapPaths: ZodOpenApiPathsObject = {
  '/map/buses': {
    get: {
      requestParams: { query: mapBusesQuerySchema },
      responses: describeJsonResponses('The buses approaching a stop', mapBusesResponseSchema),
    },
  },
};

export function createMapRouter(_services: Services): Router {
  return Router();
}
