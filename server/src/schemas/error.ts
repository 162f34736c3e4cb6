import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(['invalidRequest', 'notFound', 'rateLimited', 'unavailable', 'internal']),
      message: z.string(),
    }),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
