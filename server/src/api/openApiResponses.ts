import type { z } from 'zod';
import type { ZodOpenApiResponsesObject } from 'zod-openapi';
import { errorResponseSchema } from '../schemas/error.ts';

const errorResponse = {
  description: 'An error',
  content: { 'application/json': { schema: errorResponseSchema } },
};

export function describeJsonResponses(
  description: string,
  schema: z.ZodType,
): ZodOpenApiResponsesObject {
  return {
    200: { description, content: { 'application/json': { schema } } },
    default: errorResponse,
  };
}

export function describeBinaryResponses(
  description: string,
  mediaType: string,
): ZodOpenApiResponsesObject {
  return { 200: { description, content: { [mediaType]: {} } }, default: errorResponse };
}
