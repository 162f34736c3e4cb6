import { describe, expect, it } from 'vitest';
import { buildCarParkRow } from '../../../test/builders/driving.ts';
import { fetchCarParks } from '../dataMall/carParks.ts';

function parseCarParks(...overrides) {
  return fetchCarParks({ fetchAllPages: async () => overrides.map(buildCarParkRow) });
}

describe('fetchCarParks', () => {
  it('reads the position with latitude first', async () => {
    expect(await parseCarParks({ Location: '1.3 103.9' })).toMatchObject([
      { lat: 1.3, lng: 103.9 },
    ]);
  });

  it('treats a negative count as 0', async () => {
    expect(await parseCarParks({ AvailableLots: -4 })).toMatchObject([{ availableLots: 0 }]);
  });

  it('counts only the lots for cars', async () => {
    const carParks = await parseCarParks({ LotType: 'Y', AvailableLots: 9 }, { AvailableLots: 2 });

    expect(carParks).toMatchObject([{ availableLots: 2 }]);
  });

  it('skips a row with no position', async () => {
    expect(await parseCarParks({ Location: '' }, { CarParkID: '2' })).toMatchObject([
      { id: 'LTA-2' },
    ]);
  });

  it('drops a repeated row but keeps the same id of another agency', async () => {
    expect(await parseCarParks({}, {}, { Agency: 'URA' })).toMatchObject([
      { id: 'LTA-1' },
      { id: 'URA-1' },
    ]);
  });

  it('converts an upper-case name to title case', async () => {
    expect(await parseCarParks({ Development: 'BLK 12A/14 DOVER ROAD' })).toMatchObject([
      { name: 'Blk 12A/14 Dover Road' },
    ]);
  });

  it('fails on a response with no rows', async () => {
    await expect(parseCarParks()).rejects.toThrow('returned no rows');
  });
});
