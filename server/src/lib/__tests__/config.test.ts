import { describe, expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from '../config.ts';

const DATABASE_URL = 'postgres://localhost/sampai';

describe('parseConfig', () => {
  it('names a missing variable', () => {
    expect(() => parseConfig(serverConfigSchema, { DATABASE_URL })).toThrow(
      'Environment variable LTA_ACCOUNT_KEY: not set',
    );
  });

  it('names an invalid variable', () => {
    const environment = { DATABASE_URL, LTA_ACCOUNT_KEY: 'key', PORT: 'eighty' };

    expect(() => parseConfig(serverConfigSchema, environment)).toThrow('variable PORT');
  });
});
