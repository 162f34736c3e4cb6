import {
  databaseConfigSchema,
  dataDirectorySchema,
  parseConfig,
  readEnvironment,
  type Environment,
} from '../src/lib/config.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sampai';

const dataConfigSchema = databaseConfigSchema.extend({
  DATA_DIRECTORY: dataDirectorySchema.optional(),
});

interface DevEnvironment {
  environment: Environment;
  databaseUrl: string;
  dataDirectory?: string;
  logLevel: string;
}

/** Reads the environment with the development defaults. */
export function readDevEnvironment(): DevEnvironment {
  const environment = { DATABASE_URL: DEFAULT_DATABASE_URL, ...readEnvironment() };
  const config = parseConfig(dataConfigSchema, environment);
  return {
    environment,
    databaseUrl: config.DATABASE_URL,
    dataDirectory: config.DATA_DIRECTORY,
    logLevel: config.LOG_LEVEL,
  };
}
