import { resolve } from 'node:path';
import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';
import { formatZodError, OperatorError } from './errors.ts';

export type Environment = Record<string, string | undefined>;

const requiredSchema = z.string({ error: 'not set' });

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const upstreamConfigSchema = z.object({
  LTA_ACCOUNT_KEY: requiredSchema,
  DATA_GOV_SG_API_KEY: z.string().optional(),
  DATAMALL_URL: z.url().default('https://datamall2.mytransport.sg/ltaodataservice'),
  DATA_GOV_SG_URL: z.url().default('https://api-open.data.gov.sg'),
});
export type UpstreamConfig = z.infer<typeof upstreamConfigSchema>;

/** npm runs scripts in the package directory; INIT_CWD is where the command was typed. */
export const dataDirectorySchema = requiredSchema.transform((path) =>
  resolve(process.env.INIT_CWD ?? '.', path),
);

export const importConfigSchema = databaseConfigSchema.extend({
  DATA_DIRECTORY: dataDirectorySchema,
});

export const downloadConfigSchema = z.object({
  ...importConfigSchema.omit({ DATABASE_URL: true }).shape,
  ...upstreamConfigSchema.shape,
  OSM_EXTRACT_URL: z
    .url()
    .default('https://download.openstreetmap.fr/extracts/asia/singapore-latest.osm.pbf'),
  BASEMAP_BUILDS_URL: z.url().default('https://build.protomaps.com'),
});
export type DownloadConfig = z.infer<typeof downloadConfigSchema>;

export const serverConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...upstreamConfigSchema.shape,
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Returns the non-empty process variables, over those of the repository's `.env` file. */
export function readEnvironment(): Environment {
  loadDotenv({ path: new URL('../../../.env', import.meta.url), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

export function parseConfig<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new OperatorError(`Environment variable ${formatZodError(result.error)}`);
  }
  return result.data;
}
