// STARTER: replace this file.
import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Services } from '../../domain/services.ts';
import { geocodeQuerySchema, geocodeResponseSchema } from '../../schemas/places.ts';
import { describeJsonResponses } from '../openApiResponses.ts';

export const geocodePaths: ZodOpenApiPathsObject = {
  '/geocode': {
    get: {
      requestParams: { query: geocodeQuerySchema },
      responses: describeJsonResponses('Matching places and addresses', geocodeResponseSchema),
    },
  },
};

export function createGeocodeRouter(_services: Services): Router {
  return Router();
}
