import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { z, ZodError } from 'zod';
import { formatZodError, NotFoundError, UnavailableError } from '../../lib/errors.ts';
import type { Logger } from '../../lib/logger.ts';
import type { ErrorResponse } from '../../schemas/error.ts';

type HttpError = ErrorResponse['error'] & { status: number };

/** An error of Express or its body parser. Its own message can quote the request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
});

function toHttpError(error: unknown): HttpError {
  if (error instanceof ZodError) {
    return { status: 400, code: 'invalidRequest', message: formatZodError(error) };
  }
  if (error instanceof NotFoundError) {
    return { status: 404, code: 'notFound', message: error.message };
  }
  if (error instanceof UnavailableError) {
    return { status: 503, code: 'unavailable', message: error.message };
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) {
    const { status, type } = clientError.data;
    const reason = type === 'entity.parse.failed' ? 'Body is not valid JSON' : STATUS_CODES[status];
    return { status, code: 'invalidRequest', message: reason ?? 'Invalid request' };
  }
  return { status: 500, code: 'internal', message: 'Internal server error' };
}

export function rejectUnknownRoute(): never {
  throw new NotFoundError('No endpoint has this method and path');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message } = toHttpError(error);
    if (code === 'internal') logger.error({ error }, 'Request failed');
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
