import { describe, expect, it } from 'vitest';
import { listBikeSites } from '../bikeSites.ts';
import { getSiteName } from '../siteNames.ts';

const CENTER = { lat: 1.3, lng: 103.8 };

const sources = {
  busNetwork: { findStop: (code) => (code === '01059' ? { name: 'Bugis Stn' } : undefined) },
  places: {
    findAddress: (text) => (text === '390060' ? { name: '60 Dakota Crescent' } : undefined),
  },
};

function buildRack(overrides = {}) {
  return {
    description: '390060-1',
    rackType: 'HDB_RACKS',
    lotCount: 10,
    isSheltered: true,
    ...CENTER,
    ...overrides,
  };
}

describe('getSiteName', () => {
  it.each([
    ['390060-2', 'Blk 60 Dakota Crescent'],
    ['390062A-P1', 'Blk 62, Singapore 390062'],
    ['Dakota Crescent Block 60_B_YB', 'Blk 60 Dakota Crescent'],
    ['BUS STOP 1059_R', 'Bugis Stn bus stop'],
    ['BUS STOP 99999', 'Bus stop 99999'],
    ['MACPHERSON MRT B2', 'MacPherson MRT Exit B'],
    ['LENTOR MRT EXIT 5_2', 'Lentor MRT Exit 5'],
    ['MAXWELL_MRT_YB1', 'Maxwell MRT'],
    ['BEDOK BI 1', 'Bedok Bus Interchange'],
    ['TEKKA CENTRE_A', 'Tekka Centre'],
  ])('names "%s" as "%s"', (description, expected) => {
    expect(getSiteName(buildRack({ description }), sources).name).toBe(expected);
  });

  it("uses a station's Chinese name", () => {
    const rack = buildRack({ description: 'BEDOK MRT A1' });

    expect(getSiteName(rack, sources).nameZh).toBe('勿洛地铁站 A 出口');
  });
});

describe('listBikeSites', () => {
  const yellowBox = buildRack({
    description: 'DAKOTA CRESCENT BLOCK 60_YB',
    rackType: 'Yellow Box',
    isSheltered: false,
  });

  it('adds up the racks and yellow boxes of one block', () => {
    expect(listBikeSites([buildRack(), yellowBox], CENTER, sources)).toMatchObject([
      { lotCount: 20, shelteredLotCount: 10, hasRacks: true },
    ]);
  });

  it('marks a site that has only a yellow box', () => {
    expect(listBikeSites([yellowBox], CENTER, sources)).toMatchObject([{ hasRacks: false }]);
  });

  it('lists the sites within 400 m, nearest first', () => {
    const racks = [
      buildRack({ description: 'LIBRARY', lat: 1.305 }),
      buildRack({ description: 'MARKET', lat: 1.302 }),
      buildRack({ description: 'PARK', lat: 1.301 }),
    ];

    expect(listBikeSites(racks, CENTER, sources).map(({ name }) => name)).toEqual([
      'Park',
      'Market',
    ]);
  });
});
