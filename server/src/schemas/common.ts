import { z } from 'zod';

export const langSchema = z.enum(['en', 'zh']).meta({ id: 'Lang' });
export type Lang = z.infer<typeof langSchema>;

export const isoTimeSchema = z.iso.datetime({ offset: true });

export const clockTimeSchema = z
  .string()
  .regex(/^\d{4}$/)
  .meta({ description: 'Singapore time as HHmm, 0000 to 2359' });

export const stopCodeSchema = z.string().regex(/^\d{5}$/, 'Expected a 5-digit bus stop code');

export const serviceNoSchema = z.string().min(1).max(20);

export const nameSchema = z.string().min(1).max(200);

export const bilingualNameSchema = z
  .object({ name: z.string(), nameZh: z.string().optional() })
  .meta({ id: 'BilingualName' });
export type BilingualName = z.infer<typeof bilingualNameSchema>;

export const colorSchema = z.string().meta({ description: 'A color as #RRGGBB' });

export const polylineSchema = z.string().meta({ description: 'Encoded polyline, precision 5' });

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Coordinates' });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const coordinatesQuerySchema = z.object({
  lat: z.string().trim().min(1).transform(Number).pipe(latitudeSchema),
  lng: z.string().trim().min(1).transform(Number).pipe(longitudeSchema),
});

export const namedLocationSchema = z
  .object({
    name: nameSchema.meta({ description: 'A proper name, or a saved-place placeholder: {0}' }),
    nameZh: nameSchema.optional(),
    isUserLocation: z.boolean().optional().meta({ description: "True for the user's position" }),
    ...coordinatesSchema.shape,
  })
  .meta({ id: 'NamedLocation' });
export type NamedLocation = z.infer<typeof namedLocationSchema>;

export const railLineSchema = z
  .enum(['NSL', 'EWL', 'NEL', 'CCL', 'DTL', 'TEL', 'BPLRT', 'SKLRT', 'PGLRT'])
  .meta({ id: 'RailLine' });
export type RailLine = z.infer<typeof railLineSchema>;

export const campusIdSchema = z.enum(['nus', 'ntu']).meta({ id: 'CampusId' });
export type CampusId = z.infer<typeof campusIdSchema>;

export const checkpointIdSchema = z.enum(['woodlands', 'tuas']).meta({ id: 'CheckpointId' });
export type CheckpointId = z.infer<typeof checkpointIdSchema>;

export const feedStatusSchema = z.enum(['live', 'stale', 'unavailable']).meta({
  id: 'FeedStatus',
  description: 'stale: the last good response of a failing feed. unavailable: there is none.',
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;
