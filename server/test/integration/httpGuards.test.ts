import { afterAll, describe, expect, it } from 'vitest';
import { startSharedTestServer, startTestServer } from '../testServer.ts';

const { http, close } = await startSharedTestServer();
afterAll(close);

describe('the HTTP layer', () => {
  it('reports its health', async () => {
    expect((await http.get('/health').expect(200)).body.status).toBe('ok');
  });

  it('sets security headers', async () => {
    expect((await http.get('/health')).headers['x-content-type-options']).toBe('nosniff');
  });

  it('compresses a large response', async () => {
    const { headers } = await http.get('/map/basemap').set('Accept-Encoding', 'gzip');

    expect(headers['content-encoding']).toBe('gzip');
  });

  it('names the invalid field of a request', async () => {
    const { body } = await http.post('/ask').send({ text: 'hi', lang: 'fr' }).expect(400);

    expect(body.error).toEqual({
      code: 'invalidRequest',
      message: expect.stringMatching(/^lang: /),
    });
  });

  it('rejects a body that is not JSON', async () => {
    const { body } = await http.post('/ask').type('json').send('{"text":').expect(400);

    expect(body.error.message).toBe('Body is not valid JSON');
  });

  it('rejects a body over the size limit', async () => {
    const { status } = await http.post('/ask').send({ text: 'a'.repeat(20_000), lang: 'en' });

    expect(status).toBe(413);
  });

  it('responds to an unknown path with a JSON error', async () => {
    expect((await http.get('/missing').expect(404)).body.error.code).toBe('notFound');
  });

  it('rejects requests over the rate limit', async () => {
    const limited = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await limited.http.get('/bus-arrivals?stop=81189').expect(200);
    const { body } = await limited.http.get('/bus-arrivals?stop=81189').expect(429);

    expect(body.error.code).toBe('rateLimited');
  });
});
