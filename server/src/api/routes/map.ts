import { gunzipSync } from 'node:zlib';
import express, { Router, type Request, type Response } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { StoredTile } from '../../domain/map/tileRepository.ts';
import type { Services } from '../../domain/services.ts';
import { MAP_PAGE_DIRECTORY } from '../../lib/mapPageDirectory.ts';
import {
  basemapResponseSchema,
  mapBusesQuerySchema,
  mapBusesResponseSchema,
  tileAddressSchema,
} from '../../schemas/map.ts';
import { describeBinaryResponses, describeJsonResponses } from '../openApiResponses.ts';

const TILE_MEDIA_TYPE = 'application/vnd.mapbox-vector-tile';
const TILE_MAX_AGE_SECONDS = 24 * 60 * 60;
const TILE_CACHE_CONTROL = `public, max-age=${TILE_MAX_AGE_SECONDS}`;

export const mapPaths: ZodOpenApiPathsObject = {
  '/map/buses': {
    get: {
      requestParams: { query: mapBusesQuerySchema },
      responses: describeJsonResponses('The buses approaching a stop', mapBusesResponseSchema),
    },
  },
  '/map/basemap': {
    get: {
      responses: describeJsonResponses('The tile zoom range and rail lines', basemapResponseSchema),
    },
  },
  '/tiles/{z}/{x}/{y}.mvt': {
    get: {
      requestParams: { path: tileAddressSchema },
      responses: {
        ...describeBinaryResponses('A vector tile in the Protomaps schema', TILE_MEDIA_TYPE),
        204: { description: 'The tile is outside the imported area' },
      },
    },
  },
};

function sendTile({ gzipData, checksum }: StoredTile, request: Request, response: Response): void {
  response.type(TILE_MEDIA_TYPE).vary('Accept-Encoding').set('ETag', `W/"${checksum}"`);
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipData);
  else response.send(gunzipSync(gzipData));
}

export function createMapRouter({ map }: Services): Router {
  const router = Router();

  router.get('/map/buses', async (request, response) => {
    const { stop, service } = mapBusesQuerySchema.parse(request.query);
    response.json(await map.getBuses(stop, service));
  });

  router.get('/map/basemap', (_request, response) => {
    response.json(map.basemap);
  });

  router.get('/tiles/:z/:x/:y.mvt', async (request, response) => {
    const tile = await map.findTile(tileAddressSchema.parse(request.params));
    response.set('Cache-Control', TILE_CACHE_CONTROL);
    if (tile) sendTile(tile, request, response);
    else response.status(204).end();
  });

  return router.use('/map', express.static(MAP_PAGE_DIRECTORY));
}
