import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** The production headers, relaxed for plain HTTP and for the browser preview's other origin. */
export function createPreviewHeaderMiddleware(): RequestHandler[] {
  return [
    cors(),
    helmet({
      contentSecurityPolicy: {
        directives: { upgradeInsecureRequests: null, frameAncestors: null },
      },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      xFrameOptions: false,
    }),
  ];
}
