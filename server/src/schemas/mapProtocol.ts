// The messages between the app and the map page. The page imports these types, and the app's are
// generated from the OpenAPI document. Installed apps load the newest page, so changes are additive.
import { z } from 'zod';
import { colorSchema, coordinatesSchema, langSchema, polylineSchema } from './common.ts';

const pinAppearanceSchema = z
  .object({
    kind: z.enum(['waypoint', 'stop', 'place', 'endpoint', 'boarding', 'destination']),
    color: colorSchema,
    label: z.string().optional(),
    labelColor: colorSchema.optional().meta({ description: 'For a boarding label, on `color`' }),
    badge: z.string().optional().meta({ description: 'Up to two characters inside the pin' }),
  })
  .meta({ id: 'PinAppearance' });

const mapPinSchema = z
  .object({
    id: z.string().optional().meta({ description: 'Present when a tap is to be reported' }),
    ...pinAppearanceSchema.shape,
    ...coordinatesSchema.shape,
  })
  .meta({ id: 'MapPin' });
export type MapPin = z.infer<typeof mapPinSchema>;

const mapPathSchema = z
  .object({
    kind: z.enum(['road', 'rail', 'walk', 'parallel']).meta({
      description: 'rail: each point is a station. parallel: drawn beside others on the same road',
    }),
    polyline: polylineSchema,
    color: colorSchema,
    startPin: pinAppearanceSchema.optional(),
    endPin: pinAppearanceSchema.optional(),
  })
  .meta({ id: 'MapPath' });
export type MapPath = z.infer<typeof mapPathSchema>;

const mapVehicleSchema = z
  .object({
    matchKey: z.string().meta({
      description: 'A marker moves to the nearest vehicle with its key in the next scene',
    }),
    ...coordinatesSchema.shape,
    color: colorSchema,
    label: z.string(),
    accessibilityLabel: z.string(),
    isLive: z.boolean().meta({ description: 'False for a stale or scheduled position' }),
  })
  .meta({ id: 'MapVehicle' });
export type MapVehicle = z.infer<typeof mapVehicleSchema>;

const mapCameraSchema = z
  .object({
    key: z.int().meta({ description: 'A change undoes the panning and zooming of the user' }),
    points: z.array(coordinatesSchema),
    polylines: z.array(polylineSchema),
  })
  .meta({ id: 'MapCamera', description: 'What the camera keeps in view' });

export const mapSceneSchema = z
  .object({
    colorScheme: z.enum(['light', 'dark']),
    lang: langSchema,
    insets: z
      .object({ top: z.number(), bottom: z.number() })
      .meta({ description: "The heights, in points, that the app's controls cover" }),
    camera: mapCameraSchema,
    userLocation: coordinatesSchema.optional(),
    searchArea: z.object({ ...coordinatesSchema.shape, radiusM: z.number() }).optional(),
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
    z.object({ type: z.literal('panned'), center: coordinatesSchema }),
  ])
  .meta({ id: 'MapEvent', description: 'From the map page to the app' });
export type MapEvent = z.infer<typeof mapEventSchema>;
