import { describe, expect, it } from 'vitest';
import { buildOsmFeature, buildPlace, CENTER } from '../../../../test/builders/places.ts';
import { createTemporaryDirectory } from '../../../../test/temporaryFiles.ts';
import { readAddresses } from '../addresses.ts';
import { omitMappedMalls, readCsvPlaces } from '../csvPlaces.ts';
import { mergeHawkerCentres, readHawkerCentres } from '../hawkerCentres.ts';

describe('hawker-centres.geojson', () => {
  function readCentres(...propertyList) {
    const features = propertyList.map((properties) => ({
      geometry: { coordinates: [CENTER.lng, CENTER.lat] },
      properties: { STATUS: 'Existing', ...properties },
    }));
    return readHawkerCentres(
      createTemporaryDirectory({ 'hawker-centres.geojson': JSON.stringify({ features }) }),
    );
  }

  it('prefers the proper name to the block', async () => {
    const centres = await readCentres({
      NAME: 'Buffalo Road Blk 665 (Tekka Centre/Zhu Jiao Market)',
    });

    expect(centres).toMatchObject([
      { name: 'Tekka Centre', altNames: ['Buffalo Road Blk 665', 'Zhu Jiao Market'] },
    ]);
  });

  it('takes the mapped name of a centre that has only a block', async () => {
    const centres = await readCentres({ NAME: 'New Upper Changi Road Blk 208B' });
    const mapped = buildPlace('Bedok Interchange Hawker Centre', {
      kind: 'hawker',
      category: 'hawker',
      distanceMeters: 30,
    });

    expect(mergeHawkerCentres(centres, [mapped])).toMatchObject([{ name: mapped.name, ...CENTER }]);
  });

  it('skips a centre under construction', async () => {
    expect(
      await readCentres({ NAME: 'Yew Tee Hawker Centre', STATUS: 'Under Construction' }),
    ).toEqual([]);
  });

  it('names the feature that is invalid', async () => {
    await expect(readCentres({ NAME: 'Tekka Centre' }, {})).rejects.toThrow(
      'hawker-centres.geojson, row 2: properties.NAME',
    );
  });
});

describe('places.csv', () => {
  function readRow(row) {
    const text = `name,category,tags,address,source,lat,lng\n${row},1.35,103.85`;
    return readCsvPlaces(createTemporaryDirectory({ 'places.csv': text }));
  }

  it('cleans a licensed name and its address', async () => {
    expect(await readRow('UMI SUSHI PTE LTD,food,,1 RAFFLES PLACE #05-7 048616,sfa')).toMatchObject(
      [{ name: 'Umi Sushi', address: '1 Raffles Place #05-07, Singapore 048616' }],
    );
  });

  it.each([
    ['a generic stall', 'DRINKS,food,,,sfa'],
    ['a holding company', 'KOPITIAM INVESTMENT PTE LTD,food,,,sfa'],
    [
      'a shop labelled as a mall',
      'Wingstop Clementi Mall,mall,,3155 Commonwealth Ave #05-34,overture',
    ],
  ])('skips %s', async (_, row) => {
    expect(await readRow(row)).toEqual([]);
  });

  it('skips a mall that is mapped under another name', async () => {
    const malls = await readRow('Westgate Shopping Mall,mall,,3 Gateway Drive,overture');

    expect(omitMappedMalls(malls, [])).toHaveLength(1);
    expect(omitMappedMalls(malls, [buildPlace('Westgate', { kind: 'mall' })])).toEqual([]);
  });

  it('names the row of an unknown category', async () => {
    await expect(readRow('Umi Sushi,fod,,,')).rejects.toThrow('places.csv, row 2: category');
  });
});

describe('addresses.csv', () => {
  const osmAddress = buildOsmFeature({
    'addr:housenumber': '2',
    'addr:street': 'Orchard Turn',
    'addr:postcode': '238801',
  });

  function readBuildings(buildings, osmFeatures = []) {
    const rows = buildings.map((building) => `238801,2,ORCHARD TURN,${building},1.304,103.832`);
    const text = ['postal_code,block,road,building,lat,lng', ...rows].join('\n');
    return readAddresses(createTemporaryDirectory({ 'addresses.csv': text }), osmFeatures);
  }

  it('tells a building from its tenants', async () => {
    expect(
      await readBuildings(['DBS ION ORCHARD', 'ORCHARD POST OFFICE', 'ION ORCHARD']),
    ).toMatchObject([
      { road: 'Orchard Turn', building: 'ION Orchard', tenants: ['Orchard Post Office'] },
    ]);
  });

  it('takes precedence over OpenStreetMap', async () => {
    expect(await readBuildings([''], [osmAddress])).toMatchObject([{ lat: 1.304 }]);
  });

  it('falls back to OpenStreetMap when it is absent', async () => {
    expect(await readAddresses(createTemporaryDirectory(), [osmAddress, osmAddress])).toMatchObject(
      [{ block: '2', road: 'Orchard Turn', postalCode: '238801' }],
    );
  });
});
