// STARTER: replace this file.
import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Services } from '../../domain/services.ts';
import { campusResponseSchema } from '../../schemas/campus.ts';
import { describeJsonResponses } from '../openApiResponses.ts';

export const campusPaths: ZodOpenApiPathsObject = {
  '/campus': {
    get: { responses: describeJsonResponses('Both shuttle networks', campusResponseSchema) },
  },
};

export function createCampusRouter(_services: Services): Router {
  return Router();
}
