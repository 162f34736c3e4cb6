import { z } from 'zod';
import {
  campusIdSchema,
  checkpointIdSchema,
  isoTimeSchema,
  namedLocationSchema,
  nameSchema,
  railLineSchema,
  serviceNoSchema,
  stopCodeSchema,
} from './common.ts';
import { placeCategorySchema } from './places.ts';

export const MAX_OTHER_SERVICE_COUNT = 2;

export const intentSchema = z
  .enum([
    'busArrival',
    'busFirstLast',
    'nearbyStops',
    'campusShuttle',
    'route',
    'fare',
    'drive',
    'carPark',
    'trainStatus',
    'trainFirstLast',
    'stationCrowd',
    'stationExits',
    'weather',
    'air',
    'checkpoint',
    'taxi',
    'bike',
    'places',
    'cardBalance',
    'greeting',
    'thanks',
    'help',
    'rude',
    'outOfScope',
  ])
  .meta({ id: 'Intent' });
export type Intent = z.infer<typeof intentSchema>;

export const parsedQuerySchema = z
  .object({
    intent: intentSchema,
    serviceNo: serviceNoSchema.optional().meta({ description: 'A bus service or shuttle route' }),
    otherServiceNos: z
      .array(serviceNoSchema)
      .max(MAX_OTHER_SERVICE_COUNT)
      .optional()
      .meta({ description: 'Further bus services at the same stop; each gets its own card' }),
    stopCode: stopCodeSchema.optional(),
    from: namedLocationSchema.optional(),
    to: namedLocationSchema.optional(),
    near: namedLocationSchema.optional(),
    station: z.object({ code: z.string().max(8), name: nameSchema }).optional(),
    line: railLineSchema.optional(),
    avoidLine: railLineSchema.optional(),
    checkpoint: checkpointIdSchema.optional(),
    campus: campusIdSchema.optional(),
    shuttleStopId: nameSchema.optional(),
    time: isoTimeSchema.optional().meta({ description: 'Absent when the question is about now' }),
    timeMode: z.enum(['departAt', 'arriveBy']).optional(),
    firstOrLast: z.enum(['first', 'last']).optional(),
    mode: z.enum(['bus', 'mrt', 'walk']).optional(),
    preference: z.enum(['fastest', 'fewestTransfers', 'leastWalking']).optional(),
    category: placeCategorySchema.optional(),
    searchTerm: nameSchema.optional().meta({ description: 'A dish, a shop or an exit landmark' }),
    topic: z
      .enum([
        'berth',
        'deck',
        'load',
        'wheelchair',
        'frequency',
        'lift',
        'rain',
        'temperature',
        'outlook',
        'weekend',
        'pm25',
      ])
      .optional()
      .meta({ description: 'The detail that the reply sentence leads with' }),
  })
  .meta({ id: 'ParsedQuery' });
export type ParsedQuery = z.infer<typeof parsedQuerySchema>;
