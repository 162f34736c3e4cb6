import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Services } from '../../domain/services.ts';
import {
  campusResponseSchema,
  shuttleArrivalsQuerySchema,
  shuttleCardSchema,
} from '../../schemas/campus.ts';
import { describeJsonResponses } from '../openApiResponses.ts';

export const campusPaths: ZodOpenApiPathsObject = {
  '/campus': {
    get: { responses: describeJsonResponses('Both shuttle networks', campusResponseSchema) },
  },
  '/campus/arrivals': {
    get: {
      requestParams: { query: shuttleArrivalsQuerySchema },
      responses: describeJsonResponses('The shuttles at a stop or on a campus', shuttleCardSchema),
    },
  },
};

export function createCampusRouter(services: Services): Router {
  const router = Router();

  router.get('/campus', (_request, response) => {
    response.json(services.campus.getNetworks());
  });

  router.get('/campus/arrivals', async (request, response) => {
    const { campus, stop } = shuttleArrivalsQuerySchema.parse(request.query);
    response.json(await services.campus.getArrivals(campus, stop));
  });

  return router;
}
