// The messages between the app and the map page. The page imports these types, and the app's are
// generated from the OpenAPI document.
import { z } from 'zod';
import { coordinatesSchema, langSchema } from './common.ts';
import { colorSchema, polylineSchema } from './map.ts';

const mapPathSchema = z
  .object({
    polyline: polylineSchema,
    color: colorSchema,
    style: z
      .enum(['solid', 'dashed', 'parallel'])
      .meta({ description: 'Parallel paths are drawn side by side where they share a road' }),
    startLabel: z.string().optional().meta({ description: 'Adds a waypoint at the first point' }),
    endLabel: z.string().optional().meta({ description: 'Adds a waypoint at the last point' }),
  })
  .meta({ id: 'MapPath' });
export type MapPath = z.infer<typeof mapPathSchema>;

const mapPinSchema = z
  .object({
    id: z.string().optional().meta({ description: 'Present when a tap is to be reported' }),
    kind: z
      .enum(['stop', 'waypoint', 'place'])
      .meta({ description: 'A small ring, a large ring or a filled disc' }),
    ...coordinatesSchema.shape,
    color: colorSchema,
    label: z.string(),
    badge: z.string().optional().meta({ description: 'Up to two characters inside a disc' }),
  })
  .meta({ id: 'MapPin' });
export type MapPin = z.infer<typeof mapPinSchema>;

const mapVehicleSchema = z
  .object({
    matchKey: z.string().meta({
      description: 'A marker moves to the nearest vehicle with its key in the next scene',
    }),
    ...coordinatesSchema.shape,
    color: colorSchema,
    label: z.string(),
    accessibilityLabel: z.string(),
    isLive: z.boolean().meta({ description: 'False when the position comes from a schedule' }),
  })
  .meta({ id: 'MapVehicle' });
export type MapVehicle = z.infer<typeof mapVehicleSchema>;

const mapCameraSchema = z
  .object({
    key: z.string().meta({ description: 'The camera moves only when this changes' }),
    points: z.array(coordinatesSchema).meta({ description: 'What the camera brings into view' }),
    includesPaths: z.boolean(),
  })
  .meta({ id: 'MapCamera' });

export const mapSceneSchema = z
  .object({
    colorScheme: z.enum(['light', 'dark']),
    lang: langSchema,
    insets: z
      .object({ top: z.number(), bottom: z.number() })
      .meta({ description: "The heights, in points, that the app's controls cover" }),
    camera: mapCameraSchema,
    userLocation: coordinatesSchema.optional(),
    paths: z.array(mapPathSchema),
    pins: z.array(mapPinSchema),
    vehicles: z.array(mapVehicleSchema),
  })
  .meta({ id: 'MapScene', description: 'From the app to the map page: everything to draw' });
export type MapScene = z.infer<typeof mapSceneSchema>;

export const mapEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('failed') }),
    z.object({ type: z.literal('pinPressed'), id: z.string() }),
    z.object({ type: z.literal('centerChanged'), center: coordinatesSchema }),
  ])
  .meta({ id: 'MapEvent', description: 'From the map page to the app' });
export type MapEvent = z.infer<typeof mapEventSchema>;
