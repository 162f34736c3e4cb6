import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { namedLocationSchema } from './common.ts';

const routeLegSchema = z
  .object({
    mode: z.enum(['walk', 'bus', 'mrt']),
    from: z.string(),
    to: z.string(),
    line: z.string().optional().meta({ description: 'A bus service number or a RailLine' }),
    stops: z.int().optional(),
    minutes: z.int(),
    polyline: z.string().meta({ description: 'Encoded polyline, precision 5' }),
  })
  .meta({ id: 'RouteLeg' });

const routeOptionSchema = z
  .object({ totalMin: z.int(), fareCents: z.int(), walkM: z.int(), legs: z.array(routeLegSchema) })
  .meta({ id: 'RouteOption' });

export const routeCardSchema = z
  .object({
    type: z.literal('route'),
    payload: z.object({
      from: namedLocationSchema,
      to: namedLocationSchema,
      options: z.array(routeOptionSchema),
    }),
    ...cardFields,
  })
  .meta({ id: 'RouteCard' });
