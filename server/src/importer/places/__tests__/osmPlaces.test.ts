import { describe, expect, it } from 'vitest';
import { buildOsmFeature, getPosition } from '../../../../test/builders/places.ts';
import { readOsmFeatures } from '../osmFeatures.ts';
import { listOsmPlaces } from '../osmPlaces.ts';

function readElements(...elements) {
  return readOsmFeatures(async (visitElement) => elements.forEach(visitElement));
}

function findPlace(tags) {
  return listOsmPlaces([buildOsmFeature(tags)])[0];
}

describe('readOsmFeatures', () => {
  const tags = { name: 'Jem' };
  const corners = [
    { type: 'node', id: 2, lat: 1.3, lon: 103.8 },
    { type: 'node', id: 2 ** 33, lat: 1.302, lon: 103.804 },
  ];
  const outline = { type: 'way', id: 2, refs: [2 ** 33, 2, 404] };

  it('positions a way at the center of those nodes that the extract has', async () => {
    expect(await readElements(...corners, { ...outline, tags })).toEqual([
      { tags, lat: 1.301, lng: 103.802 },
    ]);
  });

  it('positions a relation at the center of its ways', async () => {
    const relation = { type: 'relation', id: 1, members: [{ type: 'way', ref: 2 }], tags };

    expect(await readElements(...corners, outline, relation)).toEqual([
      { tags, lat: 1.301, lng: 103.802 },
    ]);
  });

  it('leaves out Johor Bahru', async () => {
    expect(await readElements({ type: 'node', id: 1, lat: 1.4615, lon: 103.764, tags })).toEqual(
      [],
    );
  });
});

describe('listOsmPlaces', () => {
  it('reads alternative names and simplifies the Chinese name', () => {
    const place = findPlace({
      shop: 'mall',
      name: 'VivoCity',
      'name:zh': '怡豐城',
      short_name: 'Vivo;VC',
    });

    expect(place).toMatchObject({ kind: 'mall', nameZh: '怡丰城', altNames: ['Vivo', 'VC'] });
  });

  it('ranks a place with a Wikidata item higher', () => {
    const tags = { shop: 'mall', name: 'Funan' };

    expect(findPlace({ ...tags, wikidata: 'Q1' }).prominence).toBeGreaterThan(
      findPlace(tags).prominence,
    );
  });

  it('offers only a hospital with an emergency department to a nearby search', () => {
    const tags = { amenity: 'hospital', name: 'Ren Ci Hospital' };

    expect(findPlace(tags)).toMatchObject({ kind: 'hospital', category: undefined });
    expect(findPlace({ ...tags, emergency: 'yes' }).category).toBe('hospital');
  });

  it('names an ATM after its operator', () => {
    expect(findPlace({ amenity: 'atm', operator: 'POSB' }).name).toBe('POSB');
  });

  it.each([
    ['a private toilet', { amenity: 'toilets', access: 'private' }],
    ['a zoo exhibit', { tourism: 'attraction', name: 'Giant Panda' }],
    ['a car park', { amenity: 'parking', building: 'yes', name: 'Suntec City' }],
    ['a building with a generic name', { building: 'yes', name: 'Admin Building' }],
  ])('leaves out %s', (_, tags) => {
    expect(findPlace(tags)).toBeUndefined();
  });

  it('lists a road once, at its middle segment', () => {
    const segments = [0, 400, 1000].map((distanceMeters) =>
      buildOsmFeature({ highway: 'primary', name: 'Bishan Road' }, distanceMeters),
    );

    expect(listOsmPlaces(segments)).toMatchObject([{ kind: 'road', ...getPosition(400) }]);
  });
});
