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

export function createGeocodeRouter({ geocoder }: Services): Router {
  const router = Router();

  router.get('/geocode', (request, response) => {
    const { q } = geocodeQuerySchema.parse(request.query);
    response.json({ results: geocoder.search(q) });
  });

  return router;
}
