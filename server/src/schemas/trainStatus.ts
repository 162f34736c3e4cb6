import { z } from 'zod';
import { cardFields } from './cardFields.ts';
import { feedStatusSchema, isoTimeSchema, railLineSchema } from './common.ts';
import { stationNameSchema } from './station.ts';

const lineStatusSchema = z
  .object({
    line: railLineSchema,
    status: z
      .enum(['disrupted', 'delayed', 'unknown', 'normal', 'closed'])
      .meta({ id: 'LineState' }),
    affectedStations: z
      .array(stationNameSchema)
      .meta({ description: 'In running order. Empty when no segment is reported' }),
    towards: stationNameSchema
      .nullable()
      .meta({ description: 'Set when one direction is affected' }),
    delayMin: z.int().nullable(),
    message: z
      .string()
      .nullable()
      .meta({ description: "The operator's latest update, in English" }),
    hasFreeBus: z.boolean(),
    hasFreeShuttle: z.boolean(),
    notices: z.array(z.string()).meta({ description: 'Planned works and other announcements' }),
    opensAtIso: isoTimeSchema.nullable().meta({ description: 'The first train of a closed line' }),
  })
  .meta({ id: 'LineStatus' });
export type LineStatus = z.infer<typeof lineStatusSchema>;

const trainStatusSchema = z
  .object({
    feedStatus: feedStatusSchema,
    lines: z.array(lineStatusSchema).meta({ description: 'The lines that the question is about' }),
    otherLines: z.array(lineStatusSchema),
  })
  .meta({ id: 'TrainStatus' });

export const trainStatusCardSchema = z
  .object({ type: z.literal('trainStatus'), payload: trainStatusSchema, ...cardFields })
  .meta({ id: 'TrainStatusCard' });
export type TrainStatusCard = z.infer<typeof trainStatusCardSchema>;
