import { describe, expect, it } from 'vitest';
import { buildPlace } from '../../../../test/builders/places.ts';
import { mergePlaces } from '../mergePlaces.ts';

describe('mergePlaces', () => {
  it('keeps the more prominent record of a shop, with the details of the other', () => {
    const places = mergePlaces([
      buildPlace('Starbucks Coffee', { distanceMeters: 40, address: '2 Orchard Turn' }),
      buildPlace('Starbucks', { category: 'cafe', prominence: 0.15 }),
    ]);

    expect(places).toMatchObject([
      { name: 'Starbucks', altNames: ['Starbucks Coffee'], address: '2 Orchard Turn' },
    ]);
  });

  it('merges names that differ by a word in the middle', () => {
    const records = [buildPlace('Thasevi Prata'), buildPlace('Thasevi Famous Prata')];

    expect(mergePlaces(records)).toHaveLength(1);
  });

  it('keeps two branches of a chain', () => {
    expect(
      mergePlaces([buildPlace('Toast Box'), buildPlace('Toast Box', { distanceMeters: 300 })]),
    ).toHaveLength(2);
  });

  it("keeps a bank's branch and its ATM", () => {
    expect(
      mergePlaces([
        buildPlace('DBS', { category: 'bank' }),
        buildPlace('DBS', { category: 'atm' }),
      ]),
    ).toHaveLength(2);
  });

  it('merges a neighbourhood into the hospital that it is named after', () => {
    const places = mergePlaces([
      buildPlace('Alexandra Hospital', {
        kind: 'town',
        nameZh: '亚历山大医院',
        distanceMeters: 300,
      }),
      buildPlace('Alexandra Hospital', { kind: 'hospital', category: 'hospital', prominence: 0.7 }),
    ]);

    expect(places).toMatchObject([{ kind: 'hospital', nameZh: '亚历山大医院' }]);
  });

  it('keeps only the prominent one of two places with the same name', () => {
    const places = mergePlaces([
      buildPlace('Chinatown', { kind: 'building', distanceMeters: 9000 }),
      buildPlace('Chinatown', { kind: 'town', prominence: 0.6 }),
    ]);

    expect(places).toMatchObject([{ kind: 'town' }]);
  });

  it('keeps the hotels of a chain for nearby searches only', () => {
    const hotels = [0, 2000, 4000].map((distanceMeters) =>
      buildPlace('Hotel Ibis', { kind: 'building', category: 'hotel', distanceMeters }),
    );

    expect(mergePlaces(hotels).map(({ kind }) => kind)).toEqual([undefined, undefined, undefined]);
  });
});
