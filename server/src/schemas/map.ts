import { z } from 'zod';
import { busArrivalsResponseSchema } from './bus.ts';
import {
  colorSchema,
  coordinatesSchema,
  namedLocationSchema,
  polylineSchema,
  serviceNoSchema,
  stopCodeSchema,
} from './common.ts';

/** The deepest zoom level of the Protomaps basemap. */
export const MAX_TILE_ZOOM = 15;

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileAddressSchema = z
  .object({ z: tileIndexSchema.max(MAX_TILE_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'Expected x and y to be below 2^z');
export type TileAddress = z.infer<typeof tileAddressSchema>;

export const basemapResponseSchema = z
  .object({
    maxZoom: z.int().meta({ description: 'The deepest zoom level that has tiles' }),
    tileVersion: z.string().meta({ description: 'Changes when any tile does' }),
    tracks: z.array(z.object({ color: colorSchema, polyline: polylineSchema })),
    stations: z.array(namedLocationSchema),
  })
  .meta({ id: 'BasemapResponse' });
export type BasemapResponse = z.infer<typeof basemapResponseSchema>;

export const mapBusesQuerySchema = z.object({ stop: stopCodeSchema, service: serviceNoSchema });

export const mapBusesResponseSchema = z
  .object({
    ...busArrivalsResponseSchema.shape,
    serviceNo: serviceNoSchema,
    polylines: z.array(polylineSchema).meta({ description: 'One per direction that calls here' }),
    routeStops: z.array(
      z.object({ stopCode: stopCodeSchema, stopName: z.string(), ...coordinatesSchema.shape }),
    ),
  })
  .meta({ id: 'MapBusesResponse' });
export type MapBusesResponse = z.infer<typeof mapBusesResponseSchema>;
