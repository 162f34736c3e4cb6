import { createDocument } from 'zod-openapi';
import { mapEventSchema, mapSceneSchema } from '../schemas/mapProtocol.ts';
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
    // The messages between the app and the map page.
    components: { schemas: { MapScene: mapSceneSchema, MapEvent: mapEventSchema } },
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
