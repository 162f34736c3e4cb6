import { z } from 'zod';
import { answerCardSchema } from './cards.ts';
import { coordinatesSchema, langSchema } from './common.ts';
import { parsedQuerySchema } from './query.ts';

const MAX_QUESTION_LENGTH = 500;
const MAX_SAVED_PLACE_COUNT = 50;

const savedPlaceReferenceSchema = z
  .object({ placeholder: z.string().min(1).max(20), ...coordinatesSchema.shape })
  .meta({ id: 'SavedPlaceReference' });
export type SavedPlaceReference = z.infer<typeof savedPlaceReferenceSchema>;

export const askRequestSchema = z
  .object({
    text: z
      .string()
      .trim()
      .min(1)
      .max(MAX_QUESTION_LENGTH)
      .meta({ description: 'Saved names are already replaced: "{0} to changi"' }),
    lang: langSchema,
    location: coordinatesSchema.optional(),
    savedPlaces: z.array(savedPlaceReferenceSchema).max(MAX_SAVED_PLACE_COUNT).optional(),
    previousQuery: parsedQuerySchema.optional(),
    selectedQuery: parsedQuerySchema.optional(),
  })
  .meta({ id: 'AskRequest' });
export type AskRequest = z.infer<typeof askRequestSchema>;

const pickerOptionSchema = z
  .object({ label: z.string(), detail: z.string(), query: parsedQuerySchema })
  .meta({ id: 'PickerOption' });

const clarificationSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('picker'), options: z.array(pickerOptionSchema) }),
    z.object({ kind: z.literal('location') }),
    z.object({ kind: z.literal('savedPlace'), name: z.string() }),
  ])
  .meta({ id: 'Clarification' });

export const askResponseSchema = z
  .object({
    text: z.string(),
    lang: langSchema,
    cards: z.array(answerCardSchema),
    query: parsedQuerySchema,
    clarification: clarificationSchema.optional(),
  })
  .meta({ id: 'AskResponse' });
export type AskResponse = z.infer<typeof askResponseSchema>;
