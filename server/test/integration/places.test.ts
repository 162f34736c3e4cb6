import { afterAll, describe, expect, it } from 'vitest';
import { toUserLocation } from '../../src/lib/userLocation.ts';
import { placeCategorySchema, placesCardSchema } from '../../src/schemas/places.ts';
import { startSharedTestServer } from '../testServer.ts';

const server = await startSharedTestServer();
afterAll(() => server.close());

const BEDOK = { name: 'Bedok', nameZh: '勿洛', lat: 1.324, lng: 103.93 };

function askPlaces(slots, lang = 'en') {
  return server.askQuery({ intent: 'places', near: BEDOK, ...slots }, { lang });
}

async function geocode(text) {
  const { body } = await server.http.get('/geocode').query({ q: text }).expect(200);
  return body.results;
}

describe('places', () => {
  it('names the nearest stall for a dish', async () => {
    const { text } = await askPlaces({ searchTerm: 'chicken rice' });

    expect(text).toMatch(/^Try Bedok Chicken Rice, \d+ m from Bedok\./);
  });

  it('answers a Chinese dish with Chinese names', async () => {
    const { text } = await askPlaces({ searchTerm: '海南鸡饭' }, 'zh');

    expect(text).toMatch(/^可以去勿洛鸡饭，离勿洛 \d+ 米。/);
  });

  it('falls back to hawker centres for a dish without a match, and says so', async () => {
    const { text, cards } = await askPlaces({ searchTerm: 'rojak' });

    expect(text).toContain("I couldn't find “rojak” near Bedok, but a hawker centre may have it.");
    expect(cards[0].payload.places[0].name).toBe('Bedok Interchange Hawker Centre');
    expect(cards[0].payload.searchTerm).toBeUndefined();
  });

  it('falls back to the category for a brand without a match', async () => {
    const { text } = await askPlaces({ searchTerm: 'hsbc', category: 'atm' });

    expect(text).toMatch(/^I couldn't find “hsbc” near Bedok\. The nearest ATM is/);
  });

  it('returns no card for an unknown term', async () => {
    expect((await askPlaces({ searchTerm: 'spaceport' })).cards).toEqual([]);
  });

  it("measures from the user's position without naming it", async () => {
    const { text } = await askPlaces({ category: 'atm', near: toUserLocation(BEDOK) });

    expect(text).toMatch(/^The nearest ATM is \d+ m away\.$/);
  });

  it('explains why it offers a hawker centre as a toilet', async () => {
    const { text } = await askPlaces({ category: 'toilet' });

    expect(text).toContain('Malls and hawker centres have public toilets.');
  });

  it.each(placeCategorySchema.options)('has a valid card for category %s', async (category) => {
    const { cards } = await askPlaces({ category });

    expect(placesCardSchema.parse(cards[0]).payload.category).toBe(category);
  });
});

describe('a typed question', () => {
  it.each([
    ['chicken rice near bedok', 'food'],
    ['附近有什么吃的', 'hawker'],
    ['nearest atm', 'atm'],
    ['nearest mrt', 'station'],
    ['nearest mrt stop', 'station'],
    ['things to do near marina bay', 'attraction'],
  ])('"%s" lists a place of category %s first', async (text, expectedCategory) => {
    const { cards } = await server.ask(text, { location: { lat: BEDOK.lat, lng: BEDOK.lng } });

    expect(cards[0].payload.places[0].category).toBe(expectedCategory);
  });

  it.each(['560123 to bedok', 'blk 123 amk ave 6 to bedok'])(
    '"%s" starts a route at the address',
    async (text) => {
      const { cards } = await server.ask(text);

      expect(cards).toMatchObject([
        { type: 'route', payload: { from: { name: '123 Ang Mo Kio Avenue 6' } } },
      ]);
    },
  );
});

describe('nearbyStops', () => {
  it('gives the code and services of each stop', async () => {
    const near = { name: 'Dakota', lat: 1.3083, lng: 103.8885 };
    const { cards } = await server.askQuery({ intent: 'nearbyStops', near });

    expect(cards[0].payload.places).toContainEqual(
      expect.objectContaining({ stopCode: '81189', serviceNos: expect.arrayContaining(['30']) }),
    );
  });

  it('gives the nearest three stops when none is within walking distance', async () => {
    const near = { name: 'Bayshore', lat: 1.313, lng: 103.942 };
    const { cards } = await server.askQuery({ intent: 'nearbyStops', near });

    expect(cards[0].payload.places).toHaveLength(3);
  });
});

describe.each(['places', 'nearbyStops'])('%s without a usable origin', (intent) => {
  it('asks where the user is', async () => {
    expect((await server.askQuery({ intent })).clarification).toEqual({ kind: 'location' });
  });

  it('declines a position outside Singapore', async () => {
    const { text } = await server.askQuery({
      intent,
      near: { name: 'Paris', lat: 48.9, lng: 2.3 },
    });

    expect(text).toContain('I only cover Singapore');
  });
});

describe('GET /geocode', () => {
  it.each([
    ['560123', '123 Ang Mo Kio Avenue 6'],
    ['blk 123 amk ave 3', '123 Ang Mo Kio Avenue 6'],
    ['plaza singapura', 'Plaza Singapura'],
    ['怡丰城', 'VivoCity'],
    ['tan tock s', 'Tan Tock Seng Hospital'],
    ['vivocty', 'VivoCity'],
    ['junction 8 bishan', 'Junction 8'],
  ])('ranks the match for %s first', async (text, expectedName) => {
    expect((await geocode(text))[0].name).toBe(expectedName);
  });

  it('lists a building that is also a named place once', async () => {
    const results = await geocode('ion orchard');

    expect(results.filter(({ name }) => name === 'ION Orchard')).toMatchObject([
      { address: expect.stringContaining('2 Orchard Turn') },
    ]);
  });

  it.each(['999999', '%', '\u0000'])('has no results for %j', async (text) => {
    expect(await geocode(text)).toEqual([]);
  });

  it('rejects an empty query', async () => {
    const { status } = await server.http.get('/geocode?q=%20');

    expect(status).toBe(400);
  });
});
