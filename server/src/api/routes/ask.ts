import { Router } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { answerQuestion } from '../../answers/answerQuestion.ts';
import type { Services } from '../../domain/services.ts';
import { askRequestSchema, askResponseSchema } from '../../schemas/ask.ts';
import { describeJsonResponses } from '../openApiResponses.ts';

export const askPaths: ZodOpenApiPathsObject = {
  '/ask': {
    post: {
      requestBody: {
        required: true,
        content: { 'application/json': { schema: askRequestSchema } },
      },
      responses: describeJsonResponses('The answer to a question', askResponseSchema),
    },
  },
};

export function createAskRouter(services: Services): Router {
  return Router().post('/ask', async (request, response) => {
    response.json(await answerQuestion(askRequestSchema.parse(request.body), services));
  });
}
