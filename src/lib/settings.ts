import { z } from 'zod';

/** An invalid stored field falls back on its own, and location falls back to off. */
export const settingsSchema = z.object({
  lang: z.enum(['auto', 'en', 'zh']).catch('auto'),
  /** Allows the app to use and to request the system's location permission. */
  locationOn: z.boolean().catch(false),
  jokesOn: z.boolean().catch(true),
  lastJokeAt: z.iso.datetime().optional().catch(undefined),
  /** The number of jokes told so far, which selects the next one. */
  jokeCount: z.int().nonnegative().catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;
