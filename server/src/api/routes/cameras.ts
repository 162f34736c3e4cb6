import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Services } from '../../domain/services.ts';
import { cameraParametersSchema } from '../../schemas/checkpoint.ts';
import { describeBinaryResponses } from '../openApiResponses.ts';

const MEDIA_TYPE = 'image/jpeg';

export const cameraPaths: ZodOpenApiPathsObject = {
  '/cameras/{cameraId}': {
    get: {
      requestParams: { path: cameraParametersSchema },
      responses: describeBinaryResponses('The latest image of a checkpoint camera', MEDIA_TYPE),
    },
  },
};

export function createCameraRouter({ checkpoints }: Services): Router {
  return Router().get('/cameras/:cameraId', async (request, response) => {
    const { cameraId } = cameraParametersSchema.parse(request.params);
    const image = await checkpoints.getCameraImage(cameraId);
    response.type(MEDIA_TYPE).set('Cache-Control', 'public, max-age=60').send(image);
  });
}
