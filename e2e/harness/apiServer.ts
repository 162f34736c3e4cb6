import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';

import { LOOPBACK_HOST, REPOSITORY_ROOT, type RunningServer } from './runningServer';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sampai';
/** A weekday morning, when every service operates. */
const START_TIME = '2027-01-08T10:00:00+08:00';
const STARTUP_TIMEOUT_MS = 180_000;

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(
    `DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
  await client.end();
}

async function waitUntilHealthy(url: string, serverProcess: ChildProcess): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(250);
  }
  throw new Error(`${url}/health did not return 200 (exitCode=${serverProcess.exitCode})`);
}

/** Starts the server's dev entry point on the sample data, a free port and a temporary database. */
export async function startApiServer(): Promise<RunningServer> {
  const port = await getPort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const databaseName = `sampai_e2e_${randomBytes(6).toString('hex')}`;
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: join(REPOSITORY_ROOT, 'server'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // An empty value overrides .env and selects the sample data and the simulator.
      DATA_DIRECTORY: '',
      LTA_ACCOUNT_KEY: '',
      PORT: String(port),
      DATABASE_URL: buildDatabaseUrl(databaseName),
      DEV_START_TIME: START_TIME,
    },
  });
  const exitEvent = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill();
    await exitEvent;
    await dropDatabase(databaseName);
  }

  try {
    await waitUntilHealthy(url, serverProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
