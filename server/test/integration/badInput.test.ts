import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { askResponseSchema } from '../../src/schemas/ask.ts';
import { parsedQuerySchema } from '../../src/schemas/query.ts';
import { startSharedTestServer } from '../testServer.ts';

const { http, ask, close } = await startSharedTestServer();
afterAll(close);

const HOSTILE_TEXTS = [
  '\0',
  "'; DROP TABLE bus_stops; --",
  '<script>alert(1)</script>',
  '__proto__',
  'constructor',
  '../../package.json',
  '-1',
  '1e999',
  '9'.repeat(19),
  '((((*',
  '🚌'.repeat(9),
];

const PATH_TEMPLATES = [
  '/bus-arrivals?stop=$',
  '/bus-arrivals?stop=81189&stop=$',
  '/bus-arrivals?stop=81189&service=$',
  '/nearby-stops?lat=$&lng=$',
  '/geocode?q=$',
  '/geocode?q[$]=a',
  '/map/buses?stop=81189&service=$',
  '/map/buses?stop=$&service=30',
  '/map/$',
  '/tiles/$/$/$.mvt',
  '/campus/arrivals?campus=$',
  '/campus/arrivals?campus=nus&stop=$',
  '/cameras/$',
];

const OUTSIDE_LOCATIONS = [
  { lat: 0, lng: 0 },
  { lat: 90, lng: 180 },
  { lat: 3.139, lng: 101.687 },
];

describe('GET endpoints', () => {
  it.each(PATH_TEMPLATES)('respond to hostile text in %s without a 5xx', async (template) => {
    for (const text of [...HOSTILE_TEXTS, '', 'a'.repeat(3000)]) {
      const { status } = await http.get(template.replaceAll('$', encodeURIComponent(text)));

      expect(status, text).toBeLessThan(500);
    }
  });

  it('reject a malformed escape in a path', async () => {
    expect((await http.get('/cameras/%E0%A4%A')).status).toBe(400);
  });

  it.each(OUTSIDE_LOCATIONS)('list no stops near $lat, $lng', async (location) => {
    expect((await http.get('/nearby-stops').query(location)).body).toEqual({ stops: [] });
  });
});

describe('POST /ask', () => {
  it.each([
    ['no body', ''],
    ['an array', '[]'],
    ['a number as text', '{"text":30,"lang":"en"}'],
    ['blank text', '{"text":"  ","lang":"en"}'],
    ['501 characters', JSON.stringify({ text: 'a'.repeat(501), lang: 'en' })],
    ['text as coordinates', '{"text":"hi","lang":"en","location":{"lat":"1","lng":"103"}}'],
    ['an unknown intent', '{"text":"hi","lang":"en","previousQuery":{"intent":"admin"}}'],
    ['7,000 levels of nesting', `{"lang":"en","text":${'['.repeat(7000)}${']'.repeat(7000)}}`],
  ])('rejects %s', async (_description, body) => {
    const response = await http.post('/ask').type('json').send(body).expect(400);

    expect(response.body.error.code).toBe('invalidRequest');
  });

  it.each(HOSTILE_TEXTS)('answers a question that contains %j', async (text) => {
    for (const question of [text, `${text} near bedok`, `${text} to changi`, `30 at ${text}`]) {
      expect(askResponseSchema.safeParse(await ask(question)).error).toBeUndefined();
    }
  });

  it.each(OUTSIDE_LOCATIONS)(
    'asks for an area when the user is at $lat, $lng',
    async (location) => {
      expect((await ask('food near me', { location })).clarification).toEqual({ kind: 'location' });
    },
  );
});

describe('a forged query', () => {
  const { shape } = parsedQuerySchema;
  const pickText = (...validValues) => fc.constantFrom(...validValues, ...HOSTILE_TEXTS.slice(3));
  const location = fc
    .constantFrom(...OUTSIDE_LOCATIONS, { lat: 1.3083, lng: 103.8885 }, { lat: 1.16, lng: 104.1 })
    .chain((point) => pickText('{0}', '{9}', '\0').map((name) => ({ name, ...point })));
  const enumSlots = Object.entries(shape)
    .map(([slot, schema]) => [slot, (schema.unwrap?.() ?? schema).options])
    .filter(([, options]) => options)
    .map(([slot, options]) => [slot, fc.constantFrom(...options)]);
  const forgedQuery = fc.record(
    {
      ...Object.fromEntries(enumSlots),
      serviceNo: pickText('30', 'D2', '\0'),
      stopCode: fc.constantFrom('81189', '00000'),
      from: location,
      to: location,
      near: location,
      station: fc.record({ code: fc.constantFrom('CC8', 'XX1', '', '\0'), name: pickText('a') }),
      shuttleStopId: pickText('\0'),
      searchTerm: pickText('laksa', ' '),
      time: fc.constantFrom('0000-01-01T00:00:00Z', '2027-01-09T03:00:00Z', '9999-12-31T23:59:59Z'),
    },
    { requiredKeys: ['intent'] },
  );
  const followUp = fc.constantFrom('and the 14?', 'other side', 'how much?', '回程呢', 'bedok');

  it.each(['previousQuery', 'selectedQuery'])('as %s never gives a 5xx', async (field) => {
    await fc.assert(
      fc.asyncProperty(followUp, forgedQuery, async (text, query) => {
        const { status } = await http.post('/ask').send({ text, lang: 'en', [field]: query });

        expect(status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
