// STARTER: replace this file.
import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Services } from '../../domain/services.ts';

import { describeJsonResponses } from '../openApiResponses.ts';

export const cameraPaths: ZodOpenApiPathsObject = {};

export function createCameraRouter(_services: Services): Router {
  return Router();
}
