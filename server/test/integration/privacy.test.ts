import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { SIMULATOR_ACCOUNT_KEY } from '../../dev/simulator/simulator.ts';
import { HOUR_MS } from '../../src/lib/singaporeTime.ts';
import { runQuery } from '../databases.ts';
import { startSharedTestServer } from '../testServer.ts';

const MARKER_WORD = 'xylophonist';
const LOCATION = { lat: 1.3087654, lng: 103.8881234 };
const PRIVATE_VALUES = [MARKER_WORD, '1.308765', '103.888123', SIMULATOR_ACCOUNT_KEY];
const QUESTIONS = [
  'next bus',
  'how to go to changi',
  'drive to {0}',
  'parking near me',
  'weather here',
  'taxi near me',
  'bicycle parking near me',
  'food near me',
];

const server = await startSharedTestServer();
afterAll(server.close);

async function sendPrivateRequests() {
  const savedPlaces = [{ placeholder: '{0}', ...LOCATION }];
  for (const question of [...QUESTIONS, `${MARKER_WORD} near me`, `${MARKER_WORD} to bedok`]) {
    await server.ask(question, { location: LOCATION, savedPlaces });
  }
  await server.http.get('/nearby-stops').query(LOCATION);
  await server.http.get('/geocode').query({ q: MARKER_WORD });
  await server.http.get(`/${MARKER_WORD}`);
  await server.http.post('/ask').type('json').send(`{"text":${MARKER_WORD}`);
}

async function dumpTables() {
  const rows = await runQuery(
    server.databaseUrl,
    `SELECT table_to_xml(quote_ident(tablename)::regclass, false, false, '')::text AS contents
     FROM pg_tables WHERE schemaname = 'public'`,
  );
  return rows.map(({ contents }) => contents).join();
}

describe('after questions with working and with throttled feeds', () => {
  const listLeaks = (text) => PRIVATE_VALUES.filter((value) => text.includes(value));

  beforeAll(async () => {
    await sendPrivateRequests();
    server.clock.advance(HOUR_MS);
    server.simulator.state.fault = 'quota';
    await sendPrivateRequests();
  });

  it('the logs hold no question text, user coordinates or account key', () => {
    const logText = server.logLines.join();

    expect(logText).toContain('Feed request failed');
    expect(listLeaks(logText)).toEqual([]);
  });

  it('the tables hold no question text, user coordinates or account key', async () => {
    const tableText = await dumpTables();

    expect(tableText).toContain('<fetched_at>');
    expect(listLeaks(tableText)).toEqual([]);
  });
});
