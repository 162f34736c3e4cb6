import { z } from 'zod';

export const regionSchema = z
  .enum(['north', 'south', 'east', 'west', 'central'])
  .meta({ id: 'Region', description: "One of NEA's five reporting regions" });
export type Region = z.infer<typeof regionSchema>;
