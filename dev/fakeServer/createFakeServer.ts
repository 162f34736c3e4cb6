import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type {
  AskRequest,
  AskResponse,
  BusArrivalsResponse,
  ErrorResponse,
  HealthResponse,
} from '../../src/lib/apiSchema.generated';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/transport';
import { buildAskResponse, buildBusArrival } from './fixedResponses';

export const FAKE_SERVER_MODES = ['fixed', 'slow', 'error'] as const;

type FakeServerMode = (typeof FAKE_SERVER_MODES)[number];

interface FakeResponse {
  status: number;
  body?: AskResponse | BusArrivalsResponse | ErrorResponse | HealthResponse;
}

const SLOW_DELAY_MS = REQUEST_TIMEOUT_MS + 2000;
const HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
};

function buildError(status: number, error: ErrorResponse['error']): FakeResponse {
  return { status, body: { error } };
}

async function handleRequest(
  mode: FakeServerMode,
  request: IncomingMessage,
): Promise<FakeResponse> {
  const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
  const time = new Date().toISOString();

  // Preflight and health requests succeed in every mode, so that the app starts without delay.
  if (request.method === 'OPTIONS') return { status: 204 };
  if (pathname === '/health')
    return { status: 200, body: { status: 'ok', time, notices: ['sampleData', 'simulatedFeeds'] } };

  if (mode === 'error') return buildError(500, { code: 'internal', message: 'mode=error' });
  if (mode === 'slow') await sleep(SLOW_DELAY_MS, undefined, { ref: false });

  switch (pathname) {
    case '/ask':
      return { status: 200, body: buildAskResponse((await readJson(request)) as AskRequest) };
    case '/bus-arrivals':
      return {
        status: 200,
        body: { ...buildBusArrival(searchParams.get('stop')), sourceTime: time },
      };
    default:
      return buildError(404, { code: 'notFound', message: `No fixed response for ${pathname}` });
  }
}

/** Creates an answer server that needs no database. `slow` responds after the app's timeout. */
export function createFakeServer(mode: FakeServerMode): Server {
  return createServer((request, response) => {
    void handleRequest(mode, request)
      .catch((error: unknown) =>
        buildError(400, { code: 'invalidRequest', message: String(error) }),
      )
      .then(({ status, body }) => response.writeHead(status, HEADERS).end(JSON.stringify(body)));
  });
}
