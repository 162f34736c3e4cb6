import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

export const faultSchema = z.enum(['none', 'down', 'hang', 'quota', 'html', 'empty', 'garbage']);
export type Fault = z.infer<typeof faultSchema>;

function sendQuotaError(request: Request, response: Response): void {
  if (!request.path.startsWith('/datamall')) {
    response.status(429).json({ code: 24, name: 'TOO_MANY_REQUESTS', data: null });
    return;
  }
  // Like DataMall, quote the account key.
  const faultstring = `Quota limit exceeded. Identifier : ${request.get('AccountKey') ?? ''}`;
  const detail = { errorcode: 'policies.ratelimit.QuotaViolation' };
  response.status(500).json({ fault: { faultstring, detail } });
}

export function applyFault(
  fault: Fault,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  switch (fault) {
    case 'none':
      next();
      break;
    case 'down':
      request.socket.destroy();
      break;
    case 'hang':
      break;
    case 'quota':
      sendQuotaError(request, response);
      break;
    case 'html':
      response.status(503).send('<html><body>Service Unavailable</body></html>');
      break;
    case 'empty':
      response.end();
      break;
    case 'garbage':
      response.type('json').send('{"value": [{"Serv');
      break;
  }
}
