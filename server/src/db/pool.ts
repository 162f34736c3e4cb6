import pg from 'pg';
import { getErrorMessage, OperatorError } from '../lib/errors.ts';
import type { Logger } from '../lib/logger.ts';

const CONNECTION_TIMEOUT_MS = 5000;

export type Pool = pg.Pool;

/** A pool or the client of one transaction. */
export type Database = Pick<pg.ClientBase, 'query'>;

/** Opens a pool and verifies that the database is reachable. */
export async function openPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. The pool replaces a lost connection on demand,
  // and a query that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      logger.warn({ reason: error.message }, 'Database connection lost');
    }),
  );
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
  return pool;
}

/** Runs `operation` on a pool that is closed afterwards. */
export async function runWithPool<Result>(
  databaseUrl: string,
  logger: Logger,
  operation: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = await openPool(databaseUrl, logger);
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

export async function runTransaction<Result>(
  pool: Pool,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ',
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls the transaction back, even when the connection is broken.
    client.release(true);
    throw error;
  }
}
