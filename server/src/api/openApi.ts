import { createDocument } from 'zod-openapi';
import { askPaths } from './routes/ask.ts';
import { busPaths } from './routes/bus.ts';
import { cameraPaths } from './routes/cameras.ts';
import { campusPaths } from './routes/campus.ts';
import { geocodePaths } from './routes/geocode.ts';
import { healthPaths } from './routes/health.ts';
import { mapPaths } from './routes/map.ts';

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Sampai API', version: '1.0.0' },
    paths: {
      ...askPaths,
      ...busPaths,
      ...geocodePaths,
      ...mapPaths,
      ...campusPaths,
      ...cameraPaths,
      ...healthPaths,
    },
  });
}
