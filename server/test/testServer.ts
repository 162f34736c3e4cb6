import helmet from 'helmet';
import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';
import { startSimulator } from '../dev/simulator/simulator.ts';
import { parseConfig, serverConfigSchema } from '../src/lib/config.ts';
import { createLogger } from '../src/lib/logger.ts';
import type { AskRequest, AskResponse } from '../src/schemas/ask.ts';
import type { ParsedQuery } from '../src/schemas/query.ts';
import { startServer } from '../src/server.ts';
import { createTestDatabase, dropTestDatabase } from './databases.ts';
import { createTestClock } from './testDoubles.ts';

interface TestServerOptions {
  time?: string;
  environment?: Record<string, string>;
  /** An existing database, which is not dropped. The default is a new copy of the template. */
  databaseUrl?: string;
  /** The files that the simulator offers for download. */
  dataDirectory?: string;
}

export type TestServer = Awaited<ReturnType<typeof startSharedTestServer>>;

/** Starts the production server against its own simulator. The caller closes it. */
export async function startSharedTestServer(options: TestServerOptions = {}) {
  const databaseUrl =
    options.databaseUrl ?? (await createTestDatabase(inject('templateDatabaseName')));
  const clock = createTestClock(options.time);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const simulator = await startSimulator({ ...options, databaseUrl, clock, logger });
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...simulator.environment,
    ...options.environment,
  });
  const server = await startServer({
    config,
    clock,
    logger,
    headerMiddleware: [helmet()],
    notices: [],
  });
  const url = `http://127.0.0.1:${server.port}`;
  const http = supertest(url);

  async function ask(text: string, fields: Partial<AskRequest> = {}): Promise<AskResponse> {
    const response = await http
      .post('/ask')
      .send({ text, lang: 'en', ...fields })
      .expect(200);
    return response.body;
  }

  return {
    url,
    http,
    databaseUrl,
    clock,
    logLines,
    simulator,
    services: server.services,
    ask,
    askQuery: (selectedQuery: ParsedQuery, fields: Partial<AskRequest> = {}) =>
      ask(selectedQuery.intent, { selectedQuery, ...fields }),
    async close() {
      await server.close();
      await simulator.close();
      if (!options.databaseUrl) await dropTestDatabase(databaseUrl);
    },
  };
}

/** Starts a server that closes when the current test ends. */
export async function startTestServer(options: TestServerOptions = {}) {
  const server = await startSharedTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
