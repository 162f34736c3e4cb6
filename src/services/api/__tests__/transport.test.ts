/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFakeServer } from '../../../../dev/fakeServer/createFakeServer';
import { createHttpTransport } from '../transport';

const ASK_REQUEST = { method: 'POST', path: '/ask', body: { text: '30 dakota', lang: 'zh' } };

let server;

async function startServer(httpServer) {
  server = httpServer;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpTransport(`http://127.0.0.1:${server.address().port}`);
}

beforeEach(() => jest.useRealTimers());

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('sends the JSON body', async () => {
  const transport = await startServer(createFakeServer('fixed'));

  await expect(transport.sendRequest(ASK_REQUEST)).resolves.toMatchObject({ lang: 'zh' });
});

it('sends the query parameters', async () => {
  const transport = await startServer(createFakeServer('fixed'));
  const request = { method: 'GET', path: '/bus-arrivals', params: { stop: '81181' } };

  await expect(transport.sendRequest(request)).resolves.toMatchObject({ stopCode: '81181' });
});

it('times out after 8 s', async () => {
  const transport = await startServer(createFakeServer('slow'));
  const startMs = Date.now();

  await expect(transport.sendRequest(ASK_REQUEST)).rejects.toMatchObject({ kind: 'timeout' });
  expect(Date.now() - startMs).toBeGreaterThan(7900);
});

it('classifies a 5xx response', async () => {
  const transport = await startServer(createFakeServer('error'));

  await expect(transport.sendRequest(ASK_REQUEST)).rejects.toMatchObject({ kind: 'server' });
});

it('classifies a 404 response', async () => {
  const transport = await startServer(createFakeServer('fixed'));

  await expect(transport.sendRequest({ method: 'GET', path: '/missing' })).rejects.toMatchObject({
    kind: 'notFound',
  });
});

it('classifies a dropped connection', async () => {
  const transport = await startServer(createServer((request) => request.destroy()));

  await expect(transport.sendRequest(ASK_REQUEST)).rejects.toMatchObject({ kind: 'network' });
});

it('rejects a 200 response that is not JSON', async () => {
  const transport = await startServer(createServer((_request, response) => response.end('<html>')));

  await expect(transport.sendRequest(ASK_REQUEST)).rejects.toMatchObject({ kind: 'server' });
});
