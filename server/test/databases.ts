import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { getDatabaseName, prepareDatabase, replaceDatabaseName } from '../dev/database.ts';
import { readDevEnvironment } from '../dev/devConfig.ts';
import { runWithPool } from '../src/db/pool.ts';
import { createTestClock, silentLogger } from './testDoubles.ts';

const serverUrl = readDevEnvironment().databaseUrl;

function createDatabaseName() {
  return `sampai_test_${randomBytes(6).toString('hex')}`;
}

export function runQuery(databaseUrl: string, sql: string, values?: unknown[]) {
  return runWithPool(
    databaseUrl,
    silentLogger,
    async (pool) => (await pool.query(sql, values)).rows,
  );
}

/** Copies `templateName` to a new database and returns its URL. */
export async function createTestDatabase(templateName: string) {
  const name = createDatabaseName();
  const maintenanceUrl = replaceDatabaseName(serverUrl, 'postgres');
  await runQuery(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return replaceDatabaseName(serverUrl, name);
}

export async function dropTestDatabase(databaseUrl: string) {
  const maintenanceUrl = replaceDatabaseName(serverUrl, 'postgres');
  await runQuery(
    maintenanceUrl,
    `DROP DATABASE IF EXISTS ${getDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/**
 * Imports once into a template database that each test server copies, and returns the teardown.
 * A template that TEST_TEMPLATE_DATABASE names is kept, so that the next run skips the import.
 */
export async function setUpTemplateDatabase(project: TestProject, dataDirectory?: string) {
  const keptName = process.env.TEST_TEMPLATE_DATABASE;
  const name = keptName ?? createDatabaseName();
  const databaseUrl = replaceDatabaseName(serverUrl, name);
  const tearDown = async () => {
    if (!keptName) await dropTestDatabase(databaseUrl);
  };
  try {
    await prepareDatabase({
      databaseUrl,
      dataDirectory,
      clock: createTestClock(),
      logger: silentLogger,
    });
  } catch (error) {
    await tearDown();
    throw error;
  }
  project.provide('templateDatabaseName', name);
  return tearDown;
}

/** Ends every other connection to the database, as a restart of PostgreSQL does. */
export async function terminateConnections(databaseUrl: string) {
  await runQuery(
    databaseUrl,
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}
