import { describe, expect, it, onTestFinished } from 'vitest';
import { applyMigrations } from '../../src/db/migrate.ts';
import { runWithPool } from '../../src/db/pool.ts';
import { parseConfig, serverConfigSchema } from '../../src/lib/config.ts';
import { startServer } from '../../src/server.ts';
import { createTestDatabase, dropTestDatabase } from '../databases.ts';
import { createTestClock, silentLogger } from '../testDoubles.ts';

function startOnDatabase(DATABASE_URL) {
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL,
    LTA_ACCOUNT_KEY: 'key',
    PORT: '0',
  });
  return startServer({ config, clock: createTestClock(), logger: silentLogger });
}

async function createEmptyDatabase() {
  const databaseUrl = await createTestDatabase('template0');
  onTestFinished(() => dropTestDatabase(databaseUrl));
  return databaseUrl;
}

describe('start-up', () => {
  it('names DATABASE_URL when the database cannot be reached', async () => {
    const databaseUrl = await createEmptyDatabase();
    await dropTestDatabase(databaseUrl);

    await expect(startOnDatabase(databaseUrl)).rejects.toThrow(
      'Cannot connect to PostgreSQL at DATABASE_URL',
    );
  });

  it('names the migrate command when tables are missing', async () => {
    await expect(startOnDatabase(await createEmptyDatabase())).rejects.toThrow('npm run migrate');
  });

  it('names the import command when there is no data', async () => {
    const databaseUrl = await createEmptyDatabase();
    await runWithPool(databaseUrl, silentLogger, (pool) => applyMigrations(pool, silentLogger));

    await expect(startOnDatabase(databaseUrl)).rejects.toThrow('npm run data:import');
  });
});
